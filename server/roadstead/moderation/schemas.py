from typing import Annotated, Literal

from pydantic import Field

from roadstead.auth.schemas import Author
from roadstead.moderation.models import ReportState, TargetType
from roadstead.schemas import Id, RequestSchema, ResponseSchema


class ReportCreate(RequestSchema):
    target_type: TargetType | Literal["photo", "note", "warning"] = Field(
        description="`photo`, `note` and `warning` all mean `media`"
    )
    target_id: Id
    reason: Annotated[str, Field(min_length=1, max_length=600)]

    def get_target_type(self) -> TargetType:
        match self.target_type:
            case "photo" | "note" | "warning":
                return "media"
            case target_type:
                return target_type


class ReportResponse(ResponseSchema):
    id: Id
    target_type: TargetType
    target_id: Id
    reason: str
    state: ReportState


class BlockList(ResponseSchema):
    items: list[Author]
