"""Fuel consumption between full tanks."""

from collections.abc import Sequence
from decimal import Decimal

from app.models.fuel import FuelFill

# An interval above this limit contains a missed fill that the rider did not flag.
MAX_KM_PER_LITRE = 100


def assign_intervals(fills: Sequence[FuelFill]) -> None:
    """Set the interval fields of fills, which are all the fills of one bike, oldest first."""
    start_km: int | None = None
    fills_since_start: list[FuelFill] = []
    for fill in fills:
        fill.interval_km = fill.interval_litres = fill.interval_cost_brl = None
        fills_since_start.append(fill)
        if fill.follows_missed_fill:
            start_km = None
        if fill.is_full_tank:
            if start_km is not None:
                _close_interval(fills_since_start, fill.km - start_km)
            start_km, fills_since_start = fill.km, []


def _close_interval(fills: Sequence[FuelFill], distance_km: int) -> None:
    """Record the interval on the last of fills, which together replaced the fuel burned."""
    litres = sum((fill.litres for fill in fills), Decimal(0))
    if 0 < distance_km <= litres * MAX_KM_PER_LITRE:
        last_fill = fills[-1]
        last_fill.interval_km = distance_km
        last_fill.interval_litres = litres
        last_fill.interval_cost_brl = sum((fill.total_brl for fill in fills), Decimal(0))
