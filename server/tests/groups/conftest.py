import pytest

from tests.support.community import seed_community


@pytest.fixture
def group_path(database):
    return seed_community(database)


@pytest.fixture
def group_member(client, factory, group_path):
    member = factory.create_member()
    client.put(f"{group_path}/membership", headers=member.headers).raise_for_status()
    return member
