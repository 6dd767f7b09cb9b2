from sqlmodel import Session

from roadstead.guides.bundled import load_bundled_guides
from roadstead.guides.models import CountryGuide


def seed_guides(session: Session) -> None:
    """Insert missing guides, and refresh the content of those that no moderator has edited."""
    for bundled_guide in load_bundled_guides():
        guide = session.get(CountryGuide, bundled_guide.country_code, with_for_update=True)
        if guide is None:
            session.add(bundled_guide)
            continue
        guide.name = bundled_guide.name
        guide.aliases = bundled_guide.aliases
        if not guide.is_edited and guide.content != bundled_guide.content:
            guide.content = bundled_guide.content
            guide.updated_at = bundled_guide.updated_at
            guide.version += 1
