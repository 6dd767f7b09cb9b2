import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from roadstead.application import create_app
from roadstead.cli import app as cli
from roadstead.config import Settings
from tests.support.database import get_database_url
from tests.support.mailbox import find_free_port

UNMIGRATED_DATABASE_URL = get_database_url("postgres")


def run_seed(**environment):
    result = CliRunner().invoke(cli, ["seed"], env=environment)
    assert result.exit_code != 0
    [line] = result.output.splitlines()
    return line


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_database_url_accepts_each_postgresql_scheme(scheme):
    settings = Settings(database_url=f"{scheme}://ana:p%40ss@db/roadstead")

    assert settings.database_url == "postgresql://ana:p%40ss@db/roadstead"


@pytest.mark.parametrize(
    "url", [None, "roadstead", "mysql://a:secret@db/x", "postgres://db:secret"]
)
def test_missing_or_malformed_database_url_is_named_but_not_quoted(url):
    line = run_seed(DATABASE_URL=url)

    assert "DATABASE_URL" in line
    assert "secret" not in line


@pytest.mark.parametrize(
    ("name", "value"), [("DATABASE_POOL_SIZE", "0"), ("SMTP_PORT", "x"), ("SMTP_SENDER", "Ana")]
)
def test_invalid_variable_is_named(name, value):
    assert name in run_seed(DATABASE_URL=UNMIGRATED_DATABASE_URL, **{name: value})


def test_command_reports_an_unreachable_database():
    line = run_seed(DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/absent")

    assert line.startswith("Cannot use DATABASE_URL: ")


def test_command_reports_an_unmigrated_database():
    assert "alembic upgrade head" in run_seed(DATABASE_URL=UNMIGRATED_DATABASE_URL)


def test_health_reports_an_unmigrated_database():
    with TestClient(create_app(Settings(database_url=UNMIGRATED_DATABASE_URL))) as client:
        response = client.get("/health")

    assert response.status_code == 503
    assert "alembic upgrade head" in response.json()["message"]
