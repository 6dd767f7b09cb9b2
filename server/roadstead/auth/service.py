"""Accounts and session tokens."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from roadstead.auth.hashing import (
    get_dummy_password_hash,
    hash_password,
    hash_secret,
    verify_password,
)
from roadstead.auth.models import EmailCode, SessionToken, User
from roadstead.columns import get_current_time
from roadstead.errors import ConflictError, UnauthorizedError

TOKEN_LIFETIME = timedelta(days=365)


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email.lower())).first()


def find_user_by_token(session: Session, token: str) -> User | None:
    statement = (
        select(User)
        .join(SessionToken)
        .where(SessionToken.token_hash == hash_secret(token))
        .where(SessionToken.expires_at > get_current_time())
    )
    return session.exec(statement).first()


def create_user(session: Session, email: str, password: str, display_name: str) -> User:
    draft = User(email=email, password_hash=hash_password(password), display_name=display_name)
    statement = insert(User).values(draft.model_dump(exclude={"id"})).on_conflict_do_nothing()
    user = session.scalar(statement.returning(User))
    if user is None:
        raise ConflictError("email already has an account", code="email_taken", field="email")
    return user


def authenticate_user(session: Session, email: str, password: str) -> User:
    # The lock makes a concurrent password reset wait, so that it also revokes this sign-in's token.
    statement = select(User).where(User.email == email.lower()).with_for_update(read=True)
    user = session.exec(statement).first()
    is_match = verify_password(user.password_hash if user else get_dummy_password_hash(), password)
    if user is None or not is_match:
        raise UnauthorizedError("email or password is incorrect", code="invalid_credentials")
    return user


def reset_password(session: Session, user: User, password: str) -> None:
    """Set `password` and revoke every token. The reset code also proves the address."""
    user.password_hash = hash_password(password)
    user.is_email_verified = True
    session.exec(delete(SessionToken).where(col(SessionToken.user_id) == user.id))


def create_token(session: Session, user: User) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + TOKEN_LIFETIME
    session.add(SessionToken(token_hash=hash_secret(token), user_id=user.id, expires_at=expires_at))
    return token


def revoke_token(session: Session, token: str) -> None:
    session.exec(delete(SessionToken).where(col(SessionToken.token_hash) == hash_secret(token)))


def delete_expired_credentials(session: Session) -> None:
    now = get_current_time()
    session.exec(delete(SessionToken).where(col(SessionToken.expires_at) <= now))
    session.exec(delete(EmailCode).where(col(EmailCode.expires_at) <= now))
