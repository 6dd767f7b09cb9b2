"""Builds the forecast response of a place."""

import math
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from itertools import groupby
from zoneinfo import ZoneInfo

import numpy as np
from pydantic import TypeAdapter

from roadstead.places.location import PlaceLocation
from roadstead.weather.climatology import find_climatology
from roadstead.weather.fields import FloatArray, Variable
from roadstead.weather.interpolation import GriddedRun
from roadstead.weather.point_forecast import PointForecast, compute_point_forecast
from roadstead.weather.schemas import (
    Forecast,
    ForecastRun,
    ForecastStep,
    NewestRun,
    PlaceForecast,
    UtcOffset,
)
from roadstead.weather.units import KNOTS_PER_METRE_PER_SECOND, compute_wind_direction

UTC_OFFSET_HOUR_COUNT = 16 * 24
STEP_LIST_ADAPTER = TypeAdapter(list[ForecastStep])


def build_forecast(
    runs: Sequence[GriddedRun], place: PlaceLocation, start_time: datetime
) -> Forecast:
    zone = ZoneInfo(place.time_zone)
    point = compute_point_forecast(runs, place.lat, place.lon, start_time)
    steps_with_runs = [
        (step, run)
        for step, run in zip(build_steps(point, zone), point.primary_runs, strict=True)
        if run is not None
    ]
    used_runs = [
        ForecastRun(
            start_time=next(group)[0].time,
            source=run.source,
            issued_at=run.issued_at.astimezone(zone),
        )
        for run, group in groupby(steps_with_runs, key=lambda pair: pair[1])
    ]
    newest_run = max(used_runs, key=lambda run: run.issued_at.timestamp(), default=None)
    month = start_time.astimezone(zone).month
    day_start = start_time.astimezone(UTC).replace(hour=0, minute=0, second=0, microsecond=0)
    return Forecast(
        source=newest_run.source if newest_run else None,
        issued_at=newest_run.issued_at if newest_run else None,
        is_sample=point.is_sample,
        steps=[step for step, _ in steps_with_runs],
        runs=used_runs,
        utc_offsets=list_utc_offsets(zone, day_start),
        climatology=None if steps_with_runs else find_climatology(place.lat, place.lon, month),
    )


def build_forecasts(
    runs: Sequence[GriddedRun], places: Iterable[PlaceLocation], start_time: datetime
) -> list[PlaceForecast]:
    return [
        PlaceForecast(place_id=place.id, **dict(build_forecast(runs, place, start_time)))
        for place in places
    ]


def round_to_tenths(values: FloatArray) -> list[float | None]:
    # Adding zero turns -0.0 into 0.0.
    rounded_values = (np.maximum(values, 0).round(1) + 0.0).tolist()
    return [None if math.isnan(value) else value for value in rounded_values]


def build_steps(point: PointForecast, zone: ZoneInfo) -> list[ForecastStep]:
    """Convert whole columns and validate once: per step, this would dominate `GET /forecasts`."""
    values = point.values
    wind_u, wind_v = values[Variable.WIND_U], values[Variable.WIND_V]
    columns = {
        "time": [datetime.fromtimestamp(seconds, zone) for seconds in point.timestamps.tolist()],
        "windKn": round_to_tenths(np.hypot(wind_u, wind_v) * KNOTS_PER_METRE_PER_SECOND),
        "windDeg": [
            None if math.isnan(u) else compute_wind_direction(u, v)
            for u, v in zip(wind_u.tolist(), wind_v.tolist(), strict=True)
        ],
        "gustKn": round_to_tenths(values[Variable.GUST] * KNOTS_PER_METRE_PER_SECOND),
        "waveM": round_to_tenths(values[Variable.WAVE_HEIGHT]),
        "waveDeg": [
            None if math.isnan(degrees) else round(degrees) % 360
            for degrees in values[Variable.WAVE_DIRECTION].tolist()
        ],
        "wavePeriodS": round_to_tenths(values[Variable.WAVE_PERIOD]),
        "pressureHpa": round_to_tenths(values[Variable.PRESSURE] / 100),
    }
    rows = zip(*columns.values(), strict=True)
    return STEP_LIST_ADAPTER.validate_python([dict(zip(columns, row, strict=True)) for row in rows])


@lru_cache(maxsize=256)
def list_utc_offsets(zone: ZoneInfo, day_start: datetime) -> list[UtcOffset]:
    """Return the offset at `day_start` and each later change. Changes fall on whole UTC hours."""
    local_times = (
        (day_start + timedelta(hours=hour)).astimezone(zone)
        for hour in range(UTC_OFFSET_HOUR_COUNT)
    )
    return [
        UtcOffset(start_time=next(times), offset_minutes=offset // timedelta(minutes=1))
        for offset, times in groupby(local_times, key=lambda time: time.utcoffset() or timedelta())
    ]


def describe_newest_run(runs: Sequence[GriddedRun]) -> NewestRun | None:
    if not runs:
        return None
    run = runs[0].run
    return NewestRun(
        source=run.source,
        issued_at=run.issued_at,
        age_seconds=int((datetime.now(UTC) - run.issued_at).total_seconds()),
        is_sample=run.is_sample,
    )
