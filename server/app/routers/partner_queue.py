from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.models.booking import BookingStatus
from app.models.partner import Partner
from app.pagination import PageQuery
from app.schemas.booking import (
    BookingCompletion,
    BookingDecline,
    BookingPublic,
    BookingStatusUpdate,
)
from app.schemas.common import EARLIEST_DATE, Page
from app.schemas.partner_queue import QueueDay, QueueSummary, TimeBlockCreate, TimeBlockPublic
from app.services import partner_queue, queue_actions, time_blocks
from app.services.partner_access import get_staff_partner

router = APIRouter(tags=["partner queue"])

LATEST_DATE = date(2999, 12, 31)


async def get_current_partner(user: CurrentUser, session: DatabaseSession) -> Partner:
    return await get_staff_partner(session, user.id)


StaffPartner = Annotated[Partner, Depends(get_current_partner)]
BookingId = Annotated[UUID, Path(alias="bookingId")]
BlockId = Annotated[UUID, Path(alias="blockId")]
Day = Annotated[date, Path(alias="date", ge=EARLIEST_DATE, le=LATEST_DATE)]


@router.get("/queue/summary")
async def get_queue_summary(partner: StaffPartner, session: DatabaseSession) -> QueueSummary:
    return await partner_queue.get_summary(session, partner)


@router.get("/queue/days/{date}")
async def get_queue_day(day: Day, partner: StaffPartner, session: DatabaseSession) -> QueueDay:
    return await partner_queue.get_day(session, partner, day)


@router.get("/queue/requests")
async def list_queue_requests(
    page: PageQuery, partner: StaffPartner, session: DatabaseSession
) -> Page[BookingPublic]:
    return await partner_queue.list_requests(session, partner, page)


@router.get("/queue/bookings/{bookingId}")
async def get_queue_booking(
    booking_id: BookingId, partner: StaffPartner, session: DatabaseSession
) -> BookingPublic:
    return await partner_queue.get_booking(session, partner, booking_id)


@router.post("/queue/bookings/{bookingId}/status")
async def move_booking(
    booking_id: BookingId,
    body: BookingStatusUpdate,
    partner: StaffPartner,
    session: DatabaseSession,
) -> BookingPublic:
    status = BookingStatus(body.status)
    return await queue_actions.move_booking(session, partner, booking_id, status)


@router.post("/queue/bookings/{bookingId}/decline")
async def decline_booking(
    booking_id: BookingId, body: BookingDecline, partner: StaffPartner, session: DatabaseSession
) -> BookingPublic:
    return await queue_actions.decline_booking(session, partner, booking_id, body.reason)


@router.post("/queue/bookings/{bookingId}/complete")
async def complete_booking(
    booking_id: BookingId, body: BookingCompletion, partner: StaffPartner, session: DatabaseSession
) -> BookingPublic:
    return await queue_actions.complete_booking(session, partner, booking_id, body)


@router.post("/queue/blocks", status_code=201)
async def create_time_block(
    body: TimeBlockCreate, partner: StaffPartner, session: DatabaseSession
) -> TimeBlockPublic:
    return await time_blocks.create_time_block(session, partner, body)


@router.delete("/queue/blocks/{blockId}", status_code=204)
async def delete_time_block(
    block_id: BlockId, partner: StaffPartner, session: DatabaseSession
) -> None:
    await time_blocks.delete_time_block(session, partner, block_id)
