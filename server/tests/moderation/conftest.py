import pytest

from tests.moderation.content import create_content


@pytest.fixture
def moderator(factory):
    return factory.create_member(is_moderator=True, display_name="Moderator")


@pytest.fixture
def author(factory):
    return factory.create_member(display_name="Author")


@pytest.fixture
def place(factory):
    return factory.create_place(name="Vlicho")


@pytest.fixture
def content(client, database, factory, author):
    return create_content(client, database, factory, author)
