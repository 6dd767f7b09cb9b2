"""Routes of the base map and the operator's imagery. They do not use the database."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query, Request, Response

from roadstead.places.filters import parse_bounding_box
from roadstead.tiles import service
from roadstead.tiles.catalog import TileCatalog, open_catalog
from roadstead.tiles.schemas import TileBatch, TileBatchRequest, TileInventory, TileManifest
from roadstead.tiles.tile_set import (
    MEDIA_TYPES_BY_SIGNATURE,
    VECTOR_MEDIA_TYPE,
    decompress_tile,
    detect_media_type,
)

VERSIONED_CACHE_CONTROL = "public, max-age=31536000, immutable"
UNVERSIONED_CACHE_CONTROL = "public, max-age=86400"
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


@asynccontextmanager
async def hold_catalog_open(app: FastAPI) -> AsyncIterator[None]:
    app.state.tile_catalog = open_catalog(app.state.settings.imagery_directory)
    yield
    for tile_set in app.state.tile_catalog.values():
        tile_set.close()


async def get_catalog(request: Request) -> TileCatalog:
    catalog: TileCatalog = request.app.state.tile_catalog
    return catalog


CatalogDependency = Annotated[TileCatalog, Depends(get_catalog)]

router = APIRouter(prefix="/tiles", tags=["tiles"], lifespan=hold_catalog_open)


@router.get("")
def get_tile_manifest(catalog: CatalogDependency) -> TileManifest:
    return TileManifest(items=[tile_set.description for tile_set in catalog.values()])


@router.get("/inventory")
def get_tile_inventory(
    catalog: CatalogDependency,
    bbox: Annotated[str, Query(description="west,south,east,north in degrees")],
    include_imagery: Annotated[bool, Query(alias="includeImagery")] = False,
) -> TileInventory:
    """List the tiles of an area with their download sizes."""
    return service.build_inventory(catalog, parse_bounding_box(bbox), include_imagery)


@router.post("/batch")
def read_tile_batch(catalog: CatalogDependency, body: TileBatchRequest) -> TileBatch:
    return service.read_batch(catalog, body.keys)


@router.get(
    "/{tile_set_id}/{zoom}/{x}/{y}",
    response_class=Response,
    responses={
        200: {"content": dict.fromkeys(MEDIA_TYPES_BY_SIGNATURE.values(), BINARY_CONTENT)},
        204: {"description": "The set has no tile at this address; use an ancestor"},
        304: {"description": "The cached tile is current"},
    },
)
def get_tile(
    request: Request,
    catalog: CatalogDependency,
    tile_set_id: str,
    zoom: int,
    x: int,
    y: int,
    version: str | None = None,
) -> Response:
    """With the set's current `version`, the response can be cached indefinitely."""
    tile_set = service.get_tile_set(catalog, tile_set_id)
    address = service.validate_address(zoom, x, y)
    is_versioned = version == tile_set.description.version
    headers = {
        "Cache-Control": VERSIONED_CACHE_CONTROL if is_versioned else UNVERSIONED_CACHE_CONTROL,
        "ETag": f'W/"{tile_set.description.version}"',
        "Vary": "Accept-Encoding",
    }
    if request.headers.get("If-None-Match") == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    data = tile_set.read_tile(address)
    if data is None:
        return Response(status_code=204, headers=headers)
    media_type = detect_media_type(data)
    if media_type == VECTOR_MEDIA_TYPE and "gzip" in request.headers.get("Accept-Encoding", ""):
        return Response(data, headers=headers | {"Content-Encoding": "gzip"}, media_type=media_type)
    return Response(decompress_tile(data), headers=headers, media_type=media_type)
