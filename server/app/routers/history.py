from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.common import Page
from app.schemas.history import HistoryItem, HistoryTotals
from app.services import history

router = APIRouter(tags=["history"])

BikeFilter = Annotated[UUID | None, Query(alias="bikeId")]


@router.get("/history")
async def list_history(
    page: PageQuery, user: CurrentUser, session: DatabaseSession, bike_id: BikeFilter = None
) -> Page[HistoryItem]:
    return await history.list_history(session, user.id, bike_id, page)


@router.get("/history/totals")
async def get_history_totals(
    user: CurrentUser, session: DatabaseSession, bike_id: BikeFilter = None
) -> HistoryTotals:
    return await history.compute_totals(session, user.id, bike_id)
