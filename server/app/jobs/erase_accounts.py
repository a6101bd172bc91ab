"""Erases the data of the accounts whose deletion was requested."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.erasure import erase_closed_accounts

TRIGGER = CronTrigger(hour=3, minute=0, timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    await erase_closed_accounts(resources)
