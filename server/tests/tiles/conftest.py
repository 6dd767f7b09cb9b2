import io
import sqlite3
from contextlib import ExitStack, closing

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from roadstead.application import create_app


@pytest.fixture
def png_tile():
    buffer = io.BytesIO()
    Image.new("RGB", (256, 256), "teal").save(buffer, "PNG")
    return buffer.getvalue()


@pytest.fixture
def imagery_directory(tmp_path):
    directory = tmp_path / "imagery"
    directory.mkdir()
    return directory


@pytest.fixture
def write_imagery(imagery_directory, png_tile):
    """Write an MBTiles file whose one tile, 12/2284/1570 in XYZ, covers part of Meganisi."""

    def write_file(name, tile_data=png_tile, **metadata):
        metadata = {"bounds": "20.75,38.63,20.82,38.68", "attribution": "Test scene"} | metadata
        path = imagery_directory / name
        with closing(sqlite3.connect(path)) as connection, connection:
            connection.execute("CREATE TABLE metadata (name, value)")
            connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
            connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
            if tile_data:
                connection.execute("INSERT INTO tiles VALUES (12, 2284, 2525, ?)", (tile_data,))
        return path

    return write_file


@pytest.fixture
def start_client(settings, imagery_directory):
    """Start a worker that reads `imagery_directory`."""
    app_settings = settings.model_copy(update={"imagery_directory": imagery_directory})
    with ExitStack() as stack:
        yield lambda: stack.enter_context(TestClient(create_app(app_settings)))
