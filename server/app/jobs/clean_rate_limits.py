"""Deletes the rate-limit counters whose window has ended."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.rate_limits import delete_expired_counters

TRIGGER = CronTrigger(minute=40, timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        await delete_expired_counters(session)
