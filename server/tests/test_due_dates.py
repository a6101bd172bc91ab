import asyncio
from datetime import timedelta

import pytest

from app.services.erasure import erase_closed_accounts
from tests.account_support import count_rows, delete_account
from tests.support import get_error, get_json, list_items


async def put_due_date(rider, bike=None, **fields):
    holder = {"kind": "ipva", "bikeId": bike["id"]} if bike else {"kind": "cnh"}
    return await rider.put("/due-dates", json={**holder, "date": "2027-01-15", **fields})


async def list_dates(rider):
    return [item["date"] for item in await list_items(rider, "/due-dates")]


async def test_saving_again_replaces_the_date(rider, bike):
    await put_due_date(rider, bike)
    await put_due_date(rider, bike, date="2028-01-15")
    assert await list_dates(rider) == ["2028-01-15"]


async def test_concurrent_saves_create_one_record(rider):
    responses = await asyncio.gather(put_due_date(rider), put_due_date(rider))
    assert len({get_json(response)["id"] for response in responses}) == 1


@pytest.mark.parametrize("fields", [{"kind": "cnh"}, {"bikeId": None}, {"date": "2100-01-01"}])
async def test_invalid_due_date_is_refused(rider, bike, fields):
    assert get_error(await put_due_date(rider, bike, **fields)) == (422, "invalid_request")


async def test_bike_of_another_rider_is_not_found(other_rider, bike):
    assert get_error(await put_due_date(other_rider, bike)) == (404, "not_found")


async def test_id_of_another_rider_conflicts(rider, other_rider):
    due_date = get_json(await put_due_date(rider))
    assert get_error(await put_due_date(other_rider, id=due_date["id"])) == (409, "id_conflict")


async def test_owner_deletes_a_due_date(rider):
    due_date = get_json(await put_due_date(rider))
    await rider.delete(f"/due-dates/{due_date['id']}")
    assert await list_dates(rider) == []


async def test_another_rider_cannot_delete_a_due_date(rider, other_rider):
    due_date = get_json(await put_due_date(rider))
    assert get_error(await other_rider.delete(f"/due-dates/{due_date['id']}")) == (404, "not_found")


async def test_deleting_the_bike_keeps_only_the_cnh(rider, bike):
    await put_due_date(rider, bike)
    await put_due_date(rider, date="2030-05-01")
    await rider.delete(f"/bikes/{bike['id']}")
    assert await list_dates(rider) == ["2030-05-01"]


async def test_erasure_deletes_the_due_dates(rider, resources, clock):
    get_json(await put_due_date(rider))
    await delete_account(rider)
    clock.shift(timedelta(days=30))
    await erase_closed_accounts(resources)
    assert await count_rows(resources, "due_dates") == 0
