"""Raises a cell's version in the transaction that changes one of its indexed rows."""

import hashlib
import time
from collections.abc import Iterable

from pydantic_core import to_json
from sqlalchemy import Integer, event, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import Session, case, col, func, select, update

from roadstead.places.index.grid import CELLS_PER_DEGREE, CELLS_PER_ROW, get_cell_key
from roadstead.places.models import Place, PlaceIndexCell
from roadstead.places.serialization import serialize_summary

CHANGED_CELL_KEYS = "changed_place_index_cell_keys"


def update_indexed_row(session: Session, place: Place) -> None:
    """Mark the old and the new cell of `place` as changed, if its indexed row differs."""
    cell_key = row_hash = None
    if place.status == "active":
        cell_key = get_cell_key(place.lat, place.lon)
        row_hash = hashlib.blake2b(to_json(serialize_summary(place)), digest_size=8).hexdigest()
    if (cell_key, row_hash) != (place.index_cell_key, place.index_row_hash):
        mark_cells_changed(session, [place.index_cell_key, cell_key])
        place.index_cell_key = cell_key
        place.index_row_hash = row_hash


def mark_cells_changed(session: Session, cell_keys: Iterable[int | None]) -> None:
    changed_keys = session.info.setdefault(CHANGED_CELL_KEYS, set())
    changed_keys.update(key for key in cell_keys if key is not None)


@event.listens_for(Session, "before_commit")
def raise_changed_cell_versions(session: Session) -> None:
    """Lock cells last and in key order, so that transactions cannot deadlock on them."""
    if session.in_nested_transaction() or not session.info.get(CHANGED_CELL_KEYS):
        return
    session.flush()
    cell_keys = literal(sorted(session.info.pop(CHANGED_CELL_KEYS)), ARRAY(Integer))
    session.exec(
        insert(PlaceIndexCell)
        .from_select(["key", "version"], select(func.unnest(cell_keys), literal(1)))
        .on_conflict_do_update(index_elements=["key"], set_={"version": PlaceIndexCell.version + 1})
    )


def rebuild_place_index(session: Session) -> None:
    """Assign every place to its cell, and give every cell a version that no phone has stored."""
    row = func.floor((col(Place.lat) + 90) * CELLS_PER_DEGREE)
    column = func.floor((col(Place.lon) + 180) * CELLS_PER_DEGREE)
    cell_key = case((col(Place.status) == "active", row * CELLS_PER_ROW + column))
    session.exec(update(Place).values(index_cell_key=cell_key, index_row_hash=None))
    mark_cells_changed(session, session.exec(select(Place.index_cell_key).distinct()))
    mark_cells_changed(session, session.exec(select(PlaceIndexCell.key)))
    # After a recovery, phones hold versions that the database has not reached again. Minutes
    # since the epoch are above all of them, and fit an integer.
    min_version = int(time.time()) // 60
    session.exec(
        update(PlaceIndexCell).values(version=func.greatest(PlaceIndexCell.version, min_version))
    )
