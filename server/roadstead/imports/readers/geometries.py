"""Reduces the geometry of a GeoJSON feature or KML placemark to one position."""

from collections.abc import Mapping
from dataclasses import replace
from typing import Any

import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape

from roadstead.imports.records import RecordError, SkipReason, SourceRecord, format_position


def add_position(record: SourceRecord, geometry: Mapping[str, Any] | None) -> SourceRecord:
    """Return `record` with the centroid of the GeoJSON `geometry`, or with an error."""
    if geometry is None:
        return record
    try:
        parsed = shape(dict(geometry))
        centroid = parsed.centroid
        position = format_position(centroid.y, centroid.x)
    except (ShapelyError, AttributeError, LookupError, TypeError, ValueError):
        detail = f"malformed geometry {str(geometry)[:80]}"
        return replace(record, error=RecordError(SkipReason.INVALID_POSITION, detail))
    if shapely.get_dimensions(parsed) == 1 and not parsed.is_closed:
        return replace(record, error=RecordError(SkipReason.NOT_A_POINT))
    return replace(record, attributes=record.attributes | position)
