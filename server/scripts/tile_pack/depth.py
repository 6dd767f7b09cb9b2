"""Deep-water bands from the ETOPO5 grid."""

from pathlib import Path

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.io import netcdf_file
from scipy.ndimage import gaussian_filter

BAND_DEPTHS_M = (200, 1000, 2000, 4000)
GRID_STEP_DEGREES = 1 / 12
MAX_BAND_LATITUDE = 80
MIN_RING_AREA_SQUARE_DEGREES = 0.03


def smooth_ring(ring: NDArray[np.float64]) -> NDArray[np.float64]:
    """Cut the corners of a closed ring once (Chaikin's algorithm)."""
    starts, ends = ring[:-1], ring[1:]
    return np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], 1).reshape(-1, 2)


def build_polygon(rings: list[NDArray[np.float64]]) -> shapely.Polygon:
    shell, *holes = (shapely.Polygon(smooth_ring(ring)) for ring in rings)
    return shapely.Polygon(
        shell.exterior,
        [hole.exterior for hole in holes if hole.area > MIN_RING_AREA_SQUARE_DEGREES],
    )


def load_depth_bands(source_directory: Path) -> dict[int, list[shapely.Polygon]]:
    """Return the polygons deeper than each of BAND_DEPTHS_M, in degrees."""
    with netcdf_file(source_directory / "etopo5.cdf", mmap=False) as dataset:
        elevations = dataset.variables["ROSE"][:].astype(np.float32)
        latitudes = dataset.variables["ETOPO05_Y"][:].astype(np.float64)
    # The grid starts at longitude 0.
    elevations = np.roll(elevations, elevations.shape[1] // 2, axis=1)
    longitudes = -180 + GRID_STEP_DEGREES * np.arange(elevations.shape[1])
    # Smoothing the logarithm keeps a narrow shelf beside a trench from being averaged away.
    log_depths = gaussian_filter(np.log(np.maximum(-elevations, 20)), sigma=0.8)
    rows = np.abs(latitudes) <= MAX_BAND_LATITUDE
    generator = contourpy.contour_generator(
        longitudes, latitudes[rows], log_depths[rows], fill_type="OuterOffset"
    )
    bands = {}
    for depth in BAND_DEPTHS_M:
        point_arrays, offset_arrays = generator.filled(np.log(depth), np.inf)
        polygons = (
            build_polygon(np.split(points, offsets[1:-1]))
            for points, offsets in zip(point_arrays, offset_arrays, strict=True)
        )
        bands[depth] = [item for item in polygons if item.area > MIN_RING_AREA_SQUARE_DEGREES]
    return bands
