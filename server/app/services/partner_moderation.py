"""An operator's approval, rejection and suspension of partners."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, NotFoundError
from app.models.partner import Partner, PartnerStatus
from app.models.user import Role, User
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.partner import ModeratedPartner, ModeratedPartnerDetail, PartnerDecision
from app.services.audit import record_audit
from app.services.notifications import notify_user
from app.services.partner_access import list_staff_ids
from app.services.partner_staff import build_staff_member, set_staff_role
from app.text import build_search_key

OLDEST_FIRST = Keyset(Partner.status_changed_at, Partner.id, is_descending=False)
NEWEST_FIRST = Keyset(Partner.status_changed_at, Partner.id)

# (current status, next status) -> the audit action and notification kind.
TRANSITIONS = {
    (PartnerStatus.PENDING, PartnerStatus.APPROVED): "partner_approved",
    (PartnerStatus.PENDING, PartnerStatus.REJECTED): "partner_rejected",
    (PartnerStatus.APPROVED, PartnerStatus.SUSPENDED): "partner_suspended",
    (PartnerStatus.SUSPENDED, PartnerStatus.APPROVED): "partner_reinstated",
}


class PartnerStatusConflictError(DomainError):
    code = "partner_status_conflict"
    status_code = 409


async def list_partners(
    session: AsyncSession, status: PartnerStatus, query: str, page_request: PageRequest
) -> Page[ModeratedPartner]:
    statement = select(Partner).where(Partner.status == status)
    for word in build_search_key(query).split():
        is_in_cnpj = col(Partner.cnpj).contains(word.upper())
        statement = statement.where(col(Partner.search_key).contains(word) | is_in_cnpj)
    keyset = OLDEST_FIRST if status is PartnerStatus.PENDING else NEWEST_FIRST
    page = await keyset.fetch_page(session, statement, page_request)
    items = [ModeratedPartner.model_validate(partner) for partner in page.rows]
    return Page[ModeratedPartner](items=items, next_cursor=page.next_cursor)


async def get_partner_detail(session: AsyncSession, partner_id: UUID) -> ModeratedPartnerDetail:
    partner = await _get_partner(session, partner_id)
    owner = await session.get(User, partner.owner_id) if partner.owner_id else None
    same_cnpj_statement = select(func.count()).where(
        Partner.cnpj == partner.cnpj,
        Partner.id != partner.id,
        col(Partner.status).in_([PartnerStatus.APPROVED, PartnerStatus.SUSPENDED]),
    )
    return ModeratedPartnerDetail(
        **partner.model_dump(),
        rating_avg=partner.rating_avg,
        owner=build_staff_member(partner, owner) if owner else None,
        same_cnpj_count=(await session.exec(same_cnpj_statement)).one(),
    )


async def decide_partner(
    session: AsyncSession, operator_id: UUID, partner_id: UUID, decision: PartnerDecision
) -> ModeratedPartnerDetail:
    """Apply decision. Repeating the current status changes nothing."""
    partner = await _get_partner(session, partner_id, for_update=True)
    if partner.status is not decision.status:
        await _change_status(session, operator_id, partner, decision)
    return await get_partner_detail(session, partner_id)


async def _change_status(
    session: AsyncSession, operator_id: UUID, partner: Partner, decision: PartnerDecision
) -> None:
    action = TRANSITIONS.get((partner.status, decision.status))
    if action is None:
        raise PartnerStatusConflictError(
            f"A partner with status={partner.status} cannot become {decision.status}."
        )
    is_approved = decision.status is PartnerStatus.APPROVED
    partner.status, partner.status_changed_at = decision.status, get_now()
    partner.status_reason = "" if is_approved else decision.reason
    staff_ids = await list_staff_ids(session, partner.id)
    await set_staff_role(session, staff_ids, Role.PARTNER if is_approved else Role.RIDER)
    await record_audit(session, operator_id, action, partner.id, decision.reason)
    params = {"partnerName": partner.name, "reason": partner.status_reason}
    for staff_id in staff_ids:
        await notify_user(session, staff_id, action, params, "PartnerApplication", {})


async def _get_partner(
    session: AsyncSession, partner_id: UUID, *, for_update: bool = False
) -> Partner:
    lock = {"key_share": True} if for_update else None
    partner = await session.get(Partner, partner_id, with_for_update=lock)
    if partner is None:
        raise NotFoundError(f"partnerId={partner_id} does not exist.")
    return partner
