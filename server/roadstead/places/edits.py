"""Edits, their conflicts and their reversal. Every edit writes a PlaceEdit."""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from sqlmodel import Session, col, select

from roadstead.columns import get_current_time
from roadstead.errors import ConflictError, NotFoundError
from roadstead.places.changes import record_place_change
from roadstead.places.lookup import lock_place
from roadstead.places.models import Place, PlaceEdit
from roadstead.places.rules import (
    check_depth_order,
    estimate_place_shelter,
    find_duplicate,
    locate_covered_position,
    normalize_phone,
    reject_duplicate,
)
from roadstead.places.schemas import PlaceUpdate
from roadstead.places.serialization import serialize_place

POSITION_FIELDS = frozenset({"lat", "lon"})
EMPTY_VALUES: tuple[object, ...] = (None, "", [])


def update_place(session: Session, place_id: int, request: PlaceUpdate, user_id: int) -> Place:
    place = lock_place(session, place_id)
    changes = normalize_changes(place, request.get_changes())
    if place.id != place_id:
        # The edit was based on a place that has since been merged into this one.
        reject_conflicts(place, (n for n in changes if getattr(place, n) not in EMPTY_VALUES))
    elif request.base_version is not None:
        edited_fields = get_fields_edited_since(session, place, request.base_version)
        reject_conflicts(place, edited_fields.intersection(changes))
    if changes.keys() & {"type", *POSITION_FIELDS} and not request.allow_duplicate:
        place_type, lat, lon = get_new_values(place, changes, "type", "lat", "lon")
        reject_duplicate(find_duplicate(session, place_type, lat, lon, excluded_place_id=place.id))
    apply_edit(session, place, changes, user_id=user_id)
    return place


def apply_edit(
    session: Session,
    place: Place,
    changes: Mapping[str, Any],
    *,
    user_id: int | None = None,
    source: str | None = None,
) -> PlaceEdit | None:
    """Apply `changes` ({PlaceFields name: validated value}) to a locked `place`.

    Give `user_id` for a member's edit or `source` for an import. Returns None if no value
    differs. Raises InvalidInputError before changing anything. Does not check for duplicates.
    """
    changes = normalize_changes(place, changes)
    if not changes:
        return None
    check_depth_order(*get_new_values(place, changes, "depth_min_m", "depth_max_m"))
    if changes.keys() & POSITION_FIELDS:
        # The history shows a position, and a revert restores it, as a pair.
        changes = {"lat": place.lat, "lon": place.lon} | changes
    changed_fields = {name: {"old": getattr(place, name), "new": changes[name]} for name in changes}
    place.sqlmodel_update(changes)
    if changes.keys() & POSITION_FIELDS:
        location = locate_covered_position(place.lat, place.lon)
        place.country_code, place.time_zone = location.country_code, location.time_zone
    if changes.keys() & {"type", *POSITION_FIELDS}:
        place.estimated_shelter_from = estimate_place_shelter(place.type, place.lat, place.lon)
    place.version += 1
    place.updated_at = get_current_time()
    place.has_member_edit |= user_id is not None
    edit = PlaceEdit(
        place_id=place.id,
        user_id=user_id,
        source=source,
        version=place.version,
        changed_fields=changed_fields,
    )
    session.add(edit)
    record_place_change(session, place)
    return edit


def revert_edit(session: Session, edit_id: int, user_id: int) -> Place:
    """Restore the edit's old values as a new edit, unless a field has changed again since."""
    edit = session.get(PlaceEdit, edit_id)
    if edit is None:
        raise NotFoundError(f"No place edit has id {edit_id}")
    place = lock_place(session, edit.place_id, include_hidden=True)
    if place.id != edit.place_id:
        raise ConflictError(f"Place {edit.place_id} was merged", code="place_merged")
    changes = edit.changed_fields
    reject_conflicts(place, (n for n in changes if getattr(place, n) != changes[n]["new"]))
    old_values = {name: change["old"] for name, change in changes.items()}
    if reverting_edit := apply_edit(session, place, old_values, user_id=user_id):
        reverting_edit.reverted_edit_id = edit.id
    return place


def normalize_changes(place: Place, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Check coverage, convert the phone number, and drop values that `place` already has."""
    values = dict(changes)
    country_code = place.country_code
    position = get_new_values(place, changes, "lat", "lon")
    if position != [place.lat, place.lon]:
        country_code = locate_covered_position(*position).country_code
    if "phone" in values:
        values["phone"] = normalize_phone(values["phone"], country_code)
    return {name: value for name, value in values.items() if value != getattr(place, name)}


def get_new_values(place: Place, changes: Mapping[str, Any], *names: str) -> list[Any]:
    return [changes.get(name, getattr(place, name)) for name in names]


def get_fields_edited_since(session: Session, place: Place, version: int) -> set[str]:
    statement = select(col(PlaceEdit.changed_fields)).where(
        PlaceEdit.place_id == place.id, PlaceEdit.version > version
    )
    return {name for changed_fields in session.exec(statement) for name in changed_fields}


def reject_conflicts(place: Place, field_names: Iterable[str]) -> None:
    if fields := sorted(map(to_camel, field_names)):
        raise ConflictError(
            f"Another edit changed {', '.join(fields)}; the current version is {place.version}",
            code="edit_conflict",
            details={"fields": fields, "place": serialize_place(place)},
        )
