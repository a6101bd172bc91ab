import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.booking_support import (
    build_instant,
    create_booking,
    create_rider_with_bike,
    list_slots,
    post_booking,
    post_status,
    post_time_block,
    stop_clock_at,
)
from tests.partner_support import create_partner, create_service
from tests.support import TODAY, create_bike, get_error, get_json

SLOT_TAKEN = (409, "slot_taken")
TUESDAY = 1


@pytest.fixture
async def owner(app):
    return await create_partner(app)


async def post_as_new_rider(app, owner, time="09:00", **fields):
    return await post_booking(*await create_rider_with_bike(app), owner, time, **fields)


def count_outcomes(responses):
    return Counter(response.json()["code"] if response.is_error else "ok" for response in responses)


async def test_slots_lie_on_the_grid_and_end_before_each_break(app, rider):
    weekly_hours = [
        {"weekday": TUESDAY, "opens_min": 8 * 60 + 15, "closes_min": 10 * 60},
        {"weekday": TUESDAY, "opens_min": 13 * 60, "closes_min": 14 * 60},
    ]
    owner = await create_partner(app, weekly_hours=weekly_hours)
    expected_slots = [build_instant(time) for time in ("08:30", "09:00", "13:00")]
    assert await list_slots(rider, owner.service) == expected_slots


@pytest.mark.parametrize(("now", "first_slot"), [("09:00:00", "09:30"), ("09:00:01", "10:00")])
async def test_first_slot_is_at_least_30_minutes_ahead(rider, owner, clock, now, first_slot):
    stop_clock_at(clock, build_instant(now, TODAY))
    assert (await list_slots(rider, owner.service, TODAY))[0] == build_instant(first_slot, TODAY)


async def test_last_slot_is_at_most_30_days_ahead(rider, owner):
    slots = await list_slots(rider, owner.service, "2026-07-15")
    assert slots[-1] == build_instant("09:00", "2026-07-15")


@pytest.mark.parametrize(
    "slot_start",
    [
        build_instant("09:15"),
        build_instant("17:30"),
        build_instant("08:30", TODAY),
        build_instant("09:00", "2026-07-16"),
        "0001-01-01T00:00:00+10:00",
        "9999-12-31T23:30:00-10:00",
    ],
)
async def test_slot_that_is_not_offered_is_refused(rider, bike, owner, slot_start):
    response = await post_booking(rider, bike, owner, slotStart=slot_start)
    assert get_error(response) == (422, "slot_unavailable")


async def test_ten_concurrent_riders_make_one_booking(app, owner):
    riders = [await create_rider_with_bike(app) for _ in range(10)]
    responses = await asyncio.gather(*(post_booking(rider, bike, owner) for rider, bike in riders))
    assert count_outcomes(responses) == {"ok": 1, "slot_taken": 9}


async def test_overlap_is_half_open(app, rider, bike, owner):
    await create_booking(rider, bike, owner, "09:00")
    assert get_error(await post_as_new_rider(app, owner, "09:30")) == SLOT_TAKEN
    assert (await post_as_new_rider(app, owner, "10:00")).status_code == 201


async def test_consecutive_bookings_share_one_unit_of_capacity(app, rider, bike):
    owner = await create_partner(app, service={"capacity": 2})
    await create_booking(rider, bike, owner, "09:00")
    await create_booking(rider, bike, owner, "10:00")
    assert (await post_as_new_rider(app, owner, "09:30")).status_code == 201


async def test_bay_count_limits_all_services_together(app, rider, bike):
    owner = await create_partner(app, bay_count=1)
    wash = await create_service(app, owner, name="Lavagem")
    await create_booking(rider, bike, owner)
    assert get_error(await post_as_new_rider(app, owner, serviceId=wash["id"])) == SLOT_TAKEN


async def test_cancellation_frees_the_slot(rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    assert build_instant() not in await list_slots(rider, owner.service)
    get_json(await post_status(owner, booking, "canceled"))
    assert build_instant() in await list_slots(rider, owner.service)


async def test_one_bike_cannot_overlap_itself_in_concurrent_requests(app, rider, bike):
    owners = [await create_partner(app) for _ in range(3)]
    responses = await asyncio.gather(*(post_booking(rider, bike, owner) for owner in owners))
    assert count_outcomes(responses) == {"ok": 1, "bike_already_booked": 2}


async def test_concurrent_requests_stop_at_three_unanswered(app, rider):
    pairs = [(await create_bike(rider), await create_partner(app)) for _ in range(5)]
    responses = await asyncio.gather(*(post_booking(rider, bike, owner) for bike, owner in pairs))
    assert count_outcomes(responses) == {"ok": 3, "booking_request_limit": 2}


async def test_concurrent_retries_return_one_booking(rider, bike, owner):
    booking_id = str(uuid4())
    bookings = await asyncio.gather(
        *(create_booking(rider, bike, owner, id=booking_id) for _ in range(3))
    )
    assert len({booking["code"] for booking in bookings}) == 1


async def test_bike_of_another_rider_cannot_be_booked(other_rider, bike, owner):
    assert get_error(await post_booking(other_rider, bike, owner)) == (404, "not_found")


@pytest.mark.parametrize("fields", [{"status": "suspended"}, {"service": {"is_active": False}}])
async def test_unavailable_service_cannot_be_booked(app, rider, bike, fields):
    owner = await create_partner(app, **fields)
    assert get_error(await post_booking(rider, bike, owner)) == (404, "not_found")


async def test_block_without_a_service_closes_every_unit(app, rider, bike):
    owner = await create_partner(app, service={"capacity": 5})
    get_json(await post_time_block(owner))
    assert get_error(await post_booking(rider, bike, owner)) == SLOT_TAKEN


async def test_walk_in_holds_one_unit(app, rider, bike):
    owner = await create_partner(app, service={"capacity": 2})
    get_json(await post_time_block(owner, serviceId=owner.service["id"]))
    await create_booking(rider, bike, owner)
    assert get_error(await post_as_new_rider(app, owner)) == SLOT_TAKEN


async def test_walk_in_and_booking_cannot_both_take_the_last_unit(rider, bike, owner):
    responses = await asyncio.gather(
        post_booking(rider, bike, owner), post_time_block(owner, serviceId=owner.service["id"])
    )
    assert count_outcomes(responses) == {"ok": 1, "slot_taken": 1}


async def test_deleting_a_block_frees_the_slot(rider, owner):
    block = get_json(await post_time_block(owner))
    await owner.delete(f"/queue/blocks/{block['id']}")
    assert build_instant() in await list_slots(rider, owner.service)


async def test_block_of_another_partner_cannot_be_deleted(app, owner):
    block = get_json(await post_time_block(owner))
    other_owner = await create_partner(app)
    assert (await other_owner.delete(f"/queue/blocks/{block['id']}")).status_code == 404


async def test_block_in_the_past_is_refused(owner):
    response = await post_time_block(owner, "07:00", date=TODAY)
    assert get_error(response) == (422, "time_block_range")
