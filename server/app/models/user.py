from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from app.models.base import INSTANT, Record, build_enum_type


class Role(StrEnum):
    RIDER = "rider"
    PARTNER = "partner"
    OPERATOR = "operator"


class User(Record, table=True):
    __tablename__ = "users"

    email: str | None = Field(default=None, unique=True)
    password_hash: str | None = None
    name: str
    city_code: int = Field(foreign_key="cities.code")
    role: Role = Field(default=Role.RIDER, sa_type=build_enum_type(Role))


class AuthSession(Record, table=True):
    """One sign-in. A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_type=INSTANT)
