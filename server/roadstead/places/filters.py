"""The query parameters of `GET /places` and the SQL conditions that they stand for."""

import math
from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import ColumnElement, case
from sqlmodel import col, func

from roadstead.errors import InvalidInputError
from roadstead.places.models import Place
from roadstead.places.vocabulary import AMENITIES, COMPASS_POINTS, PLACE_TYPES, SERVICES
from roadstead.schemas import RequestSchema

Condition = ColumnElement[bool]


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


class PlaceQuery(RequestSchema):
    bbox: Annotated[str | None, Field(description="west,south,east,north in degrees")] = None
    q: Annotated[str, Field(max_length=200, description="Searches names")] = ""
    types: Annotated[str, Field(description="Comma-separated; any must match")] = ""
    services: Annotated[str, Field(description="Comma-separated; all must match")] = ""
    amenities: Annotated[str, Field(description="Comma-separated; all must match")] = ""
    shelter_from: Annotated[str, Field(description="Comma-separated; all must match")] = ""
    min_rating: Annotated[float, Field(ge=0, le=5)] = 0


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise InvalidInputError(
            "bbox must be four numbers: west,south,east,north", field="bbox"
        ) from None
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise InvalidInputError(
            "bbox must satisfy -180 <= west <= east <= 180 and -90 <= south <= north <= 90",
            field="bbox",
        )
    return BoundingBox(west, south, east, north)


def build_bounding_box_conditions(bbox: BoundingBox) -> list[Condition]:
    return [
        col(Place.lon).between(bbox.west, bbox.east),
        col(Place.lat).between(bbox.south, bbox.north),
    ]


def build_conditions(query: PlaceQuery) -> list[Condition]:
    """Return the conditions for every parameter except `q`."""
    conditions = [col(Place.status) == "active"]
    if query.bbox is not None:
        conditions += build_bounding_box_conditions(parse_bounding_box(query.bbox))
    if types := parse_list(query.types, PLACE_TYPES, "types"):
        conditions.append(col(Place.type).in_(types))
    if services := parse_list(query.services, SERVICES, "services"):
        conditions.append(col(Place.services).contains(services))
    if amenities := parse_list(query.amenities, AMENITIES, "amenities"):
        conditions.append(col(Place.amenities).contains(amenities))
    if directions := parse_list(query.shelter_from, COMPASS_POINTS, "shelterFrom"):
        shelter_from = case(
            (func.cardinality(Place.shelter_from) > 0, col(Place.shelter_from)),
            else_=col(Place.estimated_shelter_from),
        )
        conditions.append(shelter_from.contains(directions))
    if query.min_rating > 0:
        conditions += build_rating_conditions(query.min_rating)
    return conditions


def build_rating_conditions(min_rating: float) -> list[Condition]:
    """Compare the rounded average that users see: 3.45 shows as 3.5 and passes 3.5."""
    min_tenths = math.ceil(round(min_rating * 10, 6))
    return [
        col(Place.review_count) > 0,
        col(Place.rating_sum) * 20 >= col(Place.review_count) * (min_tenths * 2 - 1),
    ]


def parse_list(text: str, allowed_values: tuple[str, ...], field: str) -> list[str]:
    values = {value.strip() for value in text.split(",")} - {""}
    if not values.issubset(allowed_values):
        raise InvalidInputError(
            f"{field} must be a comma-separated list of: {', '.join(allowed_values)}", field=field
        )
    return sorted(values)
