from collections.abc import Sequence

from sqlmodel import Session, col, delete, func, select

from roadstead.auth.models import User
from roadstead.errors import InvalidInputError
from roadstead.favourites.models import Favourite
from roadstead.places.changes import record_place_change
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place

MAX_FAVOURITES = 1000


def list_favourites(session: Session, member: User) -> Sequence[tuple[Favourite, Place]]:
    statement = (
        select(Favourite, Place)
        .join(Place)
        .where(Favourite.user_id == member.id, Place.status == "active")
        .order_by(col(Favourite.added_at).desc())
    )
    return session.exec(statement).all()


def add_favourite(session: Session, member: User, place_id: int) -> tuple[Favourite, Place]:
    place = lock_place(session, place_id)
    if favourite := session.get(Favourite, (member.id, place.id)):
        return favourite, place
    favourite_count = session.exec(select(func.count()).where(Favourite.user_id == member.id)).one()
    if favourite_count >= MAX_FAVOURITES:
        raise InvalidInputError(
            f"A member may have at most {MAX_FAVOURITES} favourites", code="too_many_favourites"
        )
    favourite = Favourite(user_id=member.id, place_id=place.id)
    session.add(favourite)
    recount_favourites(session, place)
    return favourite, place


def remove_favourite(session: Session, member: User, place_id: int) -> None:
    place = lock_place(session, place_id, include_hidden=True)
    session.exec(
        delete(Favourite).where(
            col(Favourite.user_id) == member.id, col(Favourite.place_id) == place.id
        )
    )
    recount_favourites(session, place)


def recount_favourites(session: Session, place: Place) -> None:
    """Set `favourite_count` of a locked `place` from its rows."""
    statement = select(func.count()).where(Favourite.place_id == place.id)
    place.favourite_count = session.exec(statement).one()
    record_place_change(session, place)
