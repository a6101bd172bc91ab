"""The sizes of the operator's queues."""

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.club import Club, ClubStatus
from app.models.moderation import Report, ReportStatus


async def count_pending_clubs(session: AsyncSession) -> int:
    statement = select(func.count()).where(Club.status == ClubStatus.REQUESTED)
    return (await session.exec(statement)).one()


async def count_open_reports(session: AsyncSession) -> int:
    statement = select(func.count()).where(Report.status == ReportStatus.OPEN)
    return (await session.exec(statement)).one()
