from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from roadstead.auth.schemas import Author
from roadstead.media.models import WarningCategory
from roadstead.moderation.models import ActionType, ReportState, TargetType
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


Decision = Literal["hide", "restore", "dismiss"]


class DecisionCreate(RequestSchema):
    target_type: TargetType
    target_id: Id
    decision: Decision


class MergeCreate(RequestSchema):
    source_place_id: Id = Field(description="The duplicate, which will redirect")
    target_place_id: Id = Field(description="The place that stays")


class ItemParent(ResponseSchema):
    type: Literal["place", "group", "thread"]
    id: Id
    name: str


class ModeratedItem(ResponseSchema):
    """Any reportable item as a moderator sees it, hidden or not."""

    target_type: TargetType
    target_id: Id
    kind: Literal["place", "review", "photo", "note", "warning", "post", "thread"]
    is_hidden: bool
    author: Author | None = Field(description="Null for a place from open data")
    is_author_suspended: bool
    parent: ItemParent | None = None
    title: str | None = None
    text: str
    stars: int | None = None
    storage_key: str | None = None
    warning_category: WarningCategory | None = None
    created_at: datetime


class QueuedReport(ResponseSchema):
    id: Id
    reporter: Author
    reason: str
    created_at: datetime


class QueueItem(ModeratedItem):
    reports: list[QueuedReport]


class ModerationQueue(ResponseSchema):
    items: list[QueueItem]
    total_count: int


class ModerationLogEntry(ResponseSchema):
    id: Id
    action: ActionType
    moderator: Author | None = Field(description="Null when reports hid the item")
    item: ModeratedItem | None = Field(description="Null for a member, or once it is deleted")
    member: Author | None = Field(description="The member that a suspension concerns")
    related_id: Id | None
    kept_place_name: str | None = Field(description="The place that a merge kept")
    created_at: datetime


class ModerationLog(ResponseSchema):
    items: list[ModerationLogEntry]
    next_cursor: str | None


class SuspensionList(ResponseSchema):
    items: list[Author]
