"""Image files on disk, kept consistent with the rows that refer to them."""

import logging
import os
import secrets
from pathlib import Path

from sqlalchemy import event
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session, exists, or_, select

from roadstead.auth.models import User
from roadstead.errors import StorageUnavailableError
from roadstead.media.images import ProcessedImage
from roadstead.media.models import Media

logger = logging.getLogger(__name__)

KEY_PATTERN = "^[0-9a-f]{32}$"


def get_image_path(directory: Path, key: str, *, is_thumbnail: bool) -> Path:
    return directory / key[:2] / (f"{key}-thumbnail.jpg" if is_thumbnail else f"{key}.jpg")


class ImageStore:
    """Saves and deletes images as part of `session`'s transaction.

    When the transaction ends, the files of every key that was saved or released are deleted
    unless a row refers to that key. That one rule covers a commit, a rollback, and a commit whose
    outcome the server never received.
    """

    def __init__(self, session: Session, directory: Path) -> None:
        self._session = session
        self._directory = directory
        self._changed_keys: list[str] = []
        event.listen(session, "after_transaction_end", self._delete_unreferenced_files)

    def save_image(self, image: ProcessedImage) -> str:
        """Write the image and its thumbnail, and return the key to store in a row."""
        key = secrets.token_hex(16)
        self._changed_keys.append(key)
        try:
            write_file(get_image_path(self._directory, key, is_thumbnail=False), image.content)
            write_file(
                get_image_path(self._directory, key, is_thumbnail=True), image.thumbnail_content
            )
        except OSError as error:
            logger.error("Cannot write to MEDIA_DIRECTORY: %s", error.strerror)
            raise StorageUnavailableError from error
        return key

    def release_image(self, key: str) -> None:
        """Call after removing `key` from its row."""
        self._changed_keys.append(key)

    def _delete_unreferenced_files(self, _: Session, transaction: SessionTransaction) -> None:
        while transaction.parent is None and self._changed_keys:
            key = self._changed_keys.pop()
            try:
                if not self._is_referenced(key):
                    self._delete_files(key)
            except (DBAPIError, OSError) as error:
                logger.error("Files of key %s may be orphaned: %s", key, type(error).__name__)

    def _is_referenced(self, key: str) -> bool:
        has_row = or_(
            exists(select(Media.id).where(Media.storage_key == key)),
            exists(select(User.id).where(User.avatar_key == key)),
        )
        with Session(self._session.get_bind()) as session:
            return session.exec(select(has_row)).one()

    def _delete_files(self, key: str) -> None:
        for is_thumbnail in (False, True):
            get_image_path(self._directory, key, is_thumbnail=is_thumbnail).unlink(missing_ok=True)


def write_file(path: Path, content: bytes) -> None:
    """Write `content` durably, since the row that refers to it is committed next."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
