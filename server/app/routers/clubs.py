from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.models.club import MemberStatus
from app.pagination import PageQuery
from app.schemas.city import CityCode
from app.schemas.club import ClubAdminTransfer, ClubMemberPublic, ClubPublic, ClubUpdate
from app.schemas.common import Page, SearchText
from app.services import club_members, clubs

router = APIRouter(tags=["clubs"])

ClubId = Annotated[UUID, Path(alias="clubId")]
UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/clubs")
async def search_clubs(
    page: PageQuery,
    user: CurrentUser,
    session: DatabaseSession,
    query: Annotated[SearchText, Query(alias="q")] = "",
    city_code: Annotated[CityCode | None, Query(alias="cityCode")] = None,
) -> Page[ClubPublic]:
    return await clubs.search_clubs(session, user.id, query, city_code, page)


@router.get("/me/clubs")
async def list_own_clubs(user: CurrentUser, session: DatabaseSession) -> Page[ClubPublic]:
    return await clubs.list_own_clubs(session, user.id)


@router.get("/clubs/{clubId}")
async def get_club(club_id: ClubId, user: CurrentUser, session: DatabaseSession) -> ClubPublic:
    return await clubs.get_club(session, user.id, club_id)


@router.patch("/clubs/{clubId}")
async def update_club(
    club_id: ClubId,
    body: ClubUpdate,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> ClubPublic:
    return await clubs.update_club(session, resources.media_storage, user.id, club_id, body)


@router.put("/clubs/{clubId}/membership")
async def request_club_membership(
    club_id: ClubId, user: CurrentUser, session: DatabaseSession
) -> ClubPublic:
    return await club_members.request_membership(session, user.id, club_id)


@router.delete("/clubs/{clubId}/membership", status_code=204)
async def leave_club(
    club_id: ClubId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await club_members.leave_club(session, resources.media_storage, user.id, club_id)


@router.get("/clubs/{clubId}/members")
async def list_club_members(
    club_id: ClubId,
    page: PageQuery,
    user: CurrentUser,
    session: DatabaseSession,
    status: MemberStatus = MemberStatus.MEMBER,
) -> Page[ClubMemberPublic]:
    return await club_members.list_members(session, user.id, club_id, status, page)


@router.post("/clubs/{clubId}/members/{userId}/approve", status_code=204)
async def approve_club_member(
    club_id: ClubId, user_id: UserId, user: CurrentUser, session: DatabaseSession
) -> None:
    await club_members.approve_member(session, user.id, club_id, user_id)


@router.delete("/clubs/{clubId}/members/{userId}", status_code=204)
async def remove_club_member(
    club_id: ClubId, user_id: UserId, user: CurrentUser, session: DatabaseSession
) -> None:
    await club_members.remove_member(session, user.id, club_id, user_id)


@router.put("/clubs/{clubId}/admin", status_code=204)
async def transfer_club_admin(
    club_id: ClubId, body: ClubAdminTransfer, user: CurrentUser, session: DatabaseSession
) -> None:
    await club_members.transfer_admin(session, user.id, club_id, body.user_id)
