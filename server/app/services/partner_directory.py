"""What riders see of the approved partners."""

import math
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Float, func, literal, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import NotFoundError
from app.models.city import City
from app.models.partner import UNIT_VECTOR_SQL, Partner, PartnerStatus, Service
from app.models.user import User
from app.schemas.partner import NearbyPartner, PartnerPublic, PartnerSearch
from app.services.opening_hours import is_open_at
from app.services.partner_profiles import list_services_by_partner, load_profile_fields
from app.services.slots import find_next_slots, get_utc_offset_min
from app.services.subscriptions import match_subscriber
from app.text import build_search_key

EARTH_RADIUS_KM = 6371
SEARCH_RADIUS_KM = 60
MAX_RESULT_COUNT = 30


async def search_partners(
    session: AsyncSession, user_id: UUID, search: PartnerSearch
) -> list[NearbyPartner]:
    """Return the nearest matches within SEARCH_RADIUS_KM, nearest first."""
    lat, lng = await _resolve_origin(session, user_id, search)
    rows = await _list_nearest(session, lat, lng, search)
    if not rows:
        return []
    partners = [partner for partner, _ in rows]
    services_by_partner = await list_services_by_partner(session, [item.id for item in partners])
    if search.maintenance_type:
        for services in services_by_partner.values():
            services[:] = [
                service
                for service in services
                if search.maintenance_type in service.maintenance_types
            ]
    next_slots = await find_next_slots(session, partners, services_by_partner)
    return [
        NearbyPartner(
            **partner.model_dump(),
            rating_avg=partner.rating_avg,
            distance_km=round(2 * EARTH_RADIUS_KM * math.asin(chord / 2), 2),
            has_benefit=bool(partner.benefit_text),
            next_slot=next_slots[partner.id],
            utc_offset_min=get_utc_offset_min(partner, get_now()),
            services=services_by_partner[partner.id],
        )
        for partner, chord in rows
    ]


async def get_public_partner(
    session: AsyncSession, user_id: UUID, partner_id: UUID
) -> PartnerPublic:
    statement = select(Partner, match_subscriber(user_id)).where(
        Partner.id == partner_id, Partner.status == PartnerStatus.APPROVED
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"partnerId={partner_id} is not an approved partner.")
    partner, is_subscriber = row
    fields = await load_profile_fields(session, partner)
    fields["benefit_text"] = (partner.benefit_text or None) if is_subscriber else None
    next_slots = await find_next_slots(session, [partner], {partner.id: fields["services"]})
    return PartnerPublic(
        **fields,
        has_benefit=bool(partner.benefit_text),
        is_open=is_open_at(partner, get_now()),
        next_slot=next_slots[partner.id],
        utc_offset_min=get_utc_offset_min(partner, get_now()),
    )


async def _resolve_origin(
    session: AsyncSession, user_id: UUID, search: PartnerSearch
) -> tuple[float, float]:
    if search.lat is not None and search.lng is not None:
        return search.lat, search.lng
    statement = select(City.lat, City.lng).join(User).where(User.id == user_id)
    return (await session.exec(statement)).one()


async def _list_nearest(
    session: AsyncSession, lat: float, lng: float, search: PartnerSearch
) -> Sequence[tuple[Partner, float]]:
    """Return (partner, length of the chord to it on the unit sphere)."""
    position = literal_column(UNIT_VECTOR_SQL, Float)
    origin = func.cube(literal(_compute_unit_vector(lat, lng), ARRAY(Float)))
    chord = position.op("<->", return_type=Float)(origin)
    max_chord = 2 * math.sin(SEARCH_RADIUS_KM / (2 * EARTH_RADIUS_KM))
    statement = (
        select(Partner, chord)
        # The bounding box ends the index scan when few partners match the filters.
        .where(position.bool_op("<@")(func.cube_enlarge(origin, max_chord, 3)), chord <= max_chord)
        .where(Partner.status == PartnerStatus.APPROVED, *_build_filters(search))
        .order_by(chord)
        .limit(MAX_RESULT_COUNT)
    )
    return (await session.exec(statement)).all()


def _build_filters(search: PartnerSearch) -> list[ColumnElement[bool]]:
    filters: list[ColumnElement[bool]] = [
        col(Partner.search_key).contains(word)
        | _match_service(col(Service.search_key).contains(word))
        for word in build_search_key(search.query).split()
    ]
    if search.category:
        filters.append(col(Partner.category) == search.category)
    if search.maintenance_type:
        covers_type = col(Service.maintenance_types).contains([search.maintenance_type])
        filters.append(_match_service(covers_type))
    return filters


def _match_service(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    services = select(Service.id).where(Service.partner_id == Partner.id, Service.is_active)
    return services.where(condition).exists()


def _compute_unit_vector(lat: float, lng: float) -> list[float]:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return [
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    ]
