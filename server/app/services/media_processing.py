"""Validation and re-encoding of uploaded bytes. These functions block; run them in a thread."""

import io
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

import filetype
from PIL import Image, ImageOps

from app.errors import DomainError
from app.models.media import MediaKind

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 60_000_000
SHORT_SIDE_PIXELS = 1080
THUMBNAIL_SHORT_SIDE_PIXELS = 480
JPEG_MAX_SIDE_PIXELS = 65_500
IMAGE_MIME_TYPES = {"image/jpeg", "image/png", "image/webp"}


class FileTooLargeError(DomainError):
    code = "file_too_large"
    status_code = 413


class ImageTooLargeError(DomainError):
    code = "image_too_large"
    status_code = 413


class UnsupportedFileError(DomainError):
    code = "unsupported_file"
    status_code = 415


@dataclass(frozen=True)
class ProcessedFile:
    kind: MediaKind
    content: bytes
    thumbnail: bytes | None


def process_file(file: BinaryIO) -> ProcessedFile:
    """Return a PDF unchanged, or an image as an upright, resized JPEG without metadata."""
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"file exceeds max_bytes={MAX_FILE_BYTES}.")
    mime_type = filetype.guess_mime(content)
    if mime_type == "application/pdf":
        return ProcessedFile(MediaKind.PDF, content, None)
    if mime_type not in IMAGE_MIME_TYPES:
        raise UnsupportedFileError(f"file has type={mime_type}; expected JPEG, PNG, WebP or PDF.")
    return encode_image(_limit_short_side(decode_image(content), SHORT_SIDE_PIXELS))


def crop_to_fill(path: Path, size: tuple[int, int]) -> ProcessedFile | None:
    """Centre-crop and scale the stored image at path to size; return None if it has that size."""
    with Image.open(path) as image:
        if image.size == size:
            return None
        return encode_image(ImageOps.fit(image, size, Image.Resampling.LANCZOS))


def encode_image(image: Image.Image) -> ProcessedFile:
    thumbnail = _limit_short_side(image, THUMBNAIL_SHORT_SIDE_PIXELS)
    return ProcessedFile(MediaKind.IMAGE, _encode_jpeg(image), _encode_jpeg(thumbnail))


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGB pixels of content, on white where it is transparent."""
    try:
        image = Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > JPEG_MAX_SIDE_PIXELS:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder skip the detail that resizing would discard.
        image.draft("RGB", (SHORT_SIDE_PIXELS, SHORT_SIDE_PIXELS))
        upright = ImageOps.exif_transpose(image)
        if upright.has_transparency_data:
            background = Image.new("RGBA", upright.size, "white")
            upright = Image.alpha_composite(background, upright.convert("RGBA"))
        pixels = upright.convert("RGB")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError("file is a truncated or corrupt image.") from error
    pixels.info.clear()
    return pixels


def _limit_short_side(image: Image.Image, max_pixels: int) -> Image.Image:
    scale = max_pixels / min(image.size)
    if scale >= 1:
        return image
    size = (round(image.width * scale), round(image.height * scale))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
