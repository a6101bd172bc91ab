"""The effect of an account deletion on clubs."""

from datetime import timedelta

import pytest

from app.jobs import erase_accounts
from tests.account_support import count_rows, delete_account
from tests.club_support import (
    add_member,
    create_club,
    create_comment,
    create_post,
    fetch_club,
    fetch_post,
    list_comments,
    list_member_ids,
    list_posts,
    post_report,
    request_club,
    request_membership,
)
from tests.partner_support import make_operator
from tests.support import list_items, list_stored_files, upload_image


@pytest.fixture
async def club(app, rider):
    """A club whose admin is rider."""
    return await create_club(app, rider)


@pytest.fixture
async def member(app, rider, club):
    return await add_member(app, rider, club)


async def run_erasure(resources, clock):
    clock.shift(timedelta(days=30))
    await erase_accounts.run_job(resources)


async def test_deletion_hides_posts_and_photos_at_once(rider, member, club):
    post = await create_post(member, club, photoId=(await upload_image(member))["id"])
    await delete_account(member)
    assert await list_posts(rider, club) == []
    assert await list_items(rider, "/me/feed") == []
    assert (await rider.get(post["photo"]["path"])).status_code == 404


async def test_deletion_hides_comments_and_likes_at_once(rider, member, club):
    post = await create_post(rider, club)
    await create_comment(member, post)
    await member.put(f"/posts/{post['id']}/like")
    await delete_account(member)
    assert await list_comments(rider, post) == []
    assert await fetch_post(rider, post) == post


async def test_deletion_hides_members_and_applicants_at_once(rider, other_rider, member, club):
    await request_membership(other_rider, club)
    await delete_account(member)
    await delete_account(other_rider)
    assert await list_member_ids(rider, club) == [rider.user["id"]]
    assert await list_member_ids(rider, club, status="pending") == []
    assert await fetch_club(rider, club) == club


async def test_deletion_hides_the_user_from_block_lists(rider, other_rider):
    await rider.put(f"/me/blocks/{other_rider.user['id']}")
    await delete_account(other_rider)
    assert await list_items(rider, "/me/blocks") == []


async def test_deletion_removes_a_request_from_the_queue(app, rider):
    await request_club(rider)
    await delete_account(rider)
    assert await list_items(await make_operator(app), "/operator/club-requests") == []


async def test_deletion_removes_reported_content_from_the_queue(app, rider, member, club):
    await post_report(rider, "post", await create_post(member, club))
    await delete_account(member)
    assert await list_items(await make_operator(app), "/operator/reports") == []


async def test_longest_standing_member_becomes_admin(app, rider, member, club):
    await add_member(app, rider, club)
    await delete_account(rider)
    assert (await fetch_club(member, club))["isAdmin"]


async def test_club_without_other_members_closes(rider, other_rider, club):
    await request_membership(other_rider, club)
    await delete_account(rider)
    assert await list_items(other_rider, "/clubs") == []


async def test_logo_survives_the_erasure_of_its_uploader(resources, clock, rider, member, club):
    logo = await upload_image(rider)
    await rider.patch(f"/clubs/{club['id']}", json={"logoId": logo["id"]})
    await delete_account(rider)
    await run_erasure(resources, clock)
    assert (await member.get(logo["path"])).status_code == 200


async def test_erasure_leaves_no_post_or_photo(resources, settings, clock, rider, member, club):
    post = await create_post(member, club, photoId=(await upload_image(member))["id"])
    await create_comment(member, post)
    await post_report(rider, "post", post)
    await delete_account(member)
    await run_erasure(resources, clock)
    table_names = ("posts", "post_comments", "reports")
    assert [await count_rows(resources, name) for name in table_names] == [0, 0, 0]
    assert list_stored_files(settings) == []
