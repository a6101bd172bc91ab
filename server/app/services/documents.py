"""The files of a bike: its own documents, and the invoices of its maintenance entries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.media_storage import MediaStorage
from app.models.maintenance import MaintenanceEntry
from app.models.media import Media, MediaRole
from app.pagination import PageRequest
from app.schemas.common import Page
from app.schemas.document import Invoice
from app.schemas.media import MediaPublic
from app.services.bike_access import get_own_bike
from app.services.maintenance import NEWEST_FIRST, build_public_entries
from app.services.media import attach_media, delete_media, list_media_by_parent, match_parents

MAX_DOCUMENTS_PER_BIKE = 30


class DocumentLimitError(DomainError):
    code = "document_limit"
    status_code = 409


async def list_documents(session: AsyncSession, owner_id: UUID, bike_id: UUID) -> list[MediaPublic]:
    await get_own_bike(session, owner_id, bike_id)
    return await _list_bike_documents(session, bike_id)


async def add_documents(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, media_ids: Sequence[UUID]
) -> list[MediaPublic]:
    await get_own_bike(session, owner_id, bike_id, for_update=True)
    existing_ids = [document.id for document in await _list_bike_documents(session, bike_id)]
    document_ids = list(dict.fromkeys([*existing_ids, *media_ids]))
    if len(document_ids) > MAX_DOCUMENTS_PER_BIKE:
        raise DocumentLimitError(
            f"A bike holds at most {MAX_DOCUMENTS_PER_BIKE} documents.",
            limit=MAX_DOCUMENTS_PER_BIKE,
        )
    await attach_media(session, owner_id, MediaRole.BIKE_DOCUMENT, bike_id, document_ids)
    return await _list_bike_documents(session, bike_id)


async def delete_document(
    session: AsyncSession, storage: MediaStorage, owner_id: UUID, bike_id: UUID, media_id: UUID
) -> None:
    await get_own_bike(session, owner_id, bike_id, for_update=True)
    is_bike_document = match_parents(MediaRole.BIKE_DOCUMENT, [bike_id])
    await delete_media(session, storage, is_bike_document & (col(Media.id) == media_id))


async def list_invoices(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, page_request: PageRequest
) -> Page[Invoice]:
    """Return the invoices of one page of entries, newest entry first."""
    await get_own_bike(session, owner_id, bike_id)
    statement = select(MaintenanceEntry).where(
        MaintenanceEntry.bike_id == bike_id,
        exists().where(col(Media.parent_id) == MaintenanceEntry.id),
    )
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    invoices = [
        Invoice(file=file, entry_id=entry.id, type=entry.type, date=entry.date)
        for entry in await build_public_entries(session, page.rows)
        for file in entry.attachments
    ]
    return Page[Invoice](items=invoices, next_cursor=page.next_cursor)


async def _list_bike_documents(session: AsyncSession, bike_id: UUID) -> list[MediaPublic]:
    return (await list_media_by_parent(session, MediaRole.BIKE_DOCUMENT, [bike_id]))[bike_id]
