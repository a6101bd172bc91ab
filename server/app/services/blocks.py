"""Blocks between users. A block hides each user's content from the other."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidRequestError, NotFoundError
from app.models.moderation import UserBlock
from app.models.user import IS_USER_VISIBLE, User
from app.pagination import Keyset, PageRequest
from app.schemas.club import RiderSummary
from app.schemas.common import Page
from app.services.rider_summaries import get_rider_summaries

NEWEST_FIRST = Keyset(UserBlock.created_at, UserBlock.id)


def match_unblocked(viewer_id: UUID, author_column: Any) -> ColumnElement[bool]:
    """Return the condition that no block exists between viewer_id and author_column's user."""
    return ~_match_block(viewer_id, author_column) & ~_match_block(author_column, viewer_id)


async def list_blocked_users(
    session: AsyncSession, blocker_id: UUID, page_request: PageRequest
) -> Page[RiderSummary]:
    statement = (
        select(UserBlock)
        .join(User, col(User.id) == UserBlock.blocked_id)
        .where(UserBlock.blocker_id == blocker_id, IS_USER_VISIBLE)
    )
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    riders = await get_rider_summaries(session, [block.blocked_id for block in page.rows])
    items = [riders[block.blocked_id] for block in page.rows]
    return Page[RiderSummary](items=items, next_cursor=page.next_cursor)


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise InvalidRequestError("userId is the id of the signed-in user.", fields=["userId"])
    if await session.get(User, blocked_id) is None:
        raise NotFoundError(f"user id={blocked_id} does not exist.")
    block = UserBlock(blocker_id=blocker_id, blocked_id=blocked_id)
    await session.exec(insert(UserBlock).values(block.model_dump()).on_conflict_do_nothing())


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.exec(delete(UserBlock).where(_match_pair(blocker_id, blocked_id)))


def _match_block(blocker_id: Any, blocked_id: Any) -> ColumnElement[bool]:
    return exists().where(_match_pair(blocker_id, blocked_id)).correlate_except(UserBlock)


def _match_pair(blocker_id: Any, blocked_id: Any) -> ColumnElement[bool]:
    return and_(col(UserBlock.blocker_id) == blocker_id, col(UserBlock.blocked_id) == blocked_id)
