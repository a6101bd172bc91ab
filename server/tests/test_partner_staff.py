from uuid import UUID

import pytest

from app.models.media import Media
from app.models.partner import Partner
from app.models.user import User
from app.privacy.partners import handle_deletion_request
from app.services.partner_staff import MAX_STAFF_COUNT
from tests.partner_support import create_partner, create_staff_member
from tests.support import get_error, get_json, list_items, upload_image


@pytest.fixture
async def owner(app):
    return await create_partner(app)


@pytest.fixture
async def member(app, owner):
    return await create_staff_member(app, owner)


async def post_member(client, contact):
    return await client.post("/me/partner/staff", json={"contact": contact})


async def delete_member(client, member):
    return await client.delete(f"/me/partner/staff/{member.user['id']}")


async def fetch_role(client):
    return get_json(await client.get("/me"))["role"]


async def run_deletion_hook(resources, client):
    async with resources.database.open_transaction() as session:
        await handle_deletion_request(session, resources, UUID(client.user["id"]))


async def load_row(resources, model, record):
    async with resources.database.open_reader() as session:
        return await session.get(model, UUID(record["id"]))


async def test_an_account_added_by_email_becomes_staff(owner, rider):
    await post_member(owner, f" {rider.user['email'].upper()} ")
    staff = await list_items(owner, "/me/partner/staff")
    assert [member["id"] for member in staff] == [owner.user["id"], rider.user["id"]]
    assert await fetch_role(rider) == "partner"


async def test_an_account_is_added_by_phone(resources, owner, rider):
    async with resources.database.open_transaction() as session:
        (await session.get(User, UUID(rider.user["id"]))).phone = "+5511987654321"
    assert get_json(await post_member(owner, "(11) 98765-4321"))["id"] == rider.user["id"]


async def test_the_contact_of_a_member_is_masked(owner, rider):
    email = rider.user["email"]
    member = get_json(await post_member(owner, email))
    assert member["contact"] == f"{email[0]}•••@example.com"


async def test_an_unknown_contact_is_refused(owner):
    response = await post_member(owner, "nobody@example.com")
    assert get_error(response) == (422, "staff_account_not_found")


async def test_a_user_is_staff_of_one_partner(app, member):
    response = await post_member(await create_partner(app), member.user["email"])
    assert get_error(response) == (409, "already_staff")


async def test_the_staff_count_is_limited(app, owner, rider):
    for _ in range(MAX_STAFF_COUNT - 1):
        await create_staff_member(app, owner)
    assert get_error(await post_member(owner, rider.user["email"])) == (409, "too_many_staff")


async def test_a_member_cannot_manage_the_staff(owner, member, rider):
    assert get_error(await member.get("/me/partner/staff")) == (403, "forbidden")
    assert get_error(await post_member(member, rider.user["email"])) == (403, "forbidden")
    assert get_error(await delete_member(member, owner)) == (403, "forbidden")


async def test_a_removed_member_loses_the_role(owner, member):
    await delete_member(owner, member)
    assert await fetch_role(member) == "rider"


async def test_a_member_can_leave(member):
    await delete_member(member, member)
    assert get_json(await member.get("/me/partner")) is None


async def test_the_owner_cannot_leave(owner):
    assert get_error(await delete_member(owner, owner)) == (409, "owner_cannot_leave")


async def test_an_owner_cannot_remove_the_staff_of_another_partner(app, member):
    assert get_error(await delete_member(await create_partner(app), member)) == (404, "not_found")


async def test_deletion_passes_ownership_to_the_longest_standing_member(
    app, resources, owner, member
):
    await create_staff_member(app, owner)
    await run_deletion_hook(resources, owner)
    assert get_json(await member.get("/me/partner"))["isOwner"] is True


async def test_deletion_passes_the_photos_to_the_new_owner(resources, owner, member):
    photo = await upload_image(owner)
    await owner.patch("/me/partner", json={"photoIds": [photo["id"]]})
    await run_deletion_hook(resources, owner)
    assert str((await load_row(resources, Media, photo)).owner_id) == member.user["id"]


async def test_deletion_closes_a_partner_without_other_staff(resources, owner):
    await run_deletion_hook(resources, owner)
    partner = await load_row(resources, Partner, owner.partner)
    assert (partner.status, partner.cnpj, partner.phone) == ("closed", "", "")


async def test_deletion_removes_an_application(app, resources):
    applicant = await create_partner(app, status="pending")
    await run_deletion_hook(resources, applicant)
    assert await load_row(resources, Partner, applicant.partner) is None
