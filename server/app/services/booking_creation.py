"""Books a slot. Locks are taken in the order rider, bike, partner."""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, IdConflictError, NotFoundError
from app.models.booking import CAPACITY_STATUSES, Booking, BookingStatus
from app.models.partner import Partner, Service
from app.schemas.booking import BookingCreate, BookingPublic, SlotCalendar, SlotDay
from app.services import slots
from app.services.bike_access import get_own_bike
from app.services.booking_rules import CANCEL_CUTOFF
from app.services.booking_status import record_status
from app.services.booking_views import build_public_booking
from app.services.capacity import has_capacity
from app.services.opening_hours import get_local_date
from app.services.partner_access import get_bookable_partner

MAX_UNANSWERED_REQUESTS = 3
CODE_LENGTH = 6
# Omits 0, 1, I, L and O, which are confused when read aloud or typed.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


class SlotTakenError(DomainError):
    code = "slot_taken"
    status_code = 409


class SlotUnavailableError(DomainError):
    code = "slot_unavailable"
    status_code = 422


class BikeAlreadyBookedError(DomainError):
    code = "bike_already_booked"
    status_code = 409


class BookingRequestLimitError(DomainError):
    code = "booking_request_limit"
    status_code = 409


async def get_slot_calendar(session: AsyncSession, service_id: UUID) -> SlotCalendar:
    service = await get_active_service(session, service_id)
    partner = await get_bookable_partner(session, service.partner_id)
    now = get_now()
    holds = (await slots.list_holds(session, [partner.id], now))[partner.id]
    return SlotCalendar(
        days=[
            SlotDay(
                date=day, slots=list(slots.generate_open_slots(partner, service, holds, day, now))
            )
            for day in slots.list_bookable_dates(partner, now)
        ],
        utc_offset_min=slots.get_utc_offset_min(partner, now),
        cancel_cutoff_min=CANCEL_CUTOFF // timedelta(minutes=1),
    )


async def create_booking(
    session: AsyncSession, rider_id: UUID, request: BookingCreate
) -> BookingPublic:
    await _lock_rider_bookings(session, rider_id)
    retried_booking = await session.get(Booking, request.id) if request.id else None
    if retried_booking is not None:
        if retried_booking.rider_id != rider_id:
            raise IdConflictError(f"id={request.id} belongs to another booking.")
        return await build_public_booking(session, retried_booking)

    bike = await get_own_bike(session, rider_id, request.bike_id, for_update=True)
    service = await get_active_service(session, request.service_id)
    partner = await get_bookable_partner(session, service.partner_id, for_update=True)
    _check_slot_is_offered(partner, service, request.slot_start)

    slot_start = request.slot_start.astimezone(UTC)
    booking = Booking(
        id=request.id or uuid4(),
        rider_id=rider_id,
        bike_id=bike.id,
        service_id=service.id,
        partner_id=partner.id,
        code=await generate_code(session, partner.id),
        service_name=service.name,
        price_brl=service.price_brl,
        duration_min=service.duration_min,
        maintenance_types=list(service.maintenance_types),
        slot_start=slot_start,
        slot_end=slot_start + timedelta(minutes=service.duration_min),
        date=get_local_date(partner, slot_start),
    )
    await check_capacity(session, partner, service, booking.slot_start, booking.slot_end)
    await _check_bike_is_free(session, booking)
    await _check_request_limit(session, rider_id)
    await record_status(session, booking, BookingStatus.REQUESTED)
    return await build_public_booking(session, booking)


async def get_active_service(session: AsyncSession, service_id: UUID) -> Service:
    service = await session.get(Service, service_id)
    if service is None or not service.is_active:
        raise NotFoundError(f"The service with id={service_id} does not exist or is inactive.")
    return service


async def check_capacity(
    session: AsyncSession, partner: Partner, service: Service, start: datetime, end: datetime
) -> None:
    """Raise SlotTakenError if the range is full. The caller holds the row lock of partner."""
    holds = (await slots.list_holds(session, [partner.id], start))[partner.id]
    if not has_capacity(partner, service, holds, start, end):
        raise SlotTakenError(f"serviceId={service.id} has no capacity from {start} to {end}.")


async def generate_code(session: AsyncSession, partner_id: UUID) -> str:
    """Return a code that no booking of partner_id has."""
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        statement = select(Booking.id).where(Booking.partner_id == partner_id, Booking.code == code)
        if (await session.exec(statement)).first() is None:
            return code


async def _lock_rider_bookings(session: AsyncSession, rider_id: UUID) -> None:
    """Serialize the checks that span all bookings of rider_id."""
    key = func.hashtextextended(f"bookings:{rider_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(key)))


def _check_slot_is_offered(partner: Partner, service: Service, slot_start: datetime) -> None:
    now = get_now()
    # The range check comes first: converting an instant in year 1 or 9999 can overflow.
    if now < slot_start <= now + slots.MAX_LEAD_TIME:
        day = get_local_date(partner, slot_start)
        if slot_start in slots.generate_grid_slots(partner, service, day, now):
            return
    raise SlotUnavailableError(
        f"slotStart={slot_start} is off the grid, or outside the opening hours or the lead time."
    )


async def _check_bike_is_free(session: AsyncSession, booking: Booking) -> None:
    statement = select(Booking.id).where(
        Booking.bike_id == booking.bike_id,
        col(Booking.status).in_(CAPACITY_STATUSES),
        Booking.slot_start < booking.slot_end,
        Booking.slot_end > booking.slot_start,
    )
    if other_id := (await session.exec(statement)).first():
        raise BikeAlreadyBookedError(
            f"bikeId={booking.bike_id} has an overlapping booking with id={other_id}."
        )


async def _check_request_limit(session: AsyncSession, rider_id: UUID) -> None:
    statement = select(func.count()).where(
        Booking.rider_id == rider_id,
        Booking.status == BookingStatus.REQUESTED,
        Booking.slot_start > get_now(),
    )
    if (await session.exec(statement)).one() >= MAX_UNANSWERED_REQUESTS:
        raise BookingRequestLimitError(
            f"A rider holds at most {MAX_UNANSWERED_REQUESTS} unanswered requests.",
            limit=MAX_UNANSWERED_REQUESTS,
        )
