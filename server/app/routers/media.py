from pathlib import Path
from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.errors import NotFoundError
from app.models.media import Media, MediaKind
from app.path_parameters import MediaId
from app.schemas.media import MAX_FILE_NAME_LENGTH, FileName, MediaPublic
from app.services.media import store_upload
from app.services.media_access import get_readable_media
from app.text import normalize_line

router = APIRouter(tags=["media"])

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post("/media", status_code=201)
async def upload_media(
    file: UploadFile,
    user: DetachedUser,
    resources: AppResources,
    name: Annotated[FileName | None, Form()] = None,
    media_id: Annotated[UUID | None, Form(alias="id")] = None,
) -> MediaPublic:
    """Store a JPEG, PNG, WebP or PDF file. A repeated `id` returns the first upload."""
    part_name = normalize_line((file.filename or "").replace("\x00", ""))[:MAX_FILE_NAME_LENGTH]
    return await store_upload(resources, user.id, file.file, name or part_name, media_id)


@router.get("/media/{mediaId}", response_class=FileResponse)
async def download_media(
    media_id: MediaId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> FileResponse:
    media = await get_readable_media(session, user, media_id)
    return await _build_file_response(media, resources.media_storage.get_path(media.storage_key))


@router.get("/media/{mediaId}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    media_id: MediaId, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> FileResponse:
    media = await get_readable_media(session, user, media_id)
    path = resources.media_storage.get_path(media.storage_key, is_thumbnail=True)
    return await _build_file_response(media, path)


async def _build_file_response(media: Media, path: Path) -> FileResponse:
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        raise NotFoundError(f"media id={media.id} has no such file.") from error
    return FileResponse(
        path,
        stat_result=stat_result,
        media_type="application/pdf" if media.kind is MediaKind.PDF else "image/jpeg",
        filename=media.name,
        content_disposition_type="inline",
        headers=DOWNLOAD_HEADERS,
    )
