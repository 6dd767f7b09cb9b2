"""Finds the place that an id refers to, following merges."""

from sqlmodel import Session

from roadstead.errors import NotFoundError
from roadstead.places.models import Place


def get_place(session: Session, place_id: int, *, include_hidden: bool = False) -> Place:
    return resolve_place(session, place_id, include_hidden=include_hidden, is_locking=False)


def lock_place(session: Session, place_id: int, *, include_hidden: bool = False) -> Place:
    """Return the place with its row locked. Call it before changing the place or its content."""
    return resolve_place(session, place_id, include_hidden=include_hidden, is_locking=True)


def resolve_place(
    session: Session, place_id: int, *, include_hidden: bool, is_locking: bool
) -> Place:
    lock = {"key_share": True} if is_locking else None  # FOR NO KEY UPDATE
    place = session.get(Place, place_id, with_for_update=lock, populate_existing=is_locking)
    while place is not None and place.merged_into is not None:
        place = session.get(
            Place, place.merged_into, with_for_update=lock, populate_existing=is_locking
        )
    if place is None or (place.status == "hidden" and not include_hidden):
        raise NotFoundError(f"No place has id {place_id}", code="place_not_found")
    return place
