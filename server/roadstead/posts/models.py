from datetime import datetime
from typing import get_args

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

MAX_TEXT_LENGTH = 5000


class Post(SQLModel, table=True):
    """An item of a group's feed (`group_id`) or a reply to a forum thread (`thread_id`)."""

    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("(group_id IS NULL) <> (thread_id IS NULL)", name="one_parent"),
        CheckConstraint(f"char_length(text) BETWEEN 1 AND {MAX_TEXT_LENGTH}", name="text"),
        define_choice_check("status", get_args(ContentStatus)),
        Index(None, "group_id", "created_at", "id"),
        Index(None, "thread_id", "created_at", "id"),
    )

    id: int = define_id()
    group_id: int | None = define_reference("groups.id", "CASCADE", default=None)
    thread_id: int | None = define_reference("threads.id", "CASCADE", default=None)
    user_id: int | None = define_author()
    text: str
    status: ContentStatus = Field(default="visible", sa_type=Text)
    created_at: datetime = define_timestamp()
