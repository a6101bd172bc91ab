from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import Record


class Notification(Record, table=True):
    """One inbox item. The app renders its text from kind and params, in the user's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index(None, "created_at"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: str
    params: dict[str, Any] = Field(sa_type=JSONB)
    # The route of the app that a tap opens.
    screen: str
    screen_params: dict[str, Any] = Field(sa_type=JSONB)
    is_read: bool = False
