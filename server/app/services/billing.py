"""Verifies store receipts and keeps the stored subscriptions in step with the stores."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError
from app.gateways.store_receipts import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreSubscription,
    StoreUnavailableError,
)
from app.models.subscription import Subscription, SubscriptionStatus
from app.resources import Resources
from app.schemas.subscription import ReceiptRequest, SubscriptionPlan, SubscriptionPublic
from app.services.rate_limits import try_increment_counter
from app.services.subscriptions import get_subscription

logger = structlog.get_logger()

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(hours=1)
# A paused or lapsed subscription can resume in the store, so it is refreshed for this long.
LAPSED_REFRESH_PERIOD = timedelta(days=120)
# A store may confirm a renewal hours after expiry, and the rider has no benefits until it is seen.
RENEWAL_PERIOD = timedelta(days=1)
REFRESH_BATCH_SIZE = 100
VERIFICATIONS_PER_HOUR = 30


class ReceiptOfAnotherAccountError(DomainError):
    code = "receipt_of_another_account"
    status_code = 409


class TooManyReceiptsError(DomainError):
    code = "too_many_receipts"
    status_code = 429


def get_plan(resources: Resources) -> SubscriptionPlan:
    return SubscriptionPlan(
        product_id=resources.settings.subscription_product_id,
        price_brl=resources.settings.subscription_price_brl,
        stores=sorted(resources.gateways.receipt_verifiers),
    )


async def verify_receipt(
    resources: Resources, user_id: UUID, request: ReceiptRequest
) -> SubscriptionPublic:
    verifier = resources.gateways.receipt_verifiers.get(request.store)
    if verifier is None:
        raise InvalidReceiptError(f"store={request.store} is not configured on this server.")
    await _count_verification(resources, user_id)
    state = await verifier.verify_receipt(request.receipt)
    _check_account(state, user_id)
    await _apply_state(resources, user_id, request.store, state)
    async with resources.database.open_reader() as session:
        return await get_subscription(session, user_id)


async def refresh_due_subscriptions(resources: Resources) -> None:
    started_at = get_now()
    # Every refresh moves refresh_due_at past started_at, so the loop ends.
    while subscriptions := await _list_due_subscriptions(resources, started_at):
        for subscription in subscriptions:
            await _refresh_subscription(resources, subscription)


def _check_account(state: StoreSubscription, user_id: UUID) -> None:
    if (state.account_id or "").lower() != str(user_id):
        raise ReceiptOfAnotherAccountError(f"The purchase was not made by user_id={user_id}.")


async def _count_verification(resources: Resources, user_id: UUID) -> None:
    """Protect the stores' request quotas, which all riders share."""
    async with resources.database.open_transaction() as session:
        is_allowed = await try_increment_counter(
            session, f"receipts:{user_id}", VERIFICATIONS_PER_HOUR, get_now() + timedelta(hours=1)
        )
    if not is_allowed:
        raise TooManyReceiptsError(f"The limit is {VERIFICATIONS_PER_HOUR} receipts an hour.")


async def _list_due_subscriptions(resources: Resources, due_at: datetime) -> list[Subscription]:
    statement = (
        select(Subscription)
        .where(col(Subscription.refresh_due_at) <= due_at)
        .where(col(Subscription.store).in_(list(resources.gateways.receipt_verifiers)))
        .order_by(col(Subscription.refresh_due_at))
        .limit(REFRESH_BATCH_SIZE)
    )
    async with resources.database.open_reader() as session:
        return list(await session.exec(statement))


async def _refresh_subscription(resources: Resources, subscription: Subscription) -> None:
    store, reference = subscription.store, subscription.store_reference
    try:
        state = await resources.gateways.receipt_verifiers[store].fetch_subscription(reference)
        # A renewal that was started in the store's own settings may name no account.
        if state.account_id:
            _check_account(state, subscription.user_id)
        await _apply_state(resources, subscription.user_id, store, state)
    except StoreUnavailableError as error:
        logger.warning("subscription_refresh_failed", store=store, error=error.message)
        await _schedule_refresh(resources, store, reference, get_now() + RETRY_INTERVAL)
    except (InvalidReceiptError, PurchasePendingError, ReceiptOfAnotherAccountError) as error:
        logger.warning("subscription_refresh_rejected", store=store, error=error.message)
        due_at = _compute_refresh_due_at(subscription.subscribed_until, subscription.auto_renew)
        await _schedule_refresh(resources, store, reference, due_at)


async def _apply_state(
    resources: Resources, user_id: UUID, store: str, state: StoreSubscription
) -> None:
    is_active = state.status is SubscriptionStatus.ACTIVE
    async with resources.database.open_transaction() as session:
        await _save_state(session, user_id, store, state)
        if is_active and state.replaced_reference:
            await _retire_subscription(session, store, state.replaced_reference)
    if is_active and state.needs_acknowledgement:
        await _acknowledge_purchase(resources, store, state.reference)


async def _save_state(
    session: AsyncSession, user_id: UUID, store: str, state: StoreSubscription
) -> None:
    changes: dict[str, Any] = {
        "status": state.status,
        "subscribed_until": state.expires_at,
        "auto_renew": state.auto_renew,
        "refresh_due_at": _compute_refresh_due_at(state.expires_at, state.auto_renew),
    }
    row = Subscription(user_id=user_id, store=store, store_reference=state.reference, **changes)
    # Apple keeps one reference when another account resubscribes with the same Apple ID, so the
    # row follows the account that the store names.
    await session.exec(
        insert(Subscription)
        .values(row.model_dump())
        .on_conflict_do_update(
            index_elements=["store", "store_reference"], set_={**changes, "user_id": user_id}
        )
    )


async def _retire_subscription(session: AsyncSession, store: str, reference: str) -> None:
    await session.exec(
        update(Subscription)
        .filter_by(store=store, store_reference=reference)
        .values(status=SubscriptionStatus.CANCELED, auto_renew=False, refresh_due_at=None)
    )


async def _acknowledge_purchase(resources: Resources, store: str, reference: str) -> None:
    try:
        await resources.gateways.receipt_verifiers[store].acknowledge_purchase(reference)
    except StoreUnavailableError as error:
        # Google refunds a purchase that stays unacknowledged for three days.
        logger.warning("purchase_acknowledgement_failed", store=store, error=error.message)
        await _schedule_refresh(resources, store, reference, get_now() + RETRY_INTERVAL)


async def _schedule_refresh(
    resources: Resources, store: str, reference: str, due_at: datetime | None
) -> None:
    statement = update(Subscription).filter_by(store=store, store_reference=reference)
    async with resources.database.open_transaction() as session:
        await session.exec(statement.values(refresh_due_at=due_at))


def _compute_refresh_due_at(expires_at: datetime, auto_renew: bool) -> datetime | None:
    """Refresh daily, and at expires_at so that a renewal is seen as soon as it is due."""
    now = get_now()
    if expires_at > now:
        return min(expires_at, now + REFRESH_INTERVAL)
    if auto_renew and now - expires_at < RENEWAL_PERIOD:
        return now + RETRY_INTERVAL
    return now + REFRESH_INTERVAL if now - expires_at < LAPSED_REFRESH_PERIOD else None
