import pytest
from sqlmodel import select

from app.models.audit import AuditEntry
from tests.booking_support import create_booking, post_review
from tests.club_support import (
    add_member,
    assert_no_content,
    create_club,
    create_comment,
    create_post,
    fetch_club,
    fetch_post,
    list_comments,
    list_member_ids,
    list_notification_kinds,
    list_posts,
    post_report,
)
from tests.partner_support import create_partner, make_operator
from tests.support import get_error, list_items, upload_image


@pytest.fixture
async def operator(app):
    return await make_operator(app)


@pytest.fixture
async def club(app, rider):
    """A club whose admin is rider."""
    return await create_club(app, rider)


@pytest.fixture
async def author(app, rider, club):
    return await add_member(app, rider, club)


@pytest.fixture
async def reader(app, rider, club):
    return await add_member(app, rider, club)


@pytest.fixture
async def post(author, club):
    return await create_post(author, club, photoId=(await upload_image(author))["id"])


async def block_user(blocker, blocked):
    assert_no_content(await blocker.put(f"/me/blocks/{blocked.user['id']}"))


async def send_decision(operator, report, action):
    path = f"/operator/reports/{report['id']}/decision"
    return await operator.post(path, json={"action": action})


async def report_and_decide(reporter, operator, target_type, target, action):
    assert_no_content(await post_report(reporter, target_type, target))
    [report] = await list_items(operator, "/operator/reports")
    assert_no_content(await send_decision(operator, report, action))
    return report


async def test_block_hides_posts_and_photos(reader, author, club, post):
    await block_user(reader, author)
    assert await list_posts(reader, club) == []
    assert await list_items(reader, "/me/feed") == []
    assert (await reader.get(post["photo"]["path"])).status_code == 404


async def test_block_hides_comments(rider, reader, author, club):
    admin_post = await create_post(rider, club)
    await create_comment(author, admin_post)
    await block_user(reader, author)
    assert await list_comments(reader, admin_post) == []
    assert (await fetch_post(reader, admin_post))["commentCount"] == 0


async def test_block_hides_the_member(reader, author, club):
    await block_user(reader, author)
    assert author.user["id"] not in await list_member_ids(reader, club)


async def test_block_hides_the_blocker_from_the_blocked_user(reader, author, club, post):
    await block_user(author, reader)
    assert await list_posts(reader, club) == []


async def test_block_does_not_affect_other_members(rider, reader, author, club, post):
    await block_user(reader, author)
    assert len(await list_posts(rider, club)) == 1


async def test_admin_still_lists_a_member_who_blocked_them(rider, author, club):
    await block_user(author, rider)
    assert author.user["id"] in await list_member_ids(rider, club)


async def test_repeated_block_is_listed_once(reader, author):
    await block_user(reader, author)
    await block_user(reader, author)
    assert [user["id"] for user in await list_items(reader, "/me/blocks")] == [author.user["id"]]


async def test_unblock_restores_posts(reader, author, club, post):
    await block_user(reader, author)
    await reader.delete(f"/me/blocks/{author.user['id']}")
    assert len(await list_posts(reader, club)) == 1


async def test_user_cannot_block_themselves(rider):
    assert (await rider.put(f"/me/blocks/{rider.user['id']}")).status_code == 422


async def test_queue_groups_the_reports_of_a_target(rider, reader, operator, post):
    await post_report(reader, "post", post)
    await post_report(reader, "post", post)
    await post_report(rider, "post", post, "dangerous")
    [report] = await list_items(operator, "/operator/reports")
    assert (report["reportCount"], report["reasons"]) == (2, ["spam", "dangerous"])


async def test_report_outlives_the_deletion_of_its_target(reader, author, operator, post):
    await post_report(reader, "post", post)
    await author.delete(f"/posts/{post['id']}")
    [report] = await list_items(operator, "/operator/reports")
    assert report["contentText"] == post["text"]
    assert_no_content(await send_decision(operator, report, "hide"))


async def test_non_member_cannot_report_a_post(other_rider, post):
    assert (await post_report(other_rider, "post", post)).status_code == 404


async def test_author_cannot_report_their_post(author, post):
    assert get_error(await post_report(author, "post", post)) == (422, "report_own_content")


async def test_operator_reads_a_photo_only_once_it_is_reported(reader, operator, post):
    assert (await operator.get(post["photo"]["path"])).status_code == 404
    await post_report(reader, "post", post)
    assert (await operator.get(post["photo"]["path"])).status_code == 200


async def test_rider_cannot_read_the_queue(rider):
    assert get_error(await rider.get("/operator/reports")) == (403, "forbidden")


async def test_dismissal_keeps_the_post_and_closes_the_report(reader, operator, club, post):
    await report_and_decide(reader, operator, "post", post, "dismiss")
    assert len(await list_posts(reader, club)) == 1
    assert await list_items(operator, "/operator/reports") == []


async def test_report_is_decided_once(reader, operator, post):
    report = await report_and_decide(reader, operator, "post", post, "dismiss")
    assert get_error(await send_decision(operator, report, "hide")) == (409, "report_decided")


async def test_hidden_post_and_its_photo_are_unreadable(reader, operator, club, post):
    await report_and_decide(reader, operator, "post", post, "hide")
    assert await list_posts(reader, club) == []
    assert (await reader.get(post["photo"]["path"])).status_code == 404


async def test_hiding_notifies_the_author(reader, author, operator, post):
    await report_and_decide(reader, operator, "post", post, "hide")
    assert "club_post_hidden" in await list_notification_kinds(author)


async def test_hidden_comment_is_unlisted(reader, author, operator, post):
    comment = await create_comment(author, post)
    await report_and_decide(reader, operator, "comment", comment, "hide")
    assert await list_comments(reader, post) == []


async def test_hidden_review_text_is_unlisted(app, rider, bike, other_rider, operator):
    owner = await create_partner(app)
    booking = await create_booking(rider, bike, owner, status="completed")
    await post_review(rider, booking, comment="Texto ofensivo")
    reviews_path = f"/partners/{owner.partner['id']}/reviews"
    [review] = await list_items(other_rider, reviews_path)
    report = await report_and_decide(other_rider, operator, "review", review, "hide")
    assert report["contentText"] == "Texto ofensivo"
    assert "Texto ofensivo" not in (await other_rider.get(reviews_path)).text


async def test_hidden_club_is_in_no_list(reader, operator, club, post):
    await report_and_decide(reader, operator, "club", club, "hide")
    lists = [await list_items(reader, path) for path in ("/clubs", "/me/clubs", "/me/feed")]
    assert lists == [[], [], []]


async def test_logo_of_a_hidden_club_is_unreadable(app, rider, other_rider, operator):
    club = await create_club(app, rider, logoId=(await upload_image(rider))["id"])
    await report_and_decide(other_rider, operator, "club", club, "hide")
    assert (await other_rider.get(club["logo"]["path"])).status_code == 404


async def test_suspension_signs_out_the_author(reader, author, operator, post):
    await report_and_decide(reader, operator, "post", post, "suspend")
    assert (await author.get("/me")).status_code == 401


async def test_suspension_hides_every_post_of_the_author(reader, author, operator, club, post):
    await create_post(author, club)
    await report_and_decide(reader, operator, "post", post, "suspend")
    assert await list_posts(reader, club) == []


async def test_suspension_of_an_admin_passes_the_club_on(rider, reader, operator, club):
    await report_and_decide(reader, operator, "post", await create_post(rider, club), "suspend")
    assert (await fetch_club(reader, club))["isAdmin"]


async def test_suspension_is_audited(resources, reader, operator, post):
    await report_and_decide(reader, operator, "post", post, "suspend")
    async with resources.database.open_reader() as session:
        actions = set(await session.exec(select(AuditEntry.action)))
    assert {"post.hide", "user.suspend"} <= actions


async def test_operator_cannot_be_suspended(app, rider, operator):
    await post_report(rider, "club", await create_club(app, operator))
    [report] = await list_items(operator, "/operator/reports")
    response = await send_decision(operator, report, "suspend")
    assert get_error(response) == (409, "report_author_is_operator")
