import base64

import pytest

MEGANISI_TILE = "chart/10/571/392"
MEGANISI_BBOX = "20.76,38.63,20.82,38.68"


def test_manifest_lists_the_bundled_sets(client):
    items = client.get("/tiles").json()["items"]

    assert {item["id"]: item["maxZoom"] for item in items} == {
        "chart": 10,
        "satellite-sea": 6,
        "satellite-land": 6,
    }


def test_chart_tile_holds_the_towns_of_its_area(client):
    response = client.get(f"/tiles/{MEGANISI_TILE}")

    assert response.headers["Content-Encoding"] == "gzip"
    assert "Kandíla".encode() in response.content


def test_chart_tile_is_decompressed_for_a_client_without_gzip(client):
    response = client.get(f"/tiles/{MEGANISI_TILE}", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert b"land" in response.content


def test_satellite_tile_is_an_image(client):
    assert client.get("/tiles/satellite-sea/6/35/24").headers["Content-Type"] == "image/webp"


def test_only_the_current_version_is_immutable(client):
    version = client.get("/tiles").json()["items"][0]["version"]

    current = client.get(f"/tiles/{MEGANISI_TILE}", params={"version": version})
    outdated = client.get(f"/tiles/{MEGANISI_TILE}", params={"version": "outdated"})

    assert "immutable" in current.headers["Cache-Control"]
    assert "immutable" not in outdated.headers["Cache-Control"]


def test_matching_etag_gives_304(client):
    etag = client.get(f"/tiles/{MEGANISI_TILE}").headers["ETag"]

    assert client.get(f"/tiles/{MEGANISI_TILE}", headers={"If-None-Match": etag}).status_code == 304


def test_detailed_tile_outside_both_seas_gives_204(client):
    assert client.get("/tiles/chart/10/520/320").status_code == 204


@pytest.mark.parametrize(
    ("key", "expected_status"),
    [
        ("chart/2/4/0", 422),
        ("chart/2/0/-1", 422),
        ("chart/-1/0/0", 422),
        (f"chart/{10**30}/0/0", 422),
        (f"chart/2/{10**30}/0", 422),
        ("chart/NaN/0/0", 422),
        ("streets/0/0/0", 404),
        ("chart%00/0/0/0", 404),
        ("..%2Ftiles%2Fchart/0/0/0", 404),
    ],
)
def test_bad_address_is_rejected(client, key, expected_status):
    response = client.get(f"/tiles/{key}")

    assert response.status_code == expected_status
    assert response.json()["message"]


def test_inventory_has_every_zoom_of_the_area(client):
    inventory = client.get("/tiles/inventory", params={"bbox": MEGANISI_BBOX}).json()

    keys = [item["key"] for item in inventory["items"]]
    assert {MEGANISI_TILE, "chart/0/0/0", "satellite-land/6/35/24"} <= set(keys)
    assert len(keys) == 11 + 7 + 7


def test_inventory_of_the_world_is_too_large(client):
    response = client.get("/tiles/inventory", params={"bbox": "-180,-90,180,90"})

    assert (response.status_code, response.json()["code"]) == (422, "area_too_large")


@pytest.mark.parametrize("bbox", ["", "1,2,3", "nan,0,1,1", "0,50,1,40"])
def test_inventory_rejects_a_malformed_bbox(client, bbox):
    assert client.get("/tiles/inventory", params={"bbox": bbox}).status_code == 422


def test_batch_returns_the_bytes_of_the_tile_route(client):
    keys = [MEGANISI_TILE, "satellite-sea/6/35/24"]

    items = client.post("/tiles/batch", json={"keys": keys}).json()["items"]

    expected_tiles = [client.get(f"/tiles/{key}").content for key in keys]
    assert [base64.b64decode(item["data"]) for item in items] == expected_tiles


def test_batch_gives_null_for_a_missing_tile(client):
    response = client.post("/tiles/batch", json={"keys": ["chart/10/520/320"]})

    assert response.json()["items"] == [{"key": "chart/10/520/320", "data": None}]


@pytest.mark.parametrize("keys", [[], ["chart/0/0"], ["chart/1/2/0"], ["chart/0/0/0"] * 201])
def test_batch_rejects_bad_keys(client, keys):
    assert client.post("/tiles/batch", json={"keys": keys}).status_code == 422
