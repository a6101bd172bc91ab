"""Identifies a rider to the staff of a partner, by identity code or by booking code."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now, get_today
from app.errors import DomainError
from app.models.bike import Bike
from app.models.booking import OPEN_STATUSES, Booking, BookingStatus
from app.models.partner import Partner
from app.models.qr_seed import QrSeed
from app.models.user import IS_USER_VISIBLE, User
from app.schemas.identity import BenefitStatus, ScannedBike, ScannedBooking, ScanResult
from app.services.benefit_uses import compute_benefit_status
from app.services.bookings import list_rider_bookings_at_partner
from app.services.identity_codes import (
    build_invalid_code_error,
    parse_identity_code,
    verify_identity_code,
)
from app.services.partner_access import get_staff_partner
from app.services.qr_seeds import SEED_LIFETIME
from app.services.rider_identities import get_rider_identity
from app.services.scan_tokens import Scan, encode_scan_token
from app.settings import Settings


class QrSeedExpiredError(DomainError):
    code = "qr_seed_expired"
    status_code = 422


class BookingCodeUnknownError(DomainError):
    code = "booking_code_unknown"
    status_code = 404


async def scan_identity_code(
    session: AsyncSession, settings: Settings, staff_id: UUID, payload: str
) -> ScanResult:
    partner = await get_staff_partner(session, staff_id)
    code = parse_identity_code(payload)
    statement = (
        select(QrSeed, Bike)
        .join(User, col(User.id) == QrSeed.user_id)
        .join(Bike, col(Bike.owner_id) == User.id)
        .where(User.id == code.user_id, Bike.id == code.bike_id, IS_USER_VISIBLE)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise build_invalid_code_error()
    qr_seed, bike = row
    now = get_now()
    verify_identity_code(code, qr_seed.seed, now)
    if now > qr_seed.fetched_at + SEED_LIFETIME:
        raise QrSeedExpiredError(f"The user last fetched the seed over {SEED_LIFETIME} ago.")
    scan = Scan(rider_id=code.user_id, code_key=f"qr:{code.timestamp}")
    return await _build_scan_result(session, settings, partner, scan, bike)


async def scan_booking_code(
    session: AsyncSession, settings: Settings, staff_id: UUID, code: str
) -> ScanResult:
    """Accept an open booking, or one of today that is completed and may still be unpaid."""
    partner = await get_staff_partner(session, staff_id)
    is_completed_today = (col(Booking.status) == BookingStatus.COMPLETED) & (
        col(Booking.date) == get_today()
    )
    statement = (
        select(Booking.id, Bike)
        .join(Bike, col(Bike.id) == Booking.bike_id)
        .join(User, col(User.id) == Bike.owner_id)
        .where(Booking.partner_id == partner.id, Booking.code == code, IS_USER_VISIBLE)
        .where(col(Booking.status).in_(OPEN_STATUSES) | is_completed_today)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise BookingCodeUnknownError(f"The partner has no current booking with code={code}.")
    booking_id, bike = row
    scan = Scan(rider_id=bike.owner_id, code_key=f"booking:{booking_id}")
    return await _build_scan_result(session, settings, partner, scan, bike)


async def _build_scan_result(
    session: AsyncSession, settings: Settings, partner: Partner, scan: Scan, bike: Bike
) -> ScanResult:
    bookings = await list_rider_bookings_at_partner(session, scan.rider_id, partner.id)
    benefit_status = await compute_benefit_status(session, partner, scan)
    return ScanResult(
        rider=await get_rider_identity(session, scan.rider_id),
        bike=ScannedBike.model_validate(bike),
        bookings=[ScannedBooking.model_validate(booking) for booking in bookings],
        benefit_status=benefit_status,
        benefit_text=partner.benefit_text if benefit_status is BenefitStatus.AVAILABLE else None,
        scan_token=encode_scan_token(settings, partner.id, scan),
    )
