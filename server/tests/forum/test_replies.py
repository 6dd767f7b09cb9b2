from concurrent.futures import ThreadPoolExecutor

from hypothesis import given, settings
from hypothesis import strategies as st

from roadstead.forum.models import Thread
from roadstead.forum.service import lock_thread, recount_replies
from roadstead.posts.models import Post
from tests.support.community import create_post, create_thread, hide_rows, list_values


def set_reply_status(database, reply, status):
    with database.begin_transaction() as session:
        thread = lock_thread(session, int(reply["threadId"]))
        session.get(Post, int(reply["id"])).status = status
        recount_replies(session, thread)


def test_replies_page_in_either_order(client, author, thread_path):
    texts = [str(index) for index in range(22)]
    for text in texts:
        create_post(client, thread_path, author, text)

    assert list_values(client, f"{thread_path}/posts", "text") == texts
    assert list_values(client, f"{thread_path}/posts", "text", order="newest") == texts[::-1]


def test_retry_after_a_lost_response_creates_one_reply(client, author, thread_path):
    headers = author.headers | {"Idempotency-Key": "retried"}

    for _ in range(2):
        response = client.post(f"{thread_path}/posts", json={"text": "Hello"}, headers=headers)

    assert list_values(client, f"{thread_path}/posts", "id") == [response.json()["id"]]
    assert client.get(thread_path).json()["replyCount"] == 1


def test_concurrent_replies_keep_the_count_exact(client, factory, thread_path):
    members = [factory.create_member() for _ in range(8)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda member: create_post(client, thread_path, member), members * 2))

    assert client.get(thread_path).json()["replyCount"] == 16


def test_hidden_thread_rejects_replies(client, database, author, thread_path):
    hide_rows(database, Thread)

    response = client.post(f"{thread_path}/posts", json={"text": "Hello"}, headers=author.headers)

    assert response.json()["code"] == "thread_not_found"


def test_reply_cannot_be_deleted_through_another_thread(client, author, thread_path):
    reply = create_post(client, thread_path, author)
    other_path = create_thread(client, author)

    response = client.delete(f"{other_path}/posts/{reply['id']}", headers=author.headers)

    assert response.json()["code"] == "post_not_found"


@settings(max_examples=15)
@given(outcomes=st.lists(st.sampled_from(["keep", "delete", "hide", "restore"]), max_size=5))
def test_count_and_activity_follow_the_visible_replies(client, database, author, outcomes):
    path = create_thread(client, author)
    replies = [create_post(client, path, author) for _ in outcomes]
    expected_times = []

    for reply, outcome in zip(replies, outcomes, strict=True):
        if outcome == "delete":
            client.delete(f"{path}/posts/{reply['id']}", headers=author.headers)
        if outcome in {"hide", "restore"}:
            set_reply_status(database, reply, "hidden")
        if outcome == "restore":
            set_reply_status(database, reply, "visible")
        if outcome in {"keep", "restore"}:
            expected_times.append(reply["createdAt"])

    thread = client.get(path).json()
    assert list_values(client, f"{path}/posts", "createdAt") == expected_times
    assert thread["replyCount"] == len(expected_times)
    assert thread["lastActivityAt"] == [thread["createdAt"], *expected_times][-1]


def test_thread_and_reply_have_the_id_of_their_author(client, author, thread_path):
    reply = create_post(client, thread_path, author)

    assert reply["userId"] == client.get(thread_path).json()["userId"] == str(author.id)
