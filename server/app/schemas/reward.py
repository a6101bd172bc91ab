from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.reward import RewardCategory
from app.schemas.common import MULTILINE, OMITTED, Name, RequestSchema, Schema, UpdateSchema

Description = Annotated[str, Field(max_length=300), MULTILINE]
Cost = Annotated[int, Field(ge=1, le=100_000)]
Stock = Annotated[int, Field(ge=0, le=100_000)]
Level = Annotated[int, Field(ge=1, le=5)]


class RewardCreate(RequestSchema):
    id: UUID | None = None
    title: Name
    description: Description = ""
    category: RewardCategory = RewardCategory.GIFT
    cost: Cost
    stock: Stock
    minimum_level: Level = 1
    partner_id: UUID | None = None


class RewardUpdate(UpdateSchema):
    title: Name = OMITTED
    description: Description = OMITTED
    category: RewardCategory = OMITTED
    cost: Cost = OMITTED
    stock: Stock = OMITTED
    minimum_level: Level = OMITTED
    partner_id: UUID | None = OMITTED
    is_retired: bool = OMITTED


class RewardPartner(Schema):
    id: UUID
    name: str
    city: str
    state: str


class RewardPublic(Schema):
    id: UUID
    title: str
    description: str
    category: RewardCategory
    cost: int
    stock: int
    minimum_level: int
    partner: RewardPartner | None
    is_retired: bool


class RedemptionCreate(RequestSchema):
    id: UUID | None = None
    reward_id: UUID
    # The cost that the rider confirmed. The request fails if the reward now has another.
    expected_cost: Cost | None = None


class RedemptionPublic(Schema):
    id: UUID
    code: str
    title: str
    description: str
    category: RewardCategory
    cost: int
    partner: RewardPartner | None
    created_at: datetime
    used_at: datetime | None


class RewardCodePublic(Schema):
    """What staff see of a redemption."""

    code: str
    title: str
    description: str
    category: RewardCategory
    rider_name: str
    created_at: datetime
    used_at: datetime | None
    is_used_here: bool = Field(description="Whether the caller's partner accepted the code.")
