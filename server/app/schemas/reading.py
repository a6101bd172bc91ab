import datetime as dt
from uuid import UUID

from pydantic import Field

from app.schemas.common import OMITTED, Km, PastDate, RequestSchema, Schema, UpdateSchema


class ReadingCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    date: PastDate
    km: Km


class ReadingUpdate(UpdateSchema):
    date: PastDate = OMITTED
    km: Km = OMITTED


class ReadingPublic(Schema):
    id: UUID
    bike_id: UUID
    date: dt.date
    km: int
    created_at: dt.datetime
