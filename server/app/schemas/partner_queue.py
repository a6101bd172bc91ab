import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.booking import BookingPublic, UtcOffsetMin
from app.schemas.common import SINGLE_LINE, RequestSchema, Schema


class QueueDayCount(Schema):
    date: dt.date
    booking_count: int


class QueueSummary(Schema):
    partner_id: UUID
    partner_name: str
    rating_avg: float | None
    rating_count: int
    request_count: int
    today: dt.date
    utc_offset_min: UtcOffsetMin
    days: list[QueueDayCount] = Field(description="The last week and every bookable date.")


class TimeBlockCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    service_id: UUID | None = Field(default=None, description="Null blocks every service.")
    date: dt.date
    start_time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    duration_min: Annotated[int, Field(ge=5, le=24 * 60)]
    note: Annotated[str, Field(max_length=80), SINGLE_LINE] = ""


class TimeBlockPublic(Schema):
    id: UUID
    service_id: UUID | None
    service_name: str | None
    starts_at: dt.datetime
    ends_at: dt.datetime
    utc_offset_min: UtcOffsetMin
    note: str


class QueueDay(Schema):
    bookings: list[BookingPublic]
    blocks: list[TimeBlockPublic]
