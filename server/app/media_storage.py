"""Files on disk, addressed by random storage keys."""

import secrets
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path

import aiofiles
import aiofiles.os

from app.errors import DomainError

THUMBNAIL_SUFFIX = ".thumbnail"


class StorageUnavailableError(DomainError):
    code = "storage_unavailable"
    status_code = 503


class MediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, storage_key: str, *, is_thumbnail: bool = False) -> Path:
        file_name = storage_key + THUMBNAIL_SUFFIX if is_thumbnail else storage_key
        return self.directory / storage_key[:2] / file_name

    async def write_files(self, content: bytes, thumbnail: bytes | None) -> str:
        """Store content and its thumbnail, and return their storage key."""
        storage_key = secrets.token_hex(16)
        try:
            await _write_file(self.get_path(storage_key), content)
            if thumbnail is not None:
                await _write_file(self.get_path(storage_key, is_thumbnail=True), thumbnail)
        except OSError as error:
            await self.delete_files([storage_key])
            raise StorageUnavailableError(
                f"Cannot write to MEDIA_DIRECTORY: {error.strerror}."
            ) from error
        return storage_key

    async def delete_files(self, storage_keys: Iterable[str]) -> None:
        """Delete what can be deleted; the media cleanup job retries the rest."""
        for storage_key in storage_keys:
            for is_thumbnail in (False, True):
                with suppress(OSError):
                    await aiofiles.os.remove(self.get_path(storage_key, is_thumbnail=is_thumbnail))

    def list_subdirectories(self) -> list[Path]:
        return sorted(self.directory.glob("??"))

    def list_storage_keys(self, subdirectory: Path, modified_before: datetime) -> set[str]:
        storage_keys = set()
        for path in subdirectory.iterdir():
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    storage_keys.add(path.stem)
        return storage_keys


async def _write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
