"""Lists the places of an area, and bundles what a phone stores about each."""

from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path

from sqlmodel import Session, col, select

from roadstead.areas.schemas import AreaInventory, PlaceBundle
from roadstead.areas.thumbnails import load_thumbnail_keys, sum_thumbnail_bytes
from roadstead.auth.models import User
from roadstead.columns import get_current_time
from roadstead.errors import InvalidInputError, NotFoundError
from roadstead.media.queries import load_place_media
from roadstead.pagination import PAGE_SIZE
from roadstead.places.filters import BoundingBox, build_bounding_box_conditions
from roadstead.places.location import PlaceLocation
from roadstead.places.lookup import get_place
from roadstead.places.models import Place
from roadstead.places.serialization import serialize_place
from roadstead.reviews.queries import load_review_pages
from roadstead.tides.service import build_tides
from roadstead.weather.interpolation import GriddedRun
from roadstead.weather.service import build_forecast

MAX_AREA_PLACE_COUNT = 1000

# Typical sizes after gzip: a place with its forecast and tides, and one review or warning.
ESTIMATED_PLACE_BYTES = 1200
ESTIMATED_CONTRIBUTION_BYTES = 150


def build_inventory(
    session: Session, bbox: BoundingBox, viewer: User | None, media_directory: Path
) -> AreaInventory:
    rows = session.exec(
        select(Place.id, Place.review_count, Place.warning_count)
        .where(Place.status == "active", *build_bounding_box_conditions(bbox))
        .limit(MAX_AREA_PLACE_COUNT + 1)
    ).all()
    if len(rows) > MAX_AREA_PLACE_COUNT:
        raise InvalidInputError(
            f"bbox must hold at most {MAX_AREA_PLACE_COUNT} places",
            code="area_too_large",
            field="bbox",
        )
    place_ids = sorted(place_id for place_id, _, _ in rows)
    contribution_count = sum(
        min(review_count, PAGE_SIZE) + min(warning_count, PAGE_SIZE)
        for _, review_count, warning_count in rows
    )
    keys_by_place = load_thumbnail_keys(session, place_ids, viewer)
    thumbnail_keys = [key for keys in keys_by_place.values() for key in keys]
    return AreaInventory(
        place_ids=place_ids,
        place_byte_count=len(rows) * ESTIMATED_PLACE_BYTES
        + contribution_count * ESTIMATED_CONTRIBUTION_BYTES,
        thumbnail_count=len(thumbnail_keys),
        thumbnail_byte_count=sum_thumbnail_bytes(thumbnail_keys, media_directory),
    )


def list_visible_places(session: Session, place_ids: Sequence[int]) -> list[Place]:
    """Return each visible place once, with the target in place of a merged one."""
    places_by_id = {}
    for row in session.exec(select(Place).where(col(Place.id).in_(place_ids))).all():
        # The row is in the session already, so only following a merge costs a query.
        with suppress(NotFoundError):
            place = get_place(session, row.id)
            places_by_id[place.id] = place
    return list(places_by_id.values())


def build_bundles(
    session: Session, place_ids: Sequence[int], viewer: User | None, runs: Sequence[GriddedRun]
) -> list[PlaceBundle]:
    places = list_visible_places(session, place_ids)
    visible_ids = [place.id for place in places]
    media = load_place_media(session, visible_ids, viewer)
    review_pages = load_review_pages(session, visible_ids, viewer)
    thumbnail_keys = load_thumbnail_keys(session, visible_ids, viewer)
    start_time = get_current_time()
    bundles = []
    for place in places:
        location = PlaceLocation(place.id, place.lat, place.lon, place.time_zone)
        bundles.append(
            PlaceBundle(
                place=serialize_place(place),
                media=media[place.id],
                reviews=review_pages[place.id],
                forecast=build_forecast(runs, location, start_time),
                tides=build_tides(location, start_time),
                thumbnail_keys=thumbnail_keys[place.id],
            )
        )
    return bundles
