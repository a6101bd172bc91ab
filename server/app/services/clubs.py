"""Finding, reading and editing clubs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, func
from sqlalchemy import select as select_columns
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.media_storage import MediaStorage
from app.models.city import City
from app.models.club import CLUB_NAME_INDEX, Club, ClubMember, ClubStatus, MemberStatus
from app.models.media import MediaRole
from app.pagination import Keyset, PageRequest
from app.schemas.club import ClubPublic, ClubUpdate
from app.schemas.common import Page
from app.services.cities import get_city
from app.services.club_access import get_approved_club, lock_administered_club, match_visible_user
from app.services.media import list_media_by_parent, replace_media
from app.text import build_search_key

BY_NAME = Keyset(Club.name_key, Club.id, is_descending=False)


class ClubNameTakenError(DomainError):
    code = "club_name_taken"
    status_code = 409


async def search_clubs(
    session: AsyncSession,
    viewer_id: UUID,
    query: str,
    city_code: int | None,
    page_request: PageRequest,
) -> Page[ClubPublic]:
    """Return the approved clubs whose name, city or state contains each word of query."""
    statement = select(Club).where(Club.status == ClubStatus.APPROVED)
    if city_code is not None:
        statement = statement.where(Club.city_code == city_code)
    for word in build_search_key(query).split():
        statement = statement.where(col(Club.search_key).contains(word))
    page = await BY_NAME.fetch_page(session, statement, page_request)
    items = await build_public_clubs(session, viewer_id, page.rows)
    return Page[ClubPublic](items=items, next_cursor=page.next_cursor)


async def list_own_clubs(session: AsyncSession, user_id: UUID) -> Page[ClubPublic]:
    """Return the clubs that user_id is in, then those that user_id asked to join."""
    statement = (
        select(Club)
        .join(ClubMember)
        .where(ClubMember.user_id == user_id, Club.status == ClubStatus.APPROVED)
        .order_by(col(ClubMember.status) == MemberStatus.PENDING, col(ClubMember.joined_at))
    )
    clubs = (await session.exec(statement)).all()
    return Page[ClubPublic](items=await build_public_clubs(session, user_id, clubs))


async def get_club(session: AsyncSession, viewer_id: UUID, club_id: UUID) -> ClubPublic:
    return await build_public_club(session, viewer_id, await get_approved_club(session, club_id))


async def update_club(
    session: AsyncSession, storage: MediaStorage, user_id: UUID, club_id: UUID, request: ClubUpdate
) -> ClubPublic:
    club = await lock_administered_club(session, user_id, club_id)
    city = await get_city(session, request.city_code or club.city_code)
    club.sqlmodel_update(request.get_changes(exclude={"logo_id"}))
    await save_club(session, club, city)
    if "logo_id" in request.model_fields_set:
        await replace_logo(session, storage, user_id, club, request.logo_id)
    return await build_public_club(session, user_id, club)


async def save_club(session: AsyncSession, club: Club, city: City) -> None:
    """Derive the keys of club and write it. The unique index decides a race for a name."""
    club.name_key = build_search_key(club.name)
    club.search_key = build_search_key(f"{club.name} {city.name} {city.state}")
    # A failed flush expires the attributes of club.
    message = f"cityCode={city.code} already has a club with name={club.name!r}."
    session.add(club)
    try:
        await session.flush()
    except IntegrityError as error:
        if CLUB_NAME_INDEX in str(error.orig):
            raise ClubNameTakenError(message) from error
        raise


async def replace_logo(
    session: AsyncSession, storage: MediaStorage, user_id: UUID, club: Club, logo_id: UUID | None
) -> None:
    logo_ids = [logo_id] if logo_id else []
    await replace_media(session, storage, user_id, MediaRole.CLUB_LOGO, club.id, logo_ids)


async def build_public_club(session: AsyncSession, viewer_id: UUID, club: Club) -> ClubPublic:
    return (await build_public_clubs(session, viewer_id, [club]))[0]


async def build_public_clubs(
    session: AsyncSession, viewer_id: UUID, clubs: Sequence[Club]
) -> list[ClubPublic]:
    club_ids = [club.id for club in clubs]
    membership = select(ClubMember.status).where(
        ClubMember.club_id == Club.id, ClubMember.user_id == viewer_id
    )
    statement = (
        select_columns(
            col(Club.id),
            City,
            _count_members(MemberStatus.MEMBER).label("member_count"),
            _count_members(MemberStatus.PENDING).label("pending_count"),
            membership.scalar_subquery().label("membership"),
        )
        .join(City)
        .where(col(Club.id).in_(club_ids))
    )
    details = {row.id: row for row in await session.exec(statement)}  # type: ignore[call-overload]
    logos = await list_media_by_parent(session, MediaRole.CLUB_LOGO, club_ids)
    return [
        ClubPublic(
            **club.model_dump(),
            city=details[club.id].City,
            logo=next(iter(logos[club.id]), None),
            member_count=details[club.id].member_count,
            pending_count=details[club.id].pending_count if club.admin_id == viewer_id else 0,
            membership=details[club.id].membership,
            is_admin=club.admin_id == viewer_id,
        )
        for club in clubs
        if club.id in details
    ]


def _count_members(status: MemberStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(
            ClubMember.club_id == Club.id,
            ClubMember.status == status,
            match_visible_user(ClubMember.user_id),
        )
        .scalar_subquery()
    )
