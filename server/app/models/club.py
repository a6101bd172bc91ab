from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.clock import get_now
from app.models.base import INSTANT, Record, build_enum_type

CLUB_NAME_INDEX = "uq_clubs_city_code_name_key"


class ClubStatus(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    REJECTED = "rejected"
    # By an operator, after a report.
    HIDDEN = "hidden"
    # Its last member left.
    CLOSED = "closed"


class MemberStatus(StrEnum):
    PENDING = "pending"
    MEMBER = "member"


class Club(Record, table=True):
    __tablename__ = "clubs"
    __table_args__ = (
        Index(
            CLUB_NAME_INDEX,
            "city_code",
            "name_key",
            unique=True,
            postgresql_where=text("status IN ('requested', 'approved')"),
        ),
        Index(
            "uq_clubs_admin_id_requested",
            "admin_id",
            unique=True,
            postgresql_where=text("status = 'requested'"),
        ),
        Index(None, "status", "name_key", "id"),
        Index(None, "status", "created_at", "id"),
        Index(
            None,
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
        ),
    )

    name: str
    # name without case, accents or punctuation.
    name_key: str
    # name_key followed by the city and the state.
    search_key: str
    description: str
    city_code: int = Field(foreign_key="cities.code")
    # The requester until the decision. Null only for a closed club.
    admin_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    status: ClubStatus = Field(default=ClubStatus.REQUESTED, sa_type=build_enum_type(ClubStatus))
    rejection_reason: str | None = None


class ClubMember(Record, table=True):
    """A membership, or a request for one."""

    __tablename__ = "club_members"
    __table_args__ = (
        UniqueConstraint("user_id", "club_id"),
        Index(None, "club_id", "status", "joined_at", "id"),
    )

    club_id: UUID = Field(foreign_key="clubs.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    status: MemberStatus = Field(
        default=MemberStatus.PENDING, sa_type=build_enum_type(MemberStatus)
    )
    # The instant of the request while pending, then of the approval.
    joined_at: datetime = Field(default_factory=get_now, sa_type=INSTANT)
