import pytest
from sqlmodel import col, select
from typer.testing import CliRunner

from roadstead.cli import app
from roadstead.places.models import Place


@pytest.fixture
def import_file(database, settings):
    """Run `roadstead import-places` on the test database, and return click's result."""

    def invoke_command(path, *options):
        return CliRunner().invoke(
            app,
            ["import-places", str(path), *options],
            env={"DATABASE_URL": settings.database_url},
            catch_exceptions=False,
        )

    return invoke_command


@pytest.fixture
def import_text(import_file, tmp_path):
    def write_and_import(text, *options, file_name="places.csv", encoding="utf-8"):
        path = tmp_path / file_name
        path.write_bytes(text.encode(encoding))
        return import_file(path, *options)

    return write_and_import


@pytest.fixture
def list_places(database):
    def select_places():
        with database.begin_transaction() as session:
            return session.exec(select(Place).order_by(col(Place.id))).all()

    return select_places
