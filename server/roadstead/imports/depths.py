"""Parses depths and depth ranges in metres or feet."""

import re

METRES_PER_FOOT = 0.3048

NUMBER = r"(?:[0-9]{1,3}(?:[.,][0-9]*)?|[.,][0-9]+)"
UNIT = r"(?:m|metres?|meters?|ft|feet|')"
DEPTH_RANGE_PATTERN = re.compile(
    rf"(?P<first>{NUMBER})\s*(?P<first_unit>{UNIT})?"
    rf"(?:\s*(?:-|–|to)\s*(?P<second>{NUMBER})\s*(?P<second_unit>{UNIT})?)?"
)


def parse_depth_range(text: str, default_unit: str = "m") -> tuple[float, float]:
    """Return the minimum and maximum in metres. A single depth is both.

    A unit in `text` overrides `default_unit`. The range of the values is not validated.
    """
    match = DEPTH_RANGE_PATTERN.fullmatch(text.strip().lower())
    if match is None:
        raise ValueError("write a depth like 3.5, 3-8 or 12 ft")
    first_unit = match["first_unit"] or match["second_unit"] or default_unit
    second_unit = match["second_unit"] or first_unit
    return (
        _convert_to_metres(match["first"], first_unit),
        _convert_to_metres(match["second"] or match["first"], second_unit),
    )


def _convert_to_metres(number: str, unit: str) -> float:
    value = float(number.replace(",", "."))
    return value if unit.startswith("m") else round(value * METRES_PER_FOOT, 2)
