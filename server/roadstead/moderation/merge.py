"""Merges a duplicate place into another, which takes its content and its counts."""

from typing import Any

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, literal, select, update

from roadstead.errors import ConflictError
from roadstead.favourites.models import Favourite
from roadstead.favourites.service import recount_favourites
from roadstead.media.models import Media
from roadstead.media.service import recount_media
from roadstead.places.edits import EMPTY_VALUES, apply_edit
from roadstead.places.lookup import get_place, lock_place
from roadstead.places.models import Place
from roadstead.places.schemas import OptionalPlaceFields
from roadstead.reviews.models import Review
from roadstead.reviews.service import recount_reviews
from roadstead.statistics.models import DailyView
from roadstead.statistics.views import add_daily_views, recount_views


def lock_place_pair(session: Session, source_id: int, target_id: int) -> tuple[Place, Place]:
    """Lock both places in id order. The target may be an id that has itself been merged."""
    target_id = get_place(session, target_id).id
    places = {
        place_id: lock_place(session, place_id, include_hidden=True)
        for place_id in sorted({source_id, target_id})
    }
    source, target = places[source_id], places[target_id]
    if source.id != source_id:
        raise ConflictError(f"Place {source_id} is already merged", code="place_merged")
    if source.id == target.id:
        raise ConflictError(f"Place {source_id} would redirect to itself", code="merge_cycle")
    return source, target


def merge_places(session: Session, source: Place, target: Place, moderator_id: int) -> None:
    move_reviews(session, source, target)
    session.exec(update(Media).filter_by(place_id=source.id).values(place_id=target.id))
    move_favourites(session, source, target)
    move_views(session, source, target)
    apply_edit(session, target, get_missing_values(source, target), user_id=moderator_id)
    source.status = "merged"
    source.merged_into = target.id
    for place in (source, target):
        recount_reviews(session, place)
        recount_media(session, place)
        recount_favourites(session, place)
        recount_views(session, place)


def move_reviews(session: Session, source: Place, target: Place) -> None:
    """Move the reviews. Of one member's two reviews, only the newer remains."""
    reviews = session.exec(
        select(Review)
        .where(col(Review.place_id).in_([source.id, target.id]), col(Review.user_id).is_not(None))
        .order_by(col(Review.updated_at).desc())
    )
    author_ids = set()
    for review in reviews.all():
        if review.user_id in author_ids:
            session.delete(review)
        author_ids.add(review.user_id)
    session.exec(update(Review).filter_by(place_id=source.id).values(place_id=target.id))


def move_favourites(session: Session, source: Place, target: Place) -> None:
    moved_rows = select(Favourite.user_id, literal(target.id), Favourite.added_at).where(
        Favourite.place_id == source.id
    )
    statement = insert(Favourite).from_select(["user_id", "place_id", "added_at"], moved_rows)
    session.exec(statement.on_conflict_do_nothing())
    session.exec(delete(Favourite).filter_by(place_id=source.id))


def move_views(session: Session, source: Place, target: Place) -> None:
    for view in session.exec(select(DailyView).filter_by(place_id=source.id)).all():
        add_daily_views(session, target.id, view.day, view.count)
        session.delete(view)


def get_missing_values(source: Place, target: Place) -> dict[str, Any]:
    """Return the source's values for the fields that are empty in the target."""
    values = {
        name: getattr(source, name)
        for name in OptionalPlaceFields.model_fields
        if getattr(target, name) in EMPTY_VALUES
    }
    depth_min = values.get("depth_min_m", target.depth_min_m)
    depth_max = values.get("depth_max_m", target.depth_max_m)
    if depth_min is not None and depth_max is not None and depth_min > depth_max:
        return {name: value for name, value in values.items() if not name.startswith("depth_")}
    return values
