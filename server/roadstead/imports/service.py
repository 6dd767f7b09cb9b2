"""Creates or updates one place per record."""

from dataclasses import dataclass, field
from typing import Literal

from sqlmodel import Session, select

from roadstead.geo.offsets import compute_distance_m
from roadstead.imports.conversion import convert_attributes
from roadstead.imports.duplicates import reject_nearby_place
from roadstead.imports.locking import lock_imports
from roadstead.imports.records import RecordError, SkipReason, SourceRecord
from roadstead.places.creation import build_place, insert_places
from roadstead.places.edits import apply_edit, normalize_changes
from roadstead.places.models import Place
from roadstead.places.rules import DUPLICATE_DISTANCE_M
from roadstead.places.schemas import PlaceFields
from roadstead.places.vocabulary import PlaceType

Action = Literal["created", "updated", "unchanged", "skipped"]

# A longer move means that the file reuses an id, for example a row number, for another place.
MAX_MOVE_DISTANCE_M = 5_000
MAX_SOURCE_ID_LENGTH = 200


@dataclass(frozen=True)
class ImportOptions:
    source: str
    license: str | None = None
    default_type: PlaceType | None = None
    duplicate_distance_m: int = DUPLICATE_DISTANCE_M


@dataclass(frozen=True)
class RecordResult:
    record: SourceRecord
    action: Action
    fields: PlaceFields | None = None
    error: RecordError | None = None
    warnings: list[str] = field(default_factory=list)


class PlaceImporter:
    """Imports the records of one file in the caller's transaction."""

    def __init__(self, session: Session, options: ImportOptions) -> None:
        lock_imports(session)
        self._session = session
        self._options = options
        self._labels_by_source_id: dict[str, str] = {}

    def import_record(self, record: SourceRecord) -> RecordResult:
        if record.error:
            return RecordResult(record, "skipped", error=record.error)
        try:
            conversion = convert_attributes(record.attributes, self._options.default_type)
            source_id = self._register_source_id(record, conversion.fields)
            action = self._save_place(source_id, conversion.fields)
        except RecordError as error:
            return RecordResult(record, "skipped", error=error)
        return RecordResult(record, action, conversion.fields, warnings=conversion.warnings)

    def _register_source_id(self, record: SourceRecord, fields: PlaceFields) -> str:
        """Return the record's id, or its type and position if it has none. Reject a repetition."""
        stated_id = record.attributes.get("id")
        source_id = stated_id or f"{fields.type} {fields.lat:.5f},{fields.lon:.5f}"
        if len(source_id) > MAX_SOURCE_ID_LENGTH or not source_id.isprintable():
            detail = f"id {source_id[:40]!r} is too long or has control characters"
            raise RecordError(SkipReason.INVALID_ID, detail)
        first_label = self._labels_by_source_id.get(source_id)
        if first_label and stated_id:
            raise RecordError(SkipReason.INVALID_ID, f"{first_label} also has id {stated_id!r}")
        if first_label:
            raise RecordError(SkipReason.DUPLICATE, f"same position as {first_label}")
        self._labels_by_source_id[source_id] = record.label
        return source_id

    def _save_place(self, source_id: str, fields: PlaceFields) -> Action:
        statement = select(Place).filter_by(source=self._options.source, source_id=source_id)
        place = self._session.exec(statement).first()
        if place is None:
            self._create_place(source_id, fields)
            return "created"
        return self._update_place(place, fields)

    def _create_place(self, source_id: str, fields: PlaceFields) -> None:
        reject_nearby_place(self._session, fields, self._options.duplicate_distance_m)
        place = build_place(fields)
        place.source, place.source_id = self._options.source, source_id
        place.license = self._options.license
        insert_places(self._session, [place])

    def _update_place(self, place: Place, fields: PlaceFields) -> Action:
        stated_values = fields.model_dump(exclude_unset=True)
        license_name = self._options.license or place.license
        has_changes = license_name != place.license or normalize_changes(place, stated_values)
        if place.status == "active" and not has_changes:
            return "unchanged"

        # Only rows that differ are locked, so that a long import does not block members.
        self._session.refresh(place, with_for_update={"key_share": True})
        if place.status != "active":
            raise RecordError(SkipReason.HIDDEN_OR_MERGED, f"place {place.id}")
        if place.has_member_edit:
            raise RecordError(SkipReason.EDITED, f"place {place.id}")
        if compute_distance_m(place.lat, place.lon, fields.lat, fields.lon) > MAX_MOVE_DISTANCE_M:
            raise RecordError(
                SkipReason.INVALID_ID,
                f"id {place.source_id!r} belongs to {place.name!r}, over {MAX_MOVE_DISTANCE_M} m "
                "away; pass another --source for another data set",
            )
        if (place.type, place.lat, place.lon) != (fields.type, fields.lat, fields.lon):
            reject_nearby_place(self._session, fields, DUPLICATE_DISTANCE_M, place.id)
        place.license = license_name
        apply_edit(self._session, place, stated_values, source=self._options.source)
        return "updated"
