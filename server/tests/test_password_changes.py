from unittest.mock import AsyncMock
from uuid import UUID

import pytest

from app.gateways.mail import MailUnavailableError
from app.services import password_changes
from app.services.passwords import hash_password
from app.services.qr_seeds import renew_qr_seed
from dev.fakes.outbox import get_latest_message
from tests.account_support import (
    NEW_PASSWORD,
    PHONE,
    RESEND_INTERVAL,
    build_wrong_code,
    confirm_identity,
    count_rows,
    post_login,
    post_verification,
    put_phone,
    read_code,
    request_phone_code,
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


async def test_reset_of_an_unverified_email_removes_the_phone(client, rider, email, clock):
    get_json(await put_phone(rider))
    await reset_password(client, email)
    clock.shift(RESEND_INTERVAL)
    response = await post_verification(client, await request_phone_code(client), profile=None)
    assert get_error(response) == (422, "profile_required")


async def test_reset_mail_announces_the_removal_of_the_phone(client, rider, email):
    get_json(await put_phone(rider))
    await post_reset_code(client, email, language="en")
    assert "removes the mobile number" in get_latest_message(email)


async def test_reset_of_a_verified_email_keeps_the_phone(client, rider, email, clock):
    await confirm_identity(rider)
    await rider.post("/me/email-code", json={"email": email})
    get_json(await rider.put("/me/email", json={"email": email, "code": read_code(email)}))
    get_json(await put_phone(rider))
    clock.shift(RESEND_INTERVAL)
    assert (await reset_password(client, email))["user"]["phone"] == PHONE


async def test_reset_verifies_the_email(client, rider, email, clock):
    token = (await reset_password(client, email))["token"]
    rider.headers["Authorization"] = f"Bearer {token}"
    await rider.post("/me/identity-check", json={"password": NEW_PASSWORD})
    await rider.post("/me/phone-code", json={"phone": PHONE})
    get_json(await rider.put("/me/phone", json={"phone": PHONE, "code": read_code(PHONE)}))
    clock.shift(RESEND_INTERVAL)
    assert (await reset_password(client, email))["user"]["phone"] == PHONE


async def test_change_in_flight_does_not_undo_a_reset(client, rider, email, monkeypatch):
    async def hash_after_reset(password):
        monkeypatch.setattr(password_changes, "hash_password", hash_password)
        await reset_password(client, email)
        return await hash_password(password)

    monkeypatch.setattr(password_changes, "hash_password", hash_after_reset)
    assert get_error(await put_password(rider)) == (401, "unauthenticated")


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
