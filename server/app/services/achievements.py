"""Achievements, each unlocked by a count of one activity."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.passport import AchievementKey, Activity, Passport, UnlockedAchievement
from app.schemas.passport import AchievementPublic
from app.services.events import publish_event
from app.services.passport_access import lock_passport

__all__ = ["Activity", "count_activity", "list_achievements", "record_activity"]


@dataclass(frozen=True)
class Goal:
    activity: Activity
    target_count: int


GOALS = {
    AchievementKey.FIRST_BIKE: Goal(Activity.BIKE_ADDED, 1),
    AchievementKey.FIRST_MAINTENANCE: Goal(Activity.MAINTENANCE_LOGGED, 1),
    AchievementKey.FIRST_BOOKING: Goal(Activity.BOOKING_COMPLETED, 1),
    AchievementKey.FIRST_CHECKIN: Goal(Activity.CHECKIN, 1),
    AchievementKey.FIRST_TRIP: Goal(Activity.TRIP_SAVED, 1),
    AchievementKey.FIRST_CLUB: Goal(Activity.CLUB_JOINED, 1),
    AchievementKey.FIRST_POST: Goal(Activity.POST_WRITTEN, 1),
    AchievementKey.FIRST_REVIEW: Goal(Activity.REVIEW, 1),
    AchievementKey.FIRST_REWARD: Goal(Activity.REDEEM, 1),
    AchievementKey.THREE_BIKES: Goal(Activity.BIKE_ADDED, 3),
    AchievementKey.TEN_MAINTENANCES: Goal(Activity.MAINTENANCE_LOGGED, 10),
    AchievementKey.FIVE_BOOKINGS: Goal(Activity.BOOKING_COMPLETED, 5),
    AchievementKey.TEN_CHECKINS: Goal(Activity.CHECKIN, 10),
    AchievementKey.TEN_TRIPS: Goal(Activity.TRIP_SAVED, 10),
    AchievementKey.FIVE_REVIEWS: Goal(Activity.REVIEW, 5),
    AchievementKey.FIFTY_CHECKINS: Goal(Activity.CHECKIN, 50),
}


async def record_activity(session: AsyncSession, user_id: UUID, activity: Activity) -> None:
    """Count one activity that earns no points. Do not call it again for a retried request."""
    await count_activity(session, await lock_passport(session, user_id), activity)


async def count_activity(session: AsyncSession, passport: Passport, activity: Activity) -> None:
    """Count activity on passport, whose row lock the caller holds, and unlock the goal it meets."""
    count = passport.activity_counts.get(activity, 0) + 1
    passport.activity_counts = {**passport.activity_counts, activity.value: count}
    for key, goal in GOALS.items():
        if goal == Goal(activity, count):
            session.add(UnlockedAchievement(user_id=passport.user_id, key=key))
            await publish_event(session, [passport.user_id], "achievement.unlocked", {"key": key})
    await session.flush()


async def list_achievements(session: AsyncSession, passport: Passport) -> list[AchievementPublic]:
    statement = select(UnlockedAchievement.key, UnlockedAchievement.created_at).where(
        UnlockedAchievement.user_id == passport.user_id
    )
    unlock_instants = dict((await session.exec(statement)).all())
    return [
        AchievementPublic(
            key=key,
            count=min(passport.activity_counts.get(goal.activity, 0), goal.target_count),
            target_count=goal.target_count,
            unlocked_at=unlock_instants.get(key),
        )
        for key, goal in GOALS.items()
    ]
