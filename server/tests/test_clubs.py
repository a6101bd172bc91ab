import pytest

from app.services import club_members
from tests.club_support import (
    PORTO_ALEGRE_CODE,
    add_member,
    assert_no_content,
    build_member_path,
    create_club,
    create_post,
    fetch_club,
    list_member_ids,
    list_notification_kinds,
    post_club_request,
    request_membership,
)
from tests.support import get_error, get_json, list_items, list_stored_files, upload_image


@pytest.fixture
async def club(app, rider):
    """A club whose admin is rider."""
    return await create_club(app, rider)


@pytest.fixture
async def member(app, rider, club):
    return await add_member(app, rider, club)


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Falcões", "Serra Acima"]),
        ({"q": "FALCOES"}, ["Falcões"]),
        ({"q": "sao paulo"}, ["Serra Acima"]),
        ({"q": "serra alegre"}, []),
        ({"cityCode": PORTO_ALEGRE_CODE}, ["Falcões"]),
    ],
)
async def test_search_matches_name_and_city(app, rider, club, params, expected_names):
    await create_club(app, rider, name="Falcões", cityCode=PORTO_ALEGRE_CODE)
    clubs = await list_items(rider, "/clubs", **params)
    assert [found["name"] for found in clubs] == expected_names


async def test_any_rider_can_download_a_logo(app, rider, other_rider):
    club = await create_club(app, rider, logoId=(await upload_image(rider))["id"])
    assert (await other_rider.get(club["logo"]["path"])).status_code == 200


async def test_edit_updates_the_search(rider, club):
    get_json(await rider.patch(f"/clubs/{club['id']}", json={"cityCode": PORTO_ALEGRE_CODE}))
    assert len(await list_items(rider, "/clubs", q="porto alegre")) == 1


async def test_edit_cannot_take_the_name_of_another_club(app, rider, club):
    await create_club(app, rider, name="Falcões")
    response = await rider.patch(f"/clubs/{club['id']}", json={"name": "falcoes"})
    assert get_error(response) == (409, "club_name_taken")


async def test_repeated_join_request_notifies_the_admin_once(rider, other_rider, club):
    await request_membership(other_rider, club)
    assert (await request_membership(other_rider, club))["membership"] == "pending"
    kinds = await list_notification_kinds(rider)
    assert kinds == ["club_approved", "club_join_requested"]


async def test_only_the_admin_sees_the_pending_count(rider, other_rider, club, member):
    await request_membership(other_rider, club)
    counts = [(await fetch_club(viewer, club))["pendingCount"] for viewer in (rider, member)]
    assert counts == [1, 0]


async def test_approved_rider_is_listed_and_notified(rider, club, member):
    assert await list_member_ids(member, club) == [rider.user["id"], member.user["id"]]
    assert await list_notification_kinds(member) == ["club_join_approved"]


async def test_declined_rider_is_unlisted_and_notified(rider, other_rider, club):
    await request_membership(other_rider, club)
    assert_no_content(await rider.delete(build_member_path(club, other_rider)))
    assert await list_items(other_rider, "/me/clubs") == []
    assert await list_notification_kinds(other_rider) == ["club_join_declined"]


async def test_member_cannot_use_the_admin_tools(other_rider, club, member):
    await request_membership(other_rider, club)
    club_path = f"/clubs/{club['id']}"
    responses = [
        await member.get(f"{club_path}/members", params={"status": "pending"}),
        await member.post(f"{build_member_path(club, other_rider)}/approve"),
        await member.delete(build_member_path(club, other_rider)),
        await member.patch(club_path, json={"name": "Meu Clube"}),
        await member.put(f"{club_path}/admin", json={"userId": member.user["id"]}),
    ]
    assert {get_error(response) for response in responses} == {(403, "forbidden")}


async def test_non_member_cannot_list_members(other_rider, club):
    response = await other_rider.get(f"/clubs/{club['id']}/members")
    assert get_error(response) == (403, "club_members_only")


async def test_member_can_leave(rider, club, member):
    assert_no_content(await member.delete(f"/clubs/{club['id']}/membership"))
    assert await list_member_ids(rider, club) == [rider.user["id"]]


async def test_admin_cannot_leave_other_members(rider, club, member):
    response = await rider.delete(f"/clubs/{club['id']}/membership")
    assert get_error(response) == (409, "club_admin_must_transfer")


async def test_last_member_closes_the_club(rider, other_rider, club, settings):
    await create_post(rider, club, photoId=(await upload_image(rider))["id"])
    assert_no_content(await rider.delete(f"/clubs/{club['id']}/membership"))
    assert list_stored_files(settings) == []
    assert (await post_club_request(other_rider, name=club["name"])).status_code == 201


async def test_admin_role_can_be_transferred(rider, club, member):
    body = {"userId": member.user["id"]}
    assert_no_content(await rider.put(f"/clubs/{club['id']}/admin", json=body))
    is_admin = [(await fetch_club(viewer, club))["isAdmin"] for viewer in (rider, member)]
    assert is_admin == [False, True]


async def test_admin_role_cannot_go_to_an_applicant(rider, other_rider, club):
    await request_membership(other_rider, club)
    body = {"userId": other_rider.user["id"]}
    assert (await rider.put(f"/clubs/{club['id']}/admin", json=body)).status_code == 404


async def test_membership_limit_refuses_one_more_club(app, rider, member, monkeypatch):
    other_club = await create_club(app, rider, name="Falcões")
    monkeypatch.setattr(club_members, "MAX_CLUBS_PER_RIDER", 1)
    response = await member.put(f"/clubs/{other_club['id']}/membership")
    assert get_error(response) == (409, "club_limit_reached")
