"""Read access to one MBTiles file."""

import gzip
import hashlib
import html
import logging
import re
import sqlite3
import threading
from pathlib import Path
from typing import Any

from roadstead.errors import UnavailableError
from roadstead.tiles.grid import MAX_ZOOM, Bounds, TileAddress, flip_row, locate_tile
from roadstead.tiles.schemas import TileSetDescription, TileSetKind

logger = logging.getLogger(__name__)

VECTOR_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
MEDIA_TYPES_BY_SIGNATURE = {
    b"\x1f\x8b": VECTOR_MEDIA_TYPE,
    b"\x89PNG": "image/png",
    b"\xff\xd8": "image/jpeg",
    b"RIFF": "image/webp",
}


def detect_media_type(data: bytes) -> str | None:
    """Inspect the bytes, since one MBTiles file can mix JPEG and PNG tiles."""
    matches = (value for key, value in MEDIA_TYPES_BY_SIGNATURE.items() if data.startswith(key))
    return next(matches, None)


def decompress_tile(data: bytes) -> bytes:
    """Vector tiles are stored with gzip; images are returned as they are."""
    return gzip.decompress(data) if detect_media_type(data) == VECTOR_MEDIA_TYPE else data


def parse_bounds(text: str) -> Bounds:
    message = f"metadata bounds={text!r} is not west,south,east,north in degrees"
    try:
        west, south, east, north = (float(part) for part in text.split(","))
    except ValueError:
        raise ValueError(message) from None
    if not (-180 <= west < east <= 180 and -90 <= south < north <= 90):
        raise ValueError(message)
    return west, south, east, north


def strip_markup(text: str) -> str:
    """MBTiles attributions are often HTML links, and the app shows plain text."""
    return html.unescape(re.sub(r"<[^>]*>", "", text)).strip()


class TileSet:
    """Thread-safe. The constructor raises ValueError or sqlite3.Error for an unusable file."""

    def __init__(self, path: Path, tile_set_id: str, kind: TileSetKind) -> None:
        self._lock = threading.Lock()
        self._connection = sqlite3.connect(
            f"{path.resolve().as_uri()}?mode=ro", uri=True, check_same_thread=False
        )
        try:
            self.description = self._read_description(path, tile_set_id, kind)
        except (ValueError, sqlite3.Error):
            self.close()
            raise

    def _read_description(
        self, path: Path, tile_set_id: str, kind: TileSetKind
    ) -> TileSetDescription:
        execute = self._connection.execute
        metadata = {
            name: str(value or "") for name, value in execute("SELECT name, value FROM metadata")
        }
        (min_zoom,) = execute("SELECT min(zoom_level) FROM tiles").fetchone()
        (max_zoom,) = execute("SELECT max(zoom_level) FROM tiles").fetchone()
        if min_zoom is None:
            raise ValueError("the file has no tiles")
        if not {min_zoom, max_zoom} <= set(range(MAX_ZOOM + 1)):
            raise ValueError(f"zoom levels {min_zoom}..{max_zoom} are outside 0..{MAX_ZOOM}")
        (data,) = execute("SELECT tile_data FROM tiles LIMIT 1").fetchone()
        media_type = detect_media_type(data) if isinstance(data, bytes) else None
        if kind != "chart" and media_type in (None, VECTOR_MEDIA_TYPE):
            raise ValueError("its tiles are not PNG, JPEG or WebP images")
        # GDAL writes the same `version` into every file, so it cannot identify an operator's file.
        status = path.stat()
        file_digest = hashlib.sha256(f"{status.st_size}:{status.st_mtime_ns}".encode()).hexdigest()
        return TileSetDescription(
            id=tile_set_id,
            kind=kind,
            version=file_digest[:12] if kind == "imagery" else metadata["version"],
            bounds=list(parse_bounds(metadata.get("bounds", ""))),
            min_zoom=min_zoom,
            max_zoom=max_zoom,
            attribution=strip_markup(
                metadata.get("attribution") or metadata.get("description") or path.stem
            ),
        )

    def _fetch_rows(self, statement: str, parameters: tuple[int, ...]) -> list[Any]:
        try:
            with self._lock:
                return self._connection.execute(statement, parameters).fetchall()
        except sqlite3.Error as error:
            logger.error("Reading tile set %s failed: %s", self.description.id, error)
            raise UnavailableError(f"Tile set {self.description.id} is unreadable") from error

    def read_tile(self, address: TileAddress) -> bytes | None:
        rows = self._fetch_rows(
            "SELECT CAST(tile_data AS BLOB) FROM tiles"
            " WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            (address.zoom, address.x, flip_row(address.zoom, address.y)),
        )
        return rows[0][0] if rows else None

    def list_tile_sizes(self, bounds: Bounds, zoom: int, limit: int) -> dict[TileAddress, int]:
        """Return the stored byte count of at most `limit` tiles that overlap `bounds`."""
        west, south, east, north = bounds
        first, last = locate_tile(west, south, zoom), locate_tile(east, north, zoom)
        rows = self._fetch_rows(
            "SELECT tile_column, tile_row, length(tile_data) FROM tiles WHERE zoom_level = ?"
            " AND tile_column BETWEEN ? AND ? AND tile_row BETWEEN ? AND ?"
            " AND tile_data IS NOT NULL LIMIT ?",
            (zoom, first.x, last.x, flip_row(zoom, first.y), flip_row(zoom, last.y), limit),
        )
        return {TileAddress(zoom, x, flip_row(zoom, row)): size for x, row, size in rows}

    def close(self) -> None:
        self._connection.close()
