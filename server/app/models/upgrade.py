from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import INSTANT, Table, build_enum_type


class BudgetBand(StrEnum):
    UP_TO_300 = "up_to_300"
    UP_TO_1000 = "up_to_1000"
    UP_TO_3000 = "up_to_3000"
    ABOVE_3000 = "above_3000"


class RidingStyle(StrEnum):
    COMMUTING = "commuting"
    DELIVERY = "delivery"
    TOURING = "touring"
    SPORT = "sport"
    OFF_ROAD = "off_road"


class UpgradeResult(Table, table=True):
    """The latest upgrade ideas for one bike."""

    __tablename__ = "upgrade_results"

    bike_id: UUID = Field(foreign_key="bikes.id", ondelete="CASCADE", primary_key=True)
    budget_band: BudgetBand = Field(sa_type=build_enum_type(BudgetBand))
    riding_style: RidingStyle = Field(sa_type=build_enum_type(RidingStyle))
    # Each is a schemas.upgrade.UpgradeSuggestion.
    suggestions: list[dict[str, Any]] = Field(sa_type=JSONB)
    generated_at: datetime = Field(sa_type=INSTANT)
