from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import Member
from roadstead.database import SessionDependency
from roadstead.favourites import service
from roadstead.favourites.models import Favourite
from roadstead.favourites.schemas import FavouriteCreate, FavouriteList, FavouriteResponse
from roadstead.idempotency.dependencies import Idempotency
from roadstead.places.models import Place
from roadstead.places.serialization import serialize_summary
from roadstead.schemas import Id

router = APIRouter(tags=["favourites"])


def serialize_favourite(favourite: Favourite, place: Place) -> FavouriteResponse:
    return FavouriteResponse(
        place_id=place.id, added_at=favourite.added_at, place=serialize_summary(place)
    )


@router.get("/favourites")
def list_favourites(session: SessionDependency, member: Member) -> FavouriteList:
    rows = service.list_favourites(session, member)
    return FavouriteList(items=[serialize_favourite(*row) for row in rows])


@router.post("/favourites", status_code=201)
def add_favourite(
    body: FavouriteCreate, session: SessionDependency, member: Member, idempotency: Idempotency
) -> FavouriteResponse:
    favourite, place = service.add_favourite(session, member, body.place_id)
    return idempotency.store_response(serialize_favourite(favourite, place))


@router.delete("/favourites", status_code=204)
def remove_favourite(
    place_id: Annotated[Id, Query(alias="placeId")],
    session: SessionDependency,
    member: Member,
    _: Idempotency,
) -> None:
    service.remove_favourite(session, member, place_id)
