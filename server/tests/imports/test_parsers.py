from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roadstead.imports.coordinates import LATITUDE, LONGITUDE, parse_coordinate, split_position
from roadstead.imports.depths import parse_depth_range

COORDINATE_FORMATS = (
    "{sign}{decimal:.7f}",
    "{decimal:.7f}° {hemisphere}",
    "{hemisphere} {degrees:03}° {decimal_minutes:06.3f}'",
    "{sign}{degrees} {decimal_minutes:.3f}",
    "{degrees}-{decimal_minutes:.3f}{hemisphere}",
    "{degrees}º {minutes:02}’ {seconds:.2f}’’ {hemisphere}",
    "{degrees}°{minutes}′{seconds:.2f}″{hemisphere}",
    "{sign}{degrees}:{minutes}:{seconds:.2f}",
)


@given(
    degrees=st.integers(0, 179),
    milliminutes=st.integers(0, 59_999),
    is_west=st.booleans(),
    template=st.sampled_from(COORDINATE_FORMATS),
    decimal_separator=st.sampled_from(".,"),
)
def test_formatted_coordinate_round_trips(
    degrees, milliminutes, is_west, template, decimal_separator
):
    magnitude = degrees + milliminutes / 60_000
    text = template.format(
        sign="-" if is_west else "",
        hemisphere="W" if is_west else "E",
        decimal=magnitude,
        degrees=degrees,
        decimal_minutes=milliminutes / 1_000,
        minutes=milliminutes // 1_000,
        seconds=milliminutes % 1_000 * 0.06,
    ).replace(".", decimal_separator)

    expected = -magnitude if is_west else magnitude
    assert parse_coordinate(text, LONGITUDE) == pytest.approx(expected, abs=1e-6)


@given(st.text(alphabet="0123456789.,-+ °'\":NSEWnaife", max_size=14))
def test_any_text_gives_a_latitude_in_range_or_a_value_error(text):
    with suppress(ValueError):
        assert -90 <= parse_coordinate(text, LATITUDE) <= 90


@pytest.mark.parametrize(
    "text",
    ["43.41.88", "4341.88", "43 61.5", "43.5 30", "-43.5 N", "43.5 E", "N 43.5 S", "NaN", "1e1"],
)
def test_ambiguous_latitude_is_refused_with_its_value(text):
    with pytest.raises(ValueError, match=f"latitude '{text}' .*write it like"):
        parse_coordinate(text, LATITUDE)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("N 12° 38.000' W 061° 21.400'", (12.63333, -61.35667)),
        ("37º 35’ 00’’ N 00º 59’ 00’’ W", (37.58333, -0.98333)),
        ("12°00,25'N 61°45,11'W", (12.00417, -61.75183)),
        ("13.9665, -61.0275", (13.9665, -61.0275)),
        ("43,698; 7,318", (43.698, 7.318)),
    ],
)
def test_position_in_one_cell_is_split(text, expected):
    lat_text, lon_text = split_position(text)
    position = (parse_coordinate(lat_text, LATITUDE), parse_coordinate(lon_text, LONGITUDE))
    assert position == pytest.approx(expected, abs=1e-5)


@given(
    decimetres=st.tuples(st.integers(0, 999), st.integers(0, 999)),
    template=st.sampled_from(["{}-{}", "{} – {} m", "{}m to {}m"]),
    decimal_separator=st.sampled_from(".,"),
)
def test_formatted_depth_range_round_trips(decimetres, template, decimal_separator):
    expected = tuple(value / 10 for value in decimetres)
    text = template.format(*expected).replace(".", decimal_separator)
    assert parse_depth_range(text) == expected


@pytest.mark.parametrize(
    ("text", "default_unit", "expected"),
    [("10-20 ft", "m", (3.05, 6.1)), ("10", "ft", (3.05, 3.05)), ("4 m", "ft", (4, 4))],
)
def test_depth_unit_is_converted_to_metres(text, default_unit, expected):
    assert parse_depth_range(text, default_unit) == expected


@pytest.mark.parametrize("text", ["-3", "3 fathoms", "08-Mar", "1,234.5", "nan"])
def test_unclear_depth_is_refused(text):
    with pytest.raises(ValueError, match="write a depth like"):
        parse_depth_range(text)
