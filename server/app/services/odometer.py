"""The values of a bike that derive from its readings, maintenance entries and fuel fills."""

from uuid import UUID

from sqlalchemy import Subquery, func, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.bike import Bike, OdometerReading
from app.models.fuel import FuelFill
from app.models.maintenance import MaintenanceEntry
from app.services.health_score import DEFAULT_INTERVALS


async def recompute_bike(session: AsyncSession, bike: Bike) -> None:
    """Update current_km and service_baselines. The caller holds the row lock of bike."""
    await _recompute_current_km(session, bike)
    await _recompute_service_baselines(session, bike)


def select_odometer_records(bike_id: UUID) -> Subquery:
    """Return the km and date of every reading, maintenance entry and fuel fill of the bike."""
    return union_all(
        *(
            select(col(table.km), col(table.date)).where(table.bike_id == bike_id)
            for table in (OdometerReading, MaintenanceEntry, FuelFill)
        )
    ).subquery()


async def _recompute_current_km(session: AsyncSession, bike: Bike) -> None:
    records = select_odometer_records(bike.id)
    statement = select(records.c.km, records.c.date).order_by(
        records.c.km.desc(), records.c.date.desc()
    )
    bike.current_km, bike.current_km_date = (await session.exec(statement.limit(1))).one()


async def _recompute_service_baselines(session: AsyncSession, bike: Bike) -> None:
    first_reading_statement = (
        select(OdometerReading)
        .where(OdometerReading.bike_id == bike.id)
        .order_by(col(OdometerReading.date), col(OdometerReading.km))
        .limit(1)
    )
    first_reading = (await session.exec(first_reading_statement)).one()
    baselines = {
        maintenance_type.value: {
            "km": first_reading.km,
            "date": first_reading.date.isoformat(),
            "has_record": False,
        }
        for maintenance_type in DEFAULT_INTERVALS
    }

    entry_type = func.unnest(
        func.array_append(MaintenanceEntry.additional_types, MaintenanceEntry.type)
    ).label("entry_type")
    latest_entry_statement = (
        select(entry_type, col(MaintenanceEntry.km), col(MaintenanceEntry.date))
        .where(MaintenanceEntry.bike_id == bike.id)
        .distinct(entry_type)
        .order_by(entry_type, col(MaintenanceEntry.date).desc(), col(MaintenanceEntry.km).desc())
    )
    for maintenance_type, km, date in await session.exec(latest_entry_statement):
        if maintenance_type in baselines:
            baselines[maintenance_type] = {"km": km, "date": date.isoformat(), "has_record": True}
    bike.service_baselines = baselines
