"""The three components of a bike's cost per km."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from app.schemas.common import CENT
from app.schemas.costs import CostComponent
from app.schemas.fipe import FipeHistory
from app.services.cost_totals import MonthTotals

# Over a shorter span, one repair or one long ride would dominate the result.
MIN_DISTANCE_KM = 300
MIN_DAY_COUNT = 30
DAYS_PER_YEAR = 365


def compute_distance_km(months: Sequence[MonthTotals]) -> int:
    if not months:
        return 0
    return max(month.highest_km for month in months) - min(month.lowest_km for month in months)


def compute_fuel_component(months: Sequence[MonthTotals]) -> CostComponent:
    """Count only full-to-full intervals, so that a missed fill does not lower the result."""
    distance_km = sum(month.interval_km for month in months)
    if distance_km == 0:
        return CostComponent(missing="full_tanks")
    cost_brl = sum((month.interval_cost_brl for month in months), Decimal(0))
    return _build_component(cost_brl, distance_km)


def compute_maintenance_component(months: Sequence[MonthTotals]) -> CostComponent:
    cost_brl = sum((month.maintenance_brl for month in months), Decimal(0))
    if cost_brl == 0:
        return CostComponent(missing="maintenance_cost")
    if not _has_minimum_span(months):
        return CostComponent(missing="distance")
    return _build_component(cost_brl, compute_distance_km(months))


def compute_depreciation_component(
    months: Sequence[MonthTotals], history: FipeHistory | None
) -> CostComponent:
    """Prorate the projected yearly loss of FIPE value. Appreciation counts as no cost."""
    if history is None:
        return CostComponent(missing="fipe_code")
    if history.projection is None:
        return CostComponent(missing="fipe_history")
    if not _has_minimum_span(months):
        return CostComponent(missing="distance")
    yearly_loss_brl = max(history.items[-1].value_brl - history.projection.value_brl, Decimal(0))
    loss_brl = yearly_loss_brl * _count_days(months) / DAYS_PER_YEAR
    return _build_component(loss_brl, compute_distance_km(months))


def _has_minimum_span(months: Sequence[MonthTotals]) -> bool:
    return compute_distance_km(months) >= MIN_DISTANCE_KM and _count_days(months) >= MIN_DAY_COUNT


def _count_days(months: Sequence[MonthTotals]) -> int:
    return (months[-1].last_date - months[0].first_date).days


def _build_component(cost_brl: Decimal, distance_km: int) -> CostComponent:
    return CostComponent(per_km_brl=(cost_brl / distance_km).quantize(CENT, ROUND_HALF_UP))
