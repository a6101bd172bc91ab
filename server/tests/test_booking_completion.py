import asyncio

import pytest

from tests.booking_support import create_booking, post_cancellation, post_completion
from tests.partner_support import create_partner
from tests.support import (
    TODAY,
    create_bike,
    create_entry,
    fetch_bike,
    get_error,
    get_json,
    list_items,
)


@pytest.fixture
async def owner(app):
    return await create_partner(app)


@pytest.fixture
async def ready_booking(rider, bike, owner):
    return await create_booking(rider, bike, owner, status="ready")


async def list_entries(rider, bike):
    return await list_items(rider, f"/bikes/{bike['id']}/maintenance")


async def fetch_points(rider):
    return get_json(await rider.get("/passport"))["points"]


async def test_completion_writes_a_verified_entry(rider, bike, owner, ready_booking):
    await post_completion(owner, ready_booking, finalPriceBRL="135.50", km=12_500)
    [entry] = await list_entries(rider, bike)
    expected_fields = {
        "type": "oil",
        "date": TODAY,
        "km": 12_500,
        "costBRL": "135.50",
        "workshopName": owner.partner["name"],
        "isVerified": True,
    }
    assert {name: entry[name] for name in expected_fields} == expected_fields


async def test_completion_updates_the_km_of_the_bike(rider, bike, owner, ready_booking):
    await post_completion(owner, ready_booking, km=12_500)
    assert (await fetch_bike(rider, bike))["currentKm"] == 12_500


async def test_concurrent_completions_earn_50_points_once(rider, owner, ready_booking):
    responses = await asyncio.gather(*(post_completion(owner, ready_booking) for _ in range(4)))
    assert [response.status_code for response in responses] == [200] * 4
    assert await fetch_points(rider) == 50


async def test_entry_of_the_rider_earns_10_points(rider, bike):
    await create_entry(rider, bike)
    assert await fetch_points(rider) == 10


async def test_staff_earn_no_points_at_their_own_partner(owner):
    await create_booking(owner, await create_bike(owner), owner, status="completed")
    assert await fetch_points(owner) == 0


async def test_service_without_maintenance_types_writes_no_entry(app, rider, bike):
    owner = await create_partner(app, service={"maintenance_types": []})
    await create_booking(rider, bike, owner, status="completed")
    assert await list_entries(rider, bike) == []


async def test_conflicting_km_completes_only_without_the_entry(rider, bike, owner, ready_booking):
    await create_entry(rider, bike, date="2026-06-01", km=13_000)
    refusal = await post_completion(owner, ready_booking, km=12_500)
    assert get_error(refusal) == (422, "km_lower_than_entry")
    booking = get_json(await post_completion(owner, ready_booking, km=12_500, writesEntry=False))
    assert (booking["status"], booking["entryId"]) == ("completed", None)


@pytest.mark.parametrize(
    ("changes", "is_verified"),
    [
        ({"km": 12_600}, False),
        ({"date": "2026-06-14"}, False),
        ({"type": "chain"}, False),
        ({"additionalTypes": ["brakes"]}, False),
        ({"notes": "Óleo 10W-30", "km": 12_500, "date": TODAY, "type": "oil"}, True),
    ],
)
async def test_editing_type_date_or_km_removes_the_mark(
    rider, owner, ready_booking, changes, is_verified
):
    booking = get_json(await post_completion(owner, ready_booking, km=12_500))
    entry = get_json(await rider.patch(f"/maintenance/{booking['entryId']}", json=changes))
    assert entry["isVerified"] is is_verified


async def test_history_shows_a_booking_and_its_entry_once(rider, owner, ready_booking):
    await post_completion(owner, ready_booking)
    [item] = await list_items(rider, "/history")
    assert item["booking"]["entryId"] == item["entry"]["id"]


async def test_history_pages_through_entries_and_bookings_by_date(rider, bike, owner):
    entries = [await create_entry(rider, bike, date=f"2026-06-0{day}") for day in (3, 2, 1)]
    bookings = [await create_booking(rider, bike, owner, time) for time in ("09:00", "10:00")]
    item_ids, params = [], {"limit": 2}
    while True:
        page = get_json(await rider.get("/history", params=params))
        item_ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            break
        params["cursor"] = page["nextCursor"]
    assert item_ids == [record["id"] for record in [*reversed(bookings), *entries]]


async def test_history_filters_by_bike(rider, bike, owner):
    other_bike = await create_bike(rider)
    entry = await create_entry(rider, other_bike)
    await create_entry(rider, bike)
    await create_booking(rider, bike, owner)
    items = await list_items(rider, "/history", bikeId=other_bike["id"])
    assert [item["id"] for item in items] == [entry["id"]]


async def test_history_omits_the_bike_of_another_rider(rider, other_rider, bike, ready_booking):
    await create_entry(rider, bike)
    assert await list_items(other_rider, "/history", bikeId=bike["id"]) == []


async def test_totals_count_each_finished_service_once(rider, bike, owner):
    await create_entry(rider, bike, date="2025-06-15", km=9_000, costBRL="10.00")
    for writes_entry in (True, False):
        booking = await create_booking(rider, bike, owner, status="ready")
        await post_completion(owner, booking, finalPriceBRL="100.00", writesEntry=writes_entry)
    await post_cancellation(rider, await create_booking(rider, bike, owner))
    totals = get_json(await rider.get("/history/totals"))
    assert totals == {"serviceCount": 3, "costBRL": "210.00", "yearCostBRL": "200.00"}
