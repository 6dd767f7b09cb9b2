"""The caller of a route, by level of access."""

from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roadstead.auth.models import User
from roadstead.auth.service import find_user_by_token
from roadstead.database import SessionDependency
from roadstead.errors import ForbiddenError, UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_viewer(session: SessionDependency, credentials: Credentials) -> User | None:
    if credentials is None:
        return None
    user = await run_in_threadpool(find_user_by_token, session, credentials.credentials)
    if user is None:
        raise UnauthorizedError("The bearer token is invalid or expired")
    return user


Viewer = Annotated[User | None, Depends(get_viewer)]


async def require_member(viewer: Viewer) -> User:
    if viewer is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return viewer


Member = Annotated[User, Depends(require_member)]


async def require_contributor(member: Member) -> User:
    if not member.is_email_verified:
        raise ForbiddenError("The account's email address is unverified", code="email_unverified")
    if member.is_suspended:
        raise ForbiddenError("The account is suspended", code="account_suspended")
    return member


Contributor = Annotated[User, Depends(require_contributor)]


async def require_moderator(contributor: Contributor) -> User:
    if not contributor.is_moderator:
        raise ForbiddenError("The route requires a moderator")
    return contributor


Moderator = Annotated[User, Depends(require_moderator)]
