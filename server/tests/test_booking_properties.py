"""Seeded random sequences of concurrent commands, with the invariants checked after each batch."""

import asyncio
import random
from collections import Counter
from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from sqlmodel import select

from app.jobs import cancel_stale_bookings
from app.models.booking import Booking, TimeBlock
from tests.booking_support import (
    build_instant,
    create_rider_with_bike,
    post_booking,
    post_cancellation,
    post_status,
    post_time_block,
)
from tests.partner_support import create_partner, create_service

BATCH_COUNT = 40
BATCH_SIZE = 4
RIDER_COUNT = 5
BAY_COUNT = 2
SLOT_TIMES = ["09:00", "09:30", "10:00", "10:30", "11:00", "11:30"]
HOLDING_STATUSES = {"requested", "confirmed", "in_progress"}
STAFF_STATUSES = ["confirmed", "in_progress", "ready", "completed", "canceled", "no_show"]
LEGAL_TRANSITIONS = {
    ("requested", "confirmed"),
    ("requested", "canceled"),
    ("confirmed", "in_progress"),
    ("confirmed", "canceled"),
    ("confirmed", "no_show"),
    ("in_progress", "ready"),
    ("ready", "completed"),
}


class BookingMachine:
    """Chooses each command from the bookings and blocks that the last batch left."""

    def __init__(self, seed, owner, services, riders):
        self.random = random.Random(seed)
        self.owner = owner
        self.services = services
        self.riders = riders
        self.bookings = []
        self.blocks = []

    async def load_state(self, database):
        async with database.open_reader() as session:
            self.bookings = list(await session.exec(select(Booking).order_by(Booking.created_at)))
            self.blocks = list(await session.exec(select(TimeBlock).order_by(TimeBlock.created_at)))

    def build_request(self):
        commands = [self.book] * 5 + [self.add_walk_in]
        if self.bookings:
            commands += [self.advance] * 4 + [self.set_any_status] * 2 + [self.cancel]
        if self.blocks:
            commands.append(self.delete_walk_in)
        return self.random.choice(commands)()

    def book(self):
        rider, bike = self.random.choice(self.riders)
        service_id = self.random.choice(self.services)["id"]
        time = self.random.choice(SLOT_TIMES)
        return post_booking(rider, bike, self.owner, time, serviceId=service_id)

    def add_walk_in(self):
        service_id = self.random.choice(self.services)["id"]
        return post_time_block(self.owner, self.random.choice(SLOT_TIMES), serviceId=service_id)

    def delete_walk_in(self):
        return self.owner.delete(f"/queue/blocks/{self.random.choice(self.blocks).id}")

    def advance(self):
        booking = self.random.choice(self.bookings)
        statuses = sorted(new for old, new in LEGAL_TRANSITIONS if old == booking.status)
        status = self.random.choice(statuses or STAFF_STATUSES)
        return post_status(self.owner, {"id": booking.id}, status)

    def set_any_status(self):
        booking = self.random.choice(self.bookings)
        return post_status(self.owner, {"id": booking.id}, self.random.choice(STAFF_STATUSES))

    def cancel(self):
        booking = self.random.choice(self.bookings)
        rider = next(rider for rider, _ in self.riders if rider.user["id"] == str(booking.rider_id))
        return post_cancellation(rider, {"id": booking.id})

    def assert_legal_histories(self):
        for booking in self.bookings:
            statuses = [change["status"] for change in booking.status_history]
            assert (statuses[0], statuses[-1]) == ("requested", booking.status)
            assert set(pairwise(statuses)) <= LEGAL_TRANSITIONS

    def assert_within_capacity(self):
        for time in SLOT_TIMES:
            instant = datetime.fromisoformat(build_instant(time))
            bookings = [
                booking
                for booking in self.bookings
                if booking.status in HOLDING_STATUSES
                and booking.slot_start <= instant < booking.slot_end
            ]
            blocks = [block for block in self.blocks if block.starts_at <= instant < block.ends_at]
            usage = Counter(str(hold.service_id) for hold in [*bookings, *blocks])
            assert usage.total() <= BAY_COUNT
            assert all(usage[service["id"]] <= service["capacity"] for service in self.services)
            assert len({booking.bike_id for booking in bookings}) == len(bookings)


@pytest.mark.parametrize("seed", [1, 2, 3])
async def test_no_sequence_exceeds_capacity_or_reaches_an_illegal_status(
    app, resources, clock, seed
):
    owner = await create_partner(app, bay_count=BAY_COUNT)
    services = [owner.service, await create_service(app, owner, duration_min=45, capacity=2)]
    riders = [await create_rider_with_bike(app) for _ in range(RIDER_COUNT)]
    machine = BookingMachine(seed, owner, services, riders)
    # The batches cross the cancellation cutoff, the slots and their no-show windows.
    clock.move_to(datetime(2026, 6, 16, 8, tzinfo=UTC))
    error_codes = set()

    for _ in range(BATCH_COUNT):
        responses = await asyncio.gather(*[machine.build_request() for _ in range(BATCH_SIZE)])
        assert all(response.status_code < 500 for response in responses)
        error_codes |= {response.json()["code"] for response in responses if response.is_error}
        clock.shift(timedelta(minutes=8))
        await cancel_stale_bookings.run_job(resources)
        await machine.load_state(resources.database)
        machine.assert_legal_histories()
        machine.assert_within_capacity()

    assert {"slot_taken", "booking_transition"} <= error_codes
