"""Loads a partner for a user who may book it, work at it or edit it."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ForbiddenError, NotFoundError
from app.models.partner import Partner, PartnerStaff, PartnerStatus


async def find_partner_of_user(
    session: AsyncSession, user_id: UUID, *, for_update: bool = False
) -> Partner | None:
    """Return the partner that has user_id as staff, whatever its status."""
    statement = select(Partner).join(PartnerStaff).where(PartnerStaff.user_id == user_id)
    if for_update:
        statement = statement.with_for_update(of=Partner, key_share=True)
    return (await session.exec(statement)).first()


async def get_staff_partner(session: AsyncSession, user_id: UUID) -> Partner:
    partner = await find_partner_of_user(session, user_id)
    if partner is None or partner.status is not PartnerStatus.APPROVED:
        raise ForbiddenError("The user is not staff of an approved partner.")
    return partner


async def lock_owned_partner(session: AsyncSession, user_id: UUID) -> Partner:
    """Return the approved partner that user_id owns, with its row locked."""
    partner = await find_partner_of_user(session, user_id, for_update=True)
    if not partner or partner.owner_id != user_id or partner.status is not PartnerStatus.APPROVED:
        raise ForbiddenError("The user is not the owner of an approved partner.")
    return partner


async def get_bookable_partner(
    session: AsyncSession, partner_id: UUID, *, for_update: bool = False
) -> Partner:
    statement = select(Partner).where(
        Partner.id == partner_id, Partner.status == PartnerStatus.APPROVED
    )
    if for_update:
        statement = statement.with_for_update(key_share=True)
    partner = (await session.exec(statement)).first()
    if partner is None:
        raise NotFoundError(f"partnerId={partner_id} is not an approved partner.")
    return partner


async def list_staff_ids(session: AsyncSession, partner_id: UUID) -> list[UUID]:
    """Return the user ids of the staff, longest-standing first."""
    statement = (
        select(PartnerStaff.user_id)
        .where(PartnerStaff.partner_id == partner_id)
        .order_by(col(PartnerStaff.created_at))
    )
    return list(await session.exec(statement))
