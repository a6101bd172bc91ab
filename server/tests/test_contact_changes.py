from datetime import timedelta

import pytest

from tests.account_support import (
    NEW_PASSWORD,
    OTHER_PHONE,
    PHONE,
    RESEND_INTERVAL,
    confirm_identity,
    post_login,
    post_verification,
    put_phone,
    read_code,
    request_phone_code,
    sign_up_by_phone,
)
from tests.support import get_error, get_json

EMAIL = "new@example.com"
UNCONFIRMED = (403, "identity_unconfirmed")


async def put_email(rider, email=EMAIL, **fields):
    await confirm_identity(rider)
    get_json(await rider.post("/me/email-code", json={"email": email}))
    return await rider.put("/me/email", json={"email": email, "code": read_code(email), **fields})


@pytest.fixture
async def phone_rider(app, clock):
    return await sign_up_by_phone(app, clock)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/me/phone-code", {"phone": PHONE}),
        ("PUT", "/me/phone", {"phone": PHONE, "code": "123456"}),
        ("POST", "/me/email-code", {"email": EMAIL}),
        ("PUT", "/me/email", {"email": EMAIL, "code": "123456"}),
    ],
)
async def test_contact_change_needs_an_identity_check(rider, method, path, body):
    assert get_error(await rider.request(method, path, json=body)) == UNCONFIRMED


async def test_identity_check_lasts_15_minutes(rider, clock):
    await confirm_identity(rider)
    clock.shift(timedelta(minutes=15))
    assert get_error(await rider.post("/me/phone-code", json={"phone": PHONE})) == UNCONFIRMED


async def test_added_phone_signs_in_to_the_same_account(client, rider, clock):
    await put_phone(rider)
    clock.shift(RESEND_INTERVAL)
    response = await post_verification(client, await request_phone_code(client), profile=None)
    assert get_json(response)["user"]["id"] == rider.user["id"]


async def test_phone_only_account_replaces_its_phone(phone_rider):
    assert get_json(await put_phone(phone_rider, OTHER_PHONE))["phone"] == OTHER_PHONE


async def test_phone_of_another_account_is_refused(rider, phone_rider):
    assert get_error(await put_phone(rider, phone_rider.user["phone"])) == (409, "phone_taken")


async def test_changed_email_signs_in_with_the_same_password(client, rider):
    await put_email(rider)
    assert get_json(await post_login(client, EMAIL))["user"]["id"] == rider.user["id"]


async def test_email_of_another_account_is_refused(rider, other_rider):
    assert get_error(await put_email(rider, other_rider.user["email"])) == (409, "email_taken")


async def test_first_email_sets_the_password(client, phone_rider):
    await put_email(phone_rider, password=NEW_PASSWORD)
    assert (await post_login(client, EMAIL, NEW_PASSWORD)).status_code == 200


async def test_first_email_needs_a_password(phone_rider):
    assert get_json(await put_email(phone_rider), 422)["params"]["fields"] == ["password"]


async def test_email_change_cannot_replace_the_password(rider):
    assert (await put_email(rider, password=NEW_PASSWORD)).status_code == 422
