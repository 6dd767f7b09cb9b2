"""The `roadstead import-places` command."""

from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import track
from sqlmodel import Session

from roadstead.config import load_settings
from roadstead.database import Database
from roadstead.imports.readers.files import read_source_file
from roadstead.imports.records import ImportFileError, SourceRecord
from roadstead.imports.report import format_ignored_columns, format_report
from roadstead.imports.service import ImportOptions, PlaceImporter, RecordResult
from roadstead.places.rules import DUPLICATE_DISTANCE_M
from roadstead.places.vocabulary import PlaceType


def import_places(
    file: Annotated[
        Path,
        typer.Argument(exists=True, dir_okay=False, help="GPX, KML, GeoJSON, Overpass JSON or CSV"),
    ],
    source: Annotated[
        str | None,
        typer.Option(help="Credited on each place. Default: the file's own, or its name."),
    ] = None,
    license_name: Annotated[
        str | None, typer.Option("--license", help="Shown on each place. Default: the file's own.")
    ] = None,
    default_type: Annotated[
        PlaceType | None, typer.Option(case_sensitive=False, help="For records without a type.")
    ] = None,
    duplicate_distance: Annotated[
        int,
        typer.Option(
            min=DUPLICATE_DISTANCE_M,
            max=10_000,
            help="Skip a new record within this many metres of a place of the same type.",
        ),
    ] = DUPLICATE_DISTANCE_M,
    encoding: Annotated[str, typer.Option(help="Text encoding of a CSV file.")] = "utf-8",
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, but save nothing.")] = False,
    verbose: Annotated[bool, typer.Option("--verbose", help="List every record.")] = False,
) -> None:
    """Import places from a file. Safe to repeat; never overwrites a member's edit."""
    try:
        source_file = read_source_file(file, encoding)
    except ImportFileError as error:
        typer.echo(f"Cannot import {file.name}: {error}", err=True)
        raise typer.Exit(code=1) from error

    options = ImportOptions(
        source=source or source_file.source or file.stem,
        license=license_name or source_file.license,
        default_type=default_type,
        duplicate_distance_m=duplicate_distance,
    )
    typer.echo(f"Source: {options.source}. Licence: {options.license or 'none (see --license)'}.")
    if source_file.ignored_columns:
        typer.echo(format_ignored_columns(source_file.ignored_columns))
    if not source_file.records:
        typer.echo("Nothing to import: the file has no rows, features, waypoints or placemarks.")

    results = import_records(source_file.records, options, is_dry_run=dry_run)
    typer.echo("\n".join(format_report(results, is_verbose=verbose)))
    if dry_run:
        typer.echo("Dry run: nothing was saved.")


def import_records(
    records: list[SourceRecord], options: ImportOptions, *, is_dry_run: bool
) -> list[RecordResult]:
    """Import in one transaction. A dry run does the same work but never commits."""
    console = Console(stderr=True)
    engine = Database(load_settings()).engine
    with Session(engine) as session:
        importer = PlaceImporter(session, options)
        progress = track(records, "Importing", console=console, disable=not console.is_terminal)
        results = [importer.import_record(record) for record in progress]
        if not is_dry_run:
            session.commit()
    engine.dispose()
    return results
