from fastapi import APIRouter

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.pagination import PageQuery
from app.schemas.common import Page
from app.schemas.subscription import (
    ReceiptRequest,
    SubscriptionPlan,
    SubscriptionPublic,
    UsedBenefit,
    UsedBenefitTotals,
)
from app.services import benefit_history, billing, subscriptions

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/plan")
async def get_subscription_plan(_user: CurrentUser, resources: AppResources) -> SubscriptionPlan:
    return billing.get_plan(resources)


@router.get("/subscription")
async def get_subscription(user: CurrentUser, session: DatabaseSession) -> SubscriptionPublic:
    return await subscriptions.get_subscription(session, user.id)


@router.post("/verify")
async def verify_receipt(
    body: ReceiptRequest, user: DetachedUser, resources: AppResources
) -> SubscriptionPublic:
    return await billing.verify_receipt(resources, user.id, body)


@router.get("/benefits")
async def list_used_benefits(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[UsedBenefit]:
    return await benefit_history.list_used_benefits(session, user.id, page)


@router.get("/benefits/totals")
async def get_used_benefit_totals(user: CurrentUser, session: DatabaseSession) -> UsedBenefitTotals:
    return await benefit_history.compute_benefit_totals(session, user.id)
