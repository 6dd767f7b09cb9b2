"""Land polygons around both seas, stored as one WKB member of a ZIP archive per 1° cell.

A worker reads only the cells that it is asked about, so the shoreline adds nothing to start-up
time and little to memory. A cell without land has no member.
"""

import math
from functools import lru_cache
from zipfile import ZipFile

import shapely
from shapely.geometry.base import BaseGeometry

from roadstead.geo.data_files import SHORELINE_PATH

Bounds = tuple[float, float, float, float]
"""West, south, east and north, in degrees."""

SHORELINE_BOUNDS: dict[str, Bounds] = {
    "mediterranean": (-10, 28, 40, 48),
    "caribbean": (-92, 6, -56, 26),
}


def get_cell_name(west: int, south: int) -> str:
    return f"{west}_{south}.wkb"


@lru_cache(maxsize=1)
def _open_archive() -> ZipFile:
    return ZipFile(SHORELINE_PATH)


@lru_cache(maxsize=64)
def _read_cell(west: int, south: int) -> BaseGeometry:
    try:
        return shapely.from_wkb(_open_archive().read(get_cell_name(west, south)))
    except KeyError:
        return shapely.MultiPolygon()


def read_land_cells(bounds: Bounds) -> list[BaseGeometry]:
    """Return the land of every cell that overlaps `bounds`. Adjacent cells share exact edges."""
    west, south, east, north = bounds
    return [
        _read_cell(cell_west, cell_south)
        for cell_west in range(math.floor(west), math.ceil(east))
        for cell_south in range(math.floor(south), math.ceil(north))
    ]
