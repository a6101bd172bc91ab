import asyncio
from uuid import uuid4

import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from tests.club_support import (
    PORTO_ALEGRE_CODE,
    assert_no_content,
    create_club,
    list_notification_kinds,
    post_club_request,
    request_club,
)
from tests.partner_support import make_operator
from tests.support import get_error, get_json, list_items, list_stored_files, upload_image


@pytest.fixture
async def operator(app):
    return await make_operator(app)


async def reject_request(operator, club):
    path = f"/operator/club-requests/{club['id']}/reject"
    return await operator.post(path, json={"reason": "Descreva o clube."})


async def test_acceptance_10_second_pending_request_is_refused(rider):
    await request_club(rider)
    response = await post_club_request(rider, name="Outro Clube")
    assert get_error(response) == (409, "club_request_pending")
    assert response.json()["params"] == {"name": "Serra Acima"}


async def test_concurrent_requests_of_one_rider_create_one(rider):
    requests = [post_club_request(rider, name=f"Clube {index}") for index in range(4)]
    statuses = [response.status_code for response in await asyncio.gather(*requests)]
    assert sorted(statuses) == [201, 409, 409, 409]


async def test_concurrent_requests_for_one_name_create_one(rider, other_rider):
    responses = await asyncio.gather(post_club_request(rider), post_club_request(other_rider))
    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_retry_returns_the_first_request(rider):
    club_id = str(uuid4())
    assert await request_club(rider, id=club_id) == await request_club(rider, id=club_id)


async def test_name_is_unique_ignoring_case_accents_and_spaces(rider, other_rider):
    await request_club(rider, name="Falcões do Asfalto")
    response = await post_club_request(other_rider, name=" FALCOES  do asfalto")
    assert get_error(response) == (409, "club_name_taken")


async def test_name_is_free_in_another_city(rider, other_rider):
    await request_club(rider)
    assert (await post_club_request(other_rider, cityCode=PORTO_ALEGRE_CODE)).status_code == 201


async def test_rejected_name_is_free_again(rider, other_rider, operator):
    await reject_request(operator, await request_club(rider))
    assert (await post_club_request(other_rider)).status_code == 201


@pytest.mark.parametrize("name", ["ab", "!!!", "x" * 61])
async def test_invalid_name_is_refused(rider, name):
    assert get_error(await post_club_request(rider, name=name)) == (422, "invalid_request")


async def test_pending_request_is_not_a_public_club(rider, other_rider):
    club = await request_club(rider)
    assert await list_items(other_rider, "/clubs") == []
    assert (await other_rider.get(f"/clubs/{club['id']}")).status_code == 404


async def test_approval_makes_the_requester_admin(app, rider):
    club = await create_club(app, rider)
    assert (club["isAdmin"], club["membership"], club["memberCount"]) == (True, "member", 1)


async def test_approval_notifies_the_requester(app, rider):
    await create_club(app, rider)
    assert await list_notification_kinds(rider) == ["club_approved"]


async def test_admin_may_request_another_club(app, rider):
    await create_club(app, rider)
    assert (await post_club_request(rider, name="Outro Clube")).status_code == 201


async def test_rejection_gives_the_reason_to_the_requester(rider, operator):
    assert_no_content(await reject_request(operator, await request_club(rider)))
    request = get_json(await rider.get("/me/club-request"))
    assert (request["status"], request["rejectionReason"]) == ("rejected", "Descreva o clube.")
    assert await list_notification_kinds(rider) == ["club_rejected"]


async def test_rejection_is_audited(resources, rider, operator):
    await reject_request(operator, await request_club(rider))
    async with resources.database.open_reader() as session:
        entry = (await session.exec(select(AuditEntry))).one()
    assert (entry.action, entry.reason) == ("club.reject", "Descreva o clube.")


async def test_resubmitted_request_keeps_its_logo(rider, operator):
    logo = await upload_image(rider)
    await reject_request(operator, await request_club(rider, logoId=logo["id"]))
    request = await request_club(rider, logoId=logo["id"])
    assert (request["status"], request["logo"]) == ("requested", logo)


async def test_operator_can_download_the_logo_of_a_request(rider, operator):
    request = await request_club(rider, logoId=(await upload_image(rider))["id"])
    assert (await operator.get(request["logo"]["path"])).status_code == 200


async def test_request_is_decided_once(app, rider, operator):
    club = await create_club(app, rider)
    assert get_error(await reject_request(operator, club)) == (409, "club_request_decided")


async def test_withdrawal_deletes_the_request_and_its_logo(rider, settings):
    await request_club(rider, logoId=(await upload_image(rider))["id"])
    assert_no_content(await rider.delete("/me/club-request"))
    assert get_json(await rider.get("/me/club-request")) is None
    assert list_stored_files(settings) == []


async def test_queue_lists_the_oldest_request_first(rider, other_rider, operator):
    await request_club(rider)
    await request_club(other_rider, name="Asas")
    requests = await list_items(operator, "/operator/club-requests")
    requester_ids = [request["requester"]["id"] for request in requests]
    assert requester_ids == [rider.user["id"], other_rider.user["id"]]


async def test_rider_cannot_approve_a_request(rider):
    club = await request_club(rider)
    response = await rider.post(f"/operator/club-requests/{club['id']}/approve")
    assert get_error(response) == (403, "forbidden")
