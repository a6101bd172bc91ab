import asyncio
from datetime import datetime, timedelta

import pytest
from sqlmodel import select

from app.models.benefit_use import BenefitUse
from tests.booking_support import create_booking
from tests.identity_support import (
    build_payload,
    post_benefit,
    post_booking_code,
    post_scan,
    scan_rider,
)
from tests.partner_support import create_partner
from tests.subscription_support import subscribe
from tests.support import create_bike, get_error, get_json

BENEFIT_TEXT = "10% de desconto na mão de obra"


@pytest.fixture
async def owner(app):
    return await create_partner(app, benefit_text=BENEFIT_TEXT)


@pytest.fixture
async def subscriber(rider):
    await subscribe(rider)
    return rider


async def list_benefit_uses(resources):
    async with resources.database.open_reader() as session:
        return (await session.exec(select(BenefitUse))).all()


async def test_applying_records_the_benefit_and_discount(resources, owner, subscriber, bike):
    await post_benefit(owner, await scan_rider(owner, subscriber, bike), discountBRL="12.5")
    [use] = await list_benefit_uses(resources)
    assert (use.benefit_text, str(use.discount_brl)) == (BENEFIT_TEXT, "12.50")


async def test_the_scan_of_a_non_subscriber_withholds_the_benefit_text(owner, rider, bike):
    scan = await scan_rider(owner, rider, bike)
    assert (scan["benefitStatus"], scan["benefitText"]) == ("not_subscriber", None)


async def test_a_non_subscriber_gets_no_benefit(owner, rider, bike):
    response = await post_benefit(owner, await scan_rider(owner, rider, bike))
    assert get_error(response) == (409, "benefit_not_subscriber")


async def test_a_partner_without_a_benefit_applies_none(app, subscriber, bike):
    owner = await create_partner(app)
    response = await post_benefit(owner, await scan_rider(owner, subscriber, bike))
    assert get_error(response) == (409, "benefit_not_offered")


async def test_concurrent_repeats_of_one_request_return_one_use(resources, owner, subscriber, bike):
    scan = await scan_rider(owner, subscriber, bike)
    responses = await asyncio.gather(*(post_benefit(owner, scan) for _ in range(5)))
    [use] = await list_benefit_uses(resources)
    assert [get_json(response)["id"] for response in responses] == [str(use.id)] * 5


async def test_concurrent_requests_with_different_codes_apply_one_benefit(owner, subscriber, bike):
    scans = [await scan_rider(owner, subscriber, bike, age) for age in (0, 30, 60, 90)]
    responses = await asyncio.gather(*(post_benefit(owner, scan) for scan in scans))
    expected = [(201, None)] + [(409, "benefit_used_today")] * 3
    assert sorted(map(get_error, responses)) == expected


async def test_a_consumed_code_is_refused_at_another_partner(app, owner, subscriber, bike):
    other_owner = await create_partner(app, benefit_text=BENEFIT_TEXT)
    payload = await build_payload(subscriber, bike)
    await post_benefit(owner, get_json(await post_scan(owner, payload)))
    response = await post_benefit(other_owner, get_json(await post_scan(other_owner, payload)))
    assert get_error(response) == (409, "benefit_code_used")


async def test_a_new_code_works_at_another_partner_on_the_same_day(app, owner, subscriber, bike):
    other_owner = await create_partner(app, benefit_text=BENEFIT_TEXT)
    await post_benefit(owner, await scan_rider(owner, subscriber, bike, age_seconds=60))
    response = await post_benefit(other_owner, await scan_rider(other_owner, subscriber, bike))
    assert response.status_code == 201


async def test_the_daily_limit_covers_every_bike_of_the_rider(owner, subscriber, bike):
    await post_benefit(owner, await scan_rider(owner, subscriber, bike, age_seconds=60))
    scan = await scan_rider(owner, subscriber, await create_bike(subscriber))
    assert scan["benefitStatus"] == "used_today"


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [("2026-06-15T23:59:00-03:00", "used_today"), ("2026-06-16T00:00:00-03:00", "available")],
)
async def test_the_daily_limit_resets_at_midnight_in_sao_paulo(
    clock, owner, subscriber, bike, instant, expected_status
):
    await post_benefit(owner, await scan_rider(owner, subscriber, bike))
    clock.move_to(datetime.fromisoformat(instant).timestamp())
    assert (await scan_rider(owner, subscriber, bike))["benefitStatus"] == expected_status


async def test_a_booking_code_is_consumed_once(clock, owner, subscriber, bike):
    booking = await create_booking(subscriber, bike, owner, status="confirmed")
    await post_benefit(owner, get_json(await post_booking_code(owner, booking["code"])))
    clock.shift(timedelta(days=1))
    scan = get_json(await post_booking_code(owner, booking["code"]))
    assert scan["benefitStatus"] == "code_used"


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected"), [(14, (201, None)), (15, (422, "scan_expired"))]
)
async def test_a_scan_lasts_15_minutes(clock, owner, subscriber, bike, elapsed_minutes, expected):
    scan = await scan_rider(owner, subscriber, bike)
    clock.shift(timedelta(minutes=elapsed_minutes))
    assert get_error(await post_benefit(owner, scan)) == expected


async def test_the_scan_of_another_partner_is_refused(app, owner, subscriber, bike):
    other_owner = await create_partner(app, benefit_text=BENEFIT_TEXT)
    response = await post_benefit(other_owner, await scan_rider(owner, subscriber, bike))
    assert get_error(response) == (422, "scan_expired")


async def test_a_scan_token_is_not_a_bearer_token(client, owner, subscriber, bike):
    scan = await scan_rider(owner, subscriber, bike)
    response = await client.get("/me", headers={"Authorization": f"Bearer {scan['scanToken']}"})
    assert get_error(response) == (401, "unauthenticated")
