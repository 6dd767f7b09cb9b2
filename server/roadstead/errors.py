"""Typed errors and their translation to the `{code, message, fieldErrors}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import DataError, DBAPIError, OperationalError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from roadstead.database import OUTDATED_SCHEMA_MESSAGE, is_schema_outdated
from roadstead.schemas import ResponseSchema

logger = logging.getLogger(__name__)

RETRY_AFTER_UNAVAILABLE_SECONDS = 5
CONCURRENT_DELETION_MESSAGE = "A concurrent request deleted a row that this request uses"


class FieldError(ResponseSchema):
    field: str
    code: str
    message: str


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    field_errors: list[FieldError]
    details: dict[str, Any] | None


class ApiError(Exception):
    status_code = 500
    default_code = "internal_error"

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field: str | None = None,
        details: Mapping[str, Any] | None = None,
    ) -> None:
        """`field` is the camelCase name of the request field that caused the error."""
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.details = details
        self.field_errors = (
            [FieldError(field=field, code=self.code, message=message)] if field else []
        )
        self.headers: dict[str, str] = {}

    def build_response(self) -> JSONResponse:
        body = ErrorResponse(
            code=self.code,
            message=self.message,
            field_errors=self.field_errors,
            details=jsonable_encoder(self.details),
        )
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class UnauthorizedError(ApiError):
    status_code = 401
    default_code = "unauthorized"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message, code=code)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403
    default_code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    default_code = "invalid_input"


class RateLimitError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
    default_code = "unavailable"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message, code=code)
        self.headers["Retry-After"] = str(RETRY_AFTER_UNAVAILABLE_SECONDS)


class StorageUnavailableError(UnavailableError):
    default_code = "storage_unavailable"

    def __init__(self) -> None:
        super().__init__("The server's disk is full or not writable")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            FieldError(field=get_field_name(item["loc"]), code=item["type"], message=item["msg"])
            for item in error.errors()
        ]
        api_error = InvalidInputError(
            "; ".join(f"{item.field}: {item.message}" for item in field_errors)
        )
        api_error.field_errors = field_errors
        return api_error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports an upload that it cannot buffer on disk as a 400, which is not retried.
        if isinstance(error.__cause__, OSError):
            logger.error("Cannot buffer an upload in TMPDIR: %s", error.__cause__.strerror)
            return StorageUnavailableError().build_response()
        api_error = ApiError(error.detail, code=HTTPStatus(error.status_code).name.lower())
        api_error.status_code = error.status_code
        api_error.headers.update(error.headers or {})
        return api_error.build_response()

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: Request, error: DBAPIError) -> JSONResponse:
        return translate_database_error(error).build_response()

    @app.exception_handler(StaleDataError)
    async def handle_stale_row(_: Request, __: StaleDataError) -> JSONResponse:
        return ConflictError(CONCURRENT_DELETION_MESSAGE).build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return ApiError("Internal server error").build_response()


def get_field_name(location: tuple[int | str, ...]) -> str:
    """Return the top-level field of a location such as ("body", "services", 0)."""
    return location[1] if len(location) > 1 and isinstance(location[1], str) else str(location[0])


def translate_database_error(error: DBAPIError) -> ApiError:
    # Only the type is logged: PostgreSQL's message can quote an email address or a position.
    error_type = type(error.orig).__name__
    if isinstance(error, OperationalError) or error.connection_invalidated:
        logger.warning("Database unavailable: %s", error_type)
        return UnavailableError("The database is unavailable")
    if is_schema_outdated(error):
        logger.error("%s (%s)", OUTDATED_SCHEMA_MESSAGE, error_type)
        return UnavailableError(OUTDATED_SCHEMA_MESSAGE)
    if isinstance(error.orig, ForeignKeyViolation):
        return ConflictError(CONCURRENT_DELETION_MESSAGE)
    if isinstance(error, DataError):
        return InvalidInputError("A value contains a NUL character or is out of range")
    logger.error("Database error in statement: %s", error.statement, exc_info=error)
    return ApiError("Internal server error")
