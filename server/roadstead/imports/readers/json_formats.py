"""Reads GeoJSON and the JSON output of the Overpass API."""

import json
from typing import Any

from pydantic import BaseModel, ValidationError

from roadstead.imports.column_names import map_properties
from roadstead.imports.osm_tags import OSM_LICENSE, OSM_SOURCE, convert_osm_tags, has_osm_tags
from roadstead.imports.readers.geometries import add_position
from roadstead.imports.records import (
    ImportFileError,
    RecordError,
    SkipReason,
    SourceFile,
    SourceRecord,
    format_position,
)


class Feature(BaseModel):
    id: str | int | None = None
    geometry: dict[str, Any] | None = None
    properties: dict[str, Any] | None = None


class FeatureCollection(BaseModel):
    features: list[Feature]
    attribution: Any = None
    copyright: Any = None


class OverpassPoint(BaseModel):
    lat: float
    lon: float


class OverpassBounds(BaseModel):
    minlat: float
    minlon: float
    maxlat: float
    maxlon: float


class OverpassElement(BaseModel):
    type: str
    id: int
    lat: float | None = None
    lon: float | None = None
    center: OverpassPoint | None = None
    bounds: OverpassBounds | None = None
    tags: dict[str, str] = {}


class OverpassResponse(BaseModel):
    elements: list[OverpassElement]
    remark: str = ""


def read_json(content: bytes) -> SourceFile:
    try:
        match json.loads(content):
            case {"elements": _} as document:
                return _read_overpass(OverpassResponse.model_validate(document))
            case {"features": _} as document:
                return _read_geojson(FeatureCollection.model_validate(document))
            case {"type": "Feature"} as feature:
                return _read_geojson(FeatureCollection.model_validate({"features": [feature]}))
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"]))
        raise ImportFileError(f"{location}: {first_error['msg']}.") from error
    except ValueError as error:
        raise ImportFileError(f"The file is not complete JSON in UTF-8: {error}.") from error
    raise ImportFileError("The JSON has neither GeoJSON `features` nor Overpass `elements`.")


def _read_geojson(collection: FeatureCollection) -> SourceFile:
    records = [
        _convert_feature(f"feature {number}", feature)
        for number, feature in enumerate(collection.features, start=1)
    ]
    credit = f"{collection.attribution} {collection.copyright}"
    if OSM_SOURCE.lower() in credit.lower():
        return SourceFile(records, OSM_SOURCE, OSM_LICENSE)
    return SourceFile(records)


def _convert_feature(label: str, feature: Feature) -> SourceRecord:
    properties = feature.properties or {}
    attributes = map_properties(properties)
    # A numeric feature id is usually just the feature's index in the file.
    source_id = attributes.get("id", feature.id if isinstance(feature.id, str) else None)
    base = map_properties({"id": source_id})
    if has_osm_tags(properties):
        tags = {key: str(value) for key, value in properties.items() if value is not None}
        record = convert_osm_tags(label, tags, base)
    else:
        record = SourceRecord(label, attributes | base)
    return add_position(record, feature.geometry)


def _read_overpass(response: OverpassResponse) -> SourceFile:
    if "error" in response.remark:
        raise ImportFileError(
            f"Overpass returned a partial result ({response.remark}). Run the query again."
        )
    # Elements without tags are only the vertices of ways.
    records = [_convert_element(element) for element in response.elements if element.tags]
    return SourceFile(records, OSM_SOURCE, OSM_LICENSE)


def _convert_element(element: OverpassElement) -> SourceRecord:
    source_id = f"{element.type}/{element.id}"
    if element.lat is not None and element.lon is not None:
        position = format_position(element.lat, element.lon)
    elif element.center:
        position = format_position(element.center.lat, element.center.lon)
    elif box := element.bounds:
        position = format_position((box.minlat + box.maxlat) / 2, (box.minlon + box.maxlon) / 2)
    else:
        error = RecordError(SkipReason.INVALID_POSITION, "end the query with `out center;`")
        return SourceRecord(source_id, {}, error)
    return convert_osm_tags(source_id, element.tags, {"id": source_id, **position})
