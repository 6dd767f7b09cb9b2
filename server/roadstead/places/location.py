"""The inputs that the forecast and tide routes share: where a place is, and a start time."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime
from typing import Annotated, NamedTuple

from fastapi import Depends, Query
from pydantic import AwareDatetime
from sqlmodel import Session, col, select

from roadstead.errors import InvalidInputError, NotFoundError
from roadstead.places.lookup import get_place
from roadstead.places.models import Place

# The range of the bundled tidal arguments.
MIN_START_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_START_TIME = datetime(2051, 1, 1, tzinfo=UTC)


class PlaceLocation(NamedTuple):
    id: int
    lat: float
    lon: float
    time_zone: str


def get_place_location(session: Session, place_id: int) -> PlaceLocation:
    """A merged place keeps `place_id` and gets the position of its target."""
    place = get_place(session, place_id)
    return PlaceLocation(place_id, place.lat, place.lon, place.time_zone)


def list_place_locations(session: Session, place_ids: Sequence[int]) -> list[PlaceLocation]:
    """Keep the order of `place_ids`, and omit repeated, unknown and hidden ids."""
    statement = select(Place.id, Place.lat, Place.lon, Place.time_zone).where(
        col(Place.id).in_(place_ids), Place.status == "active"
    )
    active_locations = {row[0]: PlaceLocation(*row) for row in session.exec(statement)}
    locations = []
    for place_id in dict.fromkeys(place_ids):
        with suppress(NotFoundError):
            locations.append(
                active_locations.get(place_id) or get_place_location(session, place_id)
            )
    return locations


async def get_start_time(
    start_time: Annotated[
        AwareDatetime | None, Query(alias="startTime", description="Defaults to now")
    ] = None,
) -> datetime:
    if start_time is None:
        return datetime.now(UTC)
    if not MIN_START_TIME <= start_time < MAX_START_TIME:
        raise InvalidInputError("startTime must be in the years 2000 to 2050", field="startTime")
    return start_time


StartTimeDependency = Annotated[datetime, Depends(get_start_time)]
