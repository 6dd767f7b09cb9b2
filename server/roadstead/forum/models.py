from datetime import datetime
from typing import get_args

from sqlalchemy import CheckConstraint, Index, Text
from sqlmodel import Field, SQLModel

from roadstead.columns import (
    ContentStatus,
    define_author,
    define_choice_check,
    define_id,
    define_timestamp,
)
from roadstead.posts.models import MAX_TEXT_LENGTH

MIN_TITLE_LENGTH = 5
MAX_TITLE_LENGTH = 120


class Category(SQLModel, table=True):
    __tablename__ = "forum_categories"

    id: str = Field(primary_key=True)
    name: str
    description: str
    sort_index: int


class Thread(SQLModel, table=True):
    """A title and an opening text. The replies are Post rows."""

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint(
            f"char_length(title) BETWEEN {MIN_TITLE_LENGTH} AND {MAX_TITLE_LENGTH}", name="title"
        ),
        CheckConstraint(f"char_length(text) BETWEEN 1 AND {MAX_TEXT_LENGTH}", name="text"),
        CheckConstraint("reply_count >= 0", name="reply_count"),
        define_choice_check("status", get_args(ContentStatus)),
        Index(None, "category", "status", "last_activity_at", "id"),
        Index(None, "last_activity_at", "id"),
        Index(
            None,
            "search_title",
            postgresql_using="gin",
            postgresql_ops={"search_title": "gin_trgm_ops"},
        ),
    )

    id: int = define_id()
    category: str = Field(foreign_key="forum_categories.id", ondelete="RESTRICT")
    user_id: int | None = define_author()
    title: str
    search_title: str
    text: str
    status: ContentStatus = Field(default="visible", sa_type=Text)
    reply_count: int = 0
    created_at: datetime = define_timestamp()
    last_activity_at: datetime = define_timestamp()
