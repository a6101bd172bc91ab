"""Draws sample invoices."""

import io

from PIL import Image, ImageDraw, ImageFont

from app.text import build_search_key


def draw_invoice(lines: list[str], file_format: str) -> io.BytesIO:
    """Return a receipt in file_format, "PDF" or "JPEG". Pillow's default font has no accents."""
    image = Image.new("RGB", (600, 800), "#fdfcf8")
    canvas = ImageDraw.Draw(image)
    canvas.text((48, 56), "NOTA DE EXEMPLO", "#222", ImageFont.load_default(44))
    for index, line in enumerate(lines):
        top = 170 + index * 84
        canvas.line((48, top - 24, 552, top - 24), "#bbb", 2)
        canvas.text((48, top), build_search_key(line).upper(), "#333", ImageFont.load_default(26))
    output = io.BytesIO()
    image.save(output, file_format)
    output.seek(0)
    return output
