"""The status changes that staff make. Repeating one is a no-op."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.booking import Booking, BookingStatus, CancelCause
from app.models.maintenance import MaintenanceEntry
from app.models.partner import Partner
from app.schemas.booking import BookingCompletion, BookingPublic
from app.services.bike_access import get_own_bike
from app.services.booking_rules import check_transition
from app.services.booking_status import lock_booking, record_cancellation, record_status
from app.services.booking_views import build_public_booking
from app.services.maintenance import save_entry
from app.services.opening_hours import get_local_date
from app.services.partner_access import list_staff_ids
from app.services.points import PointReason, award_points


async def move_booking(
    session: AsyncSession, partner: Partner, booking_id: UUID, status: BookingStatus
) -> BookingPublic:
    booking = await lock_booking(session, booking_id, col(Booking.partner_id) == partner.id)
    if booking.status is not status:
        check_transition(booking, status, get_now())
        await record_status(session, booking, status)
    return await build_public_booking(session, booking)


async def decline_booking(
    session: AsyncSession, partner: Partner, booking_id: UUID, reason: str
) -> BookingPublic:
    booking = await lock_booking(session, booking_id, col(Booking.partner_id) == partner.id)
    if booking.status is not BookingStatus.CANCELED:
        check_transition(booking, BookingStatus.CANCELED, get_now())
        await record_cancellation(session, booking, CancelCause.PARTNER, reason)
    return await build_public_booking(session, booking)


async def complete_booking(
    session: AsyncSession, partner: Partner, booking_id: UUID, request: BookingCompletion
) -> BookingPublic:
    booking = await lock_booking(session, booking_id, col(Booking.partner_id) == partner.id)
    if booking.status is not BookingStatus.COMPLETED:
        check_transition(booking, BookingStatus.COMPLETED, get_now())
        if request.writes_entry:
            await _write_verified_entry(session, partner, booking, request)
        booking.final_price_brl = request.final_price_brl
        booking.final_km = request.km
        await record_status(session, booking, BookingStatus.COMPLETED)
        if booking.rider_id and booking.rider_id not in await list_staff_ids(session, partner.id):
            await award_points(session, booking.rider_id, PointReason.BOOKING_COMPLETED, booking.id)
    return await build_public_booking(session, booking)


async def _write_verified_entry(
    session: AsyncSession, partner: Partner, booking: Booking, request: BookingCompletion
) -> None:
    if not (booking.maintenance_types and booking.rider_id and booking.bike_id):
        return
    bike = await get_own_bike(session, booking.rider_id, booking.bike_id, for_update=True)
    main_type, *additional_types = booking.maintenance_types
    entry = MaintenanceEntry(
        bike_id=bike.id,
        booking_id=booking.id,
        is_verified=True,
        type=main_type,
        additional_types=additional_types,
        date=get_local_date(partner, get_now()),
        km=request.km,
        cost_brl=request.final_price_brl,
        workshop_name=partner.name,
        notes=booking.service_name,
    )
    await save_entry(session, bike, entry)
