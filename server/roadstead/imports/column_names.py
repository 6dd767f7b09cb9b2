"""Maps column headers, property names and type names to the importer's own vocabulary."""

import re
from collections.abc import Mapping
from itertools import product

from anyascii import anyascii

from roadstead.imports.records import Attributes


def _combine_words(*alternatives: str) -> list[str]:
    """Return every concatenation of one `|`-separated alternative from each argument."""
    return ["".join(words) for words in product(*(item.split("|") for item in alternatives))]


LAT = "lat|latitude|latitud|latitudine"
LON = "lon|lng|long|longitude|longitud|longitudine"
DEGREE_SUFFIX = "|deg|degrees|dd|ddm|dms|decimal|decimaldegrees|wgs84"
METRE_SUFFIX = "|m|metres|meters"
MIN_DEPTH = "depthmin|mindepth|minimumdepth"
MAX_DEPTH = "depthmax|maxdepth|maximumdepth"

# Aliases are in the form that `normalize_name` returns.
ALIASES_BY_ATTRIBUTE = {
    "name": ["name", "placename", "portname", "mainportname", "title", "nom", "nome", "nombre"],
    "type": ["type", "placetype", "kind", "category", "featurecla", "typ", "tipo"],
    "id": ["id", "sourceid", "osm", "osmid", "neid", "worldportindexnumber"],
    "lat": [*_combine_words(LAT, f"{DEGREE_SUFFIX}|n"), "y"],
    "lon": [*_combine_words(LON, f"{DEGREE_SUFFIX}|e"), "x"],
    "lat_minutes": _combine_words(LAT, "min|minutes"),
    "lon_minutes": _combine_words(LON, "min|minutes"),
    "lat_seconds": _combine_words(LAT, "sec|seconds"),
    "lon_seconds": _combine_words(LON, "sec|seconds"),
    "lat_hemisphere": [*_combine_words(LAT, "ns|dir|direction|hem|hemisphere"), "ns"],
    "lon_hemisphere": [*_combine_words(LON, "ew|dir|direction|hem|hemisphere"), "ew", "we"],
    "position": ["position", "coordinates", "gps", *_combine_words(LAT, LON)],
    "depth": _combine_words("depth|depthrange", METRE_SUFFIX),
    "depth_min": _combine_words(MIN_DEPTH, METRE_SUFFIX),
    "depth_max": _combine_words(MAX_DEPTH, METRE_SUFFIX),
    "depth_ft": _combine_words("depth|depthrange", "ft|feet"),
    "depth_min_ft": _combine_words(MIN_DEPTH, "ft|feet"),
    "depth_max_ft": _combine_words(MAX_DEPTH, "ft|feet"),
    "seabed": ["seabed", "bottom"],
    "shelter_from": ["shelter", "shelterfrom", "shelteredfrom"],
    "services": ["services"],
    "amenities": ["amenities"],
    "phone": ["phone", "phonenumber", "telephone", "tel"],
    "vhf_channel": ["vhf", "vhfchannel"],
    "description": ["description", "desc", "notes", "comment", "comments"],
    # Yes/no columns, named for a service or an amenity.
    "fuel": ["fuel", "diesel", "suppliesdieseloil"],
    "water": ["water", "suppliespotablewater"],
    "electricity": ["electricity", "serviceselectricity"],
    "showers": ["showers", "shower"],
    "wifi": ["wifi"],
    "pump-out": ["pumpout"],
    "grocery": ["grocery"],
    "restaurant": ["restaurant"],
    "laundry": ["laundry"],
    "chandlery": ["chandlery"],
}
ALIASES_BY_PLACE_TYPE = {
    "anchorage": ["anchorage", "anchor", "anker", "ankerplatz", "mouillage", "fondeadero"],
    "marina": ["marina"],
    "port": ["port", "harbour", "harbor", "hafen", "porto", "puerto"],
}


def _invert_aliases(aliases_by_name: Mapping[str, list[str]]) -> dict[str, str]:
    return {alias: name for name, aliases in aliases_by_name.items() for alias in aliases}


ATTRIBUTES_BY_ALIAS = _invert_aliases(ALIASES_BY_ATTRIBUTE)
PLACE_TYPES_BY_ALIAS = _invert_aliases(ALIASES_BY_PLACE_TYPE)


def normalize_name(text: str) -> str:
    """Keep only letters and digits, in lower-case ASCII: "Depth (m)" gives "depthm"."""
    return re.sub(r"[^a-z0-9]", "", anyascii(text.replace("°", "")).lower())


def find_attribute(column_name: str) -> str | None:
    return ATTRIBUTES_BY_ALIAS.get(normalize_name(column_name))


def find_place_type(text: str) -> str | None:
    return PLACE_TYPES_BY_ALIAS.get(normalize_name(text))


def map_properties(properties: Mapping[str, object]) -> Attributes:
    """Return the recognised, non-blank properties as text. Of two aliases the first wins."""
    attributes: Attributes = {}
    for key, value in properties.items():
        attribute = find_attribute(key)
        if attribute is None or value is None:
            continue
        text = ", ".join(map(str, value)) if isinstance(value, list) else str(value)
        if text.strip():
            attributes.setdefault(attribute, text.strip())
    return attributes
