"""The API's duplicate rule, and the two additions that a bulk import needs."""

import math

from sqlmodel import Session, col, func, or_, select

from roadstead.geo.offsets import METRES_PER_DEGREE
from roadstead.imports.records import RecordError, SkipReason
from roadstead.places.models import Place
from roadstead.places.rules import DUPLICATE_DISTANCE_M, find_duplicate
from roadstead.places.schemas import PlaceFields


def reject_nearby_place(
    session: Session, fields: PlaceFields, distance_m: int, excluded_place_id: int | None = None
) -> None:
    """Raise RecordError if a place of the same type, whatever its status, is within `distance_m`.

    Hidden and merged places count, so that another source cannot bring them back.
    """
    place = find_duplicate(
        session, fields.type, fields.lat, fields.lon, excluded_place_id=excluded_place_id
    ) or _find_inactive_or_distant_place(session, fields, distance_m, excluded_place_id)
    if place is not None:
        reason = SkipReason.DUPLICATE if place.status == "active" else SkipReason.HIDDEN_OR_MERGED
        raise RecordError(reason, f"within {distance_m} m of the {place.type} {place.name!r}")


def _find_inactive_or_distant_place(
    session: Session, fields: PlaceFields, distance_m: int, excluded_place_id: int | None
) -> Place | None:
    point = func.ST_Point(fields.lon, fields.lat, 4326)
    radius_deg = distance_m / METRES_PER_DEGREE / math.cos(math.radians(fields.lat))
    distance = func.ST_DistanceSphere(Place.position, point)
    statement = select(Place).where(
        func.ST_DWithin(Place.position, point, radius_deg),
        distance <= distance_m,
        or_(Place.status != "active", distance > DUPLICATE_DISTANCE_M),
        Place.type == fields.type,
        col(Place.id) != excluded_place_id,
    )
    if excluded_place_id is not None:
        statement = statement.where(col(Place.merged_into).is_distinct_from(excluded_place_id))
    return session.exec(statement.order_by(distance).limit(1)).first()
