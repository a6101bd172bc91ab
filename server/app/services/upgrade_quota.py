"""The daily limit on upgrade requests. A request is reserved first and refunded if it fails."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now, get_today
from app.database import Database
from app.errors import DomainError
from app.models.rate_limit import RateLimitCounter
from app.services.rate_limits import try_increment_counter

DAILY_LIMIT = 10


class UpgradeLimitError(DomainError):
    code = "upgrade_limit_reached"
    status_code = 429


async def count_requests_left(session: AsyncSession, user_id: UUID) -> int:
    counter = await session.get(RateLimitCounter, _build_key(user_id))
    return DAILY_LIMIT - (counter.count if counter else 0)


@asynccontextmanager
async def reserve_request(database: Database, user_id: UUID) -> AsyncIterator[None]:
    """Count one request unless the body raises. The body runs with no connection held."""
    key = _build_key(user_id)
    async with database.open_transaction() as session:
        expires_at = get_now() + timedelta(days=1)
        if not await try_increment_counter(session, key, DAILY_LIMIT, expires_at):
            raise UpgradeLimitError(f"The daily limit={DAILY_LIMIT} is used.", limit=DAILY_LIMIT)
    try:
        yield
    except Exception:
        async with database.open_transaction() as session:
            await session.exec(
                update(RateLimitCounter)
                .where(col(RateLimitCounter.key) == key)
                .values(count=col(RateLimitCounter.count) - 1)
            )
        raise


def _build_key(user_id: UUID) -> str:
    return f"upgrade_ideas:{user_id}:{get_today()}"
