from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from app.models.base import INSTANT, Record, build_enum_type


class RewardCategory(StrEnum):
    WASH = "wash"
    OIL = "oil"
    SERVICE = "service"
    GEAR = "gear"
    DISCOUNT = "discount"
    GIFT = "gift"


class Reward(Record, table=True):
    __tablename__ = "rewards"
    __table_args__ = (
        CheckConstraint("cost >= 1", name="cost_positive"),
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        Index(None, "is_retired", "cost", "id"),
    )

    title: str
    description: str = ""
    category: RewardCategory = Field(sa_type=build_enum_type(RewardCategory))
    cost: int
    stock: int
    minimum_level: int = 1
    # Null when every partner accepts the reward's codes.
    partner_id: UUID | None = Field(default=None, foreign_key="partners.id")
    is_retired: bool = False


class Redemption(Record, table=True):
    __tablename__ = "redemptions"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    reward_id: UUID = Field(foreign_key="rewards.id")
    code: str = Field(unique=True)
    # The next five columns are copies of the reward, which an operator may edit later.
    title: str
    description: str
    category: RewardCategory = Field(sa_type=build_enum_type(RewardCategory))
    cost: int
    partner_id: UUID | None = Field(foreign_key="partners.id")
    used_at: datetime | None = Field(default=None, sa_type=INSTANT)
    used_at_partner_id: UUID | None = Field(default=None, foreign_key="partners.id")
