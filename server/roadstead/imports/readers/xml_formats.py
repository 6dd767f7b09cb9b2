"""Reads GPX waypoints and KML placemarks."""

import re
from typing import cast

import fastkml
import gpxpy
from fastkml.config import NAME_SPACES
from fastkml.exceptions import FastKMLError
from fastkml.types import Element
from gpxpy.gpx import GPXException, GPXWaypoint
from lxml import etree, html

from roadstead.imports.column_names import find_place_type, map_properties
from roadstead.imports.readers.geometries import add_position
from roadstead.imports.records import (
    ImportFileError,
    RecordError,
    SkipReason,
    SourceFile,
    SourceRecord,
    format_position,
)

HTML_LINE_BREAK_PATTERN = re.compile(r"<br\s*/?>|</(?:p|div|tr|li)>", re.IGNORECASE)


def read_gpx(content: bytes) -> SourceFile:
    root = _parse_xml(content, "gpx")
    try:
        gpx = gpxpy.parse(etree.tostring(root, encoding="unicode"))
    except GPXException as error:
        raise ImportFileError(f"The file is not valid GPX: {error}.") from error
    records = [
        _convert_waypoint(f"waypoint {number}", waypoint)
        for number, waypoint in enumerate(gpx.waypoints, start=1)
    ]
    line_error = RecordError(SkipReason.NOT_A_POINT, "only waypoints (<wpt>) are imported")
    names_by_kind = {
        "route": [route.name for route in gpx.routes],
        "track": [track.name for track in gpx.tracks],
    }
    for kind, names in names_by_kind.items():
        records += [
            SourceRecord(f"{kind} {number}", map_properties({"name": name}), line_error)
            for number, name in enumerate(names, start=1)
        ]
    return SourceFile(records, license=gpx.copyright_license)


def read_kml(content: bytes) -> SourceFile:
    root = _parse_xml(content, "kml")
    return SourceFile([_convert_placemark(element) for element in root.iter("{*}Placemark")])


def _parse_xml(content: bytes, expected_root_name: str) -> etree._Element:
    """Parse strictly. fastkml's own parser recovers from errors, dropping the rest of a file."""
    parser = etree.XMLParser(resolve_entities="internal", no_network=True, remove_comments=True)
    try:
        root = etree.fromstring(content.lstrip(), parser)
    except etree.XMLSyntaxError as error:
        raise ImportFileError(f"The file is not well-formed XML: {error.msg}.") from error
    root_name = etree.QName(root).localname
    if root_name != expected_root_name:
        raise ImportFileError(f"The root element is <{root_name}>, not <{expected_root_name}>.")
    return root


def _convert_waypoint(label: str, waypoint: GPXWaypoint) -> SourceRecord:
    # Chart plotters also put their own values here, such as "WPT" or "triangle".
    place_type = find_place_type(waypoint.type or "") or find_place_type(waypoint.symbol or "")
    description = waypoint.description or waypoint.comment
    properties = {"name": waypoint.name, "type": place_type, "description": description}
    position = format_position(waypoint.latitude, waypoint.longitude)
    return SourceRecord(label, map_properties(properties) | position)


def _convert_placemark(element: etree._Element) -> SourceRecord:
    label = f"line {element.sourceline}"
    namespace = str(element.tag).removesuffix("Placemark")
    try:
        placemark = fastkml.Placemark.class_from_element(
            ns=namespace,
            name_spaces={**NAME_SPACES, "kml": namespace},
            element=cast(Element, element),
            strict=True,
        )
    except (FastKMLError, ValueError) as error:
        detail = " ".join(str(error).split())[:160]
        return SourceRecord(label, {}, RecordError(SkipReason.INVALID_POSITION, detail))
    extended_data = {
        item.get("name", ""): item.findtext("{*}value", default=item.text or "")
        for item in element.iter("{*}Data", "{*}SimpleData")
    }
    description = _convert_html_to_text(placemark.description or "")
    attributes = map_properties(extended_data) | map_properties(
        {"name": placemark.name, "description": description}
    )
    geometry = placemark.geometry.__geo_interface__ if placemark.geometry else None
    return add_position(SourceRecord(label, attributes), geometry)


def _convert_html_to_text(markup: str) -> str:
    with_line_breaks = HTML_LINE_BREAK_PATTERN.sub("\n", markup)
    return str(html.fragment_fromstring(with_line_breaks, create_parent=True).text_content())
