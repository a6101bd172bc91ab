"""Scheduled jobs. Each module defines `TRIGGER` and `run_job(resources)`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from types import ModuleType

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.clock import SAO_PAULO
from app.discovery import import_submodules
from app.resources import Resources

logger = structlog.get_logger()


async def run_job_exclusively(job: ModuleType, resources: Resources) -> None:
    """Run job unless another worker is running it."""
    async with resources.database.try_advisory_lock(job.__name__) as is_leader:
        if is_leader:
            await job.run_job(resources)
            logger.info("job_finished", job=job.__name__)


@asynccontextmanager
async def run_scheduler(resources: Resources) -> AsyncIterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=SAO_PAULO, job_defaults={"misfire_grace_time": None})
    for job in import_submodules(__name__):
        scheduler.add_job(run_job_exclusively, job.TRIGGER, args=[job, resources], id=job.__name__)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
