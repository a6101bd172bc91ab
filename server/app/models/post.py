from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import Record, Table


class Post(Record, table=True):
    __tablename__ = "posts"
    __table_args__ = (Index(None, "club_id", "created_at", "id"),)

    club_id: UUID = Field(foreign_key="clubs.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    text: str
    is_hidden: bool = False


class PostComment(Record, table=True):
    __tablename__ = "post_comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    text: str
    is_hidden: bool = False


class PostLike(Table, table=True):
    __tablename__ = "post_likes"

    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
