"""Posting, changing and canceling a ride, which only the admin of the club may do."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, IdConflictError
from app.models.club import Club, ClubMember, MemberStatus
from app.models.ride import Ride, RideAttendance
from app.models.trip import Trip
from app.schemas.ride import RideCreate, RidePublic, RideTrip, RideUpdate
from app.services.blocks import match_unblocked
from app.services.club_access import lock_administered_club, match_visible_user
from app.services.community_limits import CommunityAction, consume_hourly_limit
from app.services.notifications import notify_user
from app.services.ride_attendance import confirm_attendance, lock_upcoming_ride
from app.services.ride_views import get_public_ride

MAX_UPCOMING_RIDES = 20
MAX_LEAD_TIME = timedelta(days=365)


class RideStartError(DomainError):
    code = "ride_start_out_of_range"
    status_code = 422


class RideTripMissingError(DomainError):
    code = "ride_trip_missing"
    status_code = 422


class RideLimitError(DomainError):
    code = "ride_limit_reached"
    status_code = 409


async def create_ride(
    session: AsyncSession, admin_id: UUID, club_id: UUID, request: RideCreate
) -> RidePublic:
    """Post the ride with the admin attending. A repeated request.id returns the first result."""
    club = await lock_administered_club(session, admin_id, club_id)
    retried_ride = await session.get(Ride, request.id) if request.id else None
    if retried_ride is not None:
        if retried_ride.club_id != club.id:
            raise IdConflictError(f"id={request.id} belongs to a ride of another club.")
        return await get_public_ride(session, admin_id, retried_ride.id)

    _check_start(request.starts_at)
    await _check_ride_limit(session, club)
    await consume_hourly_limit(session, admin_id, CommunityAction.POST)
    ride = Ride(
        **request.model_dump(exclude={"id", "trip_id"}),
        id=request.id or uuid4(),
        club_id=club.id,
        author_id=admin_id,
        trip=await _copy_trip(session, admin_id, request.trip_id),
    )
    session.add(ride)
    await confirm_attendance(session, admin_id, ride.id)
    await _notify_of_ride(session, club, ride, "club_ride_posted", attendees_only=False)
    return await get_public_ride(session, admin_id, ride.id)


async def update_ride(
    session: AsyncSession, admin_id: UUID, ride_id: UUID, request: RideUpdate
) -> RidePublic:
    ride = await lock_upcoming_ride(session, admin_id, ride_id)
    club = await lock_administered_club(session, admin_id, ride.club_id)
    previous_meeting = (ride.starts_at, ride.meeting_point)
    if "starts_at" in request.model_fields_set:
        _check_start(request.starts_at)
    if "trip_id" in request.model_fields_set:
        ride.trip = await _copy_trip(session, admin_id, request.trip_id)
    ride.sqlmodel_update(request.get_changes(exclude={"trip_id"}))
    ride.author_id = admin_id
    if (ride.starts_at, ride.meeting_point) != previous_meeting:
        await consume_hourly_limit(session, admin_id, CommunityAction.POST)
        await _notify_of_ride(session, club, ride, "club_ride_changed", attendees_only=True)
    return await get_public_ride(session, admin_id, ride.id)


async def cancel_ride(session: AsyncSession, admin_id: UUID, ride_id: UUID) -> None:
    ride = await lock_upcoming_ride(session, admin_id, ride_id)
    club = await lock_administered_club(session, admin_id, ride.club_id)
    params, screen_params = {"clubName": club.name, "rideTitle": ride.title}, {"clubId": club.id}
    for user_id in await _list_recipient_ids(session, club, ride, attendees_only=True):
        await notify_user(session, user_id, "club_ride_canceled", params, "Rides", screen_params)
    await session.delete(ride)


def _check_start(starts_at: datetime) -> None:
    if not get_now() < starts_at <= get_now() + MAX_LEAD_TIME:
        raise RideStartError(f"startsAt must be within the next {MAX_LEAD_TIME.days} days.")


async def _check_ride_limit(session: AsyncSession, club: Club) -> None:
    statement = select(func.count()).where(
        Ride.club_id == club.id, Ride.starts_at > get_now(), match_visible_user(Ride.author_id)
    )
    if (await session.exec(statement)).one() >= MAX_UPCOMING_RIDES:
        raise RideLimitError(
            f"club id={club.id} has {MAX_UPCOMING_RIDES} upcoming rides.", limit=MAX_UPCOMING_RIDES
        )


async def _copy_trip(
    session: AsyncSession, owner_id: UUID, trip_id: UUID | None
) -> dict[str, Any] | None:
    if trip_id is None:
        return None
    trip = await session.get(Trip, trip_id)
    if trip is None or trip.user_id != owner_id:
        raise RideTripMissingError(f"tripId={trip_id} is not a saved trip of the admin.")
    return RideTrip.model_validate(trip).model_dump()


async def _notify_of_ride(
    session: AsyncSession, club: Club, ride: Ride, kind: str, *, attendees_only: bool
) -> None:
    params = {"clubName": club.name, "rideTitle": ride.title}
    for user_id in await _list_recipient_ids(session, club, ride, attendees_only=attendees_only):
        await notify_user(session, user_id, kind, params, "RideDetail", {"rideId": ride.id})


async def _list_recipient_ids(
    session: AsyncSession, club: Club, ride: Ride, *, attendees_only: bool
) -> list[UUID]:
    statement = select(ClubMember.user_id).where(
        ClubMember.club_id == club.id,
        ClubMember.status == MemberStatus.MEMBER,
        ClubMember.user_id != club.admin_id,
        match_visible_user(ClubMember.user_id),
        match_unblocked(ride.author_id, ClubMember.user_id),
    )
    if attendees_only:
        statement = statement.join(RideAttendance).where(RideAttendance.ride_id == ride.id)
    return list(await session.exec(statement))
