"""The vector tiles: layers `land`, `depth`, `borders` and `labels`."""

import gzip
import json
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any, NamedTuple, cast

import mapbox_vector_tile
import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from tile_pack.depth import load_depth_bands
from tile_pack.grid import ROOT_TILE, TILE_PIXELS, GeometryArray, Tile, project_coordinates
from tile_pack.labels import Label, load_labels
from tile_pack.mbtiles import write_mbtiles
from tile_pack.natural_earth import read_features

WORLD_MAX_ZOOM = 5
MAX_ZOOM = 10
DEPTH_MAX_ZOOM = 7
EXTENT = 8192
PIXEL = EXTENT // TILE_PIXELS
# Exceeds half of the widest stroke, so that no stroke along a clipped edge is visible.
BUFFER = 12 * PIXEL
LAYER_FIELDS = {
    "land": {},
    "depth": {"depth": "Number"},
    "borders": {},
    "labels": {
        "name": "String",
        "kind": "String",
        "minZoom": "Number",
        "maxZoom": "Number",
        "rank": "Number",
    },
}


class FeatureGroup(NamedTuple):
    """Geometries in world coordinates that are encoded as one feature."""

    layer: str
    properties: dict[str, int]
    geometries: GeometryArray
    max_zoom: int
    tolerance: float


def project_parts(geometries: Sequence[BaseGeometry]) -> GeometryArray:
    projected = shapely.transform(np.array(geometries), project_coordinates)
    valid = shapely.make_valid(projected, method="structure", keep_collapsed=False)
    return shapely.get_parts(valid)


def clip_geometries(geometries: GeometryArray, tile: Tile) -> GeometryArray:
    if len(geometries) == 0:
        return geometries
    left, top, right, bottom = tile.get_bounds(margin=BUFFER / EXTENT)
    min_x, min_y, max_x, max_y = shapely.bounds(geometries).T
    is_inside = (min_x >= left) & (max_x <= right) & (min_y >= top) & (max_y <= bottom)
    is_outside = (max_x < left) | (min_x > right) | (max_y < top) | (min_y > bottom)
    crossing = geometries[~is_inside & ~is_outside]
    parts = shapely.get_parts(shapely.intersection(crossing, shapely.box(left, top, right, bottom)))
    has_same_dimension = shapely.get_dimensions(parts) == shapely.get_dimensions(geometries[0])
    clipped = parts[has_same_dimension & ~shapely.is_empty(parts)]
    return np.concatenate([geometries[is_inside], clipped])


def convert_to_tile_units(geometries: Any, tile: Tile) -> Any:
    return shapely.transform(
        geometries, lambda points: (points * 2**tile.zoom - (tile.x, tile.y)) * EXTENT
    )


def generalize_group(group: FeatureGroup, tile: Tile) -> BaseGeometry:
    """Return the group in integer tile units, with only the detail that the zoom can show."""
    geometries = convert_to_tile_units(group.geometries, tile)
    if group.layer == "borders":
        lines = shapely.simplify(shapely.multilinestrings(geometries), group.tolerance)
        return cast(BaseGeometry, shapely.set_precision(shapely.line_merge(lines), 1))
    if tile.zoom < MAX_ZOOM:
        geometries = geometries[shapely.area(geometries) > (0.8 * PIXEL) ** 2]
        geometries = shapely.simplify(geometries, group.tolerance, preserve_topology=False)
    geometries = shapely.make_valid(geometries, method="structure", keep_collapsed=False)
    parts = shapely.get_parts(shapely.set_precision(geometries, 1))
    return shapely.MultiPolygon([part for part in parts if not part.is_empty])


def build_label_features(labels: list[tuple[int, Label]], tile: Tile) -> list[dict[str, Any]]:
    # The deepest tiles also serve every deeper map zoom.
    is_deepest = tile.zoom == MAX_ZOOM
    return [
        {
            "geometry": convert_to_tile_units(label.point, tile),
            "properties": {
                "name": label.name,
                "kind": label.kind,
                "minZoom": label.min_zoom,
                "maxZoom": label.max_zoom,
                "rank": rank,
            },
        }
        for rank, label in labels
        if (is_deepest or label.min_zoom <= tile.zoom + 1) and label.max_zoom > tile.zoom
    ]


def encode_tile(groups: list[FeatureGroup], labels: list[tuple[int, Label]], tile: Tile) -> bytes:
    features: dict[str, list[dict[str, Any]]] = {name: [] for name in LAYER_FIELDS}
    features["labels"] = build_label_features(labels, tile)
    for group in groups:
        geometry = generalize_group(group, tile)
        if not geometry.is_empty:
            features[group.layer].append({"geometry": geometry, "properties": group.properties})
    layers = [{"name": name, "features": items} for name, items in features.items() if items]
    options = {"extents": EXTENT, "y_coord_down": True}
    return gzip.compress(mapbox_vector_tile.encode(layers, default_options=options), mtime=0)


def generate_tiles(
    groups: list[FeatureGroup],
    labels: list[tuple[int, Label]],
    label_positions: NDArray[np.float64],
    tile: Tile,
) -> Iterator[tuple[Tile, bytes]]:
    """Yield `tile` and its descendants, each clipped from the geometry of its parent."""
    groups = [
        group._replace(geometries=clip_geometries(group.geometries, tile))
        for group in groups
        if tile.zoom <= group.max_zoom
    ]
    groups = [group for group in groups if len(group.geometries)]
    is_in_tile = (np.floor(label_positions * 2**tile.zoom) == (tile.x, tile.y)).all(axis=1)
    labels = [labels[index] for index in np.flatnonzero(is_in_tile)]
    yield tile, encode_tile(groups, labels, tile)
    for child in tile.iterate_children(WORLD_MAX_ZOOM, MAX_ZOOM):
        yield from generate_tiles(groups, labels, label_positions[is_in_tile], child)


def write_chart(source_directory: Path, land: GeometryArray, output_directory: Path) -> None:
    borders = [line for line, _ in read_features(source_directory, "admin_0_boundary_lines_land")]
    groups = [
        FeatureGroup("land", {}, project_parts(list(land)), MAX_ZOOM, 0.4 * PIXEL),
        FeatureGroup("borders", {}, project_parts(borders), MAX_ZOOM - 1, 0.6 * PIXEL),
        *(
            FeatureGroup("depth", {"depth": depth}, project_parts(band), DEPTH_MAX_ZOOM, PIXEL / 2)
            for depth, band in load_depth_bands(source_directory).items()
        ),
    ]
    labels = load_labels(source_directory)
    positions = project_coordinates(shapely.get_coordinates([label.point for label in labels]))
    ranked_labels = [
        (rank, label._replace(point=shapely.Point(position)))
        for rank, (label, position) in enumerate(zip(labels, positions, strict=True))
    ]
    vector_layers = [{"id": name, "fields": fields} for name, fields in LAYER_FIELDS.items()]
    metadata = {
        "format": "pbf",
        "attribution": "© OpenStreetMap contributors, GeoNames, Natural Earth, GSHHG, NOAA",
        "json": json.dumps({"vector_layers": vector_layers}),
    }
    tiles = generate_tiles(groups, ranked_labels, positions, ROOT_TILE)
    write_mbtiles(output_directory / "chart.mbtiles", metadata, tiles)
