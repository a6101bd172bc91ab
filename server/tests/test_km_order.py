import asyncio
import random

import pytest

from tests.support import create_entry, get_json, list_items, post_entry


@pytest.fixture
async def entries(rider, bike):
    return [
        await create_entry(rider, bike, date="2026-01-10", km=4_000),
        await create_entry(rider, bike, date="2026-03-10", km=6_000),
    ]


@pytest.mark.parametrize(
    ("km", "code", "entry_index"),
    [(3_900, "km_lower_than_entry", 0), (6_100, "km_higher_than_entry", 1)],
)
async def test_conflict_names_the_entry(rider, bike, entries, km, code, entry_index):
    error = get_json(await post_entry(rider, bike, date="2026-02-10", km=km), 422)
    entry = entries[entry_index]
    assert error["code"] == code
    assert error["params"] == {"date": entry["date"], "km": entry["km"], "entryId": entry["id"]}


async def test_conflict_names_the_nearest_of_several_entries(rider, bike, entries):
    error = get_json(await post_entry(rider, bike, date="2026-04-10", km=100), 422)
    assert error["params"]["date"] == "2026-03-10"


@pytest.mark.parametrize("km", [4_000, 5_000, 6_000])
async def test_km_between_its_neighbours_is_saved(rider, bike, entries, km):
    assert (await post_entry(rider, bike, date="2026-02-10", km=km)).status_code == 201


async def test_entries_on_one_date_do_not_constrain_each_other(rider, bike, entries):
    assert (await post_entry(rider, bike, date="2026-01-10", km=3_000)).status_code == 201


async def test_refused_correction_changes_nothing(rider, entries):
    path = f"/maintenance/{entries[0]['id']}"
    assert (await rider.patch(path, json={"km": 6_001})).status_code == 422
    assert get_json(await rider.get(path)) == entries[0]


async def test_concurrent_conflicting_entries_save_only_one(rider, bike):
    responses = await asyncio.gather(
        post_entry(rider, bike, date="2026-01-10", km=9_000),
        post_entry(rider, bike, date="2026-03-10", km=1_000),
    )
    assert sorted(response.status_code for response in responses) == [201, 422]


@pytest.mark.parametrize("seed", range(3))
async def test_entry_is_saved_exactly_when_the_history_stays_ordered(rider, bike, seed):
    generator = random.Random(seed)
    expected = []
    for _ in range(40):
        day = generator.randint(10, 25)
        date, km = f"2026-01-{day}", day * 10 + generator.randint(-30, 30)
        await post_entry(rider, bike, date=date, km=km)
        kms_by_date = [km for _, km in sorted([*expected, (date, km)])]
        if kms_by_date == sorted(kms_by_date):
            expected.append((date, km))
    stored = await list_items(rider, f"/bikes/{bike['id']}/maintenance", limit=100)
    assert [(entry["date"], entry["km"]) for entry in stored] == sorted(expected, reverse=True)
