"""GPX 1.1 files of saved trips and rides."""

import re
from uuid import UUID
from xml.etree.ElementTree import Element, SubElement, tostring

from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.trip import Trip
from app.polylines import decode_polyline
from app.schemas.place import PlacePublic
from app.schemas.ride import RideTrip
from app.schemas.trip import POLYLINE_PRECISION
from app.services.ride_views import get_readable_ride

GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
# XML 1.0 cannot represent these characters, even escaped.
FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


async def export_trip(session: AsyncSession, user_id: UUID, trip_id: UUID) -> bytes:
    trip = await session.get(Trip, trip_id)
    if trip is None or trip.user_id != user_id:
        raise NotFoundError(f"trip id={trip_id} does not exist.")
    ride_trip = RideTrip.model_validate(trip)
    name = f"{_format_place(ride_trip.origin)} - {_format_place(ride_trip.dest)}"
    return _build_gpx(ride_trip, name)


async def export_ride(session: AsyncSession, user_id: UUID, ride_id: UUID) -> bytes:
    ride = await get_readable_ride(session, user_id, ride_id)
    if ride.trip is None:
        raise NotFoundError(f"ride id={ride_id} has no trip.")
    return _build_gpx(RideTrip.model_validate(ride.trip), ride.title, ride.notes)


def _build_gpx(trip: RideTrip, name: str, description: str = "") -> bytes:
    root = Element("gpx", xmlns=GPX_NAMESPACE, version="1.1", creator="Guidão")
    for place in (trip.origin, trip.dest):
        _add_text(_add_point(root, "wpt", place.lat, place.lng), "name", _format_place(place))
    track = SubElement(root, "trk")
    _add_text(track, "name", name)
    if description:
        _add_text(track, "desc", description)
    segment = SubElement(track, "trkseg")
    for point in decode_polyline(trip.chosen_route.polyline, POLYLINE_PRECISION):
        _add_point(segment, "trkpt", point.lat, point.lng)
    return bytes(tostring(root, encoding="utf-8", xml_declaration=True))


def _add_point(parent: Element, tag: str, lat: float, lng: float) -> Element:
    return SubElement(parent, tag, lat=f"{lat:.5f}", lon=f"{lng:.5f}")


def _add_text(parent: Element, tag: str, text: str) -> None:
    SubElement(parent, tag).text = FORBIDDEN_CHARACTERS.sub("", text)


def _format_place(place: PlacePublic) -> str:
    return place.city_name or f"{place.lat:.3f}, {place.lng:.3f}"
