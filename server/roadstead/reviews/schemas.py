from datetime import date, datetime, timedelta
from typing import Annotated

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from roadstead.auth.schemas import Author
from roadstead.columns import ContentStatus, get_current_time
from roadstead.schemas import Id, RequestSchema, ResponseSchema

EARLIEST_VISIT_DATE = date(1950, 1, 1)


class ReviewRequest(RequestSchema):
    stars: Annotated[int, Field(ge=1, le=5, strict=True)]
    text: Annotated[str, Field(min_length=10, max_length=2000)]
    visit_date: date | None = None

    @field_validator("visit_date")
    @classmethod
    def check_visit_date_range(cls, value: date | None) -> date | None:
        # The member's local date can be one day ahead of the UTC date.
        latest_date = get_current_time().date() + timedelta(days=1)
        if value is not None and not EARLIEST_VISIT_DATE <= value <= latest_date:
            raise PydanticCustomError(
                "visit_date_range", f"visitDate must be between {EARLIEST_VISIT_DATE} and today"
            )
        return value


class ReviewResponse(ResponseSchema):
    id: Id
    place_id: Id
    user_id: Id | None
    author: Author
    stars: int
    text: str
    visit_date: date | None = Field(description="Null for everyone except the author")
    visit_month: str | None = Field(description="YYYY-MM")
    created_at: datetime
    updated_at: datetime
    status: ContentStatus


class ReviewPage(ResponseSchema):
    items: list[ReviewResponse]
    next_page: int | None
    viewer_review: ReviewResponse | None = Field(
        description="The viewer's own review, whichever page lists it; null while it is hidden"
    )
    is_viewer_review_hidden: bool
