from fastapi import APIRouter

from app.auth import CurrentUser, OperatorUser
from app.dependencies import AppResources, DatabaseSession
from app.pagination import PageQuery
from app.routers.clubs import ClubId
from app.schemas.club import ClubCreate, ClubPublic, ClubRejection, ClubRequestPublic
from app.schemas.common import Page
from app.services import club_requests

router = APIRouter(tags=["clubs"])


@router.get("/me/club-request")
async def get_own_club_request(user: CurrentUser, session: DatabaseSession) -> ClubPublic | None:
    """Return the pending or rejected request, or null."""
    return await club_requests.find_own_request(session, user.id)


@router.post("/me/club-request", status_code=201)
async def request_club(
    body: ClubCreate, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ClubPublic:
    return await club_requests.request_club(session, resources.media_storage, user.id, body)


@router.delete("/me/club-request", status_code=204)
async def delete_own_club_request(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await club_requests.delete_own_request(session, resources.media_storage, user.id)


@router.get("/operator/club-requests")
async def list_club_requests(
    page: PageQuery, operator: OperatorUser, session: DatabaseSession
) -> Page[ClubRequestPublic]:
    return await club_requests.list_pending_requests(session, operator.id, page)


@router.post("/operator/club-requests/{clubId}/approve", status_code=204)
async def approve_club_request(
    club_id: ClubId, operator: OperatorUser, session: DatabaseSession
) -> None:
    await club_requests.approve_request(session, operator.id, club_id)


@router.post("/operator/club-requests/{clubId}/reject", status_code=204)
async def reject_club_request(
    club_id: ClubId, body: ClubRejection, operator: OperatorUser, session: DatabaseSession
) -> None:
    await club_requests.reject_request(session, operator.id, club_id, body.reason)
