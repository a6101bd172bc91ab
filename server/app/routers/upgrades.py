from fastapi import APIRouter

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.path_parameters import BikeId
from app.schemas.upgrade import UpgradeIdeas, UpgradeRequest
from app.services import upgrades

router = APIRouter(tags=["upgrades"])


@router.get("/bikes/{bikeId}/upgrade-ideas")
async def get_upgrade_ideas(
    bike_id: BikeId, user: CurrentUser, session: DatabaseSession
) -> UpgradeIdeas:
    return await upgrades.get_ideas(session, user.id, bike_id)


@router.post("/bikes/{bikeId}/upgrade-ideas")
async def generate_upgrade_ideas(
    bike_id: BikeId, body: UpgradeRequest, user: DetachedUser, resources: AppResources
) -> UpgradeIdeas:
    return await upgrades.generate_ideas(resources, user.id, bike_id, body)
