from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import Record, build_enum_type


class ReportTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    REVIEW = "review"
    CLUB = "club"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    DANGEROUS = "dangerous"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class UserBlock(Record, table=True):
    __tablename__ = "user_blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
    )

    blocker_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    blocked_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)


class Report(Record, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_target_id_reporter_id_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "status", "created_at", "id"),
    )

    reporter_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    target_type: ReportTargetType = Field(sa_type=build_enum_type(ReportTargetType))
    target_id: UUID
    # The author and the text of the target when it was reported; both outlive an edit or deletion.
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    content_text: str
    reason: ReportReason = Field(sa_type=build_enum_type(ReportReason))
    status: ReportStatus = Field(default=ReportStatus.OPEN, sa_type=build_enum_type(ReportStatus))
