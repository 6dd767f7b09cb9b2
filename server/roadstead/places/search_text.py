"""Name normalisation for search. Must match `src/places/search/normalizeSearchText.ts`."""

import re

from anyascii import anyascii

APOSTROPHE_PATTERN = re.compile(r"['`\"]")
SEPARATOR_PATTERN = re.compile(r"[\s\-/.,:;()]+")


def normalize_search_text(text: str) -> str:
    """Return `text` as lower-case ASCII words without apostrophes, separated by one space."""
    ascii_text = APOSTROPHE_PATTERN.sub("", anyascii(text).lower())
    return SEPARATOR_PATTERN.sub(" ", ascii_text).strip()
