"""The reward catalogue: what riders see and operators edit."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError, NotFoundError
from app.models.partner import Partner, PartnerStatus
from app.models.reward import Reward
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.reward import RewardCreate, RewardPublic, RewardUpdate
from app.services.audit import record_audit
from app.services.reward_partners import load_partners_by_id

CHEAPEST_FIRST = Keyset(Reward.cost, Reward.id, is_descending=False)


class RewardPartnerUnavailableError(DomainError):
    code = "reward_partner_unavailable"
    status_code = 422


def match_offered_rewards() -> ColumnElement[bool]:
    """Match the rewards that are not retired, and whose partner, if any, is approved."""
    has_approved_partner = exists().where(
        col(Partner.id) == Reward.partner_id, col(Partner.status) == PartnerStatus.APPROVED
    )
    return ~col(Reward.is_retired) & (col(Reward.partner_id).is_(None) | has_approved_partner)


async def list_offered_rewards(session: AsyncSession, page: PageRequest) -> Page[RewardPublic]:
    return await _list_rewards(session, match_offered_rewards(), page)


async def list_managed_rewards(
    session: AsyncSession, is_retired: bool, page: PageRequest
) -> Page[RewardPublic]:
    return await _list_rewards(session, col(Reward.is_retired) == is_retired, page)


async def create_reward(
    session: AsyncSession, operator_id: UUID, request: RewardCreate
) -> RewardPublic:
    await _check_partner(session, request.partner_id)
    reward = Reward(**request.model_dump(exclude={"id"}), id=request.id or uuid4())
    statement = insert(Reward).values(reward.model_dump()).on_conflict_do_nothing()
    if (await session.exec(statement)).rowcount == 1:
        await record_audit(session, operator_id, "reward_created", reward.id)
    return (await _build_public_rewards(session, [await session.get_one(Reward, reward.id)]))[0]


async def update_reward(
    session: AsyncSession, operator_id: UUID, reward_id: UUID, request: RewardUpdate
) -> RewardPublic:
    reward = await session.get(Reward, reward_id, with_for_update=True)
    if reward is None:
        raise NotFoundError(f"rewardId={reward_id} does not exist.")
    await _check_partner(session, request.partner_id)
    reward.sqlmodel_update(request.get_changes())
    action = "reward_retired" if request.is_retired else "reward_updated"
    await record_audit(session, operator_id, action, reward.id)
    return (await _build_public_rewards(session, [reward]))[0]


async def _check_partner(session: AsyncSession, partner_id: UUID | None) -> None:
    if partner_id is None:
        return
    partner = await session.get(Partner, partner_id)
    if partner is None or partner.status is not PartnerStatus.APPROVED:
        raise RewardPartnerUnavailableError(f"partnerId={partner_id} is not an approved partner.")


async def _list_rewards(
    session: AsyncSession, condition: ColumnElement[bool], page_request: PageRequest
) -> Page[RewardPublic]:
    page = await CHEAPEST_FIRST.fetch_page(session, select(Reward).where(condition), page_request)
    items = await _build_public_rewards(session, page.rows)
    return Page[RewardPublic](items=items, next_cursor=page.next_cursor)


async def _build_public_rewards(
    session: AsyncSession, rewards: Sequence[Reward]
) -> list[RewardPublic]:
    partners = await load_partners_by_id(session, [reward.partner_id for reward in rewards])
    return [
        RewardPublic(**reward.model_dump(), partner=partners.get(reward.partner_id))
        for reward in rewards
    ]
