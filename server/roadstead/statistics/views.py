"""Counts each viewer of a place once per UTC day, without keeping a browsing history."""

import hmac
import secrets
from datetime import date, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from roadstead.columns import get_current_time
from roadstead.places.changes import record_place_change
from roadstead.places.models import Place
from roadstead.statistics.models import CountedView, DailySalt, DailyView

RECENT_DAY_COUNT = 30


def get_first_recent_day() -> date:
    return get_current_time().date() - timedelta(days=RECENT_DAY_COUNT - 1)


def count_view(session: Session, place: Place, viewer_key: str) -> None:
    """Count a view of a locked `place`, unless `viewer_key` has already viewed it today."""
    today = get_current_time().date()
    salt = get_daily_salt(session, today)
    view_hash = hmac.new(salt.encode(), f"{place.id}:{viewer_key}".encode(), "sha256").hexdigest()
    statement = insert(CountedView).values(day=today, view_hash=view_hash).on_conflict_do_nothing()
    if session.exec(statement.returning(col(CountedView.day))).first():
        add_daily_views(session, place.id, today, 1)
        recount_views(session, place)


def get_daily_salt(session: Session, day: date) -> str:
    statement = insert(DailySalt).values(day=day, salt=secrets.token_hex())
    session.exec(statement.on_conflict_do_nothing())
    return session.get_one(DailySalt, day).salt


def add_daily_views(session: Session, place_id: int, day: date, view_count: int) -> None:
    session.exec(
        insert(DailyView)
        .values(place_id=place_id, day=day, count=view_count)
        .on_conflict_do_update(
            index_elements=["place_id", "day"], set_={"count": DailyView.count + view_count}
        )
    )


def recount_views(session: Session, place: Place) -> None:
    """Set the view counts of a locked `place` from its daily rows."""
    total = func.sum(DailyView.count)
    recent_total = total.filter(col(DailyView.day) >= get_first_recent_day())
    statement = select(func.coalesce(total, 0), func.coalesce(recent_total, 0))
    place.view_count, place.recent_view_count = session.exec(
        statement.where(DailyView.place_id == place.id)
    ).one()
    record_place_change(session, place)
