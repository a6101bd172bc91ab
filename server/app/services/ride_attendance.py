"""Who is going on a ride."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError
from app.models.club import ClubMember
from app.models.ride import Ride, RideAttendance
from app.models.user import User
from app.pagination import Keyset, PageRequest
from app.schemas.club import RiderSummary
from app.schemas.common import Page
from app.services.blocks import match_unblocked
from app.services.club_access import get_approved_club, match_visible_user
from app.services.ride_views import get_readable_ride

FIRST_CONFIRMED_FIRST = Keyset(RideAttendance.created_at, RideAttendance.id, is_descending=False)


class RideStartedError(DomainError):
    code = "ride_started"
    status_code = 409


async def list_attendees(
    session: AsyncSession, viewer_id: UUID, ride_id: UUID, page_request: PageRequest
) -> Page[RiderSummary]:
    ride = await get_readable_ride(session, viewer_id, ride_id)
    statement = (
        select(RideAttendance)
        .join(ClubMember)
        .where(
            RideAttendance.ride_id == ride.id,
            match_visible_user(ClubMember.user_id),
            match_unblocked(viewer_id, ClubMember.user_id),
        )
    )
    page = await FIRST_CONFIRMED_FIRST.fetch_page(session, statement, page_request)
    profiles = (
        select(User.id, User.name)
        .join(ClubMember, col(ClubMember.user_id) == User.id)
        .join(RideAttendance)
        .where(col(RideAttendance.id).in_([attendance.id for attendance in page.rows]))
        .order_by(*FIRST_CONFIRMED_FIRST.order)
    )
    items = [RiderSummary(id=user_id, name=name) for user_id, name in await session.exec(profiles)]
    return Page[RiderSummary](items=items, next_cursor=page.next_cursor)


async def confirm_attendance(session: AsyncSession, user_id: UUID, ride_id: UUID) -> None:
    ride = await lock_upcoming_ride(session, user_id, ride_id)
    member_id = await _get_member_id(session, user_id, ride)
    values = RideAttendance(ride_id=ride.id, member_id=member_id).model_dump()
    await session.exec(insert(RideAttendance).values(values).on_conflict_do_nothing())


async def withdraw_attendance(session: AsyncSession, user_id: UUID, ride_id: UUID) -> None:
    ride = await lock_upcoming_ride(session, user_id, ride_id)
    member_id = await _get_member_id(session, user_id, ride)
    await session.exec(
        delete(RideAttendance).where(
            col(RideAttendance.ride_id) == ride.id, col(RideAttendance.member_id) == member_id
        )
    )


async def lock_upcoming_ride(session: AsyncSession, user_id: UUID, ride_id: UUID) -> Ride:
    """Return the ride under the lock of its club, which also guards the memberships."""
    club_id = (await get_readable_ride(session, user_id, ride_id)).club_id
    await get_approved_club(session, club_id, for_update=True)
    # Another transaction may have changed the ride or the membership while this one waited.
    ride = await get_readable_ride(session, user_id, ride_id)
    if ride.starts_at <= get_now():
        raise RideStartedError(f"ride id={ride.id} started at {ride.starts_at.isoformat()}.")
    return ride


async def _get_member_id(session: AsyncSession, user_id: UUID, ride: Ride) -> UUID:
    statement = select(ClubMember.id).where(
        ClubMember.club_id == ride.club_id, ClubMember.user_id == user_id
    )
    return (await session.exec(statement)).one()
