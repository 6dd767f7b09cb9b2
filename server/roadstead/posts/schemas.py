from datetime import datetime
from typing import Annotated

from pydantic import Field

from roadstead.auth.schemas import Author
from roadstead.columns import ContentStatus
from roadstead.posts.models import MAX_TEXT_LENGTH
from roadstead.schemas import Id, RequestSchema, ResponseSchema

PostText = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]


class PostRequest(RequestSchema):
    text: PostText


class PostResponse(ResponseSchema):
    id: Id
    group_id: Id | None
    thread_id: Id | None
    user_id: Id | None
    author: Author
    text: str
    created_at: datetime
    status: ContentStatus


class PostPage(ResponseSchema):
    items: list[PostResponse]
    next_cursor: str | None
