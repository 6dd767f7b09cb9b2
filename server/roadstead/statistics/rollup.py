"""The daily job that deletes the viewer hashes and moves the 30-day window of popularity."""

from sqlmodel import Session, col, delete, func, select

from roadstead.columns import get_current_time
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place
from roadstead.statistics.models import DailySalt, DailyView
from roadstead.statistics.views import get_first_recent_day, recount_views


def roll_up_views(session: Session) -> None:
    session.exec(delete(DailySalt).where(col(DailySalt.day) < get_current_time().date()))
    recent_total = (
        select(func.coalesce(func.sum(DailyView.count), 0))
        .where(DailyView.place_id == Place.id, DailyView.day >= get_first_recent_day())
        .scalar_subquery()
    )
    outdated_place_ids = select(Place.id).where(
        Place.recent_view_count > 0, Place.recent_view_count != recent_total
    )
    for place_id in session.exec(outdated_place_ids).all():
        recount_views(session, lock_place(session, place_id, include_hidden=True))
        # A commit per place releases its lock, so that the job never blocks members' writes.
        session.commit()
