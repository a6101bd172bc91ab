import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support import (
    create_entry,
    fetch_bike,
    get_error,
    get_json,
    list_items,
    list_stored_files,
    post_entry,
    upload_pdf,
)


async def fetch_health_item(rider, bike, maintenance_type):
    items = (await fetch_bike(rider, bike))["health"]["items"]
    return next(item for item in items if item["type"] == maintenance_type)


async def fetch_km_and_score(rider, bike):
    current = await fetch_bike(rider, bike)
    return current["currentKm"], current["healthScore"]


async def test_entry_above_the_current_km_raises_it(rider, bike):
    await create_entry(rider, bike, km=125_000)
    assert await fetch_km_and_score(rider, bike) == (125_000, 0)


async def test_correcting_a_mistyped_km_lowers_the_current_km(rider, bike):
    entry = await create_entry(rider, bike, km=125_000)
    await rider.patch(f"/maintenance/{entry['id']}", json={"km": 12_500})
    assert await fetch_km_and_score(rider, bike) == (12_500, 100)


async def test_deleting_an_entry_restores_the_current_km(rider, bike):
    entry = await create_entry(rider, bike, km=125_000)
    await rider.delete(f"/maintenance/{entry['id']}")
    assert await fetch_km_and_score(rider, bike) == (12_000, 100)


async def test_past_entry_keeps_the_current_km_and_changes_the_score(rider, bike):
    await create_entry(rider, bike, date="2026-03-01", km=8_000)
    assert await fetch_km_and_score(rider, bike) == (12_000, 85)


async def test_next_service_counts_from_the_latest_entry_by_date(rider, bike):
    await create_entry(rider, bike, date="2026-05-10", km=8_000)
    await create_entry(rider, bike, date="2026-02-10", km=5_000)
    assert (await fetch_health_item(rider, bike, "oil"))["dueKm"] == 11_000


async def test_additional_type_resets_its_interval(rider, bike):
    await create_entry(rider, bike, type="revision", additionalTypes=["chain"], km=12_400)
    assert (await fetch_health_item(rider, bike, "chain"))["dueKm"] == 13_400


async def test_score_drops_as_time_passes_without_a_write(rider, bike, clock):
    await create_entry(rider, bike, date="2025-12-15")
    clock.shift(timedelta(days=1))
    assert (await fetch_bike(rider, bike))["healthScore"] == 85


async def test_date_and_cost_are_returned_unchanged(rider, bike):
    entry = await create_entry(rider, bike, date="2026-03-01", costBRL="89.9")
    stored = get_json(await rider.get(f"/maintenance/{entry['id']}"))
    assert (stored["date"], stored["costBRL"]) == ("2026-03-01", "89.90")


async def test_future_date_is_refused(rider, bike):
    assert get_error(await post_entry(rider, bike, date="2026-06-16")) == (422, "invalid_request")


async def test_retried_creation_writes_one_entry(rider, bike):
    fields = {"id": str(uuid4()), "attachmentIds": [(await upload_pdf(rider))["id"]]}
    entries = await asyncio.gather(*(create_entry(rider, bike, **fields) for _ in range(3)))
    assert await list_items(rider, f"/bikes/{bike['id']}/maintenance") == entries[:1]


async def test_pages_list_every_entry_once_newest_first(rider, bike):
    for km in (300, 100, 500, 200, 400):
        await create_entry(rider, bike, km=km)
    path = f"/bikes/{bike['id']}/maintenance"
    first = get_json(await rider.get(path, params={"limit": 3}))
    second = get_json(await rider.get(path, params={"limit": 3, "cursor": first["nextCursor"]}))
    assert [entry["km"] for entry in first["items"] + second["items"]] == [500, 400, 300, 200, 100]
    assert second["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "W10=", "é"])
async def test_invalid_cursor_is_refused(rider, bike, cursor):
    response = await rider.get(f"/bikes/{bike['id']}/maintenance", params={"cursor": cursor})
    assert get_error(response) == (422, "invalid_request")


async def test_type_filter_matches_additional_types(rider, bike):
    revision = await create_entry(rider, bike, type="revision", additionalTypes=["oil"])
    await create_entry(rider, bike, type="chain")
    assert await list_items(rider, f"/bikes/{bike['id']}/maintenance", type="oil") == [revision]


async def test_totals_sum_the_filtered_entries(rider, bike):
    await create_entry(rider, bike, costBRL="0.10")
    await create_entry(rider, bike, costBRL="0.20")
    await create_entry(rider, bike, type="chain", costBRL="99.00")
    response = await rider.get(f"/bikes/{bike['id']}/maintenance/totals", params={"type": "oil"})
    assert get_json(response) == {"entryCount": 2, "costBRL": "0.30"}


async def test_removing_an_attachment_deletes_its_file(rider, bike, settings):
    attachment_ids = [(await upload_pdf(rider))["id"] for _ in range(2)]
    entry = await create_entry(rider, bike, attachmentIds=attachment_ids)
    await rider.patch(f"/maintenance/{entry['id']}", json={"attachmentIds": attachment_ids[:1]})
    assert len(list_stored_files(settings)) == 1


async def test_upload_of_another_rider_cannot_be_attached(rider, other_rider, bike):
    response = await post_entry(rider, bike, attachmentIds=[(await upload_pdf(other_rider))["id"]])
    assert get_error(response) == (422, "media_unavailable")


async def test_refused_attachment_leaves_no_entry(rider, bike):
    await post_entry(rider, bike, attachmentIds=[str(uuid4())])
    assert await list_items(rider, f"/bikes/{bike['id']}/maintenance") == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_entry_of_another_rider_is_not_found(rider, other_rider, bike, method):
    entry = await create_entry(rider, bike)
    response = await other_rider.request(method, f"/maintenance/{entry['id']}", json={})
    assert get_error(response) == (404, "not_found")
