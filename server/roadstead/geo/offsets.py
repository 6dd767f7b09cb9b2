"""Local flat-earth offsets, accurate to well under 1% over a few kilometres."""

import math

import numpy as np
from numpy.typing import NDArray

METRES_PER_DEGREE = 111_195.0
METRES_PER_NAUTICAL_MILE = 1_852.0


def compute_offset_positions(
    lat: float, lon: float, distance_m: float, bearings_deg: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return one (lon, lat) row per true bearing, each `distance_m` from the origin."""
    bearings = np.radians(bearings_deg)
    lat_offset = distance_m / METRES_PER_DEGREE
    lon_offset = lat_offset / math.cos(math.radians(lat))
    return np.column_stack(
        [lon + lon_offset * np.sin(bearings), lat + lat_offset * np.cos(bearings)]
    )


def compute_distance_m(lat: float, lon: float, other_lat: float, other_lon: float) -> float:
    lon_difference = (lon - other_lon) * math.cos(math.radians(lat))
    return math.hypot(lat - other_lat, lon_difference) * METRES_PER_DEGREE
