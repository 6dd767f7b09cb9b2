"""What moderators read: the reported items and the log of actions."""

from collections import defaultdict

from sqlalchemy import ColumnElement, case, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import Session, and_, col, func, select

from roadstead.auth.authors import serialize_author
from roadstead.auth.models import User
from roadstead.forum.models import Thread
from roadstead.media.models import Media
from roadstead.moderation.items import ItemKey, load_items
from roadstead.moderation.models import ModerationAction, Report
from roadstead.moderation.schemas import (
    ModerationLog,
    ModerationLogEntry,
    ModerationQueue,
    QueuedReport,
    QueueItem,
)
from roadstead.pagination import limit_to_page, split_page
from roadstead.places.models import Place
from roadstead.posts.models import Post
from roadstead.reviews.models import Review

MAX_QUEUE_ITEMS = 50


def load_queue(session: Session) -> ModerationQueue:
    """Return the most reported items. Deciding on them brings the next ones forward."""
    rows = session.exec(
        select(col(Report.target_type), col(Report.target_id), func.count().over())
        .where(Report.state == "open", filter_existing_targets())
        .group_by(col(Report.target_type), col(Report.target_id))
        .order_by(func.count().desc(), func.min(Report.created_at))
        .limit(MAX_QUEUE_ITEMS)
    ).all()
    keys: list[ItemKey] = [(target_type, target_id) for target_type, target_id, _ in rows]
    items = load_items(session, keys)
    reports = load_open_reports(session, keys)
    return ModerationQueue(
        items=[QueueItem(**dict(items[key]), reports=reports[key]) for key in keys if key in items],
        total_count=rows[0][2] if rows else 0,
    )


def filter_existing_targets() -> ColumnElement[bool]:
    """An author can delete an item while its reports are open."""
    id_columns = {
        "place": Place.id,
        "review": Review.id,
        "media": Media.id,
        "post": Post.id,
        "thread": Thread.id,
    }
    # With EXISTS instead of a scalar subquery, the planner may hash every id of a table.
    existing_ids = {
        target_type: select(column).where(column == Report.target_id).scalar_subquery()
        for target_type, column in id_columns.items()
    }
    return case(existing_ids, value=Report.target_type).is_not(None)


def load_open_reports(session: Session, keys: list[ItemKey]) -> dict[ItemKey, list[QueuedReport]]:
    statement = (
        select(Report, User)
        .outerjoin(User)
        .where(Report.state == "open")
        .where(tuple_(col(Report.target_type), col(Report.target_id)).in_(keys))
        .order_by(col(Report.id))
    )
    reports: dict[ItemKey, list[QueuedReport]] = defaultdict(list)
    for report, reporter in session.exec(statement):
        reports[report.target_type, report.target_id].append(
            QueuedReport(
                id=report.id,
                reporter=serialize_author(reporter),
                reason=report.reason,
                created_at=report.created_at,
            )
        )
    return reports


def load_log(session: Session, cursor: str | None) -> ModerationLog:
    member = aliased(User)
    is_member_target = and_(
        ModerationAction.target_type == "user", member.id == ModerationAction.target_id
    )
    is_kept_place = and_(
        ModerationAction.action == "merge", Place.id == ModerationAction.related_id
    )
    statement = (
        select(ModerationAction, User, member, Place.name)
        .select_from(ModerationAction)
        .outerjoin(User, col(User.id) == ModerationAction.moderator_id)
        .outerjoin(member, is_member_target)
        .outerjoin(Place, is_kept_place)
    )
    statement = limit_to_page(
        statement, col(ModerationAction.created_at), col(ModerationAction.id), cursor
    )
    rows, next_cursor = split_page(
        session.exec(statement).all(), lambda row: (row[0].created_at, row[0].id)
    )
    items = load_items(session, ((entry.target_type, entry.target_id) for entry, *_ in rows))
    return ModerationLog(
        items=[
            ModerationLogEntry(
                id=entry.id,
                action=entry.action,
                moderator=None if entry.action == "auto_hide" else serialize_author(moderator),
                item=items.get((entry.target_type, entry.target_id)),
                member=serialize_author(user) if entry.target_type == "user" else None,
                related_id=entry.related_id,
                kept_place_name=kept_place_name,
                created_at=entry.created_at,
            )
            for entry, moderator, user, kept_place_name in rows
        ],
        next_cursor=next_cursor,
    )
