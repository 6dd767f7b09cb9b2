"""The tile sets that a worker serves: the bundled pack and the operator's imagery."""

import hashlib
import logging
import sqlite3
from pathlib import Path

from roadstead.config import DATA_DIRECTORY
from roadstead.tiles.schemas import TileSetKind
from roadstead.tiles.tile_set import TileSet

logger = logging.getLogger(__name__)

BUNDLED_TILE_SETS: dict[str, TileSetKind] = {
    "chart": "chart",
    "satellite-sea": "satellite",
    "satellite-land": "satellite",
}

# Requests name a key of this mapping and never a path, so they cannot reach another file.
TileCatalog = dict[str, TileSet]


def open_imagery_file(path: Path) -> TileSet:
    if path.suffix.lower() != ".mbtiles":
        raise ValueError("its name does not end in .mbtiles")
    if not path.is_file():
        raise ValueError("it is not a regular file")
    if not path.resolve().is_relative_to(path.parent.resolve()):
        raise ValueError("it links to a file outside IMAGERY_DIRECTORY")
    name_digest = hashlib.sha256(bytes(Path(path.name))).hexdigest()
    return TileSet(path, f"imagery-{name_digest[:10]}", "imagery")


def open_imagery(imagery_directory: Path) -> list[TileSet]:
    try:
        paths = sorted(imagery_directory.iterdir())
    except OSError as error:
        logger.warning("IMAGERY_DIRECTORY=%s is unreadable: %s", imagery_directory, error.strerror)
        return []
    tile_sets = []
    for path in paths:
        try:
            tile_sets.append(open_imagery_file(path))
        except (ValueError, OSError, sqlite3.Error) as error:
            logger.warning("Skipped imagery file %s: %s", path.name, error)
    return tile_sets


def open_catalog(imagery_directory: Path | None) -> TileCatalog:
    tile_sets = [
        TileSet(DATA_DIRECTORY / "tiles" / f"{tile_set_id}.mbtiles", tile_set_id, kind)
        for tile_set_id, kind in BUNDLED_TILE_SETS.items()
    ]
    if imagery_directory:
        tile_sets += open_imagery(imagery_directory)
    return {tile_set.description.id: tile_set for tile_set in tile_sets}
