from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.models.booking import Booking, BookingStatus, Review
from app.models.partner import Partner
from app.models.user import IS_USER_VISIBLE, User
from app.pagination import Keyset, PageRequest
from app.schemas.booking import BookingPublic
from app.schemas.common import Page
from app.schemas.review import PartnerReviewPublic, ReviewCreate
from app.services.blocks import match_unblocked
from app.services.booking_status import lock_booking
from app.services.booking_views import build_public_booking
from app.services.events import publish_event
from app.services.partner_access import get_bookable_partner, list_staff_ids
from app.services.points import PointReason, award_points

NEWEST_FIRST = Keyset(Review.created_at, Review.id)


class BookingNotCompletedError(DomainError):
    code = "booking_not_completed"
    status_code = 409


class ReviewExistsError(DomainError):
    code = "review_exists"
    status_code = 409


class OwnPartnerReviewError(DomainError):
    code = "own_partner_review"
    status_code = 403


async def create_review(
    session: AsyncSession, rider_id: UUID, booking_id: UUID, request: ReviewCreate
) -> BookingPublic:
    """Review a completed booking. A retry with the same stars and comment is a no-op."""
    booking = await lock_booking(session, booking_id, col(Booking.rider_id) == rider_id)
    if booking.status is not BookingStatus.COMPLETED:
        raise BookingNotCompletedError(f"A booking with status={booking.status} has no review.")
    staff_ids = await list_staff_ids(session, booking.partner_id)
    if rider_id in staff_ids:
        raise OwnPartnerReviewError("Staff cannot review their own partner.")

    review = (await session.exec(select(Review).where(Review.booking_id == booking.id))).first()
    if review is None:
        review = Review(
            **request.model_dump(),
            booking_id=booking.id,
            partner_id=booking.partner_id,
            author_id=rider_id,
        )
        session.add(review)
        await award_points(session, rider_id, PointReason.REVIEW, review.id)
        await _add_to_rating(session, review)
        await publish_event(session, staff_ids, "queue.changed", {})
    elif (review.stars, review.comment) != (request.stars, request.comment):
        raise ReviewExistsError(f"The booking with id={booking.id} already has a review.")
    return await build_public_booking(session, booking)


async def list_reviews(
    session: AsyncSession, viewer_id: UUID, partner_id: UUID, page_request: PageRequest
) -> Page[PartnerReviewPublic]:
    await get_bookable_partner(session, partner_id)
    statement = select(Review).where(
        Review.partner_id == partner_id,
        ~col(Review.is_hidden),
        match_unblocked(viewer_id, Review.author_id),
    )
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    details_statement = (
        select(Review, col(Booking.service_name), col(User.name))
        .join(Booking, col(Booking.id) == Review.booking_id)
        .outerjoin(User, (col(User.id) == Review.author_id) & IS_USER_VISIBLE)
        .where(col(Review.id).in_([review.id for review in page.rows]))
        .order_by(*NEWEST_FIRST.order)
    )
    items = [
        PartnerReviewPublic(
            id=review.id,
            created_at=review.created_at,
            stars=review.stars,
            comment=review.comment if author_name else "",
            author_name=author_name.split()[0] if author_name else None,
            service_name=service_name,
            is_own=review.author_id == viewer_id,
        )
        for review, service_name, author_name in await session.exec(details_statement)
    ]
    return Page[PartnerReviewPublic](items=items, next_cursor=page.next_cursor)


async def _add_to_rating(session: AsyncSession, review: Review) -> None:
    await session.exec(
        update(Partner)
        .where(col(Partner.id) == review.partner_id)
        .values(rating_sum=Partner.rating_sum + review.stars, rating_count=Partner.rating_count + 1)
    )
