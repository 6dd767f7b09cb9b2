from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, select

from roadstead.auth.authors import (
    exclude_blocked_authors,
    require_author_or_moderator,
    serialize_author,
)
from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.errors import InvalidInputError, NotFoundError
from roadstead.forum.models import Category, Thread
from roadstead.forum.schemas import ForumCategory, ThreadRequest, ThreadResponse
from roadstead.places.search_text import normalize_search_text
from roadstead.posts.models import Post
from roadstead.posts.service import POSTING_LIMIT, delete_post, insert_post
from roadstead.rate_limits.service import count_attempt


class ThreadNotFoundError(NotFoundError):
    default_code = "thread_not_found"

    def __init__(self, thread_id: int) -> None:
        super().__init__(f"No thread has id {thread_id}")


def filter_visible_threads(viewer: User | None) -> ColumnElement[bool]:
    """Return the WHERE condition for threads that `viewer` may read."""
    return and_(
        col(Thread.status) == "visible", exclude_blocked_authors(col(Thread.user_id), viewer)
    )


def list_categories(session: Session, viewer: User | None) -> list[ForumCategory]:
    thread_count = (
        select(func.count())
        .where(Thread.category == Category.id, filter_visible_threads(viewer))
        .scalar_subquery()
    )
    rows = session.exec(select(Category, thread_count).order_by(col(Category.sort_index)))
    return [
        ForumCategory(**category.model_dump(exclude={"sort_index"}), thread_count=count)
        for category, count in rows
    ]


def serialize_thread(thread: Thread, author: User | None) -> ThreadResponse:
    return ThreadResponse(
        id=thread.id,
        category=thread.category,
        user_id=thread.user_id,
        author=serialize_author(author),
        title=thread.title,
        text=thread.text,
        reply_count=thread.reply_count,
        created_at=thread.created_at,
        last_activity_at=thread.last_activity_at,
    )


def get_visible_thread(session: Session, thread_id: int, viewer: User | None) -> ThreadResponse:
    row = session.exec(
        select(Thread, User)
        .outerjoin(User)
        .where(Thread.id == thread_id, filter_visible_threads(viewer))
    ).first()
    if row is None:
        raise ThreadNotFoundError(thread_id)
    return serialize_thread(*row)


def lock_thread(session: Session, thread_id: int, *, include_hidden: bool = False) -> Thread:
    """Return the thread with its row locked. Call it before changing the thread or a reply."""
    lock = {"key_share": True}  # FOR NO KEY UPDATE
    thread = session.get(Thread, thread_id, with_for_update=lock, populate_existing=True)
    if thread is None or (thread.status == "hidden" and not include_hidden):
        raise ThreadNotFoundError(thread_id)
    return thread


def recount_replies(session: Session, thread: Thread) -> None:
    """Set `reply_count` and `last_activity_at` from visible replies. `thread` must be locked."""
    reply_count, last_reply_at = session.exec(
        select(func.count(), func.max(Post.created_at)).where(
            Post.thread_id == thread.id, Post.status == "visible"
        )
    ).one()
    thread.reply_count = reply_count
    thread.last_activity_at = last_reply_at or thread.created_at


def add_thread(session: Session, author: User, request: ThreadRequest) -> Thread:
    if session.get(Category, request.category) is None:
        raise InvalidInputError(
            f"No forum category has id {request.category!r}",
            code="category_not_found",
            field="category",
        )
    count_attempt(session, POSTING_LIMIT, str(author.id))
    now = get_current_time()
    thread = Thread(
        category=request.category,
        user_id=author.id,
        title=request.title,
        search_title=normalize_search_text(request.title),
        text=request.text,
        created_at=now,
        last_activity_at=now,
    )
    session.add(thread)
    session.flush()
    return thread


def remove_thread(session: Session, thread_id: int, member: User) -> None:
    thread = lock_thread(session, thread_id, include_hidden=True)
    require_author_or_moderator(member, thread.user_id)
    session.delete(thread)


def add_reply(session: Session, thread_id: int, author: User, text: str) -> Post:
    thread = lock_thread(session, thread_id)
    post = insert_post(session, author, text, thread_id=thread_id)
    recount_replies(session, thread)
    return post


def remove_reply(session: Session, thread_id: int, post_id: int, member: User) -> None:
    thread = lock_thread(session, thread_id, include_hidden=True)
    delete_post(session, col(Post.thread_id) == thread_id, post_id, member)
    recount_replies(session, thread)
