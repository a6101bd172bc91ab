from uuid import uuid4

import pytest

from app.services.partner_services import MAX_SERVICE_COUNT
from tests.partner_support import (
    SAO_PAULO_POSITION,
    create_partner,
    create_service,
    create_staff_member,
)
from tests.support import get_error, get_json, list_items, upload_image


@pytest.fixture
async def owner(app):
    return await create_partner(app)


def build_period(opens_hour, closes_hour, weekday=0):
    return {"weekday": weekday, "opensMin": opens_hour * 60, "closesMin": closes_hour * 60}


async def patch_partner(client, **fields):
    return await client.patch("/me/partner", json=fields)


async def put_service(client, service_id, **fields):
    body = {"name": "Lavagem", "priceBRL": "35", "durationMin": 30, **fields}
    return await client.put(f"/me/partner/services/{service_id}", json=body)


async def fetch_partner(rider, owner):
    return get_json(await rider.get(f"/partners/{owner.partner['id']}"))


async def test_a_renamed_partner_is_found_by_its_new_name(rider, owner):
    await patch_partner(owner, name="Biela Nova")
    assert len(await list_items(rider, "/partners", **SAO_PAULO_POSITION, query="biela")) == 1


async def test_a_patch_keeps_the_other_fields(owner):
    before = get_json(await owner.get("/me/partner"))
    assert get_json(await patch_partner(owner, bayCount=3)) == before | {"bayCount": 3}


@pytest.mark.parametrize("fields", [{"cnpj": "11222333000181"}, {"ratingSum": 5}, {"name": None}])
async def test_a_field_outside_the_profile_is_refused(owner, fields):
    assert get_error(await patch_partner(owner, **fields)) == (422, "invalid_request")


async def test_only_the_owner_edits(app, rider, owner):
    for client in [rider, await create_staff_member(app, owner)]:
        assert get_error(await patch_partner(client, name="Outra")) == (403, "forbidden")
        assert get_error(await put_service(client, uuid4())) == (403, "forbidden")


async def test_a_suspended_partner_is_not_editable(app):
    owner = await create_partner(app, status="suspended")
    assert get_error(await patch_partner(owner, name="Outra")) == (403, "forbidden")


async def test_new_hours_move_the_next_slot(rider, owner):
    await patch_partner(owner, weeklyHours=[build_period(15, 18), build_period(13, 14)])
    assert (await fetch_partner(rider, owner))["nextSlot"] == "2026-06-15T16:00:00Z"


@pytest.mark.parametrize(
    "periods",
    [
        [build_period(9, 9)],
        [build_period(9.25, 12)],
        [build_period(9, 25)],
        [build_period(9, 12, weekday=7)],
        [build_period(9, 13), build_period(12, 18)],
        [build_period(8, 9), build_period(10, 11), build_period(12, 13)],
    ],
)
async def test_invalid_hours_are_refused(owner, periods):
    assert get_error(await patch_partner(owner, weeklyHours=periods)) == (422, "invalid_request")


async def test_a_closure_moves_the_next_slot(rider, owner):
    await patch_partner(owner, closures=[{"startDate": "2026-06-15", "endDate": "2026-06-17"}])
    assert (await fetch_partner(rider, owner))["nextSlot"] == "2026-06-18T11:00:00Z"


async def test_a_closure_cannot_end_before_it_starts(owner):
    closures = [{"startDate": "2026-06-17", "endDate": "2026-06-16"}]
    assert get_error(await patch_partner(owner, closures=closures)) == (422, "invalid_request")


async def test_a_rider_downloads_the_photos(rider, owner):
    await patch_partner(owner, photoIds=[(await upload_image(owner))["id"]])
    photo = (await fetch_partner(rider, owner))["photos"][0]
    assert (await rider.get(photo["path"])).status_code == 200


async def test_saving_a_service_twice_creates_one(owner):
    service_id = uuid4()
    await put_service(owner, service_id)
    services = get_json(await put_service(owner, service_id, priceBRL="40"))["services"]
    assert [service["priceBRL"] for service in services] == ["120.00", "40.00"]


async def test_a_removed_service_is_not_offered(rider, owner):
    await owner.delete(f"/me/partner/services/{owner.service['id']}")
    assert (await fetch_partner(rider, owner))["services"] == []


async def test_the_service_of_another_partner_is_not_found(app, owner):
    other_owner = await create_partner(app)
    path = f"/me/partner/services/{owner.service['id']}"
    assert get_error(await put_service(other_owner, owner.service["id"])) == (404, "not_found")
    assert get_error(await other_owner.delete(path)) == (404, "not_found")


async def test_the_service_count_is_limited(app, owner):
    for _ in range(MAX_SERVICE_COUNT - 2):
        await create_service(app, owner)
    assert (await put_service(owner, uuid4())).status_code == 200
    assert get_error(await put_service(owner, uuid4())) == (409, "too_many_services")
