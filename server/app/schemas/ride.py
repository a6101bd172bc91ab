from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.schemas.common import (
    MULTILINE,
    OMITTED,
    SINGLE_LINE,
    Name,
    RequestSchema,
    Schema,
    UpdateSchema,
)
from app.schemas.place import PlacePublic
from app.schemas.trip import TripRoute

MeetingPoint = Annotated[str, Field(min_length=1, max_length=160), SINGLE_LINE]
RideNotes = Annotated[str, Field(max_length=1000), MULTILINE]


class RideCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    title: Name
    starts_at: AwareDatetime
    meeting_point: MeetingPoint
    notes: RideNotes = ""
    trip_id: UUID | None = Field(default=None, description="A saved trip of the admin.")


class RideUpdate(UpdateSchema):
    title: Name = OMITTED
    starts_at: AwareDatetime = OMITTED
    meeting_point: MeetingPoint = OMITTED
    notes: RideNotes = OMITTED
    trip_id: UUID | None = OMITTED


class RideTrip(Schema):
    origin: PlacePublic
    dest: PlacePublic
    chosen_route: TripRoute


class RidePublic(Schema):
    id: UUID
    club_id: UUID
    club_name: str
    title: str
    starts_at: datetime
    meeting_point: str
    notes: str
    trip: RideTrip | None
    attendee_count: int
    is_attending: bool
    can_edit: bool
