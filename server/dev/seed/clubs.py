"""Clubs with members and posts, a pending club request and an open report."""

from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.club import Club, ClubMember, ClubStatus, MemberStatus
from app.models.moderation import ReportReason, ReportTargetType
from app.models.passport import Activity
from app.models.post import Post, PostComment, PostLike
from app.resources import Resources
from app.schemas.club import ClubCreate
from app.schemas.moderation import ReportCreate
from app.schemas.post import PostCreate
from app.services.achievements import record_activity
from app.services.club_requests import request_club
from app.services.media import store_upload
from app.services.posts import create_post
from app.services.reports import create_report
from dev.seed.club_pictures import draw_logo, draw_road_scene
from dev.seed.club_samples import CLUBS, RIDERS, SampleClub, SamplePost
from dev.seed.users import create_user, get_user_id


async def seed_data(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        for login, name, city_code in RIDERS:
            await create_user(session, login, name, city_code)
    for index, sample in enumerate(CLUBS):
        club_id = await _create_club(resources, sample, age_days=400 - index * 60)
        for post in sample.posts:
            await _create_post(resources, club_id, post)


async def _create_club(resources: Resources, sample: SampleClub, age_days: int) -> UUID:
    async with resources.database.open_reader() as session:
        admin_id = await get_user_id(session, sample.admin)
    logo_file = draw_logo(sample.initials, sample.colour)
    logo = await store_upload(resources, admin_id, logo_file, "logo.jpg")
    request = ClubCreate(
        name=sample.name,
        description=sample.description,
        city_code=sample.city_code,
        logo_id=logo.id,
    )
    async with resources.database.open_transaction() as session:
        club_id = (await request_club(session, resources.media_storage, admin_id, request)).id
        if sample.is_approved:
            club = await session.get_one(Club, club_id)
            club.status = ClubStatus.APPROVED
            club.created_at = get_now() - timedelta(days=age_days)
            await _add_members(session, club, sample)
    return club_id


async def _add_members(session: AsyncSession, club: Club, sample: SampleClub) -> None:
    for index, login in enumerate([sample.admin, *sample.members]):
        member = ClubMember(
            club_id=club.id,
            user_id=await get_user_id(session, login),
            status=MemberStatus.MEMBER,
            joined_at=club.created_at + timedelta(days=index * 20),
        )
        session.add(member)
        await record_activity(session, member.user_id, Activity.CLUB_JOINED)
    for index, login in enumerate(sample.applicants):
        user_id = await get_user_id(session, login)
        requested_at = get_now() - timedelta(hours=30 - index * 25)
        session.add(ClubMember(club_id=club.id, user_id=user_id, joined_at=requested_at))


async def _create_post(resources: Resources, club_id: UUID, sample: SamplePost) -> None:
    async with resources.database.open_reader() as session:
        author_id = await get_user_id(session, sample.author)
    request = PostCreate(text=sample.text)
    if sample.scene:
        photo = draw_road_scene(sample.scene)
        request.photo_id = (await store_upload(resources, author_id, photo, "estrada.jpg")).id
    async with resources.database.open_transaction() as session:
        post_id = (await create_post(session, author_id, club_id, request)).id
        post = await session.get_one(Post, post_id)
        post.created_at = get_now() - timedelta(hours=sample.hours_ago)
        await _add_reactions(session, post, sample)


async def _add_reactions(session: AsyncSession, post: Post, sample: SamplePost) -> None:
    for login in sample.likers:
        session.add(PostLike(post_id=post.id, user_id=await get_user_id(session, login)))
    for position, (login, text) in enumerate(sample.comments, start=1):
        comment = PostComment(
            post_id=post.id,
            author_id=await get_user_id(session, login),
            text=text,
            created_at=post.created_at + timedelta(minutes=position * 25),
        )
        session.add(comment)
    report = ReportCreate(
        target_type=ReportTargetType.POST, target_id=post.id, reason=ReportReason.SPAM
    )
    for login in sample.reporters:
        await create_report(session, await get_user_id(session, login), report)
