from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.path_parameters import BikeId
from app.schemas.common import Page
from app.schemas.reading import ReadingCreate, ReadingPublic, ReadingUpdate
from app.services import readings

router = APIRouter(tags=["readings"])

ReadingId = Annotated[UUID, Path(alias="readingId")]


@router.get("/bikes/{bikeId}/readings")
async def list_readings(
    bike_id: BikeId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[ReadingPublic]:
    return await readings.list_readings(session, user.id, bike_id, page)


@router.post("/bikes/{bikeId}/readings", status_code=201)
async def create_reading(
    bike_id: BikeId, body: ReadingCreate, user: CurrentUser, session: DatabaseSession
) -> ReadingPublic:
    return await readings.create_reading(session, user.id, bike_id, body)


@router.patch("/readings/{readingId}")
async def update_reading(
    reading_id: ReadingId, body: ReadingUpdate, user: CurrentUser, session: DatabaseSession
) -> ReadingPublic:
    return await readings.update_reading(session, user.id, reading_id, body)


@router.delete("/readings/{readingId}", status_code=204)
async def delete_reading(
    reading_id: ReadingId, user: CurrentUser, session: DatabaseSession
) -> None:
    await readings.delete_reading(session, user.id, reading_id)
