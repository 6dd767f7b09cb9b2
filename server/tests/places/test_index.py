from concurrent.futures import ThreadPoolExecutor
from itertools import accumulate

import pytest
from sqlmodel import update
from typer.testing import CliRunner

from roadstead.cli import app as cli
from roadstead.places.changes import record_place_change
from roadstead.places.index.grid import get_cell_key
from roadstead.places.index.versions import rebuild_place_index
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place

CELL_KEY = get_cell_key(38.6, 20.6)


@pytest.fixture
def place(factory):
    return factory.create_place(lat=38.6, lon=20.6)


def read_versions(client):
    manifest = client.get("/place-index/manifest").json()
    return dict(zip(accumulate(manifest["cellKeyDeltas"]), manifest["cellVersions"], strict=True))


def read_columns(client):
    return client.get("/place-index/cells", params={"keys": CELL_KEY}).json()["columns"]


def test_cell_encodes_its_place(client, factory):
    fields = {"type": "marina", "services": ["fuel", "wifi"], "shelter_from": ["N", "NW"]}
    place = factory.create_place(lat=38.6, lon=20.51, seabed="mud", **fields)

    expected = {
        "id": [place.id],
        "type": [1],
        "latOffset": [10_000],
        "lonOffset": [1_000],
        "seabed": [1],
        "services": [0b10001],
        "shelterFrom": [0b10000001],
    }
    assert expected.items() <= read_columns(client).items()


@pytest.mark.parametrize(
    ("columns", "expected_version"),
    [
        ({"name": "Renamed"}, 2),
        ({"warning_count": 1}, 2),
        ({"favourite_count": 10}, 2),
        ({"description": "Not indexed"}, 1),
        ({"view_count": 5, "recent_view_count": 5}, 1),
    ],
)
def test_version_rises_only_with_the_indexed_row(
    client, place, change_place, columns, expected_version
):
    change_place(place.id, **columns)

    assert read_versions(client) == {CELL_KEY: expected_version}


def test_move_changes_both_cells(client, place, change_place):
    change_place(place.id, lat=39.6)

    assert read_versions(client) == {CELL_KEY: 2, get_cell_key(39.6, 20.6): 1}


def test_hidden_place_leaves_its_cell(client, place, change_place):
    change_place(place.id, status="hidden")

    assert (read_versions(client), read_columns(client)["id"]) == ({CELL_KEY: 2}, [])


def test_rebuild_follows_rows_changed_in_sql(client, database, place):
    with database.begin_transaction() as session:
        session.exec(update(Place).values(lat=12.3, lon=-61.7))
        rebuild_place_index(session)

    assert read_versions(client).keys() == {CELL_KEY, get_cell_key(12.3, -61.7)}
    assert read_columns(client)["id"] == []


def test_rebuild_skips_the_versions_that_a_recovery_lost(client, settings, place):
    CliRunner().invoke(cli, ["rebuild-index"], env={"DATABASE_URL": settings.database_url})

    assert read_versions(client)[CELL_KEY] > 1_000_000


def test_concurrent_writers_lose_no_version_and_do_not_deadlock(client, database, factory):
    lats = [38.6, 39.6]
    place_pairs = [
        [factory.create_place(lat=lat, lon=20.6) for lat in (lats if number % 2 else lats[::-1])]
        for number in range(8)
    ]

    def rename_places(places):
        with database.begin_transaction() as session:
            for place in places:
                locked_place = lock_place(session, place.id)
                locked_place.name = "Renamed"
                record_place_change(session, locked_place)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(rename_places, place_pairs))

    assert list(read_versions(client).values()) == [16, 16]


@pytest.mark.parametrize("keys", ["", "a", "1,,2", "99999999999", ",".join(["1"] * 257)])
def test_malformed_cell_keys_are_refused(client, keys):
    assert client.get("/place-index/cells", params={"keys": keys}).status_code == 422
