"""Sample community."""

from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.config import Settings


def load_samples(session: Session, settings: Settings, members: list[User]) -> None:
    """Add the sample rows to `session`."""
