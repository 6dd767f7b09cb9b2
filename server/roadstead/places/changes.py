"""Keeps everything derived from a place consistent with it."""

from sqlalchemy import Float, cast
from sqlalchemy.dialects.postgresql import array
from sqlmodel import Session, col, func, update

from roadstead.events import publish_event
from roadstead.places.index.versions import mark_cells_changed, update_indexed_row
from roadstead.places.models import Place
from roadstead.places.scores import POPULARITY_BUCKET_THRESHOLDS
from roadstead.places.search_text import normalize_search_text


def get_statistics_topic(user_id: int) -> str:
    return f"statistics:{user_id}"


def record_place_change(session: Session, place: Place) -> None:
    """Call after changing any field or count of a locked or newly flushed `place`."""
    place.popularity = compute_popularity(place)
    place.search_name = normalize_search_text(place.name)
    update_indexed_row(session, place)
    if place.created_by is not None:
        topic = get_statistics_topic(place.created_by)
        publish_event(session, topic, "changed", {"placeId": str(place.id)})


def compute_popularity(place: Place | type[Place]) -> float:
    """Given the Place class instead of an instance, return the formula as a SQL expression."""
    return place.favourite_count * 3 + place.review_count * 2 + place.recent_view_count / 10


def refresh_popularity(session: Session) -> None:
    """Recompute every popularity after a bulk UPDATE of `recent_view_count`."""
    old_popularity = col(Place.popularity)
    new_popularity = cast(compute_popularity(Place), Float)
    thresholds = array([cast(threshold, Float) for threshold in POPULARITY_BUCKET_THRESHOLDS])
    has_new_bucket = func.width_bucket(old_popularity, thresholds) != func.width_bucket(
        new_popularity, thresholds
    )
    cell_keys = session.exec(
        update(Place)
        .where(has_new_bucket)
        .values(popularity=new_popularity, index_row_hash=None)
        .returning(col(Place.index_cell_key))
    ).scalars()
    mark_cells_changed(session, cell_keys)
    session.exec(
        update(Place).where(old_popularity != new_popularity).values(popularity=new_popularity)
    )
