from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.path_parameters import BikeId
from app.schemas.common import Page
from app.schemas.fuel import FuelFillCreate, FuelFillPublic, FuelFillUpdate
from app.services import fuel

router = APIRouter(tags=["fuel"])

FillId = Annotated[UUID, Path(alias="fillId")]


@router.get("/bikes/{bikeId}/fills")
async def list_fills(
    bike_id: BikeId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[FuelFillPublic]:
    return await fuel.list_fills(session, user.id, bike_id, page)


@router.post("/bikes/{bikeId}/fills", status_code=201)
async def create_fill(
    bike_id: BikeId, body: FuelFillCreate, user: CurrentUser, session: DatabaseSession
) -> FuelFillPublic:
    return await fuel.create_fill(session, user.id, bike_id, body)


@router.patch("/fills/{fillId}")
async def update_fill(
    fill_id: FillId, body: FuelFillUpdate, user: CurrentUser, session: DatabaseSession
) -> FuelFillPublic:
    return await fuel.update_fill(session, user.id, fill_id, body)


@router.delete("/fills/{fillId}", status_code=204)
async def delete_fill(fill_id: FillId, user: CurrentUser, session: DatabaseSession) -> None:
    await fuel.delete_fill(session, user.id, fill_id)
