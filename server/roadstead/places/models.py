from datetime import datetime
from typing import Any

from geoalchemy2 import Geometry
from sqlalchemy import CheckConstraint, Column, Computed, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from roadstead.columns import (
    define_author,
    define_choice_check,
    define_id,
    define_reference,
    define_text_array,
    define_timestamp,
)
from roadstead.places.vocabulary import (
    PLACE_STATUSES,
    PLACE_TYPES,
    SEABEDS,
    PlaceStatus,
    PlaceType,
    Seabed,
)

IS_ACTIVE_SQL = text("status = 'active'")
FILTERED_COLUMN_NAMES = (
    "type",
    "services",
    "amenities",
    "shelter_from",
    "estimated_shelter_from",
    "rating_sum",
    "review_count",
)


class Place(SQLModel, table=True):
    __tablename__ = "places"
    __table_args__ = (
        define_choice_check("type", PLACE_TYPES),
        define_choice_check("status", PLACE_STATUSES),
        define_choice_check("seabed", SEABEDS),
        CheckConstraint("depth_min_m <= depth_max_m", name="depth_order"),
        UniqueConstraint("source", "source_id"),
        # The map query reads the first index for a large bbox and the second for a small one.
        Index(None, "popularity", "id", "lon", "lat", postgresql_where=IS_ACTIVE_SQL),
        Index(None, "lon", "lat", "popularity", "id", postgresql_where=IS_ACTIVE_SQL),
        # Covers every filter, so that a rare combination does not read each row in the bbox.
        Index(
            "ix_places_filters",
            "lon",
            "lat",
            postgresql_include=["popularity", "id", *FILTERED_COLUMN_NAMES],
            postgresql_where=IS_ACTIVE_SQL,
        ),
        Index(
            "ix_places_search_name_prefix",
            "search_name",
            postgresql_ops={"search_name": "text_pattern_ops"},
            postgresql_where=IS_ACTIVE_SQL,
        ),
        Index(
            "ix_places_search_name_trigram",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
            postgresql_where=IS_ACTIVE_SQL,
        ),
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
    estimated_shelter_from: list[str] = define_text_array()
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
    has_member_edit: bool = False
    status: PlaceStatus = Field(default="active", sa_type=Text)
    merged_into: int | None = define_reference("places.id", "RESTRICT", default=None, index=True)

    # Derived from other tables, in the transaction that changes their rows.
    rating_sum: int = 0
    review_count: int = 0
    favourite_count: int = 0
    view_count: int = 0
    recent_view_count: int = 0
    warning_count: int = 0
    has_prohibition: bool = False
    cover_photo_key: str | None = None

    # Derived from this row by `record_place_change`.
    popularity: float = 0
    search_name: str = ""
    index_cell_key: int | None = Field(default=None, index=True)
    index_row_hash: str | None = None


class PlaceEdit(SQLModel, table=True):
    __tablename__ = "place_edits"
    __table_args__ = (UniqueConstraint("place_id", "version"),)

    id: int = define_id()
    place_id: int = define_reference("places.id", "CASCADE")
    user_id: int | None = define_author()
    # Set instead of `user_id` when an import made the edit.
    source: str | None = None
    # The place's version after this edit.
    version: int
    # {column name: {"old": value, "new": value}}
    changed_fields: dict[str, dict[str, Any]] = Field(sa_type=JSONB)
    reverted_edit_id: int | None = define_reference(
        "place_edits.id", "SET NULL", default=None, index=True
    )
    created_at: datetime = define_timestamp()


class PlaceIndexCell(SQLModel, table=True):
    __tablename__ = "place_index_cells"

    key: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    version: int
