from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from roadstead.auth.models import Block, User
from roadstead.errors import InvalidInputError, NotFoundError


def list_blocked_users(session: Session, member: User) -> Sequence[User]:
    statement = (
        select(User)
        .join(Block, col(Block.blocked_user_id) == User.id)
        .where(Block.user_id == member.id)
        .order_by(col(Block.created_at).desc())
    )
    return session.exec(statement).all()


def add_block(session: Session, member: User, user_id: int) -> None:
    if user_id == member.id:
        raise InvalidInputError("user_id must not be the member's own id")
    if session.get(User, user_id) is None:
        raise NotFoundError(f"No user has id {user_id}")
    block = Block(user_id=member.id, blocked_user_id=user_id)
    session.exec(insert(Block).values(block.model_dump()).on_conflict_do_nothing())


def remove_block(session: Session, member: User, user_id: int) -> None:
    session.exec(delete(Block).filter_by(user_id=member.id, blocked_user_id=user_id))
