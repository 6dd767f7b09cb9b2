"""Combines the loaded runs into one series of steps for a position."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np

from roadstead.weather.fields import FloatArray, Run, Variable
from roadstead.weather.interpolation import GriddedRun

STEP_SECONDS = 3 * 3600
STEP_COUNT = 41
# A variable that a step's primary run lacks comes from a run at most this much older or newer.
MAX_ISSUE_TIME_DIFFERENCE_SECONDS = 24 * 3600

# The variables of a group come from one run. A run provides a group when it has the first
# `required_count` variables. Wind is first, so the run that provides it is the primary run.
VARIABLE_GROUPS = (
    ((Variable.WIND_U, Variable.WIND_V), 2),
    ((Variable.GUST,), 1),
    ((Variable.PRESSURE,), 1),
    ((Variable.WAVE_HEIGHT, Variable.WAVE_DIRECTION, Variable.WAVE_PERIOD), 1),
)


@dataclass(frozen=True, eq=False)
class PointForecast:
    """Parallel sequences with one element per step. A step without a run has no values."""

    timestamps: FloatArray
    primary_runs: list[Run | None]
    values: dict[Variable, FloatArray]
    is_sample: bool


def build_step_timestamps(runs: Sequence[GriddedRun], start_time: datetime) -> FloatArray:
    """Start at or before `start_time`, in phase with the validity times of the first run."""
    phase = min(series.timestamps[0] for series in runs[0].series.values()) if runs else 0
    start = start_time.timestamp()
    first_timestamp = start - (start - float(phase)) % STEP_SECONDS
    return round(first_timestamp) + np.arange(STEP_COUNT, dtype=np.float64) * STEP_SECONDS


def overlaps_forecast_period(gridded_run: GriddedRun, start_time: datetime) -> bool:
    start = start_time.timestamp()
    return any(
        series.timestamps[-1] > start - STEP_SECONDS
        and series.timestamps[0] < start + STEP_COUNT * STEP_SECONDS
        for series in gridded_run.series.values()
    )


def compute_point_forecast(
    runs: Sequence[GriddedRun], lat: float, lon: float, start_time: datetime
) -> PointForecast:
    """Take each variable group of each step from the first of `runs` that provides it."""
    candidates = [
        candidate
        for candidate in runs
        if candidate.grid.bounds.contains(lat, lon)
        and overlaps_forecast_period(candidate, start_time)
    ]
    timestamps = build_step_timestamps(candidates, start_time)
    values = {variable: np.full(STEP_COUNT, np.nan) for variable in Variable}
    primary_runs: list[Run | None] = [None] * STEP_COUNT
    primary_issue_times = np.full(STEP_COUNT, np.nan)
    is_sample = False
    for variables, required_count in VARIABLE_GROUPS:
        for candidate in candidates:
            issue_time = candidate.run.issued_at.timestamp()
            is_distant = abs(primary_issue_times - issue_time) > MAX_ISSUE_TIME_DIFFERENCE_SECONDS
            is_needed = np.isnan(values[variables[0]]) & ~is_distant
            if variables[0] not in candidate.series or not is_needed.any():
                continue
            rows = [candidate.interpolate(key, lat, lon, timestamps) for key in variables]
            is_selected = is_needed & ~np.isnan(rows[:required_count]).any(axis=0)
            for variable, row in zip(variables, rows, strict=True):
                values[variable][is_selected] = row[is_selected]
            is_primary = is_selected & np.isnan(primary_issue_times)
            primary_issue_times[is_primary] = issue_time
            for step_index in np.flatnonzero(is_primary):
                primary_runs[step_index] = candidate.run
            is_sample |= candidate.run.is_sample and bool(is_selected.any())
    return PointForecast(timestamps, primary_runs, values, is_sample)
