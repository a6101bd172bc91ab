import json
from dataclasses import dataclass, field
from datetime import timedelta
from urllib.parse import parse_qs

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from app.gateways import create_gateways
from app.jobs.refresh_subscriptions import run_job
from tests.apple_support import encode_private_key
from tests.subscription_support import fetch_subscription, post_receipt
from tests.support import get_error, get_json

ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
TOKEN_URL = "http://google.fake/token"
PURCHASES_PATH = "/androidpublisher/v3/applications/br.com.guidao.app/purchases"


@dataclass
class PlayStore:
    account_id: str
    purchases: dict = field(default_factory=dict)
    acknowledged_paths: list = field(default_factory=list)
    acknowledgement_status_code: int = 200

    def add_purchase(self, token, state="ACTIVE", expiry_time="2026-07-15T12:00:00Z", **fields):
        line_item = {
            "productId": "premium_monthly",
            "expiryTime": expiry_time,
            "autoRenewingPlan": {"autoRenewEnabled": True} if state == "ACTIVE" else {},
        }
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": self.account_id},
            "lineItems": [line_item],
            **fields,
        }

    def respond(self, request):
        if request.url == TOKEN_URL:
            return httpx.Response(200, json={"access_token": "access-1", "expires_in": 3600})
        assert request.headers["Authorization"] == "Bearer access-1"
        path = request.url.path.removeprefix(PURCHASES_PATH)
        if request.method == "POST":
            self.acknowledged_paths.append(path)
            return httpx.Response(self.acknowledgement_status_code)
        purchase = self.purchases.get(path.removeprefix("/subscriptionsv2/tokens/"))
        return httpx.Response(200, json=purchase) if purchase else httpx.Response(404)


@pytest.fixture
def gateways(settings, external_services, tmp_path):
    """The production gateways, with Google configured."""
    account = {"client_email": "api@example.com", "private_key": encode_private_key(ACCOUNT_KEY)}
    settings.google_service_account_path = tmp_path / "account.json"
    settings.google_service_account_path.write_text(json.dumps(account))
    settings.google_api_url, settings.google_token_url = "http://google.fake", TOKEN_URL
    return create_gateways(settings, external_services)


@pytest.fixture
def store(external_services, rider):
    store = PlayStore(rider.user["id"])
    store.add_purchase("token.1")
    external_services.handlers["google.fake"] = store.respond
    return store


async def post_token(rider, token="token.1"):
    return await post_receipt(rider, "google", token)


@pytest.mark.parametrize(
    ("state", "status", "auto_renew"),
    [
        ("ACTIVE", "active", True),
        ("IN_GRACE_PERIOD", "active", False),
        ("CANCELED", "active", False),
        ("ON_HOLD", "past_due", False),
        ("EXPIRED", "canceled", False),
        ("PAUSED", "canceled", False),
    ],
)
async def test_state_maps_to_a_status(rider, store, state, status, auto_renew):
    store.add_purchase("token.1", state)
    subscription = get_json(await post_token(rider))
    assert (subscription["subscriptionStatus"], subscription["autoRenew"]) == (status, auto_renew)


async def test_pending_purchase_grants_nothing(rider, store):
    store.add_purchase("token.1", "PENDING")
    assert get_error(await post_token(rider)) == (409, "purchase_pending")
    assert (await fetch_subscription(rider))["subscriptionStatus"] == "none"


async def test_one_signed_assertion_serves_several_requests(rider, store, external_services):
    await post_token(rider)
    [request] = [request for request in external_services.requests if request.url == TOKEN_URL]
    [assertion] = parse_qs(request.content.decode())["assertion"]
    claims = jwt.decode(assertion, ACCOUNT_KEY.public_key(), ["RS256"], audience=TOKEN_URL)
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


async def test_new_purchase_is_acknowledged(rider, store):
    await post_token(rider)
    assert store.acknowledged_paths == ["/subscriptions/premium_monthly/tokens/token.1:acknowledge"]


async def test_acknowledged_purchase_is_not_acknowledged_again(rider, store):
    store.add_purchase("token.1", acknowledgementState="ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED")
    get_json(await post_token(rider))
    assert store.acknowledged_paths == []


async def test_failed_acknowledgement_is_retried_in_an_hour(resources, rider, store, clock):
    store.acknowledgement_status_code = 500
    assert get_json(await post_token(rider))["subscriptionStatus"] == "active"
    clock.shift(timedelta(hours=1))
    await run_job(resources)
    assert len(store.acknowledged_paths) == 2


async def test_purchase_of_another_account_is_rejected_unacknowledged(other_rider, store):
    assert get_error(await post_token(other_rider)) == (409, "receipt_of_another_account")
    assert store.acknowledged_paths == []


async def test_purchase_without_an_account_is_rejected(rider, store):
    store.add_purchase("token.1", externalAccountIdentifiers={})
    assert get_error(await post_token(rider)) == (409, "receipt_of_another_account")


async def test_purchase_of_another_product_is_rejected(rider, store):
    store.purchases["token.1"]["lineItems"][0]["productId"] = "other"
    assert get_error(await post_token(rider)) == (422, "invalid_receipt")


@pytest.mark.parametrize("token", ["unknown", "..", "x/../token.1", "token.1?x=1"])
async def test_invalid_token_is_rejected(rider, store, token):
    assert get_error(await post_token(rider, token)) == (422, "invalid_receipt")


async def test_linked_token_is_retired(rider, store):
    await post_token(rider)
    store.add_purchase("token.2", expiry_time="2026-06-20T12:00:00Z", linkedPurchaseToken="token.1")
    subscription = get_json(await post_token(rider, "token.2"))
    assert subscription["subscribedUntil"] == "2026-06-20T12:00:00Z"


async def test_refused_credentials_are_an_outage(rider, external_services):
    external_services.handlers["google.fake"] = lambda _request: httpx.Response(400)
    assert get_error(await post_token(rider)) == (503, "store_unavailable")
