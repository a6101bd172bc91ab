import datetime as dt
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.models.booking import BookingStatus, CancelCause
from app.models.maintenance import MaintenanceType
from app.schemas.bike import BikeSummary
from app.schemas.common import MULTILINE, Km, Money, RequestSchema, Schema
from app.schemas.review import ReviewPublic

UtcOffsetMin = Annotated[int, Field(description="The UTC offset of the partner, in minutes.")]


class SlotDay(Schema):
    date: dt.date
    slots: list[dt.datetime]


class SlotCalendar(Schema):
    days: list[SlotDay]
    utc_offset_min: UtcOffsetMin
    cancel_cutoff_min: int = Field(description="A rider can cancel until this long before a slot.")


class BookingCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    bike_id: UUID
    service_id: UUID
    slot_start: AwareDatetime


class BookingStatusUpdate(RequestSchema):
    status: Literal["confirmed", "in_progress", "ready", "no_show"]


class BookingDecline(RequestSchema):
    reason: Annotated[str, Field(min_length=1, max_length=300), MULTILINE]


class BookingCompletion(RequestSchema):
    final_price_brl: Money
    km: Km
    writes_entry: bool = Field(
        default=True, description="False completes a booking whose km conflicts with an entry."
    )


class BookingStatusChange(Schema):
    status: BookingStatus
    at: dt.datetime


class BookingPartner(Schema):
    id: UUID
    name: str
    phone: str
    address: str
    lat: float
    lng: float


class BookingPublic(Schema):
    id: UUID
    code: str
    status: BookingStatus
    status_history: list[BookingStatusChange]
    cancel_cause: CancelCause | None
    cancel_reason: str

    rider_id: UUID | None
    rider_name: str | None
    bike_id: UUID | None
    bike: BikeSummary | None
    partner_id: UUID
    partner: BookingPartner

    service_id: UUID | None
    service_name: str
    price_brl: Decimal
    duration_min: int
    maintenance_types: list[MaintenanceType]

    date: dt.date
    slot_start: dt.datetime
    slot_end: dt.datetime
    utc_offset_min: UtcOffsetMin
    cancel_deadline: dt.datetime
    no_show_deadline: dt.datetime

    final_price_brl: Decimal | None
    final_km: int | None
    entry_id: UUID | None
    review: ReviewPublic | None
    is_staff_booking: bool = Field(description="True if the rider is staff of the partner.")
