from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import INSTANT, Record


class Ride(Record, table=True):
    __tablename__ = "rides"
    __table_args__ = (Index(None, "club_id", "starts_at"),)

    club_id: UUID = Field(foreign_key="clubs.id", ondelete="CASCADE")
    # The admin who last saved the ride.
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    title: str
    starts_at: datetime = Field(sa_type=INSTANT)
    meeting_point: str
    notes: str = ""
    # A schemas.ride.RideTrip. It is a copy, so deleting the saved trip does not change the ride.
    trip: dict[str, Any] | None = Field(default=None, sa_type=JSONB)


class RideAttendance(Record, table=True):
    __tablename__ = "ride_attendances"
    __table_args__ = (
        UniqueConstraint("member_id", "ride_id"),
        Index(None, "ride_id", "created_at", "id"),
    )

    ride_id: UUID = Field(foreign_key="rides.id", ondelete="CASCADE")
    # Refers to the membership, so that leaving the club withdraws the attendance.
    member_id: UUID = Field(foreign_key="club_members.id", ondelete="CASCADE")
