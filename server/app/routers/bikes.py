from fastapi import APIRouter, BackgroundTasks

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.path_parameters import BikeId
from app.schemas.bike import BikeCreate, BikePublic, BikeUpdate
from app.schemas.common import Page
from app.services import bikes
from app.services.fipe_refresh import backfill_vehicle

router = APIRouter(tags=["bikes"])


@router.get("/bikes")
async def list_bikes(user: CurrentUser, session: DatabaseSession) -> Page[BikePublic]:
    return Page[BikePublic](items=await bikes.list_bikes(session, user.id))


@router.post("/bikes", status_code=201)
async def create_bike(
    body: BikeCreate,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    tasks: BackgroundTasks,
) -> BikePublic:
    bike = await bikes.create_bike(session, user.id, body)
    if bike.fipe_code:
        tasks.add_task(backfill_vehicle, resources, bike.fipe_code, bike.year)
    return bike


@router.get("/bikes/{bikeId}")
async def get_bike(bike_id: BikeId, user: CurrentUser, session: DatabaseSession) -> BikePublic:
    return await bikes.get_bike(session, user.id, bike_id)


@router.patch("/bikes/{bikeId}")
async def update_bike(
    bike_id: BikeId,
    body: BikeUpdate,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    tasks: BackgroundTasks,
) -> BikePublic:
    bike = await bikes.update_bike(session, resources.media_storage, user.id, bike_id, body)
    if bike.fipe_code:
        tasks.add_task(backfill_vehicle, resources, bike.fipe_code, bike.year)
    return bike


@router.delete("/bikes/{bikeId}", status_code=204)
async def delete_bike(
    bike_id: BikeId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await bikes.delete_bike(session, resources.media_storage, user.id, bike_id)
