import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import INSTANT, Record, build_enum_type
from app.models.maintenance import MAINTENANCE_TYPE_ARRAY, MaintenanceType


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    IN_PROGRESS = "in_progress"
    READY = "ready"
    COMPLETED = "completed"
    CANCELED = "canceled"
    NO_SHOW = "no_show"


class CancelCause(StrEnum):
    RIDER = "rider"
    PARTNER = "partner"
    UNANSWERED = "unanswered"
    PARTNER_UNAVAILABLE = "partner_unavailable"


CAPACITY_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED, BookingStatus.IN_PROGRESS)
OPEN_STATUSES = (*CAPACITY_STATUSES, BookingStatus.READY)


class Booking(Record, table=True):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("slot_start < slot_end", name="slot_order"),
        UniqueConstraint("partner_id", "code"),
        Index(None, "rider_id", "date", "created_at", "id"),
        Index(None, "partner_id", "date"),
        Index(None, "partner_id", "status", "slot_end"),
        Index(None, "slot_start", postgresql_where=text("status = 'requested'")),
    )

    # Null after the account, bike or service is deleted; the partner keeps the booking.
    rider_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    bike_id: UUID | None = Field(foreign_key="bikes.id", ondelete="SET NULL", index=True)
    service_id: UUID | None = Field(foreign_key="services.id", ondelete="SET NULL", index=True)
    partner_id: UUID = Field(foreign_key="partners.id", ondelete="CASCADE")
    # Six upper-case letters and digits. The app displays a hyphen after the third.
    code: str

    # Copied from the service when the booking is made.
    service_name: str
    price_brl: Decimal = Field(max_digits=12, decimal_places=2)
    duration_min: int
    maintenance_types: list[MaintenanceType] = Field(
        default_factory=list, sa_type=MAINTENANCE_TYPE_ARRAY
    )

    slot_start: dt.datetime = Field(sa_type=INSTANT)
    slot_end: dt.datetime = Field(sa_type=INSTANT)
    # The date of slot_start in the time zone of the partner.
    date: dt.date

    status: BookingStatus = Field(
        default=BookingStatus.REQUESTED, sa_type=build_enum_type(BookingStatus)
    )
    # [{"status", "at"}], oldest first.
    status_history: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    cancel_cause: CancelCause | None = Field(default=None, sa_type=build_enum_type(CancelCause))
    cancel_reason: str = ""
    final_price_brl: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    final_km: int | None = None


class Review(Record, table=True):
    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(None, "partner_id", "created_at", "id"),
    )

    booking_id: UUID = Field(foreign_key="bookings.id", ondelete="CASCADE", unique=True)
    partner_id: UUID = Field(foreign_key="partners.id", ondelete="CASCADE")
    # Null after the account is deleted; the partner keeps the stars.
    author_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    stars: int
    comment: str = ""
    is_hidden: bool = False


class TimeBlock(Record, table=True):
    """Time that staff withhold from booking."""

    __tablename__ = "time_blocks"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="time_order"),
        Index(None, "partner_id", "ends_at"),
    )

    partner_id: UUID = Field(foreign_key="partners.id", ondelete="CASCADE")
    # A walk-in holds one unit of this service and one bay. Null blocks every service.
    service_id: UUID | None = Field(
        default=None, foreign_key="services.id", ondelete="CASCADE", index=True
    )
    starts_at: dt.datetime = Field(sa_type=INSTANT)
    ends_at: dt.datetime = Field(sa_type=INSTANT)
    note: str = ""
