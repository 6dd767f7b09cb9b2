"""The expected values in locations.csv and in this module are model-labelled."""

import csv
import math
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roadstead.geo.countries import CountryLocation, get_country_name, locate_country
from roadstead.geo.coverage import is_covered

with (Path(__file__).parent / "locations.csv").open(encoding="utf-8") as locations_file:
    LOCATIONS = list(csv.DictReader(locations_file))
LOCATIONS_IN_A_COUNTRY = [row for row in LOCATIONS if row["expected_country_code"]]


@pytest.mark.parametrize("row", LOCATIONS, ids=lambda row: row["name"])
def test_coverage_of_reference_location(row):
    expected = row["expected_coverage"] == "inside"
    assert is_covered(float(row["lat"]), float(row["lon"])) is expected


@pytest.mark.parametrize("row", LOCATIONS_IN_A_COUNTRY, ids=lambda row: row["name"])
def test_country_and_time_zone_of_reference_location(row):
    expected = CountryLocation(row["expected_country_code"], row["expected_time_zone"])
    assert locate_country(float(row["lat"]), float(row["lon"])) == expected


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        pytest.param(18.725, -64.385, id="Anegada"),
        pytest.param(40.152, 26.404, id="Çanakkale"),
        pytest.param(43.816, 15.922, id="Skradin"),
        pytest.param(42.426, 18.767, id="Kotor"),
        pytest.param(31.255, 32.310, id="Port Said"),
        pytest.param(21.245, -86.745, id="Isla Mujeres"),
        pytest.param(19.900, -70.950, id="Luperón"),
        pytest.param(22.590, -78.665, id="Cayo Guillermo"),
        pytest.param(10.650, -71.595, id="Maracaibo"),
    ],
)
def test_harbour_near_the_boundary_is_covered(lat, lon):
    assert is_covered(lat, lon)


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        pytest.param(40.970, 29.035, id="Istanbul"),
        pytest.param(40.610, 27.110, id="Şarköy, Marmara"),
        pytest.param(28.128, -15.425, id="Las Palmas"),
        pytest.param(20.950, -73.680, id="Great Inagua"),
        pytest.param(22.380, -77.590, id="Cay Lobos"),
        pytest.param(23.690, -80.390, id="Cay Sal"),
        pytest.param(24.560, -81.800, id="Key West"),
        pytest.param(math.nan, 5.0, id="NaN"),
    ],
)
def test_neighbouring_water_is_not_covered(lat, lon):
    assert not is_covered(lat, lon)


def test_guantanamo_bay_is_in_cuba():
    assert locate_country(19.92, -75.16) == CountryLocation("CU", "America/Havana")


@pytest.mark.parametrize(
    ("lat", "lon", "expected_code"),
    [(39.2, 4.8, "ES"), (35.3, 14.3, "MT"), (14.6, -61.7, "MQ"), (20.58, -73.98, "CU")],
)
def test_offshore_position_gets_the_nearest_covered_country(lat, lon, expected_code):
    assert locate_country(lat, lon).country_code == expected_code


def test_high_seas_outside_coverage_have_no_country():
    with pytest.raises(ValueError, match="outside coverage"):
        locate_country(56.0, 3.0)


@settings(derandomize=True, deadline=None, max_examples=200)
@given(
    st.one_of(
        st.tuples(st.floats(31, 44), st.floats(-5, 35)),
        st.tuples(st.floats(10, 23.5), st.floats(-87, -60)),
    ).filter(lambda position: is_covered(*position))
)
def test_every_covered_position_has_a_covered_country(position):
    location = locate_country(*position)
    assert location.country_code not in {"BS", "TC", "US"}
    assert ZoneInfo(location.time_zone).key == location.time_zone


def test_country_name_is_english():
    assert get_country_name("GR") == "Greece"
