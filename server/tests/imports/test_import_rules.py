import pytest
from sqlmodel import select

from roadstead.places.models import Place, PlaceIndexCell

HEADER = "id,name,type,lat,lon,vhf"
ORIGINAL = f"{HEADER}\n1,Sample Bay,anchorage,13.9665,-61.0275,9"
RENAMED = f"{HEADER}\n1,Sample Cove,anchorage,13.9665,-61.0275,"


def test_options_set_source_licence_and_default_type(import_text, list_places):
    options = ["--source", "Sample Club", "--license", "CC0", "--default-type", "marina"]

    import_text("name,lat,lon\nSample Marina,43.5867,7.127", *options)

    assert [(p.source, p.license, p.type) for p in list_places()] == [
        ("Sample Club", "CC0", "marina")
    ]


def test_second_import_adds_an_omitted_licence(import_text, list_places):
    import_text(ORIGINAL)

    import_text(ORIGINAL, "--license", "CC0")

    assert [place.license for place in list_places()] == ["CC0"]


def test_imported_anchorage_gets_a_shelter_estimate(import_text, list_places):
    import_text(ORIGINAL)

    assert list_places()[0].estimated_shelter_from == ["N", "NE", "E", "SE", "S", "SW"]


def test_dry_run_reports_but_saves_nothing(import_text, list_places, database):
    result = import_text(ORIGINAL, "--dry-run")

    assert "1 created" in result.output
    assert list_places() == []
    with database.begin_transaction() as session:
        assert session.exec(select(PlaceIndexCell)).all() == []


def test_changed_record_updates_only_the_fields_it_states(import_text, list_places):
    import_text(ORIGINAL)

    result = import_text(RENAMED)

    assert "0 created, 1 updated" in result.output
    assert [(p.name, p.vhf_channel, p.version) for p in list_places()] == [("Sample Cove", "9", 2)]


def test_import_keeps_a_members_edit(import_text, list_places, client, factory):
    import_text(ORIGINAL)
    path = f"/places/{list_places()[0].id}"
    client.patch(path, json={"name": "Edited Bay"}, headers=factory.create_member().headers)

    result = import_text(RENAMED)

    assert "Edited by a member (1)" in result.output
    assert [place.name for place in list_places()] == ["Edited Bay"]


@pytest.mark.parametrize("status", ["hidden", "merged"])
@pytest.mark.parametrize("source", ["First", "Second"])
def test_no_source_restores_a_removed_place(import_text, list_places, database, status, source):
    import_text(ORIGINAL, "--source", "First")
    with database.begin_transaction() as session:
        session.exec(select(Place)).one().status = status

    result = import_text(RENAMED, "--source", source)

    assert "Hidden or merged by a moderator (1)" in result.output
    assert [(p.name, p.status) for p in list_places()] == [("Sample Bay", status)]


def test_duplicate_rule_applies_within_the_file(import_text, list_places):
    result = import_text(
        f"{ORIGINAL}\n2,Sample Near,anchorage,13.9674,-61.0275,\n"
        "3,Sample Quay,port,13.9674,-61.0275,"
    )

    assert "within 150 m of the anchorage 'Sample Bay'" in result.output
    assert [place.name for place in list_places()] == ["Sample Bay", "Sample Quay"]


def test_duplicate_distance_option_widens_the_rule(import_text, list_places, factory):
    factory.create_place(name="Existing", lat=13.9665, lon=-61.0375)

    import_text(ORIGINAL, "--duplicate-distance", "2500")

    assert [place.name for place in list_places()] == ["Existing"]


def test_update_cannot_move_a_place_onto_another(import_text, list_places, factory):
    import_text(ORIGINAL)
    factory.create_place(lat=13.9665, lon=-61.0375)

    import_text(ORIGINAL.replace("-61.0275", "-61.0375"))

    assert list_places()[0].lon == -61.0275


def test_id_of_a_distant_place_does_not_overwrite_it(import_text, list_places):
    import_text(ORIGINAL)

    result = import_text(f"{HEADER}\n1,Sample Port,port,43.5867,7.127,")

    assert "pass another --source" in result.output
    assert [place.name for place in list_places()] == ["Sample Bay"]


def test_repeated_id_is_skipped(import_text):
    result = import_text(f"{ORIGINAL}\n1,Sample Cove,anchorage,13.97,-61.03,")

    assert "line 2 also has id '1'" in result.output


def test_position_outside_coverage_is_skipped(import_text, list_places):
    result = import_text(f"{HEADER}\n1,Sample North Sea,anchorage,56,3,")

    assert "Outside covered waters (1)" in result.output
    assert list_places() == []
