"""What a rider's QR card shows, and what staff learn from a scan."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.user import User
from app.schemas.identity import RiderIdentity
from app.services.points import get_level
from app.services.subscriptions import is_subscriber


async def get_rider_identity(session: AsyncSession, user_id: UUID) -> RiderIdentity:
    return RiderIdentity(
        name=(await session.get_one(User, user_id)).name,
        level=await get_level(session, user_id),
        is_subscriber=await is_subscriber(session, user_id),
    )
