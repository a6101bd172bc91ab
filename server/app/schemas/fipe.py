from decimal import Decimal
from typing import Annotated

from pydantic import Field

from app.schemas.common import Schema

FIPE_CODE_PATTERN = r"^[0-9]{6}-[0-9]$"
ZERO_KM_YEAR = 32000

FipeCode = Annotated[str, Field(pattern=FIPE_CODE_PATTERN)]


class FipeOption(Schema):
    id: str
    name: str


class FipeYearOption(Schema):
    id: str
    year: int = Field(description="32000 means zero km.")
    fuel: str


class FipeQuotePublic(Schema):
    fipe_code: str
    year: int
    reference_month: str
    value_brl: Decimal


class FipeVehiclePublic(Schema):
    fipe_code: str
    year: int
    brand: str
    model: str
    quote: FipeQuotePublic


class Projection(Schema):
    monthly_rate: float
    yearly_rate: float
    value_brl: Decimal = Field(description="The value 12 months after the latest quote.")


class FipeHistory(Schema):
    items: list[FipeQuotePublic] = Field(description="The latest 12 quotes, oldest first.")
    projection: Projection | None = Field(description="Null with fewer than 3 quotes.")
    is_backfill_pending: bool
