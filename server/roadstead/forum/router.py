from typing import Annotated, Literal

from fastapi import APIRouter, Query
from sqlmodel import col

from roadstead.auth.dependencies import Contributor, Member, Viewer
from roadstead.database import SessionDependency
from roadstead.forum import listing, service
from roadstead.forum.models import MAX_TITLE_LENGTH
from roadstead.forum.schemas import ForumCategoryList, ThreadPage, ThreadRequest, ThreadResponse
from roadstead.idempotency.dependencies import Idempotency
from roadstead.pagination import CursorQuery
from roadstead.posts.models import Post
from roadstead.posts.schemas import PostPage, PostRequest, PostResponse
from roadstead.posts.service import list_posts, serialize_post
from roadstead.schemas import Id

router = APIRouter(tags=["forum"])


@router.get("/forum/categories")
def list_forum_categories(session: SessionDependency, viewer: Viewer) -> ForumCategoryList:
    return ForumCategoryList(items=service.list_categories(session, viewer))


@router.get("/threads")
def list_threads(
    session: SessionDependency,
    viewer: Viewer,
    category: str | None = None,
    q: Annotated[str, Query(max_length=MAX_TITLE_LENGTH)] = "",
    cursor: listing.ThreadCursorQuery = None,
) -> ThreadPage:
    """Threads by last activity. With `q`, those whose title contains every word of it."""
    return listing.list_threads(session, viewer, category, q, cursor)


@router.post("/threads", status_code=201)
def create_thread(
    session: SessionDependency, member: Contributor, idempotency: Idempotency, body: ThreadRequest
) -> ThreadResponse:
    thread = service.add_thread(session, member, body)
    return idempotency.store_response(service.serialize_thread(thread, member))


@router.get("/threads/{thread_id}")
def get_thread(session: SessionDependency, viewer: Viewer, thread_id: Id) -> ThreadResponse:
    return service.get_visible_thread(session, thread_id, viewer)


@router.delete("/threads/{thread_id}", status_code=204)
def delete_thread(
    session: SessionDependency, member: Member, _: Idempotency, thread_id: Id
) -> None:
    """Deletes the thread and its replies."""
    service.remove_thread(session, thread_id, member)


@router.get("/threads/{thread_id}/posts")
def list_replies(
    session: SessionDependency,
    viewer: Viewer,
    thread_id: Id,
    order: Literal["oldest", "newest"] = "oldest",
    cursor: CursorQuery = None,
) -> PostPage:
    thread = service.get_visible_thread(session, thread_id, viewer)
    return list_posts(
        session, col(Post.thread_id) == thread.id, viewer, cursor, is_newest_first=order == "newest"
    )


@router.post("/threads/{thread_id}/posts", status_code=201)
def create_reply(
    session: SessionDependency,
    member: Contributor,
    idempotency: Idempotency,
    thread_id: Id,
    body: PostRequest,
) -> PostResponse:
    post = service.add_reply(session, thread_id, member, body.text)
    return idempotency.store_response(serialize_post(post, member))


@router.delete("/threads/{thread_id}/posts/{post_id}", status_code=204)
def delete_reply(
    session: SessionDependency, member: Member, _: Idempotency, thread_id: Id, post_id: Id
) -> None:
    service.remove_reply(session, thread_id, post_id, member)
