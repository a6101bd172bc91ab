import datetime as dt
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from app.models.maintenance import MaintenanceType
from app.schemas.booking import BookingPublic
from app.schemas.common import Schema


class HistoryEntry(Schema):
    id: UUID
    bike_id: UUID
    type: MaintenanceType
    additional_types: list[MaintenanceType]
    km: int
    cost_brl: Decimal | None
    workshop_name: str | None
    is_verified: bool


class HistoryItem(Schema):
    """An entry, a booking, or a booking together with the entry that its completion wrote."""

    id: UUID
    date: dt.date
    entry: HistoryEntry | None
    booking: BookingPublic | None


class HistoryTotals(Schema):
    service_count: int
    cost_brl: Decimal
    year_cost_brl: Decimal = Field(description="The cost over the last 365 days.")
