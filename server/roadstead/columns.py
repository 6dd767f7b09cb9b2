"""Column definitions shared by the tables."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Any, Literal

from sqlalchemy import BigInteger, CheckConstraint, Identity, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

ContentStatus = Literal["visible", "hidden"]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def define_id() -> Any:
    """Define a primary key that the database assigns at flush."""
    return Field(default=None, primary_key=True, sa_type=BigInteger, sa_column_args=[Identity()])


def define_reference(
    target: str, ondelete: Literal["CASCADE", "SET NULL", "RESTRICT"], **options: Any
) -> Any:
    """Define a foreign key to `target`, given as "table.column"."""
    return Field(foreign_key=target, ondelete=ondelete, sa_type=BigInteger, **options)


def define_author() -> Any:
    """Define a reference to a user that becomes NULL when the account is deleted."""
    return define_reference("users.id", "SET NULL", default=None, index=True)


def define_timestamp() -> Any:
    return Field(default_factory=get_current_time)


def define_text_array() -> Any:
    return Field(default_factory=list, sa_type=ARRAY(Text))


def define_choice_check(column_name: str, values: Iterable[str]) -> CheckConstraint:
    choices = ", ".join(f"'{value}'" for value in values)
    return CheckConstraint(f"{column_name} IN ({choices})", name=column_name)
