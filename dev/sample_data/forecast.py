"""Write an invented model run for the current time, marked as test data, as one GRIB 2 file.

Usage: server/.venv/bin/python dev/sample_data/forecast.py DIRECTORY
"""

import sys
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import BinaryIO, NamedTuple

import eccodes
import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]

FILE_NAME = "sample.grib2"
GRID_STEP_DEGREES = 0.5
FORECAST_HOURS = range(0, 133, 3)
METRES_PER_SECOND_PER_KNOT = 1852 / 3600
PRODUCTION_STATUS_TEST = 1
LEFKADA_LAT, LEFKADA_LON = 38.7, 20.7


class Wind(NamedTuple):
    speed_kn: FloatArray
    direction_deg: FloatArray


def compute_mediterranean_wind(lat: FloatArray, lon: FloatArray, hours_from_now: float) -> Wind:
    """At Lefkada: a NW breeze through the coming night, which then rises and veers."""
    knots = np.interp(hours_from_now, [28, 44, 60, 80, 104, 132], [12.5, 18, 26, 15, 6, 11])
    direction = np.interp(hours_from_now, [28, 60, 90, 132], [315, 365, 420, 500])
    east, north = lon - LEFKADA_LON, lat - LEFKADA_LAT
    return Wind(
        knots * (1 + 0.55 * np.sin(east / 3.5) * np.cos(north / 4))
        + 1.5 * np.sin(hours_from_now * np.pi / 12),
        direction + 70 * np.sin(east / 6) + 8 * north + 7 * np.sin(hours_from_now / 5),
    )


def compute_caribbean_wind(lat: FloatArray, lon: FloatArray, hours_from_now: float) -> Wind:
    """Easterly trade winds, strongest off Colombia."""
    jet_kn = 9 * np.exp(-(((lon + 75) / 6) ** 2) - ((lat - 13) / 3) ** 2)
    phase = hours_from_now / 16 + lon / 5
    return Wind(14 + jet_kn + 3.5 * np.sin(phase), 85 + 16 * np.cos(phase) - (lat - 15))


class Sea(NamedTuple):
    west: int
    south: int
    east: int
    north: int
    wave_metres_per_knot: float
    compute_wind: Callable[[FloatArray, FloatArray, float], Wind]


SEAS = [
    Sea(-7, 29, 38, 47, 0.045, compute_mediterranean_wind),
    Sea(-90, 7, -58, 25, 0.09, compute_caribbean_wind),
]


def derive_fields(sea: Sea, wind: Wind) -> dict[str, FloatArray]:
    """Return the values of each variable by ecCodes short name."""
    speed = wind.speed_kn * METRES_PER_SECOND_PER_KNOT
    wave_height = sea.wave_metres_per_knot * wind.speed_kn * (0.5 + wind.speed_kn / 30)
    return {
        "10u": -speed * np.sin(np.radians(wind.direction_deg)),
        "10v": -speed * np.cos(np.radians(wind.direction_deg)),
        "gust": speed * 1.28 + 0.8,
        "prmsl": 102_200 - 55 * wind.speed_kn,
        "swh": wave_height,
        "dirpw": (wind.direction_deg - 5) % 360,
        "perpw": 3 + 2.4 * wave_height,
    }


def write_sea(file: BinaryIO, sea: Sea, issued_at: datetime, now: datetime) -> None:
    lon, lat = np.meshgrid(
        np.arange(sea.west, sea.east + GRID_STEP_DEGREES, GRID_STEP_DEGREES),
        np.arange(sea.north, sea.south - GRID_STEP_DEGREES, -GRID_STEP_DEGREES),
    )
    keys = {
        "centre": "kwbc",
        "productionStatusOfProcessedData": PRODUCTION_STATUS_TEST,
        "dataDate": int(f"{issued_at:%Y%m%d}"),
        "dataTime": issued_at.hour * 100,
        "Ni": lon.shape[1],
        "Nj": lon.shape[0],
        "latitudeOfFirstGridPointInDegrees": sea.north,
        "latitudeOfLastGridPointInDegrees": sea.south,
        "longitudeOfFirstGridPointInDegrees": sea.west % 360,
        "longitudeOfLastGridPointInDegrees": sea.east % 360,
        "iDirectionIncrementInDegrees": GRID_STEP_DEGREES,
        "jDirectionIncrementInDegrees": GRID_STEP_DEGREES,
        "bitsPerValue": 12,
    }
    run_age_hours = (now - issued_at) / timedelta(hours=1)
    steps = [
        derive_fields(sea, sea.compute_wind(lat, lon, hour - run_age_hours))
        for hour in FORECAST_HOURS
    ]
    for short_name in steps[0]:
        handle = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
        eccodes.codes_set_key_vals(handle, {**keys, "shortName": short_name})
        for hour, fields in zip(FORECAST_HOURS, steps, strict=True):
            eccodes.codes_set(handle, "forecastTime", hour)
            eccodes.codes_set_values(handle, fields[short_name].ravel())
            eccodes.codes_write(handle, file)
        eccodes.codes_release(handle)


def write_sample_run(output_directory: Path) -> None:
    now = datetime.now(UTC)
    # A model run is published about four hours after its six-hourly cycle.
    cycle_time = now - timedelta(hours=4)
    issued_at = cycle_time.replace(hour=cycle_time.hour // 6 * 6, minute=0, second=0, microsecond=0)
    output_directory.mkdir(parents=True, exist_ok=True)
    temporary_path = output_directory / f"{FILE_NAME}.part"
    with temporary_path.open("wb") as file:
        for sea in SEAS:
            write_sea(file, sea, issued_at, now)
    temporary_path.replace(output_directory / FILE_NAME)


if __name__ == "__main__":
    if len(sys.argv) != 2:
        sys.exit(__doc__)
    write_sample_run(Path(sys.argv[1]))
