from fastapi import APIRouter

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.subscription import ReceiptRequest, SubscriptionPlan, SubscriptionPublic
from app.services import billing, subscriptions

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
