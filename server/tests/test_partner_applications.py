import asyncio

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from app.cli import cli
from app.models.audit import AuditEntry
from tests.partner_support import (
    SAO_PAULO_POSITION,
    create_partner,
    create_staff_member,
    make_operator,
)
from tests.support import SAO_PAULO_CODE, get_error, get_json, list_items, sign_up

LOCATION = {"address": "Rua Um, 1", "cityCode": SAO_PAULO_CODE, **SAO_PAULO_POSITION}


@pytest.fixture
async def operator(app):
    return await make_operator(app)


@pytest.fixture
async def application(rider):
    return get_json(await put_application(rider))


async def put_application(rider, **fields):
    body = {
        "name": "Oficina Nova",
        "category": "workshop",
        "cnpj": "11.222.333/0001-81",
        "phone": "(11) 3000-0000",
        "location": LOCATION,
    }
    return await rider.put("/me/partner/application", json=body | fields)


async def put_status(operator, partner, status, reason="Motivo"):
    body = {"status": status, "reason": reason}
    return await operator.put(f"/operator/partners/{partner['id']}/status", json=body)


async def fetch_role(client):
    return get_json(await client.get("/me"))["role"]


async def fetch_own_partner(client):
    return get_json(await client.get("/me/partner"))


async def run_create_operator(database_url, email):
    arguments = ["create-operator", email]
    return await asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
    )


async def test_a_rider_without_an_application_has_no_partner(rider):
    assert await fetch_own_partner(rider) is None


async def test_an_application_is_pending_and_grants_no_role(rider, application):
    assert application["status"] == "pending"
    assert await fetch_role(rider) == "rider"


@pytest.mark.parametrize("phone", ["(55) 3222-0000", "+55 55 3222-0000", "055 3222 0000"])
async def test_the_phone_is_normalized(rider, phone):
    assert get_json(await put_application(rider, phone=phone))["phone"] == "+555532220000"


async def test_the_city_sets_the_time_zone(rider):
    manaus = (await list_items(rider, "/cities", query="Manaus"))[0]
    location = LOCATION | {"cityCode": manaus["code"], "lat": -3.1, "lng": -60.0}
    partner = get_json(await put_application(rider, location=location))
    assert partner["timeZone"] == manaus["timeZone"] != "America/Sao_Paulo"


@pytest.mark.parametrize(
    "fields",
    [
        {"cnpj": "11.222.333/0001-82"},
        {"phone": "3000-0000"},
        {"status": "approved"},
        {"location": LOCATION | {"cityCode": 9999999}},
        {"location": LOCATION | {"lat": 40}},
    ],
)
async def test_an_invalid_application_is_refused(rider, fields):
    assert get_error(await put_application(rider, **fields)) == (422, "invalid_request")


async def test_concurrent_submissions_create_one_application(rider, operator):
    responses = await asyncio.gather(*(put_application(rider) for _ in range(4)))
    assert len({get_json(response)["id"] for response in responses}) == 1
    assert get_json(await operator.get("/operator/summary"))["pendingPartnerCount"] == 1


async def test_staff_cannot_apply(app):
    member = await create_staff_member(app, await create_partner(app))
    assert get_error(await put_application(member)) == (409, "already_partner")


async def test_an_applicant_can_withdraw(rider, application):
    await rider.delete("/me/partner/application")
    assert await fetch_own_partner(rider) is None


async def test_a_suspended_owner_cannot_withdraw(app):
    owner = await create_partner(app, status="suspended")
    assert get_error(await owner.delete("/me/partner/application")) == (409, "already_partner")


async def test_approval_lists_the_partner_and_grants_the_role(rider, operator, application):
    get_json(await put_status(operator, application, "approved"))
    partners = await list_items(rider, "/partners", **SAO_PAULO_POSITION, query="rua um")
    assert [partner["id"] for partner in partners] == [application["id"]]
    assert await fetch_role(rider) == "partner"


async def test_an_operator_who_owns_a_partner_stays_an_operator(operator):
    get_json(await put_status(operator, get_json(await put_application(operator)), "approved"))
    assert await fetch_role(operator) == "operator"


async def test_the_applicant_reads_the_reason_of_a_rejection(rider, operator, application):
    await put_status(operator, application, "rejected", "CNPJ baixado")
    assert (await fetch_own_partner(rider))["statusReason"] == "CNPJ baixado"


async def test_a_rejection_requires_a_reason(operator, application):
    response = await put_status(operator, application, "rejected", " ")
    assert get_error(response) == (422, "invalid_request")


async def test_a_rejected_application_can_be_submitted_again(rider, operator, application):
    await put_status(operator, application, "rejected")
    partner = get_json(await put_application(rider, name="Corrigida"))
    assert partner == application | {"name": "Corrigida"}


async def test_suspension_removes_the_role_of_all_staff(app, operator):
    owner = await create_partner(app)
    member = await create_staff_member(app, owner)
    await put_status(operator, owner.partner, "suspended")
    assert [await fetch_role(owner), await fetch_role(member)] == ["rider", "rider"]


async def test_reinstatement_clears_the_reason(app, operator):
    owner = await create_partner(app, status="suspended", status_reason="Motivo")
    assert get_json(await put_status(operator, owner.partner, "approved"))["statusReason"] == ""


async def test_an_illegal_transition_is_a_conflict(operator, application):
    response = await put_status(operator, application, "suspended")
    assert get_error(response) == (409, "partner_status_conflict")


async def test_a_repeated_decision_is_audited_and_notified_once(
    resources, rider, operator, application
):
    await asyncio.gather(*(put_status(operator, application, "approved") for _ in range(3)))
    async with resources.database.open_reader() as session:
        assert list(await session.exec(select(AuditEntry.action))) == ["partner_approved"]
    notifications = await list_items(rider, "/notifications")
    assert [notification["kind"] for notification in notifications] == ["partner_approved"]


async def test_pending_applications_are_paged_oldest_first(app, operator):
    for name in ["A", "B", "C"]:
        await put_application(await sign_up(app), name=name)
    first_page = get_json(await operator.get("/operator/partners", params={"limit": 2}))
    second_items = await list_items(operator, "/operator/partners", cursor=first_page["nextCursor"])
    assert [item["name"] for item in first_page["items"] + second_items] == ["A", "B", "C"]


async def test_an_operator_finds_a_partner_by_its_masked_cnpj(app, operator, application):
    await put_application(await sign_up(app), cnpj="12ABC34501DE35")
    items = await list_items(operator, "/operator/partners", query="12.abc.345/01")
    assert [item["cnpj"] for item in items] == ["12ABC34501DE35"]


async def test_the_detail_counts_partners_with_the_same_cnpj(app, operator, application):
    await create_partner(app)
    detail = get_json(await operator.get(f"/operator/partners/{application['id']}"))
    assert detail["sameCnpjCount"] == 1


@pytest.mark.parametrize("path", ["summary", "partners", "partners/{id}"])
async def test_a_rider_cannot_read_the_operator_routes(rider, application, path):
    response = await rider.get("/operator/" + path.format(id=application["id"]))
    assert get_error(response) == (403, "forbidden")


async def test_an_applicant_cannot_approve(rider, application):
    assert get_error(await put_status(rider, application, "approved")) == (403, "forbidden")


async def test_the_cli_grants_the_operator_role(database_url, rider):
    await run_create_operator(database_url, rider.user["email"].upper())
    assert await fetch_role(rider) == "operator"


async def test_the_cli_fails_for_an_unknown_email(database_url):
    result = await run_create_operator(database_url, "nobody@example.com")
    assert result.exit_code == 1
    assert "register it in the app" in result.output
