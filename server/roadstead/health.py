from typing import Literal

from fastapi import APIRouter, Request
from sqlmodel import select

from roadstead.database import SessionDependency
from roadstead.places.models import Place
from roadstead.schemas import ResponseSchema
from roadstead.weather.dependencies import get_forecast_store
from roadstead.weather.schemas import NewestRun
from roadstead.weather.service import describe_newest_run

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]
    forecast: NewestRun | None


@router.get("/health")
def get_health(session: SessionDependency, request: Request) -> Health:
    """Answer 503 while the database is unreachable or has no tables."""
    session.exec(select(Place.id).limit(0))
    return Health(status="ok", forecast=describe_newest_run(get_forecast_store(request).runs))
