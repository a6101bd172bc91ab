"""A rider's own bookings."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import NotFoundError
from app.models.booking import OPEN_STATUSES, Booking, BookingStatus, CancelCause
from app.schemas.booking import BookingPublic
from app.services.booking_rules import check_rider_cancellation
from app.services.booking_status import lock_booking, record_cancellation
from app.services.booking_views import build_public_booking, build_public_bookings

MAX_OPEN_BOOKINGS_LISTED = 30

_SELECT_OPEN_BOOKINGS = (
    select(Booking)
    .where(col(Booking.status).in_(OPEN_STATUSES))
    .order_by(col(Booking.slot_start))
    .limit(MAX_OPEN_BOOKINGS_LISTED)
)


async def get_booking(session: AsyncSession, rider_id: UUID, booking_id: UUID) -> BookingPublic:
    booking = await session.get(Booking, booking_id)
    if booking is None or booking.rider_id != rider_id:
        raise NotFoundError(f"The booking with id={booking_id} does not exist.")
    return await build_public_booking(session, booking)


async def list_open_bookings(session: AsyncSession, rider_id: UUID) -> list[BookingPublic]:
    statement = _SELECT_OPEN_BOOKINGS.where(Booking.rider_id == rider_id)
    return await build_public_bookings(session, (await session.exec(statement)).all())


async def list_rider_bookings_at_partner(
    session: AsyncSession, rider_id: UUID, partner_id: UUID
) -> list[BookingPublic]:
    """Return the open bookings of rider_id at partner_id, earliest slot first."""
    statement = _SELECT_OPEN_BOOKINGS.where(
        Booking.rider_id == rider_id, Booking.partner_id == partner_id
    )
    return await build_public_bookings(session, (await session.exec(statement)).all())


async def cancel_booking(session: AsyncSession, rider_id: UUID, booking_id: UUID) -> BookingPublic:
    booking = await lock_booking(session, booking_id, col(Booking.rider_id) == rider_id)
    if booking.status is not BookingStatus.CANCELED:
        check_rider_cancellation(booking, get_now())
        await record_cancellation(session, booking, CancelCause.RIDER)
    return await build_public_booking(session, booking)
