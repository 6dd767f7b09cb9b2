"""The map query and the name search."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, literal, or_, select
from sqlmodel import Session, col, func

from roadstead.places.filters import Condition, PlaceQuery, build_conditions
from roadstead.places.models import Place
from roadstead.places.search_text import normalize_search_text
from roadstead.places.serialization import SUMMARY_COLUMNS, SummaryJson, build_summary_json

MAX_PLACE_COUNT = 300
MAX_SEARCH_RESULT_COUNT = 30
MIN_TRIGRAM_LENGTH = 3
MIN_WORD_SIMILARITY = 0.4
# Higher, so that a frequent word such as "marina" does not match on its own.
MIN_PHRASE_SIMILARITY = 0.6
# Bounds the cost of scoring when a frequent word is misspelt.
MAX_TYPO_CANDIDATE_COUNT = 500
# Trigrams ignore symbols, so "100%" would otherwise match every name that contains "100".
TYPO_SEARCH_PATTERN = re.compile(r"[a-z0-9 ]{4,}")

SELECT_SUMMARIES = select(*SUMMARY_COLUMNS)
POPULARITY_ORDER = (col(Place.popularity).desc(), col(Place.id).desc())


def read_place_list(session: Session, query: PlaceQuery) -> dict[str, Any]:
    """Return the JSON of a PlaceList."""
    conditions = build_conditions(query)
    if query.q:
        limit = MAX_SEARCH_RESULT_COUNT
        items = search_places(session, query.q, conditions, limit + 1)
    else:
        limit = MAX_PLACE_COUNT
        items = list_popular_places(session, conditions, limit + 1)
    return {"items": items[:limit], "isTruncated": len(items) > limit}


def list_popular_places(
    session: Session, conditions: list[Condition], limit: int
) -> list[SummaryJson]:
    # Ranking ids first needs only an index, so the table is read for `limit` rows at most.
    top_ids = select(col(Place.id)).where(*conditions).order_by(*POPULARITY_ORDER).limit(limit)
    return read_summaries(session, top_ids, POPULARITY_ORDER, limit)


def search_places(
    session: Session, text: str, conditions: list[Condition], limit: int
) -> list[SummaryJson]:
    """Return exact names, then word prefixes, then substrings. With none, allow a typo."""
    search_text = normalize_search_text(text)
    if not search_text:
        return []
    results: dict[str, SummaryJson] = {}
    for name_condition in build_name_conditions(search_text):
        for summary in list_popular_places(session, [name_condition, *conditions], limit):
            results.setdefault(summary["id"], summary)
        if len(results) >= limit:
            break
    if not results and TYPO_SEARCH_PATTERN.fullmatch(search_text):
        return search_similar_names(session, search_text, conditions, limit)
    return list(results.values())[:limit]


def build_name_conditions(search_text: str) -> list[Condition]:
    """Return one condition per rank, best first."""
    name = col(Place.search_name)
    words = search_text.split()
    word_prefixes = [
        or_(name.startswith(word, autoescape=True), name.contains(f" {word}", autoescape=True))
        for word in words
    ]
    name_conditions = [name == search_text, and_(*word_prefixes)]
    if len(search_text) >= MIN_TRIGRAM_LENGTH:
        name_conditions.append(name.contains(search_text, autoescape=True))
    return name_conditions


def search_similar_names(
    session: Session, search_text: str, conditions: list[Condition], limit: int
) -> list[SummaryJson]:
    threshold = str(MIN_PHRASE_SIMILARITY if " " in search_text else MIN_WORD_SIMILARITY)
    session.scalar(select(func.set_config("pg_trgm.word_similarity_threshold", threshold, True)))
    is_similar = literal(search_text).bool_op("<%")(col(Place.search_name))
    order = (func.word_similarity(search_text, Place.search_name).desc(), *POPULARITY_ORDER)
    candidate_ids = select(col(Place.id)).where(is_similar, *conditions)
    return read_summaries(session, candidate_ids.limit(MAX_TYPO_CANDIDATE_COUNT), order, limit)


def read_summaries(
    session: Session,
    place_ids: Select[int],
    order: tuple[ColumnElement[Any], ...],
    limit: int,
) -> list[SummaryJson]:
    is_selected = col(Place.id) == func.any(func.array(place_ids.correlate(None).scalar_subquery()))
    statement = SELECT_SUMMARIES.where(is_selected).order_by(*order).limit(limit)
    return [build_summary_json(row) for row in session.connection().execute(statement).all()]
