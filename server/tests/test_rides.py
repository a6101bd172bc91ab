from datetime import timedelta
from uuid import uuid4

import pytest

from app.services.erasure import erase_closed_accounts
from app.services.rides import MAX_UPCOMING_RIDES
from tests.account_support import count_rows, delete_account
from tests.club_support import (
    add_member,
    assert_no_content,
    create_club,
    list_notification_kinds,
    request_membership,
)
from tests.ride_support import RIDE_START, post_ride
from tests.support import START_TIME, get_error, get_json, list_items
from tests.travel_support import ROUTE, create_trip


@pytest.fixture
async def club(app, rider):
    """A club whose admin is rider."""
    return await create_club(app, rider)


@pytest.fixture
async def member(app, rider, club):
    return await add_member(app, rider, club, name="Marina")


@pytest.fixture
async def ride_path(rider, club, member):
    """The path of a ride that rider and member attend."""
    path = f"/rides/{get_json(await post_ride(rider, club))['id']}"
    assert_no_content(await member.put(f"{path}/attendance"))
    return path


async def list_rides(rider, club):
    return await list_items(rider, f"/clubs/{club['id']}/rides")


async def list_attendee_names(rider, ride_path):
    return [item["name"] for item in await list_items(rider, f"{ride_path}/attendees")]


async def test_posting_notifies_the_members(rider, club, member):
    await post_ride(rider, club)
    assert (await list_notification_kinds(member))[-1] == "club_ride_posted"


async def test_member_sees_a_ride_that_only_the_admin_attends(rider, club, member):
    await post_ride(rider, club)
    [ride] = await list_rides(member, club)
    assert (ride["attendeeCount"], ride["isAttending"], ride["canEdit"]) == (1, False, False)


async def test_retry_creates_one_ride(rider, club):
    ride_id = str(uuid4())
    await post_ride(rider, club, id=ride_id)
    get_json(await post_ride(rider, club, id=ride_id))
    assert len(await list_rides(rider, club)) == 1


async def test_member_cannot_post(club, member):
    assert get_error(await post_ride(member, club)) == (403, "forbidden")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_member_cannot_change_a_ride(member, ride_path, method):
    assert get_error(await member.request(method, ride_path, json={})) == (403, "forbidden")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/attendees"), ("PUT", "/attendance")]
)
async def test_applicant_cannot_reach_a_ride(other_rider, club, ride_path, method, suffix):
    await request_membership(other_rider, club)
    assert get_error(await other_rider.request(method, ride_path + suffix)) == (404, "not_found")


@pytest.mark.parametrize("lead_time", [timedelta(minutes=-1), timedelta(days=366)])
async def test_start_outside_the_next_year_is_refused(rider, club, lead_time):
    response = await post_ride(rider, club, startsAt=(START_TIME + lead_time).isoformat())
    assert get_error(response) == (422, "ride_start_out_of_range")


async def test_upcoming_rides_are_limited(rider, club):
    for _ in range(MAX_UPCOMING_RIDES):
        get_json(await post_ride(rider, club))
    assert get_error(await post_ride(rider, club)) == (409, "ride_limit_reached")


async def test_ride_keeps_its_route_after_the_trip_is_deleted(rider, club):
    trip = await create_trip(rider)
    await post_ride(rider, club, tripId=trip["id"])
    await rider.delete(f"/trips/{trip['id']}")
    [ride] = await list_rides(rider, club)
    assert ride["trip"]["chosenRoute"]["polyline"] == ROUTE["polyline"]


async def test_trip_of_another_rider_is_refused(rider, club, member):
    response = await post_ride(rider, club, tripId=(await create_trip(member))["id"])
    assert get_error(response) == (422, "ride_trip_missing")


async def test_confirming_twice_lists_the_member_once(rider, member, ride_path):
    assert_no_content(await member.put(f"{ride_path}/attendance"))
    assert await list_attendee_names(member, ride_path) == [rider.user["name"], "Marina"]


async def test_confirmed_ride_is_among_the_riders_own(member, ride_path):
    assert [ride["title"] for ride in await list_items(member, "/me/rides")] == ["Serra"]


async def test_withdrawn_ride_is_not_among_the_riders_own(member, ride_path):
    await member.delete(f"{ride_path}/attendance")
    assert await list_items(member, "/me/rides") == []


async def test_leaving_the_club_withdraws_attendance(rider, club, member, ride_path):
    await member.delete(f"/clubs/{club['id']}/membership")
    assert get_json(await rider.get(ride_path))["attendeeCount"] == 1


async def test_attendance_closes_at_the_start(member, ride_path, clock):
    clock.move_to(RIDE_START)
    assert get_error(await member.delete(f"{ride_path}/attendance")) == (409, "ride_started")


async def test_ride_leaves_the_list_twelve_hours_after_its_start(member, club, ride_path, clock):
    clock.move_to(RIDE_START + timedelta(hours=12))
    assert await list_rides(member, club) == []


@pytest.mark.parametrize(
    ("changes", "expected_kind"),
    [({"meetingPoint": "Praça"}, "club_ride_changed"), ({"notes": "Frio"}, "club_ride_posted")],
)
async def test_only_a_new_time_or_place_notifies(rider, member, ride_path, changes, expected_kind):
    get_json(await rider.patch(ride_path, json=changes))
    assert (await list_notification_kinds(member))[-1] == expected_kind


async def test_canceling_notifies_the_attendees(rider, member, ride_path):
    assert_no_content(await rider.delete(ride_path))
    assert (await list_notification_kinds(member))[-1] == "club_ride_canceled"


async def block_user(blocker, blocked):
    assert_no_content(await blocker.put(f"/me/blocks/{blocked.user['id']}"))


async def test_ride_of_a_blocked_author_is_not_listed(rider, club, member, ride_path):
    await block_user(member, rider)
    assert await list_rides(member, club) == []


async def test_member_blocked_by_the_author_cannot_read_the_ride(rider, member, ride_path):
    await block_user(rider, member)
    assert get_error(await member.get(ride_path)) == (404, "not_found")


async def test_posting_does_not_notify_across_a_block(rider, club, member):
    await block_user(member, rider)
    get_json(await post_ride(rider, club))
    assert "club_ride_posted" not in await list_notification_kinds(member)


async def test_new_admin_can_cancel_the_ride_of_a_blocked_author(rider, club, member, ride_path):
    body = {"userId": member.user["id"]}
    assert_no_content(await rider.put(f"/clubs/{club['id']}/admin", json=body))
    await block_user(member, rider)
    assert_no_content(await member.delete(ride_path))


async def test_deleted_account_leaves_the_attendees_at_once(rider, member, ride_path):
    await delete_account(member)
    assert await list_attendee_names(rider, ride_path) == [rider.user["name"]]


async def test_erasing_the_author_deletes_the_ride(rider, ride_path, resources, clock):
    await delete_account(rider)
    clock.shift(timedelta(days=30))
    await erase_closed_accounts(resources)
    assert [await count_rows(resources, name) for name in ("rides", "ride_attendances")] == [0, 0]
