"""What happens to a partner when one of its staff deletes their account."""

from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.media_storage import MediaStorage
from app.models.media import Media, MediaRole
from app.models.partner import Partner, PartnerStaff, PartnerStatus
from app.models.user import IS_USER_VISIBLE, User
from app.services.media import delete_media, match_parents
from app.services.notifications import notify_user
from app.services.partner_access import find_partner_of_user, list_staff_ids
from app.services.partner_applications import APPLICATION_STATUSES
from app.services.partner_staff import delete_staff_row


async def detach_user(session: AsyncSession, storage: MediaStorage, user_id: UUID) -> None:
    """Remove user_id from the staff. Their partner passes to its longest-standing member."""
    partner = await find_partner_of_user(session, user_id, for_update=True)
    if partner is None:
        return
    await delete_staff_row(session, user_id)
    if partner.owner_id != user_id:
        return
    if partner.status in APPLICATION_STATUSES:
        await session.delete(partner)
    elif successor_id := await _find_successor(session, partner):
        await _transfer_partner(session, partner, successor_id)
    else:
        await _close_partner(session, storage, partner)


async def _find_successor(session: AsyncSession, partner: Partner) -> UUID | None:
    statement = (
        select(PartnerStaff.user_id)
        .join(User)
        .where(PartnerStaff.partner_id == partner.id, IS_USER_VISIBLE)
        .order_by(col(PartnerStaff.created_at))
    )
    return (await session.exec(statement)).first()


async def _transfer_partner(session: AsyncSession, partner: Partner, successor_id: UUID) -> None:
    partner.owner_id = successor_id
    # Erasure deletes the media that the former owner still owns.
    is_photo = match_parents(MediaRole.PARTNER_PHOTO, [partner.id])
    await session.exec(update(Media).where(is_photo).values(owner_id=successor_id))
    params = {"partnerName": partner.name}
    await notify_user(session, successor_id, "partner_inherited", params, "PartnerApplication", {})


async def _close_partner(session: AsyncSession, storage: MediaStorage, partner: Partner) -> None:
    """Keep the row for the bookings of riders, without the data that may identify the owner."""
    partner.status, partner.status_changed_at = PartnerStatus.CLOSED, get_now()
    partner.owner_id = None
    partner.cnpj = partner.phone = partner.description = ""
    for staff_id in await list_staff_ids(session, partner.id):
        await delete_staff_row(session, staff_id)
    await delete_media(session, storage, match_parents(MediaRole.PARTNER_PHOTO, [partner.id]))
