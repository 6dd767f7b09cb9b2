import pytest

from roadstead.auth.models import Block
from roadstead.reviews.models import Review
from roadstead.reviews.queries import load_review_pages
from tests.support.contributions import insert_rows, post_review, update_row


def get_page(client, place, viewer=None, page=1):
    headers = viewer.headers if viewer else {}
    return client.get(f"/places/{place.id}/reviews?page={page}", headers=headers).json()


def insert_reviews(database, place, review_count):
    reviews = [Review(place_id=place.id, stars=3, text=str(index)) for index in range(review_count)]
    insert_rows(database, *reviews)


def test_pages_hold_twenty_reviews_newest_first(client, database, place):
    insert_reviews(database, place, 23)

    first_page, second_page = get_page(client, place), get_page(client, place, page=2)

    assert (len(first_page["items"]), first_page["nextPage"]) == (20, 2)
    assert [review["text"] for review in second_page["items"]] == ["2", "1", "0"]
    assert second_page["nextPage"] is None


def test_viewer_review_is_returned_when_a_later_page_lists_it(client, database, member, place):
    review = post_review(client, member, place).json()
    insert_reviews(database, place, 20)

    assert get_page(client, place, member)["viewerReview"] == review


def test_only_the_author_sees_the_day_of_a_visit(client, factory, member, place):
    post_review(client, member, place, visitDate="2024-02-01")

    [own_view] = get_page(client, place, member)["items"]
    [other_view] = get_page(client, place, factory.create_member())["items"]

    assert own_view["visitDate"] == "2024-02-01"
    assert (other_view["visitDate"], other_view["visitMonth"]) == (None, "2024-02")


def test_author_of_a_hidden_review_gets_only_a_flag(client, database, member, place):
    review = post_review(client, member, place).json()
    update_row(database, Review, review["id"], status="hidden")

    assert get_page(client, place, member) == {
        "items": [],
        "nextPage": None,
        "viewerReview": None,
        "isViewerReviewHidden": True,
    }


def test_blocked_author_is_filtered_for_the_blocker_only(client, factory, database, member, place):
    post_review(client, member, place)
    blocker = factory.create_member()
    insert_rows(database, Block(user_id=blocker.id, blocked_user_id=member.id))

    assert get_page(client, place, blocker)["items"] == []
    assert len(get_page(client, place)["items"]) == 1


def test_review_without_an_author_is_by_former_sailor(client, database, place):
    insert_reviews(database, place, 1)

    assert get_page(client, place)["items"][0]["author"]["displayName"] == "Former sailor"


@pytest.mark.parametrize("page", ["0", "-1", "x", "9" * 30])
def test_invalid_page_is_rejected(client, place, page):
    assert client.get(f"/places/{place.id}/reviews?page={page}").status_code == 422


def test_batch_load_limits_each_place_separately(factory, database):
    places = [factory.create_place() for _ in range(3)]
    for place, review_count in zip(places, (25, 2, 0), strict=True):
        insert_reviews(database, place, review_count)

    with database.begin_transaction() as session:
        pages = load_review_pages(session, [place.id for place in places], None)

    assert [len(pages[place.id].items) for place in places] == [20, 2, 0]
