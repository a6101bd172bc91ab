"""The owner's changes to the profile, hours, closures, benefit and photos."""

from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.media_storage import MediaStorage
from app.models.media import MediaRole
from app.models.partner import Partner
from app.schemas.partner import OwnPartner, PartnerLocation, PartnerUpdate
from app.services.cities import get_city
from app.services.media import replace_media
from app.services.partner_access import lock_owned_partner
from app.services.partner_profiles import build_own_partner
from app.text import build_search_key


async def update_partner(
    session: AsyncSession, storage: MediaStorage, owner_id: UUID, request: PartnerUpdate
) -> OwnPartner:
    partner = await lock_owned_partner(session, owner_id)
    changes = request.get_changes(exclude={"location", "closures", "photo_ids"})
    if "location" in request.model_fields_set:
        changes |= await resolve_location(session, request.location)
    if "closures" in request.model_fields_set:
        changes["closures"] = [closure.model_dump(mode="json") for closure in request.closures]
    partner.sqlmodel_update(changes)
    update_search_key(partner)
    if "photo_ids" in request.model_fields_set:
        role = MediaRole.PARTNER_PHOTO
        await replace_media(session, storage, owner_id, role, partner.id, request.photo_ids)
    return await build_own_partner(session, partner, owner_id)


async def resolve_location(session: AsyncSession, location: PartnerLocation) -> dict[str, Any]:
    """Return the Partner columns that location determines."""
    city = await get_city(session, location.city_code)
    city_fields = {"city": city.name, "state": city.state, "time_zone": city.time_zone}
    return location.model_dump() | city_fields


def update_search_key(partner: Partner) -> None:
    partner.search_key = build_search_key(f"{partner.name} {partner.address} {partner.city}")
