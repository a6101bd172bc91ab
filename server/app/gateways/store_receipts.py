"""What the server needs from an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.errors import DomainError
from app.models.subscription import SubscriptionStatus


class InvalidReceiptError(DomainError):
    code = "invalid_receipt"
    status_code = 422


class PurchasePendingError(DomainError):
    """The store has not collected the first payment, as with an unpaid boleto."""

    code = "purchase_pending"
    status_code = 409


class StoreUnavailableError(DomainError):
    code = "store_unavailable"
    status_code = 503


@dataclass(frozen=True)
class StoreSubscription:
    reference: str
    # The user id that the app passed to the store at purchase.
    account_id: str | None
    status: SubscriptionStatus
    expires_at: datetime
    auto_renew: bool
    replaced_reference: str | None = None
    needs_acknowledgement: bool = False


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        """Return the current state of the subscription that receipt proves."""

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        """Return the current state of a subscription that was verified before."""

    async def acknowledge_purchase(self, reference: str) -> None:
        """Tell the store that the purchase was delivered."""
