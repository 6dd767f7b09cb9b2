import threading
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from roadstead.application import create_app
from tests.weather.grib_files import ISSUED_AT, encode_wind

START_TIME = {"startTime": ISSUED_AT.isoformat()}
LEFKADA = {"lat": 38.7, "lon": 20.7, "time_zone": "Europe/Athens"}


@pytest.fixture(scope="module")
def forecast_client(settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("forecast")
    (directory / "run.grib2").write_bytes(encode_wind(14, 315, hours=[0, 3]))
    app = create_app(settings.model_copy(update={"forecast_directory": directory}))
    with TestClient(app) as client:
        assert app.state.forecast_store.initial_load.wait(timeout=60)
        yield client


def test_forecast_times_have_the_offset_of_the_place(forecast_client, factory):
    place = factory.create_place(**LEFKADA)

    forecast = forecast_client.get(f"/places/{place.id}/forecast", params=START_TIME).json()

    assert (forecast["source"], forecast["issuedAt"]) == ("GFS", "2027-01-10T02:00:00+02:00")
    assert forecast["steps"][1] == {
        "time": "2027-01-10T05:00:00+02:00",
        "windKn": 14,
        "windDeg": 315,
        "gustKn": None,
        "waveM": None,
        "waveDeg": None,
        "wavePeriodS": None,
        "pressureHpa": None,
    }


def test_batch_equals_the_single_forecast(forecast_client, factory):
    place = factory.create_place(**LEFKADA)
    single = forecast_client.get(f"/places/{place.id}/forecast", params=START_TIME).json()

    batch = forecast_client.get("/forecasts", params={"placeIds": place.id, **START_TIME}).json()

    assert batch["items"] == [{"placeId": str(place.id), **single}]


def test_batch_follows_merges_and_omits_hidden_and_unknown_places(client, factory):
    target = factory.create_place()
    merged = factory.create_place(status="merged", merged_into=target.id)
    hidden = factory.create_place(status="hidden")

    batch = client.get(f"/forecasts?placeIds={merged.id},{hidden.id},999999999999").json()

    assert [item["placeId"] for item in batch["items"]] == [str(merged.id)]


def test_place_without_a_run_gets_climatology(client, factory):
    place = factory.create_place(**LEFKADA)

    forecast = client.get(f"/places/{place.id}/forecast", params=START_TIME).json()

    assert (forecast["steps"], forecast["climatology"]["month"]) == ([], 1)


@pytest.mark.parametrize(
    "query",
    [
        "placeIds=",
        "placeIds=1,x",
        pytest.param("placeIds=" + ",".join(["1"] * 101), id="101 ids"),
        "placeIds=1&startTime=2027-01-10T00:00:00",
        "placeIds=1&startTime=9999-12-31T23:00:00Z",
    ],
)
def test_invalid_query_is_rejected(client, query):
    assert client.get(f"/forecasts?{query}").status_code == 422


def test_request_during_the_initial_load_gets_503(client, monkeypatch):
    monkeypatch.setattr(client.app.state.forecast_store, "initial_load", threading.Event())
    monkeypatch.setattr("roadstead.weather.dependencies.INITIAL_LOAD_TIMEOUT_SECONDS", 0)

    response = client.get("/forecasts?placeIds=1")

    assert (response.status_code, response.json()["code"]) == (503, "forecast_loading")


def test_health_reports_the_age_of_the_newest_run(forecast_client):
    expected_age_seconds = (datetime.now(UTC) - ISSUED_AT).total_seconds()

    newest_run = forecast_client.get("/health").json()["forecast"]

    assert newest_run["ageSeconds"] == pytest.approx(expected_age_seconds, abs=60)
