"""A rider's application to become a partner."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, NotFoundError
from app.models.partner import Partner, PartnerStaff, PartnerStatus
from app.models.user import User
from app.schemas.partner import OwnPartner, PartnerApplication
from app.services.partner_access import find_partner_of_user
from app.services.partner_editing import resolve_location, update_search_key
from app.services.partner_profiles import build_own_partner

APPLICATION_STATUSES = {PartnerStatus.PENDING, PartnerStatus.REJECTED}


class AlreadyPartnerError(DomainError):
    code = "already_partner"
    status_code = 409


async def get_own_partner(session: AsyncSession, user_id: UUID) -> OwnPartner | None:
    partner = await find_partner_of_user(session, user_id)
    return await build_own_partner(session, partner, user_id) if partner else None


async def submit_application(
    session: AsyncSession, user_id: UUID, application: PartnerApplication
) -> OwnPartner:
    """Create the application of user_id, or replace a pending or rejected one."""
    # The lock on the user serializes two first applications.
    await session.get_one(User, user_id, with_for_update={"key_share": True})
    partner = await _lock_application(session, user_id)
    fields = application.model_dump(exclude={"location"})
    fields |= await resolve_location(session, application.location)
    if partner is None:
        partner = Partner(**fields, owner_id=user_id)
        session.add(partner)
        await session.flush()
        session.add(PartnerStaff(user_id=user_id, partner_id=partner.id))
    else:
        partner.sqlmodel_update(fields)
        partner.status, partner.status_reason = PartnerStatus.PENDING, ""
        partner.status_changed_at = get_now()
    update_search_key(partner)
    return await build_own_partner(session, partner, user_id)


async def withdraw_application(session: AsyncSession, user_id: UUID) -> None:
    partner = await _lock_application(session, user_id)
    if partner is None:
        raise NotFoundError("The user has no partner application.")
    await session.delete(partner)


async def _lock_application(session: AsyncSession, user_id: UUID) -> Partner | None:
    partner = await find_partner_of_user(session, user_id, for_update=True)
    if partner and partner.status not in APPLICATION_STATUSES:
        raise AlreadyPartnerError(f"The user is staff of a partner with status={partner.status}.")
    return partner
