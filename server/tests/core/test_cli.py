import pytest
from sqlmodel import func, select
from typer.testing import CliRunner

from roadstead.cli import app
from roadstead.forum.models import Category
from roadstead.groups.models import Group
from roadstead.guides.models import CountryGuide
from roadstead.places.models import Place


@pytest.fixture
def run_command(database, settings):
    def invoke_command(*arguments):
        environment = {"DATABASE_URL": settings.database_url}
        return CliRunner().invoke(app, arguments, env=environment, catch_exceptions=False)

    return invoke_command


def count_seeded_rows(database):
    with database.begin_transaction() as session:
        return [
            session.exec(select(func.count()).select_from(model)).one()
            for model in (Place, CountryGuide, Group, Category)
        ]


def test_grant_moderator_opens_the_queue(client, factory, run_command):
    member = factory.create_member()

    result = run_command("grant-moderator", member.email.upper())

    assert result.exit_code == 0
    assert client.get("/moderation/queue", headers=member.headers).status_code == 200


def test_grant_moderator_refuses_an_unknown_address(run_command):
    result = run_command("grant-moderator", "nobody@example.com")

    assert result.exit_code != 0
    assert "No account" in result.output


def test_grant_moderator_refuses_an_unverified_address(client, factory, run_command):
    member = factory.create_member(is_email_verified=False)

    result = run_command("grant-moderator", member.email)

    assert result.exit_code != 0
    assert client.get("/me", headers=member.headers).json()["isModerator"] is False


def test_seed_fills_each_table_once(database, run_command):
    assert run_command("seed").exit_code == 0
    row_counts = count_seeded_rows(database)

    assert run_command("seed").exit_code == 0

    assert min(row_counts) > 0
    assert count_seeded_rows(database) == row_counts
