from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.club import RiderSummary
from app.schemas.common import Page
from app.schemas.ride import RideCreate, RidePublic, RideUpdate
from app.services import ride_attendance, ride_views, rides

router = APIRouter(tags=["rides"])

ClubId = Annotated[UUID, Path(alias="clubId")]
RideId = Annotated[UUID, Path(alias="rideId")]


@router.get("/clubs/{clubId}/rides")
async def list_club_rides(
    club_id: ClubId, user: CurrentUser, session: DatabaseSession
) -> Page[RidePublic]:
    return Page[RidePublic](items=await ride_views.list_club_rides(session, user.id, club_id))


@router.post("/clubs/{clubId}/rides", status_code=201)
async def create_ride(
    club_id: ClubId, body: RideCreate, user: CurrentUser, session: DatabaseSession
) -> RidePublic:
    return await rides.create_ride(session, user.id, club_id, body)


@router.get("/me/rides")
async def list_attended_rides(user: CurrentUser, session: DatabaseSession) -> Page[RidePublic]:
    return Page[RidePublic](items=await ride_views.list_attended_rides(session, user.id))


@router.get("/rides/{rideId}")
async def get_ride(ride_id: RideId, user: CurrentUser, session: DatabaseSession) -> RidePublic:
    return await ride_views.get_public_ride(session, user.id, ride_id)


@router.patch("/rides/{rideId}")
async def update_ride(
    ride_id: RideId, body: RideUpdate, user: CurrentUser, session: DatabaseSession
) -> RidePublic:
    return await rides.update_ride(session, user.id, ride_id, body)


@router.delete("/rides/{rideId}", status_code=204)
async def cancel_ride(ride_id: RideId, user: CurrentUser, session: DatabaseSession) -> None:
    await rides.cancel_ride(session, user.id, ride_id)


@router.get("/rides/{rideId}/attendees")
async def list_ride_attendees(
    ride_id: RideId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[RiderSummary]:
    return await ride_attendance.list_attendees(session, user.id, ride_id, page)


@router.put("/rides/{rideId}/attendance", status_code=204)
async def confirm_attendance(ride_id: RideId, user: CurrentUser, session: DatabaseSession) -> None:
    await ride_attendance.confirm_attendance(session, user.id, ride_id)


@router.delete("/rides/{rideId}/attendance", status_code=204)
async def withdraw_attendance(ride_id: RideId, user: CurrentUser, session: DatabaseSession) -> None:
    await ride_attendance.withdraw_attendance(session, user.id, ride_id)
