"""Builders of bookings. An owner is a client from tests.partner_support.create_partner."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from tests.support import create_bike, get_json, sign_up

TOMORROW = "2026-06-16"
WORK_STATUSES = ["confirmed", "in_progress", "ready", "completed"]


def build_instant(time="09:00", date=TOMORROW):
    """Return a time in São Paulo in the format of the API."""
    local = datetime.fromisoformat(f"{date}T{time}").replace(tzinfo=ZoneInfo("America/Sao_Paulo"))
    return local.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def stop_clock_at(clock, instant):
    """Move the clock to instant, a string, exactly; the clock fixture otherwise keeps ticking."""
    clock.move_to(datetime.fromisoformat(instant), tick=False)


async def create_rider_with_bike(app):
    rider = await sign_up(app)
    return rider, await create_bike(rider)


async def post_booking(rider, bike, owner, time="09:00", **fields):
    body = {
        "bikeId": bike["id"],
        "serviceId": owner.service["id"],
        "slotStart": build_instant(time),
        **fields,
    }
    return await rider.post("/bookings", json=body)


async def create_booking(rider, bike, owner, time="09:00", *, status="requested", **fields):
    """Book owner.service for tomorrow, and advance the booking to status."""
    booking = get_json(await post_booking(rider, bike, owner, time, **fields))
    if status != "requested":
        for next_status in WORK_STATUSES[: WORK_STATUSES.index(status) + 1]:
            booking = get_json(await post_status(owner, booking, next_status))
    return booking


async def post_status(staff, booking, status):
    if status == "completed":
        return await post_completion(staff, booking)
    path = f"/queue/bookings/{booking['id']}"
    if status == "canceled":
        return await staff.post(f"{path}/decline", json={"reason": "Sem a peça"})
    return await staff.post(f"{path}/status", json={"status": status})


async def post_completion(staff, booking, **fields):
    body = {"finalPriceBRL": "135.50", "km": 12_500, **fields}
    return await staff.post(f"/queue/bookings/{booking['id']}/complete", json=body)


async def post_cancellation(rider, booking):
    return await rider.post(f"/bookings/{booking['id']}/cancel")


async def post_review(rider, booking, stars=4, comment=""):
    body = {"stars": stars, "comment": comment}
    return await rider.post(f"/bookings/{booking['id']}/review", json=body)


async def post_time_block(staff, start_time="09:00", **fields):
    body = {"date": TOMORROW, "startTime": start_time, "durationMin": 60, **fields}
    return await staff.post("/queue/blocks", json=body)


async def fetch_booking(rider, booking):
    return get_json(await rider.get(f"/bookings/{booking['id']}"))


async def list_slots(rider, service, date=TOMORROW):
    calendar = get_json(await rider.get(f"/services/{service['id']}/slots"))
    return next(day["slots"] for day in calendar["days"] if day["date"] == date)
