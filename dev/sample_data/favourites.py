"""Sample favourites."""

from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.config import Settings
from roadstead.favourites.service import add_favourite
from sample_data.places import list_sample_places

# For each member, the indexes of their favourites in `list_sample_places`.
PLACE_INDEXES_BY_MEMBER = [
    [0, 1, 2, 5, 9, 13],
    [0, 1, 4, 12],
    [0, 3, 5, 8],
    [0, 1, 12, 13, 14],
    [0, 5, 11],
    [1, 12],
]


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    places = list_sample_places(session)
    for member, place_indexes in zip(members, PLACE_INDEXES_BY_MEMBER, strict=True):
        for index in place_indexes:
            add_favourite(session, member, places[index].id)
