"""The points ledger: awards, their caps, and spending."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_start_of_today
from app.errors import DomainError
from app.models.passport import Activity, Passport, PointEvent, PointReason
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.passport import EarningRule, PointEventPublic
from app.services.achievements import count_activity
from app.services.events import publish_event
from app.services.levels import compute_level
from app.services.passport_access import lock_passport, read_passport

__all__ = [
    "PointReason",
    "award_points",
    "get_level",
    "list_earning_rules",
    "list_point_events",
    "spend_points",
]

NEWEST_FIRST = Keyset(PointEvent.created_at, PointEvent.id)


class InsufficientPointsError(DomainError):
    code = "insufficient_points"
    status_code = 409


@dataclass(frozen=True)
class Cap:
    award_count: int
    get_period_start: Callable[[], datetime]


POINTS_BY_REASON = {
    PointReason.BOOKING_COMPLETED: 50,
    PointReason.MAINTENANCE_LOGGED: 10,
    PointReason.CHECKIN: 5,
    PointReason.REVIEW: 10,
}
CAPS_BY_REASON = {
    PointReason.MAINTENANCE_LOGGED: Cap(5, lambda: get_start_of_today().replace(day=1)),
    PointReason.CHECKIN: Cap(3, get_start_of_today),
}


async def award_points(
    session: AsyncSession, user_id: UUID, reason: PointReason, source_id: UUID
) -> int:
    """Return the points awarded: 0 over the cap, or if (reason, source_id) is in the ledger."""
    passport = await lock_passport(session, user_id)
    points = 0 if await _is_cap_reached(session, user_id, reason) else POINTS_BY_REASON[reason]
    event = PointEvent(user_id=user_id, reason=reason, source_id=source_id, points=points)
    statement = insert(PointEvent).values(event.model_dump()).on_conflict_do_nothing()
    if (await session.exec(statement)).rowcount == 0:
        return 0

    passport.balance += points
    passport.lifetime_points += points
    if points > 0:
        payload = {"reason": reason, "points": points}
        await publish_event(session, [user_id], "points.earned", payload)
    await count_activity(session, passport, Activity(reason))
    return points


async def spend_points(
    session: AsyncSession, passport: Passport, cost: int, redemption_id: UUID
) -> None:
    """Lower the balance of passport, whose row lock the caller holds."""
    if passport.balance < cost:
        raise InsufficientPointsError(
            f"balance={passport.balance} is below cost={cost}.", count=cost - passport.balance
        )
    passport.balance -= cost
    session.add(
        PointEvent(
            user_id=passport.user_id,
            reason=PointReason.REDEEM,
            source_id=redemption_id,
            points=-cost,
        )
    )
    await count_activity(session, passport, Activity.REDEEM)


async def get_level(session: AsyncSession, user_id: UUID) -> int:
    return compute_level((await read_passport(session, user_id)).lifetime_points)


def list_earning_rules() -> list[EarningRule]:
    limits = {reason: cap.award_count for reason, cap in CAPS_BY_REASON.items()}
    return [
        EarningRule(reason=reason, points=points, limit=limits.get(reason))
        for reason, points in POINTS_BY_REASON.items()
    ]


async def list_point_events(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[PointEventPublic]:
    statement = select(PointEvent).where(PointEvent.user_id == user_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    items = [PointEventPublic.model_validate(event) for event in page.rows]
    return Page[PointEventPublic](items=items, next_cursor=page.next_cursor)


async def _is_cap_reached(session: AsyncSession, user_id: UUID, reason: PointReason) -> bool:
    cap = CAPS_BY_REASON.get(reason)
    if cap is None:
        return False
    statement = select(func.count()).where(
        PointEvent.user_id == user_id,
        PointEvent.reason == reason,
        PointEvent.created_at >= cap.get_period_start(),
    )
    return (await session.exec(statement)).one() >= cap.award_count
