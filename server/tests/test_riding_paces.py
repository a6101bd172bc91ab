from datetime import date, timedelta

from tests.support import TODAY, create_entry, list_items


async def add_past_entry(rider, bike, days_ago, km):
    entry_date = date.fromisoformat(TODAY) - timedelta(days=days_ago)
    await create_entry(rider, bike, date=entry_date.isoformat(), km=km)


async def list_paces(rider):
    return [pace["kmPerDay"] for pace in await list_items(rider, "/riding-paces")]


async def test_seven_days_of_records_give_a_pace(rider, bike):
    await add_past_entry(rider, bike, 7, 11_650)
    assert await list_paces(rider) == [50]


async def test_six_days_of_records_give_no_pace(rider, bike):
    await add_past_entry(rider, bike, 6, 11_650)
    assert await list_paces(rider) == []


async def test_pace_ignores_records_far_from_sixty_days_ago(rider, bike):
    await add_past_entry(rider, bike, 400, 100)
    await add_past_entry(rider, bike, 50, 11_000)
    await add_past_entry(rider, bike, 10, 11_990)
    assert await list_paces(rider) == [20]


async def test_parked_bike_has_no_pace(rider, bike):
    await add_past_entry(rider, bike, 30, 12_000)
    assert await list_paces(rider) == []


async def test_paces_exclude_the_bikes_of_other_riders(rider, other_rider, bike):
    await add_past_entry(rider, bike, 30, 11_000)
    assert await list_paces(other_rider) == []
