from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, model_validator

from app.schemas.club import RiderSummary
from app.schemas.common import MULTILINE, RequestSchema, Schema
from app.schemas.media import MediaPublic


class PostCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    text: Annotated[str, Field(max_length=2000), MULTILINE] = ""
    photo_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> "PostCreate":
        if not self.text and self.photo_id is None:
            raise ValueError("text or photoId is required")
        return self


class PostPublic(Schema):
    id: UUID
    club_id: UUID
    club_name: str
    author: RiderSummary
    text: str
    photo: MediaPublic | None
    created_at: datetime
    like_count: int
    comment_count: int
    is_liked: bool
    can_delete: bool


class PostCommentCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    text: Annotated[str, Field(min_length=1, max_length=500), MULTILINE]


class PostCommentPublic(Schema):
    id: UUID
    author: RiderSummary
    text: str
    created_at: datetime
    can_delete: bool
