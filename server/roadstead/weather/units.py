"""Conversions from model units to the units of the API."""

import math

KNOTS_PER_METRE_PER_SECOND = 3600 / 1852


def compute_wind_direction(u: float, v: float) -> int:
    """Return the direction that the wind comes from, in whole degrees true."""
    return round(math.degrees(math.atan2(-u, -v))) % 360
