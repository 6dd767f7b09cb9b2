import gzip

import pytest

from roadstead.tiles.catalog import open_imagery


def list_imagery(client):
    return [item for item in client.get("/tiles").json()["items"] if item["kind"] == "imagery"]


def test_manifest_describes_an_imagery_file(write_imagery, start_client):
    write_imagery("Meganisi 2026 #1?.mbtiles", attribution='<a href="x">&copy; Copernicus</a>')

    (imagery,) = list_imagery(start_client())

    assert imagery["bounds"] == [20.75, 38.63, 20.82, 38.68]
    assert (imagery["minZoom"], imagery["maxZoom"]) == (12, 12)
    assert imagery["attribution"] == "© Copernicus"


def test_imagery_tile_is_served_at_its_xyz_address(write_imagery, start_client, png_tile):
    write_imagery("meganisi.mbtiles")
    client = start_client()

    response = client.get(f"/tiles/{list_imagery(client)[0]['id']}/12/2284/1570")

    assert response.headers["Content-Type"] == "image/png"
    assert response.content == png_tile


@pytest.mark.parametrize(("include_imagery", "expected_count"), [(True, 1), (False, 0)])
def test_inventory_lists_imagery_on_request(
    write_imagery, start_client, include_imagery, expected_count
):
    write_imagery("meganisi.mbtiles")
    query = {"bbox": "20.6,38.6,20.9,38.8", "includeImagery": include_imagery}

    items = start_client().get("/tiles/inventory", params=query).json()["items"]

    assert sum(item["key"].startswith("imagery-") for item in items) == expected_count


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"tile_data": None}, "no tiles"),
        ({"tile_data": gzip.compress(b"vector")}, "not PNG, JPEG or WebP"),
        ({"bounds": "2310000,4670000,2320000,4680000"}, "not west,south,east,north"),
        ({"bounds": "nan,1,2,3"}, "not west,south,east,north"),
        ({"bounds": None}, "not west,south,east,north"),
    ],
)
def test_bad_file_is_skipped_with_its_reason(
    write_imagery, imagery_directory, caplog, overrides, expected_reason
):
    write_imagery("bad.mbtiles", **overrides)

    assert open_imagery(imagery_directory) == []
    assert "bad.mbtiles" in caplog.text
    assert expected_reason in caplog.text


def test_file_that_is_not_sqlite_leaves_the_others_served(
    write_imagery, imagery_directory, start_client
):
    (imagery_directory / "download.mbtiles").write_text("<html>Not found</html>" * 100)
    write_imagery("meganisi.mbtiles")

    assert len(list_imagery(start_client())) == 1


def test_link_to_a_file_outside_the_directory_is_skipped(write_imagery, imagery_directory, caplog):
    target = write_imagery("outside.mbtiles").rename(imagery_directory.parent / "outside.mbtiles")
    (imagery_directory / "link.mbtiles").symlink_to(target)

    assert open_imagery(imagery_directory) == []
    assert "outside IMAGERY_DIRECTORY" in caplog.text


def test_missing_directory_is_reported(tmp_path, caplog):
    assert open_imagery(tmp_path / "missing") == []
    assert "IMAGERY_DIRECTORY" in caplog.text


def test_file_damaged_while_served_gives_503(write_imagery, start_client):
    path = write_imagery("meganisi.mbtiles")
    client = start_client()
    tile_set_id = list_imagery(client)[0]["id"]

    path.write_bytes(b"damaged" * 1000)

    assert client.get(f"/tiles/{tile_set_id}/12/2284/1570").status_code == 503
