"""Subscribes a rider through the fake store."""

from tests.support import get_json


async def post_receipt(rider, store, receipt):
    return await rider.post("/billing/verify", json={"store": store, "receipt": receipt})


async def subscribe(rider, state="active"):
    """state is active, ending, past_due or canceled."""
    return get_json(await post_receipt(rider, "fake", f"{rider.user['id']}:{state}"))


async def fetch_subscription(rider):
    return get_json(await rider.get("/billing/subscription"))
