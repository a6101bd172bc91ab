"""Verifies App Store transactions and reads their status from the App Store Server API."""

from datetime import timedelta
from typing import Literal

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_camel

from app.clock import get_now
from app.gateways.apple_jws import parse_certificate, verify_jws
from app.gateways.store_receipts import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
)
from app.models.subscription import SubscriptionStatus
from app.settings import Settings

TOKEN_LIFETIME = timedelta(minutes=5)
GRACE_PERIOD_STATUS = 4
STATUSES = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.CANCELED,  # Expired.
    3: SubscriptionStatus.PAST_DUE,  # Billing retry.
    GRACE_PERIOD_STATUS: SubscriptionStatus.ACTIVE,
    5: SubscriptionStatus.CANCELED,  # Revoked.
}


class AppleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Transaction(AppleModel):
    original_transaction_id: str = Field(pattern=r"^\d+$")
    bundle_id: str
    environment: str
    product_id: str
    app_account_token: str | None = None
    # Pydantic reads Apple's epoch milliseconds as instants.
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class Renewal(AppleModel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(AppleModel):
    status: Literal[1, 2, 3, 4, 5]
    original_transaction_id: str
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(AppleModel):
    last_transactions: list[LastTransaction]


class StatusResponse(AppleModel):
    data: list[SubscriptionGroup]


class AppleVerifier:
    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        root_path, key_path = settings.apple_root_certificate_path, settings.apple_private_key_path
        if not (root_path and key_path and settings.apple_issuer_id and settings.apple_key_id):
            raise ValueError(
                "APPLE_PRIVATE_KEY_PATH requires APPLE_ROOT_CERTIFICATE_PATH, APPLE_ISSUER_ID "
                "and APPLE_KEY_ID."
            )
        self._http_client = http_client
        self._settings = settings
        self._root = parse_certificate(root_path.read_bytes())
        self._private_key = key_path.read_text()

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        # A signed transaction stays valid after a refund, so the status comes from the API.
        transaction = self._verify_transaction(receipt)
        return await self.fetch_subscription(transaction.original_transaction_id)

    async def fetch_subscription(self, reference: str) -> StoreSubscription:
        latest = await self._fetch_last_transaction(reference)
        transaction = self._verify_transaction(latest.signed_transaction_info)
        renewal = self._verify_renewal(latest.signed_renewal_info)
        expires_at = transaction.revocation_date or transaction.expires_date
        if latest.status == GRACE_PERIOD_STATUS and renewal.grace_period_expires_date:
            expires_at = renewal.grace_period_expires_date
        return StoreSubscription(
            reference=reference,
            account_id=transaction.app_account_token,
            status=STATUSES[latest.status],
            expires_at=expires_at,
            auto_renew=renewal.auto_renew_status,
        )

    async def acknowledge_purchase(self, reference: str) -> None:
        """The App Store has no server-side acknowledgement: the device finishes the transaction."""

    def _verify_transaction(self, jws: str) -> Transaction:
        try:
            transaction = Transaction.model_validate(verify_jws(jws, self._root))
        except ValidationError as error:
            raise InvalidReceiptError("The JWS is not a subscription transaction.") from error
        settings = self._settings
        expected = (
            settings.apple_bundle_id,
            settings.apple_environment,
            settings.subscription_product_id,
        )
        actual = (transaction.bundle_id, transaction.environment, transaction.product_id)
        if actual != expected:
            raise InvalidReceiptError(
                f"(bundleId, environment, productId) is {actual} instead of {expected}."
            )
        return transaction

    def _verify_renewal(self, jws: str) -> Renewal:
        try:
            return Renewal.model_validate(verify_jws(jws, self._root))
        except ValidationError as error:
            raise StoreUnavailableError("signedRenewalInfo has an unexpected format.") from error

    async def _fetch_last_transaction(self, reference: str) -> LastTransaction:
        url = f"{self._settings.apple_api_url.rstrip('/')}/inApps/v1/subscriptions/{reference}"
        headers = {"Authorization": f"Bearer {self._sign_api_token()}"}
        try:
            response = await self._http_client.get(url, headers=headers)
            if response.status_code in (400, 404):
                raise InvalidReceiptError(f"The App Store returned status={response.status_code}.")
            groups = StatusResponse.model_validate_json(response.raise_for_status().content).data
        except (httpx.HTTPError, ValidationError) as error:
            raise StoreUnavailableError(
                f"The App Store request failed with {type(error).__name__}."
            ) from error
        for group in groups:
            for transaction in group.last_transactions:
                if transaction.original_transaction_id == reference:
                    return transaction
        raise InvalidReceiptError("The App Store lists no subscription for the transaction.")

    def _sign_api_token(self) -> str:
        now = get_now()
        claims = {
            "iss": self._settings.apple_issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.apple_bundle_id,
        }
        headers = {"kid": self._settings.apple_key_id}
        return jwt.encode(claims, self._private_key, algorithm="ES256", headers=headers)
