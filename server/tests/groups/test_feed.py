import pytest
from sqlmodel import delete

from roadstead.auth.models import User
from roadstead.posts.models import Post
from tests.support.community import block_author, create_post, hide_rows, list_values


def test_guest_reads_the_feed_newest_first(client, group_path, group_member):
    for text in ["first", "second"]:
        create_post(client, group_path, group_member, text)

    assert list_values(client, f"{group_path}/posts", "text") == ["second", "first"]


def test_new_post_does_not_shift_the_next_page(client, group_path, group_member):
    for index in range(22):
        create_post(client, group_path, group_member, str(index))
    cursor = client.get(f"{group_path}/posts").json()["nextCursor"]

    create_post(client, group_path, group_member, "new")

    assert list_values(client, f"{group_path}/posts", "text", cursor=cursor) == ["1", "0"]


def test_posting_requires_membership(client, factory, group_path):
    headers = factory.create_member().headers

    response = client.post(f"{group_path}/posts", json={"text": "Hello"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "not_group_member")


@pytest.mark.parametrize("text", ["", " \n ", "x" * 5001, "a\0b"], ids=range(4))
def test_invalid_text_is_rejected(client, group_path, group_member, text):
    response = client.post(f"{group_path}/posts", json={"text": text}, headers=group_member.headers)

    assert response.json()["fieldErrors"][0]["field"] == "text"


def test_retry_with_the_same_key_creates_one_post(client, group_path, group_member):
    headers = group_member.headers | {"Idempotency-Key": "retried"}

    for _ in range(2):
        response = client.post(f"{group_path}/posts", json={"text": "Hello"}, headers=headers)

    assert list_values(client, f"{group_path}/posts", "id") == [response.json()["id"]]


def test_hidden_post_is_absent(client, database, group_path, group_member):
    create_post(client, group_path, group_member)

    hide_rows(database, Post)

    assert list_values(client, f"{group_path}/posts", "id", group_member) == []


def test_blocked_author_is_absent_only_for_the_blocker(
    client, database, factory, group_path, group_member
):
    post = create_post(client, group_path, group_member)
    viewer = factory.create_member()

    block_author(database, viewer, group_member)

    assert list_values(client, f"{group_path}/posts", "id", viewer) == []
    assert list_values(client, f"{group_path}/posts", "id") == [post["id"]]


def test_post_of_a_deleted_account_is_by_former_sailor(client, database, group_path, group_member):
    create_post(client, group_path, group_member)

    with database.begin_transaction() as session:
        session.exec(delete(User))

    [author] = list_values(client, f"{group_path}/posts", "author")
    assert author["displayName"] == "Former sailor"


@pytest.mark.parametrize(
    ("role", "expected_status", "expected_count"),
    [("author", 204, 0), ("moderator", 204, 0), ("other", 403, 1)],
)
def test_only_author_or_moderator_deletes_a_post(
    client, factory, group_path, group_member, role, expected_status, expected_count
):
    post = create_post(client, group_path, group_member)
    caller = (
        group_member
        if role == "author"
        else factory.create_member(is_moderator=role == "moderator")
    )

    response = client.delete(f"{group_path}/posts/{post['id']}", headers=caller.headers)

    assert response.status_code == expected_status
    assert len(list_values(client, f"{group_path}/posts", "id")) == expected_count


@pytest.mark.parametrize("path", ["/groups/999999/posts", "/groups/999999/stream"])
def test_unknown_group_is_not_found(client, path):
    assert client.get(path).json()["code"] == "group_not_found"
