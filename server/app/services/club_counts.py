"""The sizes of the operator's queues."""

from sqlalchemy import distinct, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.club import Club, ClubStatus
from app.models.moderation import Report, ReportStatus


async def count_pending_clubs(session: AsyncSession) -> int:
    statement = select(func.count()).where(Club.status == ClubStatus.REQUESTED)
    return (await session.exec(statement)).one()


async def count_open_reports(session: AsyncSession) -> int:
    """Count the reported targets, as the queue lists each one once."""
    target_count = func.count(distinct(col(Report.target_id)))
    statement = select(target_count).where(Report.status == ReportStatus.OPEN)
    return (await session.exec(statement)).one()
