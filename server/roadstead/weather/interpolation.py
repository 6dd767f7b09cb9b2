"""Interpolates the fields of one run in space and time."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from roadstead.weather.fields import FloatArray, Grid, ModelField, Run, Variable

MAX_SEA_CELL_DISTANCE_KM = 50
MAX_TIME_GAP_SECONDS = 6 * 3600
KILOMETRES_PER_DEGREE = 111.2


class WeightedCell(NamedTuple):
    row: int
    column: int
    weight: float


@dataclass(frozen=True, eq=False)
class FieldSeries:
    """The fields of one variable by ascending validity time, in POSIX seconds."""

    timestamps: FloatArray
    arrays: list[NDArray[np.float32]]


@dataclass(frozen=True, eq=False)
class GriddedRun:
    """Everything that one run provides on one grid, from any number of files."""

    run: Run
    grid: Grid
    series: dict[Variable, FieldSeries]

    def interpolate(
        self, variable: Variable, lat: float, lon: float, timestamps: FloatArray
    ) -> FloatArray:
        """Return `variable` at each of `timestamps`, with NaN where the run has no value."""
        series = self.series.get(variable)
        cells = select_cells(self.grid, series.arrays[-1], lat, lon) if series else []
        if series is None or not cells:
            return np.full(len(timestamps), np.nan)
        weights = np.array([cell.weight for cell in cells])
        flat_indexes = [cell.row * self.grid.column_count + cell.column for cell in cells]
        values = np.array(
            [[array.item(index) for array in series.arrays] for index in flat_indexes]
        ).T
        if variable is not Variable.WAVE_DIRECTION:
            return interpolate_in_time(series.timestamps, values @ weights, timestamps)
        east = interpolate_in_time(
            series.timestamps, np.sin(np.radians(values)) @ weights, timestamps
        )
        north = interpolate_in_time(
            series.timestamps, np.cos(np.radians(values)) @ weights, timestamps
        )
        return np.degrees(np.arctan2(east, north)) % 360


def group_fields(fields: Iterable[ModelField]) -> list[GriddedRun]:
    """Combine `fields` into runs, ordered by precedence."""
    groups: dict[tuple[Run, Grid], dict[Variable, dict[float, NDArray[np.float32]]]]
    groups = defaultdict(lambda: defaultdict(dict))
    for field in fields:
        groups[field.run, field.grid][field.variable][field.valid_at.timestamp()] = field.values
    gridded_runs = [
        GriddedRun(run, grid, {key: build_series(arrays) for key, arrays in variables.items()})
        for (run, grid), variables in groups.items()
    ]
    return sorted(gridded_runs, key=get_precedence)


def build_series(arrays_by_timestamp: dict[float, NDArray[np.float32]]) -> FieldSeries:
    timestamps = sorted(arrays_by_timestamp)
    return FieldSeries(np.array(timestamps), [arrays_by_timestamp[key] for key in timestamps])


def get_precedence(gridded_run: GriddedRun) -> tuple[float, bool, float, str]:
    """Sort key: newest first, then atmosphere models before wave models, then the finer grid."""
    is_wave_model = Variable.GUST not in gridded_run.series and (
        Variable.WAVE_HEIGHT in gridded_run.series
    )
    run = gridded_run.run
    return -run.issued_at.timestamp(), is_wave_model, gridded_run.grid.lat_step, run.source


def select_cells(
    grid: Grid, values: NDArray[np.float32], lat: float, lon: float
) -> list[WeightedCell]:
    """Return bilinear weights, or the nearest sea cell when a surrounding cell is masked."""
    row_position = (lat - grid.bounds.south) / grid.lat_step
    column_position = (lon - grid.bounds.west) / grid.lon_step
    row = min(int(row_position), grid.row_count - 2)
    column = min(int(column_position), grid.column_count - 2)
    if np.isnan(values[row : row + 2, column : column + 2]).any():
        return select_nearest_sea_cell(grid, values, lat, lon)
    north_weight, east_weight = row_position - row, column_position - column
    return [
        WeightedCell(row, column, (1 - north_weight) * (1 - east_weight)),
        WeightedCell(row, column + 1, (1 - north_weight) * east_weight),
        WeightedCell(row + 1, column, north_weight * (1 - east_weight)),
        WeightedCell(row + 1, column + 1, north_weight * east_weight),
    ]


def select_nearest_sea_cell(
    grid: Grid, values: NDArray[np.float32], lat: float, lon: float
) -> list[WeightedCell]:
    latitudes = grid.bounds.south + np.arange(grid.row_count) * grid.lat_step
    longitudes = grid.bounds.west + np.arange(grid.column_count) * grid.lon_step
    north_km = (latitudes - lat) * KILOMETRES_PER_DEGREE
    east_km = (longitudes - lon) * KILOMETRES_PER_DEGREE * math.cos(math.radians(lat))
    rows = np.flatnonzero(abs(north_km) <= MAX_SEA_CELL_DISTANCE_KM)
    columns = np.flatnonzero(abs(east_km) <= MAX_SEA_CELL_DISTANCE_KM)
    distances_km = np.hypot(north_km[rows, None], east_km[columns])
    distances_km[np.isnan(values[rows[:, None], columns])] = np.inf
    if distances_km.min(initial=np.inf) > MAX_SEA_CELL_DISTANCE_KM:
        return []
    row_index, column_index = divmod(int(distances_km.argmin()), len(columns))
    return [WeightedCell(int(rows[row_index]), int(columns[column_index]), 1.0)]


def interpolate_in_time(
    known_timestamps: FloatArray, values: FloatArray, timestamps: FloatArray
) -> FloatArray:
    """Interpolate linearly. NaN outside the known times and inside gaps over the maximum."""
    result = np.interp(timestamps, known_timestamps, values, left=np.nan, right=np.nan)
    following = known_timestamps.take(known_timestamps.searchsorted(timestamps), mode="clip")
    preceding = known_timestamps.take(
        known_timestamps.searchsorted(timestamps, side="right") - 1, mode="clip"
    )
    return np.where(following - preceding <= MAX_TIME_GAP_SECONDS, result, np.nan)
