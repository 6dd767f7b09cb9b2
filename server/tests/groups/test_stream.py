"""`client` and `live_url` are two workers on one database."""

from contextlib import ExitStack

import httpx2

from tests.support.community import create_post
from tests.support.live_server import open_event_stream


def test_post_reaches_a_guest_on_another_worker_with_gzip_accepted(
    client, live_url, group_path, group_member
):
    with open_event_stream(f"{live_url}{group_path}/stream", {"Accept-Encoding": "gzip"}) as events:
        create_post(client, group_path, group_member)

        assert next(events)[0] == "feed"


def test_deletion_reaches_the_stream(client, live_url, group_path, group_member):
    post = create_post(client, group_path, group_member)

    with open_event_stream(f"{live_url}{group_path}/stream") as events:
        client.delete(f"{group_path}/posts/{post['id']}", headers=group_member.headers)

        assert next(events)[0] == "feed"


def test_fifty_open_streams_do_not_exhaust_the_pool(live_url, group_path, group_member):
    with ExitStack() as streams:
        for _ in range(50):
            url = f"{live_url}{group_path}/stream"
            streams.enter_context(open_event_stream(url, group_member.headers))

        response = httpx2.get(f"{live_url}/places", params={"bbox": "20,38,21,39"})

    assert response.status_code == 200
