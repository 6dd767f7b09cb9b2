from contextlib import ExitStack

import httpx2
from sqlalchemy import text

from tests.support.live_server import open_event_stream


def test_stream_ends_when_the_listener_loses_its_connection(live_url, factory, database):
    member = factory.create_member()
    terminate_listeners = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
    )

    with open_event_stream(f"{live_url}/me/places/stats/stream", member.headers) as events:
        with database.engine.connect() as connection:
            connection.execute(terminate_listeners)

        assert list(events) == []


def test_open_streams_hold_no_database_connection(live_url, factory):
    member = factory.create_member()

    with ExitStack() as stack:
        for _ in range(50):
            url = f"{live_url}/me/places/stats/stream"
            stack.enter_context(open_event_stream(url, member.headers))

        assert httpx2.get(f"{live_url}/places?bbox=20,38,21,39").status_code == 200
