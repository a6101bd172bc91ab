"""Limits on registrations, password attempts and code deliveries."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError
from app.models.rate_limit import RateLimitCounter
from app.resources import Resources
from app.services.digests import compute_digest
from app.services.rate_limits import decrement_counter, try_increment_counter
from app.settings import Settings


class TooManyAttemptsError(DomainError):
    code = "too_many_attempts"
    status_code = 429


@dataclass(frozen=True)
class Throttle:
    name: str
    limit: int
    window: timedelta
    error_class: type[DomainError] = TooManyAttemptsError

    def build_key(self, settings: Settings, subject: str) -> str:
        return f"{self.name}:{compute_digest(settings, subject)}"


# {throttle: the account, recipient or IP address that it counts}
Subjects = dict[Throttle, str]

PASSWORD_FAILURES_PER_ACCOUNT = Throttle("password_account", 10, timedelta(minutes=15))
# Looser, because a carrier puts many phones behind one address.
PASSWORD_FAILURES_PER_IP = Throttle("password_ip", 100, timedelta(minutes=15))
REGISTRATIONS_PER_IP = Throttle("registration_ip", 1000, timedelta(hours=1))


async def count_uses(resources: Resources, subjects: Subjects) -> None:
    """Count one use against every throttle, or against none if one of them is exhausted."""
    async with resources.database.open_transaction() as session:
        for throttle, subject in subjects.items():
            key = throttle.build_key(resources.settings, subject)
            expires_at = get_now() + throttle.window
            if not await try_increment_counter(session, key, throttle.limit, expires_at):
                raise await _build_throttle_error(session, throttle, key)


async def refund_uses(resources: Resources, subjects: Subjects) -> None:
    async with resources.database.open_transaction() as session:
        for throttle, subject in subjects.items():
            await decrement_counter(session, throttle.build_key(resources.settings, subject))


@asynccontextmanager
async def throttle_failures(resources: Resources, subjects: Subjects) -> AsyncIterator[None]:
    """Count a block that raises. Counting first keeps concurrent attempts within the limit."""
    await count_uses(resources, subjects)
    yield
    await refund_uses(resources, subjects)


async def reset_throttle(
    session: AsyncSession, settings: Settings, throttle: Throttle, subject: str
) -> None:
    key = throttle.build_key(settings, subject)
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == key))


async def _build_throttle_error(session: AsyncSession, throttle: Throttle, key: str) -> DomainError:
    statement = select(RateLimitCounter.expires_at).where(RateLimitCounter.key == key)
    remaining_time = (await session.exec(statement)).one() - get_now()
    return throttle.error_class(
        f"throttle={throttle.name} reached limit={throttle.limit}.",
        retry_after_minutes=max(1, math.ceil(remaining_time / timedelta(minutes=1))),
    )
