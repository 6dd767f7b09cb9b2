"""Keyset pagination over a (timestamp, id) order, which new rows cannot shift."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, TypeVar

from fastapi import Query
from sqlalchemy import SQLColumnExpression, literal, tuple_
from sqlalchemy.orm import Mapped
from sqlalchemy.sql import Select

PAGE_SIZE = 20
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

CursorQuery = Annotated[
    str | None,
    Query(pattern=r"^[0-9]{1,17}_[0-9]{1,18}$", description="The previous page's `nextCursor`"),
]


def limit_to_page(
    statement: SelectT,
    time_column: SQLColumnExpression[datetime],
    id_column: Mapped[int],
    cursor: str | None,
    *,
    is_newest_first: bool = True,
) -> SelectT:
    """Select the page after `cursor`, plus one row that shows whether another page follows."""
    if cursor is not None:
        microseconds, row_id = map(int, cursor.split("_"))
        key = tuple_(time_column, id_column)
        boundary = tuple_(literal(EPOCH + microseconds * MICROSECOND), literal(row_id))
        statement = statement.where(key < boundary if is_newest_first else key > boundary)
    order = (time_column.desc(), id_column.desc()) if is_newest_first else (time_column, id_column)
    return statement.order_by(*order).limit(PAGE_SIZE + 1)


def split_page(
    rows: Sequence[RowT], get_key: Callable[[RowT], tuple[datetime, int]]
) -> tuple[Sequence[RowT], str | None]:
    """Return the page's rows and the next cursor, from the result of `limit_to_page`."""
    if len(rows) <= PAGE_SIZE:
        return rows, None
    time, row_id = get_key(rows[PAGE_SIZE - 1])
    return rows[:PAGE_SIZE], f"{(time - EPOCH) // MICROSECOND}_{row_id}"
