import asyncio
from uuid import uuid4

import pytest

from tests.support import get_error, get_json, list_items
from tests.travel_support import ROUTE, create_trip, post_trip


async def test_planned_route_is_saved_unchanged(rider):
    params = {"from": "-23.53,-46.63", "to": "-23.95,-46.33"}
    route = (await list_items(rider, "/routes", **params))[1]
    await create_trip(rider, chosenRoute=route)
    assert [trip["chosenRoute"] for trip in await list_items(rider, "/trips")] == [route]


async def test_chosen_city_names_an_endpoint(rider):
    origin = (await create_trip(rider))["origin"]
    assert (origin["cityName"], origin["isCity"]) == ("São Paulo, SP", True)


async def test_position_takes_the_name_of_the_nearest_city(rider):
    dest = (await create_trip(rider))["dest"]
    assert (dest["cityName"], dest["isCity"]) == ("Santos, SP", False)


async def test_position_far_from_every_city_has_no_name(rider):
    trip = await create_trip(rider, dest={"lat": -22.91, "lng": -68.2})
    assert trip["dest"]["cityName"] is None


async def test_concurrent_retries_save_one_trip(rider):
    trip_id = str(uuid4())
    await asyncio.gather(*(create_trip(rider, id=trip_id) for _ in range(4)))
    assert [trip["id"] for trip in await list_items(rider, "/trips")] == [trip_id]


async def test_id_of_another_rider_is_a_conflict(rider, other_rider):
    trip = await create_trip(other_rider)
    assert get_error(await post_trip(rider, id=trip["id"])) == (409, "id_conflict")


@pytest.mark.parametrize(
    "fields",
    [{"polyline": "a b"}, {"polyline": "??"}, {"polyline": "?" * 12_002}, {"distanceKm": -1}],
)
async def test_invalid_route_is_refused(rider, fields):
    assert get_error(await post_trip(rider, chosenRoute=ROUTE | fields)) == (422, "invalid_request")


async def test_trips_are_paged_newest_first(rider):
    trips = [await create_trip(rider) for _ in range(3)]
    page = get_json(await rider.get("/trips", params={"limit": 2}))
    last_items = await list_items(rider, "/trips", cursor=page["nextCursor"])
    assert page["items"] + last_items == trips[::-1]


async def test_trips_are_private(rider, other_rider):
    await create_trip(other_rider)
    assert await list_items(rider, "/trips") == []


async def test_deleted_trip_leaves_the_list(rider):
    await rider.delete(f"/trips/{(await create_trip(rider))['id']}")
    assert await list_items(rider, "/trips") == []


async def test_trip_of_another_rider_cannot_be_deleted(rider, other_rider):
    trip = await create_trip(other_rider)
    assert get_error(await rider.delete(f"/trips/{trip['id']}")) == (404, "not_found")
