import datetime as dt
from uuid import UUID

from app.models.maintenance import MaintenanceType
from app.schemas.common import RequestSchema, Schema
from app.schemas.media import MediaIds, MediaPublic


class DocumentsCreate(RequestSchema):
    media_ids: MediaIds


class Invoice(Schema):
    file: MediaPublic
    entry_id: UUID
    type: MaintenanceType
    date: dt.date
