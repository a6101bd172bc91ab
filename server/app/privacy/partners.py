from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.partner import Partner, PartnerStaff, Service
from app.privacy import TableRule, match_column, match_parent
from app.resources import Resources
from app.services.partner_succession import detach_user

RULES = [
    TableRule(Partner, match_column(Partner.owner_id)),
    TableRule(Service, match_parent(Service.partner_id, Partner.owner_id)),
    TableRule(PartnerStaff, match_column(PartnerStaff.user_id)),
]


async def handle_deletion_request(
    session: AsyncSession, resources: Resources, user_id: UUID
) -> None:
    await detach_user(session, resources.media_storage, user_id)
