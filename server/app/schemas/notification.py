from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from app.schemas.common import RequestSchema, Schema


class NotificationPublic(Schema):
    id: UUID
    kind: str
    params: dict[str, Any]
    screen: str
    screen_params: dict[str, Any]
    is_read: bool
    created_at: datetime


class UnreadNotificationCount(Schema):
    count: int = Field(description="At most 100.")


class NotificationsRead(RequestSchema):
    through_id: UUID = Field(description="This notification and all older ones become read.")
