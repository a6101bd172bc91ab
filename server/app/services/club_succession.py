"""What happens to a club when its admin changes or goes away."""

from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.media_storage import MediaStorage
from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.models.media import Media, MediaRole
from app.models.post import Post
from app.services.club_access import match_visible_user
from app.services.media import delete_media, match_parents
from app.services.notifications import notify_user


async def release_administered_clubs(
    session: AsyncSession, storage: MediaStorage, user_id: UUID
) -> None:
    """Pass each club of user_id to its longest-standing member, and close the rest.

    A request or a hidden club is always closed.
    """
    statement = select(Club).where(Club.admin_id == user_id).order_by(col(Club.id))
    for club in (await session.exec(statement.with_for_update(key_share=True))).all():
        successor_id = await find_successor_id(session, club)
        if successor_id and club.status is ClubStatus.APPROVED:
            await assign_admin(session, club, successor_id)
        else:
            await close_club(session, storage, club)


async def find_successor_id(session: AsyncSession, club: Club) -> UUID | None:
    statement = (
        select(ClubMember.user_id)
        .where(
            ClubMember.club_id == club.id,
            ClubMember.status == MemberStatus.MEMBER,
            ClubMember.user_id != club.admin_id,
            match_visible_user(ClubMember.user_id),
        )
        .order_by(col(ClubMember.joined_at))
        .limit(1)
    )
    return (await session.exec(statement)).first()


async def assign_admin(session: AsyncSession, club: Club, user_id: UUID) -> None:
    club.admin_id = user_id
    # Erasing an account deletes the files that it owns, and the logo must stay with the club.
    is_logo = match_parents(MediaRole.CLUB_LOGO, [club.id])
    await session.exec(update(Media).where(is_logo).values(owner_id=user_id))
    params, screen_params = {"clubName": club.name}, {"clubId": str(club.id)}
    await notify_user(session, user_id, "club_admin_assigned", params, "ClubSpace", screen_params)


async def close_club(session: AsyncSession, storage: MediaStorage, club: Club) -> None:
    """Delete the members, posts and files of club, and free its name."""
    club.status, club.admin_id = ClubStatus.CLOSED, None
    club.description, club.rejection_reason = "", None
    post_ids = select(Post.id).where(Post.club_id == club.id)
    is_photo = (col(Media.role) == MediaRole.POST_PHOTO) & col(Media.parent_id).in_(post_ids)
    await delete_media(session, storage, is_photo)
    await delete_media(session, storage, match_parents(MediaRole.CLUB_LOGO, [club.id]))
    await session.exec(delete(Post).where(col(Post.club_id) == club.id))
    await session.exec(delete(ClubMember).where(col(ClubMember.club_id) == club.id))
