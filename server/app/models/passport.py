from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Record, Table, build_enum_type


class PointReason(StrEnum):
    BOOKING_COMPLETED = "booking_completed"
    MAINTENANCE_LOGGED = "maintenance_logged"
    CHECKIN = "checkin"
    REVIEW = "review"
    REDEEM = "redeem"


class Activity(StrEnum):
    """An action that counts toward achievements."""

    BIKE_ADDED = "bike_added"
    TRIP_SAVED = "trip_saved"
    CLUB_JOINED = "club_joined"
    POST_WRITTEN = "post_written"
    BOOKING_COMPLETED = "booking_completed"
    MAINTENANCE_LOGGED = "maintenance_logged"
    CHECKIN = "checkin"
    REVIEW = "review"
    REDEEM = "redeem"


class AchievementKey(StrEnum):
    FIRST_BIKE = "first_bike"
    FIRST_MAINTENANCE = "first_maintenance"
    FIRST_BOOKING = "first_booking"
    FIRST_CHECKIN = "first_checkin"
    FIRST_TRIP = "first_trip"
    FIRST_CLUB = "first_club"
    FIRST_POST = "first_post"
    FIRST_REVIEW = "first_review"
    FIRST_REWARD = "first_reward"
    THREE_BIKES = "three_bikes"
    TEN_MAINTENANCES = "ten_maintenances"
    FIVE_BOOKINGS = "five_bookings"
    TEN_CHECKINS = "ten_checkins"
    TEN_TRIPS = "ten_trips"
    FIVE_REVIEWS = "five_reviews"
    FIFTY_CHECKINS = "fifty_checkins"


class Passport(Table, table=True):
    """A rider's running totals. Its row lock serializes that rider's awards and redemptions."""

    __tablename__ = "passports"
    __table_args__ = (
        CheckConstraint("balance BETWEEN 0 AND lifetime_points", name="balance_range"),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    balance: int = 0
    lifetime_points: int = 0
    # Keyed by Activity value.
    activity_counts: dict[str, int] = Field(default_factory=dict, sa_type=JSONB)
    # A preference: it is ignored unless the rider is a member of that club.
    badge_club_id: UUID | None = None


class PointEvent(Record, table=True):
    """One row of the append-only ledger. points is 0 over a cap and negative for a redemption."""

    __tablename__ = "point_events"
    __table_args__ = (
        UniqueConstraint("reason", "source_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    reason: PointReason = Field(sa_type=build_enum_type(PointReason))
    # Not a foreign key: the event outlives the record that caused it.
    source_id: UUID
    points: int


class UnlockedAchievement(Record, table=True):
    __tablename__ = "unlocked_achievements"
    __table_args__ = (UniqueConstraint("user_id", "key"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    key: AchievementKey = Field(sa_type=build_enum_type(AchievementKey))
