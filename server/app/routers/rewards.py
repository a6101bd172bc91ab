from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.common import Page
from app.schemas.reward import RedemptionCreate, RedemptionPublic, RewardCodePublic, RewardPublic
from app.services import redemptions, reward_codes, rewards

router = APIRouter(tags=["rewards"])

RedemptionId = Annotated[UUID, Path(alias="redemptionId")]
TypedCode = Annotated[str, Path(max_length=20)]


@router.get("/rewards")
async def list_rewards(
    page: PageQuery, _user: CurrentUser, session: DatabaseSession
) -> Page[RewardPublic]:
    return await rewards.list_offered_rewards(session, page)


@router.get("/redemptions")
async def list_redemptions(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[RedemptionPublic]:
    return await redemptions.list_redemptions(session, user.id, page)


@router.post("/redemptions", status_code=201)
async def redeem_reward(
    body: RedemptionCreate, user: CurrentUser, session: DatabaseSession
) -> RedemptionPublic:
    return await redemptions.redeem_reward(session, user.id, body)


@router.get("/redemptions/{redemptionId}")
async def get_redemption(
    redemption_id: RedemptionId, user: CurrentUser, session: DatabaseSession
) -> RedemptionPublic:
    return await redemptions.get_redemption(session, user.id, redemption_id)


@router.get("/reward-codes/{code}")
async def inspect_reward_code(
    code: TypedCode, user: CurrentUser, session: DatabaseSession
) -> RewardCodePublic:
    return await reward_codes.inspect_code(session, user.id, code)


@router.post("/reward-codes/{code}/use")
async def use_reward_code(
    code: TypedCode, user: CurrentUser, session: DatabaseSession
) -> RewardCodePublic:
    return await reward_codes.use_code(session, user.id, code)
