import pytest

from tests.support.community import create_post, create_thread, seed_community
from tests.support.contributions import post_note, post_photo, post_review, post_warning


@pytest.fixture
def group_path(database):
    return seed_community(database)


@pytest.fixture
def place(factory, member):
    return factory.create_place(name="Abelike Bay", created_by=member.id)


@pytest.fixture
def thread_path(client, member, place, group_path):
    """Give `member` one item of every kind, and return the URL path of their thread."""
    for post_item in (post_review, post_photo, post_note, post_warning):
        post_item(client, member, place).raise_for_status()
    client.put(f"{group_path}/membership", headers=member.headers).raise_for_status()
    create_post(client, group_path, member)
    thread_path = create_thread(client, member, title="Which anchor?")
    create_post(client, thread_path, member)
    return thread_path
