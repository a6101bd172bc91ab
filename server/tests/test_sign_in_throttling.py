import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from app.services.throttling import PASSWORD_FAILURES_PER_IP, REGISTRATIONS_PER_IP, count_uses
from tests.account_support import create_client, post_login
from tests.support import build_registration, get_error, get_json


async def fail_sign_ins(client, email, attempt_count):
    attempts = (post_login(client, email, "wrong password") for _ in range(attempt_count))
    return [response.status_code for response in await asyncio.gather(*attempts)]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_account_allows_10_failures(client, rider, failure_count, expected_status):
    await fail_sign_ins(client, rider.user["email"], failure_count)
    assert (await post_login(client, rider.user["email"])).status_code == expected_status


async def test_unknown_account_is_throttled_too(client):
    statuses = await fail_sign_ins(client, "nobody@example.com", 12)
    assert sorted(statuses) == [401] * 10 + [429] * 2


async def test_throttle_reports_the_remaining_time(client, rider, clock):
    await fail_sign_ins(client, rider.user["email"], 10)
    clock.shift(timedelta(minutes=5))
    response = await post_login(client, rider.user["email"])
    assert get_json(response, 429)["params"] == {"retryAfterMinutes": 10}


async def test_throttle_ends_after_15_minutes(client, rider, clock):
    await fail_sign_ins(client, rider.user["email"], 10)
    clock.shift(timedelta(minutes=15))
    assert (await post_login(client, rider.user["email"])).status_code == 200


async def test_successful_sign_ins_are_not_counted(client, rider):
    responses = [await post_login(client, rider.user["email"]) for _ in range(11)]
    assert {response.status_code for response in responses} == {200}


async def test_ip_throttle_affects_only_its_address(app, resources, rider):
    for _ in range(PASSWORD_FAILURES_PER_IP.limit):
        await count_uses(resources, {PASSWORD_FAILURES_PER_IP: "192.0.2.1"})
    throttled, other = [
        await post_login(create_client(app, ip_address), rider.user["email"])
        for ip_address in ("192.0.2.1", "192.0.2.2")
    ]
    assert (get_error(throttled), other.status_code) == ((429, "too_many_attempts"), 200)


async def test_registration_is_throttled_per_ip_address(app, monkeypatch):
    throttle = replace(REGISTRATIONS_PER_IP, limit=1)
    monkeypatch.setattr("app.services.sign_in.REGISTRATIONS_PER_IP", throttle)
    responses = [
        await create_client(app, ip_address).post("/auth/register", json=build_registration())
        for ip_address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")
    ]
    assert [response.status_code for response in responses] == [201, 429, 201]
