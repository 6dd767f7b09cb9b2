"""The `roadstead` command for operators."""

import typer

import roadstead.models  # noqa: F401
from roadstead.auth.service import find_user_by_email
from roadstead.config import load_settings
from roadstead.database import Database, exit_on_database_error
from roadstead.forum.seed import seed_categories
from roadstead.groups.seed import seed_groups
from roadstead.guides.seed import seed_guides
from roadstead.imports.command import import_places
from roadstead.imports.seed import seed_places
from roadstead.places.index.versions import rebuild_place_index

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command("import-places")(exit_on_database_error()(import_places))


@app.command("seed")
@exit_on_database_error()
def seed_database() -> None:
    """Load places, guides, groups and forum categories. Safe to repeat; keeps every edit."""
    with Database(load_settings()).begin_transaction() as session:
        seed_places(session)
        seed_guides(session)
        seed_groups(session)
        seed_categories(session)
    typer.echo("Reference data is up to date.")


@app.command("grant-moderator")
@exit_on_database_error()
def grant_moderator(email: str) -> None:
    """Make the member with this verified email address a moderator."""
    with Database(load_settings()).begin_transaction() as session:
        user = find_user_by_email(session, email)
        if user is None:
            raise typer.BadParameter(f"No account has the address {email}. Sign up first.")
        if not user.is_email_verified:
            raise typer.BadParameter(f"{email} is not verified. Enter the mailed code first.")
        user.is_moderator = True
    typer.echo(f"{user.display_name} is now a moderator.")


@app.command("rebuild-index")
@exit_on_database_error()
def rebuild_index() -> None:
    """Make phones download the place index again, after a restore or an edit in SQL."""
    with Database(load_settings()).begin_transaction() as session:
        rebuild_place_index(session)
    typer.echo("The place index is rebuilt.")
