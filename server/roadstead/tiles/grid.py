"""Tile addresses in the XYZ scheme: column 0 is at 180° W, and row 0 is the northernmost."""

import math
from typing import NamedTuple

MAX_ZOOM = 22
MAX_LATITUDE = 85.0511

Bounds = tuple[float, float, float, float]
"""West, south, east and north, in degrees."""


class TileAddress(NamedTuple):
    zoom: int
    x: int
    y: int


def locate_tile(lon: float, lat: float, zoom: int) -> TileAddress:
    tile_count = 2**zoom
    latitude = math.radians(max(-MAX_LATITUDE, min(MAX_LATITUDE, lat)))
    x = (lon / 360 + 0.5) * tile_count
    y = (0.5 - math.asinh(math.tan(latitude)) / math.tau) * tile_count
    return TileAddress(zoom, min(int(x), tile_count - 1), min(int(y), tile_count - 1))


def flip_row(zoom: int, row: int) -> int:
    """Convert between XYZ rows and MBTiles rows, which count from the south."""
    return (1 << zoom) - 1 - row
