from sqlmodel import update

from roadstead.auth.models import SessionToken
from roadstead.auth.router import PASSWORDS_PER_EMAIL
from roadstead.columns import get_current_time
from tests.support.factories import PASSWORD


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})


def test_address_is_case_insensitive(client, factory):
    member = factory.create_member()

    assert sign_in(client, member.email.upper()).json()["user"]["id"] == str(member.id)


def test_wrong_password_and_unknown_address_get_the_same_response(client, factory):
    wrong_password = sign_in(client, factory.create_member().email, "incorrect")
    unknown_address = sign_in(client, "nobody@example.com")

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()


def test_repeated_failures_are_rate_limited(client, factory):
    member = factory.create_member()
    for _ in range(PASSWORDS_PER_EMAIL.max_attempts):
        sign_in(client, member.email, "incorrect")

    response = sign_in(client, member.email)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= PASSWORDS_PER_EMAIL.window.total_seconds()


def test_sign_out_revokes_the_token(client, factory):
    member = factory.create_member()

    client.post("/auth/signout", headers=member.headers)

    assert client.get("/me", headers=member.headers).status_code == 401


def test_expired_token_is_rejected(client, factory, database):
    member = factory.create_member()
    with database.begin_transaction() as session:
        session.exec(update(SessionToken).values(expires_at=get_current_time()))

    assert client.get("/me", headers=member.headers).status_code == 401
