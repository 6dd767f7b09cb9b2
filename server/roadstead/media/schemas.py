from datetime import datetime
from typing import Annotated

from fastapi import UploadFile
from pydantic import AwareDatetime, BeforeValidator, Field

from roadstead.auth.schemas import Author
from roadstead.columns import ContentStatus
from roadstead.media.models import MediaKind, WarningCategory
from roadstead.schemas import Id, RequestSchema, ResponseSchema

MAX_CAPTION_LENGTH = 500


def normalize_line_breaks(value: object) -> object:
    """Undo the CRLF conversion of multipart encoders, which would count a line break twice."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


class MediaForm(RequestSchema):
    place_id: Id
    kind: MediaKind
    caption: Annotated[
        str, Field(max_length=MAX_CAPTION_LENGTH), BeforeValidator(normalize_line_breaks)
    ] = ""
    warning_category: WarningCategory | None = None
    file: UploadFile | None = Field(default=None, description="JPEG or HEIC, at most 10 MB")


class WarningAnswerRequest(RequestSchema):
    is_still_there: bool
    answered_at: AwareDatetime | None = Field(
        default=None, description="When the member answered, if the request was queued"
    )


class WarningAnswers(ResponseSchema):
    still_there_count: int = 0
    last_still_there_at: datetime | None = None
    no_longer_there_count: int = 0
    last_no_longer_there_at: datetime | None = None
    viewer_is_still_there: bool | None = None


class MediaResponse(ResponseSchema):
    id: Id
    place_id: Id
    user_id: Id | None
    author: Author
    kind: MediaKind
    storage_key: str | None
    caption: str
    warning_category: WarningCategory | None
    answers: WarningAnswers | None = Field(description="Null unless `kind` is warning")
    created_at: datetime
    status: ContentStatus


class MediaPage(ResponseSchema):
    items: list[MediaResponse]
    next_cursor: str | None


class PlaceMedia(ResponseSchema):
    """The first page of each kind of media, the newest first."""

    warnings: MediaPage
    notes: MediaPage
    photos: MediaPage
    categories_under_review: list[WarningCategory] = Field(
        description="Categories of the warnings that reports hide until a moderator decides"
    )
