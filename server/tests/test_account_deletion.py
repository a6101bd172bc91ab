from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import Text, cast, func, or_, select

from app.jobs import erase_accounts
from app.models import load_metadata
from app.privacy import list_table_rules
from app.services import erasure
from app.services.audit import record_audit
from app.services.rate_limits import try_increment_counter
from tests.account_support import (
    PHONE,
    count_rows,
    delete_account,
    post_login,
    put_phone,
    request_identity_code,
    send_deletion,
    sign_up_by_phone,
)
from tests.booking_support import create_booking, post_review
from tests.club_support import (
    add_member,
    create_club,
    create_comment,
    create_post,
    list_posts,
    post_report,
)
from tests.partner_support import create_partner
from tests.subscription_support import subscribe
from tests.support import (
    START_TIME,
    create_bike,
    create_entry,
    get_error,
    get_json,
    list_stored_files,
    sign_up,
    upload_image,
    upload_pdf,
)
from tests.travel_support import create_checkin, create_trip

NAME = "Zuleica Quintanilha"
PLATE = "ZQZ9Z99"
NOTES = "Oficina da Rua das Camelias"


async def find_tables_with_text(resources, texts):
    """Return the name of each table in which any column of any row contains one of texts."""
    table_names = []
    async with resources.database.open_reader() as session:
        for table in load_metadata().sorted_tables:
            row_text = cast(table.table_valued(), Text)
            has_text = or_(*(row_text.contains(text) for text in texts))
            if await session.scalar(select(func.count()).select_from(table).where(has_text)):
                table_names.append(table.name)
    return table_names


@pytest.fixture
async def club(app, other_rider):
    return await create_club(app, other_rider)


@pytest.fixture
async def active_rider(app, resources, other_rider, club):
    """A rider with data in many tables. rider.identifiers lists what identifies them."""
    rider = await add_member(app, other_rider, club, name=NAME)
    user_id = UUID(rider.user["id"])
    get_json(await put_phone(rider))
    bike = await create_bike(rider, plate=PLATE, photoIds=[(await upload_image(rider))["id"]])
    await create_entry(rider, bike, notes=NOTES, attachmentIds=[(await upload_pdf(rider))["id"]])
    await upload_image(rider)
    await create_checkin(rider, caption=NOTES)
    await create_trip(rider)
    await subscribe(rider)
    post = await create_post(rider, club, text=NOTES, photoId=(await upload_image(rider))["id"])
    await create_comment(rider, post, text=NOTES)
    (await post_report(other_rider, "post", post)).raise_for_status()
    owner = await create_partner(app)
    booking = await create_booking(rider, bike, owner, status="completed")
    get_json(await post_review(rider, booking, comment=NOTES))
    await create_booking(rider, bike, owner, "14:00")
    async with resources.database.open_transaction() as session:
        await record_audit(session, UUID(other_rider.user["id"]), "warn_user", user_id, NAME)
        await try_increment_counter(session, f"any:{user_id}", 1, START_TIME + timedelta(days=99))
    rider.identifiers = [str(user_id), rider.user["email"], PHONE, NAME, PLATE, NOTES, bike["id"]]
    return rider


@pytest.mark.parametrize("proof", [{}, {"password": "wrong password"}, {"code": "123456"}])
async def test_deletion_needs_the_password(rider, proof):
    assert get_error(await send_deletion(rider, **proof)) == (403, "wrong_password")


async def test_deletion_revokes_the_token(rider):
    await delete_account(rider)
    assert (await rider.get("/me")).status_code == 401


async def test_deleted_account_cannot_sign_in(client, rider):
    await delete_account(rider)
    assert get_error(await post_login(client, rider.user["email"])) == (401, "invalid_credentials")


async def test_deletion_frees_the_email_at_once(app, rider):
    await delete_account(rider)
    assert (await sign_up(app, email=rider.user["email"])).user["id"] != rider.user["id"]


async def test_phone_only_account_is_deleted_with_a_fresh_code(app, clock):
    rider = await sign_up_by_phone(app, clock)
    assert (await send_deletion(rider, code=await request_identity_code(rider))).status_code == 204


@pytest.mark.parametrize("proof", [{}, {"password": "any password"}, {"code": "123456"}])
async def test_phone_only_account_is_not_deleted_without_a_fresh_code(app, clock, proof):
    rider = await sign_up_by_phone(app, clock)
    assert (await send_deletion(rider, **proof)).status_code == 403


async def test_deletion_hides_club_posts_at_once(active_rider, other_rider, club):
    await delete_account(active_rider)
    assert await list_posts(other_rider, club) == []


async def test_search_finds_the_rider_before_erasure(active_rider, resources):
    table_names = await find_tables_with_text(resources, active_rider.identifiers)
    assert {
        "users",
        "media",
        "posts",
        "checkins",
        "reviews",
        "audit_entries",
        "rate_limit_counters",
    } <= set(table_names)


async def test_erasure_leaves_no_identifying_row(active_rider, resources):
    await delete_account(active_rider)
    await erase_accounts.run_job(resources)
    assert await find_tables_with_text(resources, active_rider.identifiers) == []


async def test_erasure_leaves_no_file(active_rider, resources, settings):
    await delete_account(active_rider)
    await erase_accounts.run_job(resources)
    assert list_stored_files(settings) == []


async def test_erasure_keeps_the_data_of_other_users(rider, other_rider, resources):
    photo = await upload_image(other_rider)
    await delete_account(rider)
    await erase_accounts.run_job(resources)
    assert (await other_rider.get(photo["path"])).status_code == 200


async def test_failed_erasure_does_not_block_the_others(rider, other_rider, resources, monkeypatch):
    await delete_account(rider)
    await delete_account(other_rider)
    rule_source = Mock(side_effect=[RuntimeError("First account."), list_table_rules()])
    monkeypatch.setattr(erasure, "list_table_rules", rule_source)
    await erase_accounts.run_job(resources)
    assert await count_rows(resources, "users") == 1
