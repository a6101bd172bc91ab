import asyncio
import io
import json
from uuid import uuid4
from zipfile import ZipFile

import pytest

from app.jobs import erase_accounts
from tests.account_support import count_rows, delete_account
from tests.fuel_support import create_fill, create_interval, list_consumptions, post_fill
from tests.support import fetch_bike, get_error, get_json


async def test_partial_fill_counts_toward_the_next_full_tank(rider, bike):
    await create_interval(rider, bike)
    assert await list_consumptions(rider, bike) == [None, None, 35.0]


async def test_partial_fill_before_the_first_full_tank_is_ignored(rider, bike):
    await create_fill(rider, bike, km=9_900, isFullTank=False)
    await create_fill(rider, bike, km=10_000)
    await create_fill(rider, bike, km=10_300)
    assert await list_consumptions(rider, bike) == [None, None, 30.0]


async def test_back_dated_fill_recomputes_the_interval(rider, bike):
    await create_interval(rider, bike)
    await create_fill(rider, bike, date="2026-05-20", km=10_300, litres="2", isFullTank=False)
    assert await list_consumptions(rider, bike) == [None, None, None, 30.0]


async def test_edit_recomputes_the_intervals(rider, bike):
    _, partial_fill, _ = await create_interval(rider, bike)
    await rider.patch(f"/fills/{partial_fill['id']}", json={"isFullTank": True})
    assert await list_consumptions(rider, bike) == [None, 30.0, pytest.approx(270 / 7)]


async def test_deletion_recomputes_the_interval(rider, bike):
    _, partial_fill, _ = await create_interval(rider, bike)
    await rider.delete(f"/fills/{partial_fill['id']}")
    assert await list_consumptions(rider, bike) == [None, 60.0]


@pytest.mark.parametrize("flagged_index", [1, 2])
async def test_missed_fill_breaks_only_its_interval(rider, bike, flagged_index):
    fills = await create_interval(rider, bike)
    await create_fill(rider, bike, km=10_720)
    await rider.patch(f"/fills/{fills[flagged_index]['id']}", json={"followsMissedFill": True})
    assert await list_consumptions(rider, bike) == [None, None, None, 30.0]


@pytest.mark.parametrize(("km", "expected"), [(10_000, None), (11_000, 100.0), (11_001, None)])
async def test_implausible_interval_is_not_measured(rider, bike, km, expected):
    await create_fill(rider, bike, km=10_000)
    assert (await create_fill(rider, bike, km=km))["kmPerLitre"] == expected


async def test_concurrent_fills_give_consistent_intervals(rider, bike):
    await asyncio.gather(*(create_fill(rider, bike, km=km) for km in (10_600, 10_000, 10_200)))
    assert await list_consumptions(rider, bike) == [None, 20.0, 40.0]


async def test_fill_raises_the_current_km(rider, bike):
    await create_fill(rider, bike, km=12_300)
    assert (await fetch_bike(rider, bike))["currentKm"] == 12_300


async def test_deletion_restores_the_current_km(rider, bike):
    fill = await create_fill(rider, bike, km=12_300)
    await rider.delete(f"/fills/{fill['id']}")
    assert (await fetch_bike(rider, bike))["currentKm"] == 12_000


async def test_retry_creates_nothing(rider, bike):
    fill_id = str(uuid4())
    assert await create_fill(rider, bike, id=fill_id) == await create_fill(rider, bike, id=fill_id)
    assert await list_consumptions(rider, bike) == [None]


@pytest.mark.parametrize(
    ("km", "expected_code", "expected_date"),
    [(9_000, "km_lower_than_fill", "2026-05-08"), (10_421, "km_higher_than_fill", "2026-06-02")],
)
async def test_km_conflict_names_the_nearest_fill(rider, bike, km, expected_code, expected_date):
    await create_interval(rider, bike)
    error = get_json(await post_fill(rider, bike, date="2026-05-20", km=km), 422)
    assert (error["code"], error["params"]["date"]) == (expected_code, expected_date)


async def test_refused_edit_changes_nothing(rider, bike):
    *_, last_fill = await create_interval(rider, bike)
    await rider.patch(f"/fills/{last_fill['id']}", json={"km": 10_100})
    assert await list_consumptions(rider, bike) == [None, None, 35.0]


@pytest.mark.parametrize(
    "fields",
    [
        {"litres": "0"},
        {"litres": "100.001"},
        {"litres": "5.0001"},
        {"totalBRL": "-1"},
        {"fuelType": "diesel"},
        {"date": "2026-06-16"},
    ],
)
async def test_invalid_fill_is_refused(rider, bike, fields):
    assert get_error(await post_fill(rider, bike, **fields)) == (422, "invalid_request")


async def test_fills_of_another_user_are_not_found(rider, other_rider, bike):
    fill = await create_fill(rider, bike)
    responses = [
        await other_rider.get(f"/bikes/{bike['id']}/fills"),
        await post_fill(other_rider, bike),
        await other_rider.patch(f"/fills/{fill['id']}", json={"km": 1}),
        await other_rider.delete(f"/fills/{fill['id']}"),
    ]
    assert [response.status_code for response in responses] == [404] * 4


async def test_data_export_has_the_fills(rider, bike):
    fill = await create_fill(rider, bike)
    archive = ZipFile(io.BytesIO((await rider.get("/me/export")).content))
    assert [row["id"] for row in json.loads(archive.read("data/fuel_fills.json"))] == [fill["id"]]


async def test_erasure_deletes_the_fills(rider, bike, resources):
    await create_fill(rider, bike)
    await delete_account(rider)
    await erase_accounts.run_job(resources)
    assert await count_rows(resources, "fuel_fills") == 0
