import pytest
from sqlmodel import delete

from roadstead.auth.models import User
from roadstead.guides.models import CountryGuide
from roadstead.guides.seed import seed_guides

BLOG = {"title": "A blog", "url": "https://blog.example.com/a"}
OTHER_BLOG = {"title": "Another blog", "url": "https://other.example.org/"}


def run_seed(database):
    with database.begin_transaction() as session:
        seed_guides(session)


@pytest.fixture
def guide(client, database):
    run_seed(database)
    return client.get("/guides/gr").json()


@pytest.fixture
def save_guide(client, factory):
    headers = factory.create_moderator().headers
    return lambda body: client.put("/guides/GR", json=body, headers=headers)


def test_list_holds_every_guide_in_full(client, guide):
    guides = client.get("/guides").json()["items"]

    assert len(guides) == 58
    assert guide in guides
    assert [section["title"] for section in guide["sections"]] == [
        "Entry formalities",
        "Cruising permits",
        "Fees",
        "Weather patterns",
        "Emergency numbers",
    ]


def test_section_without_facts_says_so(client, guide):
    section = client.get("/guides/LY").json()["sections"][0]

    assert not section["hasVerifiedFacts"]
    assert section["body"].startswith("Nothing has been verified")


def test_unknown_country_is_not_found(client, guide):
    assert client.get("/guides/NO").json()["code"] == "guide_not_found"


def test_moderator_edit_is_published_with_its_editor(client, guide, save_guide):
    guide["sections"][2]["body"] = "A new fee."

    save_guide(guide).raise_for_status()

    saved_guide = client.get("/guides/GR").json()
    assert saved_guide["sections"][2]["body"] == "A new fee."
    assert saved_guide["updatedBy"]["displayName"] == "Member 1"


def test_member_cannot_edit(client, factory, guide):
    response = client.put("/guides/GR", json=guide, headers=factory.create_member().headers)

    assert response.status_code == 403


def test_edit_of_an_outdated_version_conflicts(guide, save_guide):
    save_guide(guide).raise_for_status()

    assert save_guide(guide).json()["code"] == "edit_conflict"


@pytest.mark.parametrize(
    ("index", "change", "expected_code"),
    [
        (0, {"sources": []}, "source_missing"),
        (0, {"sources": [BLOG | {"url": "tel:112"}]}, "url_scheme"),
        (0, {"key": "fees"}, "sections_incomplete"),
        (4, {"body": "Call for help."}, "vhf_16_missing"),
    ],
)
def test_invalid_section_is_rejected(guide, save_guide, index, change, expected_code):
    guide["sections"][index] |= change

    assert save_guide(guide).json()["fieldErrors"][0]["code"] == expected_code


@pytest.mark.parametrize(
    ("sources", "expected_status"),
    [
        ([BLOG], 422),
        ([BLOG, BLOG | {"url": "https://www.blog.example.com/b"}], 422),
        ([BLOG, OTHER_BLOG], 200),
        ([BLOG | {"isOfficial": True}], 200),
    ],
)
def test_rescue_number_needs_an_official_source_or_two(guide, save_guide, sources, expected_status):
    guide["rescueNumbers"][0]["sources"] = sources

    assert save_guide(guide).status_code == expected_status


def test_seed_keeps_an_edit_even_after_its_editor_is_deleted(client, database, guide, save_guide):
    guide["sections"][2]["body"] = "A new fee."
    save_guide(guide).raise_for_status()
    with database.begin_transaction() as session:
        session.exec(delete(User))

    run_seed(database)

    assert client.get("/guides/GR").json()["sections"][2]["body"] == "A new fee."


def test_seed_refreshes_an_unedited_guide(client, database, guide):
    with database.begin_transaction() as session:
        session.get(CountryGuide, "GR").content = {"sections": [], "rescue_numbers": []}

    run_seed(database)

    assert client.get("/guides/GR").json() == guide | {"version": 2}


def test_repeated_seed_keeps_the_version(client, database, guide):
    run_seed(database)

    assert client.get("/guides/GR").json() == guide
