import contextlib
import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from roadstead.places.parsing import parse_depth, parse_phone, parse_vhf_channel
from roadstead.places.search_text import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [("2,5", 2.5), ("2.5", 2.5), (" 12 m", 12), ("0", 0), ("", None), ("  ", None)],
)
def test_depth_accepts_typed_forms(text, expected):
    assert parse_depth(text) == expected


@pytest.mark.parametrize("text", ["deep", "3-8", "-2", "nan", "1e2", "10 ft"])
def test_depth_refuses_other_text(text):
    with pytest.raises(ValueError, match="between 0 and 100"):
        parse_depth(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Ch. 09", "9"), ("vhf 22a", "22A"), ("VHF channel 88 B", "88B"), ("1", "1"), ("", None)],
)
def test_vhf_channel_is_normalized(text, expected):
    assert parse_vhf_channel(text) == expected


@pytest.mark.parametrize("text", ["0", "89", "116", "9C", "sixteen"])
def test_vhf_channel_outside_the_range_is_refused(text):
    with pytest.raises(ValueError, match="from 1 to 88"):
        parse_vhf_channel(text)


@pytest.mark.parametrize("text", ["16/68", "9 or 12", "9, 16"])
def test_two_vhf_channels_get_their_own_message(text):
    with pytest.raises(ValueError, match="one VHF channel"):
        parse_vhf_channel(text)


@pytest.mark.parametrize(
    ("text", "country_code", "expected"),
    [
        ("+33 (0)4 12 34 56 78", "FR", "+33412345678"),
        ("0033 4 12 34 56 78", "VG", "+33412345678"),
        ("0596 74 00 00", "MQ", "+596596740000"),
        ("Tel: 020/123-456", "HR", "+38520123456"),
        ("", "FR", None),
    ],
)
def test_phone_is_stored_in_e164_form(text, country_code, expected):
    assert parse_phone(text, country_code) == expected


@pytest.mark.parametrize(
    "text",
    [
        "+33 4 12 34 56 78 / +33 6 12 34 56 78",
        "04 12 34 56 78; 06 12 34 56 78",
        "+33412345678 +33612345678",
    ],
)
def test_two_phone_numbers_get_their_own_message(text):
    with pytest.raises(ValueError, match="one phone number"):
        parse_phone(text, "FR")


@pytest.mark.parametrize("text", ["12", "call the harbour master", "+999 123456789"])
def test_impossible_phone_number_is_refused(text):
    with pytest.raises(ValueError, match="such as"):
        parse_phone(text, "FR")


@settings(derandomize=True, max_examples=200)
@given(st.text(alphabet="0123456789+ ()-/.", max_size=20))
def test_accepted_phone_number_is_e164(text):
    with contextlib.suppress(ValueError):
        phone = parse_phone(text, "GR")
        assert phone is None or re.fullmatch(r"\+[1-9][0-9]{4,18}", phone)


@settings(derandomize=True, max_examples=200)
@given(st.text(max_size=20))
def test_search_text_normalization_is_idempotent(text):
    normalized_text = normalize_search_text(text)

    assert normalize_search_text(normalized_text) == normalized_text
