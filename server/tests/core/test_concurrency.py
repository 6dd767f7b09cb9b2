"""Requests that overlap with another transaction."""

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import delete, text

from roadstead.auth.codes import create_code
from roadstead.auth.models import User
from roadstead.auth.service import authenticate_user, find_user_by_token, reset_password
from tests.support.contributions import post_review
from tests.support.factories import PASSWORD


def delete_user_after_authentication(database):
    def find_and_delete_user(session, token):
        user = find_user_by_token(session, token)
        with database.begin_transaction() as other_session:
            other_session.exec(delete(User).filter_by(id=user.id))
        return user

    return patch("roadstead.auth.dependencies.find_user_by_token", find_and_delete_user)


def test_write_during_the_deletion_of_its_author_gives_409(client, database, factory):
    member, place = factory.create_member(), factory.create_place()

    with delete_user_after_authentication(database):
        response = post_review(client, member, place)

    assert (response.status_code, response.json()["code"]) == (409, "conflict")


def test_concurrent_requests_for_a_code_all_succeed(database, factory):
    user = User(id=factory.create_member().id)

    def request_code(_):
        with database.begin_transaction() as session:
            code = create_code(session, user, "reset")
            session.exec(text("SELECT pg_sleep(0.05)"))
            return code

    with ThreadPoolExecutor(4) as executor:
        assert len(list(executor.map(request_code, range(4)))) == 4


def test_password_reset_waits_for_a_sign_in_with_the_old_password(database, factory):
    member = factory.create_member()

    with database.begin_transaction() as sign_in, database.begin_transaction() as reset:
        authenticate_user(sign_in, member.email, PASSWORD)
        reset.exec(text("SET LOCAL lock_timeout = 1"))
        with pytest.raises(OperationalError, match="lock timeout"):
            reset_password(reset, reset.get_one(User, member.id), "another password")
        reset.rollback()
