"""Usage: database.py create|drop. Acts on the database that DATABASE_URL names."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from psycopg.rows import TupleRow

# Marks the databases that may receive sample data and test logins.
DEVELOPMENT_COMMENT = "Roadstead development database"

Connection = psycopg.Connection[TupleRow]


def create_database(connection: Connection, name: str) -> None:
    """Create the database `name` unless it exists."""
    postgis_query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
    if not connection.execute(postgis_query).fetchone():
        sys.exit("PostgreSQL has no PostGIS. Install it (Debian: postgresql-15-postgis-3).")
    if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        return
    if connection.info.parameter_status("is_superuser") != "on":
        sys.exit("Enabling PostGIS needs a superuser role. Set DATABASE_URL to one.")
    identifier = sql.Identifier(name)
    connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
    connection.execute(
        sql.SQL("COMMENT ON DATABASE {} IS {}").format(identifier, DEVELOPMENT_COMMENT)
    )


def drop_database(connection: Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    connection.execute(statement.format(sql.Identifier(name)))


def main(action: str) -> None:
    database_url = os.environ["DATABASE_URL"]
    try:
        name = conninfo_to_dict(database_url).get("dbname")
    except psycopg.ProgrammingError:
        name = None
    if not name:
        sys.exit("Set DATABASE_URL to an address like postgresql://user:password@host/database.")
    try:
        connection = psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a running server and role ({reason}).")
    with connection:
        {"create": create_database, "drop": drop_database}[action](connection, str(name))


if __name__ == "__main__":
    main(sys.argv[1])
