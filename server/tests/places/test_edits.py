import pytest

from roadstead.errors import ConflictError
from roadstead.places.edits import revert_edit


@pytest.fixture
def place(factory):
    return factory.create_place(depth_min_m=5, depth_max_m=9, lat=38.6715, lon=20.7903)


@pytest.fixture
def list_edits(client, place):
    return lambda: client.get(f"/places/{place.id}/edits").json()["items"]


def test_stale_edit_of_another_field_keeps_the_newer_depth(patch_place, place):
    patch_place(place.id, depthMinM=2, baseVersion=1)

    edited = patch_place(place.id, vhfChannel="9", baseVersion=1).json()

    assert (edited["depthMinM"], edited["vhfChannel"], edited["version"]) == (2, "9", 3)


@pytest.mark.parametrize("version_field", ["baseVersion", "version"])
def test_stale_edit_of_the_same_field_conflicts(patch_place, place, version_field):
    patch_place(place.id, depthMinM=2, baseVersion=1)

    response = patch_place(place.id, depthMinM=3, seabed="mud", **{version_field: 1})

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert response.json()["details"]["fields"] == ["depthMinM"]
    assert response.json()["details"]["place"]["depthMinM"] == 2


def test_stale_edit_to_the_current_value_changes_nothing(patch_place, place):
    patch_place(place.id, depthMinM=2, baseVersion=1)

    assert patch_place(place.id, depthMinM=2, baseVersion=1).json()["version"] == 2


def test_history_keeps_old_and_new_values(patch_place, place, list_edits):
    patch_place(place.id, depthMinM=None, services=["water"])

    assert list_edits()[0]["changedFields"] == {
        "depthMinM": {"old": 5, "new": None},
        "services": {"old": [], "new": ["water"]},
    }


def test_depth_order_considers_the_stored_depth(patch_place, place):
    assert patch_place(place.id, depthMinM=10).json()["code"] == "depth_order"


@pytest.mark.parametrize("field", ["name", "type", "lat", "lon"])
def test_required_field_cannot_be_cleared(patch_place, place, field):
    assert patch_place(place.id, **{field: None}).status_code == 422


def test_move_derives_the_country_and_reads_the_phone_with_it(patch_place, place):
    moved = patch_place(place.id, lat=14.46, lon=-60.87, phone="0596 74 00 00").json()

    assert (moved["countryCode"], moved["phone"]) == ("MQ", "+596596740000")


def test_move_repeats_the_shelter_estimate(patch_place, place):
    assert "W" in patch_place(place.id, lat=38.686, lon=20.705).json()["estimatedShelterFrom"]


def test_move_outside_coverage_is_refused(patch_place, place):
    assert patch_place(place.id, lat=54.5, lon=4).json()["code"] == "outside_coverage"


def test_move_next_to_another_place_is_a_duplicate(patch_place, place, factory):
    other = factory.create_place()

    assert patch_place(other.id, lat=place.lat, lon=place.lon).json()["code"] == "duplicate_place"


def test_small_move_is_not_a_duplicate_of_itself(patch_place, place):
    assert patch_place(place.id, lat=place.lat + 0.0002).status_code == 200


def test_edit_of_a_merged_place_fills_the_target(patch_place, place, factory):
    merged = factory.create_place(status="merged", merged_into=place.id)

    edited = patch_place(merged.id, seabed="sand", baseVersion=1).json()

    assert (edited["id"], edited["seabed"]) == (str(place.id), "sand")


def test_edit_of_a_merged_place_conflicts_with_a_target_value(patch_place, place, factory):
    merged = factory.create_place(status="merged", merged_into=place.id)

    assert patch_place(merged.id, depthMinM=1, baseVersion=1).json()["code"] == "edit_conflict"


def test_revert_restores_the_old_values_as_a_new_edit(
    database, member, patch_place, place, list_edits
):
    patch_place(place.id, depthMinM=2)

    with database.begin_transaction() as session:
        reverted = revert_edit(session, int(list_edits()[0]["id"]), member.id)

    assert reverted.depth_min_m == 5
    assert [edit["isReverted"] for edit in list_edits()] == [False, True]


def test_revert_does_not_undo_a_later_edit(database, member, patch_place, place, list_edits):
    patch_place(place.id, depthMinM=2)
    patch_place(place.id, depthMinM=3)

    with database.begin_transaction() as session, pytest.raises(ConflictError):
        revert_edit(session, int(list_edits()[1]["id"]), member.id)
