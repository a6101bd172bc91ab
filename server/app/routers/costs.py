from fastapi import APIRouter

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.path_parameters import BikeId
from app.schemas.costs import BikeCosts
from app.services import costs

router = APIRouter(tags=["costs"])


@router.get("/bikes/{bikeId}/costs")
async def get_bike_costs(bike_id: BikeId, user: CurrentUser, session: DatabaseSession) -> BikeCosts:
    return await costs.compute_costs(session, user.id, bike_id)
