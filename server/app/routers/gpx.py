from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.services import gpx

router = APIRouter(tags=["gpx"])


class GpxResponse(Response):
    media_type = "application/gpx+xml"


@router.get("/trips/{tripId}/gpx", response_class=GpxResponse)
async def export_trip_gpx(
    trip_id: Annotated[UUID, Path(alias="tripId")], user: CurrentUser, session: DatabaseSession
) -> GpxResponse:
    return GpxResponse(await gpx.export_trip(session, user.id, trip_id))


@router.get("/rides/{rideId}/gpx", response_class=GpxResponse)
async def export_ride_gpx(
    ride_id: Annotated[UUID, Path(alias="rideId")], user: CurrentUser, session: DatabaseSession
) -> GpxResponse:
    return GpxResponse(await gpx.export_ride(session, user.id, ride_id))
