"""Who receives booking.status, on a worker other than the one that changed the booking."""

import pytest

from tests.booking_support import create_booking, post_status
from tests.event_support import open_socket, receive_pending_events, run_worker
from tests.partner_support import create_partner, create_staff_member


@pytest.mark.parametrize(
    ("recipient", "expected_statuses"),
    [
        ("rider", ["confirmed"]),
        ("staff", ["confirmed"]),
        ("other_rider", []),
        ("other_partner", []),
    ],
)
async def test_a_status_reaches_only_the_rider_and_the_partners_staff(
    app, resources, settings, rider, other_rider, bike, recipient, expected_statuses
):
    owner = await create_partner(app)
    client = {
        "rider": rider,
        "staff": await create_staff_member(app, owner),
        "other_rider": other_rider,
        "other_partner": await create_partner(app),
    }[recipient]
    booking = await create_booking(rider, bike, owner)

    async with run_worker(settings) as url, open_socket(url, client) as websocket:
        await post_status(owner, booking, "confirmed")
        events = await receive_pending_events(resources, client, websocket)

    statuses = [event["payload"]["status"] for event in events if event["name"] == "booking.status"]
    assert statuses == expected_statuses
