from datetime import datetime
from typing import Literal, get_args

from sqlalchemy import CheckConstraint, Index, Text
from sqlmodel import Field, SQLModel

from roadstead.columns import (
    ContentStatus,
    define_author,
    define_choice_check,
    define_id,
    define_reference,
    define_timestamp,
)

MediaKind = Literal["photo", "note", "warning"]
WarningCategory = Literal["hazard", "prohibition", "other"]


class Media(SQLModel, table=True):
    __tablename__ = "media"
    __table_args__ = (
        define_choice_check("kind", get_args(MediaKind)),
        define_choice_check("warning_category", get_args(WarningCategory)),
        define_choice_check("status", get_args(ContentStatus)),
        CheckConstraint("kind <> 'photo' OR storage_key IS NOT NULL", name="photo_has_file"),
        CheckConstraint(
            "(kind = 'warning') = (warning_category IS NOT NULL)", name="warning_has_category"
        ),
        Index(None, "place_id", "kind", "created_at", "id"),
    )

    id: int = define_id()
    place_id: int = define_reference("places.id", "CASCADE")
    user_id: int | None = define_author()
    kind: MediaKind = Field(sa_type=Text)
    storage_key: str | None = Field(default=None, unique=True)
    caption: str = ""
    warning_category: WarningCategory | None = Field(default=None, sa_type=Text)
    created_at: datetime = define_timestamp()
    status: ContentStatus = Field(default="visible", sa_type=Text)
    # True while reports hide the item and no moderator has decided on it.
    is_under_review: bool = False


class WarningAnswer(SQLModel, table=True):
    """A member's latest answer to whether a warning still applies."""

    __tablename__ = "warning_answers"

    media_id: int = define_reference("media.id", "CASCADE", primary_key=True)
    user_id: int = define_reference("users.id", "CASCADE", primary_key=True, index=True)
    is_still_there: bool
    answered_at: datetime = define_timestamp()
