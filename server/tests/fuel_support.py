"""Builders of fuel fills."""

from tests.support import TODAY, get_json, list_items


async def post_fill(rider, bike, **fields):
    body = {
        "date": TODAY,
        "km": 12_000,
        "litres": "10",
        "totalBRL": "60.00",
        "fuelType": "gasoline",
        "isFullTank": True,
        **fields,
    }
    return await rider.post(f"/bikes/{bike['id']}/fills", json=body)


async def create_fill(rider, bike, **fields):
    return get_json(await post_fill(rider, bike, **fields))


async def create_interval(rider, bike):
    """Return a full, a partial and a full fill: 420 km on 12 L that cost R$ 84."""
    return [
        await create_fill(rider, bike, date="2026-05-01", km=10_000),
        await create_fill(
            rider, bike, date="2026-05-08", km=10_150, litres="5", totalBRL="35", isFullTank=False
        ),
        await create_fill(rider, bike, date="2026-06-02", km=10_420, litres="7", totalBRL="49"),
    ]


async def list_consumptions(rider, bike):
    """Return the kmPerLitre of each fill, oldest first."""
    fills = await list_items(rider, f"/bikes/{bike['id']}/fills")
    return [fill["kmPerLitre"] for fill in reversed(fills)]
