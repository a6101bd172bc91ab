from xml.etree.ElementTree import fromstring

import pytest

from tests.club_support import create_club
from tests.ride_support import post_ride
from tests.support import get_error, get_json
from tests.travel_support import create_trip

NAMESPACES = {"": "http://www.topografix.com/GPX/1/1"}


async def fetch_gpx(rider, path):
    return fromstring((await rider.get(f"{path}/gpx")).raise_for_status().content)


async def create_ride_path(app, admin, **fields):
    trip, club = await create_trip(admin), await create_club(app, admin)
    ride = get_json(await post_ride(admin, club, **{"tripId": trip["id"], **fields}))
    return f"/rides/{ride['id']}"


async def test_track_holds_the_points_of_the_route(rider):
    gpx = await fetch_gpx(rider, f"/trips/{(await create_trip(rider))['id']}")
    assert [point.attrib for point in gpx.findall("trk/trkseg/trkpt", NAMESPACES)] == [
        {"lat": "38.50000", "lon": "-120.20000"},
        {"lat": "40.70000", "lon": "-120.95000"},
    ]


async def test_waypoints_name_both_ends(rider):
    gpx = await fetch_gpx(rider, f"/trips/{(await create_trip(rider))['id']}")
    names = [name.text for name in gpx.findall("wpt/name", NAMESPACES)]
    assert names == ["São Paulo, SP", "Santos, SP"]


@pytest.mark.parametrize(
    ("notes", "expected_text"),
    [("<b>x</b>", "<b>x</b>"), ("=1+1", "=1+1"), ("a & ]]>", "a & ]]>"), ("a\x08b", "ab")],
)
async def test_notes_stay_text(app, rider, notes, expected_text):
    gpx = await fetch_gpx(rider, await create_ride_path(app, rider, notes=notes))
    assert gpx.findtext("trk/desc", namespaces=NAMESPACES) == expected_text


async def test_trip_of_another_rider_is_not_found(rider, other_rider):
    trip = await create_trip(rider)
    assert get_error(await other_rider.get(f"/trips/{trip['id']}/gpx")) == (404, "not_found")


async def test_ride_is_not_found_outside_its_club(app, rider, other_rider):
    path = await create_ride_path(app, rider)
    assert get_error(await other_rider.get(f"{path}/gpx")) == (404, "not_found")


async def test_ride_without_a_trip_has_no_file(app, rider):
    path = await create_ride_path(app, rider, tripId=None)
    assert get_error(await rider.get(f"{path}/gpx")) == (404, "not_found")
