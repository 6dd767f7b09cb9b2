"""Parsers that turn typed phone numbers, VHF channels and depths into their stored form.

They raise PydanticCustomError, a ValueError whose type becomes the field error's code.
"""

import re

import phonenumbers
from pydantic_core import PydanticCustomError

MAX_DEPTH_M = 100
MAX_VHF_CHANNEL = 88

DEPTH_PATTERN = re.compile(r"([0-9]{1,3}(?:[.,][0-9]*)?|[.,][0-9]+)\s*m?", re.IGNORECASE)
VHF_CHANNEL_PATTERN = re.compile(
    r"(?:vhf[\s.:]*)?(?:(?:channel|canale?|ch)[\s.:]*)?0?([0-9]{1,2})\s*([ab]?)", re.IGNORECASE
)
DIGIT_GROUP_PATTERN = re.compile(r"[0-9]+")
PHONE_CHARACTERS_PATTERN = re.compile(r"(?:tel[.:\s]*)?([0-9\s+().\-–/]+)", re.IGNORECASE)
PHONE_SEPARATOR_PATTERN = re.compile(r"[/,;]|\bor\b|\s-\s|(?<=[0-9])\s*(?=\+)")
MIN_PHONE_DIGIT_COUNT = 7


def parse_depth(text: str) -> float | None:
    """Return the depth in metres, or None for blank `text`. Accepts a decimal comma."""
    if not text.strip():
        return None
    match = DEPTH_PATTERN.fullmatch(text.strip())
    if match is None:
        raise PydanticCustomError("invalid_depth", "Enter a depth between 0 and 100 m")
    return float(match[1].replace(",", "."))


def parse_vhf_channel(text: str) -> str | None:
    """Return the channel without prefix or leading zero ("9", "22A"), or None for blank `text`."""
    if not text.strip():
        return None
    if len(DIGIT_GROUP_PATTERN.findall(text)) > 1:
        raise PydanticCustomError("multiple_vhf_channels", "Enter one VHF channel only")
    match = VHF_CHANNEL_PATTERN.fullmatch(text.strip())
    if match is None or not 1 <= int(match[1]) <= MAX_VHF_CHANNEL:
        raise PydanticCustomError(
            "invalid_vhf_channel", "Enter a VHF channel from 1 to 88, such as 9 or 22A"
        )
    return f"{int(match[1])}{match[2].upper()}"


def parse_phone(text: str, country_code: str) -> str | None:
    """Return the number in E.164 form, or None for blank `text`.

    A national number is read with `country_code`. A leading 00 means + in every country,
    including those whose own international prefix is 011.
    """
    if not text.strip():
        return None
    if _count_phone_numbers(text) > 1:
        raise PydanticCustomError("multiple_phones", "Enter one phone number only")
    invalid_phone_error = PydanticCustomError(
        "invalid_phone", "Enter a phone number such as +33 4 12 34 56 78"
    )
    match = PHONE_CHARACTERS_PATTERN.fullmatch(text.strip())
    if match is None:
        raise invalid_phone_error
    try:
        number = phonenumbers.parse(re.sub(r"^\(?00", "+", match[1]), country_code)
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    # Only the length is checked: the library's list of assigned ranges lags behind reality.
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _count_phone_numbers(text: str) -> int:
    parts = PHONE_SEPARATOR_PATTERN.split(text)
    return sum(sum(map(str.isdigit, part)) >= MIN_PHONE_DIGIT_COUNT for part in parts)
