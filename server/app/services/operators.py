from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.partner import Partner, PartnerStatus
from app.models.user import IS_USER_VISIBLE, Role, User
from app.schemas.partner import OperatorSummary
from app.services.club_counts import count_open_reports, count_pending_clubs
from app.text import normalize_line


async def grant_operator_role(session: AsyncSession, email: str) -> None:
    statement = select(User).where(User.email == normalize_line(email).lower(), IS_USER_VISIBLE)
    user = (await session.exec(statement)).first()
    if user is None:
        raise NotFoundError(f"No active account has email={email}; register it in the app first.")
    user.role = Role.OPERATOR


async def get_operator_summary(session: AsyncSession) -> OperatorSummary:
    statement = select(Partner.status, func.count()).group_by(Partner.status)
    partner_counts = dict((await session.exec(statement)).all())
    return OperatorSummary(
        pending_partner_count=partner_counts.get(PartnerStatus.PENDING, 0),
        approved_partner_count=partner_counts.get(PartnerStatus.APPROVED, 0),
        pending_club_count=await count_pending_clubs(session),
        open_report_count=await count_open_reports(session),
    )
