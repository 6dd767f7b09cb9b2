from fastapi import APIRouter, UploadFile

from roadstead.auth.dependencies import Contributor, Member
from roadstead.auth.hashing import verify_password
from roadstead.auth.router import PASSWORDS_PER_EMAIL, enforce_rate_limit
from roadstead.auth.schemas import Account
from roadstead.config import SettingsDependency
from roadstead.database import SessionDependency
from roadstead.errors import InvalidInputError
from roadstead.media.dependencies import (
    MAX_UPLOAD_BODY_BYTES,
    UPLOAD_CONCURRENCY_LIMIT,
    ImageStoreDependency,
)
from roadstead.media.images import process_image
from roadstead.pagination import CursorQuery
from roadstead.profile import service
from roadstead.profile.contributions import count_contributions, load_contribution_page
from roadstead.profile.schemas import (
    AccountDeletion,
    Contact,
    ContributionCounts,
    ContributionKind,
    ContributionPage,
    ProfileUpdate,
)

router = APIRouter(tags=["profile"])

AVATAR_EDGE_PX = 512
AVATAR_THUMBNAIL_EDGE_PX = 128


@router.patch("/me")
def update_profile(body: ProfileUpdate, session: SessionDependency, member: Member) -> Account:
    return Account.model_validate(service.apply_profile_update(session, member, body))


@router.delete("/me", status_code=204)
def delete_account(
    body: AccountDeletion, session: SessionDependency, store: ImageStoreDependency, member: Member
) -> None:
    """Delete the account. Its content stays, attributed to "Former sailor"."""
    # Shares the sign-in counter, so that this route allows no additional guesses.
    enforce_rate_limit(session, PASSWORDS_PER_EMAIL, member.email)
    if not verify_password(member.password_hash, body.password):
        raise InvalidInputError("password is incorrect", code="wrong_password", field="password")
    service.remove_account(session, store, member)


@router.put(
    "/me/avatar", max_body_size=MAX_UPLOAD_BODY_BYTES, dependencies=[UPLOAD_CONCURRENCY_LIMIT]
)
def upload_avatar(
    file: UploadFile, session: SessionDependency, store: ImageStoreDependency, member: Contributor
) -> Account:
    """`file` is a JPEG or HEIC of at most 10 MB."""
    image = process_image(
        file.file, edge_px=AVATAR_EDGE_PX, thumbnail_edge_px=AVATAR_THUMBNAIL_EDGE_PX
    )
    return Account.model_validate(service.replace_avatar(session, store, member, image))


@router.delete("/me/avatar")
def delete_avatar(
    session: SessionDependency, store: ImageStoreDependency, member: Member
) -> Account:
    return Account.model_validate(service.replace_avatar(session, store, member, None))


@router.get("/me/contributions")
def list_contributions(
    session: SessionDependency,
    member: Member,
    kind: ContributionKind | None = None,
    cursor: CursorQuery = None,
) -> ContributionPage:
    """Newest first. Omits hidden items and the items of a hidden place or thread."""
    return load_contribution_page(session, member, kind, cursor)


@router.get("/me/contributions/counts")
def get_contribution_counts(session: SessionDependency, member: Member) -> ContributionCounts:
    return count_contributions(session, member)


@router.get("/contact")
async def get_contact(settings: SettingsDependency) -> Contact:
    return Contact(email=settings.contact_email or None)
