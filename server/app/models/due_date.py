import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import Record, build_enum_type


class DueDateKind(StrEnum):
    IPVA = "ipva"
    LICENSING = "licensing"
    INSURANCE = "insurance"
    CNH = "cnh"


class DueDate(Record, table=True):
    """The date on which a document of a bike, or the rider's CNH, is next due."""

    __tablename__ = "due_dates"
    __table_args__ = (
        CheckConstraint("(kind = 'cnh') = (bike_id IS NULL)", name="bike_matches_kind"),
        UniqueConstraint("bike_id", "kind"),
        Index(
            "uq_due_dates_user_id_cnh",
            "user_id",
            unique=True,
            postgresql_where=text("bike_id IS NULL"),
        ),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    bike_id: UUID | None = Field(foreign_key="bikes.id", ondelete="CASCADE")
    kind: DueDateKind = Field(sa_type=build_enum_type(DueDateKind))
    date: dt.date
