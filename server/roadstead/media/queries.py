"""Reads photos, notes and warnings as a given viewer may see them."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, literal, true
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from roadstead.auth.authors import exclude_blocked_authors, serialize_author
from roadstead.auth.models import User
from roadstead.media.models import Media, MediaKind, WarningAnswer, WarningCategory
from roadstead.media.schemas import MediaPage, MediaResponse, PlaceMedia, WarningAnswers
from roadstead.pagination import limit_to_page, split_page
from roadstead.places.models import Place


def select_visible_media(viewer: User | None) -> SelectOfScalar[Media]:
    """Select the media that `viewer` may see. The caller checks that the place is visible."""
    return select(Media).where(
        Media.status == "visible",
        or_(Media.kind == "warning", exclude_blocked_authors(col(Media.user_id), viewer)),
    )


def is_image_public(session: Session, key: str) -> bool:
    """Return whether `key` is an avatar, or belongs to visible media of a visible place."""
    media = (
        select_visible_media(None)
        .join(Place, col(Place.id) == Media.place_id)
        .where(Media.storage_key == key, Place.status == "active")
    )
    avatars = select(User.id).where(User.avatar_key == key)
    return session.exec(select(or_(media.exists(), avatars.exists()))).one()


def serialize_media(
    media: Media, author: User | None, answers: WarningAnswers | None = None
) -> MediaResponse:
    return MediaResponse(
        id=media.id,
        place_id=media.place_id,
        user_id=media.user_id,
        author=serialize_author(author),
        kind=media.kind,
        storage_key=media.storage_key,
        caption=media.caption,
        warning_category=media.warning_category,
        answers=(answers or WarningAnswers()) if media.kind == "warning" else None,
        created_at=media.created_at,
        status=media.status,
    )


def load_place_media(
    session: Session, place_ids: Sequence[int], viewer: User | None
) -> dict[int, PlaceMedia]:
    """Return the first page of each kind for each of `place_ids`, in at most three queries."""
    pages = load_media_pages(session, place_ids, ["warning", "note", "photo"], viewer)
    categories_under_review = _load_categories_under_review(session, place_ids)
    return {
        place_id: PlaceMedia(
            warnings=pages[place_id, "warning"],
            notes=pages[place_id, "note"],
            photos=pages[place_id, "photo"],
            categories_under_review=categories_under_review[place_id],
        )
        for place_id in place_ids
    }


def load_media_pages(
    session: Session,
    place_ids: Sequence[int],
    kinds: Sequence[MediaKind],
    viewer: User | None,
    cursor: str | None = None,
) -> dict[tuple[int, MediaKind], MediaPage]:
    """Return the page after `cursor` for each pair of a place id and a kind."""
    kind_rows = func.unnest(literal(list(kinds), ARRAY(Text))).table_valued("kind").render_derived()
    page_rows = limit_to_page(
        select_visible_media(viewer).where(
            Media.place_id == Place.id, Media.kind == kind_rows.c.kind
        ),
        col(Media.created_at),
        col(Media.id),
        cursor,
    ).lateral()
    rows = session.exec(
        select(aliased(Media, page_rows), User)
        .select_from(Place)
        .join(kind_rows, true())
        .join(page_rows, true())
        .outerjoin(User, col(User.id) == page_rows.c.user_id)
        .where(col(Place.id).in_(place_ids))
        .order_by(page_rows.c.created_at.desc(), page_rows.c.id.desc())
    ).all()
    warning_ids = [media.id for media, _ in rows if media.kind == "warning"]
    answers = load_warning_answers(session, warning_ids, viewer)

    groups: dict[tuple[int, MediaKind], list[MediaResponse]] = {
        (place_id, kind): [] for place_id in place_ids for kind in kinds
    }
    for media, author in rows:
        item = serialize_media(media, author, answers.get(media.id))
        groups[media.place_id, media.kind].append(item)
    return {key: _build_page(items) for key, items in groups.items()}


def load_warning_answers(
    session: Session, media_ids: Sequence[int], viewer: User | None
) -> dict[int, WarningAnswers]:
    if not media_ids:
        return {}
    is_still_there = col(WarningAnswer.is_still_there)
    last_answered_at = func.max(WarningAnswer.answered_at)
    is_viewer = col(WarningAnswer.user_id) == (viewer.id if viewer else None)
    statement = (
        select(WarningAnswer.media_id)
        .add_columns(
            func.count().filter(is_still_there).label("still_there_count"),
            last_answered_at.filter(is_still_there).label("last_still_there_at"),
            func.count().filter(~is_still_there).label("no_longer_there_count"),
            last_answered_at.filter(~is_still_there).label("last_no_longer_there_at"),
            func.bool_or(is_still_there).filter(is_viewer).label("viewer_is_still_there"),
        )
        .where(col(WarningAnswer.media_id).in_(media_ids))
        .group_by(col(WarningAnswer.media_id))
    )
    rows = session.connection().execute(statement)
    return {row.media_id: WarningAnswers.model_validate(row) for row in rows}


def _build_page(items: Sequence[MediaResponse]) -> MediaPage:
    page_items, next_cursor = split_page(items, lambda item: (item.created_at, item.id))
    return MediaPage(items=list(page_items), next_cursor=next_cursor)


def _load_categories_under_review(
    session: Session, place_ids: Sequence[int]
) -> defaultdict[int, list[WarningCategory]]:
    statement = (
        select(Media.place_id, col(Media.warning_category))
        .where(col(Media.place_id).in_(place_ids), Media.kind == "warning")
        .where(Media.status == "hidden", col(Media.is_under_review))
        .distinct()
        .order_by(col(Media.warning_category))
    )
    categories = defaultdict(list)
    for place_id, category in session.exec(statement):
        if category is not None:
            categories[place_id].append(category)
    return categories
