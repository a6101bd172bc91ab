"""Enforces the check-in format on an upload, whichever client sent it."""

from functools import partial
from uuid import UUID

from app.database import run_after_commit
from app.models.media import Media, MediaKind
from app.resources import Resources
from app.services.media_processing import crop_to_fill
from app.threads import run_in_cpu_thread

PHOTO_SIZE = (1080, 1350)


async def crop_upload(resources: Resources, owner_id: UUID, media_id: UUID) -> None:
    """Replace the files of a free image of owner_id that is not PHOTO_SIZE.

    Any other media_id is left unchanged, for attach_media to refuse.
    """
    storage = resources.media_storage
    async with resources.database.open_reader() as session:
        upload = await session.get(Media, media_id)
    if upload is None or not _is_free_image(upload, owner_id):
        return
    try:
        cropped = await run_in_cpu_thread(
            crop_to_fill, storage.get_path(upload.storage_key), PHOTO_SIZE
        )
    except FileNotFoundError:
        # A concurrent retry has replaced the file.
        return
    if cropped is None:
        return

    cropped_key = await storage.write_files(cropped.content, cropped.thumbnail)
    async with resources.database.open_transaction() as session:
        media = await session.get(Media, media_id, with_for_update=True)
        if media is not None and _is_free_image(media, owner_id):
            unused_key = media.storage_key
            media.storage_key, media.size_bytes = cropped_key, len(cropped.content)
        else:
            unused_key = cropped_key
        run_after_commit(session, partial(storage.delete_files, [unused_key]))


def _is_free_image(media: Media, owner_id: UUID) -> bool:
    return media.owner_id == owner_id and media.parent_id is None and media.kind is MediaKind.IMAGE
