"""Parses latitudes and longitudes as people type them, and refuses ambiguous text."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class Axis:
    name: str
    limit: int
    positive_hemisphere: str
    negative_hemisphere: str
    example: str


LATITUDE = Axis("latitude", 90, "N", "S", "43.698 or 43°41.88'N")
LONGITUDE = Axis("longitude", 180, "E", "W", "-61.0275 or 61°01.65'W")

SYMBOL_TRANSLATION = str.maketrans(
    {
        **dict.fromkeys("º˚\N{SUPERSCRIPT ZERO}", "°"),
        **dict.fromkeys("’′\N{LEFT SINGLE QUOTATION MARK}\N{ACUTE ACCENT}`", "'"),
        **dict.fromkeys("″“”", '"'),
        **dict.fromkeys("\N{MINUS SIGN}–", "-"),
        ",": ".",
    }
)
NUMBER = r"(?:[0-9]+(?:\.[0-9]*)?|\.[0-9]+)"
COORDINATE_PATTERN = re.compile(
    rf"""
    (?P<prefix>[NSEW])?\ ?(?P<sign>[+-])?\ ?(?P<degrees>{NUMBER})
    (?:
        (?:\ ?[°:]\ ?|[\ -])(?P<minutes>{NUMBER})
        (?:(?:\ ?[':]\ ?|[\ -])(?P<seconds>{NUMBER})(?:\ ?(?:"|''))? | \ ?')?
        | \ ?°
    )?
    \ ?(?P<suffix>[NSEW])?
    """,
    re.VERBOSE,
)
POSITION_PATTERNS = (
    re.compile(r"(?P<lat>[^NSEW]+[NS])[\s,;/]*(?P<lon>[^NSEW]+[EW])"),
    re.compile(r"(?P<lat>[NS][^NSEW]+?)[\s,;/]*(?P<lon>[EW][^NSEW]+)"),
    re.compile(r"(?P<lat>\S?[0-9]+[.,][0-9]+°?)[\s,;/]+(?P<lon>\S?[0-9]+[.,][0-9]+°?)"),
)


def parse_coordinate(text: str, axis: Axis) -> float:
    """Return signed degrees from decimal degrees, or degrees with minutes and seconds.

    Raises ValueError with a message that names `text` and the fix.
    """
    normalized = " ".join(text.translate(SYMBOL_TRANSLATION).upper().split())
    match = COORDINATE_PATTERN.fullmatch(normalized)
    try:
        if match is None:
            raise ValueError("is not a coordinate")
        return _get_sign(match, axis) * _get_magnitude(match, axis)
    except ValueError as error:
        raise ValueError(f"{axis.name} {text!r} {error}; write it like {axis.example}") from error


def split_position(text: str) -> tuple[str, str]:
    """Split a latitude followed by a longitude, for `parse_coordinate`."""
    for pattern in POSITION_PATTERNS:
        if match := pattern.fullmatch(text.strip().upper()):
            return match["lat"], match["lon"]
    raise ValueError(
        f"position {text!r} is not a latitude followed by a longitude; write it like 43.698, 7.318"
    )


def _get_sign(match: re.Match[str], axis: Axis) -> int:
    hemisphere = (match["prefix"] or "") + (match["suffix"] or "")
    if hemisphere not in {"", axis.positive_hemisphere, axis.negative_hemisphere}:
        raise ValueError(f"needs {axis.positive_hemisphere} or {axis.negative_hemisphere}")
    if hemisphere == axis.positive_hemisphere and match["sign"] == "-":
        raise ValueError(f"has both a minus sign and {hemisphere}")
    return -1 if match["sign"] == "-" or hemisphere == axis.negative_hemisphere else 1


def _get_magnitude(match: re.Match[str], axis: Axis) -> float:
    parts = [part for part in match.group("degrees", "minutes", "seconds") if part]
    if any("." in part for part in parts[:-1]):
        raise ValueError("has decimals before its last part")
    if any(float(part) >= 60 for part in parts[1:]):
        raise ValueError("has minutes or seconds of 60 or more")
    magnitude = sum(float(part) / 60.0**index for index, part in enumerate(parts))
    if magnitude > axis.limit:
        raise ValueError(f"exceeds {axis.limit}°")
    return magnitude
