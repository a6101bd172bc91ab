"""Blocks between users. A block hides each user's content from the other."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from app.models.moderation import UserBlock


def match_unblocked(viewer_id: UUID, author_column: Any) -> ColumnElement[bool]:
    """Return the condition that neither viewer_id nor the user in author_column blocks the other."""
    return ~_match_block(viewer_id, author_column) & ~_match_block(author_column, viewer_id)


def _match_block(blocker_id: Any, blocked_id: Any) -> ColumnElement[bool]:
    return (
        exists()
        .where(col(UserBlock.blocker_id) == blocker_id, col(UserBlock.blocked_id) == blocked_id)
        .correlate_except(UserBlock)
    )
