"""What staff see of their partner's bookings."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import NotFoundError
from app.models.booking import OPEN_STATUSES, Booking, BookingStatus
from app.models.partner import Partner
from app.pagination import Keyset, PageRequest
from app.schemas.booking import BookingPublic
from app.schemas.common import Page
from app.schemas.partner_queue import QueueDay, QueueDayCount, QueueSummary
from app.services.booking_views import build_public_booking, build_public_bookings
from app.services.opening_hours import get_local_date
from app.services.slots import MAX_LEAD_TIME, get_utc_offset_min
from app.services.time_blocks import list_time_blocks

PAST_DAY_COUNT = 7
MAX_BOOKINGS_PER_DAY_LISTED = 500
EARLIEST_SLOT_FIRST = Keyset(Booking.slot_start, Booking.id, is_descending=False)


async def get_summary(session: AsyncSession, partner: Partner) -> QueueSummary:
    today = get_local_date(partner, get_now())
    offsets = range(-PAST_DAY_COUNT, MAX_LEAD_TIME.days + 1)
    days = [today + timedelta(days=offset) for offset in offsets]
    count_statement = (
        select(col(Booking.date), func.count())
        .where(
            Booking.partner_id == partner.id,
            Booking.date >= days[0],
            Booking.status != BookingStatus.CANCELED,
        )
        .group_by(col(Booking.date))
    )
    counts = dict((await session.exec(count_statement)).all())
    request_count = (await session.exec(select(func.count()).where(_match_requests(partner)))).one()
    return QueueSummary(
        partner_id=partner.id,
        partner_name=partner.name,
        rating_avg=partner.rating_avg,
        rating_count=partner.rating_count,
        request_count=request_count,
        today=today,
        utc_offset_min=get_utc_offset_min(partner, get_now()),
        days=[QueueDayCount(date=day, booking_count=counts.get(day, 0)) for day in days],
    )


async def get_day(session: AsyncSession, partner: Partner, day: date) -> QueueDay:
    """List the open bookings first. Today also lists the unfinished work of other dates."""
    is_open = col(Booking.status).in_(OPEN_STATUSES)
    is_listed = col(Booking.date) == day
    if day == get_local_date(partner, get_now()):
        is_in_workshop = col(Booking.status).in_([BookingStatus.IN_PROGRESS, BookingStatus.READY])
        is_listed |= is_in_workshop | (is_open & (col(Booking.date) < day))
    statement = (
        select(Booking)
        .where(Booking.partner_id == partner.id, is_listed)
        .order_by(is_open.desc(), col(Booking.slot_start), col(Booking.id))
        .limit(MAX_BOOKINGS_PER_DAY_LISTED)
    )
    return QueueDay(
        bookings=await build_public_bookings(session, (await session.exec(statement)).all()),
        blocks=await list_time_blocks(session, partner, day),
    )


async def list_requests(
    session: AsyncSession, partner: Partner, page_request: PageRequest
) -> Page[BookingPublic]:
    statement = select(Booking).where(_match_requests(partner))
    page = await EARLIEST_SLOT_FIRST.fetch_page(session, statement, page_request)
    items = await build_public_bookings(session, page.rows)
    return Page[BookingPublic](items=items, next_cursor=page.next_cursor)


async def get_booking(session: AsyncSession, partner: Partner, booking_id: UUID) -> BookingPublic:
    booking = await session.get(Booking, booking_id)
    if booking is None or booking.partner_id != partner.id:
        raise NotFoundError(f"The booking with id={booking_id} does not exist.")
    return await build_public_booking(session, booking)


def _match_requests(partner: Partner) -> ColumnElement[bool]:
    return (
        (col(Booking.partner_id) == partner.id)
        & (col(Booking.status) == BookingStatus.REQUESTED)
        & (col(Booking.slot_start) > get_now())
    )
