"""Batched reads for offline use. None of them counts a view."""

from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.areas import service
from roadstead.areas.schemas import (
    AreaInventory,
    PlaceBundleList,
    PlaceBundleRequest,
    ThumbnailList,
    ThumbnailRequest,
)
from roadstead.areas.thumbnails import read_thumbnails
from roadstead.auth.dependencies import Viewer
from roadstead.config import SettingsDependency
from roadstead.database import SessionDependency
from roadstead.places.filters import parse_bounding_box
from roadstead.weather.dependencies import ForecastRunsDependency

router = APIRouter(prefix="/areas", tags=["areas"])


@router.get("/inventory")
def get_area_inventory(
    bbox: Annotated[str, Query(description="west,south,east,north in degrees")],
    session: SessionDependency,
    settings: SettingsDependency,
    viewer: Viewer,
) -> AreaInventory:
    """List the places of an area with their download size. Over 1,000 give `area_too_large`."""
    bounding_box = parse_bounding_box(bbox)
    return service.build_inventory(session, bounding_box, viewer, settings.media_directory)


@router.post("/bundles")
def read_place_bundles(
    body: PlaceBundleRequest,
    runs: ForecastRunsDependency,
    session: SessionDependency,
    viewer: Viewer,
) -> PlaceBundleList:
    """A merged place is replaced by its target. Hidden and unknown places are omitted."""
    return PlaceBundleList(items=service.build_bundles(session, body.place_ids, viewer, runs))


@router.post("/thumbnails")
def read_thumbnail_batch(
    body: ThumbnailRequest, session: SessionDependency, settings: SettingsDependency
) -> ThumbnailList:
    """Hidden and unknown photos are omitted."""
    return ThumbnailList(items=read_thumbnails(session, body.keys, settings.media_directory))
