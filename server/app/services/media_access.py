"""Who may download a file."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.media import Media
from app.services.auth_sessions import Principal


async def get_readable_media(session: AsyncSession, user: Principal, media_id: UUID) -> Media:
    media = await session.get(Media, media_id)
    if media is None or media.owner_id != user.id:
        raise NotFoundError(f"media id={media_id} does not exist.")
    return media
