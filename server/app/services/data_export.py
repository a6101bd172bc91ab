"""A ZIP archive of a user's rows and files, by the rules in app.privacy."""

import zipfile
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import Label, func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.media_storage import MediaStorage
from app.models.media import Media, MediaKind
from app.privacy import TableRule, list_table_rules

FILE_EXTENSIONS = {MediaKind.IMAGE: "jpg", MediaKind.PDF: "pdf"}


class _ChunkBuffer:
    """A write-only stream, which makes zipfile produce an archive without seeking."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        """Chunks leave only through take_bytes."""

    def close(self) -> None:
        """There is nothing to release."""

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def export_user_data(
    session: AsyncSession, storage: MediaStorage, user_id: UUID
) -> Iterator[bytes]:
    """Return the chunks of the archive. Iterating reads files and needs no database session."""
    # One statement reads every table from one snapshot.
    statement = select(*(_select_json(rule, user_id) for rule in list_table_rules()))
    connection = await session.connection()
    json_by_table = dict((await connection.execute(statement)).mappings().one())
    paths_by_name = {
        f"files/{media.id}.{FILE_EXTENSIONS[media.kind]}": storage.get_path(media.storage_key)
        for media in await session.exec(select(Media).where(Media.owner_id == user_id))
    }
    return _generate_archive(json_by_table, paths_by_name)


def _select_json(rule: TableRule, user_id: UUID) -> Label[Any]:
    table = rule.table
    columns = [column for column in table.columns if column.name not in rule.excluded_columns]
    rows = select(*columns).where(rule.match_user(user_id)).subquery()
    rows_as_json = select(func.jsonb_pretty(func.jsonb_agg(rows.table_valued())))
    return func.coalesce(rows_as_json.scalar_subquery(), "[]").label(table.name)


def _generate_archive(
    json_by_table: dict[str, str], paths_by_name: dict[str, Path]
) -> Iterator[bytes]:
    buffer = _ChunkBuffer()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for table_name, rows_json in json_by_table.items():
            archive.writestr(f"data/{table_name}.json", rows_json)
        for name, path in paths_by_name.items():
            # The user may delete a file while the archive streams.
            with suppress(FileNotFoundError):
                archive.write(path, name)
            yield buffer.take_bytes()
    yield buffer.take_bytes()
