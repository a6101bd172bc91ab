import asyncio
from uuid import UUID

import pytest
from sqlmodel import update

from app.jobs import cancel_stale_bookings
from app.models.partner import Partner, PartnerStatus, Service
from tests.booking_support import (
    TOMORROW,
    build_instant,
    create_booking,
    fetch_booking,
    post_cancellation,
    post_status,
    stop_clock_at,
)
from tests.partner_support import create_partner
from tests.support import PASSWORD, TODAY, get_error, get_json, list_items


@pytest.fixture
async def owner(app):
    return await create_partner(app)


def list_statuses(booking):
    return [change["status"] for change in booking["statusHistory"]]


async def list_notification_kinds(client):
    return [notification["kind"] for notification in await list_items(client, "/notifications")]


async def list_queue_ids(staff, date):
    day = get_json(await staff.get(f"/queue/days/{date}"))
    return [booking["id"] for booking in day["bookings"]]


async def test_history_records_each_step(rider, bike, owner):
    booking = await create_booking(rider, bike, owner, status="completed")
    assert list_statuses(booking) == ["requested", "confirmed", "in_progress", "ready", "completed"]


async def test_booking_keeps_the_price_at_which_it_was_made(rider, bike, owner, resources):
    booking = await create_booking(rider, bike, owner)
    async with resources.database.open_transaction() as session:
        await session.exec(update(Service).values(price_brl=999))
    assert (await fetch_booking(rider, booking))["priceBRL"] == "120.00"


async def test_skipping_a_step_is_refused(rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    assert get_error(await post_status(owner, booking, "ready")) == (409, "booking_transition")


async def test_concurrent_confirmations_notify_the_rider_once(rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    responses = await asyncio.gather(*(post_status(owner, booking, "confirmed") for _ in range(4)))
    assert [response.status_code for response in responses] == [200] * 4
    assert await list_notification_kinds(rider) == ["booking_confirmed"]


async def test_cancellation_and_start_of_work_cannot_both_succeed(rider, bike, owner):
    booking = await create_booking(rider, bike, owner, status="confirmed")
    responses = await asyncio.gather(
        post_cancellation(rider, booking), post_status(owner, booking, "in_progress")
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_staff_are_notified_of_a_request_and_its_cancellation(rider, bike, owner):
    await post_cancellation(rider, await create_booking(rider, bike, owner))
    assert await list_notification_kinds(owner) == ["booking_canceled_rider", "booking_requested"]


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2026-06-16T16:00:00Z", 200), ("2026-06-16T16:00:01Z", 409)]
)
async def test_rider_cancels_until_two_hours_before(app, rider, bike, clock, now, expected_status):
    owner = await create_partner(app, time_zone="America/Manaus")
    booking = await create_booking(rider, bike, owner, slotStart="2026-06-16T18:00:00Z")
    stop_clock_at(clock, now)
    assert (await post_cancellation(rider, booking)).status_code == expected_status


async def test_booking_has_the_utc_offset_of_its_partner(app, rider, bike):
    owner = await create_partner(app, time_zone="America/Manaus")
    assert (await create_booking(rider, bike, owner, "14:00"))["utcOffsetMin"] == -240


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("08:59:59", 409), ("09:00:00", 200), ("09:30:00", 200), ("09:30:01", 409)],
)
async def test_no_show_window(rider, bike, owner, clock, now, expected_status):
    booking = await create_booking(rider, bike, owner, status="confirmed")
    stop_clock_at(clock, build_instant(now))
    assert (await post_status(owner, booking, "no_show")).status_code == expected_status


async def test_rider_sees_the_reason_of_a_decline(rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    await post_status(owner, booking, "canceled")
    declined = await fetch_booking(rider, booking)
    assert (declined["cancelCause"], declined["cancelReason"]) == ("partner", "Sem a peça")


async def test_decline_requires_a_reason(rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    response = await owner.post(f"/queue/bookings/{booking['id']}/decline", json={"reason": " "})
    assert get_error(response) == (422, "invalid_request")


async def test_expired_request_cannot_be_confirmed(rider, bike, owner, clock):
    booking = await create_booking(rider, bike, owner)
    stop_clock_at(clock, build_instant("09:00"))
    assert get_error(await post_status(owner, booking, "confirmed")) == (409, "booking_expired")


async def test_job_cancels_only_unanswered_requests_at_their_slot(
    rider, bike, owner, clock, resources
):
    bookings = [
        await create_booking(rider, bike, owner, "08:00", status="confirmed"),
        await create_booking(rider, bike, owner, "09:00"),
        await create_booking(rider, bike, owner, "10:00"),
    ]
    stop_clock_at(clock, build_instant("09:00"))
    await cancel_stale_bookings.run_job(resources)
    causes = [(await fetch_booking(rider, booking))["cancelCause"] for booking in bookings]
    assert causes == [None, "unanswered", None]


async def test_job_cancels_the_bookings_of_a_suspended_partner(rider, bike, owner, resources):
    booking = await create_booking(rider, bike, owner, status="confirmed")
    async with resources.database.open_transaction() as session:
        partner = await session.get(Partner, UUID(owner.partner["id"]))
        partner.status = PartnerStatus.SUSPENDED
    await cancel_stale_bookings.run_job(resources)
    assert (await fetch_booking(rider, booking))["cancelCause"] == "partner_unavailable"


async def test_account_deletion_leaves_a_canceled_anonymous_booking(rider, bike, owner):
    booking = await create_booking(rider, bike, owner, status="confirmed")
    await rider.request("DELETE", "/me", json={"password": PASSWORD})
    result = get_json(await owner.get(f"/queue/bookings/{booking['id']}"))
    assert (result["status"], result["riderName"], result["bike"]) == ("canceled", None, None)


async def test_booking_of_another_rider_reads_as_missing(rider, other_rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    assert (await other_rider.get(f"/bookings/{booking['id']}")).status_code == 404
    assert (await post_cancellation(other_rider, booking)).status_code == 404


@pytest.mark.parametrize("status", ["confirmed", "canceled", "completed"])
async def test_staff_of_another_partner_cannot_move_a_booking(app, rider, bike, owner, status):
    booking = await create_booking(rider, bike, owner)
    assert (await post_status(await create_partner(app), booking, status)).status_code == 404


async def test_rider_cannot_confirm_their_own_booking(rider, bike, owner):
    booking = await create_booking(rider, bike, owner)
    assert get_error(await post_status(rider, booking, "confirmed")) == (403, "forbidden")


async def test_bike_with_an_open_booking_cannot_be_deleted(rider, bike, owner):
    await create_booking(rider, bike, owner, status="ready")
    assert get_error(await rider.delete(f"/bikes/{bike['id']}")) == (409, "bike_has_open_booking")


async def test_finished_booking_outlives_its_bike(rider, bike, owner):
    booking = await create_booking(rider, bike, owner, status="completed")
    await rider.delete(f"/bikes/{bike['id']}")
    assert (await fetch_booking(rider, booking))["bike"] is None


async def test_open_bookings_exclude_finished_ones(rider, bike, owner):
    await create_booking(rider, bike, owner, "09:00", status="completed")
    open_booking = await create_booking(rider, bike, owner, "10:00")
    assert await list_items(rider, "/me/open-bookings") == [open_booking]


async def test_queue_lists_open_bookings_first(rider, bike, owner):
    finished = await create_booking(rider, bike, owner, "08:00", status="completed")
    later = await create_booking(rider, bike, owner, "11:00")
    earlier = await create_booking(rider, bike, owner, "10:00")
    assert await list_queue_ids(owner, TOMORROW) == [earlier["id"], later["id"], finished["id"]]


async def test_queue_of_today_keeps_unfinished_work_of_earlier_dates(rider, bike, owner, clock):
    booking = await create_booking(rider, bike, owner, status="confirmed")
    assert await list_queue_ids(owner, TODAY) == []
    stop_clock_at(clock, build_instant(date="2026-06-17"))
    assert await list_queue_ids(owner, "2026-06-17") == [booking["id"]]


async def test_summary_counts_requests_and_bookings_by_date(rider, bike, owner):
    await create_booking(rider, bike, owner, "09:00", status="confirmed")
    await create_booking(rider, bike, owner, "10:00")
    summary = get_json(await owner.get("/queue/summary"))
    assert summary["requestCount"] == 1
    assert {"date": TOMORROW, "bookingCount": 2} in summary["days"]
