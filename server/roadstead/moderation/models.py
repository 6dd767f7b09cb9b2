from datetime import datetime
from typing import Literal, get_args

from sqlalchemy import BigInteger, Index, Text, text
from sqlmodel import Field, SQLModel

from roadstead.columns import define_author, define_choice_check, define_id, define_timestamp

TargetType = Literal["place", "review", "media", "post", "thread"]
ActionType = Literal[
    "auto_hide", "hide", "restore", "dismiss", "merge", "revert", "suspend", "unsuspend"
]
ReportState = Literal["open", "resolved"]


class Report(SQLModel, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        define_choice_check("target_type", get_args(TargetType)),
        define_choice_check("state", get_args(ReportState)),
        Index(None, "target_type", "target_id"),
        Index(
            "uq_reports_open_per_member",
            "target_type",
            "target_id",
            "user_id",
            unique=True,
            postgresql_where=text("state = 'open'"),
        ),
    )

    id: int = define_id()
    target_type: TargetType = Field(sa_type=Text)
    target_id: int = Field(sa_type=BigInteger)
    user_id: int | None = define_author()
    reason: str
    state: ReportState = Field(default="open", sa_type=Text)
    created_at: datetime = define_timestamp()


class ModerationAction(SQLModel, table=True):
    """One line of the moderation log. It outlives its target, so it has no foreign key to it."""

    __tablename__ = "moderation_actions"
    __table_args__ = (
        define_choice_check("action", get_args(ActionType)),
        define_choice_check("target_type", [*get_args(TargetType), "user"]),
        Index(None, "created_at", "id"),
    )

    id: int = define_id()
    moderator_id: int | None = define_author()
    action: ActionType = Field(sa_type=Text)
    target_type: TargetType | Literal["user"] = Field(sa_type=Text)
    target_id: int = Field(sa_type=BigInteger)
    # The place that a merge kept, or the edit that a revert undid.
    related_id: int | None = Field(default=None, sa_type=BigInteger)
    created_at: datetime = define_timestamp()
