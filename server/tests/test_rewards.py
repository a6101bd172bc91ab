import asyncio
from uuid import uuid4

import pytest
from sqlmodel import select, update

from app.models.audit import AuditEntry
from app.models.partner import Partner, PartnerStatus
from tests.partner_support import create_partner, make_operator
from tests.passport_support import (
    create_reward,
    fetch_passport,
    fetch_points,
    grant_points,
    patch_reward,
    post_redemption,
    post_reward,
)
from tests.support import get_error, get_json, list_items, sign_up


@pytest.fixture
async def operator(app):
    return await make_operator(app)


@pytest.fixture
async def staff(app):
    return await create_partner(app)


@pytest.fixture
async def redemption(app, rider, operator, staff):
    """A redemption by rider of a reward of the partner of staff."""
    await grant_points(app, rider, 100)
    reward = await create_reward(operator, partnerId=staff.partner["id"])
    return get_json(await post_redemption(rider, reward))


async def test_redemption_above_the_balance_is_refused_and_changes_nothing(app, rider, operator):
    await grant_points(app, rider, 150)
    response = await post_redemption(rider, await create_reward(operator, cost=200))
    assert get_error(response) == (409, "insufficient_points")
    assert await fetch_points(rider) == 150
    assert (await list_items(rider, "/rewards"))[0]["stock"] == 5


async def test_redemption_lowers_the_balance_and_keeps_the_level(app, rider, operator):
    await grant_points(app, rider, 200)
    get_json(await post_redemption(rider, await create_reward(operator, cost=200)))
    passport = await fetch_passport(rider)
    assert (passport["points"], passport["lifetimePoints"], passport["level"]) == (0, 200, 2)


async def test_redemption_is_a_negative_ledger_event(rider, redemption):
    event = (await list_items(rider, "/passport/points"))[0]
    assert (event["reason"], event["points"]) == ("redeem", -100)


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"stock": 0}, "reward_out_of_stock"),
        ({"minimumLevel": 2}, "reward_level_required"),
        ({"cost": 150}, "reward_cost_changed"),
        ({"isRetired": True}, "not_found"),
    ],
)
async def test_unavailable_reward_is_refused(app, rider, operator, fields, code):
    await grant_points(app, rider, 150)
    reward = await create_reward(operator)
    get_json(await patch_reward(operator, reward, **fields))
    assert (await post_redemption(rider, reward, expectedCost=100)).json()["code"] == code


async def test_twenty_concurrent_redemptions_of_the_last_item_yield_one(app, operator):
    reward = await create_reward(operator, cost=50, stock=1)
    riders = [await sign_up(app) for _ in range(20)]
    for rider in riders:
        await grant_points(app, rider, 50)
    responses = await asyncio.gather(*(post_redemption(rider, reward) for rider in riders))
    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert sum([await fetch_points(rider) for rider in riders]) == 19 * 50


async def test_concurrent_redemptions_never_overdraw_the_balance(app, rider, operator):
    await grant_points(app, rider, 250)
    rewards = [await create_reward(operator) for _ in range(10)]
    responses = await asyncio.gather(*(post_redemption(rider, reward) for reward in rewards))
    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 8
    assert await fetch_points(rider) == 50


async def test_retried_redemption_returns_the_first_code(app, rider, operator):
    await grant_points(app, rider, 200)
    reward, redemption_id = await create_reward(operator), str(uuid4())
    responses = await asyncio.gather(
        *(post_redemption(rider, reward, id=redemption_id) for _ in range(3))
    )
    assert len({get_json(response)["code"] for response in responses}) == 1
    assert await fetch_points(rider) == 100


async def test_redemption_id_of_another_rider_is_a_conflict(other_rider, redemption):
    reward = (await list_items(other_rider, "/rewards"))[0]
    response = await post_redemption(other_rider, reward, id=redemption["id"])
    assert get_error(response) == (409, "id_conflict")


async def test_redemption_is_hidden_from_other_riders(other_rider, redemption):
    response = await other_rider.get(f"/redemptions/{redemption['id']}")
    assert get_error(response) == (404, "not_found")
    assert await list_items(other_rider, "/redemptions") == []


async def test_redemption_keeps_its_title_after_an_edit(rider, operator, redemption):
    reward = (await list_items(rider, "/rewards"))[0]
    get_json(await patch_reward(operator, reward, title="Outra", isRetired=True))
    assert await list_items(rider, "/redemptions") == [redemption]


async def test_staff_find_a_code_whatever_its_case_and_separators(staff, redemption):
    typed_code = f"{redemption['code'][:4]}-{redemption['code'][4:]}".lower()
    result = get_json(await staff.get(f"/reward-codes/{typed_code}"))
    assert (result["riderName"], result["usedAt"]) == ("Piloto de Teste", None)


async def test_code_is_used_once(staff, redemption):
    path = f"/reward-codes/{redemption['code']}/use"
    responses = await asyncio.gather(*(staff.post(path) for _ in range(5)))
    assert sorted(response.status_code for response in responses) == [200] + [409] * 4


async def test_rider_sees_that_the_code_was_used(rider, staff, redemption):
    get_json(await staff.post(f"/reward-codes/{redemption['code']}/use"))
    assert get_json(await rider.get(f"/redemptions/{redemption['id']}"))["usedAt"]


async def test_another_partner_cannot_use_the_code(app, redemption):
    other_staff = await create_partner(app)
    response = await other_staff.post(f"/reward-codes/{redemption['code']}/use")
    assert get_error(response) == (409, "reward_code_of_another_partner")


async def test_any_partner_accepts_the_code_of_a_reward_without_a_partner(
    app, rider, operator, staff
):
    await grant_points(app, rider, 100)
    code = get_json(await post_redemption(rider, await create_reward(operator)))["code"]
    assert get_json(await staff.post(f"/reward-codes/{code}/use"))["usedAt"]


async def test_code_is_used_here_only_for_the_partner_that_accepted_it(app, rider, operator, staff):
    await grant_points(app, rider, 100)
    code = get_json(await post_redemption(rider, await create_reward(operator)))["code"]
    other_staff = await create_partner(app)
    get_json(await staff.post(f"/reward-codes/{code}/use"))
    assert get_json(await staff.get(f"/reward-codes/{code}"))["isUsedHere"]
    assert not get_json(await other_staff.get(f"/reward-codes/{code}"))["isUsedHere"]


async def test_rider_cannot_use_a_code(rider, redemption):
    response = await rider.post(f"/reward-codes/{redemption['code']}/use")
    assert get_error(response) == (403, "forbidden")


async def test_unknown_code_has_its_own_error(staff):
    assert get_error(await staff.get("/reward-codes/AAAA2222")) == (404, "reward_code_unknown")


async def test_catalogue_is_sorted_by_cost(rider, operator):
    for cost in (300, 100, 200):
        await create_reward(operator, cost=cost)
    assert [reward["cost"] for reward in await list_items(rider, "/rewards")] == [100, 200, 300]


async def test_retired_reward_is_listed_only_for_operators(rider, operator):
    get_json(await patch_reward(operator, await create_reward(operator), isRetired=True))
    assert await list_items(rider, "/rewards") == []
    assert len(await list_items(operator, "/operator/rewards", isRetired=True)) == 1


async def test_reward_of_a_suspended_partner_leaves_the_catalogue(
    resources, rider, operator, staff
):
    await create_reward(operator, partnerId=staff.partner["id"])
    async with resources.database.open_transaction() as session:
        await session.exec(update(Partner).values(status=PartnerStatus.SUSPENDED))
    assert await list_items(rider, "/rewards") == []


async def test_reward_needs_an_approved_partner(operator):
    response = await post_reward(operator, partnerId=str(uuid4()))
    assert get_error(response) == (422, "reward_partner_unavailable")


@pytest.mark.parametrize(
    "fields", [{"cost": 0}, {"stock": -1}, {"minimumLevel": 6}, {"title": " "}]
)
async def test_invalid_reward_is_refused(operator, fields):
    assert get_error(await post_reward(operator, **fields)) == (422, "invalid_request")


async def test_only_operators_manage_rewards(rider, operator):
    responses = [
        await post_reward(rider),
        await patch_reward(rider, await create_reward(operator), cost=1),
        await rider.get("/operator/rewards"),
        await rider.get("/operator/reward-partners"),
    ]
    assert {get_error(response) for response in responses} == {(403, "forbidden")}


async def test_reward_changes_are_audited(resources, operator):
    reward = await create_reward(operator)
    await patch_reward(operator, reward, stock=9)
    await patch_reward(operator, reward, isRetired=True)
    async with resources.database.open_reader() as session:
        actions = list(
            await session.exec(select(AuditEntry.action).order_by(AuditEntry.created_at))
        )
    assert actions == ["reward_created", "reward_updated", "reward_retired"]


async def test_partner_search_ignores_accents(app, operator, staff):
    await create_partner(app, name="Pistão Motos")
    partners = await list_items(operator, "/operator/reward-partners", q="PISTAO")
    assert [partner["name"] for partner in partners] == ["Pistão Motos"]
