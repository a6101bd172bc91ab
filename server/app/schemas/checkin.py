import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from app.schemas.common import MULTILINE, OMITTED, UpdateSchema
from app.schemas.media import MediaPublic
from app.schemas.place import PlaceInput, PlacePublic

Caption = Annotated[str, Field(max_length=280), MULTILINE]


class CheckinCreate(PlaceInput):
    id: UUID | None = None
    photo_id: UUID
    caption: Caption = ""
    at: AwareDatetime | None = Field(
        default=None, description="When the rider saved it; clamped to the last 365 days."
    )


class CheckinUpdate(PlaceInput, UpdateSchema):
    photo_id: UUID = OMITTED
    caption: Caption = OMITTED
    at: AwareDatetime = OMITTED


class CheckinPublic(PlacePublic):
    id: UUID
    photo: MediaPublic
    caption: str
    at: dt.datetime
    date: dt.date
