"""A rider's subscription status. Expiry is checked on every read."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.subscription import Subscription, SubscriptionStatus
from app.schemas.subscription import SubscriptionPublic


def match_subscriber(user_id: Any) -> ColumnElement[bool]:
    """Return the SQL condition that user_id, a UUID or a column, is a subscriber now."""
    return exists().where(col(Subscription.user_id) == user_id, _match_active())


async def is_subscriber(session: AsyncSession, user_id: UUID) -> bool:
    return (await session.exec(select(match_subscriber(user_id)))).one()


async def get_subscription(session: AsyncSession, user_id: UUID) -> SubscriptionPublic:
    """Describe the active subscription of user_id, or else the one that ended last."""
    statement = (
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(_match_active().desc(), col(Subscription.subscribed_until).desc())
        .limit(1)
    )
    subscription = (await session.exec(statement)).first()
    if subscription is None:
        return SubscriptionPublic(subscription_status=SubscriptionStatus.NONE)
    return SubscriptionPublic(
        subscription_status=_compute_status(subscription),
        subscribed_until=subscription.subscribed_until,
        auto_renew=subscription.auto_renew,
    )


def _match_active() -> ColumnElement[bool]:
    is_paid = col(Subscription.subscribed_until) > get_now()
    return (col(Subscription.status) == SubscriptionStatus.ACTIVE) & is_paid


def _compute_status(subscription: Subscription) -> SubscriptionStatus:
    has_expired = subscription.subscribed_until <= get_now()
    if subscription.status is SubscriptionStatus.ACTIVE and has_expired:
        # The store has not confirmed a renewal yet.
        return (
            SubscriptionStatus.PAST_DUE if subscription.auto_renew else SubscriptionStatus.CANCELED
        )
    return subscription.status
