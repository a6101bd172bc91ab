import asyncio

import pytest
from sqlmodel import update

from app.models.booking import Review
from tests.booking_support import create_booking, create_rider_with_bike, post_review
from tests.partner_support import create_partner
from tests.support import PASSWORD, create_bike, get_error, get_json, list_items


@pytest.fixture
async def owner(app):
    return await create_partner(app)


@pytest.fixture
async def booking(rider, bike, owner):
    return await create_booking(rider, bike, owner, status="completed")


async def fetch_rating(owner):
    summary = get_json(await owner.get("/queue/summary"))
    return summary["ratingAvg"], summary["ratingCount"]


async def list_reviews(viewer, owner):
    return await list_items(viewer, f"/partners/{owner.partner['id']}/reviews")


async def test_concurrent_reviews_all_count_in_the_average(app, rider, owner, booking):
    other_rider, other_bike = await create_rider_with_bike(app)
    other_booking = await create_booking(other_rider, other_bike, owner, status="completed")
    await asyncio.gather(post_review(rider, booking, 4), post_review(other_rider, other_booking, 5))
    assert await fetch_rating(owner) == (4.5, 2)


async def test_concurrent_retries_count_once(rider, owner, booking):
    responses = await asyncio.gather(*(post_review(rider, booking, 4) for _ in range(3)))
    assert [response.status_code for response in responses] == [201] * 3
    assert await fetch_rating(owner) == (4, 1)


async def test_second_review_is_refused(rider, booking):
    await post_review(rider, booking, 4)
    assert get_error(await post_review(rider, booking, 1)) == (409, "review_exists")


async def test_unfinished_booking_cannot_be_reviewed(rider, bike, owner):
    ready_booking = await create_booking(rider, bike, owner, status="ready")
    assert get_error(await post_review(rider, ready_booking)) == (409, "booking_not_completed")


async def test_only_the_rider_reviews_a_booking(other_rider, booking):
    assert get_error(await post_review(other_rider, booking)) == (404, "not_found")


async def test_staff_cannot_review_their_own_partner(owner):
    own_booking = await create_booking(owner, await create_bike(owner), owner, status="completed")
    assert get_error(await post_review(owner, own_booking)) == (403, "own_partner_review")


@pytest.mark.parametrize(("stars", "comment"), [(0, ""), (6, ""), (4.5, ""), (5, "a" * 501)])
async def test_invalid_review_is_refused(rider, booking, stars, comment):
    assert get_error(await post_review(rider, booking, stars, comment)) == (422, "invalid_request")


async def test_list_shows_only_the_first_name(rider, other_rider, owner, booking):
    await post_review(rider, booking, comment="Rápido")
    [review] = await list_reviews(other_rider, owner)
    assert (review["authorName"], review["comment"]) == ("Piloto", "Rápido")


async def test_hidden_review_is_not_listed(rider, owner, booking, resources):
    await post_review(rider, booking)
    async with resources.database.open_transaction() as session:
        await session.exec(update(Review).values(is_hidden=True))
    assert await list_reviews(owner, owner) == []


async def test_deleted_account_leaves_only_its_stars(rider, owner, booking):
    await post_review(rider, booking, 4, "Rápido")
    await rider.request("DELETE", "/me", json={"password": PASSWORD})
    [review] = await list_reviews(owner, owner)
    assert (review["stars"], review["authorName"], review["comment"]) == (4, None, "")
