"""The feed of a club: posts and likes."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, func
from sqlalchemy import select as select_columns
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ForbiddenError, IdConflictError, NotFoundError
from app.media_storage import MediaStorage
from app.models.club import Club
from app.models.media import MediaRole
from app.models.passport import Activity
from app.models.post import Post, PostComment, PostLike
from app.models.user import User
from app.pagination import Keyset, PageRequest
from app.schemas.club import RiderSummary
from app.schemas.common import Page
from app.schemas.post import PostCreate, PostPublic
from app.services.achievements import record_activity
from app.services.club_access import (
    can_delete_content,
    get_joined_club,
    get_readable_post,
    match_readable_posts,
    match_visible_content,
    match_visible_user,
)
from app.services.community_limits import CommunityAction, consume_hourly_limit
from app.services.media import attach_media, delete_media, list_media_by_parent, match_parents

NEWEST_FIRST = Keyset(Post.created_at, Post.id)


async def list_club_posts(
    session: AsyncSession, viewer_id: UUID, club_id: UUID, page_request: PageRequest
) -> Page[PostPublic]:
    await get_joined_club(session, viewer_id, club_id)
    condition = (col(Post.club_id) == club_id) & match_visible_content(viewer_id, Post)
    return await _fetch_posts(session, viewer_id, condition, page_request)


async def list_feed(
    session: AsyncSession, viewer_id: UUID, page_request: PageRequest
) -> Page[PostPublic]:
    """Return the posts of every club that viewer_id is a member of."""
    return await _fetch_posts(session, viewer_id, match_readable_posts(viewer_id), page_request)


async def get_post(session: AsyncSession, viewer_id: UUID, post_id: UUID) -> PostPublic:
    post, _ = await get_readable_post(session, viewer_id, post_id)
    return await _build_public_post(session, viewer_id, post)


async def create_post(
    session: AsyncSession, author_id: UUID, club_id: UUID, request: PostCreate
) -> PostPublic:
    await get_joined_club(session, author_id, club_id)
    post = Post(id=request.id or uuid4(), club_id=club_id, author_id=author_id, text=request.text)
    result = await session.exec(insert(Post).values(post.model_dump()).on_conflict_do_nothing())
    if result.rowcount == 1:
        await consume_hourly_limit(session, author_id, CommunityAction.POST)
        photo_ids = [request.photo_id] if request.photo_id else []
        await attach_media(session, author_id, MediaRole.POST_PHOTO, post.id, photo_ids)
        await record_activity(session, author_id, Activity.POST_WRITTEN)
    else:
        post = await session.get_one(Post, post.id)
        if (post.author_id, post.club_id) != (author_id, club_id):
            raise IdConflictError(f"id={post.id} belongs to another post.")
    return await _build_public_post(session, author_id, post)


async def delete_post(
    session: AsyncSession, storage: MediaStorage, user_id: UUID, post_id: UUID
) -> None:
    post, club = await get_readable_post(session, user_id, post_id)
    if not can_delete_content(user_id, post, club.admin_id):
        raise ForbiddenError(f"Only the author or the club admin may delete post id={post_id}.")
    await delete_media(session, storage, match_parents(MediaRole.POST_PHOTO, [post.id]))
    await session.delete(post)


async def add_like(session: AsyncSession, user_id: UUID, post_id: UUID) -> None:
    await get_readable_post(session, user_id, post_id)
    statement = insert(PostLike).values(post_id=post_id, user_id=user_id)
    await session.exec(statement.on_conflict_do_nothing())


async def remove_like(session: AsyncSession, user_id: UUID, post_id: UUID) -> None:
    statement = delete(PostLike).where(
        col(PostLike.post_id) == post_id, col(PostLike.user_id) == user_id
    )
    await session.exec(statement)


async def _fetch_posts(
    session: AsyncSession,
    viewer_id: UUID,
    condition: ColumnElement[bool],
    page_request: PageRequest,
) -> Page[PostPublic]:
    page = await NEWEST_FIRST.fetch_page(session, select(Post).where(condition), page_request)
    items = await _build_public_posts(session, viewer_id, page.rows)
    return Page[PostPublic](items=items, next_cursor=page.next_cursor)


async def _build_public_post(session: AsyncSession, viewer_id: UUID, post: Post) -> PostPublic:
    public_posts = await _build_public_posts(session, viewer_id, [post])
    if not public_posts:
        raise NotFoundError(f"post id={post.id} does not exist.")
    return public_posts[0]


async def _build_public_posts(
    session: AsyncSession, viewer_id: UUID, posts: Sequence[Post]
) -> list[PostPublic]:
    """A post that was deleted since it was read is left out."""
    post_ids = [post.id for post in posts]
    author = aliased(User)
    is_like_of_post = col(PostLike.post_id) == Post.id
    like_count = select(func.count()).where(is_like_of_post, match_visible_user(PostLike.user_id))
    comment_count = select(func.count()).where(
        PostComment.post_id == Post.id, match_visible_content(viewer_id, PostComment)
    )
    statement = (
        select_columns(
            col(Post.id),
            col(author.name).label("author_name"),
            col(Club.name).label("club_name"),
            col(Club.admin_id),
            like_count.scalar_subquery().label("like_count"),
            comment_count.scalar_subquery().label("comment_count"),
            exists().where(is_like_of_post, col(PostLike.user_id) == viewer_id).label("is_liked"),
        )
        .join(author, col(author.id) == Post.author_id)
        .join(Club, col(Club.id) == Post.club_id)
        .where(col(Post.id).in_(post_ids))
    )
    details = {row.id: row for row in await session.exec(statement)}  # type: ignore[call-overload]
    photos = await list_media_by_parent(session, MediaRole.POST_PHOTO, post_ids)
    return [
        PostPublic(
            **post.model_dump(),
            club_name=detail.club_name,
            author=RiderSummary(id=post.author_id, name=detail.author_name),
            photo=next(iter(photos[post.id]), None),
            like_count=detail.like_count,
            comment_count=detail.comment_count,
            is_liked=detail.is_liked,
            can_delete=can_delete_content(viewer_id, post, detail.admin_id),
        )
        for post in posts
        if (detail := details.get(post.id))
    ]
