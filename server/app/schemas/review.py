import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.common import MULTILINE, RequestSchema, Schema


class ReviewCreate(RequestSchema):
    stars: Annotated[int, Field(ge=1, le=5, strict=True)]
    comment: Annotated[str, Field(max_length=500), MULTILINE] = ""


class ReviewPublic(Schema):
    id: UUID
    stars: int
    comment: str
    created_at: dt.datetime


class PartnerReviewPublic(ReviewPublic):
    author_name: str | None = Field(description="The first name; null for a deleted account.")
    service_name: str
    is_own: bool
