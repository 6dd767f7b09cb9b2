"""Rules about the author of a piece of content, shared by every content type."""

from sqlalchemy import ColumnElement, exists, true
from sqlalchemy.orm import Mapped
from sqlmodel import col

from roadstead.auth.models import Block, User
from roadstead.auth.schemas import Author
from roadstead.errors import ForbiddenError

DELETED_AUTHOR = Author(id=None, display_name="Former sailor", boat_name=None, avatar_url=None)


def serialize_author(user: User | None) -> Author:
    return DELETED_AUTHOR if user is None else Author.model_validate(user)


def exclude_blocked_authors(
    author_id: Mapped[int | None], viewer: User | None
) -> ColumnElement[bool]:
    """Return a WHERE condition that drops rows whose author `viewer` has blocked."""
    if viewer is None:
        return true()
    return ~exists().where(col(Block.user_id) == viewer.id, col(Block.blocked_user_id) == author_id)


def can_moderate(user: User | None) -> bool:
    return user is not None and user.is_moderator and not user.is_suspended


def require_author_or_moderator(member: User, author_id: int | None) -> None:
    if member.id != author_id and not can_moderate(member):
        raise ForbiddenError("Only the author or a moderator may delete this item")
