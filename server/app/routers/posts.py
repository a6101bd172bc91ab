from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.pagination import PageQuery
from app.routers.clubs import ClubId
from app.schemas.common import Page
from app.schemas.post import PostCommentCreate, PostCommentPublic, PostCreate, PostPublic
from app.services import post_comments, posts

router = APIRouter(tags=["posts"])

PostId = Annotated[UUID, Path(alias="postId")]
CommentId = Annotated[UUID, Path(alias="commentId")]


@router.get("/me/feed")
async def list_feed(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[PostPublic]:
    return await posts.list_feed(session, user.id, page)


@router.get("/clubs/{clubId}/posts")
async def list_club_posts(
    club_id: ClubId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[PostPublic]:
    return await posts.list_club_posts(session, user.id, club_id, page)


@router.post("/clubs/{clubId}/posts", status_code=201)
async def create_post(
    club_id: ClubId, body: PostCreate, user: CurrentUser, session: DatabaseSession
) -> PostPublic:
    return await posts.create_post(session, user.id, club_id, body)


@router.get("/posts/{postId}")
async def get_post(post_id: PostId, user: CurrentUser, session: DatabaseSession) -> PostPublic:
    return await posts.get_post(session, user.id, post_id)


@router.delete("/posts/{postId}", status_code=204)
async def delete_post(
    post_id: PostId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    await posts.delete_post(session, resources.media_storage, user.id, post_id)


@router.put("/posts/{postId}/like", status_code=204)
async def like_post(post_id: PostId, user: CurrentUser, session: DatabaseSession) -> None:
    await posts.add_like(session, user.id, post_id)


@router.delete("/posts/{postId}/like", status_code=204)
async def unlike_post(post_id: PostId, user: CurrentUser, session: DatabaseSession) -> None:
    await posts.remove_like(session, user.id, post_id)


@router.get("/posts/{postId}/comments")
async def list_post_comments(
    post_id: PostId, page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[PostCommentPublic]:
    return await post_comments.list_comments(session, user.id, post_id, page)


@router.post("/posts/{postId}/comments", status_code=201)
async def create_post_comment(
    post_id: PostId, body: PostCommentCreate, user: CurrentUser, session: DatabaseSession
) -> PostCommentPublic:
    return await post_comments.create_comment(session, user.id, post_id, body)


@router.delete("/comments/{commentId}", status_code=204)
async def delete_post_comment(
    comment_id: CommentId, user: CurrentUser, session: DatabaseSession
) -> None:
    await post_comments.delete_comment(session, user.id, comment_id)
