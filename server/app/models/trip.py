from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Record


class Trip(Record, table=True):
    __tablename__ = "trips"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # Each is a schemas.place.PlacePublic.
    origin: dict[str, Any] = Field(sa_type=JSONB)
    dest: dict[str, Any] = Field(sa_type=JSONB)
    # A schemas.trip.TripRoute.
    chosen_route: dict[str, Any] = Field(sa_type=JSONB)
    avoids_tolls: bool = False
    avoids_highways: bool = False
