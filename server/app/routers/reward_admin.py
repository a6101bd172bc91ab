from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth import OperatorUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.common import Page, SearchText
from app.schemas.reward import RewardCreate, RewardPartner, RewardPublic, RewardUpdate
from app.services import reward_partners, rewards

router = APIRouter(prefix="/operator", tags=["operator"])

RewardId = Annotated[UUID, Path(alias="rewardId")]


@router.get("/rewards")
async def list_managed_rewards(
    page: PageQuery,
    _operator: OperatorUser,
    session: DatabaseSession,
    is_retired: Annotated[bool, Query(alias="isRetired")] = False,
) -> Page[RewardPublic]:
    return await rewards.list_managed_rewards(session, is_retired, page)


@router.post("/rewards", status_code=201)
async def create_reward(
    body: RewardCreate, operator: OperatorUser, session: DatabaseSession
) -> RewardPublic:
    return await rewards.create_reward(session, operator.id, body)


@router.patch("/rewards/{rewardId}")
async def update_reward(
    reward_id: RewardId, body: RewardUpdate, operator: OperatorUser, session: DatabaseSession
) -> RewardPublic:
    return await rewards.update_reward(session, operator.id, reward_id, body)


@router.get("/reward-partners")
async def search_reward_partners(
    _operator: OperatorUser,
    session: DatabaseSession,
    search_text: Annotated[SearchText, Query(alias="q")] = "",
) -> Page[RewardPartner]:
    return await reward_partners.search_partners(session, search_text)
