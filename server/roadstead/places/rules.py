"""The checks that every new or edited place passes, whoever writes it."""

from geoalchemy2 import Geography
from pydantic_core import PydanticCustomError
from sqlalchemy import cast
from sqlmodel import Session, col, func, select

from roadstead.errors import ConflictError, InvalidInputError
from roadstead.geo.countries import CountryLocation, locate_country
from roadstead.geo.coverage import is_covered
from roadstead.geo.shelter import estimate_shelter
from roadstead.places.models import Place
from roadstead.places.parsing import parse_phone
from roadstead.places.serialization import serialize_summary
from roadstead.places.vocabulary import PlaceType

DUPLICATE_DISTANCE_M = 150
# Over DUPLICATE_DISTANCE_M in every direction up to 60° of latitude. Lets the GiST index apply.
DUPLICATE_SEARCH_RADIUS_DEG = 0.003


def locate_covered_position(lat: float, lon: float) -> CountryLocation:
    if not is_covered(lat, lon):
        raise InvalidInputError("Outside covered waters", code="outside_coverage", field="lat")
    return locate_country(lat, lon)


def estimate_place_shelter(place_type: PlaceType, lat: float, lon: float) -> list[str]:
    """Only anchorages get an estimate: the shoreline data omits most breakwaters."""
    return list(estimate_shelter(lat, lon) or []) if place_type == "anchorage" else []


def check_depth_order(depth_min_m: float | None, depth_max_m: float | None) -> None:
    if depth_min_m is not None and depth_max_m is not None and depth_min_m > depth_max_m:
        raise InvalidInputError(
            f"depthMinM ({depth_min_m:g}) must not exceed depthMaxM ({depth_max_m:g})",
            code="depth_order",
            field="depthMaxM",
        )


def normalize_phone(phone: str | None, country_code: str) -> str | None:
    try:
        return parse_phone(phone or "", country_code)
    except PydanticCustomError as error:
        raise InvalidInputError(error.message(), code=error.type, field="phone") from error


def find_duplicate(
    session: Session,
    place_type: PlaceType,
    lat: float,
    lon: float,
    *,
    excluded_place_id: int | None = None,
) -> Place | None:
    """Return the nearest active place of `place_type` within DUPLICATE_DISTANCE_M."""
    point = func.ST_Point(lon, lat, 4326)
    distance_m = func.ST_Distance(cast(Place.position, Geography), cast(point, Geography))
    return session.exec(
        select(Place)
        .where(
            func.ST_DWithin(Place.position, point, DUPLICATE_SEARCH_RADIUS_DEG),
            distance_m <= DUPLICATE_DISTANCE_M,
            Place.type == place_type,
            Place.status == "active",
            col(Place.id) != excluded_place_id,
        )
        .order_by(distance_m)
        .limit(1)
    ).first()


def reject_duplicate(duplicate: Place | None) -> None:
    if duplicate is not None:
        raise ConflictError(
            f"Place {duplicate.id} has the same type and is within {DUPLICATE_DISTANCE_M} m; "
            "send allowDuplicate to override",
            code="duplicate_place",
            details={"place": serialize_summary(duplicate)},
        )
