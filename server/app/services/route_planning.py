from datetime import timedelta
from uuid import UUID

from app.errors import DomainError
from app.gateways.routing import (
    RoadRoute,
    RouteRequest,
    RouteTooLongError,
    RoutingClient,
    RoutingUnavailableError,
)
from app.polylines import encode_polyline, simplify_line
from app.resources import Resources
from app.schemas.trip import MAX_POINT_COUNT, POLYLINE_PRECISION, RouteOptions, TripRoute
from app.services.throttling import Throttle, count_uses
from app.threads import run_in_cpu_thread

ROUTE_REQUESTS_PER_USER = Throttle("routes", 60, timedelta(minutes=15))


class SameEndpointsError(DomainError):
    code = "same_endpoints"
    status_code = 422


async def consume_rate_limit(resources: Resources, user_id: UUID) -> None:
    await count_uses(resources, {ROUTE_REQUESTS_PER_USER: str(user_id)})


async def plan_routes(client: RoutingClient | None, request: RouteRequest) -> RouteOptions:
    """Return motorcycle routes, or car routes when the trip exceeds the motorcycle limit."""
    if client is None:
        raise RoutingUnavailableError("VALHALLA_URL is not set.")
    try:
        routes, is_car_routing = await client.fetch_routes(request, "motorcycle"), False
    except RouteTooLongError:
        routes, is_car_routing = await client.fetch_routes(request, "auto"), True
    if routes[0].distance_km == 0:
        raise SameEndpointsError("from and to are the same point of the road network.")
    items = [await run_in_cpu_thread(_build_trip_route, route) for route in routes]
    return RouteOptions(items=items, is_car_routing=is_car_routing)


def _build_trip_route(route: RoadRoute) -> TripRoute:
    return TripRoute(
        distance_km=route.distance_km,
        minutes=max(1, round(route.seconds / 60)),
        polyline=encode_polyline(simplify_line(route.points, MAX_POINT_COUNT), POLYLINE_PRECISION),
        has_toll=route.has_toll,
        has_ferry=route.has_ferry,
    )
