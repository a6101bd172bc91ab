from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.pagination import PageQuery
from app.schemas.checkin import CheckinCreate, CheckinPublic, CheckinUpdate
from app.schemas.common import Page
from app.services import checkins

router = APIRouter(tags=["checkins"])

CheckinId = Annotated[UUID, Path(alias="checkinId")]


@router.get("/checkins")
async def list_checkins(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[CheckinPublic]:
    return await checkins.list_checkins(session, user.id, page)


@router.post("/checkins", status_code=201)
async def create_checkin(
    body: CheckinCreate, user: DetachedUser, resources: AppResources
) -> CheckinPublic:
    return await checkins.create_checkin(resources, user.id, body)


@router.get("/checkins/{checkinId}")
async def get_checkin(
    checkin_id: CheckinId, user: CurrentUser, session: DatabaseSession
) -> CheckinPublic:
    return await checkins.get_checkin(session, user.id, checkin_id)


@router.patch("/checkins/{checkinId}")
async def update_checkin(
    checkin_id: CheckinId, body: CheckinUpdate, user: DetachedUser, resources: AppResources
) -> CheckinPublic:
    return await checkins.update_checkin(resources, user.id, checkin_id, body)


@router.delete("/checkins/{checkinId}", status_code=204)
async def delete_checkin(
    checkin_id: CheckinId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await checkins.delete_checkin(session, resources.media_storage, user.id, checkin_id)
