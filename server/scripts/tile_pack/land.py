"""World land in degrees: the bundled shoreline around both seas, Natural Earth elsewhere."""

from pathlib import Path

import numpy as np
import shapely
from numpy.typing import NDArray

from roadstead.geo.shoreline import SHORELINE_BOUNDS, read_land_cells
from tile_pack.natural_earth import read_features

DETAIL_AREA = shapely.union_all([shapely.box(*bounds) for bounds in SHORELINE_BOUNDS.values()])


def load_land(source_directory: Path) -> NDArray[np.object_]:
    """Return disjoint land polygons, with inland lakes as holes."""
    world = shapely.union_all([polygon for polygon, _ in read_features(source_directory, "land")])
    cells = [cell for bounds in SHORELINE_BOUNDS.values() for cell in read_land_cells(bounds)]
    land = shapely.union(world - DETAIL_AREA, shapely.union_all(cells))
    shapely.prepare(land)
    # A lake that touches the shoreline is a lagoon, which the shoreline has in more detail.
    lakes = [
        lake for lake, _ in read_features(source_directory, "lakes") if land.contains_properly(lake)
    ]
    return shapely.get_parts(land - shapely.union_all(lakes))
