import pytest

from tests.support.community import list_values
from tests.support.contributions import post_review, post_warning
from tests.support.moderation import post_merge


@pytest.fixture
def duplicate(factory):
    return factory.create_place(name="Vliho")


def test_old_link_leads_to_the_target(client, moderator, duplicate, place):
    post_merge(client, moderator, duplicate, place)

    assert client.get(f"/places/{duplicate.id}").json()["id"] == str(place.id)


def test_duplicate_leaves_the_map(client, moderator, duplicate, place):
    post_merge(client, moderator, duplicate, place)

    assert list_values(client, "/places", "name", bbox="20,38,21,40") == ["Vlicho"]


def test_queued_write_to_the_duplicate_reaches_the_target(
    client, moderator, author, duplicate, place
):
    post_merge(client, moderator, duplicate, place)

    assert post_review(client, author, duplicate).json()["placeId"] == str(place.id)


def test_content_and_counts_move(client, moderator, author, duplicate, place):
    post_review(client, author, duplicate)
    post_warning(client, author, duplicate)
    client.post("/favourites", json={"placeId": str(duplicate.id)}, headers=author.headers)
    client.post(f"/places/{duplicate.id}/views")

    merged = post_merge(client, moderator, duplicate, place).json()

    count_names = ["reviewCount", "warningCount", "favouriteCount", "viewCount"]
    assert [merged[name] for name in count_names] == [1, 1, 1, 1]


def test_newer_of_one_members_reviews_remains(client, moderator, author, duplicate, place):
    post_review(client, author, place, stars=2)
    post_review(client, author, duplicate, stars=5)

    merged = post_merge(client, moderator, duplicate, place).json()

    assert (merged["reviewCount"], merged["averageRating"]) == (1, 5)


def test_only_empty_fields_are_filled(client, factory, moderator):
    source = factory.create_place(seabed="mud", vhf_channel="9", services=["water"])
    target = factory.create_place(seabed="sand")

    merged = post_merge(client, moderator, source, target).json()

    assert (merged["seabed"], merged["vhfChannel"], merged["services"]) == ("sand", "9", ["water"])


def test_depth_that_contradicts_the_target_is_not_copied(client, factory, moderator):
    source, target = factory.create_place(depth_max_m=3), factory.create_place(depth_min_m=5)

    merged = post_merge(client, moderator, source, target).json()

    assert (merged["depthMinM"], merged["depthMaxM"]) == (5, None)


def test_chain_resolves_to_the_last_target(client, factory, moderator, duplicate, place):
    last = factory.create_place()
    post_merge(client, moderator, duplicate, place)
    post_merge(client, moderator, place, last)

    assert client.get(f"/places/{duplicate.id}").json()["id"] == str(last.id)


def test_cycle_is_refused(client, moderator, duplicate, place):
    post_merge(client, moderator, duplicate, place)

    assert post_merge(client, moderator, place, duplicate).json()["code"] == "merge_cycle"


def test_log_names_both_places(client, moderator, duplicate, place):
    post_merge(client, moderator, duplicate, place)

    [entry] = client.get("/moderation/log", headers=moderator.headers).json()["items"]

    assert (entry["item"]["title"], entry["keptPlaceName"]) == (duplicate.name, place.name)
