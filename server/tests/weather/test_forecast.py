from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import numpy as np
import pytest

from roadstead.weather.climatology import find_climatology
from roadstead.weather.service import list_utc_offsets
from tests.weather.grib_files import (
    ISSUED_AT,
    KNOT,
    MISSING_VALUE,
    encode_message,
    encode_wind,
    read_forecast,
)

PREVIOUS_CYCLE = ISSUED_AT - timedelta(hours=6)


def list_wind_speeds(forecast):
    return [step.wind_kn for step in forecast.steps]


def test_wind_direction_is_where_the_wind_comes_from(tmp_path):
    westward = encode_message("10u", -5) + encode_message("10v", 0)

    assert read_forecast(tmp_path, westward).steps[0].wind_deg == 90


def test_steps_are_three_hourly_for_five_days_from_the_current_step(tmp_path):
    forecast = read_forecast(tmp_path, encode_wind(10, hours=range(0, 140, 6)), start_hour=4)

    hours = [(step.time - ISSUED_AT) / timedelta(hours=1) for step in forecast.steps]

    assert hours == list(range(3, 124, 3))


def test_wind_is_interpolated_as_a_vector(tmp_path):
    forecast = read_forecast(tmp_path, encode_wind(10, 350), encode_wind(10, 10, hours=[6]))

    assert [step.wind_deg for step in forecast.steps] == [350, 0, 10]


def test_wave_direction_is_interpolated_across_north(tmp_path):
    content = b"".join(
        encode_message("swh", 1, hour=hour) + encode_message("dirpw", direction, hour=hour)
        for hour, direction in [(0, 350), (6, 10)]
    )

    assert read_forecast(tmp_path, content).steps[1].wave_deg == 0


def test_steps_are_not_extrapolated(tmp_path):
    forecast = read_forecast(tmp_path, encode_wind(10, hours=[6, 9]))

    assert [step.time.astimezone(UTC).hour for step in forecast.steps] == [6, 9]


def test_gap_over_six_hours_is_not_interpolated(tmp_path):
    assert len(read_forecast(tmp_path, encode_wind(10, hours=[0, 12])).steps) == 2


def test_missing_variables_are_null(tmp_path):
    step = read_forecast(tmp_path, encode_wind(10)).steps[0]

    assert (step.gust_kn, step.wave_m, step.wave_deg, step.pressure_hpa) == (None,) * 4


def test_newest_run_wins_and_an_older_run_continues_it(tmp_path):
    older = encode_wind(10, hours=[6, 9, 12], issued_at=PREVIOUS_CYCLE)

    forecast = read_forecast(tmp_path, encode_wind(20, hours=[0, 3]), older)

    assert list_wind_speeds(forecast) == [20, 20, 10]
    assert [run.issued_at for run in forecast.runs] == [ISSUED_AT, PREVIOUS_CYCLE]


def test_newer_run_that_does_not_cover_the_position_is_skipped(tmp_path):
    older = encode_wind(10, hours=[6], issued_at=PREVIOUS_CYCLE)

    forecast = read_forecast(tmp_path, encode_wind(20, longitudes=[3, 4, 5]), older)

    assert list_wind_speeds(forecast) == [10]


def test_atmosphere_and_wave_files_combine_with_the_atmosphere_wind(tmp_path):
    keys = {"generatingProcessIdentifier": 11, "typeOfLevel": "surface"}
    waves = b"".join(
        encode_message(name, value, **keys) for name, value in [("u", 1), ("v", 1), ("swh", 1.2)]
    )

    forecast = read_forecast(tmp_path, waves, encode_wind(10))

    assert (forecast.source, forecast.steps[0].wind_kn, forecast.steps[0].wave_m) == (
        "GFS",
        10,
        1.2,
    )


def test_gust_of_a_much_older_run_is_not_combined_with_new_wind(tmp_path):
    old_gust = encode_message("gust", 5 * KNOT, hour=48, issued_at=ISSUED_AT - timedelta(days=2))

    assert read_forecast(tmp_path, encode_wind(20), old_gust).steps[0].gust_kn is None


@pytest.mark.parametrize(("shore_lon", "expected_wave_m"), [(20.25, 2.0), (19.75, None)])
def test_waves_come_from_the_nearest_sea_cell_within_50_km(tmp_path, shore_lon, expected_wave_m):
    waves = encode_message(
        "swh",
        lambda lat, lon: np.select([lon < shore_lon, lon == shore_lon], [3, 2], MISSING_VALUE),
    )

    assert read_forecast(tmp_path, encode_wind(10) + waves).steps[0].wave_m == expected_wave_m


def test_expired_run_gives_climatology_and_no_steps(tmp_path):
    forecast = read_forecast(tmp_path, encode_wind(10), start_hour=24)

    assert (forecast.steps, forecast.source, forecast.climatology.month) == ([], None, 1)


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        pytest.param(17.01, -61.76, (13.5, 77), id="Antigua"),
        pytest.param(42.6, 4.5, (17.7, 323), id="Gulf of Lion"),
    ],
)
def test_january_climatology(lat, lon, expected):
    climatology = find_climatology(lat, lon, 1)

    assert (climatology.wind_kn, climatology.wind_deg) == expected


def test_climatology_has_no_direction_where_the_wind_is_variable():
    assert find_climatology(38.7, 20.7, 1).wind_deg is None


def test_utc_offsets_include_a_clock_change():
    offsets = list_utc_offsets(ZoneInfo("Europe/Athens"), datetime(2027, 10, 30, tzinfo=UTC))

    assert [offset.model_dump(mode="json") for offset in offsets] == [
        {"startTime": "2027-10-30T03:00:00+03:00", "offsetMinutes": 180},
        {"startTime": "2027-10-31T03:00:00+02:00", "offsetMinutes": 120},
    ]
