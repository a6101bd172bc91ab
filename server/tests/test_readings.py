from uuid import uuid4

import pytest

from tests.support import TODAY, fetch_bike, get_error, get_json, list_items, post_entry


async def create_reading(rider, bike, **fields):
    body = {"date": TODAY, **fields}
    return get_json(await rider.post(f"/bikes/{bike['id']}/readings", json=body))


async def list_readings(rider, bike):
    return await list_items(rider, f"/bikes/{bike['id']}/readings")


async def test_bike_creation_writes_the_first_reading(rider, bike):
    readings = await list_readings(rider, bike)
    assert [(reading["date"], reading["km"]) for reading in readings] == [(TODAY, 12_000)]


async def test_reading_raises_the_current_km(rider, bike):
    await create_reading(rider, bike, km=12_800)
    assert (await fetch_bike(rider, bike))["currentKm"] == 12_800


async def test_correcting_the_first_reading_lowers_the_current_km(rider, bike):
    (reading,) = await list_readings(rider, bike)
    await rider.patch(f"/readings/{reading['id']}", json={"km": 1_200})
    assert (await fetch_bike(rider, bike))["currentKm"] == 1_200


async def test_deleting_a_reading_restores_the_current_km(rider, bike):
    reading = await create_reading(rider, bike, km=99_000)
    await rider.delete(f"/readings/{reading['id']}")
    assert (await fetch_bike(rider, bike))["currentKm"] == 12_000


async def test_only_reading_cannot_be_deleted(rider, bike):
    (reading,) = await list_readings(rider, bike)
    assert get_error(await rider.delete(f"/readings/{reading['id']}")) == (409, "last_reading")


async def test_retried_creation_writes_one_reading(rider, bike):
    reading_id = str(uuid4())
    for _ in range(2):
        await create_reading(rider, bike, id=reading_id, km=12_100)
    assert len(await list_readings(rider, bike)) == 2


async def test_reading_does_not_constrain_an_entry(rider, bike):
    await create_reading(rider, bike, date="2026-01-01", km=11_000)
    assert (await post_entry(rider, bike, km=500)).status_code == 201


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_reading_of_another_rider_is_not_found(rider, other_rider, bike, method):
    reading = await create_reading(rider, bike, km=12_100)
    response = await other_rider.request(method, f"/readings/{reading['id']}", json={})
    assert get_error(response) == (404, "not_found")
