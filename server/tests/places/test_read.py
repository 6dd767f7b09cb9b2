import pytest

from roadstead.places.creation import insert_places
from roadstead.places.models import Place


def test_bbox_lists_its_places_by_popularity(factory, list_names):
    factory.create_place(name="Reviewed", lat=38.6, review_count=1, rating_sum=5)
    factory.create_place(name="Favourite", lat=38.7, favourite_count=1)
    factory.create_place(name="Viewed", lat=38.8, recent_view_count=10)
    factory.create_place(name="Outside", lat=39.5, favourite_count=9)

    assert list_names(bbox="20,38,21,39") == ["Favourite", "Reviewed", "Viewed"]


@pytest.mark.parametrize(("place_count", "is_truncated"), [(300, False), (301, True)])
def test_list_holds_at_most_300_places(client, database, place_count, is_truncated):
    fields = {"name": "Bay", "type": "port", "country_code": "GR", "time_zone": "Europe/Athens"}
    with database.begin_transaction() as session:
        insert_places(session, [Place(lat=38, lon=20, **fields) for _ in range(place_count)])

    body = client.get("/places?bbox=19,37,21,39").json()

    assert (len(body["items"]), body["isTruncated"]) == (300, is_truncated)


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"types": "marina,port"}, {"Marina", "Port"}),
        ({"services": "water"}, {"Marina", "Port"}),
        ({"services": "water,pump-out"}, {"Marina"}),
        ({"amenities": "grocery"}, {"Port"}),
        ({"shelterFrom": "N,E"}, {"Estimated"}),
        ({"shelterFrom": "S"}, {"Stated"}),
        ({"minRating": 3.5}, {"Marina"}),
        ({"minRating": 0, "types": ""}, {"Marina", "Port", "Estimated", "Stated"}),
    ],
)
def test_filter_selects_places(factory, list_names, parameters, expected):
    create = factory.create_place
    create(
        name="Marina", type="marina", services=["water", "pump-out"], rating_sum=69, review_count=20
    )
    create(name="Port", type="port", services=["water"], amenities=["grocery"])
    create(name="Estimated", estimated_shelter_from=["N", "E"], rating_sum=17, review_count=5)
    create(name="Stated", shelter_from=["S"], estimated_shelter_from=["N", "E"])

    assert set(list_names(**parameters)) == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("bbox", "1,2,3"),
        ("bbox", "nan,0,1,1"),
        ("bbox", "21,38,20,39"),
        ("bbox", "0,0,1,91"),
        ("types", "castle"),
        ("shelterFrom", "up"),
        ("minRating", "6"),
        ("minRating", "nan"),
        ("q", "a\0b"),
    ],
)
def test_malformed_parameter_is_named(client, field, value):
    response = client.get("/places", params={field: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["field"] == field


def test_list_item_matches_the_detail(client, post_place):
    detail = post_place(depthMinM=3, services=["water"], vhfChannel="9").json()

    [item] = client.get("/places").json()["items"]

    assert item.items() <= detail.items()


def test_average_rating_rounds_half_up(client, factory):
    place = factory.create_place(rating_sum=17, review_count=4)

    assert client.get(f"/places/{place.id}").json()["averageRating"] == 4.3


def test_merged_id_answers_with_its_target(client, factory):
    target = factory.create_place()
    merged = factory.create_place(status="merged", merged_into=target.id)

    assert client.get(f"/places/{merged.id}").json()["id"] == str(target.id)


@pytest.mark.parametrize("suffix", ["", "/edits"])
def test_hidden_place_is_visible_to_moderators_only(client, factory, member, suffix):
    path = f"/places/{factory.create_place(status='hidden').id}{suffix}"

    assert client.get(path, headers=member.headers).status_code == 404
    assert client.get(path, headers=factory.create_moderator().headers).status_code == 200


def test_hidden_and_merged_places_are_not_listed(factory, list_names):
    target = factory.create_place(name="Bay")
    factory.create_place(name="Bay hidden", status="hidden")
    factory.create_place(name="Bay merged", status="merged", merged_into=target.id)

    assert list_names() == list_names(q="bay") == ["Bay"]


def test_imported_place_is_confirmed_by_a_member_edit(client, factory, patch_place):
    place = factory.create_place(source="GeoNames", source_id="1")

    assert client.get(f"/places/{place.id}").json()["isConfirmed"] is False
    assert patch_place(place.id, seabed="sand").json()["isConfirmed"] is True
