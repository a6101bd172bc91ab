from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.models.maintenance import MaintenanceType
from app.pagination import PageQuery
from app.path_parameters import BikeId
from app.schemas.common import Page
from app.schemas.maintenance import (
    MaintenanceCreate,
    MaintenancePublic,
    MaintenanceTotals,
    MaintenanceUpdate,
)
from app.services import maintenance

router = APIRouter(tags=["maintenance"])

EntryId = Annotated[UUID, Path(alias="entryId")]
TypeFilter = Annotated[MaintenanceType | None, Query(alias="type")]


@router.get("/bikes/{bikeId}/maintenance")
async def list_entries(
    bike_id: BikeId,
    page: PageQuery,
    user: CurrentUser,
    session: DatabaseSession,
    maintenance_type: TypeFilter = None,
) -> Page[MaintenancePublic]:
    return await maintenance.list_entries(session, user.id, bike_id, maintenance_type, page)


@router.get("/bikes/{bikeId}/maintenance/totals")
async def get_maintenance_totals(
    bike_id: BikeId,
    user: CurrentUser,
    session: DatabaseSession,
    maintenance_type: TypeFilter = None,
) -> MaintenanceTotals:
    return await maintenance.compute_totals(session, user.id, bike_id, maintenance_type)


@router.post("/bikes/{bikeId}/maintenance", status_code=201)
async def create_entry(
    bike_id: BikeId, body: MaintenanceCreate, user: CurrentUser, session: DatabaseSession
) -> MaintenancePublic:
    return await maintenance.create_entry(session, user.id, bike_id, body)


@router.get("/maintenance/{entryId}")
async def get_entry(
    entry_id: EntryId, user: CurrentUser, session: DatabaseSession
) -> MaintenancePublic:
    return await maintenance.get_entry(session, user.id, entry_id)


@router.patch("/maintenance/{entryId}")
async def update_entry(
    entry_id: EntryId,
    body: MaintenanceUpdate,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> MaintenancePublic:
    return await maintenance.update_entry(session, resources.media_storage, user.id, entry_id, body)


@router.delete("/maintenance/{entryId}", status_code=204)
async def delete_entry(
    entry_id: EntryId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await maintenance.delete_entry(session, resources.media_storage, user.id, entry_id)
