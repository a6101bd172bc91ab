import asyncio
from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.models.passport import AchievementKey, Activity
from app.services import points
from app.services.achievements import record_activity
from app.services.levels import compute_level
from tests.passport_support import award, fetch_passport, fetch_points, grant_points
from tests.support import SAO_PAULO_CODE, TODAY, create_entry, get_error, get_json, list_items


@pytest.mark.parametrize(("threshold", "level"), [(200, 2), (600, 3), (1_500, 4), (3_000, 5)])
def test_level_starts_at_its_threshold(threshold, level):
    assert (compute_level(threshold - 1), compute_level(threshold)) == (level - 1, level)


async def test_new_rider_has_an_empty_passport(rider):
    passport = await fetch_passport(rider)
    assert (passport["points"], passport["level"], passport["nextLevelThreshold"]) == (0, 1, 200)


async def test_top_level_has_no_next_threshold(app, rider):
    await grant_points(app, rider, 3_000)
    passport = await fetch_passport(rider)
    assert (passport["level"], passport["nextLevelThreshold"]) == (5, None)


@pytest.mark.parametrize(
    ("reason", "expected_points"),
    [("booking_completed", 50), ("maintenance_logged", 10), ("checkin", 5), ("review", 10)],
)
async def test_reason_awards_its_points(app, rider, reason, expected_points):
    await award(app, rider, reason)
    assert await fetch_points(rider) == expected_points


async def test_concurrent_repeats_of_a_source_award_once(app, rider):
    source_id = uuid4()
    await asyncio.gather(*(award(app, rider, "booking_completed", source_id) for _ in range(10)))
    assert await fetch_points(rider) == 50


@pytest.mark.parametrize(("reason", "cap_points"), [("checkin", 15), ("maintenance_logged", 50)])
async def test_concurrent_awards_stop_at_the_cap(app, rider, reason, cap_points):
    await asyncio.gather(*(award(app, rider, reason) for _ in range(20)))
    assert await fetch_points(rider) == cap_points


@pytest.mark.parametrize(("reason", "cap"), [("checkin", 3), ("maintenance_logged", 5)])
async def test_cap_resets_at_midnight_in_sao_paulo(app, rider, clock, reason, cap):
    clock.move_to(datetime(2026, 6, 30, 13, tzinfo=UTC))
    for _ in range(cap):
        await award(app, rider, reason)
    clock.move_to(datetime(2026, 7, 1, 2, 59, tzinfo=UTC))
    assert await award(app, rider, reason) == 0
    clock.move_to(datetime(2026, 7, 1, 3, tzinfo=UTC))
    assert await award(app, rider, reason) > 0


async def test_maintenance_cap_spans_the_month(app, rider, clock):
    for _ in range(5):
        await award(app, rider, "maintenance_logged")
    clock.move_to(datetime(2026, 6, 29, 12, tzinfo=UTC))
    assert await award(app, rider, "maintenance_logged") == 0


async def test_deleting_entries_neither_returns_points_nor_frees_the_cap(rider, bike):
    for _ in range(6):
        entry = await create_entry(rider, bike)
        await rider.delete(f"/maintenance/{entry['id']}")
    assert await fetch_points(rider) == 50


async def test_history_lists_an_award_over_the_cap_with_zero_points(app, rider):
    for _ in range(4):
        await award(app, rider, "checkin")
    events = await list_items(rider, "/passport/points")
    assert [event["points"] for event in events] == [0, 5, 5, 5]


async def test_history_excludes_other_riders(app, rider, other_rider):
    await award(app, other_rider, "checkin")
    assert await list_items(rider, "/passport/points") == []


async def test_only_awards_under_the_cap_are_published(app, rider, monkeypatch):
    payloads = []

    async def record_event(_session, _user_ids, _name, payload):
        payloads.append(payload)

    monkeypatch.setattr(points, "publish_event", record_event)
    for _ in range(4):
        await award(app, rider, "checkin")
    assert payloads == [{"reason": "checkin", "points": 5}] * 3


async def fetch_achievements(rider):
    return {item["key"]: item for item in (await fetch_passport(rider))["achievements"]}


async def test_passport_lists_every_achievement(rider):
    assert list(await fetch_achievements(rider)) == list(AchievementKey)


async def test_achievement_unlocks_at_its_target_with_the_date(app, rider):
    for _ in range(9):
        await award(app, rider, "checkin")
    before = (await fetch_achievements(rider))["ten_checkins"]
    await award(app, rider, "checkin")
    after = (await fetch_achievements(rider))["ten_checkins"]
    assert (before["count"], before["unlockedAt"]) == (9, None)
    assert after["unlockedAt"].startswith(TODAY)


async def test_concurrent_activities_are_all_counted(resources, rider):
    async def save_trip():
        async with resources.database.open_transaction() as session:
            await record_activity(session, UUID(rider.user["id"]), Activity.TRIP_SAVED)

    await asyncio.gather(*(save_trip() for _ in range(7)))
    assert (await fetch_achievements(rider))["ten_trips"]["count"] == 7


async def add_membership(resources, rider, name, status=MemberStatus.MEMBER):
    user_id = UUID(rider.user["id"])
    club = Club(
        name=name,
        name_key=name,
        search_key=name,
        description="",
        city_code=SAO_PAULO_CODE,
        admin_id=user_id,
        status=ClubStatus.APPROVED,
    )
    async with resources.database.open_transaction() as session:
        session.add(club)
        await session.flush()
        session.add(ClubMember(club_id=club.id, user_id=user_id, status=status))
    return str(club.id)


async def test_badge_defaults_to_the_oldest_membership(resources, rider):
    await add_membership(resources, rider, "Serra")
    await add_membership(resources, rider, "Litoral")
    assert (await fetch_passport(rider))["badgeClub"]["name"] == "Serra"


async def test_rider_chooses_the_badge(resources, rider):
    await add_membership(resources, rider, "Serra")
    club_id = await add_membership(resources, rider, "Litoral")
    get_json(await rider.patch("/passport", json={"badgeClubId": club_id}))
    assert (await fetch_passport(rider))["badgeClub"]["name"] == "Litoral"


async def test_pending_membership_cannot_be_the_badge(resources, rider):
    club_id = await add_membership(resources, rider, "Serra", MemberStatus.PENDING)
    response = await rider.patch("/passport", json={"badgeClubId": club_id})
    assert get_error(response) == (404, "not_found")
