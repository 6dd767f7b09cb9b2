from datetime import datetime
from typing import Any, Literal, get_args

from geoalchemy2 import Geometry
from sqlalchemy import CheckConstraint, Column, Computed, Text, UniqueConstraint
from sqlmodel import Field, SQLModel

from roadstead.columns import (
    define_author,
    define_choice_check,
    define_id,
    define_reference,
    define_text_array,
    define_timestamp,
)

PlaceType = Literal["anchorage", "marina", "port"]
PlaceStatus = Literal["active", "hidden", "merged"]
Seabed = Literal["sand", "mud", "weed", "rock", "mixed"]


class Place(SQLModel, table=True):
    __tablename__ = "places"
    __table_args__ = (
        define_choice_check("type", get_args(PlaceType)),
        define_choice_check("status", get_args(PlaceStatus)),
        define_choice_check("seabed", get_args(Seabed)),
        CheckConstraint("depth_min_m <= depth_max_m", name="depth_order"),
        UniqueConstraint("source", "source_id"),
    )

    id: int = define_id()
    name: str
    type: PlaceType = Field(sa_type=Text)
    lat: float
    lon: float
    position: Any = Field(
        default=None,
        sa_column=Column(
            Geometry("POINT", srid=4326),
            Computed("ST_SetSRID(ST_MakePoint(lon, lat), 4326)", persisted=True),
        ),
    )
    country_code: str
    time_zone: str
    depth_min_m: float | None = None
    depth_max_m: float | None = None
    seabed: Seabed | None = Field(default=None, sa_type=Text)
    shelter_from: list[str] = define_text_array()
    services: list[str] = define_text_array()
    amenities: list[str] = define_text_array()
    phone: str | None = None
    vhf_channel: str | None = None
    description: str = ""
    source: str | None = None
    source_id: str | None = None
    license: str | None = None
    created_by: int | None = define_author()
    created_at: datetime = define_timestamp()
    updated_at: datetime = define_timestamp()
    version: int = 1
    status: PlaceStatus = Field(default="active", sa_type=Text)
    merged_into: int | None = define_reference("places.id", "RESTRICT", default=None, index=True)

    # Derived from other tables, in the transaction that changes their rows.
    rating_sum: int = 0
    review_count: int = 0
    favourite_count: int = 0
    view_count: int = 0
    recent_view_count: int = 0
    popularity: float = 0
    warning_count: int = 0
    has_prohibition: bool = False
    cover_photo_key: str | None = None
