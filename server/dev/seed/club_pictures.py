"""Draws sample club logos and post photos."""

import io
import math

from PIL import Image, ImageColor, ImageDraw, ImageFont, ImageOps

SCENE_WIDTH, SCENE_HEIGHT = 2400, 1800
HORIZON = 1080
# The colours of the top of the sky, the horizon and the nearest ridge.
SCENE_PALETTES = {
    "sunrise": ("#3b4a86", "#ffc27a", "#26304a"),
    "noon": ("#3d8fd9", "#dff1f5", "#1f5138"),
    "sunset": ("#5a2352", "#ff9a3c", "#2b1a2a"),
}


def draw_logo(initials: str, colour: str) -> io.BytesIO:
    image = Image.new("RGB", (1200, 1200), colour)
    canvas, ink = ImageDraw.Draw(image), "#fff6e8"
    canvas.ellipse((110, 110, 1090, 1090), outline=ink, width=44)
    canvas.polygon([(360, 520), (540, 270), (640, 410), (710, 330), (850, 520)], ink)
    font = ImageFont.load_default(340)
    canvas.text((600, 730), initials, ink, font, anchor="mm", stroke_width=12)
    return _encode_at_half_size(image)


def draw_road_scene(palette_name: str) -> io.BytesIO:
    sky_colour, horizon_colour, ridge_colour = SCENE_PALETTES[palette_name]
    image = Image.new("RGB", (SCENE_WIDTH, SCENE_HEIGHT), horizon_colour)
    gradient = Image.linear_gradient("L").resize((SCENE_WIDTH, HORIZON - 200))
    image.paste(ImageOps.colorize(gradient, sky_colour, horizon_colour))
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((1480, 430, 1800, 750), "#fff3d1")
    for layer_index in range(4):
        colour = _mix_colours(horizon_colour, ridge_colour, (layer_index + 1) / 4)
        _draw_ridge(canvas, 740 + layer_index * 95, layer_index * 2 + len(palette_name), colour)
    _draw_road(canvas)
    return _encode_at_half_size(image)


def _draw_ridge(canvas: ImageDraw.ImageDraw, top: int, phase: float, colour: str) -> None:
    amplitude = (HORIZON - top) / 3
    outline = [
        (x, top + amplitude * (math.sin(x / 290 + phase) + math.sin(x / 110 + phase * 3) / 3))
        for x in range(0, SCENE_WIDTH + 1, 10)
    ]
    canvas.polygon([*outline, (SCENE_WIDTH, SCENE_HEIGHT), (0, SCENE_HEIGHT)], colour)


def _draw_road(canvas: ImageDraw.ImageDraw) -> None:
    for y in range(HORIZON - 20, SCENE_HEIGHT):
        nearness = (y - HORIZON + 30) / (SCENE_HEIGHT - HORIZON)
        centre = 1200 + 260 * math.sin(nearness * 6) * (1.2 - nearness)
        half_width = 760 * nearness**1.4
        canvas.line((centre - half_width * 1.05, y, centre + half_width * 1.05, y), "#e9e2d3")
        canvas.line((centre - half_width, y, centre + half_width, y), "#383b44")
        if int(math.sqrt(nearness) * 16) % 2:
            canvas.line((centre - half_width / 30, y, centre + half_width / 30, y), "#ffc93c")


def _mix_colours(start_colour: str, end_colour: str, fraction: float) -> str:
    channels = zip(ImageColor.getrgb(start_colour), ImageColor.getrgb(end_colour), strict=True)
    return "#" + "".join(
        f"{round(start + (end - start) * fraction):02x}" for start, end in channels
    )


def _encode_at_half_size(image: Image.Image) -> io.BytesIO:
    """Pillow draws without antialiasing; the reduction supplies it."""
    output = io.BytesIO()
    image.reduce(2).save(output, "JPEG", quality=90)
    output.seek(0)
    return output
