"""Fixed-window counters in PostgreSQL, which hold across workers."""

from datetime import datetime

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.rate_limit import RateLimitCounter


async def try_increment_counter(
    session: AsyncSession, key: str, limit: int, expires_at: datetime
) -> bool:
    """Count one use of key, or return False if its window already has limit uses.

    expires_at applies only when this use opens a new window.
    """
    if limit < 1:
        return False
    is_expired = col(RateLimitCounter.expires_at) <= get_now()
    statement = (
        insert(RateLimitCounter)
        .values(key=key, count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "count": case((is_expired, 1), else_=col(RateLimitCounter.count) + 1),
                "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
            },
            where=is_expired | (col(RateLimitCounter.count) < limit),
        )
    )
    return (await session.exec(statement)).rowcount == 1


async def decrement_counter(session: AsyncSession, key: str) -> None:
    """Take back one use of key. Taking back the only use also closes the window."""
    count = col(RateLimitCounter.count)
    expires_at = case((count <= 1, get_now()), else_=RateLimitCounter.expires_at)
    statement = update(RateLimitCounter).where(col(RateLimitCounter.key) == key, count > 0)
    await session.exec(statement.values(count=count - 1, expires_at=expires_at))


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) < get_now()))
