"""The response model of a booking."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import exists, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.bike import Bike
from app.models.booking import Booking, Review
from app.models.maintenance import MaintenanceEntry
from app.models.partner import Partner, PartnerStaff
from app.models.user import IS_USER_VISIBLE, User
from app.schemas.bike import BikeSummary
from app.schemas.booking import BookingPartner, BookingPublic
from app.schemas.review import ReviewPublic
from app.services.booking_rules import CANCEL_CUTOFF, NO_SHOW_WINDOW
from app.services.slots import get_utc_offset_min

_IS_STAFF_BOOKING = exists().where(
    col(PartnerStaff.user_id) == Booking.rider_id,
    col(PartnerStaff.partner_id) == Booking.partner_id,
)
_SELECT_DETAILS: Any = (
    select(
        col(Booking.id),
        Partner,
        Bike,
        Review,
        col(User.name).label("rider_name"),
        col(MaintenanceEntry.id).label("entry_id"),
        _IS_STAFF_BOOKING.label("is_staff_booking"),
    )
    .select_from(Booking)
    .join(Partner, col(Partner.id) == Booking.partner_id)
    .outerjoin(User, (col(User.id) == Booking.rider_id) & IS_USER_VISIBLE)
    .outerjoin(Bike, (col(Bike.id) == Booking.bike_id) & (col(Bike.owner_id) == User.id))
    .outerjoin(Review, col(Review.booking_id) == Booking.id)
    .outerjoin(MaintenanceEntry, col(MaintenanceEntry.booking_id) == Booking.id)
)


async def build_public_booking(session: AsyncSession, booking: Booking) -> BookingPublic:
    return (await build_public_bookings(session, [booking]))[0]


async def build_public_bookings(
    session: AsyncSession, bookings: Sequence[Booking]
) -> list[BookingPublic]:
    """Join the partner, bike, rider, review and entry of all bookings in one statement."""
    if not bookings:
        return []
    statement = _SELECT_DETAILS.where(col(Booking.id).in_([booking.id for booking in bookings]))
    details_by_id = {details.id: details for details in await session.exec(statement)}
    return [_combine_details(booking, details_by_id[booking.id]) for booking in bookings]


def _combine_details(booking: Booking, details: Any) -> BookingPublic:
    review = ReviewPublic.model_validate(details.Review) if details.Review else None
    if review and (details.Review.is_hidden or details.rider_name is None):
        review.comment = ""
    return BookingPublic(
        **booking.model_dump(exclude={"created_at"}),
        partner=BookingPartner.model_validate(details.Partner),
        bike=BikeSummary.model_validate(details.Bike) if details.Bike else None,
        rider_name=details.rider_name,
        review=review,
        entry_id=details.entry_id,
        is_staff_booking=details.is_staff_booking,
        utc_offset_min=get_utc_offset_min(details.Partner, booking.slot_start),
        cancel_deadline=booking.slot_start - CANCEL_CUTOFF,
        no_show_deadline=booking.slot_start + NO_SHOW_WINDOW,
    )
