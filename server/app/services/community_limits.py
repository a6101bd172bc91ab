"""Per-rider rate limits on the actions that other users see."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError
from app.services.rate_limits import try_increment_counter


class CommunityAction(StrEnum):
    JOIN = "join"
    POST = "post"
    COMMENT = "comment"
    REPORT = "report"


HOURLY_LIMITS = {
    CommunityAction.JOIN: 20,
    CommunityAction.POST: 30,
    CommunityAction.COMMENT: 120,
    CommunityAction.REPORT: 20,
}


class CommunityRateLimitError(DomainError):
    code = "community_rate_limited"
    status_code = 429


async def consume_hourly_limit(
    session: AsyncSession, user_id: UUID, action: CommunityAction
) -> None:
    key, limit = f"community:{action}:{user_id}", HOURLY_LIMITS[action]
    if not await try_increment_counter(session, key, limit, get_now() + timedelta(hours=1)):
        raise CommunityRateLimitError(f"action={action} is limited to {limit} an hour.")
