from datetime import datetime
from typing import Literal, get_args

from sqlalchemy import CheckConstraint, Text
from sqlmodel import Field, SQLModel

from roadstead.columns import define_choice_check, define_id, define_reference, define_timestamp

Landscape = Literal["coast", "islands", "tropics"]


class Group(SQLModel, table=True):
    __tablename__ = "groups"
    __table_args__ = (
        CheckConstraint("member_count >= 0", name="member_count"),
        define_choice_check("landscape", get_args(Landscape)),
    )

    id: int = define_id()
    slug: str = Field(unique=True)
    name: str
    region: str
    description: str
    landscape: Landscape = Field(sa_type=Text)
    sort_index: int
    member_count: int = 0


class Membership(SQLModel, table=True):
    __tablename__ = "memberships"

    group_id: int = define_reference("groups.id", "CASCADE", primary_key=True)
    user_id: int = define_reference("users.id", "CASCADE", primary_key=True, index=True)
    joined_at: datetime = define_timestamp()
