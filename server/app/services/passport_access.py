"""Reads and locks the Passport row, which is created on a rider's first write."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.passport import Passport


async def read_passport(session: AsyncSession, user_id: UUID) -> Passport:
    return await session.get(Passport, user_id) or Passport(user_id=user_id)


async def lock_passport(session: AsyncSession, user_id: UUID) -> Passport:
    """Return the passport of user_id, locked until the transaction ends."""
    empty_passport = Passport(user_id=user_id).model_dump()
    await session.exec(insert(Passport).values(empty_passport).on_conflict_do_nothing())
    return await session.get_one(Passport, user_id, with_for_update=True, populate_existing=True)
