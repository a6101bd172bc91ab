from datetime import timedelta
from uuid import UUID

import pytest

from app.jobs import clean_notifications
from app.models.user import User
from app.services.notifications import notify_user
from tests.event_support import open_socket, receive_event, run_worker
from tests.support import get_error, get_json, list_items


@pytest.fixture
def notify(resources):
    async def send_notification(client, kind="booking_confirmed", **params):
        async with resources.database.open_transaction() as session:
            user_id = UUID(client.user["id"])
            await notify_user(session, user_id, kind, params, "BookingDetail", {"bookingId": "1"})

    return send_notification


async def count_unread(client):
    return get_json(await client.get("/notifications/unread-count"))["count"]


async def disable_preference(resources, client, preference):
    async with resources.database.open_transaction() as session:
        setattr(await session.get(User, UUID(client.user["id"])), preference, False)


async def test_the_inbox_pages_from_newest_to_oldest(rider, notify):
    for index in range(3):
        await notify(rider, index=index)
    first_page = get_json(await rider.get("/notifications", params={"limit": 2}))
    remaining_items = await list_items(rider, "/notifications", cursor=first_page["nextCursor"])
    assert [item["params"]["index"] for item in first_page["items"] + remaining_items] == [2, 1, 0]


async def test_the_inbox_holds_only_the_users_notifications(rider, other_rider, notify):
    await notify(other_rider)
    assert await list_items(rider, "/notifications") == []


async def test_the_socket_carries_the_inbox_item(settings, rider, notify):
    async with run_worker(settings) as url, open_socket(url, rider) as websocket:
        await notify(rider, partnerName="Oficina")
        event = await receive_event(websocket)
    [item] = await list_items(rider, "/notifications")
    assert event == {"name": "notification.created", "payload": item | {"isMuted": False}}


@pytest.mark.parametrize(
    ("disabled_preference", "kind", "expected_is_muted"),
    [
        ("notifies_bookings", "booking_confirmed", True),
        ("notifies_bookings", "club_approved", False),
        ("notifies_clubs", "club_approved", True),
        ("notifies_clubs", "booking_confirmed", False),
        ("notifies_bookings", "partner_approved", False),
    ],
)
async def test_a_preference_mutes_only_its_own_kinds(
    resources, settings, rider, notify, disabled_preference, kind, expected_is_muted
):
    await disable_preference(resources, rider, disabled_preference)
    async with run_worker(settings) as url, open_socket(url, rider) as websocket:
        await notify(rider, kind)
        assert (await receive_event(websocket))["payload"]["isMuted"] is expected_is_muted


async def test_a_muted_notification_still_enters_the_inbox(resources, rider, notify):
    await disable_preference(resources, rider, "notifies_bookings")
    await notify(rider)
    assert await count_unread(rider) == 1


async def test_reading_one_notification_leaves_the_others_unread(rider, notify):
    await notify(rider)
    await notify(rider)
    newest, _ = await list_items(rider, "/notifications")
    await rider.post(f"/notifications/{newest['id']}/read")
    assert [item["isRead"] for item in await list_items(rider, "/notifications")] == [True, False]


async def test_reading_all_leaves_a_newer_notification_unread(rider, notify):
    await notify(rider)
    await notify(rider)
    newest_seen, _ = await list_items(rider, "/notifications")
    await notify(rider)
    await rider.post("/notifications/read", json={"throughId": newest_seen["id"]})
    items = await list_items(rider, "/notifications")
    assert [item["isRead"] for item in items] == [False, True, True]


async def test_reading_all_does_not_affect_another_user(rider, other_rider, notify):
    await notify(other_rider)
    await notify(rider)
    [item] = await list_items(rider, "/notifications")
    await rider.post("/notifications/read", json={"throughId": item["id"]})
    assert (await count_unread(rider), await count_unread(other_rider)) == (0, 1)


async def test_the_notification_of_another_user_is_not_found(rider, other_rider, notify):
    await notify(rider)
    [item] = await list_items(rider, "/notifications")
    response = await other_rider.post(f"/notifications/{item['id']}/read")
    assert get_error(response) == (404, "not_found")


async def test_the_job_deletes_notifications_older_than_90_days(resources, clock, rider, notify):
    clock.shift(timedelta(days=-91))
    await notify(rider, ageDays=91)
    clock.shift(timedelta(days=2))
    await notify(rider, ageDays=89)
    clock.shift(timedelta(days=89))
    await clean_notifications.run_job(resources)
    items = await list_items(rider, "/notifications")
    assert [item["params"]["ageDays"] for item in items] == [89]
