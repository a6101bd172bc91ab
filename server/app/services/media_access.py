"""Who may download a file."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.media import Media, MediaRole
from app.services.auth_sessions import Principal

PUBLIC_ROLES = {MediaRole.PARTNER_PHOTO, MediaRole.CLUB_LOGO}


async def get_readable_media(session: AsyncSession, user: Principal, media_id: UUID) -> Media:
    media = await session.get(Media, media_id)
    if media is None or not (media.owner_id == user.id or media.role in PUBLIC_ROLES):
        raise NotFoundError(f"media id={media_id} does not exist.")
    return media
