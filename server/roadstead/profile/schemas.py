from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints, field_validator
from pydantic_core import PydanticCustomError

from roadstead.auth.schemas import DisplayName, Password
from roadstead.schemas import Id, RequestSchema, ResponseSchema

ContributionKind = Literal["place", "review", "photo", "note", "warning", "post", "thread"]
ParentType = Literal["place", "group", "thread"]

ProfileText = Annotated[
    str, StringConstraints(max_length=60), AfterValidator(lambda text: text or None)
]


class ProfileUpdate(RequestSchema):
    """An omitted field is unchanged. Null or blank text clears `boatName` or `homePort`."""

    display_name: DisplayName | None = None
    boat_name: ProfileText | None = None
    home_port: ProfileText | None = None

    @field_validator("display_name")
    @classmethod
    def reject_null(cls, value: str | None) -> str:
        if value is None:
            raise PydanticCustomError("missing", "displayName must not be null")
        return value


class AccountDeletion(RequestSchema):
    password: Password


class Contribution(ResponseSchema):
    """One item by the member. `id` is unique within its `kind`."""

    kind: ContributionKind
    id: Id
    # The place, group or thread that shows the item. A place or thread is its own parent.
    parent_type: ParentType
    parent_id: Id
    parent_name: str
    excerpt: str
    stars: int | None
    storage_key: str | None
    created_at: datetime


class ContributionPage(ResponseSchema):
    items: list[Contribution]
    next_cursor: str | None


class ContributionCounts(ResponseSchema):
    place: int = 0
    review: int = 0
    photo: int = 0
    note: int = 0
    warning: int = 0
    post: int = 0
    thread: int = 0


class Contact(ResponseSchema):
    """`email` is null when the server has no CONTACT_EMAIL setting."""

    email: str | None
