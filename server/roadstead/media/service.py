"""Writes photos, notes and warnings, and keeps each place's summary equal to its rows."""

from datetime import timedelta

from sqlmodel import Session, col, func, select

from roadstead.auth.authors import require_author_or_moderator
from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.errors import InvalidInputError, NotFoundError
from roadstead.media.images import process_image
from roadstead.media.models import Media, WarningAnswer
from roadstead.media.queries import select_visible_media
from roadstead.media.schemas import MediaForm, WarningAnswerRequest
from roadstead.media.store import ImageStore
from roadstead.places.changes import record_place_change
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place
from roadstead.rate_limits.service import RateLimit, count_attempt

MEDIA_PER_MEMBER = RateLimit("media_per_member", 300, timedelta(hours=1))


def add_media(session: Session, store: ImageStore, author: User, form: MediaForm) -> Media:
    _check_required_fields(form)
    count_attempt(session, MEDIA_PER_MEMBER, str(author.id))
    # The image is processed before the place is locked, so other writers do not wait for it.
    storage_key = store.save_image(process_image(form.file.file)) if form.file else None
    place = lock_place(session, form.place_id)
    media = Media(
        place_id=place.id,
        user_id=author.id,
        kind=form.kind,
        storage_key=storage_key,
        caption=form.caption,
        warning_category=form.warning_category if form.kind == "warning" else None,
    )
    session.add(media)
    recount_media(session, place)
    return media


def remove_media(session: Session, store: ImageStore, media_id: int, member: User) -> None:
    media, place = lock_media(session, media_id)
    require_author_or_moderator(member, media.user_id)
    session.delete(media)
    if media.storage_key is not None:
        store.release_image(media.storage_key)
    recount_media(session, place)


def record_warning_answer(
    session: Session, media_id: int, member: User, request: WarningAnswerRequest
) -> None:
    """Replace `member`'s answer. An answer never changes the warning or its place."""
    media, place = lock_media(session, media_id)
    if media.kind != "warning" or media.status != "visible" or place.status != "active":
        raise NotFoundError(f"No warning has id {media_id}", code="media_not_found")
    now = get_current_time()
    # A device clock can be wrong in either direction.
    answered_at = max(media.created_at, min(request.answered_at or now, now))
    session.merge(
        WarningAnswer(
            media_id=media.id,
            user_id=member.id,
            is_still_there=request.is_still_there,
            answered_at=answered_at,
        )
    )


def lock_media(session: Session, media_id: int) -> tuple[Media, Place]:
    """Lock the item's place, then read the item, whether or not either is hidden."""
    place_id = session.exec(select(Media.place_id).where(Media.id == media_id)).first()
    if place_id is not None:
        place = lock_place(session, place_id, include_hidden=True)
        if media := session.get(Media, media_id, populate_existing=True):
            return media, place
    raise NotFoundError(f"No media item has id {media_id}", code="media_not_found")


def recount_media(session: Session, place: Place) -> None:
    """Recompute the warning summary and the cover photo of a locked `place` from its rows."""
    visible_media = select_visible_media(None).where(Media.place_id == place.id)
    warnings = visible_media.where(Media.kind == "warning").subquery()
    warning_count, prohibition_count = session.exec(
        select(func.count(), func.count().filter(warnings.c.warning_category == "prohibition"))
    ).one()
    newest_photo = session.exec(
        visible_media.where(Media.kind == "photo")
        .order_by(col(Media.created_at).desc(), col(Media.id).desc())
        .limit(1)
    ).first()
    place.warning_count = warning_count
    place.has_prohibition = prohibition_count > 0
    place.cover_photo_key = newest_photo.storage_key if newest_photo else None
    record_place_change(session, place)


def _check_required_fields(form: MediaForm) -> None:
    if form.kind == "photo" and form.file is None:
        raise InvalidInputError("file is required for a photo", field="file")
    if form.kind != "photo" and not form.caption:
        raise InvalidInputError(f"caption is required for a {form.kind}", field="caption")
    if form.kind == "warning" and form.warning_category is None:
        raise InvalidInputError(
            "warningCategory is required for a warning", field="warningCategory"
        )
