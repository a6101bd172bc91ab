"""Records the status of a booking and announces it to its rider and the partner's staff."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import NotFoundError
from app.models.booking import Booking, BookingStatus, CancelCause
from app.models.partner import Partner
from app.services.events import publish_event
from app.services.notifications import notify_user
from app.services.partner_access import list_staff_ids


async def lock_booking(
    session: AsyncSession, booking_id: UUID, is_accessible: ColumnElement[bool]
) -> Booking:
    """Lock the row, so that its status cannot change between a check and the write."""
    statement = select(Booking).where(col(Booking.id) == booking_id, is_accessible)
    booking = (await session.exec(statement.with_for_update(key_share=True))).first()
    if booking is None:
        raise NotFoundError(f"The booking with id={booking_id} does not exist.")
    return booking


async def record_cancellation(
    session: AsyncSession, booking: Booking, cause: CancelCause, reason: str = ""
) -> None:
    booking.cancel_cause = cause
    booking.cancel_reason = reason
    await record_status(session, booking, BookingStatus.CANCELED)


async def record_status(session: AsyncSession, booking: Booking, status: BookingStatus) -> None:
    """Write status to a new or locked booking. The caller has checked the transition."""
    change = {"status": status.value, "at": get_now().isoformat()}
    booking.status = status
    booking.status_history = [*booking.status_history, change]
    session.add(booking)
    await session.flush()

    staff_ids = await list_staff_ids(session, booking.partner_id)
    recipient_ids = {*staff_ids, booking.rider_id} if booking.rider_id else set(staff_ids)
    payload = {"bookingId": str(booking.id), **change}
    await publish_event(session, list(recipient_ids), "booking.status", payload)

    params = await _build_notification_params(session, booking)
    kind = f"booking_{status}"
    if booking.cancel_cause:
        kind += f"_{booking.cancel_cause}"
    screen_params = {"bookingId": str(booking.id)}
    if status is BookingStatus.REQUESTED or booking.cancel_cause is CancelCause.RIDER:
        for staff_id in staff_ids:
            await notify_user(session, staff_id, kind, params, "QueueBooking", screen_params)
    elif booking.rider_id:
        await notify_user(session, booking.rider_id, kind, params, "BookingDetail", screen_params)


async def _build_notification_params(session: AsyncSession, booking: Booking) -> dict[str, str]:
    partner = await session.get_one(Partner, booking.partner_id)
    local_start = booking.slot_start.astimezone(ZoneInfo(partner.time_zone))
    return {
        "partnerName": partner.name,
        "serviceName": booking.service_name,
        "slot": local_start.strftime("%d/%m, %H:%M"),
        "reason": booking.cancel_reason,
    }
