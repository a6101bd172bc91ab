"""Builders of clubs, members, posts and reports."""

from tests.partner_support import make_operator
from tests.support import SAO_PAULO_CODE, get_json, list_items, sign_up

PORTO_ALEGRE_CODE = 4314902


def assert_no_content(response):
    assert response.status_code == 204, response.text


async def post_club_request(rider, **fields):
    body = {"name": "Serra Acima", "description": "Passeios.", "cityCode": SAO_PAULO_CODE, **fields}
    return await rider.post("/me/club-request", json=body)


async def request_club(rider, **fields):
    return get_json(await post_club_request(rider, **fields))


async def create_club(app, admin, **fields):
    """Return an approved club of admin."""
    club = await request_club(admin, **fields)
    operator = await make_operator(app)
    assert_no_content(await operator.post(f"/operator/club-requests/{club['id']}/approve"))
    return await fetch_club(admin, club)


async def fetch_club(rider, club):
    return get_json(await rider.get(f"/clubs/{club['id']}"))


async def request_membership(rider, club):
    return get_json(await rider.put(f"/clubs/{club['id']}/membership"))


def build_member_path(club, rider):
    return f"/clubs/{club['id']}/members/{rider.user['id']}"


async def add_member(app, admin, club, **fields):
    """Return the client of a new member of club."""
    member = await sign_up(app, **fields)
    await request_membership(member, club)
    assert_no_content(await admin.post(f"{build_member_path(club, member)}/approve"))
    return member


async def list_member_ids(rider, club, **params):
    members = await list_items(rider, f"/clubs/{club['id']}/members", **params)
    return [member["id"] for member in members]


async def send_post(rider, club, **fields):
    return await rider.post(f"/clubs/{club['id']}/posts", json={"text": "Domingo tem.", **fields})


async def create_post(rider, club, **fields):
    return get_json(await send_post(rider, club, **fields))


async def fetch_post(rider, post):
    return get_json(await rider.get(f"/posts/{post['id']}"))


async def list_posts(rider, club):
    return await list_items(rider, f"/clubs/{club['id']}/posts")


async def create_comment(rider, post, **fields):
    body = {"text": "Eu vou!", **fields}
    return get_json(await rider.post(f"/posts/{post['id']}/comments", json=body))


async def list_comments(rider, post):
    return await list_items(rider, f"/posts/{post['id']}/comments")


async def post_report(rider, target_type, target, reason="spam"):
    body = {"targetType": target_type, "targetId": target["id"], "reason": reason}
    return await rider.post("/reports", json=body)


async def list_notification_kinds(rider):
    """Return the kinds in the inbox of rider, oldest first."""
    return [item["kind"] for item in reversed(await list_items(rider, "/notifications"))]
