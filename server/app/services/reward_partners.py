"""The partners that rewards and redemptions name."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.partner import Partner, PartnerStatus
from app.schemas.common import Page
from app.schemas.reward import RewardPartner
from app.text import build_search_key

SEARCH_RESULT_COUNT = 30


async def load_partners_by_id(
    session: AsyncSession, partner_ids: Iterable[UUID | None]
) -> dict[UUID | None, RewardPartner]:
    known_ids = set(partner_ids) - {None}
    if not known_ids:
        return {}
    partners = await session.exec(select(Partner).where(col(Partner.id).in_(known_ids)))
    return {partner.id: RewardPartner.model_validate(partner) for partner in partners}


async def search_partners(session: AsyncSession, search_text: str) -> Page[RewardPartner]:
    statement = (
        select(Partner)
        .where(Partner.status == PartnerStatus.APPROVED)
        .where(col(Partner.search_key).contains(build_search_key(search_text), autoescape=True))
        .order_by(col(Partner.search_key))
        .limit(SEARCH_RESULT_COUNT)
    )
    items = [RewardPartner.model_validate(partner) for partner in await session.exec(statement)]
    return Page[RewardPartner](items=items)
