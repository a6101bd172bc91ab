"""The slots that a rider can book."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import false, select, union_all
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.booking import CAPACITY_STATUSES, Booking, TimeBlock
from app.models.partner import Partner, Service
from app.services.capacity import Hold, has_capacity
from app.services.opening_hours import get_local_date, list_open_intervals

SLOT_STEP = timedelta(minutes=30)
MIN_LEAD_TIME = timedelta(minutes=30)
MAX_LEAD_TIME = timedelta(days=30)
# Every UTC offset in Brazil is a whole number of hours, so one grid serves all time zones.
GRID_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


def get_utc_offset_min(partner: Partner, instant: datetime) -> int:
    offset = ZoneInfo(partner.time_zone).utcoffset(instant) or timedelta()
    return offset // timedelta(minutes=1)


def list_bookable_dates(partner: Partner, now: datetime) -> list[date]:
    today = get_local_date(partner, now)
    return [today + timedelta(days=index) for index in range(MAX_LEAD_TIME.days + 1)]


def generate_grid_slots(
    partner: Partner, service: Service, day: date, now: datetime
) -> Iterator[datetime]:
    """Yield the starts on day that fit the opening hours and lead time, whatever their capacity."""
    duration = timedelta(minutes=service.duration_min)
    for opens_at, closes_at in list_open_intervals(partner, day):
        earliest_start = max(opens_at, now + MIN_LEAD_TIME)
        latest_start = min(closes_at - duration, now + MAX_LEAD_TIME)
        start = earliest_start + (GRID_ORIGIN - earliest_start) % SLOT_STEP
        while start <= latest_start:
            yield start
            start += SLOT_STEP


def generate_open_slots(
    partner: Partner, service: Service, holds: Sequence[Hold], day: date, now: datetime
) -> Iterator[datetime]:
    duration = timedelta(minutes=service.duration_min)
    for start in generate_grid_slots(partner, service, day, now):
        if has_capacity(partner, service, holds, start, start + duration):
            yield start


async def list_holds(
    session: AsyncSession, partner_ids: Sequence[UUID], after: datetime
) -> defaultdict[UUID, list[Hold]]:
    """Return the holds that end later than after, by partner id, in one statement."""
    bookings = select(
        col(Booking.partner_id),
        col(Booking.slot_start),
        col(Booking.slot_end),
        col(Booking.service_id),
        false(),
    ).where(
        col(Booking.partner_id).in_(partner_ids),
        col(Booking.status).in_(CAPACITY_STATUSES),
        col(Booking.slot_end) > after,
    )
    blocks = select(
        col(TimeBlock.partner_id),
        col(TimeBlock.starts_at),
        col(TimeBlock.ends_at),
        col(TimeBlock.service_id),
        col(TimeBlock.service_id).is_(None),
    ).where(col(TimeBlock.partner_id).in_(partner_ids), col(TimeBlock.ends_at) > after)

    await session.flush()
    connection = await session.connection()
    holds: defaultdict[UUID, list[Hold]] = defaultdict(list)
    for partner_id, *hold_fields in await connection.execute(union_all(bookings, blocks)):
        holds[partner_id].append(Hold(*hold_fields))
    return holds


async def find_next_slots(
    session: AsyncSession,
    partners: Sequence[Partner],
    services_by_partner_id: Mapping[UUID, Sequence[Service]],
) -> dict[UUID, datetime | None]:
    """Return the earliest open slot among the given services of each partner, by partner id."""
    now = get_now()
    holds = await list_holds(session, [partner.id for partner in partners], now)
    return {
        partner.id: _find_next_slot(
            partner, services_by_partner_id.get(partner.id, []), holds[partner.id], now
        )
        for partner in partners
    }


def _find_next_slot(
    partner: Partner, services: Sequence[Service], holds: Sequence[Hold], now: datetime
) -> datetime | None:
    for day in list_bookable_dates(partner, now):
        first_starts = [
            start
            for service in services
            if (start := next(generate_open_slots(partner, service, holds, day, now), None))
        ]
        if first_starts:
            return min(first_starts)
    return None
