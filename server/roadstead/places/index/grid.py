"""The grid of the place index. Must match `src/places/index/grid.ts`."""

import math

CELLS_PER_DEGREE = 4
CELLS_PER_ROW = 360 * CELLS_PER_DEGREE


def get_cell_key(lat: float, lon: float) -> int:
    """Number the cells eastwards, then northwards, from 90° S 180° W."""
    row = math.floor((lat + 90) * CELLS_PER_DEGREE)
    column = math.floor((lon + 180) * CELLS_PER_DEGREE)
    return row * CELLS_PER_ROW + column


def get_cell_origin(cell_key: int) -> tuple[float, float]:
    """Return the latitude and longitude of the cell's south-west corner."""
    row, column = divmod(cell_key, CELLS_PER_ROW)
    return row / CELLS_PER_DEGREE - 90, column / CELLS_PER_DEGREE - 180
