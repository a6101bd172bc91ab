import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Record, build_enum_type


class BodyStyle(StrEnum):
    STREET = "street"
    SCOOTER = "scooter"
    TRAIL = "trail"


class Colour(StrEnum):
    BLACK = "black"
    WHITE = "white"
    SILVER = "silver"
    GREY = "grey"
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"
    BROWN = "brown"


class Bike(Record, table=True):
    __tablename__ = "bikes"
    __table_args__ = (
        UniqueConstraint("owner_id", "mercosul_plate"),
        ForeignKeyConstraint(
            ["fipe_code", "year"], ["fipe_vehicles.fipe_code", "fipe_vehicles.year"]
        ),
        Index(None, "fipe_code", "year"),
    )

    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    fipe_code: str | None = None
    brand: str
    model: str
    year: int
    plate: str | None = None
    # The plate in Mercosul format, so that both formats of one plate compare equal.
    mercosul_plate: str | None = None
    colour: Colour | None = Field(default=None, sa_type=build_enum_type(Colour))
    body_style: BodyStyle = Field(sa_type=build_enum_type(BodyStyle))
    purchase_price: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    purchase_date: dt.date | None = None
    # {maintenance type: {"km", "months", "is_enabled"}}
    interval_overrides: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)

    # Derived from readings and entries by services.odometer.recompute_bike.
    current_km: int
    current_km_date: dt.date
    # {maintenance type: {"km", "date", "has_record"}}
    service_baselines: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)


class OdometerReading(Record, table=True):
    __tablename__ = "odometer_readings"
    __table_args__ = (
        CheckConstraint("km BETWEEN 0 AND 999999", name="km_range"),
        Index(None, "bike_id", "date", "km", "created_at", "id"),
    )

    bike_id: UUID = Field(foreign_key="bikes.id", ondelete="CASCADE")
    date: dt.date
    km: int
