"""Refreshes each subscription daily. It runs more often so that renewals are seen promptly."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.billing import refresh_due_subscriptions

TRIGGER = CronTrigger(minute="*/10", timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    await refresh_due_subscriptions(resources)
