from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.booking import Booking, Review
from app.privacy import TableRule, match_column
from app.resources import Resources
from app.services.booking_cleanup import cancel_rider_bookings

RULES = [
    TableRule(
        Booking,
        match_column(Booking.rider_id),
        anonymized_values={"cancel_reason": "", "final_km": None},
    ),
    TableRule(Review, match_column(Review.author_id), anonymized_values={"comment": ""}),
]


async def handle_deletion_request(
    session: AsyncSession, resources: Resources, user_id: UUID
) -> None:
    await cancel_rider_bookings(session, user_id)
