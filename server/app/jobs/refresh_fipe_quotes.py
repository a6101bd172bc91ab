"""Fetches the month's FIPE quotes. It runs hourly to resume after a failure or a spent quota."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.fipe_refresh import refresh_owned_vehicles

TRIGGER = CronTrigger(minute=10, timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    await refresh_owned_vehicles(resources)
