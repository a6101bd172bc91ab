from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from app.models.base import Record, build_enum_type


class MediaKind(StrEnum):
    IMAGE = "image"
    PDF = "pdf"


class MediaRole(StrEnum):
    """What a file is to its parent record, which also identifies the table of parent_id."""

    BIKE_PHOTO = "bike_photo"
    BIKE_DOCUMENT = "bike_document"
    INVOICE = "invoice"
    PARTNER_PHOTO = "partner_photo"
    CLUB_LOGO = "club_logo"
    POST_PHOTO = "post_photo"
    CHECKIN_PHOTO = "checkin_photo"


class Media(Record, table=True):
    """An uploaded file. It has no role or parent until a record attaches it."""

    __tablename__ = "media"
    __table_args__ = (CheckConstraint("(role IS NULL) = (parent_id IS NULL)", name="parent_role"),)

    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: MediaKind = Field(sa_type=build_enum_type(MediaKind))
    name: str
    size_bytes: int
    storage_key: str = Field(unique=True)
    role: MediaRole | None = Field(default=None, sa_type=build_enum_type(MediaRole))
    parent_id: UUID | None = Field(default=None, index=True)
    position: int = 0
