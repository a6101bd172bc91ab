"""Builders for phone accounts, verification codes and account deletion."""

import re
from datetime import timedelta

import httpx
from sqlalchemy import func, select, table

from dev.fakes.outbox import get_latest_message
from tests.support import PASSWORD, SAO_PAULO_CODE, get_json

PHONE = "+5511987654321"
OTHER_PHONE = "+5521998765432"
PROFILE = {"name": "Piloto de Teste", "cityCode": SAO_PAULO_CODE}
NEW_PASSWORD = "battery staple"
RESEND_INTERVAL = timedelta(seconds=60)


def create_client(app, ip_address="127.0.0.1"):
    transport = httpx.ASGITransport(app, client=(ip_address, 1))
    return httpx.AsyncClient(transport=transport, base_url="http://api")


def read_code(recipient):
    return re.search(r"\d{6}", get_latest_message(recipient))[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_phone_code(client, phone=PHONE):
    return await client.post("/auth/phone-code", json={"phone": phone})


async def request_phone_code(client, phone=PHONE):
    get_json(await post_phone_code(client, phone))
    return read_code(phone)


async def post_verification(client, code, phone=PHONE, profile=PROFILE):
    body = {"phone": phone, "code": code, "profile": profile}
    return await client.post("/auth/verify", json=body)


async def sign_up_by_phone(app, clock, phone=PHONE):
    """Return a signed-in client that may request another code at once."""
    client = create_client(app)
    code = await request_phone_code(client, phone)
    result = get_json(await post_verification(client, code, phone))
    client.headers["Authorization"] = f"Bearer {result['token']}"
    client.user = result["user"]
    clock.shift(RESEND_INTERVAL)
    return client


async def request_identity_code(rider):
    get_json(await rider.post("/me/identity-code", json={}))
    return read_code(rider.user["phone"])


async def confirm_identity(rider):
    has_password = rider.user["hasPassword"]
    proof = {"password": PASSWORD} if has_password else {"code": await request_identity_code(rider)}
    (await rider.post("/me/identity-check", json=proof)).raise_for_status()


async def put_phone(rider, phone=PHONE):
    await confirm_identity(rider)
    get_json(await rider.post("/me/phone-code", json={"phone": phone}))
    return await rider.put("/me/phone", json={"phone": phone, "code": read_code(phone)})


async def send_deletion(rider, **proof):
    return await rider.request("DELETE", "/me", json=proof)


async def delete_account(rider):
    (await send_deletion(rider, password=PASSWORD)).raise_for_status()


async def count_rows(resources, table_name):
    async with resources.database.open_reader() as session:
        return await session.scalar(select(func.count()).select_from(table(table_name)))
