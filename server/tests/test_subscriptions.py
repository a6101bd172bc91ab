import io
import json
from datetime import timedelta
from decimal import Decimal
from uuid import UUID
from zipfile import ZipFile

import pytest

from app.clock import get_today
from app.gateways import create_gateways
from app.main import create_app
from app.models.benefit_use import BenefitUse
from app.services.billing import VERIFICATIONS_PER_HOUR
from tests.partner_support import create_partner
from tests.passport_support import fetch_passport
from tests.subscription_support import fetch_subscription, post_receipt, subscribe
from tests.support import get_error, get_json, list_items, sign_up

BENEFIT_TEXT = "Desconto secreto de 15%"


async def test_new_rider_has_no_subscription(rider):
    assert (await fetch_subscription(rider))["subscriptionStatus"] == "none"


async def test_plan_has_the_configured_price(rider):
    assert get_json(await rider.get("/billing/plan")) == {
        "productId": "premium_monthly",
        "priceBRL": "19.90",
        "stores": ["fake"],
    }


@pytest.mark.parametrize(
    ("state", "status", "is_subscriber"),
    [
        ("active", "active", True),
        ("ending", "active", True),
        ("past_due", "past_due", False),
        ("canceled", "canceled", False),
    ],
)
async def test_receipt_sets_the_status(rider, state, status, is_subscriber):
    assert (await subscribe(rider, state))["subscriptionStatus"] == status
    assert (await fetch_passport(rider))["isSubscriber"] is is_subscriber


@pytest.mark.parametrize(("state", "status"), [("ending", "canceled"), ("active", "past_due")])
async def test_expiry_is_checked_on_read(rider, clock, state, status):
    await subscribe(rider, state)
    clock.shift(timedelta(days=30, minutes=-1))
    assert (await fetch_passport(rider))["isSubscriber"]
    clock.shift(timedelta(minutes=1))
    assert not (await fetch_passport(rider))["isSubscriber"]
    assert (await fetch_subscription(rider))["subscriptionStatus"] == status


async def test_production_server_rejects_the_fake_receipt(app, settings, external_services):
    production_app = create_app(settings, create_gateways(settings, external_services))
    async with production_app.router.lifespan_context(production_app):
        rider = await sign_up(production_app)
        response = await post_receipt(rider, "fake", f"{rider.user['id']}:active")
    assert get_error(response) == (422, "invalid_receipt")


async def test_verifications_are_rate_limited(rider):
    for _ in range(VERIFICATIONS_PER_HOUR):
        await subscribe(rider)
    assert get_error(await post_receipt(rider, "fake", "x")) == (429, "too_many_receipts")


@pytest.fixture
async def partner(app, resources, rider):
    """A partner that has applied its benefit to rider twice, once with no amount."""
    partner = (await create_partner(app, benefit_text=BENEFIT_TEXT)).partner
    async with resources.database.open_transaction() as session:
        for days_ago, discount_brl in enumerate([Decimal("18.50"), None]):
            use = BenefitUse(
                rider_id=UUID(rider.user["id"]),
                partner_id=UUID(partner["id"]),
                code_key=f"qr:{days_ago}",
                date=get_today() - timedelta(days=days_ago),
                benefit_text=BENEFIT_TEXT,
                discount_brl=discount_brl,
            )
            session.add(use)
    return partner


async def test_subscriber_sees_the_used_benefits(rider, partner):
    await subscribe(rider)
    use = (await list_items(rider, "/billing/benefits"))[0]
    assert (use["partnerName"], use["benefitText"]) == (partner["name"], BENEFIT_TEXT)


async def test_benefit_totals_count_only_the_riders_uses(rider, other_rider, partner):
    path = "/billing/benefits/totals"
    assert get_json(await rider.get(path)) == {"useCount": 2, "discountBRL": "18.50"}
    assert get_json(await other_rider.get(path)) == {"useCount": 0, "discountBRL": "0.00"}


async def list_paths_with_benefit_text(app, rider, partner):
    """Request every GET route that has no path parameter, or only partnerId."""
    templates = [path for path, methods in app.openapi()["paths"].items() if "get" in methods]
    paths = [template.replace("{partnerId}", partner["id"]) for template in templates]
    position = {"lat": partner["lat"], "lng": partner["lng"]}
    return [
        path
        for path in paths
        if "{" not in path and BENEFIT_TEXT in (await rider.get(path, params=position)).text
    ]


@pytest.mark.parametrize("state", ["past_due", "canceled"])
async def test_benefit_text_is_absent_from_responses_to_a_non_subscriber(
    app, rider, partner, state
):
    await subscribe(rider)
    assert f"/partners/{partner['id']}" in await list_paths_with_benefit_text(app, rider, partner)
    await subscribe(rider, state)
    assert await list_paths_with_benefit_text(app, rider, partner) == []


async def test_data_export_has_the_uses_without_the_benefit_text(rider, partner):
    archive = ZipFile(io.BytesIO((await rider.get("/me/export")).content))
    uses = archive.read("data/benefit_uses.json").decode()
    assert len(json.loads(uses)) == 2
    assert BENEFIT_TEXT not in uses
