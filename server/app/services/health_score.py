"""The health score: a pure function of a bike's intervals, service baselines, km and the date."""

import math
from dataclasses import dataclass
from datetime import date
from fractions import Fraction

from dateutil.relativedelta import relativedelta

from app.models.bike import Bike, BodyStyle
from app.models.maintenance import MaintenanceType
from app.schemas.health_score import Health, HealthItem, HealthStatus, Interval

DEFAULT_INTERVALS = {
    MaintenanceType.OIL: Interval(km=3_000, months=6),
    MaintenanceType.CHAIN: Interval(km=1_000),
    MaintenanceType.BRAKES: Interval(km=10_000),
    MaintenanceType.TYRES: Interval(km=15_000),
    MaintenanceType.REVISION: Interval(months=12),
}
MAX_SCORE = 100
OVERDUE_PENALTY = 15
PENALTY_PER_STEP = 5
USAGE_PER_STEP = Fraction(1, 2)
DUE_SOON_USAGE = Fraction(4, 5)


@dataclass(frozen=True)
class Baseline:
    """The km and date from which an interval counts."""

    km: int
    date: date
    has_record: bool


def compute_health(bike: Bike, today: date) -> Health:
    items = [_compute_item(bike, maintenance_type, today) for maintenance_type in DEFAULT_INTERVALS]
    items.sort(key=lambda item: (item.status == "disabled", -item.usage))
    return Health(
        score=max(0, MAX_SCORE - sum(item.penalty for item in items)),
        is_provisional=any(not item.has_record and item.status != "disabled" for item in items),
        items=items,
    )


def compute_penalty(usage: Fraction) -> int:
    if usage <= 1:
        return 0
    return OVERDUE_PENALTY + PENALTY_PER_STEP * math.floor((usage - 1) / USAGE_PER_STEP)


def _compute_item(bike: Bike, maintenance_type: MaintenanceType, today: date) -> HealthItem:
    default_interval = _get_default_interval(bike, maintenance_type)
    override = bike.interval_overrides.get(maintenance_type)
    interval = Interval.model_validate(override) if override else default_interval
    baseline = _get_baseline(bike, maintenance_type)

    km_usage = time_usage = Fraction(0)
    due_km = due_date = None
    if interval.km is not None:
        due_km = baseline.km + interval.km
        km_usage = Fraction(bike.current_km - baseline.km, interval.km)
    if interval.months is not None:
        due_date = baseline.date + relativedelta(months=interval.months)
        time_usage = Fraction(max(0, (today - baseline.date).days), (due_date - baseline.date).days)
    usage = max(km_usage, time_usage)

    return HealthItem(
        type=maintenance_type,
        status=_get_status(usage) if interval.is_enabled else "disabled",
        interval=interval,
        default_interval=default_interval,
        has_record=baseline.has_record,
        last_km=baseline.km,
        last_date=baseline.date,
        usage=float(usage),
        limited_by="km" if due_km is not None and km_usage >= time_usage else "time",
        due_km=due_km,
        due_date=due_date,
        km_remaining=None if due_km is None else due_km - bike.current_km,
        days_remaining=None if due_date is None else (due_date - today).days,
        penalty=compute_penalty(usage) if interval.is_enabled else 0,
    )


def _get_default_interval(bike: Bike, maintenance_type: MaintenanceType) -> Interval:
    interval = DEFAULT_INTERVALS[maintenance_type]
    if maintenance_type is MaintenanceType.CHAIN and bike.body_style is BodyStyle.SCOOTER:
        return interval.model_copy(update={"is_enabled": False})
    return interval


def _get_baseline(bike: Bike, maintenance_type: MaintenanceType) -> Baseline:
    stored = bike.service_baselines[maintenance_type]
    return Baseline(stored["km"], date.fromisoformat(stored["date"]), stored["has_record"])


def _get_status(usage: Fraction) -> HealthStatus:
    if usage > 1:
        return "overdue"
    return "due_soon" if usage >= DUE_SOON_USAGE else "ok"
