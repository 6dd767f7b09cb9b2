"""Draws the sample photos: seeded illustrations of a bay, each labelled as a sample."""

import io
import math
import random
from dataclasses import dataclass
from typing import Literal

from PIL import Image, ImageColor, ImageDraw, ImageFilter, ImageFont, ImageOps

# Drawn at twice the output size, since ImageDraw does not anti-alias.
WIDTH, HEIGHT = 2400, 1800
HORIZON_Y = 900

Light = Literal["noon", "sunset", "dawn"]
Ridge = list[tuple[float, float]]


@dataclass(frozen=True)
class Palette:
    sky: tuple[str, str, str]
    sea: tuple[str, str, str]
    hills: tuple[str, str, str]
    sun: str
    sun_y: int
    hull: str
    walls: tuple[str, ...]


PALETTES: dict[Light, Palette] = {
    "noon": Palette(
        sky=("#2F86D6", "#84C4EE", "#E6F4FA"),
        sea=("#0F6CA3", "#17A9BC", "#86E3D2"),
        hills=("#9DBFD0", "#5F9679", "#2F6B4B"),
        sun="#FFFDF0",
        sun_y=520,
        hull="#FFFFFF",
        walls=("#FFFFFF", "#F8EBD0", "#F5CFA5", "#EFB8A2"),
    ),
    "sunset": Palette(
        sky=("#35407F", "#E3798A", "#FFD28A"),
        sea=("#F2A77E", "#7A5E8F", "#1F2E5A"),
        hills=("#C4829A", "#6E4C7C", "#2E2A50"),
        sun="#FFF1BF",
        sun_y=720,
        hull="#1D1B38",
        walls=("#E9B59A", "#C98F92", "#FFD99A"),
    ),
    "dawn": Palette(
        sky=("#7FA9CF", "#D8DCE4", "#FDE3C4"),
        sea=("#D5DDD9", "#6FAEB5", "#22707F"),
        hills=("#B9C3D3", "#7F9DAE", "#3F6670"),
        sun="#FFF8E2",
        sun_y=600,
        hull="#FBF7EF",
        walls=("#FBF3E4", "#F2DCC0", "#E8C3B0"),
    ),
}


def draw_photo(seed: int, light: Light, *, has_village: bool = False) -> io.BytesIO:
    """Return a JPEG file; the same arguments always give the same picture."""
    generator = random.Random(seed)
    palette = PALETTES[light]
    sun_x = generator.randint(1100, 1500)

    sky = _draw_sky(palette, sun_x)
    _draw_clouds(sky, palette, generator)
    _draw_hills(sky, palette, generator, has_village)
    image = Image.new("RGB", (WIDTH, HEIGHT))
    image.paste(sky)
    image.paste(_draw_sea(sky, palette, generator, sun_x), (0, HORIZON_Y))

    draw = ImageDraw.Draw(image, "RGBA")
    for x, y, length in [(1950, 1000, 110), (520, 1060, 170), (1560, 1130, 230), (900, 1380, 470)]:
        _draw_yacht(draw, palette, x + generator.randint(-140, 140), y, length)
    if seed % 2:
        image = ImageOps.mirror(image)
    ImageDraw.Draw(image, "RGBA").text(
        (WIDTH / 2, 1540), "S A M P L E", "#FFFFFFB0", ImageFont.load_default(60), anchor="mm"
    )

    output = io.BytesIO()
    image.reduce(2).save(output, "JPEG", quality=90)
    return output


def _draw_gradient(height: int, colors: tuple[str, str, str]) -> Image.Image:
    top, middle, bottom = colors
    gradient = ImageOps.colorize(Image.linear_gradient("L"), top, bottom, middle)
    return gradient.resize((WIDTH, height), Image.Resampling.BILINEAR)


def _draw_sky(palette: Palette, sun_x: int) -> Image.Image:
    sky = _draw_gradient(HORIZON_Y, palette.sky)
    glow_mask = Image.new("L", sky.size)
    ImageDraw.Draw(glow_mask).circle((sun_x, palette.sun_y), 250, 190)
    sky.paste(palette.sun, mask=glow_mask.filter(ImageFilter.GaussianBlur(150)))
    ImageDraw.Draw(sky).circle((sun_x, palette.sun_y), 70, palette.sun)
    return sky


def _draw_clouds(sky: Image.Image, palette: Palette, generator: random.Random) -> None:
    mask = Image.new("L", (WIDTH // 4, HORIZON_Y // 4))
    draw = ImageDraw.Draw(mask)
    for _ in range(6):
        center_x, center_y = generator.uniform(0, 600), generator.uniform(30, 140)
        for _ in range(7):
            x, y = center_x + generator.uniform(-50, 50), center_y + generator.uniform(-6, 6)
            draw.ellipse((x - 34, y - 4, x + 34, y + 4), 130)
    mask = mask.filter(ImageFilter.GaussianBlur(3))
    sky.paste(palette.sun, mask=mask.resize(sky.size, Image.Resampling.BILINEAR))


def _build_ridge(generator: random.Random, peak_x: int, radius: int, height: int) -> Ridge:
    phases = [generator.uniform(0, math.tau) for _ in range(6)]
    ridge: Ridge = []
    for x in range(peak_x - radius, peak_x + radius + 1, 10):
        envelope = math.cos((x - peak_x) / radius * math.pi / 2) ** 2
        noise = sum(
            math.sin(x / 190 * 1.9**octave + phase) * 0.13 / 1.9**octave
            for octave, phase in enumerate(phases)
        )
        ridge.append((x, HORIZON_Y - height * envelope**0.7 * (1 + noise)))
    return ridge


def _draw_hills(
    sky: Image.Image, palette: Palette, generator: random.Random, has_village: bool
) -> None:
    draw = ImageDraw.Draw(sky)
    far_color, middle_color, near_color = palette.hills
    draw.polygon(_build_ridge(generator, 700, 900, 260), far_color)
    draw.polygon(_build_ridge(generator, 2000, 700, 190), far_color)
    draw.polygon(_build_ridge(generator, 2450, 900, 340), middle_color)
    near_ridge = _build_ridge(generator, 0, 1100, 430)
    draw.polygon(near_ridge, near_color)
    if not has_village:
        return
    slope = [(x, y) for x, y in near_ridge if 0 < x < 900]
    houses = [
        (x, HORIZON_Y - generator.random() ** 2 * (HORIZON_Y - ridge_y) * 0.6)
        for x, ridge_y in generator.sample(slope, 55)
    ]
    for x, y in sorted(houses, key=lambda house: house[1]):
        draw.rectangle((x, y - 34, x + 46, y), generator.choice(palette.walls))
        draw.polygon([(x - 4, y - 34), (x + 23, y - 48), (x + 50, y - 34)], "#B5573A")
        for window_x in (x + 9, x + 29):
            draw.rectangle((window_x, y - 24, window_x + 7, y - 12), near_color)


def _draw_sea(
    sky: Image.Image, palette: Palette, generator: random.Random, sun_x: int
) -> Image.Image:
    height = HEIGHT - HORIZON_Y
    reflection = ImageOps.flip(sky).filter(ImageFilter.BoxBlur((26, 5)))
    sea = Image.blend(_draw_gradient(height, palette.sea), reflection, 0.24)
    draw = ImageDraw.Draw(sea, "RGBA")
    for index in range(800):
        proximity = generator.random() ** 1.7
        is_sun_reflection = index < 200
        x = (
            generator.gauss(sun_x, 50 + 150 * proximity)
            if is_sun_reflection
            else generator.uniform(0, WIDTH)
        )
        y, radius = proximity * height, generator.uniform(10, 26) * (1 + 3 * proximity)
        color = (*ImageColor.getrgb(palette.sun), 95 if is_sun_reflection else 32)
        draw.ellipse((x - radius, y, x + radius, y + 3 + 6 * proximity), color)
    return sea


def _draw_yacht(draw: ImageDraw.ImageDraw, palette: Palette, x: int, y: int, length: int) -> None:
    def scale_points(*points: tuple[float, float]) -> Ridge:
        return [(x + along * length, y - up * length) for along, up in points]

    trim = "#1B3550"
    spar_width = max(3, length // 60)
    draw.polygon(scale_points((-0.46, 0), (0.42, 0), (0.46, -0.1), (-0.44, -0.08)), "#0A254040")
    draw.line(scale_points((0.06, 0), (0.06, -0.7)), "#0A254022", spar_width)
    draw.line(scale_points((-0.48, 0.1), (0.06, 1.25), (0.5, 0.13)), palette.hull, 2)
    draw.line(scale_points((0.06, 0.1), (0.06, 1.27)), palette.hull, spar_width)
    for height in (0.55, 0.9):
        draw.line(scale_points((0.02, height), (0.1, height)), palette.hull, spar_width // 2)
    draw.polygon(scale_points((0.05, 0.33), (0.05, 0.24), (-0.32, 0.24), (-0.32, 0.27)), trim)
    draw.polygon(scale_points((-0.22, 0.1), (-0.19, 0.17), (0.1, 0.16), (0.25, 0.1)), palette.hull)
    draw.line(scale_points((-0.13, 0.135), (0.09, 0.135)), trim, spar_width)
    draw.polygon(scale_points((-0.5, 0.095), (0.52, 0.125), (0.43, 0), (-0.47, 0)), palette.hull)
    draw.line(scale_points((-0.47, 0.005), (0.43, 0.005)), trim, spar_width)
