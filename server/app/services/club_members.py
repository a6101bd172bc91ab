"""Joining and leaving a club, and the admin's decisions about members."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, NotFoundError
from app.media_storage import MediaStorage
from app.models.city import City
from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.models.passport import Activity
from app.models.user import User
from app.pagination import Keyset, PageRequest
from app.schemas.club import ClubMemberPublic, ClubPublic
from app.schemas.common import Page
from app.services.achievements import record_activity
from app.services.blocks import match_unblocked
from app.services.club_access import (
    check_club_admin,
    get_approved_club,
    get_joined_club,
    lock_administered_club,
    match_visible_user,
)
from app.services.club_succession import assign_admin, close_club, find_successor_id
from app.services.clubs import build_public_club
from app.services.community_limits import CommunityAction, consume_hourly_limit
from app.services.notifications import notify_user

MAX_CLUBS_PER_RIDER = 20
LONGEST_STANDING_FIRST = Keyset(ClubMember.joined_at, ClubMember.id, is_descending=False)


class ClubLimitError(DomainError):
    code = "club_limit_reached"
    status_code = 409


class ClubAdminMustTransferError(DomainError):
    code = "club_admin_must_transfer"
    status_code = 409


async def list_members(
    session: AsyncSession,
    viewer_id: UUID,
    club_id: UUID,
    status: MemberStatus,
    page_request: PageRequest,
) -> Page[ClubMemberPublic]:
    club = await get_joined_club(session, viewer_id, club_id)
    if status is MemberStatus.PENDING:
        check_club_admin(club, viewer_id)
    statement = select(ClubMember).where(
        ClubMember.club_id == club.id,
        ClubMember.status == status,
        match_visible_user(ClubMember.user_id),
    )
    # The admin sees everyone; otherwise a member could avoid removal by blocking the admin.
    if club.admin_id != viewer_id:
        statement = statement.where(match_unblocked(viewer_id, ClubMember.user_id))
    page = await LONGEST_STANDING_FIRST.fetch_page(session, statement, page_request)

    joined_at = {member.user_id: member.joined_at for member in page.rows}
    profiles = select(User.id, User.name, City).join(City).where(col(User.id).in_(joined_at))
    items = [
        ClubMemberPublic(
            id=user_id,
            name=name,
            city=city,
            joined_at=joined_at[user_id],
            is_admin=user_id == club.admin_id,
        )
        for user_id, name, city in await session.exec(profiles)
    ]
    items.sort(key=lambda member: member.joined_at)
    return Page[ClubMemberPublic](items=items, next_cursor=page.next_cursor)


async def request_membership(session: AsyncSession, user_id: UUID, club_id: UUID) -> ClubPublic:
    club = await get_approved_club(session, club_id, for_update=True)
    if await _find_member(session, club, user_id) is None:
        await check_membership_limit(session, user_id)
        await consume_hourly_limit(session, user_id, CommunityAction.JOIN)
        session.add(ClubMember(club_id=club.id, user_id=user_id))
        await _notify_admin_of_request(session, club)
    return await build_public_club(session, user_id, club)


async def leave_club(
    session: AsyncSession, storage: MediaStorage, user_id: UUID, club_id: UUID
) -> None:
    """End the membership or the request of user_id. The last member to leave closes the club."""
    club = await get_approved_club(session, club_id, for_update=True)
    if club.admin_id == user_id:
        if await find_successor_id(session, club):
            raise ClubAdminMustTransferError(f"club id={club.id} has other members.")
        await close_club(session, storage, club)
    elif member := await _find_member(session, club, user_id):
        await session.delete(member)


async def approve_member(
    session: AsyncSession, admin_id: UUID, club_id: UUID, user_id: UUID
) -> None:
    club = await lock_administered_club(session, admin_id, club_id)
    member = await _get_member(session, club, user_id)
    if member.status is MemberStatus.PENDING:
        member.status, member.joined_at = MemberStatus.MEMBER, get_now()
        await record_activity(session, user_id, Activity.CLUB_JOINED)
        await _notify_member(session, member, club, "club_join_approved")


async def remove_member(
    session: AsyncSession, admin_id: UUID, club_id: UUID, user_id: UUID
) -> None:
    """Decline the request of user_id, or end the membership."""
    club = await lock_administered_club(session, admin_id, club_id)
    if user_id == admin_id:
        raise ClubAdminMustTransferError(f"user id={user_id} is the admin of club id={club.id}.")
    member = await _get_member(session, club, user_id)
    was_pending = member.status is MemberStatus.PENDING
    kind = "club_join_declined" if was_pending else "club_member_removed"
    await _notify_member(session, member, club, kind)
    await session.delete(member)


async def transfer_admin(
    session: AsyncSession, admin_id: UUID, club_id: UUID, user_id: UUID
) -> None:
    club = await lock_administered_club(session, admin_id, club_id)
    member = await _get_member(session, club, user_id)
    if member.status is not MemberStatus.MEMBER:
        raise NotFoundError(f"user id={user_id} is not a member of club id={club.id}.")
    if user_id != admin_id:
        await assign_admin(session, club, user_id)


async def check_membership_limit(session: AsyncSession, user_id: UUID) -> None:
    statement = (
        select(func.count())
        .select_from(ClubMember)
        .join(Club)
        .where(ClubMember.user_id == user_id, Club.status == ClubStatus.APPROVED)
    )
    if (await session.exec(statement)).one() >= MAX_CLUBS_PER_RIDER:
        raise ClubLimitError(
            f"user id={user_id} is in {MAX_CLUBS_PER_RIDER} clubs.", limit=MAX_CLUBS_PER_RIDER
        )


async def _find_member(session: AsyncSession, club: Club, user_id: UUID) -> ClubMember | None:
    statement = select(ClubMember).where(
        ClubMember.club_id == club.id,
        ClubMember.user_id == user_id,
        match_visible_user(ClubMember.user_id),
    )
    return (await session.exec(statement)).first()


async def _get_member(session: AsyncSession, club: Club, user_id: UUID) -> ClubMember:
    member = await _find_member(session, club, user_id)
    if member is None:
        raise NotFoundError(f"user id={user_id} is not in club id={club.id}.")
    return member


async def _notify_member(session: AsyncSession, member: ClubMember, club: Club, kind: str) -> None:
    params, screen_params = {"clubName": club.name}, {"clubId": str(club.id)}
    await notify_user(session, member.user_id, kind, params, "ClubSpace", screen_params)


async def _notify_admin_of_request(session: AsyncSession, club: Club) -> None:
    """The notification names no rider, because it would outlive the erasure of their account."""
    if club.admin_id:
        params, screen_params = {"clubName": club.name}, {"clubId": str(club.id), "tab": "pending"}
        kind = "club_join_requested"
        await notify_user(session, club.admin_id, kind, params, "ClubSpace", screen_params)
