import asyncio
import io
from datetime import datetime
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageDraw

from app.clock import SAO_PAULO
from tests.support import (
    TODAY,
    encode_image,
    get_error,
    get_json,
    list_items,
    list_stored_files,
    post_file,
    upload_image,
    upload_pdf,
)
from tests.travel_support import create_checkin, post_checkin

MANAUS_CODE = 1302603


async def fetch_points(rider):
    return get_json(await rider.get("/passport"))["points"]


async def create_checkin_photo(rider, content):
    """Return the stored photo of a check-in made from content."""
    upload = get_json(await post_file(rider, content))
    checkin = await create_checkin(rider, photoId=upload["id"])
    return Image.open(io.BytesIO((await rider.get(checkin["photo"]["path"])).content))


def encode_rotated_photo():
    """Return a 4000 x 3000 JPEG with orientation 6. Upright, it has a square above its centre."""
    image = Image.new("L", (4000, 3000))
    ImageDraw.Draw(image).rectangle((1000, 1000, 1999, 1999), fill=255)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera maker"
    output = io.BytesIO()
    image.save(output, "JPEG", exif=exif)
    return output.getvalue()


async def test_rotated_photo_is_upright_and_not_stretched(rider):
    photo = await create_checkin_photo(rider, encode_rotated_photo())
    square = photo.convert("L").point(lambda value: 255 * (value > 127)).getbbox()
    assert photo.size == (1080, 1350)
    assert square == pytest.approx((360, 315, 720, 675), abs=1)


async def test_photo_has_no_metadata(rider):
    assert dict((await create_checkin_photo(rider, encode_rotated_photo())).getexif()) == {}


@pytest.mark.parametrize("size", [(1080, 1350), (1600, 900), (40, 30), (1, 3000)])
async def test_photo_is_a_1080_by_1350_jpeg(rider, size):
    photo = await create_checkin_photo(rider, encode_image(size, "PNG"))
    assert (photo.format, photo.size) == ("JPEG", (1080, 1350))


async def test_retry_gives_one_checkin_one_photo_and_five_points(rider, settings):
    checkin_id, photo_id = str(uuid4()), str(uuid4())
    for _ in range(2):
        await post_file(rider, encode_image(), id=photo_id)
        checkin = await create_checkin(rider, id=checkin_id, photoId=photo_id)
    assert await list_items(rider, "/checkins") == [checkin]
    assert sorted(path.suffix for path in list_stored_files(settings)) == ["", ".thumbnail"]
    assert await fetch_points(rider) == 5


async def test_concurrent_retries_give_one_checkin_and_one_photo(rider, settings):
    fields = {"id": str(uuid4()), "photoId": (await upload_image(rider))["id"]}
    await asyncio.gather(*(create_checkin(rider, **fields) for _ in range(4)))
    assert len(await list_items(rider, "/checkins")) == 1
    assert sorted(path.suffix for path in list_stored_files(settings)) == ["", ".thumbnail"]


async def test_fourth_checkin_late_on_the_same_day_earns_nothing(rider, clock):
    for hour, minute in [(10, 0), (10, 0), (10, 0), (22, 30)]:
        clock.move_to(datetime(2026, 3, 31, hour, minute, tzinfo=SAO_PAULO).timestamp())
        await create_checkin(rider)
    assert [item["date"] for item in await list_items(rider, "/checkins")] == ["2026-03-31"] * 4
    assert await fetch_points(rider) == 15


async def test_date_is_local_to_the_place(rider):
    checkin = await create_checkin(rider, cityCode=MANAUS_CODE, at="2026-06-11T03:30:00Z")
    assert checkin["date"] == "2026-06-10"


@pytest.mark.parametrize(
    ("at", "expected"), [("2030-01-01T00:00:00Z", TODAY), ("0001-01-01T00:00:00Z", "2025-06-15")]
)
async def test_implausible_time_is_clamped(rider, at, expected):
    assert (await create_checkin(rider, at=at))["date"] == expected


async def test_list_is_ordered_by_the_time_of_saving(rider):
    newer = await create_checkin(rider)
    older = await create_checkin(rider, at="2026-06-10T12:00:00Z")
    assert await list_items(rider, "/checkins") == [newer, older]


async def test_position_takes_the_name_of_the_nearest_city(rider):
    assert (await create_checkin(rider))["cityName"] == "Santos, SP"


@pytest.mark.parametrize(
    "fields", [{"caption": "x" * 281}, {"lat": 91}, {"lng": None}, {"cityCode": 9_999_999}]
)
async def test_invalid_field_is_refused(rider, fields):
    assert get_error(await post_checkin(rider, **fields)) == (422, "invalid_request")


async def test_pdf_is_refused(rider):
    response = await post_checkin(rider, photoId=(await upload_pdf(rider))["id"])
    assert get_error(response) == (422, "image_required")


async def test_upload_of_another_rider_is_refused_and_unchanged(rider, other_rider):
    upload = await upload_image(other_rider)
    assert get_error(await post_checkin(rider, photoId=upload["id"])) == (422, "media_unavailable")
    assert len((await other_rider.get(upload["path"])).content) == upload["sizeBytes"]


async def test_id_of_another_rider_is_a_conflict(rider, other_rider):
    checkin = await create_checkin(other_rider)
    assert get_error(await post_checkin(rider, id=checkin["id"])) == (409, "id_conflict")


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_checkin_of_another_rider_is_not_found(rider, other_rider, method):
    path = f"/checkins/{(await create_checkin(other_rider))['id']}"
    assert get_error(await rider.request(method, path, json={"caption": ""})) == (404, "not_found")


async def test_photo_of_another_rider_is_not_found(rider, other_rider):
    photo = (await create_checkin(other_rider))["photo"]
    assert get_error(await rider.get(photo["path"])) == (404, "not_found")


async def test_caption_edit_changes_nothing_else(rider):
    checkin = await create_checkin(rider, caption="Sera", cityCode=MANAUS_CODE)
    await rider.patch(f"/checkins/{checkin['id']}", json={"caption": "Serra"})
    assert await list_items(rider, "/checkins") == [checkin | {"caption": "Serra"}]


async def test_place_edit_recomputes_the_date(rider):
    checkin = await create_checkin(rider, at="2026-06-11T03:30:00Z")
    response = await rider.patch(f"/checkins/{checkin['id']}", json={"cityCode": MANAUS_CODE})
    updated = get_json(response)
    assert (updated["cityName"], updated["date"]) == ("Manaus, AM", "2026-06-10")


async def test_photo_edit_replaces_the_files(rider, settings):
    checkin, upload = await create_checkin(rider), await upload_image(rider)
    response = await rider.patch(f"/checkins/{checkin['id']}", json={"photoId": upload["id"]})
    assert get_json(response)["photo"]["id"] == upload["id"]
    assert sorted(path.suffix for path in list_stored_files(settings)) == ["", ".thumbnail"]


async def test_deletion_removes_the_files(rider, settings):
    await rider.delete(f"/checkins/{(await create_checkin(rider))['id']}")
    assert list_stored_files(settings) == []
