import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, false
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from app.clock import get_now
from app.models.base import INSTANT, Record, build_enum_type


class MaintenanceType(StrEnum):
    OIL = "oil"
    TYRES = "tyres"
    BRAKES = "brakes"
    CHAIN = "chain"
    REVISION = "revision"
    OTHER = "other"


MAINTENANCE_TYPE_ARRAY: Any = ARRAY(build_enum_type(MaintenanceType))


class MaintenanceEntry(Record, table=True):
    __tablename__ = "maintenance_entries"
    __table_args__ = (
        CheckConstraint("km BETWEEN 0 AND 999999", name="km_range"),
        CheckConstraint("cost_brl >= 0", name="cost_not_negative"),
        Index(None, "bike_id", "date", "km", "created_at", "id"),
    )

    bike_id: UUID = Field(foreign_key="bikes.id", ondelete="CASCADE")
    type: MaintenanceType = Field(sa_type=build_enum_type(MaintenanceType))
    additional_types: list[MaintenanceType] = Field(
        default_factory=list, sa_type=MAINTENANCE_TYPE_ARRAY
    )
    date: dt.date
    km: int
    cost_brl: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    # Null when the rider did the work.
    workshop_name: str | None = None
    notes: str = ""
    # The booking whose completion wrote this entry.
    booking_id: UUID | None = Field(
        default=None, foreign_key="bookings.id", ondelete="SET NULL", unique=True
    )
    # True while the types, date and km are the ones that the workshop recorded.
    is_verified: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    updated_at: dt.datetime = Field(default_factory=get_now, sa_type=INSTANT)
