"""The recent km per day of each bike, from which the app estimates due dates."""

from uuid import UUID

from sqlalchemy import Integer, func, type_coerce, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.bike import Bike, OdometerReading
from app.models.fuel import FuelFill
from app.models.maintenance import MaintenanceEntry
from app.schemas.reminder import RidingPace

PREFERRED_SPAN_DAYS = 60
MIN_SPAN_DAYS = 7


async def list_riding_paces(session: AsyncSession, owner_id: UUID) -> list[RidingPace]:
    """Measure from the record nearest to PREFERRED_SPAN_DAYS before the bike's current km.

    A bike is omitted when it has not moved, or has no record at least MIN_SPAN_DAYS older.
    """
    bike_ids = select(Bike.id).where(Bike.owner_id == owner_id)
    records = union_all(
        *(
            select(col(table.bike_id), col(table.km), col(table.date)).where(
                col(table.bike_id).in_(bike_ids)
            )
            for table in (OdometerReading, MaintenanceEntry, FuelFill)
        )
    ).subquery()
    span_days = type_coerce(col(Bike.current_km_date) - records.c.date, Integer)
    statement = (
        select(col(Bike.id), col(Bike.current_km) - records.c.km, span_days)
        .join(records, records.c.bike_id == Bike.id)
        .where(span_days >= MIN_SPAN_DAYS)
        .distinct(col(Bike.id))
        .order_by(col(Bike.id), func.abs(span_days - PREFERRED_SPAN_DAYS), records.c.km.desc())
    )
    return [
        RidingPace(bike_id=bike_id, km_per_day=distance_km / day_count)
        for bike_id, distance_km, day_count in await session.exec(statement)
        if distance_km > 0
    ]
