from datetime import datetime
from typing import Any, Literal, get_args

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from roadstead.columns import define_author, define_choice_check, define_text_array

Sea = Literal["mediterranean", "caribbean"]


class CountryGuide(SQLModel, table=True):
    __tablename__ = "country_guides"
    __table_args__ = (define_choice_check("sea", get_args(Sea)),)

    country_code: str = Field(primary_key=True, max_length=2)
    name: str
    sea: Sea = Field(sa_type=Text)
    aliases: list[str] = define_text_array()
    # A validated GuideContent, always read and written whole.
    content: dict[str, Any] = Field(sa_type=JSONB)
    version: int = 1
    # Not derived from updated_by, which becomes NULL when the moderator's account is deleted.
    is_edited: bool = False
    updated_at: datetime
    updated_by: int | None = define_author()
