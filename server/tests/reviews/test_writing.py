from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roadstead.places.models import Place
from roadstead.reviews.models import Review
from tests.support.contributions import post_review, read_row, update_row


def get_totals(database, place):
    stored_place = read_row(database, Place, place.id)
    return stored_place.rating_sum, stored_place.review_count


def test_reviews_by_two_members_are_summed(client, factory, database, place):
    post_review(client, factory.create_member(), place, stars=4)
    post_review(client, factory.create_member(), place, stars=2)

    assert get_totals(database, place) == (6, 2)


def test_second_review_replaces_the_first(client, database, member, place):
    first = post_review(client, member, place, stars=5).json()

    second = post_review(client, member, place, stars=2, text="Rolly in a southerly.").json()

    assert (second["id"], second["text"]) == (first["id"], "Rolly in a southerly.")
    assert get_totals(database, place) == (2, 1)


def test_rewritten_hidden_review_stays_hidden(client, database, member, place):
    review = post_review(client, member, place).json()
    update_row(database, Review, review["id"], status="hidden")

    assert post_review(client, member, place, stars=1).json()["status"] == "hidden"
    assert get_totals(database, place) == (0, 0)


def test_replayed_key_does_not_undo_a_later_rewrite(client, database, member, place):
    retrying_member = replace(member, headers=member.headers | {"Idempotency-Key": "first"})
    post_review(client, retrying_member, place, stars=5)
    post_review(client, member, place, stars=2)

    post_review(client, retrying_member, place, stars=5)

    assert get_totals(database, place) == (2, 1)


def test_review_of_a_merged_place_goes_to_its_target(client, factory, member, place):
    merged_place = factory.create_place(status="merged", merged_into=place.id)

    assert post_review(client, member, merged_place).json()["placeId"] == str(place.id)


def test_review_of_a_hidden_place_is_rejected(client, factory, member):
    response = post_review(client, member, factory.create_place(status="hidden"))

    assert (response.status_code, response.json()["code"]) == (404, "place_not_found")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("stars", 0),
        ("stars", 6),
        ("stars", 3.5),
        ("stars", True),
        ("text", "  Too short  "),
        pytest.param("text", "x" * 2001, id="text-2001"),
        ("text", "Contains a \0 character"),
        ("visitDate", "2999-01-01"),
        ("visitDate", "0001-01-01"),
        ("visitDate", "2024-02-30"),
    ],
)
def test_invalid_field_is_named(client, member, place, field, value):
    response = post_review(client, member, place, **{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


@pytest.mark.parametrize(
    ("role", "expected_status", "expected_totals"),
    [("author", 204, (0, 0)), ("moderator", 204, (0, 0)), ("other", 403, (4, 1))],
)
def test_only_author_or_moderator_deletes(
    client, factory, database, member, place, role, expected_status, expected_totals
):
    review = post_review(client, member, place).json()
    caller = member if role == "author" else factory.create_member(is_moderator=role == "moderator")

    response = client.delete(f"/reviews/{review['id']}", headers=caller.headers)

    assert response.status_code == expected_status
    assert get_totals(database, place) == expected_totals


def test_fifty_concurrent_reviews_leave_exact_sums(client, factory, database, place):
    writes = [(factory.create_member(), index % 5 + 1) for index in range(50)]

    with ThreadPoolExecutor(len(writes)) as executor:
        for member, stars in writes:
            executor.submit(post_review, client, member, place, stars=stars)

    assert get_totals(database, place) == (150, 50)


@settings(max_examples=15)
@given(st.lists(st.tuples(st.integers(0, 2), st.none() | st.integers(1, 5)), max_size=8))
def test_totals_equal_rows_after_any_writes_and_deletes(client, factory, database, operations):
    place = factory.create_place()
    members = [factory.create_member() for _ in range(3)]
    reviews = {}

    for member_index, stars in operations:
        member = members[member_index]
        if stars is not None:
            reviews[member_index] = post_review(client, member, place, stars=stars).json()
        elif review := reviews.pop(member_index, None):
            client.delete(f"/reviews/{review['id']}", headers=member.headers)

    expected_sum = sum(review["stars"] for review in reviews.values())
    assert get_totals(database, place) == (expected_sum, len(reviews))
