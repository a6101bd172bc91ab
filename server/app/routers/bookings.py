from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.booking import BookingCreate, BookingPublic, SlotCalendar
from app.schemas.common import Page
from app.schemas.review import PartnerReviewPublic, ReviewCreate
from app.services import booking_creation, bookings, reviews

router = APIRouter(tags=["bookings"])

BookingId = Annotated[UUID, Path(alias="bookingId")]
PartnerId = Annotated[UUID, Path(alias="partnerId")]
ServiceId = Annotated[UUID, Path(alias="serviceId")]


@router.get("/services/{serviceId}/slots")
async def get_slot_calendar(
    service_id: ServiceId, user: CurrentUser, session: DatabaseSession
) -> SlotCalendar:
    return await booking_creation.get_slot_calendar(session, service_id)


@router.post("/bookings", status_code=201)
async def create_booking(
    body: BookingCreate, user: CurrentUser, session: DatabaseSession
) -> BookingPublic:
    return await booking_creation.create_booking(session, user.id, body)


@router.get("/me/open-bookings")
async def list_open_bookings(user: CurrentUser, session: DatabaseSession) -> Page[BookingPublic]:
    return Page[BookingPublic](items=await bookings.list_open_bookings(session, user.id))


@router.get("/bookings/{bookingId}")
async def get_booking(
    booking_id: BookingId, user: CurrentUser, session: DatabaseSession
) -> BookingPublic:
    return await bookings.get_booking(session, user.id, booking_id)


@router.post("/bookings/{bookingId}/cancel")
async def cancel_booking(
    booking_id: BookingId, user: CurrentUser, session: DatabaseSession
) -> BookingPublic:
    return await bookings.cancel_booking(session, user.id, booking_id)


@router.post("/bookings/{bookingId}/review", status_code=201)
async def create_review(
    booking_id: BookingId, body: ReviewCreate, user: CurrentUser, session: DatabaseSession
) -> BookingPublic:
    return await reviews.create_review(session, user.id, booking_id, body)


@router.get("/partners/{partnerId}/reviews")
async def list_partner_reviews(
    partner_id: PartnerId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[PartnerReviewPublic]:
    return await reviews.list_reviews(session, user.id, partner_id, page)
