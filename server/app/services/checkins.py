from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import IdConflictError, NotFoundError
from app.media_storage import MediaStorage
from app.models.checkin import Checkin
from app.models.media import MediaRole
from app.models.passport import PointReason
from app.pagination import Keyset, PageRequest
from app.resources import Resources
from app.schemas.checkin import CheckinCreate, CheckinPublic, CheckinUpdate
from app.schemas.common import Page
from app.schemas.place import PlaceInput
from app.services.checkin_photos import crop_upload
from app.services.media import (
    attach_media,
    delete_media,
    list_media_by_parent,
    match_parents,
    replace_media,
)
from app.services.places import resolve_place
from app.services.points import award_points

NEWEST_FIRST = Keyset(Checkin.at, Checkin.id)
MAX_AGE = timedelta(days=365)
PHOTO_ROLE = MediaRole.CHECKIN_PHOTO


async def list_checkins(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[CheckinPublic]:
    statement = select(Checkin).where(Checkin.user_id == user_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    items = await _build_public_checkins(session, page.rows)
    return Page[CheckinPublic](items=items, next_cursor=page.next_cursor)


async def get_checkin(session: AsyncSession, user_id: UUID, checkin_id: UUID) -> CheckinPublic:
    checkin = await _get_own_checkin(session, user_id, checkin_id)
    return await _build_public_checkin(session, checkin)


async def create_checkin(
    resources: Resources, user_id: UUID, request: CheckinCreate
) -> CheckinPublic:
    """Save the check-in and award its points. A repeated request.id returns the first result."""
    await crop_upload(resources, user_id, request.photo_id)
    async with resources.database.open_transaction() as session:
        checkin = await _build_checkin(session, user_id, request)
        statement = insert(Checkin).values(checkin.model_dump()).on_conflict_do_nothing()
        if (await session.exec(statement)).rowcount == 1:
            await attach_media(session, user_id, PHOTO_ROLE, checkin.id, [request.photo_id])
            await award_points(session, user_id, PointReason.CHECKIN, checkin.id)
        stored = await session.get_one(Checkin, checkin.id)
        if stored.user_id != user_id:
            raise IdConflictError(f"id={checkin.id} belongs to a check-in of another user.")
        return await _build_public_checkin(session, stored)


async def update_checkin(
    resources: Resources, user_id: UUID, checkin_id: UUID, request: CheckinUpdate
) -> CheckinPublic:
    changes = request.get_changes()
    if "photo_id" in changes:
        await crop_upload(resources, user_id, request.photo_id)
    async with resources.database.open_transaction() as session:
        checkin = await _get_own_checkin(session, user_id, checkin_id, for_update=True)
        if changes.keys() & PlaceInput.model_fields.keys():
            place, time_zone = await resolve_place(session, request)
            checkin.sqlmodel_update(place)
        else:
            stored_place = PlaceInput(lat=checkin.lat, lng=checkin.lng)
            _, time_zone = await resolve_place(session, stored_place)
        if "at" in changes:
            checkin.at = _clamp_instant(request.at)
        checkin.date = checkin.at.astimezone(time_zone).date()
        checkin.caption = changes.get("caption", checkin.caption)
        if "photo_id" in changes:
            storage, photo_ids = resources.media_storage, [request.photo_id]
            await replace_media(session, storage, user_id, PHOTO_ROLE, checkin.id, photo_ids)
        return await _build_public_checkin(session, checkin)


async def delete_checkin(
    session: AsyncSession, storage: MediaStorage, user_id: UUID, checkin_id: UUID
) -> None:
    checkin = await _get_own_checkin(session, user_id, checkin_id, for_update=True)
    await delete_media(session, storage, match_parents(PHOTO_ROLE, [checkin.id]))
    await session.delete(checkin)


async def _build_checkin(session: AsyncSession, user_id: UUID, request: CheckinCreate) -> Checkin:
    place, time_zone = await resolve_place(session, request)
    at = _clamp_instant(request.at or get_now())
    return Checkin(
        **place.model_dump(),
        id=request.id or uuid4(),
        user_id=user_id,
        caption=request.caption,
        at=at,
        date=at.astimezone(time_zone).date(),
    )


def _clamp_instant(instant: datetime) -> datetime:
    """A wrong phone clock must not make a queued check-in fail."""
    now = get_now()
    return min(now, max(now - MAX_AGE, instant))


async def _get_own_checkin(
    session: AsyncSession, user_id: UUID, checkin_id: UUID, *, for_update: bool = False
) -> Checkin:
    checkin = await session.get(Checkin, checkin_id, with_for_update=for_update or None)
    if checkin is None or checkin.user_id != user_id:
        raise NotFoundError(f"check-in id={checkin_id} does not exist.")
    return checkin


async def _build_public_checkins(
    session: AsyncSession, checkins: Sequence[Checkin]
) -> list[CheckinPublic]:
    photos = await list_media_by_parent(session, PHOTO_ROLE, [checkin.id for checkin in checkins])
    # A check-in has no photo only if it was deleted between the two statements.
    return [
        CheckinPublic(**checkin.model_dump(), photo=photo)
        for checkin in checkins
        for photo in photos[checkin.id]
    ]


async def _build_public_checkin(session: AsyncSession, checkin: Checkin) -> CheckinPublic:
    public_checkins = await _build_public_checkins(session, [checkin])
    if not public_checkins:
        raise NotFoundError(f"check-in id={checkin.id} does not exist.")
    return public_checkins[0]
