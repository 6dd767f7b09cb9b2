from datetime import timedelta

import pytest
from sqlmodel import update

from roadstead.columns import get_current_time
from roadstead.errors import RateLimitError
from roadstead.rate_limits.models import RateLimitCounter
from roadstead.rate_limits.service import RateLimit, count_attempt

LIMIT = RateLimit("test", 2, timedelta(minutes=1))


def count_allowed_attempts(database, subject):
    with database.begin_transaction() as session:
        for attempt_index in range(10):
            try:
                count_attempt(session, LIMIT, subject)
            except RateLimitError:
                return attempt_index
    pytest.fail("The limit allowed 10 attempts")


def test_subjects_are_counted_separately(database):
    assert [count_allowed_attempts(database, subject) for subject in "aab"] == [2, 0, 2]


def test_count_restarts_after_the_window(database):
    count_allowed_attempts(database, "a")
    with database.begin_transaction() as session:
        session.exec(update(RateLimitCounter).values(expires_at=get_current_time()))

    assert count_allowed_attempts(database, "a") == 2
