from decimal import Decimal
from typing import Literal

from pydantic import Field

from app.schemas.common import Schema

MissingCostData = Literal["full_tanks", "distance", "maintenance_cost", "fipe_code", "fipe_history"]


class CostComponent(Schema):
    """Exactly one of the two fields is null."""

    per_km_brl: Decimal | None = None
    missing: MissingCostData | None = None


class MonthlySpending(Schema):
    month: str = Field(description="YYYY-MM.")
    fuel_brl: Decimal
    maintenance_brl: Decimal
    total_brl: Decimal


class BikeCosts(Schema):
    """Every figure covers the current month and the 11 before it."""

    km_per_litre: float | None
    distance_km: int
    spending_brl: Decimal
    months: list[MonthlySpending] = Field(description="Oldest first.")
    fuel: CostComponent
    maintenance: CostComponent
    depreciation: CostComponent
    per_km_brl: Decimal | None = Field(description="Null while any component is missing.")
