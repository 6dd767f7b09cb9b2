from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from roadstead.auth.authors import can_moderate
from roadstead.auth.dependencies import Contributor, Viewer
from roadstead.database import DatabaseDependency, SessionDependency
from roadstead.idempotency.dependencies import Idempotency
from roadstead.pagination import CursorQuery
from roadstead.places.creation import create_place
from roadstead.places.edits import update_place
from roadstead.places.filters import PlaceQuery
from roadstead.places.history import read_edit_page
from roadstead.places.index.router import router as index_router
from roadstead.places.lookup import get_place
from roadstead.places.queries import read_place_list
from roadstead.places.rules import estimate_place_shelter, find_duplicate, locate_covered_position
from roadstead.places.schemas import (
    PlaceCreate,
    PlaceDetail,
    PlaceEditList,
    PlaceList,
    PlaceUpdate,
    PositionCheck,
    PositionQuery,
)
from roadstead.places.serialization import serialize_place, serialize_summary
from roadstead.schemas import Id

router = APIRouter(tags=["places"])
router.include_router(index_router)


@router.get("/places", response_model=PlaceList)
async def list_places(
    database: DatabaseDependency, query: Annotated[PlaceQuery, Query()]
) -> Response:
    """Return the 300 most popular matches, or with `q` the 30 best name matches."""
    place_list = await database.run_transaction(partial(read_place_list, query=query))
    return Response(to_json(place_list), media_type="application/json")


@router.get("/places/{place_id}")
def read_place(session: SessionDependency, viewer: Viewer, place_id: Id) -> PlaceDetail:
    """A merged place answers with its target."""
    return serialize_place(get_place(session, place_id, include_hidden=can_moderate(viewer)))


@router.post("/places", status_code=201)
def add_place(
    session: SessionDependency, member: Contributor, idempotency: Idempotency, request: PlaceCreate
) -> PlaceDetail:
    """A 409 `duplicate_place` has the existing place in `details.place`."""
    return idempotency.store_response(serialize_place(create_place(session, request, member.id)))


@router.patch("/places/{place_id}")
def edit_place(
    session: SessionDependency,
    member: Contributor,
    idempotency: Idempotency,
    place_id: Id,
    request: PlaceUpdate,
) -> PlaceDetail:
    """A 409 `edit_conflict` has `details.fields` and the current place in `details.place`."""
    place = update_place(session, place_id, request, member.id)
    return idempotency.store_response(serialize_place(place))


@router.get("/places/{place_id}/edits")
def list_place_edits(
    session: SessionDependency, viewer: Viewer, place_id: Id, cursor: CursorQuery = None
) -> PlaceEditList:
    place = get_place(session, place_id, include_hidden=can_moderate(viewer))
    return read_edit_page(session, place.id, cursor)


@router.get("/position-check")
def check_position(
    session: SessionDependency, query: Annotated[PositionQuery, Query()]
) -> PositionCheck:
    """Run the position checks of a new or moved place without saving it."""
    location = locate_covered_position(query.lat, query.lon)
    duplicate = find_duplicate(
        session, query.type, query.lat, query.lon, excluded_place_id=query.excluded_place_id
    )
    return PositionCheck.model_validate(
        {
            "country_code": location.country_code,
            "estimated_shelter_from": estimate_place_shelter(query.type, query.lat, query.lon),
            "duplicate": serialize_summary(duplicate) if duplicate else None,
        }
    )
