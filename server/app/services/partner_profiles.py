"""Builds the response models that describe a partner."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.media import MediaRole
from app.models.partner import Partner, Service
from app.schemas.partner import OwnPartner
from app.services.media import list_media_by_parent
from app.services.opening_hours import get_local_date


async def list_services_by_partner(
    session: AsyncSession, partner_ids: Sequence[UUID]
) -> defaultdict[UUID, list[Service]]:
    """Return the active services of each partner, oldest first, in one statement."""
    statement = (
        select(Service)
        .where(col(Service.partner_id).in_(partner_ids), Service.is_active)
        .order_by(col(Service.created_at), col(Service.id))
    )
    services_by_partner: defaultdict[UUID, list[Service]] = defaultdict(list)
    for service in await session.exec(statement):
        services_by_partner[service.partner_id].append(service)
    return services_by_partner


async def load_profile_fields(session: AsyncSession, partner: Partner) -> dict[str, Any]:
    """Return the columns of partner with the other fields of PartnerProfile."""
    services = await list_services_by_partner(session, [partner.id])
    photos = await list_media_by_parent(session, MediaRole.PARTNER_PHOTO, [partner.id])
    today = get_local_date(partner, get_now()).isoformat()
    return partner.model_dump() | {
        "rating_avg": partner.rating_avg,
        "closures": [closure for closure in partner.closures if closure["end_date"] >= today],
        "services": services[partner.id],
        "photos": photos[partner.id],
    }


async def build_own_partner(session: AsyncSession, partner: Partner, user_id: UUID) -> OwnPartner:
    fields = await load_profile_fields(session, partner)
    return OwnPartner(**fields, is_owner=partner.owner_id == user_id)
