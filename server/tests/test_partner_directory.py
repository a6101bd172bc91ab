import pytest
from sqlalchemy import event

from app.models.partner import PartnerStatus
from app.services.partner_directory import MAX_RESULT_COUNT
from tests.partner_support import SAO_PAULO_POSITION, build_partner, create_partner, create_service
from tests.subscription_support import subscribe
from tests.support import get_error, get_json, list_items

KM_PER_DEGREE = 111.195


def move_north(distance_km):
    return {"lat": SAO_PAULO_POSITION["lat"] + distance_km / KM_PER_DEGREE}


async def search_partners(rider, **params):
    return await list_items(rider, "/partners", **SAO_PAULO_POSITION, **params)


async def search_names(rider, **params):
    return [partner["name"] for partner in await search_partners(rider, **params)]


async def fetch_partner(rider, owner):
    return get_json(await rider.get(f"/partners/{owner.partner['id']}"))


async def test_partners_are_listed_nearest_first_with_their_distance(app, rider):
    await create_partner(app, **move_north(12))
    await create_partner(app, **move_north(-3))
    assert [partner["distanceKm"] for partner in await search_partners(rider)] == [3, 12]


async def test_without_a_position_the_search_starts_in_the_city_of_the_user(app, rider):
    await create_partner(app, name="São Paulo")
    await create_partner(app, name="Manaus", lat=-3.1, lng=-60.0)
    assert [partner["name"] for partner in await list_items(rider, "/partners")] == ["São Paulo"]


async def test_the_search_radius_is_60_km(app, rider):
    await create_partner(app, name="Inside", **move_north(59.9))
    await create_partner(app, name="Outside", **move_north(60.1))
    assert await search_names(rider) == ["Inside"]


async def test_the_result_is_bounded_to_the_nearest(resources, rider):
    async with resources.database.open_transaction() as session:
        session.add_all(build_partner(**move_north(km)) for km in range(40, 0, -1))
    distances = [partner["distanceKm"] for partner in await search_partners(rider)]
    assert distances == list(range(1, MAX_RESULT_COUNT + 1))


@pytest.mark.parametrize("status", sorted(set(PartnerStatus) - {PartnerStatus.APPROVED}))
async def test_only_an_approved_partner_is_visible(app, rider, status):
    owner = await create_partner(app, status=status)
    assert await search_names(rider) == []
    assert get_error(await rider.get(f"/partners/{owner.partner['id']}")) == (404, "not_found")


async def test_the_category_filters_the_list(app, rider):
    await create_partner(app, name="Lavagem", category="wash")
    await create_partner(app, name="Oficina")
    assert await search_names(rider, category="wash") == ["Lavagem"]


@pytest.mark.parametrize("query", ["PISTAO", "pistão oleo", "suspensao", "%pist_"])
async def test_the_query_matches_names_and_services_without_case_or_accents(app, rider, query):
    owner = await create_partner(app, name="Pistão de Ouro")
    await create_service(app, owner, name="Suspensão")
    await create_partner(app, name="Outra")
    assert await search_names(rider, query=query) == ["Pistão de Ouro"]


async def test_a_maintenance_type_keeps_only_the_services_that_cover_it(app, rider):
    owner = await create_partner(app)
    brake_service = await create_service(app, owner, maintenance_types=["brakes"])
    await create_partner(app)
    partners = await search_partners(rider, maintenanceType="brakes")
    assert [partner["services"] for partner in partners] == [[brake_service]]


async def test_a_removed_service_is_not_searchable(app, rider):
    await create_partner(app, service={"is_active": False})
    assert await search_names(rider, maintenanceType="oil") == []


async def test_the_list_has_the_next_open_slot(app, rider):
    await create_partner(app, closures=[{"start_date": "2026-06-15", "end_date": "2026-06-15"}])
    [partner] = await search_partners(rider)
    assert (partner["nextSlot"], partner["utcOffsetMin"]) == ("2026-06-16T11:00:00Z", -180)


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
async def test_an_invalid_position_is_refused(rider, lat):
    response = await rider.get("/partners", params={"lat": lat, "lng": 0})
    assert get_error(response) == (422, "invalid_request")


async def test_the_rating_is_the_mean_or_null(app, rider):
    await create_partner(app, rating_sum=14, rating_count=3)
    await create_partner(app, **move_north(1))
    assert [partner["ratingAvg"] for partner in await search_partners(rider)] == [4.67, None]


async def test_the_benefit_text_is_withheld_from_a_non_subscriber(app, rider):
    owner = await create_partner(app, benefit_text="10% de desconto")
    responses = [await fetch_partner(rider, owner), *await search_partners(rider)]
    assert all(response["hasBenefit"] for response in responses)
    assert "desconto" not in str(responses)


async def test_a_subscriber_reads_the_benefit_text(app, rider):
    owner = await create_partner(app, benefit_text="10% de desconto")
    await subscribe(rider)
    assert (await fetch_partner(rider, owner))["benefitText"] == "10% de desconto"


async def test_the_detail_omits_past_closures(app, rider):
    past = {"start_date": "2026-06-01", "end_date": "2026-06-14"}
    current = {"start_date": "2026-06-15", "end_date": "2026-06-15"}
    partner = await fetch_partner(rider, await create_partner(app, closures=[past, current]))
    assert [closure["endDate"] for closure in partner["closures"]] == ["2026-06-15"]
    assert partner["isOpen"] is False


@pytest.mark.parametrize("path", ["/partners", "/partners/{id}"])
async def test_a_read_runs_at_most_five_statements(app, resources, rider, path):
    owners = [await create_partner(app) for _ in range(3)]
    statements = []
    engine = resources.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *args: statements.append(args[2]))
    get_json(await rider.get(path.format(id=owners[0].partner["id"])))
    assert 0 < len(statements) <= 5
