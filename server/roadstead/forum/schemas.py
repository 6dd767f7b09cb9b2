from datetime import datetime
from typing import Annotated

from pydantic import Field

from roadstead.auth.schemas import Author
from roadstead.forum.models import MAX_TITLE_LENGTH, MIN_TITLE_LENGTH
from roadstead.posts.schemas import PostText
from roadstead.schemas import Id, RequestSchema, ResponseSchema


class ForumCategory(ResponseSchema):
    id: str
    name: str
    description: str
    thread_count: int


class ForumCategoryList(ResponseSchema):
    items: list[ForumCategory]


class ThreadRequest(RequestSchema):
    category: Annotated[str, Field(max_length=40)]
    title: Annotated[str, Field(min_length=MIN_TITLE_LENGTH, max_length=MAX_TITLE_LENGTH)]
    text: PostText


class ThreadResponse(ResponseSchema):
    id: Id
    category: str
    user_id: Id | None
    author: Author
    title: str
    text: str
    reply_count: int
    created_at: datetime
    last_activity_at: datetime


class ThreadPage(ResponseSchema):
    items: list[ThreadResponse]
    next_cursor: str | None
