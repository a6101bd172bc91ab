"""Accepts the receipts of the app's fake Billing: `<userId>:<state>`."""

from datetime import timedelta

from app.clock import get_now
from app.gateways.store_receipts import InvalidReceiptError, StoreSubscription
from app.models.subscription import SubscriptionStatus

# state: (status, time until expiry, auto_renew)
STATES = {
    "active": (SubscriptionStatus.ACTIVE, timedelta(days=30), True),
    "ending": (SubscriptionStatus.ACTIVE, timedelta(days=30), False),
    "past_due": (SubscriptionStatus.PAST_DUE, timedelta(days=-1), True),
    "canceled": (SubscriptionStatus.CANCELED, timedelta(days=-1), False),
}


class FakeReceiptVerifier:
    """Each account has one subscription, whose reference is the account id."""

    def __init__(self) -> None:
        self._subscriptions: dict[str, StoreSubscription] = {}

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        account_id, _, state = receipt.partition(":")
        if state not in STATES:
            raise InvalidReceiptError(f"state={state!r} is not one of {list(STATES)}.")
        status, remaining_time, auto_renew = STATES[state]
        self._subscriptions[account_id] = StoreSubscription(
            reference=account_id,
            account_id=account_id,
            status=status,
            expires_at=get_now() + remaining_time,
            auto_renew=auto_renew,
        )
        return self._subscriptions[account_id]

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        if reference not in self._subscriptions:
            raise InvalidReceiptError(f"This process did not verify reference={reference}.")
        return self._subscriptions[reference]

    async def acknowledge_purchase(self, reference: str) -> None:
        """The fake store needs no acknowledgement."""
