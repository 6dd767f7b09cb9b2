from pathlib import Path

import pytest

from roadstead.imports.osm_tags import convert_osm_tags

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
EXPECTED_PLACES = [
    ("Sample Cala d’Or", "anchorage", 39.3695, 3.2405, "ES"),
    ("Sample Île Marina", "marina", 43.5867, 7.127, "FR"),
    ("Sample Salt & Pepper <b>Bay</b>", "anchorage", 13.9665, -61.0275, "LC"),
]
FILE_NAMES = ["places.csv", "places.gpx", "places.kml", "places.geojson", "overpass.json"]


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_every_format_gives_the_same_places(import_file, list_places, file_name):
    import_file(FIXTURE_DIRECTORY / file_name)

    places = [(p.name, p.type, p.lat, p.lon, p.country_code) for p in list_places()]
    assert places == EXPECTED_PLACES


@pytest.mark.parametrize("file_name", FILE_NAMES)
def test_second_import_changes_nothing(import_file, list_places, file_name):
    import_file(FIXTURE_DIRECTORY / file_name)

    result = import_file(FIXTURE_DIRECTORY / file_name)

    assert "0 created, 0 updated, 3 unchanged" in result.output
    assert [place.version for place in list_places()] == [1, 1, 1]


@pytest.mark.parametrize("file_name", FILE_NAMES[1:])
def test_truncated_file_imports_nothing(import_text, list_places, file_name):
    text = (FIXTURE_DIRECTORY / file_name).read_text("utf-8")

    result = import_text(text[:-60], file_name=file_name)

    assert result.exit_code == 1
    assert "line" in result.output
    assert list_places() == []


def test_osm_tags_give_contact_details_services_and_attribution(import_file, list_places):
    import_file(FIXTURE_DIRECTORY / "overpass.json")

    marina = list_places()[1]
    assert (marina.phone, marina.vhf_channel) == ("+33412345678", "9")
    assert marina.services == ["fuel", "wifi"]
    assert (marina.source, marina.source_id, marina.license) == (
        "OpenStreetMap",
        "way/2",
        "ODbL 1.0",
    )


@pytest.mark.parametrize(
    ("tags", "expected_type"),
    [
        ({"seamark:type": "harbour", "seamark:harbour:category": "fishing;marina"}, "marina"),
        ({"seamark:type": "harbour", "seamark:harbour:category": "marina_no_facilities"}, "marina"),
        ({"seamark:type": "harbour", "seamark:harbour:category": "fishing"}, "port"),
        ({"harbour": "yes"}, "port"),
        ({"seamark:type": " Anchorage"}, "anchorage"),
        ({"leisure": "park"}, None),
    ],
)
def test_osm_tags_decide_the_type(tags, expected_type):
    assert convert_osm_tags("node/1", tags, {}).attributes.get("type") == expected_type


def test_partial_overpass_result_is_refused(import_text):
    text = '{"elements": [], "remark": "runtime error: Query timed out"}'

    result = import_text(text, file_name="overpass.json")

    assert result.exit_code == 1
    assert "Query timed out" in result.output


def test_gpx_route_is_reported_as_skipped(import_file):
    result = import_file(FIXTURE_DIRECTORY / "places.gpx")

    assert "route 1 'Sample passage': only waypoints (<wpt>) are imported" in result.output


def test_kml_description_is_converted_from_html(import_file, list_places):
    import_file(FIXTURE_DIRECTORY / "places.kml")

    assert list_places()[0].description == "Sand\nBusy in August"


@pytest.mark.parametrize(
    "geometry",
    [
        "null",
        "{}",
        '{"type": "Point", "coordinates": []}',
        '{"type": "Point", "coordinates": [NaN, 1]}',
    ],
)
def test_malformed_geometry_skips_the_feature(import_text, geometry):
    text = f'{{"type": "Feature", "geometry": {geometry}, "properties": {{"name": "Sample"}}}}'

    result = import_text(text, file_name="places.geojson")

    assert "Missing or invalid position (1)" in result.output


def test_unknown_extension_names_the_supported_ones(import_text):
    result = import_text("PK", file_name="places.xlsx")

    assert result.exit_code == 1
    assert "Save a spreadsheet as CSV" in result.output
