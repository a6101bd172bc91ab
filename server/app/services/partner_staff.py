"""Who works at a partner, and the role that this gives them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError, ForbiddenError, NotFoundError
from app.models.partner import Partner, PartnerStaff
from app.models.user import IS_USER_VISIBLE, Role, User
from app.schemas.partner import StaffMember, normalize_business_phone
from app.services.notifications import notify_user
from app.services.partner_access import (
    find_partner_of_user,
    get_staff_partner,
    list_staff_ids,
    lock_owned_partner,
)

MAX_STAFF_COUNT = 20


class StaffAccountNotFoundError(DomainError):
    code = "staff_account_not_found"
    status_code = 422


class AlreadyStaffError(DomainError):
    code = "already_staff"
    status_code = 409


class TooManyStaffError(DomainError):
    code = "too_many_staff"
    status_code = 409


class OwnerCannotLeaveError(DomainError):
    code = "owner_cannot_leave"
    status_code = 409


async def list_staff(session: AsyncSession, user_id: UUID) -> list[StaffMember]:
    partner = await get_staff_partner(session, user_id)
    if partner.owner_id != user_id:
        raise ForbiddenError("Only the owner lists the staff.")
    statement = (
        select(User)
        .join(PartnerStaff)
        .where(PartnerStaff.partner_id == partner.id)
        .order_by(col(PartnerStaff.created_at))
    )
    return [build_staff_member(partner, user) for user in await session.exec(statement)]


async def add_staff_member(session: AsyncSession, owner_id: UUID, contact: str) -> StaffMember:
    partner = await lock_owned_partner(session, owner_id)
    if len(await list_staff_ids(session, partner.id)) >= MAX_STAFF_COUNT:
        raise TooManyStaffError(
            f"A partner has at most {MAX_STAFF_COUNT} staff members.", limit=MAX_STAFF_COUNT
        )
    statement = select(User).where(_match_contact(contact), IS_USER_VISIBLE)
    user = (await session.exec(statement.with_for_update(key_share=True))).first()
    if user is None:
        raise StaffAccountNotFoundError("contact is not the e-mail or phone of an account.")
    row = PartnerStaff(user_id=user.id, partner_id=partner.id).model_dump()
    result = await session.exec(insert(PartnerStaff).values(row).on_conflict_do_nothing())
    if result.rowcount == 0:
        raise AlreadyStaffError("The account of contact is already staff of a partner.")
    await set_staff_role(session, [user.id], Role.PARTNER)
    params = {"partnerName": partner.name}
    await notify_user(session, user.id, "partner_staff_added", params, "PartnerApplication", {})
    return build_staff_member(partner, user)


async def remove_staff_member(session: AsyncSession, user_id: UUID, member_id: UUID) -> None:
    """The owner removes any other member; a member removes only their own row."""
    partner = await find_partner_of_user(session, user_id, for_update=True)
    if partner is None or user_id not in (partner.owner_id, member_id):
        raise ForbiddenError("Only the owner removes another staff member.")
    if member_id == partner.owner_id:
        raise OwnerCannotLeaveError("The owner cannot leave the staff.")
    if member_id not in await list_staff_ids(session, partner.id):
        raise NotFoundError(f"userId={member_id} is not staff of the user's partner.")
    await delete_staff_row(session, member_id)


async def delete_staff_row(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(PartnerStaff).where(col(PartnerStaff.user_id) == user_id))
    await set_staff_role(session, [user_id], Role.RIDER)


async def set_staff_role(session: AsyncSession, user_ids: Collection[UUID], role: Role) -> None:
    """An operator keeps the operator role."""
    is_affected = col(User.id).in_(user_ids) & (col(User.role) != Role.OPERATOR)
    await session.exec(update(User).where(is_affected).values(role=role))


def build_staff_member(partner: Partner, user: User) -> StaffMember:
    """Mask the contact of a member: an owner who adds a phone must not learn its e-mail."""
    is_owner = user.id == partner.owner_id
    return StaffMember(
        id=user.id,
        name=user.name,
        contact=(user.email or user.phone or "") if is_owner else _mask_contact(user),
        is_owner=is_owner,
    )


def _mask_contact(user: User) -> str:
    if user.email:
        return f"{user.email[0]}•••@{user.email.rpartition('@')[2]}"
    return f"•••• {user.phone[-4:]}" if user.phone else ""


def _match_contact(contact: str) -> ColumnElement[bool]:
    try:
        return col(User.phone) == normalize_business_phone(contact)
    except ValueError:
        return col(User.email) == contact.lower()
