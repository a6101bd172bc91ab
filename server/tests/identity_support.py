"""Signs identity codes as the app does, and scans them."""

import hashlib
import hmac
import time

from tests.support import get_json


async def fetch_seed(rider):
    return get_json(await rider.post("/me/qr-seed"))["seed"]


def sign_payload(seed, rider, bike, age_seconds=0):
    message = f"guidao:1:{rider.user['id']}:{bike['id']}:{int(time.time()) - age_seconds}"
    return f"{message}:{hmac.new(seed.encode(), message.encode(), hashlib.sha256).hexdigest()}"


async def build_payload(rider, bike, age_seconds=0):
    return sign_payload(await fetch_seed(rider), rider, bike, age_seconds)


async def post_scan(staff, payload):
    return await staff.post("/scans/identity-code", json={"payload": payload})


async def scan_rider(staff, rider, bike, age_seconds=0):
    return get_json(await post_scan(staff, await build_payload(rider, bike, age_seconds)))


async def post_booking_code(staff, code):
    return await staff.post("/scans/booking-code", json={"code": code})


async def post_benefit(staff, scan, **fields):
    return await staff.post("/scans/benefit", json={"scanToken": scan["scanToken"], **fields})
