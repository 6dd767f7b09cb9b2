"""Shelter directions of an anchorage, estimated from the shoreline."""

import numpy as np
import shapely

from roadstead.geo.offsets import METRES_PER_NAUTICAL_MILE, compute_offset_positions
from roadstead.geo.shoreline import read_land_cells

COMPASS_POINTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")
RAY_LENGTH_M = 1.5 * METRES_PER_NAUTICAL_MILE

# Every 5°, starting with the first ray of the northern sector: nine consecutive rays per point.
RAY_BEARINGS_DEG = np.arange(-20.0, 340.0, 5.0)


def estimate_shelter(lat: float, lon: float) -> list[str] | None:
    """Return the compass points whose rays all meet land, or None for a position on land.

    An empty list means open to every direction. The position must be inside coverage.
    """
    ray_ends = compute_offset_positions(lat, lon, RAY_LENGTH_M, RAY_BEARINGS_DEG)
    bounds = shapely.MultiPoint(ray_ends).bounds
    land = shapely.clip_by_rect(read_land_cells(bounds), *bounds)
    if shapely.intersects_xy(land, lon, lat).any():
        return None

    rays = np.array([shapely.LineString([(lon, lat), ray_end]) for ray_end in ray_ends])
    shapely.prepare(land)
    is_ray_blocked = np.asarray(shapely.intersects(land[:, np.newaxis], rays).any(axis=0))
    sectors = np.split(is_ray_blocked, len(COMPASS_POINTS))
    return [point for point, sector in zip(COMPASS_POINTS, sectors, strict=True) if sector.all()]
