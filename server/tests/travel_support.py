"""Builders for check-ins, trips and upgrade ideas."""

import json

import httpx

from tests.support import SAO_PAULO_CODE, get_json, upload_image

SAO_PAULO = {"cityCode": SAO_PAULO_CODE}
NEAR_SANTOS = {"lat": -23.955, "lng": -46.33}
ROUTE = {"distanceKm": 72.4, "minutes": 65, "polyline": "_p~iF~ps|U_ulLnnqC", "hasToll": True}
SUGGESTION = {
    "title": "Baú",
    "reason": "Leva o capacete.",
    "priceBandBRL": "R$ 200 a R$ 300",
    "searchQuery": "baú cg 160",
}


async def post_checkin(rider, **fields):
    photo_id = fields.get("photoId") or (await upload_image(rider))["id"]
    return await rider.post("/checkins", json={"photoId": photo_id, **NEAR_SANTOS, **fields})


async def create_checkin(rider, **fields):
    return get_json(await post_checkin(rider, **fields))


async def post_trip(rider, **fields):
    body = {"origin": SAO_PAULO, "dest": NEAR_SANTOS, "chosenRoute": ROUTE, **fields}
    return await rider.post("/trips", json=body)


async def create_trip(rider, **fields):
    return get_json(await post_trip(rider, **fields))


async def post_upgrade_request(rider, bike, **fields):
    body = {"budgetBand": "up_to_1000", "ridingStyle": "touring", **fields}
    return await rider.post(f"/bikes/{bike['id']}/upgrade-ideas", json=body)


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    choice = {"finish_reason": finish_reason, "message": message}
    return httpx.Response(200, json={"choices": [choice]})


def encode_suggestions(*suggestions):
    return json.dumps({"suggestions": suggestions})
