"""A member's visible content of every type, as one list."""

from typing import Any

from sqlalchemy import Integer, Select, Subquery, Text, cast, literal, null, select, union_all
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, func

from roadstead.auth.models import User
from roadstead.forum.models import Thread
from roadstead.forum.service import filter_visible_threads
from roadstead.groups.models import Group
from roadstead.media.models import Media
from roadstead.pagination import limit_to_page, split_page
from roadstead.places.models import Place
from roadstead.posts.models import Post
from roadstead.posts.service import filter_visible_posts
from roadstead.profile.schemas import (
    Contribution,
    ContributionCounts,
    ContributionKind,
    ContributionPage,
    ParentType,
)
from roadstead.reviews.models import Review

EXCERPT_LENGTH = 300

ContentTable = type[Place | Review | Media | Post | Thread]
CONTENT_TABLES: tuple[ContentTable, ...] = (Place, Review, Media, Post, Thread)
PARENT_COLUMNS: dict[ParentType, tuple[Mapped[int], Mapped[str]]] = {
    "place": (col(Place.id), col(Place.name)),
    "group": (col(Group.id), col(Group.name)),
    "thread": (col(Thread.id), col(Thread.title)),
}


def select_common_columns(
    table: ContentTable, kind: ContributionKind | None, parent_type: ParentType, text: Mapped[str]
) -> Select[*tuple[Any, ...]]:
    """Select the columns of `Contribution`. `kind` is None for Media, which stores its own."""
    parent_id, parent_name = PARENT_COLUMNS[parent_type]
    return select(
        (literal(kind) if kind else col(Media.kind)).label("kind"),
        col(table.id).label("id"),
        # Ids repeat across tables, and the cursor needs a unique tie-breaker.
        (col(table.id) * len(CONTENT_TABLES) + CONTENT_TABLES.index(table)).label("sort_id"),
        literal(parent_type).label("parent_type"),
        parent_id.label("parent_id"),
        parent_name.label("parent_name"),
        func.left(text, EXCERPT_LENGTH).label("excerpt"),
        (col(Review.stars) if table is Review else cast(null(), Integer)).label("stars"),
        (col(Media.storage_key) if table is Media else cast(null(), Text)).label("storage_key"),
        col(table.created_at).label("created_at"),
    ).select_from(table)


def build_contributions_subquery(member: User) -> Subquery:
    is_active_place = col(Place.status) == "active"
    is_own_visible_post = (col(Post.user_id) == member.id, filter_visible_posts(member))
    return union_all(
        select_common_columns(Place, "place", "place", col(Place.description)).where(
            col(Place.created_by) == member.id, is_active_place
        ),
        select_common_columns(Review, "review", "place", col(Review.text))
        .join(Place)
        .where(col(Review.user_id) == member.id, col(Review.status) == "visible", is_active_place),
        select_common_columns(Media, None, "place", col(Media.caption))
        .join(Place)
        .where(col(Media.user_id) == member.id, col(Media.status) == "visible", is_active_place),
        select_common_columns(Post, "post", "group", col(Post.text))
        .join(Group)
        .where(*is_own_visible_post),
        select_common_columns(Post, "post", "thread", col(Post.text))
        .join(Thread)
        .where(*is_own_visible_post, filter_visible_threads(member)),
        select_common_columns(Thread, "thread", "thread", col(Thread.text)).where(
            col(Thread.user_id) == member.id, filter_visible_threads(member)
        ),
    ).subquery()


def load_contribution_page(
    session: Session, member: User, kind: ContributionKind | None, cursor: str | None
) -> ContributionPage:
    contributions = build_contributions_subquery(member)
    statement = select(contributions)
    if kind is not None:
        statement = statement.where(contributions.c.kind == kind)
    sort_id: Any = contributions.c.sort_id
    statement = limit_to_page(statement, contributions.c.created_at, sort_id, cursor)
    rows, next_cursor = split_page(
        session.connection().execute(statement).all(), lambda row: (row.created_at, row.sort_id)
    )
    return ContributionPage(
        items=[Contribution.model_validate(row._mapping) for row in rows], next_cursor=next_cursor
    )


def count_contributions(session: Session, member: User) -> ContributionCounts:
    kind_column = build_contributions_subquery(member).c.kind
    statement = select(kind_column, func.count().label("row_count")).group_by(kind_column)
    rows = session.connection().execute(statement)
    return ContributionCounts.model_validate({row.kind: row.row_count for row in rows})
