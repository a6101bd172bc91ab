"""Resolves a place against the municipality table, with no geocoding service."""

import math
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import SAO_PAULO
from app.errors import InvalidRequestError
from app.models.city import City
from app.schemas.place import PlaceInput, PlacePublic
from app.services.cities import get_city

# About 55 km.
SEARCH_RADIUS_DEGREES = 0.5


class ResolvedPlace(NamedTuple):
    place: PlacePublic
    time_zone: ZoneInfo


async def resolve_place(session: AsyncSession, request: PlaceInput) -> ResolvedPlace:
    city: City | None
    if request.city_code is not None:
        city = await get_city(session, request.city_code)
        lat, lng = city.lat, city.lng
    elif request.lat is not None and request.lng is not None:
        lat, lng = request.lat, request.lng
        city = await _find_nearest_city(session, lat, lng)
    else:
        raise InvalidRequestError("A place needs cityCode, or lat and lng.", fields=["cityCode"])
    place = PlacePublic(
        lat=lat,
        lng=lng,
        city_name=f"{city.name}, {city.state}" if city else None,
        is_city=request.city_code is not None,
    )
    return ResolvedPlace(place, ZoneInfo(city.time_zone) if city else SAO_PAULO)


async def _find_nearest_city(session: AsyncSession, lat: float, lng: float) -> City | None:
    lat_offset = col(City.lat) - lat
    lng_offset = (col(City.lng) - lng) * math.cos(math.radians(lat))
    distance = func.sqrt(lat_offset * lat_offset + lng_offset * lng_offset)
    statement = select(City).where(distance <= SEARCH_RADIUS_DEGREES).order_by(distance).limit(1)
    return (await session.exec(statement)).first()
