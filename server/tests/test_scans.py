from datetime import timedelta
from uuid import UUID

import pytest

from app.services.accounts import suspend_user
from app.services.qr_seeds import rotate_qr_seed
from tests.booking_support import create_booking, post_status
from tests.identity_support import (
    build_payload,
    fetch_seed,
    post_booking_code,
    post_scan,
    scan_rider,
    sign_payload,
)
from tests.partner_support import create_partner
from tests.support import START_TIME, create_bike, get_error, get_json


@pytest.fixture
async def owner(app):
    return await create_partner(app)


async def test_a_scan_shows_the_rider_and_bike_and_nothing_else(owner, rider):
    bike = await create_bike(rider, plate="ABC1D23", colour="red", purchasePrice="15000.00")
    scan = await scan_rider(owner, rider, bike)
    del scan["scanToken"]
    assert scan == {
        "rider": {"name": "Piloto de Teste", "level": 1, "isSubscriber": False},
        "bike": {
            "brand": "Honda",
            "model": "CG 160",
            "plate": "ABC1D23",
            "colour": "red",
            "bodyStyle": "street",
        },
        "bookings": [],
        "benefitStatus": "not_offered",
        "benefitText": None,
    }


async def test_a_scan_lists_only_the_bookings_at_this_partner(app, owner, rider, bike):
    booking = await create_booking(rider, bike, owner, "09:00")
    await create_booking(rider, bike, await create_partner(app), "14:00")
    scan = await scan_rider(owner, rider, bike)
    assert [item["id"] for item in scan["bookings"]] == [booking["id"]]


async def test_a_user_who_is_not_staff_cannot_scan(rider, other_rider, bike):
    response = await post_scan(other_rider, await build_payload(rider, bike))
    assert get_error(response) == (403, "forbidden")


async def test_a_code_of_three_minutes_ago_is_expired(owner, rider, bike):
    response = await post_scan(owner, await build_payload(rider, bike, age_seconds=180))
    assert get_error(response) == (422, "qr_expired")


async def test_a_code_signed_with_the_seed_of_another_user_is_invalid(
    owner, rider, other_rider, bike
):
    await fetch_seed(rider)
    payload = sign_payload(await fetch_seed(other_rider), rider, bike)
    assert get_error(await post_scan(owner, payload)) == (422, "qr_invalid")


async def test_a_code_for_the_bike_of_another_user_is_invalid(owner, other_rider, bike):
    response = await post_scan(owner, await build_payload(other_rider, bike))
    assert get_error(response) == (422, "qr_invalid")


async def test_the_code_of_a_suspended_user_is_invalid(resources, owner, rider, bike):
    payload = await build_payload(rider, bike)
    async with resources.database.open_transaction() as session:
        await suspend_user(session, UUID(rider.user["id"]))
    assert get_error(await post_scan(owner, payload)) == (422, "qr_invalid")


async def test_the_code_of_another_app_is_unrelated(owner):
    assert get_error(await post_scan(owner, "https://example.com")) == (422, "qr_unrelated")


@pytest.mark.parametrize(
    ("extra_seconds", "expected"), [(0, (200, None)), (1, (422, "qr_seed_expired"))]
)
async def test_a_seed_lasts_24_hours(clock, owner, rider, bike, extra_seconds, expected):
    clock.move_to(START_TIME, tick=False)
    seed = await fetch_seed(rider)
    clock.shift(timedelta(hours=24, seconds=extra_seconds))
    assert get_error(await post_scan(owner, sign_payload(seed, rider, bike))) == expected


async def test_fetching_again_extends_the_same_seed(clock, owner, rider, bike):
    seed = await fetch_seed(rider)
    clock.shift(timedelta(hours=20))
    await fetch_seed(rider)
    clock.shift(timedelta(hours=20))
    assert (await post_scan(owner, sign_payload(seed, rider, bike))).status_code == 200


async def test_rotation_invalidates_the_previous_seed(resources, owner, rider, bike):
    payload = await build_payload(rider, bike)
    async with resources.database.open_transaction() as session:
        await rotate_qr_seed(session, UUID(rider.user["id"]))
    await fetch_seed(rider)
    assert get_error(await post_scan(owner, payload)) == (422, "qr_invalid")


async def test_a_booking_code_ignores_letter_case_and_separators(owner, rider, bike):
    booking = await create_booking(rider, bike, owner)
    typed_code = f" {booking['code'][:3]}-{booking['code'][3:]} ".lower()
    scan = get_json(await post_booking_code(owner, typed_code))
    assert [item["id"] for item in scan["bookings"]] == [booking["id"]]


async def test_the_booking_code_of_another_partner_is_unknown(app, owner, rider, bike):
    booking = await create_booking(rider, bike, await create_partner(app))
    response = await post_booking_code(owner, booking["code"])
    assert get_error(response) == (404, "booking_code_unknown")


async def test_the_code_of_a_canceled_booking_is_unknown(owner, rider, bike):
    booking = await create_booking(rider, bike, owner)
    await post_status(owner, booking, "canceled")
    response = await post_booking_code(owner, booking["code"])
    assert get_error(response) == (404, "booking_code_unknown")


@pytest.mark.parametrize(("days_after_slot", "expected_status"), [(0, 200), (1, 404)])
async def test_the_code_of_a_completed_booking_works_only_on_its_date(
    clock, owner, rider, bike, days_after_slot, expected_status
):
    booking = await create_booking(rider, bike, owner, status="completed")
    clock.shift(timedelta(days=1 + days_after_slot))
    assert (await post_booking_code(owner, booking["code"])).status_code == expected_status
