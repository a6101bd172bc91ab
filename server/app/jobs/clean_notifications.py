"""Deletes the notifications that are older than their retention period."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.notifications import delete_expired_notifications

TRIGGER = CronTrigger(hour=3, minute=50, timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        await delete_expired_notifications(session)
