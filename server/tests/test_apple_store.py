from dataclasses import dataclass, field
from datetime import timedelta

import httpx
import jwt
import pytest

from app.gateways import create_gateways
from app.jobs.refresh_subscriptions import run_job
from tests.apple_support import (
    CHAIN,
    ROOT,
    CertifiedKey,
    build_chain,
    convert_to_milliseconds,
    encode_private_key,
    sign_jws,
)
from tests.subscription_support import fetch_subscription, post_receipt
from tests.support import START_TIME, get_error, get_json

API_KEY = CertifiedKey("API").key
EXPIRES_AT = START_TIME + timedelta(days=30)
FOREIGN_CHAIN = build_chain(root=CertifiedKey("Root"))


@dataclass
class AppStore:
    """Answers Get All Subscription Statuses for one subscription."""

    transaction: dict
    status: int = 1
    renewal: dict = field(default_factory=lambda: {"autoRenewStatus": 1})

    def respond(self, request):
        assert request.url.path == "/inApps/v1/subscriptions/2000001"
        last_transaction = {
            "status": self.status,
            "originalTransactionId": "2000001",
            "signedTransactionInfo": sign_jws(self.transaction),
            "signedRenewalInfo": sign_jws(self.renewal),
        }
        return httpx.Response(200, json={"data": [{"lastTransactions": [last_transaction]}]})


@pytest.fixture
def gateways(settings, external_services, tmp_path):
    """The production gateways, with Apple configured."""
    settings.apple_root_certificate_path = tmp_path / "root.cer"
    settings.apple_root_certificate_path.write_bytes(ROOT.der)
    settings.apple_private_key_path = tmp_path / "key.p8"
    settings.apple_private_key_path.write_text(encode_private_key(API_KEY))
    settings.apple_api_url = "http://apple.fake"
    settings.apple_issuer_id, settings.apple_key_id = "issuer-1", "key-1"
    return create_gateways(settings, external_services)


@pytest.fixture
def store(external_services, rider):
    store = AppStore(
        {
            "originalTransactionId": "2000001",
            "bundleId": "br.com.guidao.app",
            "environment": "Production",
            "productId": "premium_monthly",
            "appAccountToken": rider.user["id"].upper(),
            "expiresDate": convert_to_milliseconds(EXPIRES_AT),
        }
    )
    external_services.handlers["apple.fake"] = store.respond
    return store


async def post_transaction(rider, store):
    return await post_receipt(rider, "apple", sign_jws(store.transaction))


async def test_valid_transaction_subscribes(rider, store):
    assert get_json(await post_transaction(rider, store)) == {
        "subscriptionStatus": "active",
        "subscribedUntil": "2026-07-15T12:00:00Z",
        "autoRenew": True,
    }


async def test_status_request_carries_a_signed_token(rider, store, external_services):
    await post_transaction(rider, store)
    token = external_services.requests[0].headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, API_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer-1", "br.com.guidao.app")
    assert jwt.get_unverified_header(token)["kid"] == "key-1"


@pytest.mark.parametrize(
    "signing",
    [
        pytest.param({"chain": FOREIGN_CHAIN}, id="another root"),
        pytest.param({"chain": [*FOREIGN_CHAIN[:2], ROOT]}, id="configured root appended"),
        pytest.param({"chain": [FOREIGN_CHAIN[0], *CHAIN[1:]]}, id="leaf of another issuer"),
        pytest.param({"chain": CHAIN[:2]}, id="two certificates"),
        pytest.param({"chain": build_chain(leaf_oid=None)}, id="no leaf extension"),
        pytest.param({"chain": build_chain(intermediate_oid=None)}, id="no intermediate extension"),
        pytest.param({"chain": build_chain(is_authority=False)}, id="intermediate is not a CA"),
        pytest.param({"key": API_KEY}, id="signed by another key"),
    ],
)
async def test_untrusted_signature_is_rejected(rider, store, signing):
    response = await post_receipt(rider, "apple", sign_jws(store.transaction, **signing))
    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"productId": "other"},
        {"originalTransactionId": "../1"},
        {"signedDate": convert_to_milliseconds(START_TIME + timedelta(days=366))},
    ],
)
async def test_transaction_with_an_invalid_field_is_rejected(rider, store, fields):
    response = await post_receipt(rider, "apple", sign_jws(store.transaction | fields))
    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["x", "a.b.c", jwt.encode({}, None, algorithm="none")])
async def test_malformed_receipt_is_rejected(rider, receipt):
    assert get_error(await post_receipt(rider, "apple", receipt)) == (422, "invalid_receipt")


async def test_transaction_of_another_account_is_rejected(other_rider, store):
    response = await post_transaction(other_rider, store)
    assert get_error(response) == (409, "receipt_of_another_account")


@pytest.mark.parametrize(
    ("status", "expected"), [(2, "canceled"), (3, "past_due"), (5, "canceled")]
)
async def test_store_status_overrides_an_unexpired_receipt(rider, store, status, expected):
    store.status = status
    assert get_json(await post_transaction(rider, store))["subscriptionStatus"] == expected


async def test_grace_period_extends_the_subscription(rider, store, clock):
    store.status = 4
    store.renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(
        EXPIRES_AT + timedelta(days=6)
    )
    clock.move_to(EXPIRES_AT + timedelta(days=1))
    assert get_json(await post_transaction(rider, store))["subscriptionStatus"] == "active"


async def test_store_outage_is_reported(rider, store, external_services):
    external_services.handlers["apple.fake"] = lambda _request: httpx.Response(429)
    assert get_error(await post_transaction(rider, store)) == (503, "store_unavailable")


async def test_daily_refresh_sees_a_cancellation(resources, rider, store, clock):
    await post_transaction(rider, store)
    store.renewal["autoRenewStatus"] = 0
    clock.shift(timedelta(days=1))
    await run_job(resources)
    subscription = await fetch_subscription(rider)
    assert (subscription["subscriptionStatus"], subscription["autoRenew"]) == ("active", False)


async def test_refresh_skips_a_subscription_checked_within_a_day(
    resources, rider, store, clock, external_services
):
    await post_transaction(rider, store)
    clock.shift(timedelta(hours=23))
    await run_job(resources)
    assert len(external_services.requests) == 1


async def test_refresh_sees_a_renewal_at_expiry(resources, rider, store, clock):
    clock.move_to(EXPIRES_AT - timedelta(hours=1))
    await post_transaction(rider, store)
    store.transaction["expiresDate"] = convert_to_milliseconds(EXPIRES_AT + timedelta(days=30))
    clock.move_to(EXPIRES_AT)
    await run_job(resources)
    assert (await fetch_subscription(rider))["subscriptionStatus"] == "active"


async def test_refresh_sees_a_late_renewal_within_an_hour(resources, rider, store, clock):
    await post_transaction(rider, store)
    clock.move_to(EXPIRES_AT)
    await run_job(resources)
    store.transaction["expiresDate"] = convert_to_milliseconds(EXPIRES_AT + timedelta(days=30))
    clock.shift(timedelta(hours=1))
    await run_job(resources)
    assert (await fetch_subscription(rider))["subscriptionStatus"] == "active"


async def test_refresh_ignores_a_period_that_another_account_bought(
    resources, rider, other_rider, store, clock
):
    await post_transaction(rider, store)
    store.transaction["appAccountToken"] = other_rider.user["id"]
    store.transaction["expiresDate"] = convert_to_milliseconds(EXPIRES_AT + timedelta(days=30))
    clock.move_to(EXPIRES_AT)
    await run_job(resources)
    assert (await fetch_subscription(rider))["subscribedUntil"] == "2026-07-15T12:00:00Z"


@pytest.mark.parametrize("status_code", [404, 500])
async def test_failed_refresh_keeps_the_status(
    resources, rider, store, clock, external_services, status_code
):
    await post_transaction(rider, store)
    external_services.handlers["apple.fake"] = lambda _request: httpx.Response(status_code)
    clock.shift(timedelta(days=1))
    await run_job(resources)
    assert (await fetch_subscription(rider))["subscriptionStatus"] == "active"
