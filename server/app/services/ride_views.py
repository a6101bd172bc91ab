"""Reading club rides. Only the members of its club can read a ride."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.clock import get_now
from app.errors import NotFoundError
from app.models.club import Club, ClubMember
from app.models.ride import Ride, RideAttendance
from app.schemas.ride import RidePublic
from app.services.blocks import match_unblocked
from app.services.club_access import get_joined_club, match_visible_user, select_joined_club_ids

LISTED_AFTER_START = timedelta(hours=12)
MAX_RIDES_LISTED = 40


def match_readable_rides(viewer_id: UUID) -> ColumnElement[bool]:
    is_in_joined_club = col(Ride.club_id).in_(select_joined_club_ids(viewer_id))
    # An admin must be able to cancel the rides of a former admin, even across a block.
    administered_club_ids = select(Club.id).where(Club.admin_id == viewer_id).correlate(None)
    is_in_administered_club = col(Ride.club_id).in_(administered_club_ids)
    return (
        is_in_joined_club
        & match_visible_user(Ride.author_id)
        & (match_unblocked(viewer_id, Ride.author_id) | is_in_administered_club)
    )


async def get_readable_ride(session: AsyncSession, viewer_id: UUID, ride_id: UUID) -> Ride:
    statement = select(Ride).where(Ride.id == ride_id, match_readable_rides(viewer_id))
    ride = (await session.exec(statement.execution_options(populate_existing=True))).first()
    if ride is None:
        raise NotFoundError(f"ride id={ride_id} does not exist.")
    return ride


async def get_public_ride(session: AsyncSession, viewer_id: UUID, ride_id: UUID) -> RidePublic:
    rides = await _list_public_rides(session, viewer_id, [col(Ride.id) == ride_id])
    if not rides:
        raise NotFoundError(f"ride id={ride_id} does not exist.")
    return rides[0]


async def list_club_rides(
    session: AsyncSession, viewer_id: UUID, club_id: UUID
) -> list[RidePublic]:
    club = await get_joined_club(session, viewer_id, club_id)
    is_current = col(Ride.starts_at) > get_now() - LISTED_AFTER_START
    return await _list_public_rides(session, viewer_id, [col(Ride.club_id) == club.id, is_current])


async def list_attended_rides(session: AsyncSession, viewer_id: UUID) -> list[RidePublic]:
    conditions = [_match_attended(viewer_id), col(Ride.starts_at) > get_now()]
    return await _list_public_rides(session, viewer_id, conditions)


async def _list_public_rides(
    session: AsyncSession, viewer_id: UUID, conditions: Sequence[ColumnElement[bool]]
) -> list[RidePublic]:
    statement = (
        _select_ride_rows(viewer_id)
        .where(match_readable_rides(viewer_id), *conditions)
        .order_by(col(Ride.starts_at), col(Ride.id))
        .limit(MAX_RIDES_LISTED)
    )
    return [
        RidePublic(
            **ride.model_dump(),
            club_name=club.name,
            attendee_count=attendee_count,
            is_attending=is_attending,
            can_edit=club.admin_id == viewer_id,
        )
        for ride, club, attendee_count, is_attending in await session.exec(statement)
    ]


def _select_ride_rows(viewer_id: UUID) -> Select[Any]:
    attendee_count = _select_attendee_count().scalar_subquery()
    return select(Ride, Club, attendee_count, _match_attended(viewer_id)).join(
        Club, col(Club.id) == Ride.club_id
    )


def _select_attendee_count() -> SelectOfScalar[int]:
    return (
        select(func.count())
        .select_from(RideAttendance)
        .join(ClubMember)
        .where(RideAttendance.ride_id == Ride.id, match_visible_user(ClubMember.user_id))
        .correlate(Ride)
    )


def _match_attended(viewer_id: UUID) -> ColumnElement[bool]:
    ride_ids = (
        select(RideAttendance.ride_id).join(ClubMember).where(ClubMember.user_id == viewer_id)
    )
    return col(Ride.id).in_(ride_ids)
