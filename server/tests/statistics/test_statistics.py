import json
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from roadstead.columns import get_current_time
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place
from roadstead.statistics import rollup, views
from roadstead.statistics.models import CountedView, DailySalt
from tests.support.live_server import open_event_stream


@pytest.fixture
def contributor(factory):
    return factory.create_member()


@pytest.fixture
def place(factory, contributor):
    return factory.create_place(created_by=contributor.id)


def get_statistics(client, member):
    [statistics] = client.get("/me/places/stats", headers=member.headers).json()["items"]
    return statistics


def count_past_view(database, place, days_ago):
    past_time = get_current_time() - timedelta(days=days_ago)
    with pytest.MonkeyPatch.context() as patch, database.begin_transaction() as session:
        patch.setattr(views, "get_current_time", lambda: past_time)
        views.count_view(session, lock_place(session, place.id), "viewer")


def test_reading_a_place_counts_no_view(client, contributor, place):
    client.get(f"/places/{place.id}")

    assert get_statistics(client, contributor)["views30Days"] == 0


def test_viewer_counts_once_a_day(client, factory, contributor, place):
    viewer = factory.create_member()

    for _ in range(2):
        client.post(f"/places/{place.id}/views", headers=viewer.headers)

    assert get_statistics(client, contributor)["views7Days"] == 1


def test_guests_on_one_ip_address_count_separately(client, contributor, place):
    for _ in range(2):
        client.post(f"/places/{place.id}/views", json={"installationId": str(uuid4())})

    assert get_statistics(client, contributor)["views7Days"] == 2


def test_contributor_view_does_not_count(client, contributor, place):
    client.post(f"/places/{place.id}/views", headers=contributor.headers)

    assert get_statistics(client, contributor)["views7Days"] == 0


def test_windows_cover_7_and_30_days_including_today(client, database, contributor, place):
    for days_ago in (30, 29, 7, 6, 0):
        count_past_view(database, place, days_ago)

    statistics = get_statistics(client, contributor)

    assert (statistics["views7Days"], statistics["views30Days"]) == (2, 4)


def test_roll_up_drops_old_views_from_popularity(database, place):
    count_past_view(database, place, 30)
    count_past_view(database, place, 29)

    with database.begin_transaction() as session:
        rollup.roll_up_views(session)

        assert session.get_one(Place, place.id).popularity == pytest.approx(0.1)


def test_roll_up_deletes_earlier_salts_and_hashes(database, place):
    count_past_view(database, place, 1)
    count_past_view(database, place, 0)

    with database.begin_transaction() as session:
        rollup.roll_up_views(session)

        assert session.exec(select(DailySalt.day)).all() == [get_current_time().date()]
        assert session.exec(select(CountedView.day)).all() == [get_current_time().date()]


def test_view_on_one_worker_reaches_a_gzip_stream_on_another(client, live_url, contributor, place):
    headers = contributor.headers | {"Accept-Encoding": "gzip"}

    with open_event_stream(f"{live_url}/me/places/stats/stream", headers) as events:
        client.post(f"/places/{place.id}/views")

        assert next(events) == ("changed", json.dumps({"placeId": str(place.id)}))
