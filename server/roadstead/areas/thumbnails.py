"""Chooses and reads the thumbnails that a phone stores with a place."""

from base64 import b64encode
from collections.abc import Iterable, Sequence
from contextlib import suppress
from pathlib import Path

from sqlalchemy import true
from sqlmodel import Session, col, select

from roadstead.areas.schemas import Thumbnail
from roadstead.auth.models import User
from roadstead.media.models import Media
from roadstead.media.queries import select_visible_media
from roadstead.media.store import get_image_path
from roadstead.places.models import Place

MAX_THUMBNAILS_PER_PLACE = 8


def load_thumbnail_keys(
    session: Session, place_ids: Sequence[int], viewer: User | None
) -> dict[int, list[str]]:
    """Return for each place its cover, then the photos of its warnings, then the newest others."""
    media_rows = (
        select_visible_media(viewer)
        .where(Media.place_id == Place.id, col(Media.storage_key).is_not(None))
        .order_by(
            col(Media.storage_key).is_distinct_from(Place.cover_photo_key),
            col(Media.kind) != "warning",
            col(Media.created_at).desc(),
        )
        .limit(MAX_THUMBNAILS_PER_PLACE)
        .lateral()
    )
    statement = (
        select(col(Place.id), media_rows.c.storage_key)
        .select_from(Place)
        .join(media_rows, true())
        .where(col(Place.id).in_(place_ids))
    )
    keys_by_place: dict[int, list[str]] = {place_id: [] for place_id in place_ids}
    for place_id, key in session.exec(statement):
        keys_by_place[place_id].append(key)
    return keys_by_place


def sum_thumbnail_bytes(keys: Iterable[str], media_directory: Path) -> int:
    byte_count = 0
    for key in keys:
        with suppress(FileNotFoundError):
            byte_count += get_image_path(media_directory, key, is_thumbnail=True).stat().st_size
    return byte_count


def read_thumbnails(
    session: Session, keys: Sequence[str], media_directory: Path
) -> list[Thumbnail]:
    statement = (
        select_visible_media(None)
        .join(Place, col(Place.id) == Media.place_id)
        .where(col(Media.storage_key).in_(keys), Place.status == "active")
    )
    visible_keys = {media.storage_key for media in session.exec(statement)}
    thumbnails = []
    for key in dict.fromkeys(keys):
        if key in visible_keys:
            with suppress(FileNotFoundError):
                content = get_image_path(media_directory, key, is_thumbnail=True).read_bytes()
                thumbnails.append(Thumbnail(key=key, data=b64encode(content).decode()))
    return thumbnails
