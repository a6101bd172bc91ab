import asyncio
import json
from datetime import datetime

import httpx
import pytest
from pydantic import SecretStr

from app.clock import SAO_PAULO
from app.gateways import language_model
from tests.support import create_bike, create_entry, get_error, get_json
from tests.travel_support import (
    SUGGESTION,
    build_completion,
    encode_suggestions,
    post_upgrade_request,
)

HOST = "language_model.fake"
UNAVAILABLE = (503, "suggestions_unavailable")
VALID_CONTENT = encode_suggestions(SUGGESTION)


async def fetch_ideas(rider, bike):
    return get_json(await rider.get(f"/bikes/{bike['id']}/upgrade-ideas"))


async def generate_suggestions(rider, bike, **fields):
    return get_json(await post_upgrade_request(rider, bike, **fields))["result"]["suggestions"]


async def use_daily_limit(rider, bike):
    for _ in range(10):
        await generate_suggestions(rider, bike)


def get_last_messages(external_services):
    return json.loads(external_services.requests[-1].content)["messages"]


async def test_new_bike_has_no_result_and_the_full_quota(rider, bike):
    assert await fetch_ideas(rider, bike) == {"result": None, "requestsLeft": 10, "dailyLimit": 10}


async def test_last_result_is_kept(rider, bike):
    await post_upgrade_request(rider, bike, budgetBand="up_to_300")
    latest = get_json(await post_upgrade_request(rider, bike, budgetBand="above_3000"))
    assert await fetch_ideas(rider, bike) == latest


async def test_prompt_carries_the_bike_and_the_choices(rider, bike, external_services):
    await create_entry(rider, bike, type="oil", date="2025-01-10", km=5000)
    await post_upgrade_request(rider, bike, language="en")
    facts = json.loads(get_last_messages(external_services)[1]["content"])
    assert facts == {
        "bike": {
            "brand": "Honda",
            "model": "CG 160",
            "year": 2021,
            "bodyStyle": "street",
            "km": 12_000,
        },
        "maintenance": facts["maintenance"] | {"oil": "overdue"},
        "budgetBRL": {"min": 300, "max": 1000},
        "ridingStyle": "touring",
        "replyLanguage": "en",
    }


async def test_prompt_holds_no_personal_identifier(rider, external_services):
    bike = await create_bike(rider, plate="ABC1D23")
    await post_upgrade_request(rider, bike)
    identifiers = ["ABC1D23", bike["id"], *(rider.user[key] for key in ("id", "name", "email"))]
    prompt = str(get_last_messages(external_services))
    assert [identifier for identifier in identifiers if identifier in prompt] == []


async def test_typed_model_stays_a_json_string(rider, external_services):
    model = 'CG "160"}, {edição}'
    await post_upgrade_request(rider, await create_bike(rider, model=model))
    assert json.loads(get_last_messages(external_services)[1]["content"])["bike"]["model"] == model


@pytest.mark.parametrize(
    "invalid_item",
    [
        None,
        "Pneu",
        {"title": "Pneu"},
        SUGGESTION,
        SUGGESTION | {"title": " "},
        SUGGESTION | {"title": "Pneu\x00"},
        SUGGESTION | {"title": "Pneu", "reason": "x" * 501},
        SUGGESTION | {"title": "Pneu", "priceBandBRL": 200},
        SUGGESTION | {"title": "Pneu", "searchQuery": "https://example.com"},
    ],
)
async def test_invalid_or_repeated_item_is_dropped(rider, bike, external_services, invalid_item):
    content = encode_suggestions(invalid_item, SUGGESTION)
    external_services.handlers[HOST] = lambda _: build_completion(content)
    assert await generate_suggestions(rider, bike) == [SUGGESTION]


async def test_reply_in_a_code_fence_is_read(rider, bike, external_services):
    external_services.handlers[HOST] = lambda _: build_completion(f"```json\n{VALID_CONTENT}\n```")
    assert await generate_suggestions(rider, bike) == [SUGGESTION]


FAILED_RESPONSES = {
    "truncated": build_completion(VALID_CONTENT[:40], "length"),
    "filtered": build_completion(VALID_CONTENT, "content_filter"),
    "refused": build_completion(VALID_CONTENT, refusal="No."),
    "null content": build_completion(None),
    "not JSON": build_completion("Compre um baú."),
    "wrong root": build_completion('{"suggestions": 3}'),
    "no valid item": build_completion(encode_suggestions({"title": "Pneu"})),
    "no choice": httpx.Response(200, json={"choices": []}),
    "error status": httpx.Response(429, json={"error": {"message": "busy", "code": 429}}),
    "HTML": httpx.Response(200, text="<html>"),
}


@pytest.mark.parametrize("response", FAILED_RESPONSES.values(), ids=FAILED_RESPONSES)
async def test_failed_reply_is_unavailable(rider, bike, external_services, response):
    external_services.handlers[HOST] = lambda _: response
    assert get_error(await post_upgrade_request(rider, bike)) == UNAVAILABLE


async def test_late_reply_is_unavailable(rider, bike, external_services, monkeypatch):
    monkeypatch.setattr(language_model, "TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(external_services, "handle_async_request", lambda _: asyncio.Future())
    assert get_error(await post_upgrade_request(rider, bike)) == UNAVAILABLE


async def test_failure_keeps_the_quota_and_the_last_result(rider, bike, external_services):
    ideas = get_json(await post_upgrade_request(rider, bike))
    external_services.handlers[HOST] = lambda _: httpx.Response(500)
    await post_upgrade_request(rider, bike)
    assert await fetch_ideas(rider, bike) == ideas | {"requestsLeft": 9}


async def test_twenty_failures_stop_further_model_calls(rider, bike, external_services):
    external_services.handlers[HOST] = lambda _: httpx.Response(500)
    errors = [get_error(await post_upgrade_request(rider, bike)) for _ in range(21)]
    assert errors == [UNAVAILABLE] * 20 + [(429, "too_many_attempts")]


async def test_eleventh_request_is_refused_on_any_bike(rider, bike):
    await use_daily_limit(rider, bike)
    response = await post_upgrade_request(rider, await create_bike(rider))
    assert get_error(response) == (429, "upgrade_limit_reached")


async def test_concurrent_requests_stay_within_the_limit(rider, bike, external_services):
    responses = await asyncio.gather(*(post_upgrade_request(rider, bike) for _ in range(15)))
    assert sorted(response.status_code for response in responses) == [200] * 10 + [429] * 5
    assert len(external_services.requests) == 10


@pytest.mark.parametrize(("day", "hour", "expected"), [(15, 23, 0), (16, 0, 10)])
async def test_quota_resets_at_midnight_in_sao_paulo(rider, bike, clock, day, hour, expected):
    await use_daily_limit(rider, bike)
    clock.move_to(datetime(2026, 6, day, hour, tzinfo=SAO_PAULO).timestamp())
    assert (await fetch_ideas(rider, bike))["requestsLeft"] == expected


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_bike_of_another_rider_is_not_found(other_rider, bike, method):
    path = f"/bikes/{bike['id']}/upgrade-ideas"
    response = await other_rider.request(method, path, json={"budgetBand": "up_to_300"})
    assert get_error(response) == (404, "not_found")


class TestWithApiKey:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"language_model_api_key": SecretStr("key-1")})

    async def test_key_is_sent_as_a_bearer_token(self, rider, bike, external_services):
        await post_upgrade_request(rider, bike)
        assert external_services.requests[-1].headers["Authorization"] == "Bearer key-1"


class TestWithoutModel:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"language_model_url": None})

    async def test_suggestions_are_unavailable(self, rider, bike):
        assert get_error(await post_upgrade_request(rider, bike)) == UNAVAILABLE
