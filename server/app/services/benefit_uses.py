"""Applies a partner's benefit: to a subscriber, once per code, and once per partner and day."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_today
from app.errors import DomainError
from app.models.benefit_use import BenefitUse
from app.models.partner import Partner
from app.models.user import IS_USER_VISIBLE, User
from app.schemas.identity import AppliedBenefit, BenefitApplication, BenefitStatus
from app.services.partner_access import get_staff_partner
from app.services.scan_tokens import Scan, decode_scan_token
from app.services.subscriptions import match_subscriber
from app.settings import Settings


class BenefitNotOfferedError(DomainError):
    code = "benefit_not_offered"
    status_code = 409


class BenefitNotSubscriberError(DomainError):
    code = "benefit_not_subscriber"
    status_code = 409


class BenefitUsedTodayError(DomainError):
    code = "benefit_used_today"
    status_code = 409


class BenefitCodeUsedError(DomainError):
    code = "benefit_code_used"
    status_code = 409


ERRORS_BY_STATUS: dict[BenefitStatus, type[DomainError]] = {
    BenefitStatus.NOT_OFFERED: BenefitNotOfferedError,
    BenefitStatus.NOT_SUBSCRIBER: BenefitNotSubscriberError,
    BenefitStatus.USED_TODAY: BenefitUsedTodayError,
    BenefitStatus.CODE_USED: BenefitCodeUsedError,
}


async def compute_benefit_status(
    session: AsyncSession, partner: Partner, scan: Scan
) -> BenefitStatus:
    if not partner.benefit_text:
        return BenefitStatus.NOT_OFFERED
    uses = select(BenefitUse.id).where(BenefitUse.rider_id == scan.rider_id)
    statement = select(
        match_subscriber(scan.rider_id) & IS_USER_VISIBLE,
        uses.where(BenefitUse.partner_id == partner.id, BenefitUse.date == get_today()).exists(),
        uses.where(BenefitUse.code_key == scan.code_key).exists(),
    ).where(col(User.id) == scan.rider_id)
    is_eligible, is_used_today, is_code_used = (await session.exec(statement)).one()
    if not is_eligible:
        return BenefitStatus.NOT_SUBSCRIBER
    if is_used_today:
        return BenefitStatus.USED_TODAY
    return BenefitStatus.CODE_USED if is_code_used else BenefitStatus.AVAILABLE


async def apply_benefit(
    session: AsyncSession, settings: Settings, staff_id: UUID, body: BenefitApplication
) -> AppliedBenefit:
    """Record the use under the id of its scan, so that a repeated request returns the first."""
    partner = await get_staff_partner(session, staff_id)
    scan = decode_scan_token(settings, partner.id, body.scan_token)
    if await compute_benefit_status(session, partner, scan) is BenefitStatus.AVAILABLE:
        benefit_use = BenefitUse(
            id=scan.id,
            rider_id=scan.rider_id,
            partner_id=partner.id,
            code_key=scan.code_key,
            date=get_today(),
            benefit_text=partner.benefit_text,
            discount_brl=body.discount_brl,
        )
        # The unique constraints decide between concurrent requests.
        await session.exec(
            insert(BenefitUse).values(benefit_use.model_dump()).on_conflict_do_nothing()
        )
    stored_use = await session.get(BenefitUse, scan.id)
    if stored_use is None:
        status = await compute_benefit_status(session, partner, scan)
        raise ERRORS_BY_STATUS[status](f"The benefit cannot be applied: status={status}.")
    return AppliedBenefit.model_validate(stored_use)
