from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.schemas.common import Page
from app.schemas.reminder import DueDatePublic, DueDateSave, RidingPace
from app.services import due_dates, riding_paces

router = APIRouter(tags=["reminders"])

DueDateId = Annotated[UUID, Path(alias="dueDateId")]


@router.get("/riding-paces")
async def list_riding_paces(user: CurrentUser, session: DatabaseSession) -> Page[RidingPace]:
    return Page[RidingPace](items=await riding_paces.list_riding_paces(session, user.id))


@router.get("/due-dates")
async def list_due_dates(user: CurrentUser, session: DatabaseSession) -> Page[DueDatePublic]:
    return Page[DueDatePublic](items=await due_dates.list_due_dates(session, user.id))


@router.put("/due-dates")
async def save_due_date(
    body: DueDateSave, user: CurrentUser, session: DatabaseSession
) -> DueDatePublic:
    return await due_dates.save_due_date(session, user.id, body)


@router.delete("/due-dates/{dueDateId}", status_code=204)
async def delete_due_date(
    due_date_id: DueDateId, user: CurrentUser, session: DatabaseSession
) -> None:
    await due_dates.delete_due_date(session, user.id, due_date_id)
