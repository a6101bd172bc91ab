"""The benefits that partners have applied to a rider."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.benefit_use import BenefitUse
from app.models.partner import Partner
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.subscription import UsedBenefit, UsedBenefitTotals
from app.services.subscriptions import is_subscriber

NEWEST_FIRST = Keyset(BenefitUse.created_at, BenefitUse.id)


async def list_used_benefits(
    session: AsyncSession, rider_id: UUID, page_request: PageRequest
) -> Page[UsedBenefit]:
    statement = select(BenefitUse).where(BenefitUse.rider_id == rider_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    partner_ids = {use.partner_id for use in page.rows}
    partners = select(Partner.id, Partner.name).where(col(Partner.id).in_(partner_ids))
    partner_names = dict((await session.exec(partners)).all())
    includes_text = await is_subscriber(session, rider_id)
    items = [
        UsedBenefit(
            id=use.id,
            date=use.date,
            partner_name=partner_names[use.partner_id],
            benefit_text=use.benefit_text if includes_text else None,
            discount_brl=use.discount_brl,
        )
        for use in page.rows
    ]
    return Page[UsedBenefit](items=items, next_cursor=page.next_cursor)


async def compute_benefit_totals(session: AsyncSession, rider_id: UUID) -> UsedBenefitTotals:
    statement = select(func.count(), func.sum(BenefitUse.discount_brl)).where(
        BenefitUse.rider_id == rider_id
    )
    use_count, discount_brl = (await session.exec(statement)).one()
    return UsedBenefitTotals(use_count=use_count, discount_brl=discount_brl or Decimal("0.00"))
