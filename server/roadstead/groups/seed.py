import tomllib

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from roadstead.config import DATA_DIRECTORY
from roadstead.groups.models import Group

GROUPS_FILE = DATA_DIRECTORY / "community" / "groups.toml"


def seed_groups(session: Session) -> None:
    """Insert or update the bundled groups by slug, keeping their ids, members and posts."""
    entries = tomllib.loads(GROUPS_FILE.read_text(encoding="utf-8"))
    for sort_index, (slug, entry) in enumerate(entries.items()):
        fields = entry | {"sort_index": sort_index}
        statement = insert(Group).values(slug=slug, **fields)
        session.exec(statement.on_conflict_do_update(index_elements=["slug"], set_=fields))
