from base64 import b64decode

import pytest

from roadstead.areas import service, thumbnails
from roadstead.media.models import Media
from roadstead.places.models import Place
from roadstead.reviews.models import Review
from tests.support.contributions import (
    JPEG,
    post_photo,
    post_review,
    post_warning,
    read_row,
    update_row,
)

BBOX = "20,38,21,39"


@pytest.fixture
def place(factory):
    return factory.create_place(lat=38.67, lon=20.79)


def get_inventory(client, bbox=BBOX):
    return client.get("/areas/inventory", params={"bbox": bbox})


def read_bundles(client, *place_ids, headers=None):
    body = {"placeIds": [str(place_id) for place_id in place_ids]}
    return client.post("/areas/bundles", json=body, headers=headers).json()["items"]


def read_thumbnails(client, *keys):
    return client.post("/areas/thumbnails", json={"keys": keys}).json()["items"]


def test_inventory_lists_the_visible_places_in_the_bbox(client, factory, place):
    factory.create_place(lat=38.5, lon=20.5, status="hidden")
    factory.create_place(lat=39.5, lon=2.6)

    assert get_inventory(client).json()["placeIds"] == [str(place.id)]


def test_inventory_of_an_empty_area_has_no_size(client):
    assert get_inventory(client).json() == {
        "placeIds": [],
        "placeByteCount": 0,
        "thumbnailCount": 0,
        "thumbnailByteCount": 0,
    }


def test_inventory_gives_the_size_of_the_thumbnails(client, member, place):
    key = post_photo(client, member, place).json()["storageKey"]

    inventory = get_inventory(client).json()

    assert inventory["thumbnailByteCount"] == len(client.get(f"/media/{key}/thumbnail").content)


def test_area_over_the_place_limit_is_refused(client, factory, place, monkeypatch):
    monkeypatch.setattr(service, "MAX_AREA_PLACE_COUNT", 1)
    factory.create_place(lat=38.5, lon=20.5)

    response = get_inventory(client)

    assert (response.status_code, response.json()["code"]) == (422, "area_too_large")


@pytest.mark.parametrize("part", ["media", "reviews", "forecast", "tides"])
def test_bundle_part_equals_the_response_of_its_own_route(client, member, place, part):
    post_review(client, member, place)
    post_warning(client, member, place)

    [bundle] = read_bundles(client, place.id, headers=member.headers)

    assert bundle[part] == client.get(f"/places/{place.id}/{part}", headers=member.headers).json()


def test_bundle_counts_no_view(client, database, place):
    read_bundles(client, place.id)

    assert read_row(database, Place, place.id).view_count == 0


def test_hidden_and_unknown_places_have_no_bundle(client, factory):
    hidden_place = factory.create_place(status="hidden")

    assert read_bundles(client, hidden_place.id, 999_999) == []


def test_merged_place_gives_the_bundle_of_its_target_once(client, factory, place):
    merged_place = factory.create_place(status="merged", merged_into=place.id)

    bundles = read_bundles(client, merged_place.id, place.id)

    assert [bundle["place"]["id"] for bundle in bundles] == [str(place.id)]


def test_bundle_omits_hidden_content(client, database, member, place):
    update_row(database, Review, post_review(client, member, place).json()["id"], status="hidden")
    update_row(database, Media, post_photo(client, member, place).json()["id"], status="hidden")

    [bundle] = read_bundles(client, place.id)

    assert bundle["reviews"]["items"] == bundle["media"]["photos"]["items"] == []
    assert bundle["thumbnailKeys"] == []


def test_thumbnail_limit_keeps_the_cover_and_warnings(client, member, place, monkeypatch):
    monkeypatch.setattr(thumbnails, "MAX_THUMBNAILS_PER_PLACE", 2)
    warning_key = post_warning(client, member, place, file=JPEG).json()["storageKey"]
    for _ in range(3):
        post_photo(client, member, place)

    [bundle] = read_bundles(client, place.id)

    assert set(bundle["thumbnailKeys"]) == {bundle["place"]["coverPhotoKey"], warning_key}


def test_thumbnail_batch_returns_the_files(client, member, place):
    key = post_photo(client, member, place).json()["storageKey"]

    [thumbnail] = read_thumbnails(client, key, "0" * 32)

    assert b64decode(thumbnail["data"]) == client.get(f"/media/{key}/thumbnail").content


def test_thumbnail_batch_omits_a_hidden_photo(client, database, member, place):
    photo = post_photo(client, member, place).json()
    update_row(database, Media, photo["id"], status="hidden")

    assert read_thumbnails(client, photo["storageKey"]) == []


def test_thumbnail_batch_omits_the_photo_of_a_hidden_place(client, database, member, place):
    key = post_photo(client, member, place).json()["storageKey"]
    update_row(database, Place, place.id, status="hidden")

    assert read_thumbnails(client, key) == []


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/areas/bundles", {"placeIds": []}),
        ("/areas/bundles", {"placeIds": ["1"] * 51}),
        ("/areas/bundles", {"placeIds": ["9" * 30]}),
        ("/areas/thumbnails", {"keys": ["0" * 32] * 21}),
        ("/areas/thumbnails", {"keys": ["photo.jpg"]}),
    ],
)
def test_invalid_batch_is_refused(client, path, body):
    assert client.post(path, json=body).status_code == 422
