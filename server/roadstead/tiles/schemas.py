"""Request and response bodies of the tile routes."""

from typing import Annotated, Literal

from pydantic import Field

from roadstead.schemas import RequestSchema, ResponseSchema

MAX_BATCH_TILE_COUNT = 200

TileSetKind = Literal["chart", "satellite", "imagery"]

TileKey = Annotated[
    str,
    Field(
        pattern=r"^[a-z0-9-]{1,40}/[0-9]{1,2}/[0-9]{1,7}/[0-9]{1,7}$",
        description="tileSetId/zoom/x/y",
    ),
]


class TileSetDescription(ResponseSchema):
    id: str
    kind: TileSetKind
    version: str
    bounds: list[float] = Field(min_length=4, max_length=4, description="west, south, east, north")
    min_zoom: int
    max_zoom: int
    attribution: str


class TileManifest(ResponseSchema):
    items: list[TileSetDescription]


class TileInventoryItem(ResponseSchema):
    key: TileKey
    byte_count: int


class TileInventory(ResponseSchema):
    items: list[TileInventoryItem]
    byte_count: int


class TileBatchRequest(RequestSchema):
    keys: list[TileKey] = Field(min_length=1, max_length=MAX_BATCH_TILE_COUNT)


class TileBatchItem(ResponseSchema):
    key: TileKey
    data: str | None = Field(description="The tile in base64, or null if the set has no such tile")


class TileBatch(ResponseSchema):
    items: list[TileBatchItem]
