import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from app.models.base import Record, build_enum_type


class FuelType(StrEnum):
    GASOLINE = "gasoline"
    ETHANOL = "ethanol"


class FuelFill(Record, table=True):
    __tablename__ = "fuel_fills"
    __table_args__ = (
        CheckConstraint("km BETWEEN 0 AND 999999", name="km_range"),
        CheckConstraint("litres > 0", name="litres_positive"),
        CheckConstraint("total_brl >= 0", name="total_not_negative"),
        Index(None, "bike_id", "date", "km", "created_at", "id"),
    )

    bike_id: UUID = Field(foreign_key="bikes.id", ondelete="CASCADE")
    date: dt.date
    km: int
    litres: Decimal = Field(max_digits=6, decimal_places=3)
    total_brl: Decimal = Field(max_digits=12, decimal_places=2)
    fuel_type: FuelType = Field(sa_type=build_enum_type(FuelType))
    is_full_tank: bool
    # True when the rider did not log a fill between the previous one and this one.
    follows_missed_fill: bool = False

    # The full-to-full interval that this fill ends, set by services.consumption.assign_intervals.
    interval_km: int | None = None
    interval_litres: Decimal | None = Field(default=None, max_digits=12, decimal_places=3)
    interval_cost_brl: Decimal | None = Field(default=None, max_digits=16, decimal_places=2)

    @property
    def km_per_litre(self) -> float | None:
        if not self.interval_km or not self.interval_litres:
            return None
        return float(self.interval_km / self.interval_litres)
