"""Reads the manifest and encodes cells as columns."""

from itertools import pairwise

from sqlalchemy import Integer, type_coerce
from sqlalchemy import select as select_columns
from sqlmodel import Session, col, select, text

from roadstead.places.index.grid import get_cell_origin
from roadstead.places.index.schemas import (
    PlaceIndexCells,
    PlaceIndexColumns,
    PlaceIndexManifest,
    PlaceIndexRegion,
)
from roadstead.places.models import Place, PlaceIndexCell
from roadstead.places.serialization import SUMMARY_COLUMNS, SummaryJson, build_summary_json
from roadstead.places.vocabulary import AMENITIES, COMPASS_POINTS, PLACE_TYPES, SEABEDS, SERVICES

OFFSET_UNITS_PER_DEGREE = 100_000

# A new or restored database counts versions again, and gives the table a new object id.
GENERATION_QUERY = text("SELECT 'place_index_cells'::regclass::oid::text")


def read_manifest(session: Session) -> PlaceIndexManifest:
    statement = select(PlaceIndexCell.key, PlaceIndexCell.version).order_by(col(PlaceIndexCell.key))
    versions = dict(session.exec(statement).all())
    return PlaceIndexManifest(
        generation=session.scalar(GENERATION_QUERY),
        cell_key_deltas=[key - previous_key for previous_key, key in pairwise([0, *versions])],
        cell_versions=list(versions.values()),
    )


def read_cells(session: Session, cell_keys: list[int]) -> PlaceIndexCells:
    """Return the cells' rows. A cell that never held a place has version 0."""
    # Versions are read first. A concurrent change then causes one repeated download, whereas the
    # other order would label old rows with the new version.
    versions = dict(
        session.exec(
            select(PlaceIndexCell.key, PlaceIndexCell.version).where(
                col(PlaceIndexCell.key).in_(cell_keys)
            )
        ).all()
    )
    rows = session.connection().execute(
        select_columns(type_coerce(Place.index_cell_key, Integer), *SUMMARY_COLUMNS)
        .where(col(Place.index_cell_key).in_(cell_keys), col(Place.status) == "active")
        # Similar rows next to each other compress better.
        .order_by(Place.type, col(Place.review_count), col(Place.index_cell_key), col(Place.id))
    )
    regions: dict[tuple[str, str, str], int] = {}
    encoded_rows = [encode_row(row[0], build_summary_json(row[1:]), regions) for row in rows]
    column_names = [field.alias or name for name, field in PlaceIndexColumns.model_fields.items()]
    return PlaceIndexCells(
        cell_keys=cell_keys,
        cell_versions=[versions.get(key, 0) for key in cell_keys],
        regions=[
            PlaceIndexRegion(country_code=code, country_name=name, time_zone=time_zone)
            for code, name, time_zone in regions
        ],
        columns=PlaceIndexColumns.model_validate(
            {name: [row[name] for row in encoded_rows] for name in column_names}
        ),
    )


def encode_row(
    cell_key: int, summary: SummaryJson, regions: dict[tuple[str, str, str], int]
) -> SummaryJson:
    """Return one value per column of PlaceIndexColumns. Adds the row's region to `regions`."""
    origin_lat, origin_lon = get_cell_origin(cell_key)
    region = (summary["countryCode"], summary["countryName"], summary["timeZone"])
    return summary | {
        "cellKey": cell_key,
        "id": int(summary["id"]),
        "type": PLACE_TYPES.index(summary["type"]),
        "latOffset": round((summary["lat"] - origin_lat) * OFFSET_UNITS_PER_DEGREE),
        "lonOffset": round((summary["lon"] - origin_lon) * OFFSET_UNITS_PER_DEGREE),
        "region": regions.setdefault(region, len(regions)),
        "seabed": SEABEDS.index(summary["seabed"]) if summary["seabed"] else None,
        "shelterFrom": encode_mask(summary["shelterFrom"], COMPASS_POINTS),
        "estimatedShelterFrom": encode_mask(summary["estimatedShelterFrom"], COMPASS_POINTS),
        "services": encode_mask(summary["services"], SERVICES),
        "amenities": encode_mask(summary["amenities"], AMENITIES),
    }


def encode_mask(values: list[str], order: tuple[str, ...]) -> int:
    return sum(1 << order.index(value) for value in values)
