"""Country and time zone of a position."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files

import numpy as np
import tzfpy
from babel import Locale

from roadstead.geo.coverage import is_covered
from roadstead.geo.offsets import compute_offset_positions

# The time zone boundaries give the naval base at Guantánamo Bay the zone of New York.
# It is the only part of that zone inside coverage, and it is Cuban territory.
COVERED_TIME_ZONE_OVERRIDES = {"America/New_York": "America/Havana"}

# Coverage excludes the waters of these countries, so they are never the nearest country.
UNCOVERED_COUNTRY_CODES = frozenset({"BS", "TC", "US"})

SEARCH_BEARINGS_DEG = np.arange(0.0, 360.0, 5.0)
SEARCH_RADII_M = np.geomspace(1_000, 600_000, num=60)


@dataclass(frozen=True)
class CountryLocation:
    country_code: str
    time_zone: str


@cache
def _load_country_codes_by_time_zone() -> dict[str, str]:
    # zone.tab has one country per zone; zone1970.tab merges most Caribbean islands into one.
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {row[2]: row[0] for row in rows}


def _find_nearest_country(lat: float, lon: float) -> CountryLocation:
    """Sample circles of increasing radius until one reaches a country's territorial waters."""
    country_codes = _load_country_codes_by_time_zone()
    for radius_m in SEARCH_RADII_M:
        samples = compute_offset_positions(lat, lon, radius_m, SEARCH_BEARINGS_DEG)
        for sample_lon, sample_lat in samples.tolist():
            time_zone = tzfpy.get_tz(sample_lon, sample_lat)
            country_code = country_codes.get(time_zone)
            if country_code and country_code not in UNCOVERED_COUNTRY_CODES:
                return CountryLocation(country_code, time_zone)
    raise ValueError(f"No country within {SEARCH_RADII_M[-1]:.0f} m of the position")


def locate_country(lat: float, lon: float) -> CountryLocation:
    """Return the country and IANA time zone; offshore, those of the nearest country.

    Succeeds for every covered position. Raises ValueError on the high seas outside coverage.
    """
    country_codes = _load_country_codes_by_time_zone()
    time_zone = tzfpy.get_tz(lon, lat)
    is_inside_coverage = is_covered(lat, lon)
    if is_inside_coverage:
        time_zone = COVERED_TIME_ZONE_OVERRIDES.get(time_zone, time_zone)
    if time_zone in country_codes:
        return CountryLocation(country_codes[time_zone], time_zone)
    if not is_inside_coverage:
        raise ValueError("The position is outside coverage and outside every country's waters")
    return _find_nearest_country(lat, lon)


def get_country_name(country_code: str) -> str:
    """Return the English name for an ISO 3166-1 alpha-2 code, or the code if it is unknown."""
    return str(_load_locale().territories.get(country_code, country_code))


@cache
def _load_locale() -> Locale:
    return Locale("en", "GB")
