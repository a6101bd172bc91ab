from datetime import datetime
from uuid import UUID

from app.models.passport import AchievementKey, PointReason
from app.schemas.common import RequestSchema, Schema


class AchievementPublic(Schema):
    key: AchievementKey
    count: int
    target_count: int
    unlocked_at: datetime | None


class PointEventPublic(Schema):
    id: UUID
    reason: PointReason
    points: int
    created_at: datetime


class EarningRule(Schema):
    reason: PointReason
    points: int
    # Awards per period: a month for maintenance, a day for check-ins.
    limit: int | None


class PassportClub(Schema):
    id: UUID
    name: str


class PassportPublic(Schema):
    points: int
    lifetime_points: int
    level: int
    level_threshold: int
    next_level_threshold: int | None
    is_subscriber: bool
    achievements: list[AchievementPublic]
    earning_rules: list[EarningRule]
    clubs: list[PassportClub]
    badge_club: PassportClub | None


class PassportUpdate(RequestSchema):
    badge_club_id: UUID
