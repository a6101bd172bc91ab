from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from app.models.upgrade import BudgetBand, RidingStyle
from app.schemas.common import SINGLE_LINE, RequestSchema, Schema
from app.text import build_search_key


def _require_keywords(search_query: str) -> str:
    if "://" in search_query or not build_search_key(search_query):
        raise ValueError("must be keywords, not a URL")
    return search_query


class UpgradeSuggestion(Schema):
    title: Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
    reason: Annotated[str, Field(min_length=1, max_length=500), SINGLE_LINE]
    price_band_brl: Annotated[str, Field(max_length=40, pattern=r"\d"), SINGLE_LINE]
    search_query: Annotated[
        str, Field(max_length=120), SINGLE_LINE, AfterValidator(_require_keywords)
    ]


class UpgradeRequest(RequestSchema):
    budget_band: BudgetBand
    riding_style: RidingStyle = RidingStyle.COMMUTING
    language: Literal["pt-BR", "en"] = "pt-BR"


class UpgradeResultPublic(Schema):
    budget_band: BudgetBand
    riding_style: RidingStyle
    suggestions: list[UpgradeSuggestion]
    generated_at: datetime


class UpgradeIdeas(Schema):
    result: UpgradeResultPublic | None = Field(description="The bike's latest result, if any.")
    requests_left: int = Field(description="For today, across the rider's bikes.")
    daily_limit: int
