"""Deletes expired sessions and verification codes."""

from apscheduler.triggers.cron import CronTrigger

from app.clock import SAO_PAULO
from app.resources import Resources
from app.services.auth_sessions import revoke_expired_sessions
from app.services.verification_codes import delete_expired_codes

TRIGGER = CronTrigger(hour=3, minute=15, timezone=SAO_PAULO)


async def run_job(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        await delete_expired_codes(session)
        await revoke_expired_sessions(session)
