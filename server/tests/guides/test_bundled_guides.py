import re
from collections import Counter

import pytest

from roadstead.guides.bundled import load_bundled_guides, read_data_file

AMOUNT_PATTERN = re.compile(r"[€$£]|\d ?(euro|dollar|EUR|USD)")


@pytest.fixture(scope="module")
def guides():
    return load_bundled_guides()


def test_every_covered_country_has_a_guide(guides):
    assert Counter(guide.sea for guide in guides) == {"mediterranean": 23, "caribbean": 35}


def test_no_section_quotes_an_amount(guides):
    bodies = [section["body"] for guide in guides for section in guide.content["sections"]]

    assert [body for body in bodies if AMOUNT_PATTERN.search(body)] == []


@pytest.mark.parametrize("sea", ["mediterranean", "caribbean"])
def test_every_fact_cites_a_source(sea):
    assert [fact for fact in read_data_file(sea)["fact"] if not fact["sources"]] == []
