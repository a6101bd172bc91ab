"""Who may download a file."""

from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.club import Club, ClubStatus
from app.models.media import Media, MediaRole
from app.models.moderation import Report, ReportStatus
from app.models.post import Post
from app.models.user import Role
from app.services.auth_sessions import Principal
from app.services.club_access import match_readable_posts


async def get_readable_media(session: AsyncSession, user: Principal, media_id: UUID) -> Media:
    media = await session.get(Media, media_id)
    if media is None or not await _can_read_media(session, user, media):
        raise NotFoundError(f"media id={media_id} does not exist.")
    return media


async def _can_read_media(session: AsyncSession, user: Principal, media: Media) -> bool:
    if media.owner_id == user.id or media.role is MediaRole.PARTNER_PHOTO:
        return True
    if media.role is MediaRole.CLUB_LOGO:
        return user.role is Role.OPERATOR or await _is_club_approved(session, media.parent_id)
    if media.role is not MediaRole.POST_PHOTO:
        return False
    is_readable = match_readable_posts(user.id)
    if user.role is Role.OPERATOR:
        is_readable |= exists().where(
            col(Report.target_id) == Post.id, col(Report.status) == ReportStatus.OPEN
        )
    statement = select(Post.id).where(Post.id == media.parent_id, is_readable)
    return (await session.exec(statement)).first() is not None


async def _is_club_approved(session: AsyncSession, club_id: UUID | None) -> bool:
    statement = select(Club.id).where(Club.id == club_id, Club.status == ClubStatus.APPROVED)
    return (await session.exec(statement)).first() is not None
