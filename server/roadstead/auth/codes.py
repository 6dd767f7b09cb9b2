"""Six-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from roadstead.auth.hashing import hash_secret
from roadstead.auth.models import CodePurpose, EmailCode, User
from roadstead.columns import get_current_time

CODE_LIFETIME_MINUTES = 30
MAX_CODE_ATTEMPTS = 5


def create_code(session: Session, user: User, purpose: CodePurpose) -> str:
    """Return a new code, which replaces the user's earlier code for `purpose`."""
    code = f"{secrets.randbelow(10**6):06d}"
    values = {
        "code_hash": hash_secret(code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = insert(EmailCode).values(user_id=user.id, purpose=purpose, **values)
    session.exec(
        statement.on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


def consume_code(session: Session, user: User, purpose: CodePurpose, code: str) -> bool:
    """Delete the stored code and return True if `code` matches it. Otherwise count an attempt."""
    stored = session.get(EmailCode, (user.id, purpose), with_for_update=True)
    if stored is None or stored.expires_at <= get_current_time():
        return False
    stored.attempt_count += 1
    is_match = secrets.compare_digest(stored.code_hash, hash_secret(code))
    if is_match or stored.attempt_count >= MAX_CODE_ATTEMPTS:
        session.delete(stored)
    return is_match
