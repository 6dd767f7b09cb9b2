from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from roadstead.database import SessionDependency
from roadstead.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDependency) -> Health:
    """Answer 503 while the database is unreachable."""
    session.exec(select(1))
    return Health(status="ok")
