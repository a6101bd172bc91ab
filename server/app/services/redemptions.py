"""Exchanges a rider's points for a reward code."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError, IdConflictError, NotFoundError
from app.models.passport import Passport
from app.models.reward import Redemption, Reward
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.reward import RedemptionCreate, RedemptionPublic
from app.services.levels import compute_level
from app.services.passport_access import lock_passport
from app.services.points import spend_points
from app.services.reward_codes import generate_code
from app.services.reward_partners import load_partners_by_id
from app.services.rewards import match_offered_rewards

NEWEST_FIRST = Keyset(Redemption.created_at, Redemption.id)
COPIED_REWARD_FIELDS = {"title", "description", "category", "cost", "partner_id"}


class RewardOutOfStockError(DomainError):
    code = "reward_out_of_stock"
    status_code = 409


class RewardLevelRequiredError(DomainError):
    code = "reward_level_required"
    status_code = 409


class RewardCostChangedError(DomainError):
    code = "reward_cost_changed"
    status_code = 409


async def list_redemptions(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[RedemptionPublic]:
    statement = select(Redemption).where(Redemption.user_id == user_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    items = await _build_public_redemptions(session, page.rows)
    return Page[RedemptionPublic](items=items, next_cursor=page.next_cursor)


async def get_redemption(
    session: AsyncSession, user_id: UUID, redemption_id: UUID
) -> RedemptionPublic:
    redemption = await session.get(Redemption, redemption_id)
    if redemption is None or redemption.user_id != user_id:
        raise NotFoundError(f"redemptionId={redemption_id} is not a redemption of this user.")
    return (await _build_public_redemptions(session, [redemption]))[0]


async def redeem_reward(
    session: AsyncSession, user_id: UUID, request: RedemptionCreate
) -> RedemptionPublic:
    passport = await lock_passport(session, user_id)
    redemption = await session.get(Redemption, request.id) if request.id else None
    if redemption is None:
        redemption = await _create_redemption(session, passport, request)
    elif (redemption.user_id, redemption.reward_id) != (user_id, request.reward_id):
        raise IdConflictError(f"id={request.id} identifies another redemption.")
    return (await _build_public_redemptions(session, [redemption]))[0]


async def _create_redemption(
    session: AsyncSession, passport: Passport, request: RedemptionCreate
) -> Redemption:
    reward = await _lock_offered_reward(session, request.reward_id)
    _check_reward(reward, compute_level(passport.lifetime_points), request.expected_cost)
    redemption = Redemption(
        **reward.model_dump(include=COPIED_REWARD_FIELDS),
        id=request.id or uuid4(),
        user_id=passport.user_id,
        reward_id=reward.id,
        code=generate_code(),
    )
    await spend_points(session, passport, reward.cost, redemption.id)
    reward.stock -= 1
    session.add(redemption)
    return redemption


async def _lock_offered_reward(session: AsyncSession, reward_id: UUID) -> Reward:
    statement = select(Reward).where(Reward.id == reward_id, match_offered_rewards())
    reward = (await session.exec(statement.with_for_update())).first()
    if reward is None:
        raise NotFoundError(f"rewardId={reward_id} is not in the catalogue.")
    return reward


def _check_reward(reward: Reward, level: int, expected_cost: int | None) -> None:
    if reward.stock == 0:
        raise RewardOutOfStockError(f"rewardId={reward.id} has stock=0.")
    if level < reward.minimum_level:
        raise RewardLevelRequiredError(
            f"level={level} is below minimumLevel={reward.minimum_level}.",
            level=reward.minimum_level,
        )
    if expected_cost not in (None, reward.cost):
        raise RewardCostChangedError(f"expectedCost={expected_cost} but cost={reward.cost}.")


async def _build_public_redemptions(
    session: AsyncSession, redemptions: Sequence[Redemption]
) -> list[RedemptionPublic]:
    partners = await load_partners_by_id(session, [row.partner_id for row in redemptions])
    return [
        RedemptionPublic(**row.model_dump(), partner=partners.get(row.partner_id))
        for row in redemptions
    ]
