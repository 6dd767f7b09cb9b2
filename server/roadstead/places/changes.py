"""Keeps everything derived from a place consistent with it."""

from sqlmodel import Session

from roadstead.events import publish_event
from roadstead.places.index.versions import update_indexed_row
from roadstead.places.models import Place
from roadstead.places.search_text import normalize_search_text


def get_statistics_topic(user_id: int) -> str:
    return f"statistics:{user_id}"


def record_place_change(session: Session, place: Place) -> None:
    """Call after changing any field or count of a locked or newly flushed `place`."""
    place.popularity = (
        place.favourite_count * 3 + place.review_count * 2 + place.recent_view_count / 10
    )
    place.search_name = normalize_search_text(place.name)
    update_indexed_row(session, place)
    if place.created_by is not None:
        topic = get_statistics_topic(place.created_by)
        publish_event(session, topic, "changed", {"placeId": str(place.id)})
