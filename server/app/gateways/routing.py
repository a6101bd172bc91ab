"""Client of the route API of a Valhalla server."""

import asyncio
from dataclasses import dataclass
from typing import Literal

import httpx
from pydantic import BaseModel, Field

from app.errors import DomainError
from app.polylines import Point, decode_polyline
from app.settings import Settings
from app.threads import run_in_cpu_thread

Costing = Literal["motorcycle", "auto"]

TIMEOUT_SECONDS = 12
ALTERNATE_COUNT = 2
SHAPE_PRECISION = 6
DEFAULT_PREFERENCE = 0.5


class RoutingUnavailableError(DomainError):
    code = "routing_unavailable"
    status_code = 503


class RouteTooLongError(DomainError):
    code = "route_too_long"
    status_code = 422


class NoRouteError(DomainError):
    code = "no_route"
    status_code = 422


class NoRoadNearbyError(DomainError):
    code = "no_road_nearby"
    status_code = 422


# Any other error_code is a fault of the request or of the server, not of the rider's input.
ERRORS_BY_CODE: dict[int, type[DomainError]] = {
    154: RouteTooLongError,
    170: NoRouteError,
    171: NoRoadNearbyError,
    442: NoRouteError,
}


@dataclass(frozen=True)
class RouteRequest:
    origin: Point
    destination: Point
    avoids_tolls: bool = False
    avoids_highways: bool = False


@dataclass(frozen=True)
class RoadRoute:
    distance_km: float
    seconds: float
    has_toll: bool
    has_ferry: bool
    points: list[Point]


class ValhallaSummary(BaseModel):
    length: float = Field(ge=0, allow_inf_nan=False)
    time: float = Field(ge=0, allow_inf_nan=False)
    has_toll: bool = False
    has_ferry: bool = False


class ValhallaLeg(BaseModel):
    shape: str = Field(min_length=1)


class ValhallaTrip(BaseModel):
    summary: ValhallaSummary
    legs: list[ValhallaLeg] = Field(min_length=1)


class ValhallaAlternate(BaseModel):
    trip: ValhallaTrip


class ValhallaResponse(BaseModel):
    trip: ValhallaTrip
    alternates: list[ValhallaAlternate] = []


class ValhallaFailure(BaseModel):
    error_code: int


class RoutingClient:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._url = f"{(settings.valhalla_url or '').rstrip('/')}/route"

    async def fetch_routes(self, request: RouteRequest, costing: Costing) -> list[RoadRoute]:
        """Return one to three routes, the recommended one first."""
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self._http_client.post(
                    self._url, json=_build_body(request, costing), timeout=TIMEOUT_SECONDS
                )
            if response.status_code == httpx.codes.BAD_REQUEST:
                error_code = ValhallaFailure.model_validate_json(response.content).error_code
                error_class = ERRORS_BY_CODE.get(error_code, RoutingUnavailableError)
                raise error_class(f"Valhalla returned error_code={error_code}.")
            return await run_in_cpu_thread(_parse_routes, response.raise_for_status().content)
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            raise RoutingUnavailableError(
                f"The Valhalla request failed with {type(error).__name__}."
            ) from error


def _build_body(request: RouteRequest, costing: Costing) -> dict[str, object]:
    options = {
        "use_tolls": 0 if request.avoids_tolls else DEFAULT_PREFERENCE,
        "use_highways": 0 if request.avoids_highways else DEFAULT_PREFERENCE,
    }
    return {
        "locations": [
            {"lat": point.lat, "lon": point.lng} for point in (request.origin, request.destination)
        ],
        "costing": costing,
        "costing_options": {costing: options},
        "alternates": ALTERNATE_COUNT,
        "units": "kilometers",
        "directions_type": "none",
    }


def _parse_routes(content: bytes) -> list[RoadRoute]:
    body = ValhallaResponse.model_validate_json(content)
    trips = [body.trip, *(alternate.trip for alternate in body.alternates[:ALTERNATE_COUNT])]
    return [
        RoadRoute(
            distance_km=trip.summary.length,
            seconds=trip.summary.time,
            has_toll=trip.summary.has_toll,
            has_ferry=trip.summary.has_ferry,
            points=[
                point for leg in trip.legs for point in decode_polyline(leg.shape, SHAPE_PRECISION)
            ],
        )
        for trip in trips
    ]
