"""Natural Earth shapefile reader."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

import shapefile
import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry


def read_features(
    source_directory: Path, name: str
) -> Iterator[tuple[BaseGeometry, dict[str, Any]]]:
    """Yield each feature of the 1:10m layer `name` as a valid geometry and lower-case fields."""
    path = next((source_directory / "natural_earth").glob(f"*/ne_10m_{name}.shp"))
    with shapefile.Reader(path, encodingErrors="replace") as reader:
        for feature in reader.iterShapeRecords():
            if feature.shape.points:
                fields = {key.lower(): value for key, value in feature.record.as_dict().items()}
                geometry = shape(feature.shape.__geo_interface__)
                yield shapely.make_valid(geometry, method="structure"), fields
