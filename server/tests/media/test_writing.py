from dataclasses import replace

import pytest

from roadstead.media.images import MAX_UPLOAD_BYTES
from roadstead.media.models import Media
from roadstead.places.models import Place
from tests.support.contributions import (
    JPEG,
    post_media,
    post_note,
    post_photo,
    post_warning,
    read_row,
)


def test_newest_photo_is_the_cover(client, database, member, place):
    post_photo(client, member, place)
    newest_photo = post_photo(client, member, place).json()
    post_warning(client, member, place, file=JPEG)

    assert read_row(database, Place, place.id).cover_photo_key == newest_photo["storageKey"]


def test_deleting_the_cover_restores_the_previous_photo(client, database, member, place):
    first_photo = post_photo(client, member, place).json()
    second_photo = post_photo(client, member, place).json()

    client.delete(f"/media/{second_photo['id']}", headers=member.headers)

    assert read_row(database, Place, place.id).cover_photo_key == first_photo["storageKey"]


@pytest.mark.parametrize(
    ("categories", "expected_summary"),
    [([], (0, False)), (["hazard", "other"], (2, False)), (["prohibition"], (1, True))],
)
def test_place_summarizes_its_warnings(
    client, database, member, place, categories, expected_summary
):
    post_note(client, member, place)
    for category in categories:
        post_warning(client, member, place, warningCategory=category)

    stored_place = read_row(database, Place, place.id)
    assert (stored_place.warning_count, stored_place.has_prohibition) == expected_summary


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"kind": "photo"}, "file"),
        ({"kind": "photo", "file": b"plain text"}, "file"),
        ({"kind": "note", "caption": "   "}, "caption"),
        ({"kind": "note", "caption": "x" * 501}, "caption"),
        ({"kind": "note", "caption": "a\0b"}, "caption"),
        ({"kind": "warning", "caption": "Rock"}, "warningCategory"),
        ({"kind": "warning", "caption": "Rock", "warningCategory": "rock"}, "warningCategory"),
        ({"kind": "video"}, "kind"),
        ({"kind": "note", "caption": "Bins", "placeId": "9" * 30}, "placeId"),
    ],
)
def test_invalid_field_is_named(client, member, place, fields, expected_field):
    response = post_media(client, member, place, **fields)

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


def test_line_break_counts_as_one_character(client, member, place):
    response = post_note(client, member, place, caption="x" * 498 + "\r\nx")

    assert response.json()["caption"] == "x" * 498 + "\nx"


def test_empty_category_is_treated_as_absent(client, member, place):
    assert post_note(client, member, place, warningCategory="").status_code == 201


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413), (2 * MAX_UPLOAD_BYTES, 413)],
)
def test_file_is_limited_to_ten_megabytes(client, member, place, byte_count, expected_status):
    response = post_photo(client, member, place, file=JPEG.ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


def test_repeated_key_returns_the_first_photo(client, member, place):
    retrying_member = replace(member, headers=member.headers | {"Idempotency-Key": "photo"})

    responses = [post_photo(client, retrying_member, place).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert len(client.get(f"/places/{place.id}/media/photo").json()["items"]) == 1


@pytest.mark.parametrize(
    ("role", "expected_status"), [("author", 204), ("moderator", 204), ("other", 403)]
)
def test_only_author_or_moderator_deletes(
    client, factory, database, member, place, role, expected_status
):
    note = post_note(client, member, place).json()
    caller = member if role == "author" else factory.create_member(is_moderator=role == "moderator")

    response = client.delete(f"/media/{note['id']}", headers=caller.headers)

    assert response.status_code == expected_status
    assert (read_row(database, Media, note["id"]) is None) == (expected_status == 204)


def test_note_can_be_sent_url_encoded(client, member, place):
    fields = {"placeId": place.id, "kind": "note", "caption": "Fuel & water: 100% fine"}

    response = client.post("/media", data=fields, headers=member.headers)

    assert response.json()["caption"] == fields["caption"]
