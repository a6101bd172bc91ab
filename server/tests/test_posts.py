from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event

from app.services.community_limits import HOURLY_LIMITS, CommunityAction
from tests.club_support import (
    add_member,
    assert_no_content,
    build_member_path,
    create_club,
    create_comment,
    create_post,
    fetch_post,
    list_comments,
    list_notification_kinds,
    list_posts,
    request_membership,
    send_post,
)
from tests.support import get_error, get_json, list_items, list_stored_files, upload_image


@pytest.fixture
async def club(app, rider):
    """A club whose admin is rider."""
    return await create_club(app, rider)


@pytest.fixture
async def member(app, rider, club):
    return await add_member(app, rider, club)


@pytest.fixture
async def post(rider, club):
    """A post of the admin, with a photo."""
    return await create_post(rider, club, photoId=(await upload_image(rider))["id"])


async def list_read_statuses(reader, post):
    paths = [
        f"/clubs/{post['clubId']}/posts",
        f"/posts/{post['id']}",
        f"/posts/{post['id']}/comments",
        post["photo"]["path"],
        post["photo"]["thumbnailPath"],
    ]
    return [(await reader.get(path)).status_code for path in paths]


async def test_member_reads_posts_and_photos(member, post):
    assert await list_read_statuses(member, post) == [200, 200, 200, 200, 200]


async def test_non_member_cannot_read_posts_or_photos(other_rider, post):
    assert await list_read_statuses(other_rider, post) == [403, 404, 404, 404, 404]


async def test_applicant_cannot_read_posts_or_photos(other_rider, club, post):
    await request_membership(other_rider, club)
    assert await list_read_statuses(other_rider, post) == [403, 404, 404, 404, 404]


async def test_removed_member_cannot_read_posts_or_photos(rider, member, club, post):
    await rider.delete(build_member_path(club, member))
    assert await list_read_statuses(member, post) == [403, 404, 404, 404, 404]


async def test_non_member_cannot_write(other_rider, club, post):
    responses = [
        await send_post(other_rider, club),
        await other_rider.put(f"/posts/{post['id']}/like"),
        await other_rider.post(f"/posts/{post['id']}/comments", json={"text": "Oi"}),
    ]
    assert [response.status_code for response in responses] == [403, 404, 404]


async def test_feed_holds_only_the_clubs_of_the_rider(app, rider, member, post):
    await create_post(rider, await create_club(app, rider, name="Falcões"))
    assert [item["id"] for item in await list_items(member, "/me/feed")] == [post["id"]]


async def test_feed_is_paged_from_the_newest_post(rider, club):
    for text in ("1", "2", "3"):
        await create_post(rider, club, text=text)
    first_page = get_json(await rider.get("/me/feed", params={"limit": 2}))
    rest = await list_items(rider, "/me/feed", cursor=first_page["nextCursor"])
    assert [post["text"] for post in first_page["items"] + rest] == ["3", "2", "1"]


async def test_club_feed_runs_five_statements(resources, rider, member, club, post):
    await create_post(member, club)
    statements = []
    engine = resources.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))
    await list_posts(rider, club)
    assert len(statements) == 5


async def test_post_needs_text_or_a_photo(rider, club):
    assert get_error(await send_post(rider, club, text="  ")) == (422, "invalid_request")


async def test_retried_post_is_created_once(rider, club):
    fields = {"id": str(uuid4()), "photoId": (await upload_image(rider))["id"]}
    await create_post(rider, club, **fields)
    retried_post = await create_post(rider, club, **fields)
    assert await list_posts(rider, club) == [retried_post]


async def test_id_of_another_post_is_refused(member, club, post):
    assert get_error(await send_post(member, club, id=post["id"])) == (409, "id_conflict")


async def test_post_limit_lasts_an_hour(rider, club, clock):
    for _ in range(HOURLY_LIMITS[CommunityAction.POST]):
        await create_post(rider, club)
    assert get_error(await send_post(rider, club)) == (429, "community_rate_limited")
    clock.shift(timedelta(hours=1))
    assert (await send_post(rider, club)).status_code == 201


async def test_deleting_a_post_deletes_its_photo(rider, post, settings):
    assert_no_content(await rider.delete(f"/posts/{post['id']}"))
    assert list_stored_files(settings) == []


async def test_admin_can_delete_the_post_of_a_member(rider, member, club):
    post = await create_post(member, club)
    await rider.delete(f"/posts/{post['id']}")
    assert await list_posts(member, club) == []


async def test_member_cannot_delete_the_content_of_another(rider, member, post):
    comment = await create_comment(rider, post)
    assert (await member.delete(f"/posts/{post['id']}")).status_code == 403
    assert (await member.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_repeated_like_counts_once(member, post):
    await member.put(f"/posts/{post['id']}/like")
    await member.put(f"/posts/{post['id']}/like")
    liked_post = await fetch_post(member, post)
    assert (liked_post["likeCount"], liked_post["isLiked"]) == (1, True)


async def test_like_can_be_removed(member, post):
    await member.put(f"/posts/{post['id']}/like")
    await member.delete(f"/posts/{post['id']}/like")
    assert (await fetch_post(member, post))["likeCount"] == 0


async def test_retried_comment_is_created_and_notified_once(rider, member, post):
    comment = await create_comment(member, post)
    await create_comment(member, post, id=comment["id"])
    assert (await fetch_post(rider, post))["commentCount"] == 1
    assert (await list_notification_kinds(rider)).count("club_post_commented") == 1


async def test_author_can_delete_a_comment(member, post):
    comment = await create_comment(member, post)
    assert_no_content(await member.delete(f"/comments/{comment['id']}"))
    assert await list_comments(member, post) == []
