"""Rules shared by group posts and forum replies."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, select

from roadstead.auth.authors import (
    exclude_blocked_authors,
    require_author_or_moderator,
    serialize_author,
)
from roadstead.auth.models import User
from roadstead.errors import NotFoundError
from roadstead.pagination import limit_to_page, split_page
from roadstead.posts.models import Post
from roadstead.posts.schemas import PostPage, PostResponse
from roadstead.rate_limits.service import RateLimit, count_attempt

POSTING_LIMIT = RateLimit("posting", max_attempts=300, window=timedelta(hours=1))


def filter_visible_posts(viewer: User | None) -> ColumnElement[bool]:
    """Return the WHERE condition for posts that `viewer` may read, ignoring the parent's status."""
    return and_(col(Post.status) == "visible", exclude_blocked_authors(col(Post.user_id), viewer))


def serialize_post(post: Post, author: User | None) -> PostResponse:
    return PostResponse(
        id=post.id,
        group_id=post.group_id,
        thread_id=post.thread_id,
        user_id=post.user_id,
        author=serialize_author(author),
        text=post.text,
        created_at=post.created_at,
        status=post.status,
    )


def list_posts(
    session: Session,
    parent_condition: ColumnElement[bool],
    viewer: User | None,
    cursor: str | None,
    *,
    is_newest_first: bool,
) -> PostPage:
    statement = limit_to_page(
        select(Post, User).outerjoin(User).where(parent_condition, filter_visible_posts(viewer)),
        col(Post.created_at),
        col(Post.id),
        cursor,
        is_newest_first=is_newest_first,
    )
    rows, next_cursor = split_page(
        session.exec(statement).all(), lambda row: (row[0].created_at, row[0].id)
    )
    return PostPage(items=[serialize_post(*row) for row in rows], next_cursor=next_cursor)


def insert_post(
    session: Session,
    author: User,
    text: str,
    *,
    group_id: int | None = None,
    thread_id: int | None = None,
) -> Post:
    """Insert a post. The caller locks the parent first, so `created_at` follows commit order."""
    count_attempt(session, POSTING_LIMIT, str(author.id))
    post = Post(user_id=author.id, text=text, group_id=group_id, thread_id=thread_id)
    session.add(post)
    session.flush()
    return post


def delete_post(
    session: Session, parent_condition: ColumnElement[bool], post_id: int, member: User
) -> None:
    post = session.exec(select(Post).where(parent_condition, Post.id == post_id)).first()
    if post is None:
        raise NotFoundError(f"No post has id {post_id}", code="post_not_found")
    require_author_or_moderator(member, post.user_id)
    session.delete(post)
    session.flush()
