from datetime import timedelta

from app.services.erasure import erase_closed_accounts
from tests.account_support import count_rows, delete_account
from tests.club_support import add_member, create_club, create_post, list_posts
from tests.support import create_bike, list_stored_files, upload_image
from tests.travel_support import create_checkin, create_trip, post_upgrade_request


async def test_erasure_leaves_no_travel_record_post_or_file(app, rider, resources, settings, clock):
    club = await create_club(app, rider)
    member = await add_member(app, rider, club)
    await create_checkin(member)
    await create_trip(member)
    await post_upgrade_request(member, await create_bike(member))
    await create_post(member, club, photoId=(await upload_image(member))["id"])

    await delete_account(member)
    assert await list_posts(rider, club) == []

    clock.shift(timedelta(days=30))
    await erase_closed_accounts(resources)
    table_names = ["checkins", "trips", "upgrade_results", "posts", "media"]
    assert [await count_rows(resources, name) for name in table_names] == [0] * 5
    assert list_stored_files(settings) == []
