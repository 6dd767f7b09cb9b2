from datetime import datetime
from typing import Literal, get_args

from sqlalchemy import CheckConstraint, Text
from sqlmodel import Field, SQLModel

from roadstead.columns import define_choice_check, define_id, define_reference, define_timestamp

CodePurpose = Literal["verify", "reset"]


class User(SQLModel, table=True):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(display_name) BETWEEN 2 AND 40", name="display_name"),
    )

    id: int = define_id()
    email: str = Field(unique=True)
    password_hash: str
    display_name: str
    boat_name: str | None = None
    home_port: str | None = None
    avatar_key: str | None = Field(default=None, unique=True)
    is_email_verified: bool = False
    is_moderator: bool = False
    is_suspended: bool = False
    created_at: datetime = define_timestamp()

    @property
    def avatar_url(self) -> str | None:
        return f"/media/{self.avatar_key}" if self.avatar_key else None


class SessionToken(SQLModel, table=True):
    __tablename__ = "session_tokens"

    token_hash: str = Field(primary_key=True)
    user_id: int = define_reference("users.id", "CASCADE", index=True)
    expires_at: datetime


class EmailCode(SQLModel, table=True):
    __tablename__ = "email_codes"
    __table_args__ = (define_choice_check("purpose", get_args(CodePurpose)),)

    user_id: int = define_reference("users.id", "CASCADE", primary_key=True)
    purpose: CodePurpose = Field(primary_key=True, sa_type=Text)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class Block(SQLModel, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("user_id <> blocked_user_id", name="other_user"),)

    user_id: int = define_reference("users.id", "CASCADE", primary_key=True)
    blocked_user_id: int = define_reference("users.id", "CASCADE", primary_key=True, index=True)
    created_at: datetime = define_timestamp()
