import os
import secrets
from contextlib import contextmanager
from unittest.mock import patch

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from roadstead.config import SERVER_DIRECTORY
from roadstead.models import metadata

DEFAULT_DATABASE_URL = "postgresql:///postgres"
ALEMBIC_CONFIG = Config(SERVER_DIRECTORY / "alembic.ini")


def get_database_url(name):
    """Return the address of database `name` on the server that DATABASE_URL names."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL).set(database=name)
    return url.render_as_string(hide_password=False)


@contextmanager
def create_test_database():
    """Yield the address of a new, migrated database, and drop it afterwards."""
    name = f"roadstead_test_{secrets.token_hex(4)}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
            with patch.dict(os.environ, DATABASE_URL=get_database_url(name)):
                command.upgrade(ALEMBIC_CONFIG, "head")
            yield get_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def delete_all_rows(database):
    with database.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
