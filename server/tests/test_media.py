import io
import os
from datetime import timedelta
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from app.jobs import clean_media
from app.services.media_processing import MAX_FILE_BYTES
from tests.support import (
    PDF_BYTES,
    START_TIME,
    create_entry,
    encode_image,
    get_error,
    get_json,
    list_stored_files,
    post_file,
    upload_image,
    upload_pdf,
)

HEIC_BYTES = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(64)


async def upload_and_download_image(rider, content, path_field="path"):
    media = get_json(await post_file(rider, content))
    return Image.open(io.BytesIO((await rider.get(media[path_field])).content))


async def test_pdf_is_stored_unchanged(rider):
    response = await rider.get((await upload_pdf(rider))["path"])
    assert (response.content, response.headers["content-type"]) == (PDF_BYTES, "application/pdf")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_image_becomes_a_jpeg_with_a_short_side_of_1080(rider, image_format):
    image = await upload_and_download_image(rider, encode_image((2400, 1800), image_format))
    assert (image.format, image.size) == ("JPEG", (1440, 1080))


async def test_image_has_a_thumbnail(rider):
    image = await upload_and_download_image(rider, encode_image((1200, 1200)), "thumbnailPath")
    assert image.size == (480, 480)


async def test_exif_orientation_is_applied(rider):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image = await upload_and_download_image(rider, encode_image((4000, 3000), exif=exif))
    assert image.size == (1080, 1440)


async def test_metadata_is_stripped(rider):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    media = get_json(await post_file(rider, encode_image(exif=exif, comment="private")))
    assert b"private" not in (await rider.get(media["path"])).content


async def test_transparency_becomes_white(rider):
    content = encode_image(image_format="PNG", mode="RGBA", colour=(0, 0, 0, 0))
    assert (await upload_and_download_image(rider, content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [HEIC_BYTES, b"", b"<svg></svg>", encode_image((600, 600))[:900]],
    ids=["heic", "empty", "svg", "truncated"],
)
async def test_type_comes_from_the_bytes_not_the_name(rider, content):
    assert get_error(await post_file(rider, content, "foto.jpg")) == (415, "unsupported_file")


async def test_image_above_60_megapixels_is_refused(rider):
    content = encode_image((10_000, 6_001), "PNG", mode="1", colour=0)
    assert get_error(await post_file(rider, content)) == (413, "image_too_large")


@pytest.mark.parametrize(("extra_bytes", "status"), [(0, 201), (1, 413), (1_000_000, 413)])
async def test_size_limit_is_10_mebibytes(rider, extra_bytes, status):
    content = PDF_BYTES.ljust(MAX_FILE_BYTES + extra_bytes)
    assert (await post_file(rider, content)).status_code == status


async def test_stream_without_a_length_is_cut_off_at_the_limit(rider):
    chunk_counts = []

    async def stream_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for index in range(50):
            chunk_counts.append(index)
            yield bytes(1024 * 1024)

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await rider.post("/media", content=stream_body(), headers=headers)
    assert (get_error(response), len(chunk_counts)) == ((413, "file_too_large"), 11)


async def test_display_name_stays_text_in_the_download_header(rider):
    media = get_json(await post_file(rider, PDF_BYTES, name='../nota "ç"\r\n.pdf'))
    header = (await rider.get(media["path"])).headers["content-disposition"]
    assert header == "inline; filename*=utf-8''../nota%20%22%C3%A7%22%20.pdf"


async def test_retried_upload_stores_one_file(rider, settings):
    media_id = str(uuid4())
    for _ in range(2):
        get_json(await post_file(rider, PDF_BYTES, id=media_id))
    assert len(list_stored_files(settings)) == 1


@pytest.mark.parametrize("path_field", ["path", "thumbnailPath"])
async def test_file_of_another_rider_is_not_found(rider, other_rider, path_field):
    media = await upload_image(rider)
    assert get_error(await other_rider.get(media[path_field])) == (404, "not_found")


async def test_unwritable_directory_is_reported(rider, settings):
    settings.media_directory.write_text("a file where the directory should be")
    assert get_error(await post_file(rider, PDF_BYTES)) == (503, "storage_unavailable")


@pytest.mark.parametrize(("day_count", "status"), [(6, 200), (8, 404)])
async def test_unattached_upload_expires_after_7_days(rider, resources, clock, day_count, status):
    media = await upload_pdf(rider)
    clock.shift(timedelta(days=day_count))
    await clean_media.run_job(resources)
    assert (await rider.get(media["path"])).status_code == status


async def test_cleanup_deletes_only_files_without_a_row(rider, bike, resources, settings, clock):
    await create_entry(rider, bike, attachmentIds=[(await upload_image(rider))["id"]])
    attached_files = set(list_stored_files(settings))
    await resources.media_storage.write_files(b"orphan", None)
    for path in list_stored_files(settings):
        os.utime(path, (0, START_TIME.timestamp()))
    clock.shift(timedelta(days=8))
    await clean_media.run_job(resources)
    assert set(list_stored_files(settings)) == attached_files
