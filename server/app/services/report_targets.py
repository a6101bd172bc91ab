"""Reads and hides each type of content that can be reported."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import NotFoundError
from app.models.booking import Review
from app.models.club import Club, ClubStatus
from app.models.moderation import ReportTargetType
from app.models.post import Post, PostComment
from app.services.club_access import get_approved_club, get_readable_comment, get_readable_post

HIDEABLE_TABLES: dict[ReportTargetType, type[Post | PostComment | Review]] = {
    ReportTargetType.POST: Post,
    ReportTargetType.COMMENT: PostComment,
    ReportTargetType.REVIEW: Review,
}


@dataclass(frozen=True)
class ReportableContent:
    author_id: UUID
    text: str


async def get_reportable_content(
    session: AsyncSession, viewer_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> ReportableContent:
    """Raise NotFoundError unless viewer_id can read the target."""
    author_id: UUID | None
    match target_type:
        case ReportTargetType.POST:
            post, _ = await get_readable_post(session, viewer_id, target_id)
            author_id, text = post.author_id, post.text
        case ReportTargetType.COMMENT:
            comment, _ = await get_readable_comment(session, viewer_id, target_id)
            author_id, text = comment.author_id, comment.text
        case ReportTargetType.CLUB:
            club = await get_approved_club(session, target_id)
            author_id, text = club.admin_id, f"{club.name}\n{club.description}"
        case ReportTargetType.REVIEW:
            statement = select(Review.author_id, Review.comment).where(
                Review.id == target_id, ~col(Review.is_hidden)
            )
            author_id, text = (await session.exec(statement)).first() or (None, "")
    if author_id is None:
        raise NotFoundError(f"{target_type} id={target_id} does not exist.")
    return ReportableContent(author_id, text)


async def hide_content(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> None:
    """Does nothing if the target was deleted since the report."""
    if target_type is ReportTargetType.CLUB:
        is_target = (col(Club.id) == target_id) & (col(Club.status) == ClubStatus.APPROVED)
        await session.exec(update(Club).where(is_target).values(status=ClubStatus.HIDDEN))
    else:
        table = HIDEABLE_TABLES[target_type]
        await session.exec(update(table).where(col(table.id) == target_id).values(is_hidden=True))
