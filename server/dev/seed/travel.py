"""Saved trips and check-ins of the sample riders."""

from datetime import timedelta
from uuid import UUID

import httpx
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.gateways.routing import RouteRequest, RoutingClient
from app.models.trip import Trip
from app.polylines import Point
from app.resources import Resources
from app.schemas.checkin import CheckinCreate
from app.schemas.place import PlaceInput
from app.schemas.trip import TripCreate, TripRouteInput
from app.services.checkins import create_checkin
from app.services.cities import get_city
from app.services.media import store_upload
from app.services.route_planning import plan_routes
from app.services.trips import create_trip
from dev.fakes import valhalla
from dev.seed.landscapes import draw_landscape
from dev.seed.users import PORTO_ALEGRE, SAO_PAULO, get_user_id

BOM_JARDIM_DA_SERRA = 4202503
CAMPOS_DO_JORDAO = 3509700
CUNHA = 3513603
GRAMADO = 4309100
MORUNGABA = 3532009
SANTOS = 3548500
UBATUBA = 3555406

# (login, age in days, origin, destination)
TRIPS = [
    ("piloto", 9, SAO_PAULO, CAMPOS_DO_JORDAO),
    ("piloto", 37, SAO_PAULO, UBATUBA),
    ("piloto", 72, SAO_PAULO, SANTOS),
    ("viagens", 5, PORTO_ALEGRE, BOM_JARDIM_DA_SERRA),
    ("viagens", 48, PORTO_ALEGRE, GRAMADO),
]
# (login, age in days, city, caption)
CHECKINS = [
    ("piloto", 9, CAMPOS_DO_JORDAO, "Fim de tarde na serra. Valeu cada curva."),
    ("piloto", 23, MORUNGABA, "Bate e volta de domingo com a turma."),
    ("piloto", 36, CUNHA, "Voltando com a lua no retrovisor."),
    ("piloto", 37, UBATUBA, "Descemos a serra antes do sol nascer."),
    ("piloto", 72, SANTOS, ""),
    ("viagens", 5, BOM_JARDIM_DA_SERRA, "Serra do Rio do Rastro sem neblina!"),
    ("viagens", 48, GRAMADO, "Parada para o café."),
]


async def seed_data(resources: Resources) -> None:
    # Sample data never depends on a configured routing server.
    async with httpx.AsyncClient(transport=httpx.MockTransport(valhalla.handle_request)) as client:
        settings = resources.settings.model_copy(update={"valhalla_url": "http://valhalla.fake"})
        await _seed_trips(resources, RoutingClient(client, settings))
    for index, (login, age_in_days, city_code, caption) in enumerate(CHECKINS):
        async with resources.database.open_reader() as session:
            user_id = await get_user_id(session, login)
        photo = await store_upload(resources, user_id, draw_landscape(index), "check-in.jpg")
        at = get_now() - timedelta(days=age_in_days)
        request = CheckinCreate(city_code=city_code, photo_id=photo.id, caption=caption, at=at)
        await create_checkin(resources, user_id, request)


async def _seed_trips(resources: Resources, routing: RoutingClient) -> None:
    async with resources.database.open_transaction() as session:
        for login, age_in_days, origin_code, dest_code in TRIPS:
            user_id = await get_user_id(session, login)
            trip_id = await _create_trip(session, routing, user_id, origin_code, dest_code)
            trip = await session.get_one(Trip, trip_id)
            trip.created_at -= timedelta(days=age_in_days)


async def _create_trip(
    session: AsyncSession, routing: RoutingClient, user_id: UUID, origin_code: int, dest_code: int
) -> UUID:
    origin, dest = await get_city(session, origin_code), await get_city(session, dest_code)
    request = RouteRequest(Point(origin.lat, origin.lng), Point(dest.lat, dest.lng))
    route = TripRouteInput(**(await plan_routes(routing, request)).items[0].model_dump())
    trip = TripCreate(
        origin=PlaceInput(city_code=origin_code),
        dest=PlaceInput(city_code=dest_code),
        chosen_route=route,
    )
    return (await create_trip(session, user_id, trip)).id
