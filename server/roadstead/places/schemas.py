import unicodedata
from datetime import datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AliasChoices, BeforeValidator, Field

from roadstead.auth.schemas import Author
from roadstead.places.parsing import MAX_DEPTH_M, parse_depth, parse_vhf_channel
from roadstead.places.vocabulary import (
    AMENITIES,
    COMPASS_POINTS,
    SERVICES,
    Amenity,
    CompassPoint,
    PlaceStatus,
    PlaceType,
    Seabed,
    Service,
)
from roadstead.schemas import Id, RequestSchema, ResponseSchema

COORDINATE_DECIMALS = 6
DEPTH_DECIMALS = 2


def clean_name(value: object) -> object:
    if not isinstance(value, str):
        return value
    return " ".join(unicodedata.normalize("NFC", value).split())


def read_depth(value: object) -> object:
    return parse_depth(value) if isinstance(value, str) else value


def read_vhf_channel(value: object) -> object:
    return parse_vhf_channel(str(value)) if isinstance(value, str | int) else value


def round_to(decimals: int) -> AfterValidator:
    return AfterValidator(lambda number: round(number, decimals))


def sort_as(order: tuple[str, ...]) -> AfterValidator:
    """Sort and deduplicate a list, so that equal sets compare equal."""
    return AfterValidator(lambda values: [value for value in order if value in values])


def define_omittable_field() -> Any:
    """Define a field that may be omitted but not null."""
    return Field(default=None)


Name = Annotated[str, Field(min_length=2, max_length=80), BeforeValidator(clean_name)]
Latitude = Annotated[float, Field(ge=-90, le=90), round_to(COORDINATE_DECIMALS)]
Longitude = Annotated[float, Field(ge=-180, le=180), round_to(COORDINATE_DECIMALS)]
Depth = Annotated[
    Annotated[float, Field(ge=0, le=MAX_DEPTH_M), round_to(DEPTH_DECIMALS)] | None,
    BeforeValidator(read_depth),
]
VhfChannel = Annotated[str | None, BeforeValidator(read_vhf_channel)]
Description = Annotated[
    str, Field(max_length=4000), BeforeValidator(lambda value: "" if value is None else value)
]


class OptionalPlaceFields(RequestSchema):
    depth_min_m: Depth = None
    depth_max_m: Depth = None
    seabed: Seabed | None = None
    shelter_from: Annotated[list[CompassPoint], sort_as(COMPASS_POINTS)] = Field(
        default_factory=list
    )
    services: Annotated[list[Service], sort_as(SERVICES)] = Field(default_factory=list)
    amenities: Annotated[list[Amenity], sort_as(AMENITIES)] = Field(default_factory=list)
    phone: Annotated[str, Field(max_length=100)] | None = None
    vhf_channel: VhfChannel = None
    description: Description = ""


class PlaceFields(OptionalPlaceFields):
    """Everything that a member or an import states about a place."""

    name: Name
    type: PlaceType
    lat: Latitude
    lon: Longitude


class PlaceCreate(PlaceFields):
    allow_duplicate: bool = False


class PlaceUpdate(OptionalPlaceFields):
    """The changed fields only. Null clears an optional field."""

    name: Name = define_omittable_field()
    type: PlaceType = define_omittable_field()
    lat: Latitude = define_omittable_field()
    lon: Longitude = define_omittable_field()
    base_version: int | None = Field(
        default=None,
        ge=1,
        le=2**31 - 1,
        validation_alias=AliasChoices("baseVersion", "version"),
        description="The `version` that the edit is based on. Without it no conflict is detected.",
    )
    allow_duplicate: bool = False

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True, include=set(PlaceFields.model_fields))


class PlaceSummary(ResponseSchema):
    """What a pin, a card or a list row shows. The place index holds the same fields."""

    id: Id
    name: str
    type: PlaceType
    lat: float
    lon: float
    country_code: str
    country_name: str
    time_zone: str
    depth_min_m: float | None
    depth_max_m: float | None
    seabed: Seabed | None
    shelter_from: list[CompassPoint]
    estimated_shelter_from: list[CompassPoint]
    services: list[Service]
    amenities: list[Amenity]
    vhf_channel: str | None
    average_rating: float | None
    review_count: int
    popularity_bucket: int
    warning_count: int
    has_prohibition: bool
    cover_photo_key: str | None


class PlaceDetail(PlaceSummary):
    phone: str | None
    description: str
    source: str | None
    license: str | None
    is_confirmed: bool
    created_by: Id | None
    created_at: datetime
    updated_at: datetime
    version: int
    status: PlaceStatus
    merged_into: Id | None
    rating_sum: int
    favourite_count: int
    view_count: int


class PlaceList(ResponseSchema):
    items: list[PlaceSummary]
    is_truncated: bool


class PositionQuery(RequestSchema):
    lat: Latitude
    lon: Longitude
    type: PlaceType
    excluded_place_id: Id | None = None


class PositionCheck(ResponseSchema):
    country_code: str
    estimated_shelter_from: list[CompassPoint]
    duplicate: PlaceSummary | None


class FieldChange(ResponseSchema):
    old: str | float | list[str] | None
    new: str | float | list[str] | None


class PlaceEditResponse(ResponseSchema):
    id: Id
    place_id: Id
    user_id: Id | None
    author: Author | None = Field(description="Null when an import made the edit")
    source: str | None
    version: int
    changed_fields: dict[str, FieldChange]
    reverted_edit_id: Id | None
    is_reverted: bool
    created_at: datetime


class PlaceEditList(ResponseSchema):
    items: list[PlaceEditResponse]
    next_cursor: str | None
