from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.clock import get_now
from app.models.base import INSTANT, Record, Table, build_enum_type
from app.models.maintenance import MAINTENANCE_TYPE_ARRAY, MaintenanceType

# The position as a point on the unit sphere, where Euclidean distance orders like surface distance.
UNIT_VECTOR_SQL = "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])"


class PartnerCategory(StrEnum):
    WORKSHOP = "workshop"
    WASH = "wash"
    STORE = "store"
    OTHER = "other"


class PartnerStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"
    # The last staff member deleted their account.
    CLOSED = "closed"


class Partner(Record, table=True):
    __tablename__ = "partners"
    __table_args__ = (
        CheckConstraint("bay_count >= 1", name="bay_count_positive"),
        Index("ix_partners_position", text(UNIT_VECTOR_SQL), postgresql_using="gist"),
        Index(None, "status", "status_changed_at", "id"),
    )

    owner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    status: PartnerStatus = Field(
        default=PartnerStatus.PENDING, sa_type=build_enum_type(PartnerStatus)
    )
    # Why an operator rejected or suspended the partner.
    status_reason: str = ""
    status_changed_at: datetime = Field(default_factory=get_now, sa_type=INSTANT)
    name: str
    category: PartnerCategory = Field(sa_type=build_enum_type(PartnerCategory))
    description: str = ""
    cnpj: str = Field(index=True)
    # E.164.
    phone: str
    address: str
    city_code: int = Field(foreign_key="cities.code")
    # city, state and time_zone are copies of the row of city_code.
    city: str
    state: str
    time_zone: str
    lat: float
    lng: float
    search_key: str = ""
    # Limits the simultaneous bookings of all services together; null sets no limit.
    bay_count: int | None = None
    benefit_text: str = ""
    rating_sum: int = 0
    rating_count: int = 0
    # The JSON forms of OpeningPeriod and Closure in schemas/opening_hours.py.
    weekly_hours: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    closures: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)

    @property
    def rating_avg(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 2) if self.rating_count else None


class Service(Record, table=True):
    __tablename__ = "services"
    __table_args__ = (
        CheckConstraint("price_brl >= 0", name="price_not_negative"),
        CheckConstraint("duration_min >= 1", name="duration_positive"),
        CheckConstraint("capacity >= 1", name="capacity_positive"),
    )

    partner_id: UUID = Field(foreign_key="partners.id", ondelete="CASCADE", index=True)
    name: str
    search_key: str = ""
    price_brl: Decimal = Field(max_digits=12, decimal_places=2)
    duration_min: int
    capacity: int = 1
    maintenance_types: list[MaintenanceType] = Field(
        default_factory=list, sa_type=MAINTENANCE_TYPE_ARRAY
    )
    # False once the owner removes the service; bookings still refer to the row.
    is_active: bool = True


class PartnerStaff(Table, table=True):
    """A staff member of a partner, the owner included. A user has at most one row."""

    __tablename__ = "partner_staff"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    partner_id: UUID = Field(foreign_key="partners.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_now, sa_type=INSTANT)
