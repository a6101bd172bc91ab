"""Uploads, and their attachment to parent records."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import partial
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, any_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import run_after_commit
from app.errors import DomainError, IdConflictError
from app.media_storage import MediaStorage
from app.models.media import Media, MediaKind, MediaRole
from app.resources import Resources
from app.schemas.media import MediaPublic
from app.services.media_processing import process_file
from app.threads import run_in_cpu_thread

ROLES_THAT_ACCEPT_PDF = {MediaRole.BIKE_DOCUMENT, MediaRole.INVOICE}

_SELECT_BY_PARENTS = (
    select(Media)
    .where(col(Media.parent_id) == any_(bindparam("parent_ids")), Media.role == bindparam("role"))
    .order_by(col(Media.position))
)


class MediaUnavailableError(DomainError):
    code = "media_unavailable"
    status_code = 422


class ImageRequiredError(DomainError):
    code = "image_required"
    status_code = 422


async def store_upload(
    resources: Resources, owner_id: UUID, file: BinaryIO, name: str, media_id: UUID | None = None
) -> MediaPublic:
    """Store file without a parent. A repeated media_id returns the first upload."""
    processed = await run_in_cpu_thread(process_file, file)
    storage_key = await resources.media_storage.write_files(processed.content, processed.thumbnail)
    media = Media(
        id=media_id or uuid4(),
        owner_id=owner_id,
        kind=processed.kind,
        name=name,
        size_bytes=len(processed.content),
        storage_key=storage_key,
    )
    async with resources.database.open_transaction() as session:
        await session.exec(insert(Media).values(media.model_dump()).on_conflict_do_nothing())
        stored = await session.get_one(Media, media.id)
    if stored.storage_key != storage_key:
        await resources.media_storage.delete_files([storage_key])
    if stored.owner_id != owner_id:
        raise IdConflictError(f"id={media.id} belongs to another upload.")
    return MediaPublic.model_validate(stored)


async def list_media_by_parent(
    session: AsyncSession, role: MediaRole, parent_ids: Sequence[UUID]
) -> defaultdict[UUID | None, list[MediaPublic]]:
    """Return the files of each parent in order, in one statement."""
    media_by_parent: defaultdict[UUID | None, list[MediaPublic]] = defaultdict(list)
    if parent_ids:
        params = {"parent_ids": parent_ids, "role": role}
        for media in await session.exec(_SELECT_BY_PARENTS, params=params):
            media_by_parent[media.parent_id].append(MediaPublic.model_validate(media))
    return media_by_parent


async def attach_media(
    session: AsyncSession,
    owner_id: UUID,
    role: MediaRole,
    parent_id: UUID,
    media_ids: Sequence[UUID],
) -> None:
    """Attach media_ids in order. Each must be a free upload of owner_id, or already attached."""
    if not media_ids:
        return
    is_attached_here = (col(Media.parent_id) == parent_id) & (col(Media.role) == role)
    is_free_upload = col(Media.parent_id).is_(None) & (col(Media.owner_id) == owner_id)
    statement = select(Media).where(col(Media.id).in_(media_ids), is_attached_here | is_free_upload)
    media_by_id = {media.id: media for media in await session.exec(statement.with_for_update())}
    for position, media_id in enumerate(media_ids):
        media = media_by_id.get(media_id)
        if media is None:
            raise MediaUnavailableError(
                f"media id={media_id} is unknown, expired or attached to another record.",
                media_id=media_id,
            )
        if media.kind is MediaKind.PDF and role not in ROLES_THAT_ACCEPT_PDF:
            raise ImageRequiredError(f"media id={media_id} is a PDF; role={role} takes images.")
        media.role, media.parent_id, media.position = role, parent_id, position


async def replace_media(
    session: AsyncSession,
    storage: MediaStorage,
    owner_id: UUID,
    role: MediaRole,
    parent_id: UUID,
    media_ids: Sequence[UUID],
) -> None:
    """Make media_ids the only files that parent_id has in role, and delete the others."""
    await attach_media(session, owner_id, role, parent_id, media_ids)
    is_removed = match_parents(role, [parent_id]) & col(Media.id).not_in(media_ids)
    await delete_media(session, storage, is_removed)


def match_parents(role: MediaRole, parent_ids: Collection[UUID]) -> ColumnElement[bool]:
    return (col(Media.role) == role) & col(Media.parent_id).in_(parent_ids)


async def delete_media(
    session: AsyncSession, storage: MediaStorage, condition: ColumnElement[bool]
) -> None:
    """Delete the rows that match condition now, and their files after the commit."""
    result = await session.exec(delete(Media).where(condition).returning(col(Media.storage_key)))
    run_after_commit(session, partial(storage.delete_files, result.scalars().all()))
