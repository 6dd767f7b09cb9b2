"""The editable part of a guide, and the sourcing rules for both bundled data and edits."""

import re
from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, model_validator
from pydantic_core import PydanticCustomError

from roadstead.schemas import RequestSchema

SectionKey = Literal["entry", "permits", "fees", "weather", "emergency"]
SECTION_TITLES: dict[SectionKey, str] = {
    "entry": "Entry formalities",
    "permits": "Cruising permits",
    "fees": "Fees",
    "weather": "Weather patterns",
    "emergency": "Emergency numbers",
}
VHF_16_PATTERN = re.compile(r"\bVHF (channel )?16\b", re.IGNORECASE)


class GuideSourceInput(RequestSchema):
    title: Annotated[str, Field(min_length=1, max_length=120)]
    url: HttpUrl
    year: Annotated[int, Field(ge=1990, le=2100)] | None = None
    is_official: bool = False


class GuideSectionInput(RequestSchema):
    key: SectionKey
    body: Annotated[str, Field(max_length=5000, description="Empty if nothing is verified")]
    sources: Annotated[list[GuideSourceInput], Field(max_length=15)]

    @model_validator(mode="after")
    def validate_body(self) -> Self:
        if self.key == "emergency":
            if not VHF_16_PATTERN.search(self.body):
                raise PydanticCustomError("vhf_16_missing", "The body must mention VHF 16")
        elif self.body and not self.sources:
            raise PydanticCustomError("source_missing", "A section with a body needs a source")
        return self


class RescueNumberInput(RequestSchema):
    service: Annotated[str, Field(min_length=2, max_length=80)]
    # Short codes such as 196 have no E.164 form, so the number is stored as it is displayed.
    phone: Annotated[str, Field(pattern=r"^\+?[0-9]( ?[0-9]){1,14}$")]
    sources: Annotated[list[GuideSourceInput], Field(max_length=5)]

    @model_validator(mode="after")
    def require_confirmation(self) -> Self:
        hosts = {str(source.url.host).removeprefix("www.") for source in self.sources}
        if len(hosts) < 2 and not any(source.is_official for source in self.sources):
            raise PydanticCustomError(
                "number_unconfirmed",
                "A rescue number needs one official source or sources on two different hosts",
            )
        return self


class GuideContent(RequestSchema):
    sections: list[GuideSectionInput]
    rescue_numbers: Annotated[list[RescueNumberInput], Field(max_length=10)]

    @model_validator(mode="after")
    def require_all_sections(self) -> Self:
        if [section.key for section in self.sections] != list(SECTION_TITLES):
            raise PydanticCustomError(
                "sections_incomplete", f"The section keys must be {', '.join(SECTION_TITLES)}"
            )
        return self

    def dump_for_storage(self) -> dict[str, object]:
        return self.model_dump(mode="json", include={"sections", "rescue_numbers"})
