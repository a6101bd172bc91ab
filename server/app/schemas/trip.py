from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.polylines import decode_polyline
from app.schemas.common import RequestSchema, Schema
from app.schemas.place import PlaceInput, PlacePublic

POLYLINE_PRECISION = 5
MAX_POINT_COUNT = 1000
MAX_CHARACTERS_PER_POINT = 12


def _require_line(polyline: str) -> str:
    if len(decode_polyline(polyline, POLYLINE_PRECISION)) < 2:
        raise ValueError("must hold at least 2 points")
    return polyline


class TripRoute(Schema):
    distance_km: float = Field(ge=0, le=50_000)
    minutes: int = Field(ge=0, le=100_000)
    polyline: str = Field(description="An encoded polyline of precision 5.")
    has_toll: bool = False
    has_ferry: bool = False


class TripRouteInput(TripRoute, RequestSchema):
    polyline: Annotated[
        str,
        Field(max_length=MAX_POINT_COUNT * MAX_CHARACTERS_PER_POINT),
        AfterValidator(_require_line),
    ]


class RouteOptions(Schema):
    items: list[TripRoute] = Field(description="One to three; the recommended route is first.")
    is_car_routing: bool = Field(
        description="True when the trip exceeds the engine's distance limit for motorcycles."
    )


class TripCreate(RequestSchema):
    id: UUID | None = None
    origin: PlaceInput
    dest: PlaceInput
    chosen_route: TripRouteInput
    avoids_tolls: bool = False
    avoids_highways: bool = False


class TripPublic(Schema):
    id: UUID
    origin: PlacePublic
    dest: PlacePublic
    chosen_route: TripRoute
    avoids_tolls: bool
    avoids_highways: bool
    at: datetime
