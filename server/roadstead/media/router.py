import pathlib
from typing import Annotated, Any

from fastapi import APIRouter, Form, Path, Response
from sqlmodel import Session

from roadstead.auth.authors import can_moderate
from roadstead.auth.dependencies import Contributor, Member, Viewer
from roadstead.auth.models import User
from roadstead.config import SettingsDependency
from roadstead.database import SessionDependency
from roadstead.errors import NotFoundError
from roadstead.idempotency.dependencies import Idempotency
from roadstead.media.dependencies import (
    MAX_UPLOAD_BODY_BYTES,
    UPLOAD_CONCURRENCY_LIMIT,
    ImageStoreDependency,
    create_upload_semaphore,
)
from roadstead.media.models import MediaKind
from roadstead.media.queries import (
    is_image_public,
    load_media_pages,
    load_place_media,
    load_warning_answers,
    serialize_media,
)
from roadstead.media.schemas import (
    MediaForm,
    MediaPage,
    MediaResponse,
    PlaceMedia,
    WarningAnswerRequest,
    WarningAnswers,
)
from roadstead.media.service import add_media, record_warning_answer, remove_media
from roadstead.media.store import KEY_PATTERN, get_image_path
from roadstead.pagination import CursorQuery
from roadstead.places.lookup import get_place
from roadstead.schemas import Id

# Private, so that no shared cache serves a photo after it is hidden.
IMAGE_CACHE_CONTROL = "private, max-age=2592000, immutable"
JPEG_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
}

# OpenAPI allows one parameter name per path template, so GET and DELETE share `reference`.
StorageKey = Annotated[str, Path(alias="reference", pattern=KEY_PATTERN, description="Storage key")]
MediaId = Annotated[Id, Path(alias="reference", description="Id of the photo, note or warning")]

router = APIRouter(tags=["media"], lifespan=create_upload_semaphore)


@router.get("/places/{place_id}/media")
def get_place_media(place_id: Id, session: SessionDependency, viewer: Viewer) -> PlaceMedia:
    """Return the first 20 warnings, notes and photos of the place."""
    place = get_place(session, place_id)
    return load_place_media(session, [place.id], viewer)[place.id]


@router.get("/places/{place_id}/media/{kind}")
def list_media(
    place_id: Id,
    kind: MediaKind,
    session: SessionDependency,
    viewer: Viewer,
    cursor: CursorQuery = None,
) -> MediaPage:
    place = get_place(session, place_id)
    return load_media_pages(session, [place.id], [kind], viewer, cursor)[place.id, kind]


@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_UPLOAD_BODY_BYTES,
    dependencies=[UPLOAD_CONCURRENCY_LIMIT],
)
def create_media(
    form: Annotated[MediaForm, Form(media_type="multipart/form-data")],
    session: SessionDependency,
    store: ImageStoreDependency,
    member: Contributor,
    idempotency: Idempotency,
) -> MediaResponse:
    """Add a photo, or a note or warning with an optional photo."""
    media = add_media(session, store, member, form)
    return idempotency.store_response(serialize_media(media, member))


@router.delete("/media/{reference}", status_code=204)
def delete_media(
    media_id: MediaId,
    session: SessionDependency,
    store: ImageStoreDependency,
    member: Member,
    _idempotency: Idempotency,
) -> None:
    """Delete a photo, note or warning as its author or as a moderator."""
    remove_media(session, store, media_id, member)


@router.put("/warnings/{media_id}/answer")
def answer_warning(
    media_id: Id,
    body: WarningAnswerRequest,
    session: SessionDependency,
    member: Contributor,
    idempotency: Idempotency,
) -> WarningAnswers:
    """Record whether the warning still applies, replacing the member's earlier answer."""
    record_warning_answer(session, media_id, member, body)
    session.flush()
    return idempotency.store_response(load_warning_answers(session, [media_id], member)[media_id])


@router.get("/media/{reference}", response_class=Response, responses=JPEG_RESPONSES)
def get_image(
    key: StorageKey, session: SessionDependency, settings: SettingsDependency, viewer: Viewer
) -> Response:
    """Return a photo or an avatar. A hidden photo needs a moderator's token."""
    path = get_image_path(settings.media_directory, key, is_thumbnail=False)
    return build_image_response(session, key, path, viewer)


@router.get("/media/{reference}/thumbnail", response_class=Response, responses=JPEG_RESPONSES)
def get_thumbnail(
    key: StorageKey, session: SessionDependency, settings: SettingsDependency, viewer: Viewer
) -> Response:
    path = get_image_path(settings.media_directory, key, is_thumbnail=True)
    return build_image_response(session, key, path, viewer)


def build_image_response(
    session: Session, key: str, path: pathlib.Path, viewer: User | None
) -> Response:
    not_found_error = NotFoundError(f"No image has key {key}", code="media_not_found")
    is_public = is_image_public(session, key)
    if not (is_public or can_moderate(viewer)):
        raise not_found_error
    try:
        # Read now: a concurrent deletion can remove the file before the response is sent.
        content = path.read_bytes()
    except FileNotFoundError:
        raise not_found_error from None
    headers = {
        "Cache-Control": IMAGE_CACHE_CONTROL if is_public else "no-store",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type="image/jpeg", headers=headers)
