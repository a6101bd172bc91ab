"""The summary that the Passport tab shows."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.schemas.passport import PassportClub, PassportPublic
from app.services.achievements import list_achievements
from app.services.levels import LEVEL_THRESHOLDS, compute_level, get_level_threshold
from app.services.passport_access import lock_passport, read_passport
from app.services.points import list_earning_rules
from app.services.subscriptions import is_subscriber

MAXIMUM_CLUB_COUNT = 100


async def get_passport(session: AsyncSession, user_id: UUID) -> PassportPublic:
    passport = await read_passport(session, user_id)
    level = compute_level(passport.lifetime_points)
    clubs = await _list_clubs(session, user_id)
    chosen_clubs = [club for club in clubs if club.id == passport.badge_club_id]
    return PassportPublic(
        points=passport.balance,
        lifetime_points=passport.lifetime_points,
        level=level,
        level_threshold=LEVEL_THRESHOLDS[level - 1],
        next_level_threshold=get_level_threshold(level + 1),
        is_subscriber=await is_subscriber(session, user_id),
        achievements=await list_achievements(session, passport),
        earning_rules=list_earning_rules(),
        clubs=clubs,
        badge_club=next(iter(chosen_clubs or clubs), None),
    )


async def choose_badge(session: AsyncSession, user_id: UUID, club_id: UUID) -> PassportPublic:
    if club_id not in [club.id for club in await _list_clubs(session, user_id)]:
        raise NotFoundError(f"The user is not a member of club_id={club_id}.")
    passport = await lock_passport(session, user_id)
    passport.badge_club_id = club_id
    return await get_passport(session, user_id)


async def _list_clubs(session: AsyncSession, user_id: UUID) -> list[PassportClub]:
    """Return the clubs of user_id, oldest membership first."""
    statement = (
        select(Club.id, Club.name)
        .join(ClubMember, col(ClubMember.club_id) == Club.id)
        .where(ClubMember.user_id == user_id, ClubMember.status == MemberStatus.MEMBER)
        .where(Club.status == ClubStatus.APPROVED)
        .order_by(col(ClubMember.joined_at))
        .limit(MAXIMUM_CLUB_COUNT)
    )
    return [PassportClub(id=club_id, name=name) for club_id, name in await session.exec(statement)]
