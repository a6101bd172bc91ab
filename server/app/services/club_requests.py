"""Requests for a club space, and the operator's decisions on them."""

from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.clock import get_now
from app.errors import DomainError, IdConflictError, NotFoundError
from app.media_storage import MediaStorage
from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.models.media import MediaRole
from app.models.passport import Activity
from app.models.user import User
from app.pagination import Keyset, PageRequest
from app.schemas.club import ClubCreate, ClubPublic, ClubRequestPublic
from app.schemas.common import Page
from app.services.achievements import record_activity
from app.services.audit import record_audit
from app.services.cities import get_city
from app.services.club_members import check_membership_limit
from app.services.clubs import build_public_club, build_public_clubs, replace_logo, save_club
from app.services.media import delete_media, match_parents
from app.services.notifications import notify_user
from app.services.rider_summaries import get_rider_summaries

OLDEST_FIRST = Keyset(Club.created_at, Club.id, is_descending=False)


class ClubRequestPendingError(DomainError):
    code = "club_request_pending"
    status_code = 409


class ClubRequestDecidedError(DomainError):
    code = "club_request_decided"
    status_code = 409


async def find_own_request(session: AsyncSession, user_id: UUID) -> ClubPublic | None:
    club = (await session.exec(_select_own_request(user_id))).first()
    return await build_public_club(session, user_id, club) if club else None


async def request_club(
    session: AsyncSession, storage: MediaStorage, user_id: UUID, request: ClubCreate
) -> ClubPublic:
    """Create the request of user_id. A rejected request is resubmitted, so it can keep its logo."""
    # Serializes the requests of one rider.
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    club = (await session.exec(_select_own_request(user_id))).first()
    if club and club.status is ClubStatus.REQUESTED:
        if club.id == request.id:
            return await build_public_club(session, user_id, club)
        raise ClubRequestPendingError(f"club id={club.id} awaits a decision.", name=club.name)
    if club is None and await _is_club_id_used(session, request.id):
        raise IdConflictError(f"id={request.id} belongs to another club.")
    await check_membership_limit(session, user_id)

    city = await get_city(session, request.city_code)
    fields = request.model_dump(exclude={"id", "logo_id"})
    if club:
        club.sqlmodel_update(fields)
    else:
        club = Club(**fields, id=request.id or uuid4(), admin_id=user_id)
    club.status, club.rejection_reason, club.created_at = ClubStatus.REQUESTED, None, get_now()
    await save_club(session, club, city)
    await replace_logo(session, storage, user_id, club, request.logo_id)
    return await build_public_club(session, user_id, club)


async def delete_own_request(session: AsyncSession, storage: MediaStorage, user_id: UUID) -> None:
    club = (await session.exec(_select_own_request(user_id).with_for_update())).first()
    if club:
        await delete_media(session, storage, match_parents(MediaRole.CLUB_LOGO, [club.id]))
        await session.delete(club)


async def list_pending_requests(
    session: AsyncSession, operator_id: UUID, page_request: PageRequest
) -> Page[ClubRequestPublic]:
    statement = select(Club).where(Club.status == ClubStatus.REQUESTED)
    page = await OLDEST_FIRST.fetch_page(session, statement, page_request)
    requester_ids = {club.id: club.admin_id for club in page.rows}
    requesters = await get_rider_summaries(session, requester_ids.values())
    items = [
        ClubRequestPublic(**dict(club), requester=requesters[requester_ids[club.id]])
        for club in await build_public_clubs(session, operator_id, page.rows)
    ]
    return Page[ClubRequestPublic](items=items, next_cursor=page.next_cursor)


async def approve_request(session: AsyncSession, operator_id: UUID, club_id: UUID) -> None:
    club, requester_id = await _lock_pending_request(session, club_id)
    club.status = ClubStatus.APPROVED
    session.add(ClubMember(club_id=club.id, user_id=requester_id, status=MemberStatus.MEMBER))
    await record_activity(session, requester_id, Activity.CLUB_JOINED)
    await record_audit(session, operator_id, "club.approve", club.id)
    params, screen_params = {"clubName": club.name}, {"clubId": str(club.id)}
    await notify_user(session, requester_id, "club_approved", params, "ClubSpace", screen_params)


async def reject_request(
    session: AsyncSession, operator_id: UUID, club_id: UUID, reason: str
) -> None:
    club, requester_id = await _lock_pending_request(session, club_id)
    club.status, club.rejection_reason = ClubStatus.REJECTED, reason
    await record_audit(session, operator_id, "club.reject", club.id, reason)
    params = {"clubName": club.name, "reason": reason}
    await notify_user(session, requester_id, "club_rejected", params, "ClubRequestStatus", {})


def _select_own_request(user_id: UUID) -> SelectOfScalar[Club]:
    is_request = col(Club.status).in_([ClubStatus.REQUESTED, ClubStatus.REJECTED])
    return select(Club).where(Club.admin_id == user_id, is_request)


async def _is_club_id_used(session: AsyncSession, club_id: UUID | None) -> bool:
    return club_id is not None and await session.get(Club, club_id) is not None


async def _lock_pending_request(session: AsyncSession, club_id: UUID) -> tuple[Club, UUID]:
    """Return the club and the id of its requester."""
    club = await session.get(Club, club_id, with_for_update=True)
    if club is None or club.admin_id is None:
        raise NotFoundError(f"club id={club_id} does not exist.")
    if club.status is not ClubStatus.REQUESTED:
        raise ClubRequestDecidedError(f"club id={club_id} already has status={club.status}.")
    return club, club.admin_id
