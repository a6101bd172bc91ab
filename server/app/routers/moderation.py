from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser, OperatorUser
from app.dependencies import AppResources, DatabaseSession
from app.pagination import PageQuery
from app.routers.clubs import UserId
from app.schemas.club import RiderSummary
from app.schemas.common import Page
from app.schemas.moderation import ReportCreate, ReportDecision, ReportPublic
from app.services import blocks, reports

router = APIRouter(tags=["moderation"])

ReportId = Annotated[UUID, Path(alias="reportId")]


@router.get("/me/blocks")
async def list_blocked_users(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[RiderSummary]:
    return await blocks.list_blocked_users(session, user.id, page)


@router.put("/me/blocks/{userId}", status_code=204)
async def block_user(user_id: UserId, user: CurrentUser, session: DatabaseSession) -> None:
    await blocks.block_user(session, user.id, user_id)


@router.delete("/me/blocks/{userId}", status_code=204)
async def unblock_user(user_id: UserId, user: CurrentUser, session: DatabaseSession) -> None:
    await blocks.unblock_user(session, user.id, user_id)


@router.post("/reports", status_code=204)
async def create_report(body: ReportCreate, user: CurrentUser, session: DatabaseSession) -> None:
    await reports.create_report(session, user.id, body)


@router.get("/operator/reports")
async def list_open_reports(
    page: PageQuery, operator: OperatorUser, session: DatabaseSession
) -> Page[ReportPublic]:
    return await reports.list_open_reports(session, page)


@router.post("/operator/reports/{reportId}/decision", status_code=204)
async def decide_report(
    report_id: ReportId,
    body: ReportDecision,
    operator: OperatorUser,
    session: DatabaseSession,
    resources: AppResources,
) -> None:
    storage = resources.media_storage
    await reports.decide_report(session, storage, operator.id, report_id, body.action)
