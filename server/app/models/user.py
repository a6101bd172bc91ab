from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, false, text, true
from sqlmodel import Field, col

from app.models.base import INSTANT, Record, build_enum_type


class Role(StrEnum):
    RIDER = "rider"
    PARTNER = "partner"
    OPERATOR = "operator"


class User(Record, table=True):
    """An account. Its created_at is also when the user accepted the terms."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            None, "delete_requested_at", postgresql_where=text("delete_requested_at IS NOT NULL")
        ),
    )

    email: str | None = Field(default=None, unique=True)
    # False until a code mailed to the address is used. Registration sends none.
    is_email_verified: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # A verified mobile number in E.164 format.
    phone: str | None = Field(default=None, unique=True)
    password_hash: str | None = None
    name: str
    city_code: int = Field(foreign_key="cities.code")
    role: Role = Field(default=Role.RIDER, sa_type=build_enum_type(Role))
    notifies_bookings: bool = Field(default=True, sa_column_kwargs={"server_default": true()})
    notifies_clubs: bool = Field(default=True, sa_column_kwargs={"server_default": true()})
    notifies_reminders: bool = Field(default=True, sa_column_kwargs={"server_default": true()})
    delete_requested_at: datetime | None = Field(default=None, sa_type=INSTANT)
    suspended_at: datetime | None = Field(default=None, sa_type=INSTANT)


IS_USER_VISIBLE = col(User.delete_requested_at).is_(None) & col(User.suspended_at).is_(None)


class AuthSession(Record, table=True):
    """One sign-in. A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_type=INSTANT)
    identity_confirmed_at: datetime | None = Field(default=None, sa_type=INSTANT)
