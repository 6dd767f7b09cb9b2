"""Builds the forecast response of a place."""

import math
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from itertools import groupby
from zoneinfo import ZoneInfo

from roadstead.places.location import PlaceLocation
from roadstead.weather.climatology import find_climatology
from roadstead.weather.fields import Variable
from roadstead.weather.interpolation import GriddedRun
from roadstead.weather.point_forecast import compute_point_forecast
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


def build_forecast(
    runs: Sequence[GriddedRun], place: PlaceLocation, start_time: datetime
) -> Forecast:
    zone = ZoneInfo(place.time_zone)
    point = compute_point_forecast(runs, place.lat, place.lon, start_time)
    values = {variable: row.tolist() for variable, row in point.values.items()}
    steps_with_runs = [
        (
            build_step(
                datetime.fromtimestamp(point.timestamps[index], zone),
                {variable: row[index] for variable, row in values.items()},
            ),
            run,
        )
        for index, run in enumerate(point.primary_runs)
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


def round_to_tenth(value: float) -> float | None:
    # `round(value, 1)` converts to decimal text and back, which is several times slower.
    return None if math.isnan(value) else max(0, round(value * 10)) / 10


def build_step(time: datetime, values: dict[Variable, float]) -> ForecastStep:
    u, v = values[Variable.WIND_U], values[Variable.WIND_V]
    wave_direction = values[Variable.WAVE_DIRECTION]
    return ForecastStep(
        time=time,
        wind_kn=round_to_tenth(math.hypot(u, v) * KNOTS_PER_METRE_PER_SECOND),
        wind_deg=None if math.isnan(u) else compute_wind_direction(u, v),
        gust_kn=round_to_tenth(values[Variable.GUST] * KNOTS_PER_METRE_PER_SECOND),
        wave_m=round_to_tenth(values[Variable.WAVE_HEIGHT]),
        wave_deg=None if math.isnan(wave_direction) else round(wave_direction) % 360,
        wave_period_s=round_to_tenth(values[Variable.WAVE_PERIOD]),
        pressure_hpa=round_to_tenth(values[Variable.PRESSURE] / 100),
    )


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
