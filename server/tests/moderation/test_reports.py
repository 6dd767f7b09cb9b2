import pytest

from tests.support.community import create_post, create_thread, list_values, seed_community
from tests.support.contributions import post_photo, post_review, post_warning
from tests.support.moderation import post_decision, post_report


@pytest.fixture
def reporters(factory):
    return [factory.create_member() for _ in range(3)]


@pytest.fixture
def review_id(client, author, place):
    return post_review(client, author, place).json()["id"]


def report_as_each(client, members, target_type, target_id):
    for member in members:
        post_report(client, member, target_type, target_id).raise_for_status()


def get_review_count(client, place):
    return client.get(f"/places/{place.id}").json()["reviewCount"]


def get_queue(client, moderator):
    return client.get("/moderation/queue", headers=moderator.headers).json()["items"]


def test_two_reports_leave_the_item_visible(client, reporters, place, review_id):
    report_as_each(client, reporters[:2], "review", review_id)

    assert get_review_count(client, place) == 1


def test_three_members_hide_the_item(client, reporters, place, review_id):
    report_as_each(client, reporters, "review", review_id)

    assert get_review_count(client, place) == 0


def test_one_member_has_one_open_report(client, moderator, reporters, review_id):
    report_as_each(client, [reporters[0]] * 3, "review", review_id)

    [item] = get_queue(client, moderator)
    assert (len(item["reports"]), item["isHidden"]) == (1, False)


def test_same_reporters_cannot_hide_a_restored_item(client, moderator, reporters, place, review_id):
    report_as_each(client, reporters, "review", review_id)
    post_decision(client, moderator, "review", review_id, "restore")

    report_as_each(client, reporters, "review", review_id)

    assert get_review_count(client, place) == 1


def test_dismissal_empties_the_queue(client, moderator, reporters, review_id):
    post_report(client, reporters[0], "review", review_id)

    post_decision(client, moderator, "review", review_id, "dismiss")

    assert get_queue(client, moderator) == []


def test_late_dismissal_does_not_undo_a_hiding(client, moderator, reporters, place, review_id):
    post_report(client, reporters[0], "review", review_id)
    post_decision(client, moderator, "review", review_id, "hide")

    response = post_decision(client, moderator, "review", review_id, "dismiss")

    assert (response.status_code, get_review_count(client, place)) == (409, 0)


def test_deleted_item_leaves_the_queue(client, moderator, author, reporters, review_id):
    post_report(client, reporters[0], "review", review_id)

    client.delete(f"/reviews/{review_id}", headers=author.headers)

    queue = client.get("/moderation/queue", headers=moderator.headers).json()
    assert queue == {"items": [], "totalCount": 0}


def test_warning_is_under_review_until_a_moderator_decides(
    client, moderator, author, reporters, place
):
    warning_id = post_warning(client, author, place).json()["id"]
    report_as_each(client, reporters, "warning", warning_id)
    assert client.get(f"/places/{place.id}/media").json()["categoriesUnderReview"] == ["hazard"]

    post_decision(client, moderator, "media", warning_id, "hide")

    assert client.get(f"/places/{place.id}/media").json()["categoriesUnderReview"] == []


def test_queue_shows_each_kind_in_context(
    client, database, moderator, author, reporters, place, review_id
):
    group_path = seed_community(database)
    client.put(f"{group_path}/membership", headers=author.headers)
    thread_path = create_thread(client, author, title="Which anchor?")
    for target in [
        ("place", place.id),
        ("review", review_id),
        ("media", post_photo(client, author, place).json()["id"]),
        ("thread", thread_path.removeprefix("/threads/")),
        ("post", create_post(client, group_path, author)["id"]),
        ("post", create_post(client, thread_path, author)["id"]),
    ]:
        post_report(client, reporters[0], *target)

    items = get_queue(client, moderator)

    assert [(item["kind"], item["title"] or item["parent"]["name"]) for item in items] == [
        ("place", "Vlicho"),
        ("review", "Vlicho"),
        ("photo", "Vlicho"),
        ("thread", "Which anchor?"),
        ("post", "Balearics"),
        ("post", "Which anchor?"),
    ]


def test_log_names_each_action_and_its_moderator(client, moderator, reporters, review_id):
    report_as_each(client, reporters, "review", review_id)
    post_decision(client, moderator, "review", review_id, "restore")

    restore, auto_hide = client.get("/moderation/log", headers=moderator.headers).json()["items"]

    assert (restore["action"], restore["moderator"]["displayName"]) == ("restore", "Moderator")
    assert (auto_hide["action"], auto_hide["moderator"]) == ("auto_hide", None)


def test_blocked_author_disappears_until_unblocked(client, author, reporters, place, review_id):
    viewer, reviews_path = reporters[0], f"/places/{place.id}/reviews"
    client.put(f"/me/blocks/{author.id}", headers=viewer.headers)
    assert list_values(client, reviews_path, "id", viewer) == []

    client.delete(f"/me/blocks/{author.id}", headers=viewer.headers)

    assert list_values(client, reviews_path, "id", viewer) == [review_id]


def test_suspended_member_cannot_publish_until_reinstated(client, moderator, author, place):
    client.put(f"/moderation/suspensions/{author.id}", headers=moderator.headers)
    assert post_review(client, author, place).json()["code"] == "account_suspended"

    client.delete(f"/moderation/suspensions/{author.id}", headers=moderator.headers)

    assert post_review(client, author, place).is_success


def test_revert_restores_the_old_value(client, moderator, author, place):
    client.patch(f"/places/{place.id}", json={"name": "Vandalised"}, headers=author.headers)
    [edit_id] = list_values(client, f"/places/{place.id}/edits", "id")

    response = client.post(f"/moderation/edits/{edit_id}/revert", headers=moderator.headers)

    assert response.json()["name"] == "Vlicho"
