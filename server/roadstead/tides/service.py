"""Builds the tide response of a place."""

from datetime import UTC, datetime, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from roadstead.places.location import PlaceLocation
from roadstead.tides.prediction import Extreme, predict_extremes
from roadstead.tides.schemas import TideExtreme, Tides, TideStation
from roadstead.tides.stations import find_station, load_stations

PREDICTION_PERIOD = timedelta(days=14)
# Exceeds the longest interval between extremes, so that both ends of the period are complete.
PREDICTION_MARGIN = timedelta(days=2)


def build_tides(place: PlaceLocation, start_time: datetime) -> Tides:
    match = find_station(place.lat, place.lon)
    if match is None:
        return Tides(station=None, previous_extreme=None, extremes=[])
    station = match.station
    zone = ZoneInfo(place.time_zone)
    day_start = start_time.astimezone(UTC).replace(hour=0, minute=0, second=0, microsecond=0)
    extremes = predict_extremes_for_day(station.id, day_start)
    earlier_extremes = [extreme for extreme in extremes if extreme.time < start_time]
    return Tides(
        station=TideStation(
            id=station.id,
            name=station.name,
            distance_m=round(match.distance_m),
            datum=station.datum,
            source=station.source,
            reference_name=station.offsets.reference_name if station.offsets else None,
        ),
        previous_extreme=convert_extreme(earlier_extremes[-1], zone) if earlier_extremes else None,
        extremes=[
            convert_extreme(extreme, zone)
            for extreme in extremes
            if start_time <= extreme.time <= start_time + PREDICTION_PERIOD
        ],
    )


@lru_cache(maxsize=256)
def predict_extremes_for_day(station_id: str, day_start: datetime) -> tuple[Extreme, ...]:
    """Return the extremes, to the minute, that any request starting on this UTC day needs."""
    station = next(station for station in load_stations() if station.id == station_id)
    end_time = day_start + timedelta(days=1) + PREDICTION_PERIOD + PREDICTION_MARGIN
    return tuple(
        extreme._replace(time=round_to_minute(extreme.time))
        for extreme in predict_extremes(station, day_start - PREDICTION_MARGIN, end_time)
    )


def round_to_minute(time: datetime) -> datetime:
    return (time + timedelta(seconds=30)).replace(second=0, microsecond=0)


def convert_extreme(extreme: Extreme, zone: ZoneInfo) -> TideExtreme:
    return TideExtreme(
        time=extreme.time.astimezone(zone),
        height_m=round(extreme.height_m, 2),
        type="high" if extreme.is_high else "low",
    )
