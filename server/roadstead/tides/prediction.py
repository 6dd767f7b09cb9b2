"""Harmonic prediction of water levels and of high and low waters."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from roadstead.config import DATA_DIRECTORY
from roadstead.tides.stations import Station, SubordinateOffsets

FIRST_YEAR = 2000
LAST_YEAR = 2050
SAMPLE_INTERVAL_HOURS = 0.25
MIN_RANGE_M = 0.01
HOUR = timedelta(hours=1)


class Extreme(NamedTuple):
    time: datetime
    height_m: float
    is_high: bool


@dataclass(frozen=True, eq=False)
class ConstituentArguments:
    """Speed in rad/h, and V0 (rad), u (rad) and f on 1 January of each year from FIRST_YEAR."""

    speed: float
    v0: NDArray[np.float64]
    u: NDArray[np.float64]
    f: NDArray[np.float64]


@cache
def load_constituent_arguments() -> dict[str, ConstituentArguments]:
    return {
        record["name"]: ConstituentArguments(
            speed=np.radians(record["speed"]),
            v0=np.radians(record["v0"]),
            u=np.unwrap(np.radians(record["u"])),
            f=np.array(record["f"]),
        )
        for record in json.loads((DATA_DIRECTORY / "tides" / "constituents.json").read_bytes())
    }


def predict_heights(
    station: Station, start_time: datetime, hours: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the height above chart datum at each of `hours` after `start_time`.

    The nodal corrections u and f are evaluated once, at the middle of the period.
    """
    middle_time = start_time + float(hours.mean()) * HOUR
    year = min(max(middle_time.year, FIRST_YEAR), LAST_YEAR)
    year_start = datetime(year, 1, 1, tzinfo=UTC)
    index = year - FIRST_YEAR
    year_fraction = (middle_time - year_start) / timedelta(days=365.25)
    hours_in_year = hours + (start_time - year_start) / HOUR
    heights = np.full(len(hours), station.mean_level_m)
    for name, amplitude_m, greenwich_phase_deg in station.constituents:
        arguments = load_constituent_arguments()[name]
        u = arguments.u[index] + year_fraction * (arguments.u[index + 1] - arguments.u[index])
        f = arguments.f[index] + year_fraction * (arguments.f[index + 1] - arguments.f[index])
        phase = arguments.v0[index] + u - np.radians(greenwich_phase_deg)
        heights += f * amplitude_m * np.cos(arguments.speed * hours_in_year + phase)
    return heights


def predict_extremes(station: Station, start_time: datetime, end_time: datetime) -> list[Extreme]:
    """Return alternating high and low waters from about `start_time` to `end_time`."""
    hours = np.arange(0, (end_time - start_time) / HOUR, SAMPLE_INTERVAL_HOURS, dtype=np.float64)
    extremes = find_extremes(start_time, predict_heights(station, start_time, hours))
    if station.offsets is not None:
        extremes = [apply_offsets(extreme, station.offsets) for extreme in extremes]
    return remove_minor_extremes(extremes)


def find_extremes(start_time: datetime, heights: NDArray[np.float64]) -> list[Extreme]:
    """Locate each turning point of `heights` at the vertex of a parabola through 3 samples."""
    is_rising = np.diff(heights) > 0
    extremes = []
    for index in (np.flatnonzero(is_rising[:-1] != is_rising[1:]) + 1).tolist():
        before, middle, after = heights[index - 1 : index + 2].tolist()
        shift = (before - after) / (2 * ((before - middle) + (after - middle)))
        time = start_time + (index + shift) * SAMPLE_INTERVAL_HOURS * HOUR
        extremes.append(Extreme(time, middle - (before - after) * shift / 4, middle > before))
    return extremes


def apply_offsets(extreme: Extreme, offsets: SubordinateOffsets) -> Extreme:
    offset = offsets.high if extreme.is_high else offsets.low
    return extreme._replace(
        time=extreme.time + timedelta(minutes=offset.minutes),
        height_m=extreme.height_m * offset.height_ratio + offset.height_m,
    )


def measure_range(first: Extreme, second: Extreme) -> float:
    """Return high minus low water, or 0 when subordinate offsets reversed their order in time."""
    if second.time <= first.time:
        return 0
    return (first.height_m - second.height_m) * (1 if first.is_high else -1)


def remove_minor_extremes(extremes: list[Extreme]) -> list[Extreme]:
    """Remove adjacent pairs under MIN_RANGE_M, smallest first, which preserves alternation."""
    remaining = list(extremes)
    while ranges := [measure_range(*pair) for pair in pairwise(remaining)]:
        if min(ranges) >= MIN_RANGE_M:
            break
        index = ranges.index(min(ranges))
        del remaining[index : index + 2]
    return remaining
