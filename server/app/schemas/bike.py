import datetime as dt
import re
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.clock import get_today
from app.models.bike import BodyStyle, Colour
from app.models.maintenance import MaintenanceType
from app.schemas.common import (
    OMITTED,
    Km,
    Money,
    Name,
    PastDate,
    RequestSchema,
    Schema,
    UpdateSchema,
)
from app.schemas.fipe import ZERO_KM_YEAR, FipeCode, FipeQuotePublic
from app.schemas.health_score import Health, Interval
from app.schemas.media import MediaIds, MediaPublic

EARLIEST_MODEL_YEAR = 1900


def normalize_plate(text: str) -> str:
    plate = re.sub(r"[\s.-]", "", text).upper()
    if not re.fullmatch(r"[A-Z]{3}[0-9][A-Z0-9][0-9]{2}", plate):
        raise ValueError("must be in the format ABC1234 or ABC1D23")
    return plate


def validate_model_year(year: int) -> int:
    latest_year = get_today().year + 1
    if year != ZERO_KM_YEAR and not EARLIEST_MODEL_YEAR <= year <= latest_year:
        raise ValueError(f"must be {EARLIEST_MODEL_YEAR} to {latest_year}, or {ZERO_KM_YEAR}")
    return year


def validate_interval_types(
    overrides: dict[MaintenanceType, Interval],
) -> dict[MaintenanceType, Interval]:
    if MaintenanceType.OTHER in overrides:
        raise ValueError("type 'other' has no interval")
    return overrides


Plate = Annotated[str, Field(max_length=16), AfterValidator(normalize_plate)]
ModelYear = Annotated[int, AfterValidator(validate_model_year)]
IntervalOverrides = Annotated[
    dict[MaintenanceType, Interval], AfterValidator(validate_interval_types)
]


class BikeCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    brand: Name
    model: Name
    year: ModelYear
    current_km: Km
    fipe_code: FipeCode | None = None
    plate: Plate | None = None
    colour: Colour | None = None
    body_style: BodyStyle = BodyStyle.STREET
    purchase_price: Money | None = None
    purchase_date: PastDate | None = None
    photo_ids: MediaIds = []


class BikeUpdate(UpdateSchema):
    brand: Name = OMITTED
    model: Name = OMITTED
    year: ModelYear = OMITTED
    fipe_code: FipeCode | None = OMITTED
    plate: Plate | None = OMITTED
    colour: Colour | None = OMITTED
    body_style: BodyStyle = OMITTED
    purchase_price: Money | None = OMITTED
    purchase_date: PastDate | None = OMITTED
    photo_ids: MediaIds = OMITTED
    interval_overrides: IntervalOverrides = OMITTED


class BikeSummary(Schema):
    """What other features show of a bike."""

    id: UUID
    brand: str
    model: str
    year: int
    plate: str | None
    colour: Colour | None
    body_style: BodyStyle
    current_km: int


class BikePublic(BikeSummary):
    fipe_code: str | None
    current_km_date: dt.date
    purchase_price: Decimal | None
    purchase_date: dt.date | None
    created_at: dt.datetime
    photos: list[MediaPublic]
    health_score: int
    health: Health
    fipe_quote: FipeQuotePublic | None
