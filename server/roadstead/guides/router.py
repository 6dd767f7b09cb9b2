from typing import Annotated

from fastapi import APIRouter, Path

from roadstead.auth.dependencies import Moderator
from roadstead.database import SessionDependency
from roadstead.guides import service
from roadstead.guides.schemas import GuideList, GuideResponse, GuideUpdate
from roadstead.idempotency.dependencies import Idempotency

router = APIRouter(prefix="/guides", tags=["guides"])

CountryCode = Annotated[str, Path(pattern="^[A-Za-z]{2}$")]


@router.get("")
def list_guides(session: SessionDependency) -> GuideList:
    """Every guide in full, by name, so that one request is enough for reading offline."""
    return GuideList(items=service.list_guides(session))


@router.get("/{country_code}")
def get_guide(session: SessionDependency, country_code: CountryCode) -> GuideResponse:
    return service.read_guide(session, country_code)


@router.put("/{country_code}")
def update_guide(
    session: SessionDependency,
    moderator: Moderator,
    idempotency: Idempotency,
    country_code: CountryCode,
    body: GuideUpdate,
) -> GuideResponse:
    """Answers 409 `edit_conflict` if `version` is no longer the guide's version."""
    return idempotency.store_response(service.edit_guide(session, country_code, body, moderator))
