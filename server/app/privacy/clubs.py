from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.club import Club, ClubMember
from app.models.moderation import Report, UserBlock
from app.models.post import Post, PostComment, PostLike
from app.privacy import TableRule, match_column
from app.resources import Resources
from app.services.club_succession import release_administered_clubs

RULES = [
    TableRule(Club, match_column(Club.admin_id)),
    TableRule(ClubMember, match_column(ClubMember.user_id)),
    TableRule(Post, match_column(Post.author_id)),
    TableRule(PostComment, match_column(PostComment.author_id)),
    TableRule(PostLike, match_column(PostLike.user_id)),
    TableRule(UserBlock, match_column(UserBlock.blocker_id)),
    TableRule(
        Report, match_column(Report.reporter_id), excluded_columns=["author_id", "content_text"]
    ),
]


async def handle_deletion_request(
    session: AsyncSession, resources: Resources, user_id: UUID
) -> None:
    await release_administered_clubs(session, resources.media_storage, user_id)
    # A report holds a copy of the user's text.
    await session.exec(delete(Report).where(col(Report.author_id) == user_id))
