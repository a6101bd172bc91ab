"""How the personal data in each table is exported and erased.

Each module of this package defines `RULES: list[TableRule]`, with one rule for every table that
refers to a user, directly or through a parent. tests/test_privacy_rules.py enforces this.

A module may also define `async def handle_deletion_request(session, resources, user_id)`, which
runs in the transaction of the deletion request. Erasure follows in a daily job.
"""

from collections.abc import Awaitable, Callable, Collection, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy import Table as SqlTable
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.discovery import import_submodules
from app.models.base import Table
from app.resources import Resources

UserMatcher = Callable[[UUID], ColumnElement[bool]]
UserHook = Callable[[AsyncSession, Resources, UUID], Awaitable[None]]


@dataclass(frozen=True)
class TableRule:
    """The export holds the rows that match_user selects, without excluded_columns.

    Erasure applies anonymized_values to those rows, calls erase, deletes the media that the user
    owns and then deletes the user. With neither option, the ON DELETE actions of the table's
    foreign keys (CASCADE or SET NULL) are its erasure rule.
    """

    model: type[Table]
    match_user: UserMatcher
    # Secrets, and data about other people.
    excluded_columns: Collection[str] = ()
    # {column name: value} for rows that outlive the user.
    anonymized_values: Mapping[str, Any] = field(default_factory=dict)
    erase: UserHook | None = None

    @property
    def table(self) -> SqlTable:
        return self.model.metadata.tables[str(self.model.__tablename__)]


def match_column(*user_columns: Any) -> UserMatcher:
    """Match the rows in which any of user_columns holds the user's id."""
    return lambda user_id: or_(*(col(column) == user_id for column in user_columns))


def match_parent(parent_id_column: Any, parent_user_column: Any) -> UserMatcher:
    """Match the rows whose parent holds the user's id in parent_user_column."""
    parent_ids = select(parent_user_column.class_.id)
    return lambda user_id: col(parent_id_column).in_(
        parent_ids.where(parent_user_column == user_id)
    )


def list_table_rules() -> list[TableRule]:
    return [rule for module in import_submodules(__name__) for rule in module.RULES]


def list_deletion_hooks() -> list[UserHook]:
    return [
        module.handle_deletion_request
        for module in import_submodules(__name__)
        if hasattr(module, "handle_deletion_request")
    ]
