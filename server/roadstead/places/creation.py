"""Adds places, for members and for imports."""

from collections.abc import Sequence

from sqlmodel import Session

from roadstead.places.changes import record_place_change
from roadstead.places.models import Place
from roadstead.places.rules import (
    check_depth_order,
    estimate_place_shelter,
    find_duplicate,
    locate_covered_position,
    normalize_phone,
    reject_duplicate,
)
from roadstead.places.schemas import PlaceCreate, PlaceFields


def build_place(fields: PlaceFields) -> Place:
    """Return an unsaved place with its derived fields, or raise InvalidInputError."""
    location = locate_covered_position(fields.lat, fields.lon)
    check_depth_order(fields.depth_min_m, fields.depth_max_m)
    return Place(
        **fields.model_dump(include=set(PlaceFields.model_fields) - {"phone"}),
        phone=normalize_phone(fields.phone, location.country_code),
        country_code=location.country_code,
        time_zone=location.time_zone,
        estimated_shelter_from=estimate_place_shelter(fields.type, fields.lat, fields.lon),
    )


def insert_places(session: Session, places: Sequence[Place]) -> None:
    """Insert `places` in batches, without a duplicate check."""
    session.add_all(places)
    session.flush()
    for place in places:
        record_place_change(session, place)


def create_place(session: Session, request: PlaceCreate, user_id: int) -> Place:
    place = build_place(request)
    if not request.allow_duplicate:
        reject_duplicate(find_duplicate(session, place.type, place.lat, place.lon))
    place.created_by = user_id
    insert_places(session, [place])
    return place
