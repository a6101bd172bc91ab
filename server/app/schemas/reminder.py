import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.due_date import DueDateKind
from app.schemas.common import RequestSchema, Schema


class DueDateSave(RequestSchema):
    id: UUID | None = Field(default=None, description="Used only when the record is new.")
    kind: DueDateKind
    bike_id: UUID | None = Field(default=None, description="Null for kind=cnh only.")
    date: dt.date = Field(ge=dt.date(2000, 1, 1), le=dt.date(2099, 12, 31))

    @model_validator(mode="after")
    def check_bike_matches_kind(self) -> Self:
        if (self.kind is DueDateKind.CNH) != (self.bike_id is None):
            raise ValueError("bikeId must be null for kind=cnh, and set for any other kind")
        return self


class DueDatePublic(Schema):
    id: UUID
    kind: DueDateKind
    bike_id: UUID | None
    date: dt.date


class RidingPace(Schema):
    bike_id: UUID
    km_per_day: float
