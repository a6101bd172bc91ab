from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.models.moderation import ReportReason, ReportTargetType
from app.schemas.club import RiderSummary
from app.schemas.common import RequestSchema, Schema
from app.schemas.media import MediaPublic


class ReportAction(StrEnum):
    DISMISS = "dismiss"
    HIDE = "hide"
    # Hides the content too.
    SUSPEND = "suspend"


class ReportCreate(RequestSchema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason


class ReportDecision(RequestSchema):
    action: ReportAction


class ReportPublic(Schema):
    """The oldest open report of a target, with the totals of all its open reports."""

    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    author: RiderSummary
    content_text: str = Field(description="The text of the target when it was reported.")
    photo: MediaPublic | None
    created_at: datetime
    report_count: int
    reasons: list[ReportReason]
