"""Loads the bundled ports, marinas and anchorages."""

import csv

from sqlmodel import Session, select

from roadstead.geo.data_files import SEED_PLACES_PATH
from roadstead.imports.locking import lock_imports
from roadstead.places.creation import build_place, insert_places
from roadstead.places.models import Place
from roadstead.places.rules import find_duplicate
from roadstead.places.schemas import PlaceFields


def seed_places(session: Session) -> None:
    """Insert the bundled places that the database lacks. Existing rows are never changed."""
    lock_imports(session)
    stored_keys = set(session.exec(select(Place.source, Place.source_id).distinct()))
    with SEED_PLACES_PATH.open(encoding="utf-8", newline="") as seed_file:
        places = [
            _build_seed_place(row)
            for row in csv.DictReader(seed_file)
            if (row["source"], row["source_id"]) not in stored_keys
        ]
    # The file has no duplicates of its own, so an empty table needs no check.
    if stored_keys:
        places = [
            place
            for place in places
            if find_duplicate(session, place.type, place.lat, place.lon) is None
        ]
    insert_places(session, places)


def _build_seed_place(row: dict[str, str]) -> Place:
    place = build_place(PlaceFields.model_validate(row))
    place.source, place.source_id, place.license = row["source"], row["source_id"], row["license"]
    return place
