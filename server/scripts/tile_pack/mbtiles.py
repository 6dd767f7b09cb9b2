"""MBTiles 1.3 writer."""

import hashlib
import sqlite3
from collections.abc import Iterable
from contextlib import closing
from pathlib import Path

from tile_pack.grid import MAX_LATITUDE, Tile

SCHEMA = """
CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
"""


def write_mbtiles(
    path: Path, metadata: dict[str, str], tiles: Iterable[tuple[Tile, bytes]]
) -> None:
    """Replace `path`. The `version` entry is a digest of the tiles."""
    path.unlink(missing_ok=True)
    digest = hashlib.sha256()
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(SCHEMA)
        for tile, data in tiles:
            row_from_south = 2**tile.zoom - 1 - tile.y
            connection.execute(
                "INSERT INTO tiles VALUES (?, ?, ?, ?)", (tile.zoom, tile.x, row_from_south, data)
            )
            digest.update(data)
        (max_zoom,) = connection.execute("SELECT max(zoom_level) FROM tiles").fetchone()
        derived_metadata = {
            "name": path.stem,
            "bounds": f"-180,{-MAX_LATITUDE},180,{MAX_LATITUDE}",
            "minzoom": "0",
            "maxzoom": str(max_zoom),
            "version": digest.hexdigest()[:12],
        }
        connection.executemany(
            "INSERT INTO metadata VALUES (?, ?)", (derived_metadata | metadata).items()
        )
        connection.commit()
        connection.execute("VACUUM")
