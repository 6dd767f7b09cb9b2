"""Maps OpenStreetMap tags to attributes."""

from collections.abc import Mapping

from roadstead.imports.column_names import map_properties
from roadstead.imports.records import Attributes, RecordError, SkipReason, SourceRecord

OSM_SOURCE = "OpenStreetMap"
OSM_LICENSE = "ODbL 1.0"

TYPE_TAGS = frozenset({"leisure", "harbour", "seamark:type"})
MARINA_CATEGORIES = frozenset({"marina", "marina_no_facilities"})
SHIP_ANCHORAGE_CATEGORIES = frozenset(
    {"tanker", "explosives", "quarantine", "deep_water", "seaplane", "cargo"}
)
TAGS_BY_ATTRIBUTE = {
    "name": ("name", "seamark:name"),
    "phone": ("phone", "contact:phone"),
    "vhf_channel": ("vhf", "vhf_channel"),
    "description": ("description",),
}
TAGS_BY_SERVICE = {
    "fuel": ("harbour:fuel_station",),
    "water": ("harbour:water_tap",),
    "electricity": ("harbour:electricity", "power_supply"),
    "showers": ("harbour:showers",),
    "pump-out": ("harbour:pump-out", "sanitary_dump_station"),
}
ABSENT_VALUES = frozenset({"", "no", "none", "unknown"})


def has_osm_tags(properties: Mapping[str, object]) -> bool:
    return not TYPE_TAGS.isdisjoint(properties)


def convert_osm_tags(label: str, tags: Mapping[str, str], base: Attributes) -> SourceRecord:
    """Return a record with the attributes of `tags`, plus the id and position in `base`."""
    attributes = {
        attribute: value
        for attribute, keys in TAGS_BY_ATTRIBUTE.items()
        if (value := next((tags[key] for key in keys if tags.get(key)), None))
    }
    if "phone" in attributes:
        # OpenStreetMap separates several numbers with semicolons, the main one first.
        attributes["phone"] = attributes["phone"].split(";")[0]
    attributes["services"] = ", ".join(_get_services(tags))
    attributes["type"] = _get_place_type(tags)

    error = None
    ship_categories = _split_values(tags, "seamark:anchorage:category") & SHIP_ANCHORAGE_CATEGORIES
    if attributes["type"] == "anchorage" and ship_categories:
        error = RecordError(SkipReason.NOT_FOR_YACHTS, ", ".join(sorted(ship_categories)))
    return SourceRecord(label, map_properties(attributes) | base, error)


def _split_values(tags: Mapping[str, str], key: str) -> set[str]:
    return {value.strip().lower() for value in tags.get(key, "").split(";")}


def _get_place_type(tags: Mapping[str, str]) -> str:
    is_harbour = "harbour" in _split_values(tags, "seamark:type")
    has_marina_category = bool(_split_values(tags, "seamark:harbour:category") & MARINA_CATEGORIES)
    if "marina" in _split_values(tags, "leisure") or (is_harbour and has_marina_category):
        return "marina"
    if "anchorage" in _split_values(tags, "seamark:type"):
        return "anchorage"
    return "port" if is_harbour or "yes" in _split_values(tags, "harbour") else ""


def _get_services(tags: Mapping[str, str]) -> list[str]:
    services = [
        service
        for service, keys in TAGS_BY_SERVICE.items()
        if any(_split_values(tags, key) - ABSENT_VALUES for key in keys)
    ]
    return [*services, "wifi"] if "wlan" in _split_values(tags, "internet_access") else services
