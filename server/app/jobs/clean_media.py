"""Deletes expired uploads and files that have no row."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.media_cleanup import delete_unused_media

TRIGGER = CronTrigger(hour=3, minute=30, timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    await delete_unused_media(resources)
