import pytest
from sqlmodel import select

from roadstead.guides.seed import seed_guides
from roadstead.places.models import PlaceEdit
from tests.contract.examples import Content
from tests.support.community import create_post, create_thread, seed_community
from tests.support.contributions import post_photo, post_review, post_warning
from tests.support.moderation import post_report


@pytest.fixture
def content(client, database, factory):
    """One row of each kind, written by the member."""
    member = factory.create_member()
    # Charlotte Amalie has a tide station.
    place = factory.create_place(
        lat=18.33, lon=-64.93, country_code="VI", time_zone="America/St_Thomas"
    )
    client.patch(f"/places/{place.id}", json={"seabed": "sand"}, headers=member.headers)
    group_path = seed_community(database)
    client.put(f"{group_path}/membership", headers=member.headers)
    thread_path = create_thread(client, member)
    photo = post_photo(client, member, place).json()
    post_report(client, member, "media", photo["id"])
    with database.begin_transaction() as session:
        edit_id = session.exec(select(PlaceEdit.id)).one()
    return Content(
        member=member,
        moderator=factory.create_moderator(),
        place_id=str(place.id),
        other_place_id=str(factory.create_place().id),
        other_user_id=str(factory.create_member().id),
        edit_id=str(edit_id),
        photo=photo,
        warning=post_warning(client, member, place).json(),
        review=post_review(client, member, place).json(),
        group_post=create_post(client, group_path, member),
        reply=create_post(client, thread_path, member),
    )


@pytest.fixture(autouse=True)
def seed_guides_for_guide_routes(request, database):
    if "guide" in request.node.name:
        with database.begin_transaction() as session:
            seed_guides(session)
