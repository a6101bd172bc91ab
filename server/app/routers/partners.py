from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.schemas.common import Page
from app.schemas.partner import NearbyPartner, PartnerPublic, PartnerSearch
from app.services import partner_directory

router = APIRouter(tags=["partners"])

PartnerId = Annotated[UUID, Path(alias="partnerId")]


@router.get("/partners")
async def search_partners(
    search: Annotated[PartnerSearch, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[NearbyPartner]:
    """The nearest 30 matches within 60 km. There is no next page."""
    partners = await partner_directory.search_partners(session, user.id, search)
    return Page[NearbyPartner](items=partners)


@router.get("/partners/{partnerId}")
async def get_partner(
    partner_id: PartnerId, user: CurrentUser, session: DatabaseSession
) -> PartnerPublic:
    return await partner_directory.get_public_partner(session, user.id, partner_id)
