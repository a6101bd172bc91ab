"""A year of fuel fills for each sample bike, consistent with its other odometer records."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from itertools import cycle, pairwise

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_today
from app.models.bike import Bike
from app.models.fuel import FuelFill, FuelType
from app.resources import Resources
from app.schemas.common import CENT
from app.services.consumption import assign_intervals
from app.services.odometer import select_odometer_records
from dev.seed.garages import BIKES

HISTORY_DAYS = 365
# {model: (km between fills, km per litre of gasoline)}
USAGE_BY_MODEL = {
    "CB 300F Twister Flex": (290, 31),
    "PCX 160": (240, 43),
    "CG 160 FAN Flex": (480, 41),
    "XTZ 250 LANDER Flex": (320, 29),
}
CONSUMPTION_FACTORS = [1.0, 0.96, 1.05, 0.98, 1.03, 0.93, 1.02]
PRICES_BRL = {FuelType.GASOLINE: Decimal("6.29"), FuelType.ETHANOL: Decimal("4.39")}
ETHANOL_EFFICIENCY = 0.72


async def seed_data(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        for sample in BIKES:
            bike = (await session.exec(select(Bike).where(Bike.plate == sample.plate))).one()
            fills = _build_fills(bike, await _list_odometer_points(session, bike))
            assign_intervals(fills)
            session.add_all(fills)


async def _list_odometer_points(session: AsyncSession, bike: Bike) -> Sequence[tuple[int, date]]:
    records = select_odometer_records(bike.id)
    return (await session.exec(select(records.c.km, records.c.date).order_by(records.c.km))).all()


def _build_fills(bike: Bike, points: Sequence[tuple[int, date]]) -> list[FuelFill]:
    step_km, km_per_litre = USAGE_BY_MODEL[bike.model]
    start_date = get_today() - timedelta(days=HISTORY_DAYS)
    fill_kms = range(bike.current_km - 60, points[0][0], -step_km)
    fills = []
    for index, (km, factor) in enumerate(zip(fill_kms, cycle(CONSUMPTION_FACTORS))):
        uses_ethanol = "Flex" in bike.model and index % 6 == 2
        fuel_type = FuelType.ETHANOL if uses_ethanol else FuelType.GASOLINE
        efficiency = km_per_litre * factor * (ETHANOL_EFFICIENCY if uses_ethanol else 1)
        litres = Decimal(step_km / efficiency).quantize(CENT)
        fills.append(
            FuelFill(
                bike_id=bike.id,
                date=_interpolate_date(points, km),
                km=km,
                litres=litres,
                total_brl=(litres * PRICES_BRL[fuel_type]).quantize(CENT),
                fuel_type=fuel_type,
                is_full_tank=index % 9 != 4,
            )
        )
    return [fill for fill in reversed(fills) if fill.date >= start_date]


def _interpolate_date(points: Sequence[tuple[int, date]], km: int) -> date:
    (start_km, start_date), (end_km, end_date) = next(
        (start, end) for start, end in pairwise(points) if start[0] < km <= end[0]
    )
    return start_date + (end_date - start_date) * (km - start_km) // (end_km - start_km)
