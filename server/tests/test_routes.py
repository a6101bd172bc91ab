import asyncio
import json
from datetime import timedelta

import httpx
import pytest

from app.gateways import routing
from app.polylines import decode_polyline
from app.services.route_planning import ROUTE_REQUESTS_PER_USER
from app.services.throttling import count_uses
from dev.fakes.valhalla import build_error
from tests.support import get_error, get_json

HOST = "valhalla.fake"
SAO_PAULO, CAMPOS_DO_JORDAO, SALVADOR = "-23.5329,-46.6395", "-22.7296,-45.5833", "-12.97,-38.5"


async def request_routes(rider, destination=CAMPOS_DO_JORDAO, **params):
    return await rider.get("/routes", params={"from": SAO_PAULO, "to": destination, **params})


async def test_three_routes_join_the_requested_points(rider):
    routes = get_json(await request_routes(rider))["items"]
    lines = [decode_polyline(route["polyline"], 5) for route in routes]
    expected_ends = ((-23.5329, -46.6395), (-22.7296, -45.5833))
    assert [(line[0], line[-1]) for line in lines] == [expected_ends] * 3


async def test_response_without_alternates_gives_one_route(rider, external_services):
    summary = {"length": 9.761, "time": 913.949, "has_toll": True}
    body = {"trip": {"summary": summary, "legs": [{"shape": "_izlhA~rlgdF_{geC~ywl@"}]}}
    external_services.handlers[HOST] = lambda _: httpx.Response(200, json=body)
    assert get_json(await request_routes(rider))["items"] == [
        {
            "distanceKm": 9.761,
            "minutes": 15,
            "polyline": "_p~iF~ps|U_ulLnnqC",
            "hasToll": True,
            "hasFerry": False,
        }
    ]


@pytest.mark.parametrize(
    ("preference", "expected"),
    [
        ("avoidsTolls", {"use_tolls": 0, "use_highways": 0.5}),
        ("avoidsHighways", {"use_tolls": 0.5, "use_highways": 0}),
    ],
)
async def test_preference_becomes_a_costing_option(rider, external_services, preference, expected):
    await request_routes(rider, **{preference: True})
    body = json.loads(external_services.requests[-1].content)
    assert (body["costing"], body["costing_options"]) == ("motorcycle", {"motorcycle": expected})


@pytest.mark.parametrize(("destination", "expected"), [(CAMPOS_DO_JORDAO, False), (SALVADOR, True)])
async def test_car_routing_applies_only_over_the_motorcycle_limit(rider, destination, expected):
    assert get_json(await request_routes(rider, destination))["isCarRouting"] is expected


@pytest.mark.parametrize(
    ("error_code", "expected"),
    [
        (154, (422, "route_too_long")),
        (170, (422, "no_route")),
        (442, (422, "no_route")),
        (171, (422, "no_road_nearby")),
        (120, (503, "routing_unavailable")),
        (125, (503, "routing_unavailable")),
    ],
)
async def test_engine_error_is_translated(rider, external_services, error_code, expected):
    external_services.handlers[HOST] = lambda _: build_error(error_code, "failure")
    assert get_error(await request_routes(rider)) == expected


@pytest.mark.parametrize(
    ("status_code", "text"),
    [
        (502, "<html>"),
        (400, ""),
        (200, "{}"),
        (200, '{"trip": {"summary": {"length": 1, "time": 1}, "legs": [{"shape": "_"}]}}'),
    ],
)
async def test_unusable_response_is_unavailable(rider, external_services, status_code, text):
    external_services.handlers[HOST] = lambda _: httpx.Response(status_code, text=text)
    assert get_error(await request_routes(rider)) == (503, "routing_unavailable")


async def test_timeout_is_unavailable(rider, external_services, monkeypatch):
    monkeypatch.setattr(routing, "TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(external_services, "handle_async_request", lambda _: asyncio.Future())
    assert get_error(await request_routes(rider)) == (503, "routing_unavailable")


async def test_identical_endpoints_are_refused(rider):
    assert get_error(await request_routes(rider, SAO_PAULO)) == (422, "same_endpoints")


@pytest.mark.parametrize("destination", ["", "Santos", "1,2,3", "91,0", "0,181", "nan,0"])
async def test_malformed_point_is_refused(rider, destination):
    assert get_error(await request_routes(rider, destination)) == (422, "invalid_request")


async def test_routes_need_a_token(client):
    assert get_error(await request_routes(client)) == (401, "unauthenticated")


class TestAtTheRateLimit:
    @pytest.fixture(autouse=True)
    async def exhaust_rate_limit(self, resources, rider):
        for _ in range(ROUTE_REQUESTS_PER_USER.limit - 1):
            await count_uses(resources, {ROUTE_REQUESTS_PER_USER: rider.user["id"]})
        get_json(await request_routes(rider))

    async def test_next_request_is_refused(self, rider):
        assert get_error(await request_routes(rider)) == (429, "too_many_attempts")

    async def test_other_rider_is_not_limited(self, other_rider):
        assert (await request_routes(other_rider)).status_code == 200

    async def test_limit_resets_after_15_minutes(self, rider, clock):
        clock.shift(timedelta(minutes=15))
        assert (await request_routes(rider)).status_code == 200


class TestWithoutValhalla:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"valhalla_url": None})

    async def test_routing_is_unavailable(self, rider):
        assert get_error(await request_routes(rider)) == (503, "routing_unavailable")
