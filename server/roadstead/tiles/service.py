"""Tile lookup, inventories of an area, and batches."""

import base64

from roadstead.errors import InvalidInputError, NotFoundError
from roadstead.tiles.catalog import TileCatalog
from roadstead.tiles.grid import MAX_ZOOM, Bounds, TileAddress
from roadstead.tiles.schemas import TileBatch, TileBatchItem, TileInventory, TileInventoryItem
from roadstead.tiles.tile_set import TileSet, decompress_tile

MAX_INVENTORY_TILE_COUNT = 5000
MAX_BATCH_BYTES = 4 * 1024 * 1024


def get_tile_set(catalog: TileCatalog, tile_set_id: str) -> TileSet:
    if tile_set_id not in catalog:
        raise NotFoundError("No such tile set; GET /tiles lists them", code="tile_set_not_found")
    return catalog[tile_set_id]


def validate_address(zoom: int, x: int, y: int) -> TileAddress:
    if not 0 <= zoom <= MAX_ZOOM:
        message = f"zoom must be between 0 and {MAX_ZOOM}"
        raise InvalidInputError(message, code="invalid_tile_address")
    if not (0 <= x < 2**zoom and 0 <= y < 2**zoom):
        message = f"x and y must be between 0 and {2**zoom - 1} at zoom {zoom}"
        raise InvalidInputError(message, code="invalid_tile_address")
    return TileAddress(zoom, x, y)


def build_inventory(catalog: TileCatalog, bounds: Bounds, include_imagery: bool) -> TileInventory:
    """List the tiles that the map needs to show `bounds` at every zoom, in both styles."""
    items: list[TileInventoryItem] = []
    for tile_set_id, tile_set in catalog.items():
        description = tile_set.description
        if description.kind == "imagery" and not include_imagery:
            continue
        for zoom in range(description.min_zoom, description.max_zoom + 1):
            sizes = tile_set.list_tile_sizes(bounds, zoom, limit=MAX_INVENTORY_TILE_COUNT + 1)
            if len(items) + len(sizes) > MAX_INVENTORY_TILE_COUNT:
                message = f"bbox covers more than {MAX_INVENTORY_TILE_COUNT} tiles"
                raise InvalidInputError(message, code="area_too_large", field="bbox")
            items += [
                TileInventoryItem(key=f"{tile_set_id}/{zoom}/{tile.x}/{tile.y}", byte_count=size)
                for tile, size in sizes.items()
            ]
    return TileInventory(items=items, byte_count=sum(item.byte_count for item in items))


def read_batch(catalog: TileCatalog, keys: list[str]) -> TileBatch:
    items = []
    byte_count = 0
    for key in keys:
        tile_set_id, *numbers = key.split("/")
        address = validate_address(*(int(number) for number in numbers))
        data = get_tile_set(catalog, tile_set_id).read_tile(address)
        byte_count += len(data or b"")
        if byte_count > MAX_BATCH_BYTES:
            message = f"keys names more than {MAX_BATCH_BYTES} bytes of tiles"
            raise InvalidInputError(message, code="batch_too_large", field="keys")
        text = None if data is None else base64.b64encode(decompress_tile(data)).decode()
        items.append(TileBatchItem(key=key, data=text))
    return TileBatch(items=items)
