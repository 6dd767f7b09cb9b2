from datetime import UTC, datetime

import pytest

from roadstead.columns import get_current_time
from roadstead.media.models import Media
from tests.support.contributions import post_note, post_warning, update_row


@pytest.fixture
def warning(client, database, member, place):
    warning = post_warning(client, member, place).json()
    update_row(database, Media, warning["id"], created_at=datetime(2024, 6, 1, tzinfo=UTC))
    return warning


def put_answer(client, member, warning, **body):
    return client.put(f"/warnings/{warning['id']}/answer", json=body, headers=member.headers)


def test_second_answer_replaces_the_first(client, member, warning):
    put_answer(client, member, warning, isStillThere=True)

    answers = put_answer(client, member, warning, isStillThere=False).json()

    assert (answers["stillThereCount"], answers["noLongerThereCount"]) == (0, 1)
    assert answers["viewerIsStillThere"] is False


def test_answers_never_remove_the_warning(client, factory, place, warning):
    for _ in range(4):
        put_answer(client, factory.create_member(), warning, isStillThere=False)

    [listed] = client.get(f"/places/{place.id}/media").json()["warnings"]["items"]

    assert listed["answers"]["noLongerThereCount"] == 4


@pytest.mark.parametrize(
    ("answered_at", "expected"),
    [
        ("2024-07-01T10:00:00Z", "2024-07-01T10:00:00Z"),
        ("0001-01-01T00:00:00+14:00", "2024-06-01T00:00:00Z"),
    ],
)
def test_queued_answer_keeps_a_time_after_the_warning(
    client, member, warning, answered_at, expected
):
    answers = put_answer(client, member, warning, isStillThere=True, answeredAt=answered_at).json()

    assert answers["lastStillThereAt"] == expected


def test_future_answer_time_becomes_the_current_time(client, member, warning):
    response = put_answer(
        client, member, warning, isStillThere=True, answeredAt="2999-01-01T00:00:00Z"
    )

    assert datetime.fromisoformat(response.json()["lastStillThereAt"]) <= get_current_time()


def test_note_takes_no_answer(client, member, place):
    note = post_note(client, member, place).json()

    assert put_answer(client, member, note, isStillThere=True).status_code == 404


def test_hidden_warning_takes_no_answer(client, database, member, warning):
    update_row(database, Media, warning["id"], status="hidden")

    assert put_answer(client, member, warning, isStillThere=True).status_code == 404
