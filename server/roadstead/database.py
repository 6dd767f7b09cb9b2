"""The connection pool and the transaction that spans a request."""

import sys
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated, Any, TypeVar

import anyio
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from psycopg import Cursor
from psycopg.errors import InsufficientPrivilege, UndefinedColumn, UndefinedTable
from psycopg.pq import Format
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlmodel import Session, create_engine

from roadstead.config import Settings

CONNECT_TIMEOUT_SECONDS = 5
OUTDATED_SCHEMA_MESSAGE = "The database schema is missing or outdated. Run: alembic upgrade head"

Result = TypeVar("Result")


class BinaryCursor(Cursor[Any]):
    """Requests rows in the binary format, which decodes twice as fast as text for places."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.format = Format.BINARY


class Database:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            max_overflow=2,  # For scheduled jobs, which bypass the semaphore.
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "cursor_factory": BinaryCursor,
                "options": "-c timezone=UTC -c jit=off",
                # A generic plan cannot tell a bay-sized bbox from a sea-sized one.
                "prepare_threshold": None,
            },
        )
        # Requests wait for a connection here, not in the thread pool. Otherwise they could
        # occupy every thread while the requests that hold connections need one to finish.
        self._connection_semaphore = anyio.Semaphore(settings.database_pool_size)

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Yield a session that commits on success and rolls back on an exception."""
        with Session(self.engine, expire_on_commit=False) as session:
            yield session
            session.commit()

    @asynccontextmanager
    async def begin_request_transaction(self) -> AsyncIterator[Session]:
        """Run `begin_transaction` without blocking the event loop."""
        async with (
            self._connection_semaphore,
            contextmanager_in_threadpool(self.begin_transaction()) as session,
        ):
            yield session

    async def run_transaction(self, operation: Callable[[Session], Result]) -> Result:
        """Run `operation` and its commit in one thread pool call. SessionDependency takes three."""

        def run_operation() -> Result:
            with self.begin_transaction() as session:
                return operation(session)

        async with self._connection_semaphore:
            return await run_in_threadpool(run_operation)


def is_schema_outdated(error: DBAPIError) -> bool:
    return isinstance(error.orig, UndefinedTable | UndefinedColumn)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """End a command with one line, for the errors that an operator can correct."""
    try:
        yield
    except DBAPIError as error:
        if is_schema_outdated(error):
            sys.exit(OUTDATED_SCHEMA_MESSAGE)
        if isinstance(error, OperationalError) or isinstance(error.orig, InsufficientPrivilege):
            sys.exit(f"Cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}")
        raise


async def get_database(request: Request) -> Database:
    database: Database = request.app.state.database
    return database


DatabaseDependency = Annotated[Database, Depends(get_database)]


async def get_session(database: DatabaseDependency) -> AsyncIterator[Session]:
    async with database.begin_request_transaction() as session:
        yield session


# The function scope commits before the response is sent, and releases the connection before a
# stream starts.
SessionDependency = Annotated[Session, Depends(get_session, scope="function")]
