"""The consumption, spending and cost per km of a bike over the last 12 months."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import format_month, get_latest_local_date
from app.schemas.common import CENT
from app.schemas.costs import BikeCosts, CostComponent, MonthlySpending
from app.services.bike_access import get_own_bike
from app.services.cost_per_km import (
    compute_depreciation_component,
    compute_distance_km,
    compute_fuel_component,
    compute_maintenance_component,
)
from app.services.cost_totals import MonthTotals, list_month_totals
from app.services.fipe_quotes import get_history

MONTH_COUNT = 12


async def compute_costs(session: AsyncSession, owner_id: UUID, bike_id: UUID) -> BikeCosts:
    bike = await get_own_bike(session, owner_id, bike_id)
    month_starts = _list_month_starts(get_latest_local_date())
    totals = await list_month_totals(session, bike.id, month_starts[0])
    history = await get_history(session, bike.fipe_code, bike.year) if bike.fipe_code else None

    months = [_build_spending(format_month(start), totals) for start in month_starts]
    fuel = compute_fuel_component(totals)
    maintenance = compute_maintenance_component(totals)
    depreciation = compute_depreciation_component(totals, history)
    return BikeCosts(
        km_per_litre=_compute_km_per_litre(totals),
        distance_km=compute_distance_km(totals),
        spending_brl=sum((month.total_brl for month in months), Decimal(0)),
        months=months,
        fuel=fuel,
        maintenance=maintenance,
        depreciation=depreciation,
        per_km_brl=_sum_components([fuel, maintenance, depreciation]),
    )


def _list_month_starts(today: date) -> list[date]:
    month_starts = [today.replace(day=1)]
    while len(month_starts) < MONTH_COUNT:
        month_starts.insert(0, (month_starts[0] - timedelta(days=1)).replace(day=1))
    return month_starts


def _build_spending(month: str, totals: Sequence[MonthTotals]) -> MonthlySpending:
    match = next((candidate for candidate in totals if candidate.month == month), None)
    fuel_brl = (match.fuel_brl if match else Decimal(0)).quantize(CENT)
    maintenance_brl = (match.maintenance_brl if match else Decimal(0)).quantize(CENT)
    return MonthlySpending(
        month=month,
        fuel_brl=fuel_brl,
        maintenance_brl=maintenance_brl,
        total_brl=fuel_brl + maintenance_brl,
    )


def _compute_km_per_litre(totals: Sequence[MonthTotals]) -> float | None:
    litres = sum((month.interval_litres for month in totals), Decimal(0))
    return float(sum(month.interval_km for month in totals) / litres) if litres else None


def _sum_components(components: Sequence[CostComponent]) -> Decimal | None:
    amounts = [component.per_km_brl for component in components if component.per_km_brl is not None]
    return sum(amounts, Decimal(0)) if len(amounts) == len(components) else None
