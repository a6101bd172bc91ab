from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ForbiddenError, IdConflictError
from app.models.club import Club
from app.models.post import Post, PostComment
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.post import PostCommentCreate, PostCommentPublic
from app.services.club_access import (
    can_delete_content,
    get_readable_comment,
    get_readable_post,
    match_visible_content,
    select_joined_club_ids,
)
from app.services.community_limits import CommunityAction, consume_hourly_limit
from app.services.notifications import notify_user
from app.services.rider_summaries import get_rider_summaries

OLDEST_FIRST = Keyset(PostComment.created_at, PostComment.id, is_descending=False)


async def list_comments(
    session: AsyncSession, viewer_id: UUID, post_id: UUID, page_request: PageRequest
) -> Page[PostCommentPublic]:
    _, club = await get_readable_post(session, viewer_id, post_id)
    statement = select(PostComment).where(
        PostComment.post_id == post_id, match_visible_content(viewer_id, PostComment)
    )
    page = await OLDEST_FIRST.fetch_page(session, statement, page_request)
    items = await _build_public_comments(session, viewer_id, club, page.rows)
    return Page[PostCommentPublic](items=items, next_cursor=page.next_cursor)


async def create_comment(
    session: AsyncSession, author_id: UUID, post_id: UUID, request: PostCommentCreate
) -> PostCommentPublic:
    post, club = await get_readable_post(session, author_id, post_id)
    comment = PostComment(
        id=request.id or uuid4(), post_id=post_id, author_id=author_id, text=request.text
    )
    statement = insert(PostComment).values(comment.model_dump()).on_conflict_do_nothing()
    if (await session.exec(statement)).rowcount == 1:
        await consume_hourly_limit(session, author_id, CommunityAction.COMMENT)
        if post.author_id != author_id:
            await _notify_post_author(session, post, club)
    else:
        comment = await session.get_one(PostComment, comment.id)
        if (comment.author_id, comment.post_id) != (author_id, post_id):
            raise IdConflictError(f"id={comment.id} belongs to another comment.")
    return (await _build_public_comments(session, author_id, club, [comment]))[0]


async def delete_comment(session: AsyncSession, user_id: UUID, comment_id: UUID) -> None:
    comment, club = await get_readable_comment(session, user_id, comment_id)
    if not can_delete_content(user_id, comment, club.admin_id):
        raise ForbiddenError(
            f"Only the author or the club admin may delete comment id={comment_id}."
        )
    await session.delete(comment)


async def _notify_post_author(session: AsyncSession, post: Post, club: Club) -> None:
    """An author who left the club cannot open the post, and is not notified."""
    if club.id in (await session.exec(select_joined_club_ids(post.author_id))).all():
        params, screen_params = {"clubName": club.name}, {"postId": str(post.id)}
        kind = "club_post_commented"
        await notify_user(session, post.author_id, kind, params, "PostDetail", screen_params)


async def _build_public_comments(
    session: AsyncSession, viewer_id: UUID, club: Club, comments: Sequence[PostComment]
) -> list[PostCommentPublic]:
    authors = await get_rider_summaries(session, [comment.author_id for comment in comments])
    return [
        PostCommentPublic(
            **comment.model_dump(),
            author=authors[comment.author_id],
            can_delete=can_delete_content(viewer_id, comment, club.admin_id),
        )
        for comment in comments
    ]
