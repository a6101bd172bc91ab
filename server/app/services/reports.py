"""Reports of content, and the operator's decisions on them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError, NotFoundError
from app.media_storage import MediaStorage
from app.models.media import Media, MediaRole
from app.models.moderation import Report, ReportReason, ReportStatus
from app.models.user import Role, User
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.moderation import ReportAction, ReportCreate, ReportPublic
from app.services.accounts import suspend_user
from app.services.audit import record_audit
from app.services.club_succession import release_administered_clubs
from app.services.community_limits import CommunityAction, consume_hourly_limit
from app.services.notifications import notify_user
from app.services.report_targets import get_reportable_content, hide_content
from app.services.rider_summaries import get_rider_summaries

OLDEST_FIRST = Keyset(Report.created_at, Report.id, is_descending=False)
IS_OPEN = col(Report.status) == ReportStatus.OPEN


class OwnContentReportError(DomainError):
    code = "report_own_content"
    status_code = 422


class ReportDecidedError(DomainError):
    code = "report_decided"
    status_code = 409


class OperatorSuspensionError(DomainError):
    code = "report_author_is_operator"
    status_code = 409


async def create_report(session: AsyncSession, reporter_id: UUID, request: ReportCreate) -> None:
    """Repeating a report that is still open changes nothing."""
    content = await get_reportable_content(
        session, reporter_id, request.target_type, request.target_id
    )
    if content.author_id == reporter_id:
        raise OwnContentReportError(f"targetId={request.target_id} belongs to the reporter.")
    await consume_hourly_limit(session, reporter_id, CommunityAction.REPORT)
    report = Report(
        **request.model_dump(),
        reporter_id=reporter_id,
        author_id=content.author_id,
        content_text=content.text,
    )
    await session.exec(insert(Report).values(report.model_dump()).on_conflict_do_nothing())


async def list_open_reports(session: AsyncSession, page_request: PageRequest) -> Page[ReportPublic]:
    """Return one item per reported target."""
    other = aliased(Report)
    has_older_report = exists().where(
        col(other.target_id) == Report.target_id,
        col(other.status) == ReportStatus.OPEN,
        tuple_(col(other.created_at), col(other.id))
        < tuple_(col(Report.created_at), col(Report.id)),
    )
    statement = select(Report).where(IS_OPEN, ~has_older_report)
    page = await OLDEST_FIRST.fetch_page(session, statement, page_request)
    items = await _build_public_reports(session, page.rows)
    return Page[ReportPublic](items=items, next_cursor=page.next_cursor)


async def decide_report(
    session: AsyncSession,
    storage: MediaStorage,
    operator_id: UUID,
    report_id: UUID,
    action: ReportAction,
) -> None:
    """Apply action to the target of report_id, and close every open report of that target."""
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report id={report_id} does not exist.")
    statement = select(Report).where(IS_OPEN, Report.target_id == report.target_id)
    open_reports = (await session.exec(statement.order_by(col(Report.id)).with_for_update())).all()
    if report not in open_reports:
        raise ReportDecidedError(f"report id={report_id} is no longer open.")

    is_dismissed = action is ReportAction.DISMISS
    for open_report in open_reports:
        open_report.status = ReportStatus.DISMISSED if is_dismissed else ReportStatus.UPHELD
    if is_dismissed:
        await record_audit(session, operator_id, "report.dismiss", report.id)
        return
    await hide_content(session, report.target_type, report.target_id)
    audit_action = f"{report.target_type}.hide"
    await record_audit(session, operator_id, audit_action, report.target_id, report.reason)
    if action is ReportAction.SUSPEND:
        await _suspend_author(session, storage, operator_id, report)
    else:
        kind = f"club_{report.target_type}_hidden"
        await notify_user(session, report.author_id, kind, {}, "CommunityRules", {})


async def _suspend_author(
    session: AsyncSession, storage: MediaStorage, operator_id: UUID, report: Report
) -> None:
    author = await session.get_one(User, report.author_id)
    if author.role is Role.OPERATOR:
        raise OperatorSuspensionError(f"user id={author.id} is an operator.")
    await suspend_user(session, author.id)
    await release_administered_clubs(session, storage, author.id)
    await record_audit(session, operator_id, "user.suspend", author.id, report.reason)


async def _build_public_reports(
    session: AsyncSession, reports: Sequence[Report]
) -> list[ReportPublic]:
    target_ids = [report.target_id for report in reports]
    authors = await get_rider_summaries(session, [report.author_id for report in reports])
    reason_statement = (
        select(Report.target_id, func.array_agg(Report.reason))
        .where(IS_OPEN, col(Report.target_id).in_(target_ids))
        .group_by(col(Report.target_id))
    )
    reasons = dict((await session.exec(reason_statement)).all())
    photo_statement = select(Media).where(
        col(Media.parent_id).in_(target_ids),
        col(Media.role).in_([MediaRole.POST_PHOTO, MediaRole.CLUB_LOGO]),
    )
    photos = {media.parent_id: media for media in await session.exec(photo_statement)}
    return [
        ReportPublic(
            **report.model_dump(),
            author=authors[report.author_id],
            photo=photos.get(report.target_id),
            report_count=len(target_reasons),
            reasons=[reason for reason in ReportReason if reason in target_reasons],
        )
        for report in reports
        if (target_reasons := reasons.get(report.target_id))
    ]
