from typing import Any

from sqlmodel import Session, select

from roadstead.auth.authors import serialize_author
from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.errors import ConflictError, NotFoundError
from roadstead.guides.content import SECTION_TITLES
from roadstead.guides.models import CountryGuide
from roadstead.guides.schemas import GuideResponse, GuideSection, GuideUpdate
from roadstead.places.search_text import normalize_search_text

UNVERIFIED_BODY = "Nothing has been verified yet. Ask the local authorities before you arrive."


def serialize_section(section: dict[str, Any]) -> GuideSection:
    return GuideSection(
        key=section["key"],
        title=SECTION_TITLES[section["key"]],
        body=section["body"] or UNVERIFIED_BODY,
        has_verified_facts=bool(section["body"]),
        sources=section["sources"],
    )


def serialize_guide(guide: CountryGuide, editor: User | None) -> GuideResponse:
    return GuideResponse(
        country_code=guide.country_code,
        name=guide.name,
        sea=guide.sea,
        aliases=guide.aliases,
        sections=[serialize_section(section) for section in guide.content["sections"]],
        rescue_numbers=guide.content["rescue_numbers"],
        version=guide.version,
        updated_at=guide.updated_at,
        updated_by=serialize_author(editor) if guide.is_edited else None,
    )


def list_guides(session: Session) -> list[GuideResponse]:
    rows = session.exec(select(CountryGuide, User).outerjoin(User))
    guides = (serialize_guide(*row) for row in rows)
    return sorted(guides, key=lambda guide: normalize_search_text(guide.name))


def get_stored_guide(
    session: Session, country_code: str, *, is_locking: bool = False
) -> CountryGuide:
    guide = session.get(CountryGuide, country_code.upper(), with_for_update=is_locking)
    if guide is None:
        raise NotFoundError(f"No guide has country code {country_code}", code="guide_not_found")
    return guide


def read_guide(session: Session, country_code: str) -> GuideResponse:
    guide = get_stored_guide(session, country_code)
    return serialize_guide(guide, session.get(User, guide.updated_by) if guide.updated_by else None)


def edit_guide(
    session: Session, country_code: str, update: GuideUpdate, moderator: User
) -> GuideResponse:
    guide = get_stored_guide(session, country_code, is_locking=True)
    if update.version != guide.version:
        raise ConflictError(
            f"The edit is based on version {update.version}, but the guide is at {guide.version}",
            code="edit_conflict",
        )
    guide.content = update.dump_for_storage()
    guide.version += 1
    guide.is_edited = True
    guide.updated_at = get_current_time()
    guide.updated_by = moderator.id
    return serialize_guide(guide, moderator)
