"""Builders of club rides."""

from datetime import timedelta

from tests.support import START_TIME

RIDE_START = START_TIME + timedelta(days=6)


async def post_ride(rider, club, **fields):
    body = {"title": "Serra", "startsAt": RIDE_START.isoformat(), "meetingPoint": "Posto", **fields}
    return await rider.post(f"/clubs/{club['id']}/rides", json=body)
