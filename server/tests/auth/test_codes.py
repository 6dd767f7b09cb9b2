import pytest
from sqlmodel import update

from roadstead.auth.codes import MAX_CODE_ATTEMPTS
from roadstead.auth.models import EmailCode
from roadstead.columns import get_current_time
from tests.support.mailbox import find_free_port

NEW_PASSWORD = "a new password"


@pytest.fixture
def member(factory):
    return factory.create_member(is_email_verified=False)


@pytest.fixture
def reset_code(client, member, mailbox):
    client.post("/auth/reset", json={"email": member.email})
    return mailbox.get_last_code()


def confirm_reset(client, member, code):
    body = {"email": member.email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset/confirm", json=body)


def test_reset_sets_the_new_password(client, member, reset_code):
    confirm_reset(client, member, reset_code)

    response = client.post("/auth/signin", json={"email": member.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_reset_revokes_earlier_tokens(client, member, reset_code):
    confirm_reset(client, member, reset_code)

    assert client.get("/me", headers=member.headers).status_code == 401


def test_code_works_once(client, member, reset_code):
    confirm_reset(client, member, reset_code)

    assert confirm_reset(client, member, reset_code).json()["code"] == "invalid_code"


def test_code_expires(client, database, member, reset_code):
    with database.begin_transaction() as session:
        session.exec(update(EmailCode).values(expires_at=get_current_time()))

    assert confirm_reset(client, member, reset_code).json()["code"] == "invalid_code"


def test_code_is_void_after_too_many_attempts(client, member, reset_code):
    wrong_code = f"{(int(reset_code) + 1) % 10**6:06d}"
    for _ in range(MAX_CODE_ATTEMPTS):
        confirm_reset(client, member, wrong_code)

    assert confirm_reset(client, member, reset_code).json()["code"] == "invalid_code"


def test_verification_code_cannot_reset_a_password(client, member, mailbox):
    client.post("/auth/verify/resend", json={"email": member.email})

    assert confirm_reset(client, member, mailbox.get_last_code()).json()["code"] == "invalid_code"


def test_reset_of_an_unknown_address_succeeds_without_mail(client, mailbox):
    response = client.post("/auth/reset", json={"email": "nobody@example.com"})

    assert (response.status_code, mailbox.messages) == (204, [])


def test_mail_failure_is_logged_without_the_address(client, member, settings, monkeypatch, caplog):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    response = client.post("/auth/verify/resend", json={"email": member.email})

    assert response.status_code == 204
    assert "not sent" in caplog.text
    assert member.email not in caplog.text
