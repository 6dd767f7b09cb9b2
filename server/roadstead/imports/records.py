"""The format-independent result of reading an import file."""

from dataclasses import dataclass, field
from enum import StrEnum

Attributes = dict[str, str]
"""Non-blank, unparsed values, keyed by the attribute names in `column_names.py`."""


class SkipReason(StrEnum):
    NOT_A_POINT = "Route, track or line, not a point"
    NOT_FOR_YACHTS = "Anchorage reserved for ships"
    MALFORMED_ROW = "Row does not match the header"
    INVALID_POSITION = "Missing or invalid position"
    OUTSIDE_COVERAGE = "Outside covered waters"
    INVALID_NAME = "Missing or invalid name"
    INVALID_TYPE = "Missing or unknown type"
    INVALID_ID = "Repeated or invalid id"
    DUPLICATE = "Duplicate of a nearby place"
    EDITED = "Edited by a member"
    HIDDEN_OR_MERGED = "Hidden or merged by a moderator"


class ImportFileError(Exception):
    """The file as a whole cannot be read. The message names the cause and the fix."""


class RecordError(Exception):
    """One record cannot be imported."""

    def __init__(self, reason: SkipReason, detail: str = "") -> None:
        super().__init__(detail or reason)
        self.reason = reason
        self.detail = detail


@dataclass(frozen=True)
class SourceRecord:
    label: str
    """Where the operator finds the record in the file, such as "line 4" or "waypoint 2"."""
    attributes: Attributes
    error: RecordError | None = None


@dataclass(frozen=True)
class SourceFile:
    records: list[SourceRecord]
    source: str | None = None
    """The source and licence that the file itself declares or that its format implies."""
    license: str | None = None
    ignored_columns: list[str] = field(default_factory=list)


def format_position(lat: float, lon: float) -> Attributes:
    return {"lat": f"{lat:.7f}", "lon": f"{lon:.7f}"}
