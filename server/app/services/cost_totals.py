"""The sums of a bike's records per calendar month."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, literal, select, union_all
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.bike import OdometerReading
from app.models.fuel import FuelFill
from app.models.maintenance import MaintenanceEntry

AMOUNT_NAMES = (
    "fuel_brl",
    "maintenance_brl",
    "interval_km",
    "interval_litres",
    "interval_cost_brl",
)


@dataclass(frozen=True)
class MonthTotals:
    month: str
    first_date: date
    last_date: date
    lowest_km: int
    highest_km: int
    fuel_brl: Decimal
    maintenance_brl: Decimal
    interval_km: int
    interval_litres: Decimal
    interval_cost_brl: Decimal


async def list_month_totals(
    session: AsyncSession, bike_id: UUID, start_date: date
) -> list[MonthTotals]:
    """Return the months since start_date that have a record, oldest first."""
    records = union_all(
        _select_records(
            FuelFill,
            fuel_brl=FuelFill.total_brl,
            interval_km=FuelFill.interval_km,
            interval_litres=FuelFill.interval_litres,
            interval_cost_brl=FuelFill.interval_cost_brl,
        ),
        _select_records(MaintenanceEntry, maintenance_brl=MaintenanceEntry.cost_brl),
        _select_records(OdometerReading),
    ).subquery()
    month = func.to_char(records.c.date, "YYYY-MM").label("month")
    statement: Any = (
        select(
            month,
            func.min(records.c.date).label("first_date"),
            func.max(records.c.date).label("last_date"),
            func.min(records.c.km).label("lowest_km"),
            func.max(records.c.km).label("highest_km"),
            *(func.coalesce(func.sum(records.c[name]), 0).label(name) for name in AMOUNT_NAMES),
        )
        .where(records.c.bike_id == bike_id, records.c.date >= start_date)
        .group_by(month)
        .order_by(month)
    )
    return [MonthTotals(**row) for row in (await session.exec(statement)).mappings()]


def _select_records(table: Any, **amounts: Any) -> Select[Any]:
    """Select every column of AMOUNT_NAMES from table, with 0 for those not in amounts."""
    amount_columns = (amounts.get(name, literal(0)).label(name) for name in AMOUNT_NAMES)
    return select(table.bike_id, table.date, table.km, *amount_columns)
