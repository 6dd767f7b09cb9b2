import pytest
from sqlmodel import select

from roadstead.auth.models import EmailCode, SessionToken, User

SIGN_UP = {
    "email": "Skipper@Example.com",
    "password": "long enough",
    "displayName": "Skipper",
    "acceptedTerms": True,
}


def test_sign_up_returns_a_working_token(client):
    token = client.post("/auth/signup", json=SIGN_UP).json()["token"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["isEmailVerified"]) == ("skipper@example.com", False)


def test_address_is_taken_regardless_of_case(client, factory):
    factory.create_member(email="skipper@example.com")

    response = client.post("/auth/signup", json=SIGN_UP)

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "skipper"),
        ("password", "short"),
        ("displayName", " x "),
        ("displayName", "x" * 41),
        ("displayName", "Skip\0per"),
        ("acceptedTerms", False),
    ],
)
def test_invalid_field_is_named(client, field, value):
    response = client.post("/auth/signup", json=SIGN_UP | {field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_secrets_are_stored_hashed(client, database, mailbox):
    token = client.post("/auth/signup", json=SIGN_UP).json()["token"]

    with database.begin_transaction() as session:
        assert session.exec(select(User.password_hash)).one().startswith("$argon2id$")
        assert session.exec(select(SessionToken.token_hash)).one() != token
        assert session.exec(select(EmailCode.code_hash)).one() != mailbox.get_last_code()


def test_sign_up_mails_a_code_that_verifies_the_address(client, mailbox):
    client.post("/auth/signup", json=SIGN_UP)

    body = {"email": SIGN_UP["email"], "code": mailbox.get_last_code()}

    assert client.post("/auth/verify", json=body).json()["isEmailVerified"] is True
