"""Build data/coverage.geojson: one polygon per sea, including its shores and harbours.

Usage: python scripts/build_coverage.py PATH/TO/ne_10m_ocean.shp
"""

import json
from dataclasses import dataclass
from pathlib import Path

import shapefile
import shapely
import typer
import tzfpy
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

from roadstead.geo.data_files import COVERAGE_PATH

# Natural Earth omits most harbours and lagoons, so the ocean is buffered by about 13 km.
SHORE_BUFFER_DEG = 0.12
SIMPLIFY_TOLERANCE_DEG = 0.02
GRID_SIZE_DEG = 0.001
# An island's interior is excluded only if it is larger than about 1,000 km².
MIN_HOLE_AREA_DEG2 = 0.1
# The territorial waters of the Bahamas and of the Turks and Caicos Islands.
EXCLUDED_TIME_ZONES = ("America/Nassau", "America/Grand_Turk")


@dataclass(frozen=True)
class Sea:
    name: str
    envelope: str
    """WKT polygon that cuts the sea from the ocean."""
    inland_waters: tuple[str, ...]
    """WKT lines along navigable inlets that Natural Earth omits."""


SEAS = (
    Sea(
        name="Mediterranean",
        # From Cape Spartel to the eastern end of the Dardanelles.
        envelope="POLYGON ((-6.05 35.5, -6.05 36.3, -2 42, 3 46.5, 20 46.5, 27 41.2, 27 40.72,"
        " 26.72 40.52, 26.72 40.2, 30 39, 37.5 38, 37.5 30.8, 32 30.8, 18 29.5, -6.05 35.5))",
        inland_waters=(
            "LINESTRING (15.87 43.73, 15.90 43.80)",  # Krka to Skradin
            "LINESTRING (5.05 43.40, 5.10 43.47)",  # Étang de Berre
        ),
    ),
    Sea(
        name="Caribbean",
        # North of Cuba and Hispaniola, then east of Barbados and Trinidad.
        envelope="POLYGON ((-87.7 21.9, -85.3 22.7, -83 23.5, -81 23.55, -80 23.4, -78.2 22.85,"
        " -77.4 22.2, -75.5 21.5, -74 20.6, -72.5 20.5, -70 20.3, -68 19.5, -64 19.3, -61.2 18.2,"
        " -60.2 16.3, -59 13.3, -60.4 9.8, -62 9.3, -72 8.5, -77 7.5, -78.2 8.85, -79.2 9.2,"
        " -79.8 9.1, -81.3 8.5, -82.5 8.7, -85 11, -90 15, -89.5 19, -87.7 21.9))",
        inland_waters=(
            # Río Dulce and Lake Izabal
            "LINESTRING (-88.75 15.82, -88.99 15.66, -89.12 15.50, -89.30 15.48)",
        ),
    ),
)


def get_largest_polygon(geometry: BaseGeometry) -> shapely.Polygon:
    largest: shapely.Polygon = max(shapely.get_parts(geometry), key=shapely.area)
    return largest


def read_excluded_waters() -> BaseGeometry:
    zones = [shapely.from_geojson(tzfpy.get_tz_polygon_geojson(z)) for z in EXCLUDED_TIME_ZONES]
    return shapely.union_all(shapely.make_valid(zones)).buffer(0.01, quad_segs=1).simplify(0.003)


def build_sea_polygon(sea: Sea, ocean: BaseGeometry, excluded: BaseGeometry) -> BaseGeometry:
    envelope = shapely.from_wkt(sea.envelope)
    water = shapely.union_all(
        [get_largest_polygon(ocean & envelope), *shapely.from_wkt(list(sea.inland_waters))]
    )
    buffered = water.buffer(SHORE_BUFFER_DEG).simplify(SIMPLIFY_TOLERANCE_DEG)
    outline = get_largest_polygon(buffered & envelope)
    holes = [ring for ring in outline.interiors if shapely.Polygon(ring).area > MIN_HOLE_AREA_DEG2]
    polygon = get_largest_polygon(shapely.Polygon(outline.exterior, holes) - excluded)
    return shapely.orient_polygons(shapely.set_precision(polygon, GRID_SIZE_DEG))


def main(ocean_shapefile: Path) -> None:
    with shapefile.Reader(ocean_shapefile) as reader:
        ocean = shapely.union_all([shapely.make_valid(shape(item)) for item in reader.shapes()])
    excluded = read_excluded_waters()
    features = [
        {
            "type": "Feature",
            "properties": {"name": sea.name},
            "geometry": mapping(build_sea_polygon(sea, ocean, excluded)),
        }
        for sea in SEAS
    ]
    collection = {"type": "FeatureCollection", "features": features}
    COVERAGE_PATH.write_text(json.dumps(collection, separators=(",", ":")) + "\n")
    print(f"Wrote {COVERAGE_PATH} ({COVERAGE_PATH.stat().st_size} bytes)")


if __name__ == "__main__":
    typer.run(main)
