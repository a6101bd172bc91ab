import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.maintenance import MaintenanceType
from app.schemas.common import (
    MULTILINE,
    OMITTED,
    Km,
    Money,
    Name,
    PastDate,
    RequestSchema,
    Schema,
    UpdateSchema,
)
from app.schemas.media import MediaIds, MediaPublic

Notes = Annotated[str, Field(max_length=2000), MULTILINE]
MaintenanceTypes = Annotated[list[MaintenanceType], Field(max_length=len(MaintenanceType))]


class MaintenanceCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    type: MaintenanceType
    date: PastDate
    km: Km
    additional_types: MaintenanceTypes = []
    cost_brl: Money | None = None
    workshop_name: Name | None = None
    notes: Notes = ""
    attachment_ids: MediaIds = []


class MaintenanceUpdate(UpdateSchema):
    type: MaintenanceType = OMITTED
    date: PastDate = OMITTED
    km: Km = OMITTED
    additional_types: MaintenanceTypes = OMITTED
    cost_brl: Money | None = OMITTED
    workshop_name: Name | None = OMITTED
    notes: Notes = OMITTED
    attachment_ids: MediaIds = OMITTED


class MaintenancePublic(Schema):
    id: UUID
    bike_id: UUID
    type: MaintenanceType
    additional_types: list[MaintenanceType]
    date: dt.date
    km: int
    cost_brl: Decimal | None
    workshop_name: str | None
    notes: str
    booking_id: UUID | None
    is_verified: bool
    created_at: dt.datetime
    updated_at: dt.datetime
    attachments: list[MediaPublic] = []


class MaintenanceTotals(Schema):
    entry_count: int
    cost_brl: Decimal
