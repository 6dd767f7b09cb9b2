import pytest


@pytest.fixture
def member(factory):
    return factory.create_member()


@pytest.fixture
def place(factory):
    return factory.create_place()
