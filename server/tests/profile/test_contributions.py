import pytest

from roadstead.columns import get_current_time
from roadstead.forum.models import Thread
from roadstead.media.models import Media
from roadstead.places.models import Place
from roadstead.posts.models import Post
from roadstead.reviews.models import Review
from tests.support.community import hide_rows, list_values
from tests.support.contributions import insert_rows

PATH = "/me/contributions"


def get_counts(client, member):
    counts = client.get(f"{PATH}/counts", headers=member.headers).json()
    return {kind: count for kind, count in counts.items() if count > 0}


@pytest.mark.usefixtures("thread_path")
def test_every_kind_is_listed_newest_first_with_its_parent(client, member):
    items = client.get(PATH, headers=member.headers).json()["items"]
    assert [(item["kind"], item["parentType"], item["parentName"]) for item in items] == [
        ("post", "thread", "Which anchor?"),
        ("thread", "thread", "Which anchor?"),
        ("post", "group", "Balearics"),
        ("warning", "place", "Abelike Bay"),
        ("note", "place", "Abelike Bay"),
        ("photo", "place", "Abelike Bay"),
        ("review", "place", "Abelike Bay"),
        ("place", "place", "Abelike Bay"),
    ]


@pytest.mark.usefixtures("thread_path")
def test_kind_filters_the_list(client, member):
    assert list_values(client, PATH, "stars", member, kind="review") == [4]


@pytest.mark.usefixtures("thread_path")
def test_other_members_content_is_absent(client, factory):
    assert list_values(client, PATH, "id", factory.create_member()) == []


@pytest.mark.usefixtures("thread_path")
@pytest.mark.parametrize(
    ("table", "expected_counts"),
    [
        (Review, {"place": 1, "photo": 1, "note": 1, "warning": 1, "post": 2, "thread": 1}),
        (Media, {"place": 1, "review": 1, "post": 2, "thread": 1}),
        (Post, {"place": 1, "review": 1, "photo": 1, "note": 1, "warning": 1, "thread": 1}),
        (Thread, {"place": 1, "review": 1, "photo": 1, "note": 1, "warning": 1, "post": 1}),
        (Place, {"post": 2, "thread": 1}),
    ],
)
def test_hidden_items_and_their_children_are_absent(
    client, database, member, table, expected_counts
):
    hide_rows(database, table)
    kinds = list_values(client, PATH, "kind", member)
    assert {kind: kinds.count(kind) for kind in kinds} == expected_counts
    assert get_counts(client, member) == expected_counts


def test_pages_skip_no_item_when_ids_and_times_are_equal(client, database, factory, member):
    place = factory.create_place()
    fields = {"user_id": member.id, "created_at": get_current_time()}
    # This extra row puts the page boundary between two rows of equal id.
    insert_rows(database, Media(id=100, place_id=place.id, kind="note", caption="Note", **fields))
    for row_id in range(1, 16):
        place_fields = {"id": row_id, "place_id": factory.create_place().id} | fields
        insert_rows(
            database,
            Review(stars=4, text="Good holding.", **place_fields),
            Media(kind="note", caption="Note", **place_fields),
        )
    kinds = list_values(client, PATH, "kind", member)
    assert (kinds.count("review"), kinds.count("note")) == (15, 16)
