"""Builds the guides from the files in data/guides, which its README describes."""

import tomllib
from datetime import UTC, datetime, time
from typing import Any

from pydantic import BaseModel

from roadstead.config import DATA_DIRECTORY
from roadstead.geo.countries import get_country_name
from roadstead.guides.content import (
    SECTION_TITLES,
    GuideContent,
    GuideSectionInput,
    GuideSourceInput,
    RescueNumberInput,
    SectionKey,
)
from roadstead.guides.models import CountryGuide

GUIDES_DIRECTORY = DATA_DIRECTORY / "guides"
DISTRESS_PARAGRAPH = (
    "In distress, call MAYDAY on VHF 16, and send a DSC alert (channel 70) if your radio has one."
)

Sources = dict[str, GuideSourceInput]


class Fact(BaseModel):
    countries: list[str]
    section: SectionKey
    text: str
    sources: list[str]


class BundledNumber(BaseModel):
    countries: list[str]
    service: str
    phone: str
    sources: list[str]


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((GUIDES_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def build_section(key: SectionKey, facts: list[Fact], sources: Sources) -> GuideSectionInput:
    section_facts = [fact for fact in facts if fact.section == key]
    paragraphs = [DISTRESS_PARAGRAPH] if key == "emergency" else []
    paragraphs += [fact.text for fact in section_facts]
    source_keys = dict.fromkeys(name for fact in section_facts for name in fact.sources)
    return GuideSectionInput(
        key=key, body="\n\n".join(paragraphs), sources=[sources[name] for name in source_keys]
    )


def build_content(
    country_code: str, facts: list[Fact], numbers: list[BundledNumber], sources: Sources
) -> GuideContent:
    country_facts = [fact for fact in facts if country_code in fact.countries]
    return GuideContent(
        sections=[build_section(key, country_facts, sources) for key in SECTION_TITLES],
        rescue_numbers=[
            RescueNumberInput(
                service=number.service,
                phone=number.phone,
                sources=[sources[name] for name in number.sources],
            )
            for number in numbers
            if country_code in number.countries
        ],
    )


def load_bundled_guides() -> list[CountryGuide]:
    countries = read_data_file("countries")
    sources = {key: GuideSourceInput(**item) for key, item in read_data_file("sources").items()}
    facts = [Fact(**item) for sea in countries["seas"] for item in read_data_file(sea)["fact"]]
    numbers = [BundledNumber(**item) for item in read_data_file("rescue-numbers")["number"]]
    guides = [
        CountryGuide(
            country_code=country_code,
            name=get_country_name(country_code),
            sea=sea,
            aliases=countries["aliases"].get(country_code, []),
            content=build_content(country_code, facts, numbers, sources).dump_for_storage(),
            # Noon UTC is the same calendar date in every covered time zone.
            updated_at=datetime.combine(countries["compiled_on"], time(12), UTC),
        )
        for sea, country_codes in countries["seas"].items()
        for country_code in country_codes
    ]
    entries: list[Fact | BundledNumber] = [*facts, *numbers]
    listed_codes = {code for entry in entries for code in entry.countries}
    if unknown_codes := listed_codes - {guide.country_code for guide in guides}:
        raise ValueError(f"countries.toml lacks the country codes {sorted(unknown_codes)}")
    return guides
