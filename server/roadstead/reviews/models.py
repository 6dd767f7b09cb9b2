from datetime import date, datetime
from typing import get_args

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint
from sqlmodel import Field, SQLModel

from roadstead.columns import (
    ContentStatus,
    define_author,
    define_choice_check,
    define_id,
    define_reference,
    define_timestamp,
)


class Review(SQLModel, table=True):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("place_id", "user_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        define_choice_check("status", get_args(ContentStatus)),
        Index(None, "place_id", "updated_at", "id"),
    )

    id: int = define_id()
    place_id: int = define_reference("places.id", "CASCADE")
    user_id: int | None = define_author()
    stars: int
    text: str
    visit_date: date | None = None
    created_at: datetime = define_timestamp()
    updated_at: datetime = define_timestamp()
    status: ContentStatus = Field(default="visible", sa_type=Text)
