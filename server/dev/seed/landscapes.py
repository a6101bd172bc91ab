"""Drawn road scenes that stand in for check-in photos."""

import io
import math
import random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1080, 1350
HORIZON_Y = 860
RIDGE_COUNT = 4
# (top of the sky, bottom of the sky, sun, ground)
PALETTES = [
    ("#3A2350", "#FF9A4A", "#FFE3A3", "#241526"),
    ("#3E8ED0", "#DFF1F7", "#FFFFFF", "#1F4A34"),
    ("#0F1B3D", "#7A6AA8", "#F3F1EC", "#0B1022"),
    ("#E8684A", "#FFD98A", "#FFF6D8", "#4A2C10"),
    ("#6FA8A0", "#F2EBD3", "#FFFBEA", "#1D3B3A"),
]


def draw_landscape(index: int) -> io.BytesIO:
    """Return a JPEG that is the same for the same index."""
    generator = random.Random(index)
    sky_top, sky_bottom, sun, ground = PALETTES[index % len(PALETTES)]
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, sky_top, sky_bottom, whitepoint=140)
    draw = ImageDraw.Draw(image, "RGBA")
    draw.circle((generator.randint(250, 830), generator.randint(360, 500)), 110, fill=sun)
    for ridge_index in range(RIDGE_COUNT):
        outline = _build_ridge(generator, base_y=600 + 65 * ridge_index)
        draw.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], fill=f"{ground}66")
    _draw_road(draw, generator.randint(420, 660))
    output = io.BytesIO()
    image.save(output, "JPEG", quality=90)
    output.seek(0)
    return output


def _build_ridge(generator: random.Random, base_y: int) -> list[tuple[float, float]]:
    phases = {period: generator.uniform(0, math.tau) for period in (170, 70, 23)}
    return [
        (x, base_y + sum(0.3 * period * math.sin(x / period + phases[period]) for period in phases))
        for x in range(0, WIDTH + 1, 6)
    ]


def _draw_road(draw: ImageDraw.ImageDraw, vanishing_x: int) -> None:
    row_count = HEIGHT - HORIZON_Y
    for row in range(row_count):
        nearness, y = row / row_count, HORIZON_Y + row
        centre_x = vanishing_x + 170 * math.sin(nearness**0.5 * 5) * (1 - nearness)
        half_width = 2 + 520 * nearness**1.4
        draw.line([(centre_x - half_width, y), (centre_x + half_width, y)], fill="#2B2F38")
        if int(nearness**0.4 * 16) % 2:
            half_stripe = half_width / 40
            draw.line([(centre_x - half_stripe, y), (centre_x + half_stripe, y)], fill="#FFC93C")
