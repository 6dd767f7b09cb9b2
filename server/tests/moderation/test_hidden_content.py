"""Each test hides one item, then searches every read route for it, as a guest and as its author."""

import pytest

from roadstead.places.index.grid import get_cell_key
from tests.moderation.content import BBOX
from tests.support.live_server import open_event_stream
from tests.support.moderation import post_decision

READ_PATHS = [
    f"/places?bbox={BBOX}",
    "/places?q=marker",
    f"/place-index/cells?keys={get_cell_key(38.6, 20.6)}",
    "/position-check?lat=38.6&lon=20.6&type=anchorage",
    "/places/{place_id}",
    "/places/{place_id}/edits",
    "/places/{place_id}/reviews",
    "/places/{place_id}/media",
    "/places/{place_id}/media/photo",
    "/places/{place_id}/media/note",
    "/places/{place_id}/media/warning",
    "/favourites",
    "/me/places/stats",
    "/me/contributions",
    "/groups",
    "/groups/{group_id}/posts",
    "/forum/categories",
    "/threads",
    "/threads?category=anchoring",
    "/threads?q=marker",
    "/threads/{thread_id}",
    "/threads/{thread_id}/posts",
]


@pytest.fixture
def read_json(client, content, author):
    def get_as_author(path):
        response = client.get(path.format(**content), headers=author.headers)
        return response.raise_for_status().json()

    return get_as_author


@pytest.fixture
def find_leaks(client, content, author):
    def list_paths_containing(text):
        responses = []
        for headers in (None, author.headers):
            responses += [
                client.get(path.format(**content), headers=headers) for path in READ_PATHS
            ]
            for path, body in [
                ("/areas/bundles", {"placeIds": [content["place_id"]]}),
                ("/areas/thumbnails", {"keys": [content["storage_key"]]}),
            ]:
                responses.append(client.post(path, json=body, headers=headers))
        assert {response.status_code for response in responses} <= {200, 401, 404}
        return {r.url.path for r in responses if r.is_success and text in r.text}

    return list_paths_containing


@pytest.fixture
def hide_item(client, moderator, content, find_leaks):
    def hide_visible_item(target_type, name):
        assert find_leaks(f"Marker {name}"), "The item must be readable before it is hidden"
        target_id = content[f"{name}_id"]
        post_decision(client, moderator, target_type, target_id, "hide").raise_for_status()

    return hide_visible_item


def read_photo_statuses(client, content, viewer):
    path = f"/media/{content['storage_key']}"
    urls = [path, f"{path}/thumbnail"]
    return {client.get(url, headers=viewer.headers).status_code for url in urls}


def test_hidden_place_is_absent_with_its_content(
    client, author, content, hide_item, find_leaks, read_json
):
    hide_item("place", "place")

    for name in ["place", "review", "photo", "note", "warning"]:
        assert find_leaks(f"Marker {name}") == set()
        assert read_json("/me/contributions/counts")[name] == 0
    assert find_leaks(content["storage_key"]) == set()
    assert read_photo_statuses(client, content, author) == {404}
    assert read_json(f"/areas/inventory?bbox={BBOX}")["placeIds"] == []


def test_hidden_review_is_absent(hide_item, find_leaks, read_json):
    hide_item("review", "review")

    assert find_leaks("Marker review") == set()
    assert read_json("/places/{place_id}")["averageRating"] is None
    assert read_json("/favourites")["items"][0]["place"]["reviewCount"] == 0
    assert read_json("/me/places/stats")["items"][0]["reviewCount"] == 0
    assert read_json("/me/contributions/counts")["review"] == 0


def test_hidden_photo_is_absent(client, author, content, hide_item, find_leaks, read_json):
    hide_item("media", "photo")

    assert find_leaks("Marker photo") == set()
    assert find_leaks(content["storage_key"]) == set()
    assert read_photo_statuses(client, content, author) == {404}
    assert read_json(f"/areas/inventory?bbox={BBOX}")["thumbnailCount"] == 0
    assert read_json("/me/contributions/counts")["photo"] == 0


def test_hidden_photo_is_served_to_a_moderator(client, moderator, content, hide_item):
    hide_item("media", "photo")

    assert read_photo_statuses(client, content, moderator) == {200}


def test_hidden_note_is_absent(hide_item, find_leaks, read_json):
    hide_item("media", "note")

    assert find_leaks("Marker note") == set()
    assert read_json("/me/contributions/counts")["note"] == 0


def test_hidden_warning_is_absent(hide_item, find_leaks, read_json):
    hide_item("media", "warning")

    assert find_leaks("Marker warning") == set()
    assert read_json(f"/places?bbox={BBOX}")["items"][0]["warningCount"] == 0
    assert read_json("/me/contributions/counts")["warning"] == 0


def test_hidden_group_post_is_absent(live_url, content, hide_item, find_leaks, read_json):
    with open_event_stream(f"{live_url}/groups/{content['group_id']}/stream") as events:
        hide_item("post", "post")
        _, event_data = next(events)

    assert "Marker" not in event_data
    assert find_leaks("Marker post") == set()
    assert read_json("/me/contributions/counts")["post"] == 1  # The reply.


def test_hidden_reply_is_absent(hide_item, find_leaks, read_json):
    hide_item("post", "reply")

    assert find_leaks("Marker reply") == set()
    assert read_json("/threads/{thread_id}")["replyCount"] == 0


def test_hidden_thread_is_absent_with_its_replies(hide_item, find_leaks, read_json):
    hide_item("thread", "thread")

    assert find_leaks("Marker thread") == set()
    assert find_leaks("Marker reply") == set()
    assert {category["threadCount"] for category in read_json("/forum/categories")["items"]} == {0}
    assert read_json("/me/contributions/counts")["thread"] == 0
