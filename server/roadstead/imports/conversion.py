"""Converts a record's text attributes to place fields, validated as the API validates them."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from roadstead.errors import InvalidInputError
from roadstead.geo.countries import locate_country
from roadstead.geo.coverage import is_covered
from roadstead.imports.column_names import find_attribute, find_place_type
from roadstead.imports.coordinates import (
    LATITUDE,
    LONGITUDE,
    parse_coordinate,
    split_position,
)
from roadstead.imports.depths import parse_depth_range
from roadstead.imports.records import Attributes, RecordError, SkipReason
from roadstead.places.parsing import parse_phone
from roadstead.places.rules import check_depth_order
from roadstead.places.schemas import OptionalPlaceFields, PlaceFields
from roadstead.places.vocabulary import AMENITIES, PLACE_TYPES, SERVICES, PlaceType

FieldValues = dict[str, Any]

DEPTH_ATTRIBUTES = ("depth", "depth_ft", "depth_min", "depth_min_ft", "depth_max", "depth_max_ft")
YES_VALUES = frozenset({"yes", "y", "true", "1", "x", "✓", "✔", "oui", "si", "sí", "ja"})
NO_VALUES = frozenset({"no", "n", "false", "0", "✗", "✘", "non", "nein", "unknown"})


@dataclass(frozen=True)
class Conversion:
    fields: PlaceFields
    """Only the fields that the record states are marked as set."""
    warnings: list[str]
    """One message per optional value that was invalid and is therefore left out."""


def convert_attributes(attributes: Attributes, default_type: PlaceType | None) -> Conversion:
    """Raise RecordError unless the position, type and name are all usable."""
    lat, lon = _parse_covered_position(attributes)
    values: FieldValues = {"lat": lat, "lon": lon, "type": _parse_type(attributes, default_type)}
    warnings = []
    country_code = locate_country(lat, lon).country_code
    for keys, parse_values in _list_optional_parsers(country_code):
        attribute_subset = {key: attributes[key] for key in keys if key in attributes}
        if not attribute_subset:
            continue
        try:
            parsed = OptionalPlaceFields.model_validate(parse_values(attribute_subset))
            check_depth_order(parsed.depth_min_m, parsed.depth_max_m)
            values |= parsed.model_dump(exclude_unset=True)
        except (ValueError, InvalidInputError) as error:
            quoted = ", ".join(f"{key} {text[:60]!r}" for key, text in attribute_subset.items())
            warnings.append(f"{quoted}: {_describe_error(error)}")
    try:
        return Conversion(PlaceFields(name=attributes["name"], **values), warnings)
    except KeyError as error:
        raise RecordError(SkipReason.INVALID_NAME, "no name") from error
    except ValidationError as error:
        raise RecordError(SkipReason.INVALID_NAME, _describe_error(error)) from error


def _describe_error(error: Exception) -> str:
    return error.errors()[0]["msg"] if isinstance(error, ValidationError) else str(error)


def _parse_covered_position(attributes: Attributes) -> tuple[float, float]:
    try:
        if "lat" in attributes and "lon" in attributes:
            lat_text, lon_text = _join_parts(attributes, "lat"), _join_parts(attributes, "lon")
        elif "position" in attributes:
            lat_text, lon_text = split_position(attributes["position"])
        else:
            raise ValueError("needs both a latitude and a longitude")
        lat, lon = parse_coordinate(lat_text, LATITUDE), parse_coordinate(lon_text, LONGITUDE)
    except ValueError as error:
        raise RecordError(SkipReason.INVALID_POSITION, str(error)) from error
    if not is_covered(lat, lon):
        detail = f"latitude {lat:.5f}, longitude {lon:.5f}"
        if is_covered(lon, lat):
            detail += "; check whether the two are swapped"
        elif is_covered(lat, -lon) and lon > 50:
            detail += "; a western longitude needs a minus sign or W"
        raise RecordError(SkipReason.OUTSIDE_COVERAGE, detail)
    return lat, lon


def _join_parts(attributes: Attributes, axis_key: str) -> str:
    """Join a coordinate that is spread over degree, minute, second and hemisphere columns."""
    keys = (axis_key + suffix for suffix in ("", "_minutes", "_seconds", "_hemisphere"))
    return " ".join(attributes[key] for key in keys if key in attributes)


def _parse_type(attributes: Attributes, default_type: PlaceType | None) -> str:
    choices = ", ".join(PLACE_TYPES)
    if "type" not in attributes:
        if default_type is None:
            raise RecordError(SkipReason.INVALID_TYPE, f"pass --default-type ({choices})")
        return default_type
    place_type = find_place_type(attributes["type"])
    if place_type is None:
        detail = f"type {attributes['type']!r} is not one of {choices}"
        raise RecordError(SkipReason.INVALID_TYPE, detail)
    return place_type


def _list_optional_parsers(
    country_code: str,
) -> Iterator[tuple[tuple[str, ...], Callable[[Attributes], FieldValues]]]:
    """Yield each group of attributes that is accepted or left out together, with its parser."""
    yield DEPTH_ATTRIBUTES, _parse_depths
    yield ("seabed",), lambda attribute_subset: {"seabed": attribute_subset["seabed"].lower()}
    yield ("shelter_from",), _parse_shelter
    yield (
        ("services", *SERVICES),
        lambda attribute_subset: _parse_facilities(attribute_subset, "services"),
    )
    yield (
        ("amenities", *AMENITIES),
        lambda attribute_subset: _parse_facilities(attribute_subset, "amenities"),
    )
    yield (
        ("phone",),
        lambda attribute_subset: {"phone": parse_phone(attribute_subset["phone"], country_code)},
    )
    yield ("vhf_channel",), _parse_vhf_channel
    yield ("description",), dict


def _parse_depths(attribute_subset: Attributes) -> FieldValues:
    depth_min_m = depth_max_m = None
    for key, text in attribute_subset.items():
        minimum, maximum = parse_depth_range(text, "ft" if key.endswith("_ft") else "m")
        if "_max" not in key:
            depth_min_m = minimum
        if "_min" not in key:
            depth_max_m = maximum
    return {"depth_min_m": depth_min_m, "depth_max_m": depth_max_m}


def _split_list(text: str, separators: str) -> list[str]:
    return [item.strip() for item in re.split(f"[{separators}]", text) if item.strip()]


def _parse_shelter(attribute_subset: Attributes) -> FieldValues:
    return {"shelter_from": _split_list(attribute_subset["shelter_from"].upper(), r",;|/\s")}


def _parse_facilities(attribute_subset: Attributes, field_name: str) -> FieldValues:
    """Combine the list column `field_name` with the yes/no columns of single facilities."""
    items = _split_list(attribute_subset.get(field_name, ""), ",;|/\n")
    facilities = [find_attribute(item) or item for item in items]
    for facility in sorted(attribute_subset.keys() - {field_name}):
        answer = attribute_subset[facility].lower()
        if answer in YES_VALUES:
            facilities.append(facility)
        elif answer not in NO_VALUES:
            raise ValueError(f"write yes or no for {facility}")
    return {field_name: facilities} if facilities else {}


def _parse_vhf_channel(attribute_subset: Attributes) -> FieldValues:
    # A numeric spreadsheet column turns channel 9 into 9.0.
    return {"vhf_channel": re.sub(r"[.,]0+$", "", attribute_subset["vhf_channel"])}
