import tomllib

from sqlmodel import Session

from roadstead.config import DATA_DIRECTORY
from roadstead.forum.models import Category

CATEGORIES_FILE = DATA_DIRECTORY / "community" / "categories.toml"


def seed_categories(session: Session) -> None:
    """Insert or update the bundled categories by id, keeping their threads."""
    entries = tomllib.loads(CATEGORIES_FILE.read_text(encoding="utf-8"))
    for sort_index, (category_id, fields) in enumerate(entries.items()):
        session.merge(Category(id=category_id, sort_index=sort_index, **fields))
