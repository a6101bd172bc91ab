"""A reward catalogue, and points, a redemption and a subscription for the sample riders."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now, get_today
from app.models.benefit_use import BenefitUse
from app.models.partner import Partner
from app.models.passport import PointEvent, PointReason
from app.models.reward import Reward, RewardCategory
from app.resources import Resources
from app.schemas.reward import RedemptionCreate
from app.schemas.subscription import ReceiptRequest
from app.services.billing import verify_receipt
from app.services.passport_access import lock_passport
from app.services.points import award_points
from app.services.redemptions import redeem_reward
from dev.seed.users import get_user_id

LIFETIME_POINTS_BY_LOGIN = {"piloto": 1_040, "entregas": 320, "viagens": 1_650}
PAST_REASONS = [PointReason.BOOKING_COMPLETED, PointReason.REVIEW]
DAYS_BETWEEN_EVENTS = 9

# (title, category, cost, stock, minimum level, is of the sample partner, description)
# fmt: off
SAMPLE_REWARDS = [
    ("Kit de adesivos", RewardCategory.GIFT, 100, 200, 1, False,
     "Cartela com 6 adesivos refletivos."),
    ("Lavagem completa", RewardCategory.WASH, 400, 12, 1, False,
     "Lavagem, cera e lubrificação da corrente."),
    ("R$ 50 em peças", RewardCategory.DISCOUNT, 700, 0, 2, True,
     "Válido em compras acima de R$ 200."),
    ("Troca de óleo", RewardCategory.OIL, 1_200, 8, 2, True,
     "Até 2 litros de óleo semissintético, com mão de obra."),
    ("Viseira", RewardCategory.GEAR, 2_000, 5, 4, False,
     "Viseira cristal antirrisco para o seu capacete."),
]
# fmt: on
DISCOUNTS_BY_DAYS_AGO = {4: Decimal("18.00"), 23: Decimal("42.50")}


async def seed_data(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        for login, lifetime_points in LIFETIME_POINTS_BY_LOGIN.items():
            await _add_past_points(session, await get_user_id(session, login), lifetime_points)
        rider_id = await get_user_id(session, "piloto")
        owner_id = await get_user_id(session, "oficina")
        partner = (await session.exec(select(Partner).where(Partner.owner_id == owner_id))).one()
        rewards = _build_rewards(partner)
        session.add_all([*rewards, *_build_benefit_uses(rider_id, partner)])
        await redeem_reward(session, rider_id, RedemptionCreate(reward_id=rewards[0].id))
    receipt = ReceiptRequest(store="fake", receipt=f"{rider_id}:active")
    await verify_receipt(resources, rider_id, receipt)


async def _add_past_points(session: AsyncSession, user_id: UUID, lifetime_points: int) -> None:
    """Award backdated points until user_id has at least lifetime_points."""
    passport = await lock_passport(session, user_id)
    event_count = 0
    while passport.lifetime_points < lifetime_points:
        source_id = uuid4()
        reason = PAST_REASONS[event_count % len(PAST_REASONS)]
        await award_points(session, user_id, reason, source_id)
        event_count += 1
        await session.exec(
            update(PointEvent)
            .where(col(PointEvent.source_id) == source_id)
            .values(created_at=get_now() - timedelta(days=DAYS_BETWEEN_EVENTS * event_count))
        )


def _build_rewards(partner: Partner) -> list[Reward]:
    return [
        Reward(
            title=title,
            category=category,
            cost=cost,
            stock=stock,
            minimum_level=level,
            partner_id=partner.id if is_of_partner else None,
            description=description,
        )
        for title, category, cost, stock, level, is_of_partner, description in SAMPLE_REWARDS
    ]


def _build_benefit_uses(rider_id: UUID, partner: Partner) -> list[BenefitUse]:
    return [
        BenefitUse(
            rider_id=rider_id,
            partner_id=partner.id,
            code_key=f"qr:{days_ago}",
            date=get_today() - timedelta(days=days_ago),
            created_at=get_now() - timedelta(days=days_ago),
            benefit_text=partner.benefit_text,
            discount_brl=discount_brl,
        )
        for days_ago, discount_brl in DISCOUNTS_BY_DAYS_AGO.items()
    ]
