from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import jwt
import pytest

from app.jobs import clean_credentials
from app.services.accounts import suspend_user
from tests.account_support import count_rows, post_login
from tests.support import PASSWORD, build_registration, get_error, get_json, sign_up


async def test_registration_takes_the_state_from_the_city(rider):
    profile = get_json(await rider.get("/me"))
    assert (profile["city"], profile["state"], profile["role"]) == ("São Paulo", "SP", "rider")


async def test_registration_normalizes_email_and_name(app):
    rider = await sign_up(app, email="  Joao@Example.COM ", name="  Joa\u0303o   Silva ")
    assert (rider.user["email"], rider.user["name"]) == ("joao@example.com", "João Silva")


async def test_registration_refuses_a_taken_email(client, rider):
    body = build_registration(email=rider.user["email"].upper())
    assert get_error(await client.post("/auth/register", json=body)) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"password": "x" * 7},
        {"password": "x" * 257},
        {"email": "not an address"},
        {"name": "   "},
        {"name": "a\x00b"},
        {"cityCode": 1234567},
        {"role": "operator"},
    ],
)
async def test_registration_names_the_invalid_field(client, fields):
    response = await client.post("/auth/register", json=build_registration(**fields))
    assert get_json(response, 422)["params"]["fields"] == list(fields)


async def test_sign_in_ignores_the_case_of_the_email(client, rider):
    body = {"email": rider.user["email"].upper(), "password": PASSWORD}
    assert get_json(await client.post("/auth/login", json=body))["user"] == rider.user


async def test_sign_in_failure_does_not_reveal_whether_the_account_exists(client, rider):
    responses = [
        await client.post("/auth/login", json={"email": email, "password": "wrong password"})
        for email in (rider.user["email"], "nobody@example.com")
    ]
    assert get_json(responses[0], 401) == get_json(responses[1], 401)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_request_without_a_valid_token_is_unauthenticated(client, headers):
    assert get_error(await client.get("/me", headers=headers)) == (401, "unauthenticated")


async def test_token_expires_after_60_days(rider, clock):
    clock.shift(timedelta(days=60, seconds=5))
    assert (await rider.get("/me")).status_code == 401


async def test_cached_token_still_expires(rider, clock):
    get_json(await rider.get("/me"))
    clock.shift(timedelta(days=60))
    assert get_error(await rider.get("/me")) == (401, "unauthenticated")


async def test_token_is_decoded_once(rider, monkeypatch):
    decode = Mock(wraps=jwt.decode)
    monkeypatch.setattr(jwt, "decode", decode)
    for _ in range(3):
        get_json(await rider.get("/me"))
    assert decode.call_count == 1


async def test_sign_out_revokes_the_token(rider):
    await rider.post("/auth/logout")
    assert (await rider.get("/me")).status_code == 401


async def test_renewed_token_lasts_60_more_days(rider, clock):
    clock.shift(timedelta(days=59))
    token = get_json(await rider.post("/auth/renew"))["token"]
    clock.shift(timedelta(days=59))
    assert (await rider.get("/me", headers={"Authorization": f"Bearer {token}"})).is_success


async def test_sign_out_also_revokes_a_renewed_token(rider):
    token = get_json(await rider.post("/auth/renew"))["token"]
    await rider.post("/auth/logout")
    assert (await rider.get("/me", headers={"Authorization": f"Bearer {token}"})).status_code == 401


async def test_cleanup_deletes_only_expired_sessions(rider, other_rider, resources, clock):
    clock.shift(timedelta(days=59))
    await rider.post("/auth/renew")
    clock.shift(timedelta(days=2))
    await clean_credentials.run_job(resources)
    assert await count_rows(resources, "auth_sessions") == 1


async def test_profile_update_changes_only_the_given_fields(rider):
    await rider.patch("/me", json={"cityCode": 4314902, "notifiesClubs": False})
    changes = {"cityCode": 4314902, "city": "Porto Alegre", "state": "RS", "notifiesClubs": False}
    assert get_json(await rider.get("/me")) == rider.user | changes


@pytest.mark.parametrize(
    "fields", [{"name": None}, {"cityCode": 1234567}, {"role": "operator"}, {"email": "a@b.com"}]
)
async def test_profile_update_names_the_invalid_field(rider, fields):
    assert get_json(await rider.patch("/me", json=fields), 422)["params"]["fields"] == list(fields)


@pytest.fixture
async def suspended_rider(rider, resources):
    async with resources.database.open_transaction() as session:
        await suspend_user(session, UUID(rider.user["id"]))
    return rider


async def test_suspension_revokes_the_token(suspended_rider):
    assert (await suspended_rider.get("/me")).status_code == 401


async def test_suspended_user_cannot_sign_in(client, suspended_rider):
    response = await post_login(client, suspended_rider.user["email"])
    assert get_error(response) == (403, "account_suspended")
