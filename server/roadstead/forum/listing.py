"""Threads by last activity.

A reply moves its thread to the top, past the cursor of a client that is paging, so a plain keyset
would skip that thread. The cursor therefore also holds the first page's newest activity time, and
later pages order every thread by its activity as of that snapshot.
"""

from datetime import datetime
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, false, func, select

from roadstead.auth.models import User
from roadstead.forum.models import Thread
from roadstead.forum.schemas import ThreadPage
from roadstead.forum.service import filter_visible_threads, serialize_thread
from roadstead.pagination import EPOCH, MICROSECOND, limit_to_page, split_page
from roadstead.places.search_text import normalize_search_text
from roadstead.posts.models import Post

ThreadCursorQuery = Annotated[
    str | None,
    Query(
        pattern=r"^[0-9]{1,17}-[0-9]{1,17}_[0-9]{1,18}$",
        description="The previous page's `nextCursor`",
    ),
]
ThreadRow = tuple[Thread, User | None, datetime]


def build_conditions(
    viewer: User | None, category: str | None, query: str
) -> list[ColumnElement[bool]]:
    conditions = [filter_visible_threads(viewer)]
    if category is not None:
        conditions.append(col(Thread.category) == category)
    if query.strip():
        words = normalize_search_text(query).split()
        matches = [col(Thread.search_title).contains(word, autoescape=True) for word in words]
        conditions.extend(matches or [false()])
    return conditions


def build_snapshot_activity(snapshot: datetime) -> ColumnElement[datetime]:
    last_reply_at = select(func.max(Post.created_at)).where(
        Post.thread_id == Thread.id, Post.status == "visible", Post.created_at <= snapshot
    )
    return func.coalesce(last_reply_at.scalar_subquery(), Thread.created_at)


def fetch_rows(
    session: Session,
    conditions: list[ColumnElement[bool]],
    activity_time: Mapped[datetime] | ColumnElement[datetime],
    keyset: str | None,
) -> list[ThreadRow]:
    statement = select(Thread, User, activity_time).outerjoin(User).where(*conditions)
    return list(session.exec(limit_to_page(statement, activity_time, col(Thread.id), keyset)))


def get_sort_key(row: ThreadRow) -> tuple[datetime, int]:
    thread, _, activity_time = row
    return activity_time, thread.id


def list_threads(
    session: Session, viewer: User | None, category: str | None, query: str, cursor: str | None
) -> ThreadPage:
    conditions = build_conditions(viewer, category, query)
    last_activity = col(Thread.last_activity_at)
    if cursor is None:
        rows = fetch_rows(session, conditions, last_activity, None)
        snapshot = max((activity_time for _, _, activity_time in rows), default=EPOCH)
    else:
        microseconds, keyset = cursor.split("-")
        snapshot = EPOCH + int(microseconds) * MICROSECOND
        unmoved_rows = fetch_rows(session, conditions, last_activity, keyset)
        moved_rows = fetch_rows(
            session,
            [*conditions, last_activity > snapshot],
            build_snapshot_activity(snapshot),
            keyset,
        )
        # A thread that moves between the two queries is in both results.
        rows_by_id = {row[0].id: row for row in unmoved_rows + moved_rows}
        rows = sorted(rows_by_id.values(), key=get_sort_key, reverse=True)

    page_rows, next_keyset = split_page(rows, get_sort_key)
    return ThreadPage(
        items=[serialize_thread(thread, author) for thread, author, _ in page_rows],
        next_cursor=next_keyset and f"{(snapshot - EPOCH) // MICROSECOND}-{next_keyset}",
    )
