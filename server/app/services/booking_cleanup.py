"""Cancels the bookings that nobody can move forward."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.booking import OPEN_STATUSES, Booking, BookingStatus, CancelCause
from app.models.partner import Partner, PartnerStatus
from app.services.booking_status import record_cancellation


async def cancel_unanswered_requests(session: AsyncSession) -> None:
    is_requested = col(Booking.status) == BookingStatus.REQUESTED
    is_expired = is_requested & (col(Booking.slot_start) <= get_now())
    await _cancel_open_bookings(session, is_expired, CancelCause.UNANSWERED)


async def cancel_bookings_of_unavailable_partners(session: AsyncSession) -> None:
    partner_ids = select(Partner.id).where(Partner.status != PartnerStatus.APPROVED)
    is_unavailable = col(Booking.partner_id).in_(partner_ids)
    await _cancel_open_bookings(session, is_unavailable, CancelCause.PARTNER_UNAVAILABLE)


async def cancel_rider_bookings(session: AsyncSession, rider_id: UUID) -> None:
    await _cancel_open_bookings(session, col(Booking.rider_id) == rider_id, CancelCause.RIDER)


async def _cancel_open_bookings(
    session: AsyncSession, condition: ColumnElement[bool], cause: CancelCause
) -> None:
    statement = (
        select(Booking)
        .where(col(Booking.status).in_(OPEN_STATUSES), condition)
        .order_by(col(Booking.id))
        .with_for_update(key_share=True)
    )
    for booking in (await session.exec(statement)).all():
        await record_cancellation(session, booking, cause)
