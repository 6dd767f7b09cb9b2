import pytest

METRES_PER_DEGREE_OF_LATITUDE = 111_000


def get_field_errors(response):
    assert response.status_code == 422
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


def test_country_and_time_zone_come_from_the_position(post_place):
    place = post_place().json()

    assert (place["countryCode"], place["countryName"], place["timeZone"]) == (
        "GR",
        "Greece",
        "Europe/Athens",
    )


def test_anchorage_in_a_bay_gets_a_shelter_estimate(post_place):
    assert "W" in post_place(lat=38.686, lon=20.705).json()["estimatedShelterFrom"]


def test_position_in_the_north_sea_is_refused(post_place):
    response = post_place(lat=54.5, lon=4.0)

    assert response.status_code == 422
    assert response.json()["code"] == "outside_coverage"


def test_same_type_100_m_away_is_a_duplicate(post_place):
    first = post_place().json()

    response = post_place(lat=first["lat"] + 100 / METRES_PER_DEGREE_OF_LATITUDE)

    assert response.status_code == 409
    assert response.json()["code"] == "duplicate_place"
    assert response.json()["details"]["place"]["id"] == first["id"]


@pytest.mark.parametrize(
    "fields",
    [
        {"allowDuplicate": True},
        {"type": "marina"},
        {"lat": 38.6715 + 160 / METRES_PER_DEGREE_OF_LATITUDE},
    ],
)
def test_second_place_is_accepted(post_place, fields):
    post_place()

    assert post_place(**fields).status_code == 201


def test_hidden_place_is_not_a_duplicate(post_place, factory):
    factory.create_place(lat=38.6715, lon=20.7903, status="hidden")

    assert post_place().status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  Salt & Pepper \n <b>Bay</b> ", "Salt & Pepper <b>Bay</b>"),
        ("depthMinM", "2,5", 2.5),
        ("depthMinM", "", None),
        ("vhfChannel", "Ch. 09", "9"),
        ("vhfChannel", 9, "9"),
        ("phone", "26450 51000", "+302645051000"),
        ("services", ["water", "fuel", "water"], ["fuel", "water"]),
        ("description", None, ""),
    ],
)
def test_typed_value_is_normalized(post_place, field, value, expected):
    assert post_place(**{field: value}).json()[field] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": " A "}, {"name": "string_too_short"}),
        ({"name": "A\0B"}, {"name": "nul_character"}),
        ({"depthMaxM": 101}, {"depthMaxM": "less_than_equal"}),
        ({"depthMinM": 8, "depthMaxM": 3}, {"depthMaxM": "depth_order"}),
        ({"vhfChannel": "16/68"}, {"vhfChannel": "multiple_vhf_channels"}),
        ({"phone": "12"}, {"phone": "invalid_phone"}),
        ({"shelterFrom": ["NNE"]}, {"shelterFrom": "literal_error"}),
    ],
)
def test_invalid_value_names_its_field(post_place, fields, expected):
    assert get_field_errors(post_place(**fields)) == expected


def test_repeated_idempotency_key_creates_one_place(client, member, list_names):
    body = {"name": "Abelike Bay", "type": "anchorage", "lat": 38.6715, "lon": 20.7903}
    headers = member.headers | {"Idempotency-Key": "first"}

    responses = [client.post("/places", json=body, headers=headers) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert list_names() == ["Abelike Bay"]


def test_position_check_reports_the_duplicate_and_the_country(client, post_place):
    place = post_place().json()
    query = {"lat": 38.672, "lon": 20.7903, "type": "anchorage"}

    check = client.get("/position-check", params=query).json()

    assert (check["countryCode"], check["duplicate"]["id"]) == ("GR", place["id"])
