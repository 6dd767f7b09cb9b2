import pytest

from roadstead.forum.models import Thread
from tests.support.community import (
    block_author,
    create_post,
    create_thread,
    hide_rows,
    list_values,
)


def assert_thread_is_absent(client, thread_path, viewer):
    assert list_values(client, "/threads", "id", viewer) == []
    assert list_values(client, "/threads", "id", viewer, q="anchor") == []
    assert sum(list_values(client, "/forum/categories", "threadCount", viewer)) == 0
    assert client.get(thread_path, headers=viewer.headers).status_code == 404
    assert client.get(f"{thread_path}/posts", headers=viewer.headers).status_code == 404


def test_category_counts_its_threads(client, thread_path):
    categories = client.get("/forum/categories").json()["items"]

    counts = {item["id"]: item["threadCount"] for item in categories if item["threadCount"]}
    assert counts == {"anchoring": 1}


def test_category_filter_excludes_other_categories(client, author, thread_path):
    create_thread(client, author, "Crew wanted", category="crew")

    assert list_values(client, "/threads", "title", category="crew") == ["Crew wanted"]


def test_reply_moves_its_thread_to_the_top(client, author):
    older_path = create_thread(client, author, "Older thread")
    create_thread(client, author, "Newer thread")

    create_post(client, older_path, author)

    assert list_values(client, "/threads", "title") == ["Older thread", "Newer thread"]


def test_activity_while_paging_neither_repeats_nor_skips_a_thread(client, author):
    paths = [create_thread(client, author, f"Thread {index}") for index in range(43)]
    create_post(client, paths[0], author)
    expected_ids = list_values(client, "/threads", "id")
    first_page = client.get("/threads").json()

    for path in [paths[0], paths[1], paths[10], paths[42], create_thread(client, author)]:
        create_post(client, path, author)

    later_ids = list_values(client, "/threads", "id", cursor=first_page["nextCursor"])
    assert [item["id"] for item in first_page["items"]] + later_ids == expected_ids


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [("GOCEK", 1), ("d'or fuel", 1), ("gocek water", 0), ("%", 0), ("g_cek", 0), (" ", 1)],
)
def test_search_matches_every_word_of_the_title(client, author, query, expected_count):
    create_thread(client, author, "Fuel at Göcek or Cala d’Or")

    assert len(list_values(client, "/threads", "id", q=query)) == expected_count


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", " Four "), ("title", "x" * 121), ("text", ""), ("category", "unknown")],
    ids=range(4),
)
def test_invalid_field_is_named(client, author, field, value):
    body = {"category": "crew", "title": "Crew wanted", "text": "For June"} | {field: value}

    response = client.post("/threads", json=body, headers=author.headers)

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


@pytest.mark.parametrize("params", [{"cursor": "1_1"}, {"category": "a\0"}])
def test_invalid_query_is_rejected(client, params):
    assert client.get("/threads", params=params).status_code == 422


def test_hidden_thread_is_absent_everywhere(client, database, author, thread_path):
    hide_rows(database, Thread)

    assert_thread_is_absent(client, thread_path, author)


def test_thread_of_a_blocked_author_is_absent(client, database, factory, author, thread_path):
    viewer = factory.create_member()

    block_author(database, viewer, author)

    assert_thread_is_absent(client, thread_path, viewer)


def test_author_deletes_a_thread_with_replies(client, author, thread_path):
    create_post(client, thread_path, author)

    client.delete(thread_path, headers=author.headers).raise_for_status()

    assert_thread_is_absent(client, thread_path, author)


def test_other_member_cannot_delete_a_thread(client, factory, thread_path):
    assert client.delete(thread_path, headers=factory.create_member().headers).status_code == 403
