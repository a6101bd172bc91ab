import datetime as dt
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import INSTANT, Record


class Checkin(Record, table=True):
    __tablename__ = "checkins"
    __table_args__ = (Index(None, "user_id", "at", "id"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    caption: str = ""
    # The fields of schemas.place.PlacePublic.
    lat: float
    lng: float
    city_name: str | None = None
    is_city: bool
    # When the rider saved it, which precedes created_at if the phone was offline.
    at: dt.datetime = Field(sa_type=INSTANT)
    # The date of `at` in the time zone of the place.
    date: dt.date
