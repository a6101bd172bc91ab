from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.user import User
from app.schemas.club import RiderSummary


async def get_rider_summaries(
    session: AsyncSession, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, RiderSummary]:
    statement = select(User.id, User.name).where(col(User.id).in_(set(user_ids)))
    rows = await session.exec(statement)
    return {user_id: RiderSummary(id=user_id, name=name) for user_id, name in rows}
