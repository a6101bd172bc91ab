"""Reads and acknowledges subscriptions through the Google Play Developer API, version 3."""

import re
from datetime import datetime, timedelta
from pathlib import Path

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from app.clock import get_now
from app.gateways.store_receipts import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreSubscription,
    StoreUnavailableError,
)
from app.models.subscription import SubscriptionStatus
from app.settings import Settings

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=30)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
# The token becomes one segment of a URL path.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
# 410: the subscription expired too long ago to be queried.
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)

PENDING_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")
STATUSES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.ACTIVE,
    # Renewal is off; the paid period continues until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.CANCELED,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.CANCELED,
}


class ServiceAccount(BaseModel):
    client_email: str
    private_key: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class GoogleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class AutoRenewingPlan(GoogleModel):
    auto_renew_enabled: bool = False


class LineItem(GoogleModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(GoogleModel):
    obfuscated_external_account_id: str | None = None


class Purchase(GoogleModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    line_items: list[LineItem] = []


class GoogleVerifier:
    def __init__(
        self, http_client: httpx.AsyncClient, settings: Settings, service_account_path: Path
    ) -> None:
        self._http_client = http_client
        self._account = ServiceAccount.model_validate_json(service_account_path.read_bytes())
        self._product_id = settings.subscription_product_id
        self._token_url = settings.google_token_url
        self._purchases_url = (
            f"{settings.google_api_url.rstrip('/')}/androidpublisher/v3/applications/"
            f"{settings.google_package_name}/purchases"
        )
        self._access_token = ""
        self._token_expires_at: datetime | None = None

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token.")
        return await self.fetch_subscription(receipt)

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        purchase = await self._fetch_purchase(reference)
        state = purchase.subscription_state
        if state in PENDING_STATES:
            raise PurchasePendingError(f"subscriptionState={state}.")
        if state not in STATUSES:
            raise StoreUnavailableError(f"subscriptionState={state} is unknown.")
        items_by_product_id = {item.product_id: item for item in purchase.line_items}
        item = items_by_product_id.get(self._product_id)
        if item is None or item.expiry_time is None:
            raise InvalidReceiptError(
                f"The purchase has no period of productId={self._product_id}."
            )
        has_ended = state == "SUBSCRIPTION_STATE_CANCELED" and item.expiry_time <= get_now()
        return StoreSubscription(
            reference=reference,
            account_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            status=SubscriptionStatus.CANCELED if has_ended else STATUSES[state],
            expires_at=item.expiry_time,
            auto_renew=item.auto_renewing_plan.auto_renew_enabled,
            replaced_reference=purchase.linked_purchase_token,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    async def acknowledge_purchase(self, reference: str) -> None:
        url = f"{self._purchases_url}/subscriptions/{self._product_id}/tokens/{reference}"
        try:
            headers = await self._build_headers()
            response = await self._http_client.post(f"{url}:acknowledge", headers=headers, json={})
            response.raise_for_status()
        except (httpx.HTTPError, ValidationError) as error:
            raise _build_unavailable_error(error) from error

    async def _fetch_purchase(self, reference: str) -> Purchase:
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{reference}"
        try:
            response = await self._http_client.get(url, headers=await self._build_headers())
            if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
                raise InvalidReceiptError(f"Google Play returned status={response.status_code}.")
            return Purchase.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise _build_unavailable_error(error) from error

    async def _build_headers(self) -> dict[str, str]:
        if self._token_expires_at is None or self._token_expires_at <= get_now():
            await self._renew_access_token()
        return {"Authorization": f"Bearer {self._access_token}"}

    async def _renew_access_token(self) -> None:
        now = get_now()
        claims = {
            "iss": self._account.client_email,
            "scope": SCOPE,
            "aud": self._token_url,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._account.private_key, algorithm="RS256"),
        }
        response = await self._http_client.post(self._token_url, data=form)
        token = AccessToken.model_validate_json(response.raise_for_status().content)
        self._access_token = token.access_token
        self._token_expires_at = now + timedelta(seconds=token.expires_in) - TOKEN_EXPIRY_MARGIN


def _build_unavailable_error(error: Exception) -> StoreUnavailableError:
    # The message of an httpx error holds the URL, and with it the purchase token.
    return StoreUnavailableError(f"The Google Play request failed with {type(error).__name__}.")
