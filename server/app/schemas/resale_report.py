import datetime as dt
from decimal import Decimal

from pydantic import Field

from app.models.maintenance import MaintenanceType
from app.schemas.common import Schema


class ResaleReportEntry(Schema):
    type: MaintenanceType
    additional_types: list[MaintenanceType]
    date: dt.date
    km: int
    cost_brl: Decimal | None
    workshop_name: str | None
    notes: str
    is_verified: bool


class OdometerPoint(Schema):
    date: dt.date
    km: int


class ResaleReport(Schema):
    entries: list[ResaleReportEntry] = Field(description="Every entry, newest first.")
    maintenance_cost_brl: Decimal
    odometer: list[OdometerPoint] = Field(description="The highest km of each month, oldest first.")
