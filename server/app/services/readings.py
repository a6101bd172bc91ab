from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.models.bike import OdometerReading
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.reading import ReadingCreate, ReadingPublic, ReadingUpdate
from app.services.bike_access import find_retried_record, get_own_bike, get_own_record
from app.services.odometer import recompute_bike

NEWEST_FIRST = Keyset(
    OdometerReading.date, OdometerReading.km, OdometerReading.created_at, OdometerReading.id
)


class LastReadingError(DomainError):
    code = "last_reading"
    status_code = 409


async def list_readings(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, page_request: PageRequest
) -> Page[ReadingPublic]:
    await get_own_bike(session, owner_id, bike_id)
    statement = select(OdometerReading).where(OdometerReading.bike_id == bike_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    items = [ReadingPublic.model_validate(reading) for reading in page.rows]
    return Page[ReadingPublic](items=items, next_cursor=page.next_cursor)


async def create_reading(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, request: ReadingCreate
) -> ReadingPublic:
    bike = await get_own_bike(session, owner_id, bike_id, for_update=True)
    reading = await find_retried_record(session, OdometerReading, bike, request.id)
    if reading is None:
        reading = OdometerReading(
            id=request.id or uuid4(), bike_id=bike.id, date=request.date, km=request.km
        )
        session.add(reading)
        await recompute_bike(session, bike)
    return ReadingPublic.model_validate(reading)


async def update_reading(
    session: AsyncSession, owner_id: UUID, reading_id: UUID, request: ReadingUpdate
) -> ReadingPublic:
    bike, reading = await get_own_record(
        session, owner_id, OdometerReading, reading_id, for_update=True
    )
    reading.sqlmodel_update(request.get_changes())
    await recompute_bike(session, bike)
    return ReadingPublic.model_validate(reading)


async def delete_reading(session: AsyncSession, owner_id: UUID, reading_id: UUID) -> None:
    bike, reading = await get_own_record(
        session, owner_id, OdometerReading, reading_id, for_update=True
    )
    other_readings = select(OdometerReading.id).where(
        OdometerReading.bike_id == bike.id, OdometerReading.id != reading.id
    )
    if (await session.exec(other_readings.limit(1))).first() is None:
        raise LastReadingError(f"reading id={reading_id} is the only reading of its bike.")
    await session.delete(reading)
    await recompute_bike(session, bike)
