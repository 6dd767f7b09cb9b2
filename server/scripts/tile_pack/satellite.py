"""The two Blue Marble rasters. The map draws the land raster, clipped by the shoreline, over the
sea raster, so each one is extended past the coast with its nearest colour."""

import io
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageChops, ImageDraw, ImageFilter
from scipy import ndimage

from tile_pack.grid import ROOT_TILE, TILE_PIXELS, GeometryArray, Tile
from tile_pack.mbtiles import write_mbtiles

WORLD_MAX_ZOOM = 3
MAX_ZOOM = 6
# Blue Marble is too dark for a phone in daylight.
LAND_GAMMA = 0.78
SEA_GAMMA = 0.68
RELIEF_STRENGTH = 1.5
# The smooth gradients of the sea show compression artefacts sooner.
WEBP_QUALITIES = {"satellite-land": 82, "satellite-sea": 94}


def rasterize_land(land: GeometryArray, size: tuple[int, int]) -> Image.Image:
    """Return an equirectangular mask that is 255 on land."""
    mask = Image.new("L", size)
    draw = ImageDraw.Draw(mask)
    scale = (size[0] / 360, -size[1] / 180)
    # Largest first, so that an island in a lake is drawn after the lake.
    for polygon in sorted(land, key=lambda polygon: -polygon.area):
        for index, ring in enumerate(shapely.get_rings(polygon)):
            pixels = (shapely.get_coordinates(ring) + np.array([180, -90])) * scale
            draw.polygon(pixels.ravel().tolist(), fill=0 if index else 255)
    return mask


def extend_colours(image: Image.Image, is_known: NDArray[np.bool_]) -> Image.Image:
    """Replace each pixel outside `is_known` with the blurred colour of the nearest one inside."""
    rows, columns = ndimage.distance_transform_edt(
        ~is_known, return_distances=False, return_indices=True
    )
    extended = Image.fromarray(np.asarray(image)[rows, columns])
    blurred = extended.filter(ImageFilter.GaussianBlur(1.5))
    return Image.composite(image, blurred, Image.fromarray(is_known))


def smooth_chroma(image: Image.Image) -> Image.Image:
    """Remove the source's JPEG colour blocks, which are conspicuous on enlarged dark water."""
    luma, *chroma = image.convert("YCbCr").split()
    bands = [
        luma.filter(ImageFilter.GaussianBlur(0.7)),
        *(band.filter(ImageFilter.GaussianBlur(3.5)) for band in chroma),
    ]
    return Image.merge("YCbCr", bands).convert("RGB")


def apply_gamma(image: Image.Image, gamma: float) -> Image.Image:
    return image.point(lambda value: round(255 * (value / 255) ** gamma))


def apply_relief(image: Image.Image, relief: Image.Image, land_mask: Image.Image) -> Image.Image:
    """Overlay the fine detail of the shaded relief, which has twice the resolution of `image`."""
    neutral = 128
    detail = ImageChops.subtract(
        relief, relief.filter(ImageFilter.GaussianBlur(3)), 1 / RELIEF_STRENGTH, neutral
    )
    inland_mask = land_mask.filter(ImageFilter.BoxBlur(2)).point(
        lambda value: 255 if value > 250 else 0
    )
    detail = Image.composite(detail, Image.new("L", relief.size, neutral), inland_mask)
    enlarged = image.resize(relief.size, Image.Resampling.BICUBIC)
    return ImageChops.overlay(enlarged, detail.convert("RGB"))


def render_tile(image: Image.Image, tile: Tile, quality: int) -> bytes:
    """Reproject the part of the equirectangular `image` that `tile` covers."""
    left, top, right, bottom = tile.get_bounds()
    strip_pixels = 4
    world_ys = np.linspace(top, bottom, TILE_PIXELS // strip_pixels + 1)
    source_ys = (0.5 - np.arctan(np.sinh(np.pi * (1 - 2 * world_ys))) / np.pi) * image.height
    output = Image.new("RGB", (TILE_PIXELS, TILE_PIXELS))
    for index in range(len(source_ys) - 1):
        box = (left * image.width, source_ys[index], right * image.width, source_ys[index + 1])
        strip = image.resize((TILE_PIXELS, strip_pixels), Image.Resampling.BICUBIC, box)
        output.paste(strip, (0, index * strip_pixels))
    buffer = io.BytesIO()
    output.save(buffer, "WEBP", quality=quality)
    return buffer.getvalue()


def generate_tiles(image: Image.Image, tile: Tile, quality: int) -> Iterator[tuple[Tile, bytes]]:
    yield tile, render_tile(image, tile, quality)
    for child in tile.iterate_children(WORLD_MAX_ZOOM, MAX_ZOOM):
        yield from generate_tiles(image, child, quality)


def write_satellite(source_directory: Path, land: GeometryArray, output_directory: Path) -> None:
    blue_marble_image = Image.open(source_directory / "bmng.jpg").convert("RGB")
    relief = Image.open(source_directory / "shadedrelief.jpg").convert("L")
    land_mask = rasterize_land(land, relief.size)
    land_share = np.asarray(land_mask.resize(blue_marble_image.size, Image.Resampling.BOX))
    red, _, blue = np.moveaxis(np.asarray(blue_marble_image, dtype=np.int16), 2, 0)
    # A coastal pixel mixes both colours. Small islands have no pixel far from the coast, so land
    # pixels are also selected by colour instead of by erosion alone.
    is_land = ndimage.binary_erosion(land_share == 255) | ((land_share == 255) & (red > blue + 4))
    is_sea = ndimage.binary_erosion(land_share == 0)
    land_image = apply_gamma(extend_colours(blue_marble_image, is_land), LAND_GAMMA)
    images = {
        "satellite-land": apply_relief(land_image, relief, land_mask),
        "satellite-sea": smooth_chroma(
            apply_gamma(extend_colours(blue_marble_image, is_sea), SEA_GAMMA)
        ),
    }
    metadata = {"format": "webp", "attribution": "NASA Blue Marble, Natural Earth"}
    for name, image in images.items():
        tiles = generate_tiles(image, ROOT_TILE, WEBP_QUALITIES[name])
        write_mbtiles(output_directory / f"{name}.mbtiles", metadata, tiles)
