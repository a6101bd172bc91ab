from unittest.mock import AsyncMock
from uuid import UUID

import pytest

from app.gateways.mail import MailUnavailableError
from app.services.qr_seeds import renew_qr_seed
from dev.fakes.outbox import get_latest_message
from tests.account_support import (
    NEW_PASSWORD,
    build_wrong_code,
    count_rows,
    post_login,
    read_code,
)
from tests.support import PASSWORD, get_error, get_json


async def put_password(rider, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await rider.put("/me/password", json=body)


async def post_reset_code(client, email, **fields):
    return await client.post("/auth/password-reset-code", json={"email": email, **fields})


async def post_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/password-reset", json=body)


async def reset_password(client, email):
    await post_reset_code(client, email)
    return get_json(await post_reset(client, email, read_code(email)))


@pytest.fixture
def email(rider):
    return rider.user["email"]


async def test_change_replaces_the_password(client, rider, email):
    await put_password(rider)
    old, new = [await post_login(client, email, text) for text in (PASSWORD, NEW_PASSWORD)]
    assert (old.status_code, new.status_code) == (401, 200)


async def test_change_needs_the_current_password(rider):
    assert get_error(await put_password(rider, "wrong password")) == (403, "wrong_password")


async def test_change_is_throttled(rider):
    for _ in range(10):
        await put_password(rider, "wrong password")
    assert get_error(await put_password(rider)) == (429, "too_many_attempts")


async def test_change_revokes_only_the_other_sessions(client, rider, email):
    token = get_json(await post_login(client, email))["token"]
    await put_password(rider)
    other_response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert ((await rider.get("/me")).status_code, other_response.status_code) == (200, 401)


async def test_change_rotates_the_qr_seed(rider, resources):
    async with resources.database.open_transaction() as session:
        await renew_qr_seed(session, UUID(rider.user["id"]))
    await put_password(rider)
    assert await count_rows(resources, "qr_seeds") == 0


async def test_reset_signs_in(client, rider, email):
    assert (await reset_password(client, email))["user"] == rider.user


async def test_reset_revokes_earlier_sessions(client, rider, email):
    await reset_password(client, email)
    assert (await rider.get("/me")).status_code == 401


async def test_reset_unlocks_a_throttled_account(client, email):
    for _ in range(10):
        await post_login(client, email, "wrong password")
    await reset_password(client, email)
    assert (await post_login(client, email, NEW_PASSWORD)).status_code == 200


async def test_reset_needs_the_mailed_code(client, email):
    await post_reset_code(client, email)
    response = await post_reset(client, email, build_wrong_code(read_code(email)))
    assert get_error(response) == (403, "verification_code_wrong")


async def test_reset_mail_is_in_the_requested_language(client, email):
    await post_reset_code(client, email, language="en")
    assert "set a new password" in get_latest_message(email)


async def test_unknown_address_receives_no_mail(client):
    await post_reset_code(client, "unknown@example.com")
    assert get_latest_message("unknown@example.com") is None


async def test_reset_responses_do_not_reveal_an_account(client, email, monkeypatch):
    monkeypatch.setattr("app.services.code_delivery.generate_code", lambda: "111111")

    async def list_responses(address):
        responses = [
            await post_reset_code(client, address),
            await post_reset_code(client, address),
            await post_reset(client, address, "222222"),
        ]
        return [(response.status_code, response.json()) for response in responses]

    assert await list_responses(email) == await list_responses("nobody@example.com")


async def test_mail_failure_does_not_reveal_an_account(client, email, gateways):
    gateways.mailer.send_mail = AsyncMock(side_effect=MailUnavailableError("Refused."))
    assert (await post_reset_code(client, email)).status_code == 202
