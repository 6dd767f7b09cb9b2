"""Decoded model fields, cropped to the two seas."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lon <= self.east


SEA_BOUNDING_BOXES = (BoundingBox(-7, 29.5, 37.5, 46.5), BoundingBox(-90, 7, -58, 25))


class Variable(StrEnum):
    """A model variable, in m/s, Pa, m, s or degrees true."""

    WIND_U = "wind_u"
    WIND_V = "wind_v"
    GUST = "gust"
    PRESSURE = "pressure"
    WAVE_HEIGHT = "wave_height"
    WAVE_DIRECTION = "wave_direction"
    WAVE_PERIOD = "wave_period"


@dataclass(frozen=True)
class Grid:
    """A regular grid with ascending axes and longitudes from -180 to 180."""

    bounds: BoundingBox
    row_count: int
    column_count: int

    @property
    def lat_step(self) -> float:
        return (self.bounds.north - self.bounds.south) / (self.row_count - 1)

    @property
    def lon_step(self) -> float:
        return (self.bounds.east - self.bounds.west) / (self.column_count - 1)


@dataclass(frozen=True)
class Run:
    source: str
    issued_at: datetime
    is_sample: bool


@dataclass(frozen=True, eq=False)
class ModelField:
    """One variable at one validity time. `values` is indexed [row, column]; NaN is missing."""

    run: Run
    grid: Grid
    variable: Variable
    valid_at: datetime
    values: NDArray[np.float32]


class GribFileError(Exception):
    """The file is corrupt, incomplete or holds no supported field."""
