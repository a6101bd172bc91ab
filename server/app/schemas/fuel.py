import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.models.fuel import FuelType
from app.schemas.common import OMITTED, Km, Money, PastDate, RequestSchema, Schema, UpdateSchema

MILLILITRE = Decimal("0.001")

Litres = Annotated[
    Decimal,
    Field(gt=0, le=100, decimal_places=3),
    AfterValidator(lambda value: value.quantize(MILLILITRE)),
]


class FuelFillCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    date: PastDate
    km: Km
    litres: Litres
    total_brl: Money
    fuel_type: FuelType
    is_full_tank: bool
    follows_missed_fill: bool = False


class FuelFillUpdate(UpdateSchema):
    date: PastDate = OMITTED
    km: Km = OMITTED
    litres: Litres = OMITTED
    total_brl: Money = OMITTED
    fuel_type: FuelType = OMITTED
    is_full_tank: bool = OMITTED
    follows_missed_fill: bool = OMITTED


class FuelFillPublic(Schema):
    id: UUID
    bike_id: UUID
    date: dt.date
    km: int
    litres: Decimal
    total_brl: Decimal
    fuel_type: FuelType
    is_full_tank: bool
    follows_missed_fill: bool
    km_per_litre: float | None = Field(description="Null unless this fill ends an interval.")
    created_at: dt.datetime
