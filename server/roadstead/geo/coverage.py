"""The Mediterranean and Caribbean polygons inside which places are accepted."""

from functools import cache

import shapely

from roadstead.geo.data_files import COVERAGE_PATH


@cache
def _load_coverage() -> shapely.MultiPolygon:
    seas = shapely.get_parts(shapely.from_geojson(COVERAGE_PATH.read_bytes()))
    return shapely.MultiPolygon(list(seas))


def is_covered(lat: float, lon: float) -> bool:
    """Return whether the position is in one of the two seas or on its shore."""
    return bool(shapely.intersects_xy(_load_coverage(), lon, lat))
