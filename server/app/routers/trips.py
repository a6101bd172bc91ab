from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.errors import InvalidRequestError
from app.gateways.routing import RouteRequest
from app.pagination import PageQuery
from app.polylines import Point
from app.schemas.common import Page
from app.schemas.trip import RouteOptions, TripCreate, TripPublic
from app.services import route_planning, trips

router = APIRouter(tags=["trips"])

TripId = Annotated[UUID, Path(alias="tripId")]


@router.get("/routes")
async def plan_routes(
    user: DetachedUser,
    resources: AppResources,
    origin: Annotated[str, Query(alias="from", max_length=60, description="lat,lng")],
    destination: Annotated[str, Query(alias="to", max_length=60, description="lat,lng")],
    avoids_tolls: Annotated[bool, Query(alias="avoidsTolls")] = False,
    avoids_highways: Annotated[bool, Query(alias="avoidsHighways")] = False,
) -> RouteOptions:
    request = RouteRequest(
        _parse_point("from", origin), _parse_point("to", destination), avoids_tolls, avoids_highways
    )
    await route_planning.consume_rate_limit(resources, user.id)
    return await route_planning.plan_routes(resources.gateways.routing, request)


@router.get("/trips")
async def list_trips(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[TripPublic]:
    return await trips.list_trips(session, user.id, page)


@router.post("/trips", status_code=201)
async def create_trip(body: TripCreate, user: CurrentUser, session: DatabaseSession) -> TripPublic:
    return await trips.create_trip(session, user.id, body)


@router.delete("/trips/{tripId}", status_code=204)
async def delete_trip(trip_id: TripId, user: CurrentUser, session: DatabaseSession) -> None:
    await trips.delete_trip(session, user.id, trip_id)


def _parse_point(parameter_name: str, text: str) -> Point:
    with suppress(ValueError):
        lat, lng = map(float, text.split(","))
        if abs(lat) <= 90 and abs(lng) <= 180:
            return Point(lat, lng)
    raise InvalidRequestError(
        f"{parameter_name} must be lat,lng in degrees.", fields=[parameter_name]
    )
