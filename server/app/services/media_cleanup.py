import asyncio
from datetime import timedelta

from sqlmodel import col, select

from app.clock import get_now
from app.models.media import Media
from app.resources import Resources
from app.services.media import delete_media

UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
# A younger file may belong to an upload whose row is not committed yet.
ORPHAN_FILE_MIN_AGE = timedelta(days=1)


async def delete_unused_media(resources: Resources) -> None:
    await _delete_expired_uploads(resources)
    await _delete_orphan_files(resources)


async def _delete_expired_uploads(resources: Resources) -> None:
    is_expired = col(Media.created_at) < get_now() - UNATTACHED_UPLOAD_LIFETIME
    is_unattached = col(Media.parent_id).is_(None)
    async with resources.database.open_transaction() as session:
        await delete_media(session, resources.media_storage, is_unattached & is_expired)


async def _delete_orphan_files(resources: Resources) -> None:
    """Delete the files that a crash left without a row."""
    storage = resources.media_storage
    modified_before = get_now() - ORPHAN_FILE_MIN_AGE
    for subdirectory in await asyncio.to_thread(storage.list_subdirectories):
        file_keys = await asyncio.to_thread(
            storage.list_storage_keys, subdirectory, modified_before
        )
        statement = select(Media.storage_key).where(
            col(Media.storage_key).startswith(subdirectory.name)
        )
        async with resources.database.open_reader() as session:
            row_keys = set(await session.exec(statement))
        await storage.delete_files(file_keys - row_keys)
