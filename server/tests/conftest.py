import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from roadstead.application import create_app
from roadstead.config import Settings
from tests.support.database import create_test_database, delete_all_rows
from tests.support.factories import Factory
from tests.support.live_server import run_live_server
from tests.support.mailbox import run_mailbox

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.register_profile(
    "long", hypothesis_settings.get_profile("seeded"), derandomize=False, max_examples=1500
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server():
    with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture(scope="session")
def settings(tmp_path_factory, smtp_server):
    with create_test_database() as database_url:
        yield Settings(
            database_url=database_url,
            media_directory=tmp_path_factory.mktemp("media"),
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
        )


@pytest.fixture(scope="session")
def shared_client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def database(shared_client):
    """The application's database, with every table empty."""
    database = shared_client.app.state.database
    delete_all_rows(database)
    return database


@pytest.fixture
def client(shared_client, database):
    return shared_client


@pytest.fixture
def factory(database):
    return Factory(database)


@pytest.fixture
def member(factory):
    return factory.create_member()


@pytest.fixture
def place(factory):
    return factory.create_place()


@pytest.fixture(scope="session")
def shared_live_url(settings):
    with run_live_server(create_app(settings)) as url:
        yield url


@pytest.fixture
def live_url(shared_live_url, database):
    """The address of a second worker on the same database. TestClient cannot read a stream."""
    return shared_live_url
