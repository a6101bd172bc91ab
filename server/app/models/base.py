"""Constraint naming, and the columns that many tables share."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum
from sqlmodel import Field, SQLModel

from app.clock import get_now

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

INSTANT: Any = DateTime(timezone=True)


def build_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a VARCHAR type for the values of enum_class; a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Table(SQLModel):
    """Base class of every table."""


class Record(Table):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_now, sa_type=INSTANT)
