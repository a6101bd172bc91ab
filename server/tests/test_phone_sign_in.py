import asyncio
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest

from app.gateways.sms import SmsUnavailableError
from app.phone_numbers import normalize_mobile_number
from app.schemas.account import PhoneCodeRequest
from app.services.code_delivery import send_sms_code
from app.services.verification_codes import CodePurpose
from tests.account_support import (
    OTHER_PHONE,
    PHONE,
    RESEND_INTERVAL,
    build_wrong_code,
    post_phone_code,
    post_verification,
    request_identity_code,
    request_phone_code,
    sign_up_by_phone,
)
from tests.support import get_error, get_json

EXPIRED = (403, "verification_code_expired")


@pytest.fixture
async def code(client):
    return await request_phone_code(client)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(11) 98765-4321", PHONE),
        ("+55 11 98765 4321", PHONE),
        ("011987654321", PHONE),
        ("55987654321", "+5555987654321"),
        ("5555987654321", "+5555987654321"),
    ],
)
def test_mobile_number_is_normalized(text, expected):
    assert normalize_mobile_number(text) == expected


@pytest.mark.parametrize("phone", ["1133334444", "20987654321", "+14155552671", f"{PHONE} {PHONE}"])
async def test_other_numbers_are_refused(client, phone):
    assert get_json(await post_phone_code(client, phone), 422)["params"]["fields"] == ["phone"]


async def test_code_and_profile_create_an_account(client, code):
    user = get_json(await post_verification(client, code))["user"]
    assert (user["phone"], user["email"], user["hasPassword"]) == (PHONE, None, False)


async def test_new_phone_needs_a_profile(client, code):
    response = await post_verification(client, code, profile=None)
    assert get_error(response) == (422, "profile_required")


async def test_missing_profile_leaves_the_code_valid(client, code):
    await post_verification(client, code, profile=None)
    assert (await post_verification(client, code)).status_code == 200


async def test_code_signs_in_to_the_existing_account(app, client, clock):
    rider = await sign_up_by_phone(app, clock)
    response = await post_verification(client, await request_phone_code(client), profile=None)
    assert get_json(response)["user"] == rider.user


async def test_code_response_does_not_reveal_an_account(app, client, clock):
    await sign_up_by_phone(app, clock)
    known, unknown = [await post_phone_code(client, phone) for phone in (PHONE, OTHER_PHONE)]
    assert get_json(known, 202) == get_json(unknown, 202)


async def test_concurrent_uses_of_a_code_succeed_once(client, code):
    responses = await asyncio.gather(*(post_verification(client, code) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 403, 403]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 200), (600, 403)])
async def test_code_lasts_10_minutes(client, code, clock, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))
    assert (await post_verification(client, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 403)])
async def test_code_allows_5_attempts(client, code, failure_count, expected_status):
    wrong_code = build_wrong_code(code)
    await asyncio.gather(*(post_verification(client, wrong_code) for _ in range(failure_count)))
    assert (await post_verification(client, code)).status_code == expected_status


async def test_code_is_bound_to_its_phone(client, code):
    assert get_error(await post_verification(client, code, OTHER_PHONE)) == EXPIRED


async def test_code_is_bound_to_its_purpose(app, client, clock):
    identity_code = await request_identity_code(await sign_up_by_phone(app, clock))
    assert get_error(await post_verification(client, identity_code)) == EXPIRED


async def test_new_code_replaces_the_previous_one(client, clock, monkeypatch):
    codes = iter(["111111", "222222"])
    monkeypatch.setattr("app.services.code_delivery.generate_code", lambda: next(codes))
    await post_phone_code(client)
    clock.shift(RESEND_INTERVAL)
    await post_phone_code(client)
    assert get_error(await post_verification(client, "111111")) == (403, "verification_code_wrong")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(50, 429), (60, 202)])
@pytest.mark.usefixtures("code")
async def test_sends_are_60_seconds_apart(client, clock, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))
    assert (await post_phone_code(client)).status_code == expected_status


async def test_eleventh_send_of_a_day_is_refused(client, clock):
    for _ in range(10):
        await request_phone_code(client)
        clock.shift(RESEND_INTERVAL)
    assert get_error(await post_phone_code(client)) == (429, "daily_code_limit")


async def test_failed_send_can_be_repeated_at_once(client, external_services):
    responses = [httpx.Response(503), None]
    external_services.handlers["kannel.fake"] = lambda _: responses.pop(0)
    assert [(await post_phone_code(client)).status_code for _ in range(2)] == [503, 202]


async def test_code_needs_a_configured_gateway(resources):
    resources = replace(resources, gateways=replace(resources.gateways, sms=None))
    with pytest.raises(SmsUnavailableError, match="KANNEL_URL"):
        await send_sms_code(resources, CodePurpose.SIGN_IN, PhoneCodeRequest(phone=PHONE), "")
