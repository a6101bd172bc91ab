import asyncio
from datetime import timedelta

import httpx
import pytest

from app.jobs import refresh_fipe_quotes, run_job_exclusively
from tests.support import create_bike, fetch_bike, get_error, get_json, list_items, post_bike

CG_160 = {"brandId": "80", "modelId": "9004"}
ONE_MONTH = timedelta(days=30)
PROVIDER_FAILURES = [
    httpx.Response(524, text="<html>A timeout occurred</html>"),
    httpx.Response(400),
    httpx.Response(429, json={"error": "too many requests"}),
    httpx.Response(200, json={"error": "failure"}),
    httpx.Response(200, text="not JSON"),
]


async def select_vehicle(rider, year_id="2021-5"):
    return get_json(await rider.get("/fipe/vehicle", params=CG_160 | {"yearId": year_id}))


async def create_fipe_bike(rider, year_id="2021-5"):
    vehicle = await select_vehicle(rider, year_id)
    return await create_bike(rider, fipeCode=vehicle["fipeCode"], year=vehicle["year"])


async def fetch_history(rider, bike):
    params = {"fipeCode": bike["fipeCode"], "year": bike["year"]}
    return get_json(await rider.get("/fipe/quotes", params=params))


async def fetch_quote_month(rider, bike):
    return (await fetch_bike(rider, bike))["fipeQuote"]["referenceMonth"]


async def run_refresh_job(resources):
    await run_job_exclusively(refresh_fipe_quotes, resources)


async def test_brands_are_readable_and_keep_acronyms(rider):
    names = {brand["name"] for brand in await list_items(rider, "/fipe/brands")}
    assert {"Honda", "BMW", "Harley-Davidson"} <= names


async def test_year_comes_from_the_year_id(rider, external_services):
    years = [{"code": "2021-5", "name": "2021"}, {"code": "32000-1", "name": "32000 Gasolina"}]
    external_services.handlers["fipe.fake"] = lambda _: httpx.Response(200, json=years)
    assert await list_items(rider, "/fipe/years", **CG_160) == [
        {"id": "32000-1", "year": 32000, "fuel": "Gasolina"},
        {"id": "2021-5", "year": 2021, "fuel": ""},
    ]


async def test_catalogue_is_cached(rider, external_services):
    for _ in range(2):
        await list_items(rider, "/fipe/brands")
    assert len(external_services.requests) == 1


async def test_expired_catalogue_serves_during_an_outage(rider, external_services, clock):
    brands = await list_items(rider, "/fipe/brands")
    clock.shift(timedelta(days=31))
    external_services.handlers["fipe.fake"] = lambda _: httpx.Response(500)
    assert await list_items(rider, "/fipe/brands") == brands


@pytest.mark.parametrize("failure", PROVIDER_FAILURES)
async def test_provider_failure_is_reported_as_unavailable(rider, external_services, failure):
    external_services.handlers["fipe.fake"] = lambda _: failure
    assert get_error(await rider.get("/fipe/brands")) == (503, "fipe_unavailable")


async def test_catalogue_id_cannot_alter_the_provider_path(rider):
    response = await rider.get("/fipe/models", params={"brandId": "80/../../references"})
    assert get_error(response) == (422, "invalid_request")


async def test_bike_refuses_an_unknown_fipe_code(rider):
    assert get_error(await post_bike(rider, fipeCode="000000-0")) == (422, "fipe_vehicle_unknown")


async def test_new_bike_backfills_its_history(rider):
    months = [
        quote["referenceMonth"]
        for quote in (await fetch_history(rider, await create_fipe_bike(rider)))["items"]
    ]
    assert (len(months), months[0], months[-1]) == (12, "2025-07", "2026-06")


async def test_manual_bike_can_be_linked_later(rider, bike):
    vehicle = await select_vehicle(rider)
    await rider.patch(f"/bikes/{bike['id']}", json={"fipeCode": vehicle["fipeCode"]})
    assert (await fetch_bike(rider, bike))["fipeQuote"] == vehicle["quote"]


async def test_job_falls_back_to_the_current_price_when_history_is_refused(
    rider, resources, external_services, clock
):
    external_services.handlers["fipe.fake"] = lambda request: (
        httpx.Response(402) if request.url.path.endswith("/history") else None
    )
    bike = await create_fipe_bike(rider)
    clock.shift(ONE_MONTH)
    await run_refresh_job(resources)
    quotes = (await fetch_history(rider, bike))["items"]
    assert [quote["referenceMonth"] for quote in quotes] == ["2026-06", "2026-07"]


async def test_job_skips_vehicles_that_nobody_owns(rider, resources, external_services, clock):
    await select_vehicle(rider)
    external_services.requests.clear()
    clock.shift(ONE_MONTH)
    await run_refresh_job(resources)
    assert external_services.requests == []


@pytest.fixture
async def bike_after_failed_job(rider, resources, external_services, clock):
    bike = await create_fipe_bike(rider)
    clock.shift(ONE_MONTH)
    external_services.handlers["fipe.fake"] = lambda request: (
        None if request.url.path == "/references" else PROVIDER_FAILURES[0]
    )
    await run_refresh_job(resources)
    external_services.handlers.clear()
    return bike


async def test_failed_job_keeps_the_last_quote(rider, bike_after_failed_job):
    assert await fetch_quote_month(rider, bike_after_failed_job) == "2026-06"


async def test_next_job_run_retries_a_failure(rider, resources, bike_after_failed_job):
    await run_refresh_job(resources)
    assert await fetch_quote_month(rider, bike_after_failed_job) == "2026-07"


async def test_job_stops_at_the_quota_and_resumes_the_next_day(rider, resources, settings, clock):
    bikes = [await create_fipe_bike(rider, year_id) for year_id in ("2020-5", "2021-5")]
    settings.fipe_daily_quota = 3
    months_by_day = []
    for interval in (ONE_MONTH, timedelta(days=1)):
        clock.shift(interval)
        await run_refresh_job(resources)
        months_by_day.append(sorted([await fetch_quote_month(rider, bike) for bike in bikes]))
    assert months_by_day == [["2026-06", "2026-07"], ["2026-07", "2026-07"]]


async def test_concurrent_jobs_make_one_set_of_requests(rider, resources, external_services, clock):
    bike = await create_fipe_bike(rider)
    external_services.requests.clear()
    clock.shift(ONE_MONTH)
    await asyncio.gather(run_refresh_job(resources), run_refresh_job(resources))
    assert [request.url.path for request in external_services.requests] == [
        "/references",
        f"/motorcycles/{bike['fipeCode']}/years/2021-5/history",
    ]
