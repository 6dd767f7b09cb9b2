"""Fixed-window rate limits, stored as rows so that they hold across workers."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, delete

from roadstead.columns import get_current_time
from roadstead.errors import RateLimitError
from roadstead.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def hash_key(self, subject: str) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


def count_attempt(session: Session, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, and raise RateLimitError if it exceeds `limit`."""
    now = get_current_time()
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=limit.hash_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(col(RateLimitCounter.attempt_count), col(RateLimitCounter.expires_at))
    )
    attempt_count, expires_at = session.exec(statement).one()
    if attempt_count > limit.max_attempts:
        raise RateLimitError(
            f"Rate limit {limit.name} allows {limit.max_attempts} attempts in {limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


def reset_attempts(session: Session, limit: RateLimit, subject: str) -> None:
    key_hash = limit.hash_key(subject)
    session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key_hash) == key_hash))


def delete_expired_counters(session: Session) -> None:
    is_expired = col(RateLimitCounter.expires_at) <= get_current_time()
    session.exec(delete(RateLimitCounter).where(is_expired))
