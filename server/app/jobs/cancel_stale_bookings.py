"""Cancels unanswered requests at their slot, and the bookings of suspended or closed partners."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services import booking_cleanup

TRIGGER = CronTrigger(minute="*", timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        await booking_cleanup.cancel_unanswered_requests(session)
    async with resources.database.open_transaction() as session:
        await booking_cleanup.cancel_bookings_of_unavailable_partners(session)
