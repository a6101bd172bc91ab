"""Who may read or change a club and its content."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.errors import DomainError, ForbiddenError, NotFoundError
from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.models.post import Post, PostComment
from app.models.user import IS_USER_VISIBLE, User
from app.services.blocks import match_unblocked


class ClubMembersOnlyError(DomainError):
    code = "club_members_only"
    status_code = 403


def match_visible_user(user_column: Any) -> ColumnElement[bool]:
    """Return the condition that the user in user_column is neither deleted nor suspended."""
    return exists().where(col(User.id) == user_column, IS_USER_VISIBLE).correlate_except(User)


def match_visible_content(
    viewer_id: UUID, table: type[Post] | type[PostComment]
) -> ColumnElement[bool]:
    return (
        ~col(table.is_hidden)
        & match_visible_user(table.author_id)
        & match_unblocked(viewer_id, table.author_id)
    )


def match_readable_posts(viewer_id: UUID) -> ColumnElement[bool]:
    is_in_joined_club = col(Post.club_id).in_(select_joined_club_ids(viewer_id))
    return is_in_joined_club & match_visible_content(viewer_id, Post)


def select_joined_club_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    return (
        select(ClubMember.club_id)
        .join(Club)
        .where(
            ClubMember.user_id == user_id,
            ClubMember.status == MemberStatus.MEMBER,
            Club.status == ClubStatus.APPROVED,
        )
        .correlate(None)
    )


async def get_approved_club(
    session: AsyncSession, club_id: UUID, *, for_update: bool = False
) -> Club:
    """for_update serializes the changes to the members and the admin of the club."""
    statement = select(Club).where(Club.id == club_id, Club.status == ClubStatus.APPROVED)
    if for_update:
        statement = statement.with_for_update(key_share=True)
    club = (await session.exec(statement)).first()
    if club is None:
        raise NotFoundError(f"club id={club_id} does not exist.")
    return club


async def get_joined_club(session: AsyncSession, user_id: UUID, club_id: UUID) -> Club:
    statement = select(Club).where(
        Club.id == club_id, col(Club.id).in_(select_joined_club_ids(user_id))
    )
    club = (await session.exec(statement)).first()
    if club is None:
        await get_approved_club(session, club_id)
        raise ClubMembersOnlyError(f"user id={user_id} is not a member of club id={club_id}.")
    return club


async def lock_administered_club(session: AsyncSession, user_id: UUID, club_id: UUID) -> Club:
    club = await get_approved_club(session, club_id, for_update=True)
    check_club_admin(club, user_id)
    return club


def check_club_admin(club: Club, user_id: UUID) -> None:
    if club.admin_id != user_id:
        raise ForbiddenError(f"user id={user_id} is not the admin of club id={club.id}.")


async def get_readable_post(
    session: AsyncSession, viewer_id: UUID, post_id: UUID
) -> tuple[Post, Club]:
    statement = (
        select(Post, Club).join(Club).where(Post.id == post_id, match_readable_posts(viewer_id))
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"post id={post_id} does not exist.")
    return row


async def get_readable_comment(
    session: AsyncSession, viewer_id: UUID, comment_id: UUID
) -> tuple[PostComment, Club]:
    statement = (
        select(PostComment, Club)
        .join(Post, col(Post.id) == PostComment.post_id)
        .join(Club, col(Club.id) == Post.club_id)
        .where(
            PostComment.id == comment_id,
            match_visible_content(viewer_id, PostComment),
            match_readable_posts(viewer_id),
        )
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"comment id={comment_id} does not exist.")
    return row


def can_delete_content(user_id: UUID, content: Post | PostComment, admin_id: UUID | None) -> bool:
    return user_id in (content.author_id, admin_id)
