import pytest

from tests.support.community import create_thread, seed_community


@pytest.fixture
def author(database, factory):
    seed_community(database)
    return factory.create_member()


@pytest.fixture
def thread_path(client, author):
    return create_thread(client, author)
