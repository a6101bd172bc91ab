"""Builders of points, rewards and redemptions."""

from uuid import UUID, uuid4

from app.models.passport import PointReason
from app.services.points import award_points
from tests.support import get_json


async def award(app, rider, reason, source_id=None):
    async with app.state.resources.database.open_transaction() as session:
        user_id = UUID(rider.user["id"])
        return await award_points(session, user_id, PointReason(reason), source_id or uuid4())


async def grant_points(app, rider, points):
    """Award points, a multiple of 50, as completed bookings."""
    for _ in range(points // 50):
        await award(app, rider, "booking_completed")


async def fetch_passport(rider):
    return get_json(await rider.get("/passport"))


async def fetch_points(rider):
    return (await fetch_passport(rider))["points"]


async def post_reward(operator, **fields):
    body = {"title": "Lavagem", "cost": 100, "stock": 5, **fields}
    return await operator.post("/operator/rewards", json=body)


async def create_reward(operator, **fields):
    return get_json(await post_reward(operator, **fields))


async def patch_reward(operator, reward, **fields):
    return await operator.patch(f"/operator/rewards/{reward['id']}", json=fields)


async def post_redemption(rider, reward, **fields):
    return await rider.post("/redemptions", json={"rewardId": reward["id"], **fields})
