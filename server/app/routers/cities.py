from fastapi import APIRouter

from app.dependencies import DatabaseSession
from app.schemas.city import CityPublic
from app.schemas.common import Page, SearchText
from app.services import cities

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def search_cities(session: DatabaseSession, query: SearchText = "") -> Page[CityPublic]:
    """Public, because sign-up asks for a city."""
    matches = await cities.search_cities(session, query)
    return Page[CityPublic](items=[CityPublic.model_validate(city) for city in matches])
