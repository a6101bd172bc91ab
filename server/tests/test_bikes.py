import asyncio
from uuid import uuid4

import pytest

from app.services.bikes import MAX_BIKES_PER_OWNER
from tests.support import (
    create_bike,
    create_entry,
    fetch_bike,
    get_error,
    get_json,
    list_items,
    list_stored_files,
    post_bike,
    upload_image,
    upload_pdf,
)


async def test_new_account_has_no_bikes(rider):
    assert await list_items(rider, "/bikes") == []


async def test_new_bike_has_a_provisional_full_score(bike):
    assert (bike["healthScore"], bike["health"]["isProvisional"]) == (100, True)


async def test_retried_creation_returns_the_first_bike(rider):
    bike_id = str(uuid4())
    await asyncio.gather(*(create_bike(rider, id=bike_id) for _ in range(3)))
    assert [bike["id"] for bike in await list_items(rider, "/bikes")] == [bike_id]


async def test_creation_refuses_the_id_of_another_riders_bike(other_rider, bike):
    assert get_error(await post_bike(other_rider, id=bike["id"])) == (409, "id_conflict")


@pytest.mark.parametrize(("typed", "stored"), [("abc-1234", "ABC1234"), (" abc 1d23", "ABC1D23")])
async def test_plate_is_normalized(rider, typed, stored):
    assert (await create_bike(rider, plate=typed))["plate"] == stored


async def test_both_formats_of_one_plate_conflict(rider):
    await create_bike(rider, plate="ABC1234")
    assert get_error(await post_bike(rider, plate="ABC1C34")) == (409, "plate_taken")


async def test_two_owners_may_register_one_plate(rider, other_rider):
    await create_bike(rider, plate="ABC1234")
    assert (await post_bike(other_rider, plate="ABC1234")).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"plate": "AB12345"},
        {"currentKm": -1},
        {"currentKm": 1_000_000},
        {"year": 2028},
        {"purchaseDate": "2026-06-16"},
        {"purchasePrice": "-0.01"},
        {"purchasePrice": "NaN"},
        {"photoIds": [str(uuid4()) for _ in range(11)]},
    ],
)
async def test_creation_names_the_invalid_field(rider, fields):
    assert get_json(await post_bike(rider, **fields), 422)["params"]["fields"] == list(fields)


async def test_garage_size_is_limited(rider):
    for _ in range(MAX_BIKES_PER_OWNER):
        await create_bike(rider)
    assert get_error(await post_bike(rider)) == (409, "bike_limit")


async def test_update_changes_only_the_given_fields(rider):
    bike = await create_bike(rider, plate="ABC1234", colour="red")
    await rider.patch(f"/bikes/{bike['id']}", json={"plate": None})
    assert await fetch_bike(rider, bike) == bike | {"plate": None}


async def test_update_refuses_null_for_a_required_field(rider, bike):
    response = await rider.patch(f"/bikes/{bike['id']}", json={"model": None})
    assert get_error(response) == (422, "invalid_request")


async def test_update_reorders_photos(rider):
    photo_ids = [(await upload_image(rider))["id"] for _ in range(2)]
    bike = await create_bike(rider, photoIds=photo_ids)
    await rider.patch(f"/bikes/{bike['id']}", json={"photoIds": photo_ids[::-1]})
    assert [photo["id"] for photo in (await fetch_bike(rider, bike))["photos"]] == photo_ids[::-1]


async def test_photo_cannot_be_a_pdf(rider):
    response = await post_bike(rider, photoIds=[(await upload_pdf(rider))["id"]])
    assert get_error(response) == (422, "image_required")


async def test_interval_override_changes_the_score(rider, bike):
    await create_entry(rider, bike, km=10_000)
    await rider.patch(f"/bikes/{bike['id']}", json={"intervalOverrides": {"oil": {"km": 1_500}}})
    assert (await fetch_bike(rider, bike))["healthScore"] == 85


async def test_deletion_removes_every_file_of_the_bike(rider, settings):
    bike = await create_bike(rider, photoIds=[(await upload_image(rider))["id"]])
    await create_entry(rider, bike, attachmentIds=[(await upload_pdf(rider))["id"]])
    document = await upload_pdf(rider)
    await rider.post(f"/bikes/{bike['id']}/documents", json={"mediaIds": [document["id"]]})
    await rider.delete(f"/bikes/{bike['id']}")
    assert list_stored_files(settings) == []


async def test_deletion_removes_the_entries(rider, bike):
    entry = await create_entry(rider, bike)
    await rider.delete(f"/bikes/{bike['id']}")
    assert (await rider.get(f"/maintenance/{entry['id']}")).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"model": "X"}),
        ("DELETE", "", None),
        ("GET", "/maintenance", None),
        ("GET", "/maintenance/totals", None),
        ("POST", "/maintenance", {"type": "oil", "date": "2026-01-01", "km": 1}),
        ("GET", "/readings", None),
        ("POST", "/readings", {"date": "2026-01-01", "km": 1}),
        ("GET", "/documents", None),
        ("POST", "/documents", {"mediaIds": []}),
        ("GET", "/invoices", None),
    ],
)
async def test_bike_of_another_rider_is_not_found(other_rider, bike, method, suffix, body):
    response = await other_rider.request(method, f"/bikes/{bike['id']}{suffix}", json=body)
    assert get_error(response) == (404, "not_found")
