"""Answers a repeated `Idempotency-Key` with the first response, without running the route."""

from dataclasses import dataclass
from typing import Annotated, TypeVar

from fastapi import Depends, FastAPI, Header, Request, Response

from roadstead.auth.dependencies import Member
from roadstead.database import SessionDependency
from roadstead.errors import InvalidInputError
from roadstead.idempotency.models import IdempotencyRecord
from roadstead.idempotency.service import claim_key
from roadstead.schemas import ResponseSchema

ResponseT = TypeVar("ResponseT", bound=ResponseSchema)


class RepeatedKeyError(Exception):
    def __init__(self, response_json: str | None) -> None:
        self.response_json = response_json


@dataclass
class IdempotentWrite:
    record: IdempotencyRecord | None

    def store_response(self, response: ResponseT) -> ResponseT:
        if self.record is not None:
            self.record.response_json = response.model_dump_json()
        return response


def begin_idempotent_write(
    request: Request,
    session: SessionDependency,
    member: Member,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", min_length=1, max_length=100)
    ] = None,
) -> IdempotentWrite:
    if key is None:
        return IdempotentWrite(None)
    operation = request.scope["route"].name
    record, is_new = claim_key(session, member.id, key, operation)
    if is_new:
        return IdempotentWrite(record)
    if record.operation != operation:
        raise InvalidInputError(
            f"Idempotency-Key was already used for {record.operation}",
            code="idempotency_key_reused",
        )
    raise RepeatedKeyError(record.response_json)


Idempotency = Annotated[IdempotentWrite, Depends(begin_idempotent_write)]


def register_replay_handler(app: FastAPI) -> None:
    @app.exception_handler(RepeatedKeyError)
    async def replay_response(request: Request, error: RepeatedKeyError) -> Response:
        status_code = request.scope["route"].status_code or 200
        return Response(error.response_json, status_code, media_type="application/json")
