import datetime as dt
from typing import Literal, Self

from pydantic import Field, model_validator

from app.models.maintenance import MaintenanceType
from app.schemas.common import RequestSchema, Schema

HealthStatus = Literal["ok", "due_soon", "overdue", "disabled"]


class Interval(RequestSchema):
    km: int | None = Field(default=None, ge=100, le=200_000)
    months: int | None = Field(default=None, ge=1, le=120)
    is_enabled: bool = True

    @model_validator(mode="after")
    def require_limit(self) -> Self:
        if self.km is None and self.months is None:
            raise ValueError("km or months is required")
        return self


class HealthItem(Schema):
    type: MaintenanceType
    status: HealthStatus
    interval: Interval
    default_interval: Interval
    has_record: bool = Field(description="False when the count starts at the first reading.")
    last_km: int
    last_date: dt.date
    usage: float = Field(description="The used fraction of the interval; overdue above 1.")
    limited_by: Literal["km", "time"]
    due_km: int | None
    due_date: dt.date | None
    km_remaining: int | None
    days_remaining: int | None
    penalty: int


class Health(Schema):
    score: int
    is_provisional: bool
    items: list[HealthItem] = Field(description="Most urgent first; disabled items last.")
