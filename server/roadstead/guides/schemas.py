from datetime import datetime
from typing import Annotated

from pydantic import Field

from roadstead.auth.schemas import Author
from roadstead.guides.content import GuideContent, SectionKey
from roadstead.guides.models import Sea
from roadstead.schemas import ResponseSchema


class GuideUpdate(GuideContent):
    version: Annotated[int, Field(description="The version that the edit is based on")]


class GuideSource(ResponseSchema):
    title: str
    url: str
    year: int | None
    is_official: bool


class GuideSection(ResponseSchema):
    key: SectionKey
    title: str
    body: str
    has_verified_facts: Annotated[bool, Field(description="If false, `body` only says so")]
    sources: list[GuideSource]


class RescueNumber(ResponseSchema):
    service: str
    phone: str
    sources: list[GuideSource]


class GuideResponse(ResponseSchema):
    country_code: str
    name: str
    sea: Sea
    aliases: list[str]
    sections: list[GuideSection]
    rescue_numbers: list[RescueNumber]
    version: int
    updated_at: datetime
    updated_by: Annotated[Author | None, Field(description="Null until a moderator edits it")]


class GuideList(ResponseSchema):
    items: list[GuideResponse]
