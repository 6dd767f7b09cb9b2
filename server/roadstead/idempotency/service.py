"""Stores each idempotency key with its response, in the transaction of the write."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from roadstead.columns import get_current_time
from roadstead.idempotency.models import IdempotencyRecord

KEY_LIFETIME = timedelta(days=365)


def claim_key(
    session: Session, user_id: int, key: str, operation: str
) -> tuple[IdempotencyRecord, bool]:
    """Return the record of `key` and whether this call created it.

    A concurrent request with the same key blocks on the insert until the first one ends.
    """
    statement = (
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key, operation=operation, created_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if record := session.scalar(statement):
        return record, True
    return session.get_one(IdempotencyRecord, (user_id, key)), False


def delete_expired_keys(session: Session) -> None:
    is_expired = col(IdempotencyRecord.created_at) < get_current_time() - KEY_LIFETIME
    session.exec(delete(IdempotencyRecord).where(is_expired))
