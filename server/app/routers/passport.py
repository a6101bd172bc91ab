from fastapi import APIRouter

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.common import Page
from app.schemas.passport import PassportPublic, PassportUpdate, PointEventPublic
from app.services import passports, points

router = APIRouter(prefix="/passport", tags=["passport"])


@router.get("")
async def get_passport(user: CurrentUser, session: DatabaseSession) -> PassportPublic:
    return await passports.get_passport(session, user.id)


@router.patch("")
async def update_passport(
    body: PassportUpdate, user: CurrentUser, session: DatabaseSession
) -> PassportPublic:
    return await passports.choose_badge(session, user.id, body.badge_club_id)


@router.get("/points")
async def list_point_events(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[PointEventPublic]:
    return await points.list_point_events(session, user.id, page)
