"""The tile grid. World coordinates are Web Mercator in 0..1, with y increasing southwards."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from tile_pack.land import DETAIL_AREA

MAX_LATITUDE = 85.0511
# A tile of zoom z is displayed 512 px wide, at map zoom z + 1.
TILE_PIXELS = 512

GeometryArray = NDArray[np.object_]


def project_coordinates(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert rows of (longitude, latitude) to world coordinates."""
    latitudes = np.radians(np.clip(coordinates[:, 1], -MAX_LATITUDE, MAX_LATITUDE))
    y = 0.5 - np.arcsinh(np.tan(latitudes)) / (2 * np.pi)
    return np.column_stack([coordinates[:, 0] / 360 + 0.5, y])


PROJECTED_DETAIL_AREA = shapely.transform(DETAIL_AREA, project_coordinates)


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    def get_bounds(self, margin: float = 0) -> tuple[float, float, float, float]:
        """Return the world coordinates of the tile, extended by `margin` tile widths."""
        size = 0.5**self.zoom
        return (
            (self.x - margin) * size,
            (self.y - margin) * size,
            (self.x + 1 + margin) * size,
            (self.y + 1 + margin) * size,
        )

    def iterate_children(self, world_max_zoom: int, max_zoom: int) -> Iterator["Tile"]:
        """Yield the children that a set stores: beyond `world_max_zoom`, only in DETAIL_AREA."""
        if self.zoom == max_zoom:
            return
        for column, row in ((0, 0), (1, 0), (0, 1), (1, 1)):
            child = Tile(self.zoom + 1, 2 * self.x + column, 2 * self.y + row)
            is_detailed = PROJECTED_DETAIL_AREA.intersects(shapely.box(*child.get_bounds()))
            if child.zoom <= world_max_zoom or is_detailed:
                yield child


ROOT_TILE = Tile(0, 0, 0)
