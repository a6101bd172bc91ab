from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, func, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.media_storage import MediaStorage
from app.models.bike import Bike
from app.models.maintenance import MaintenanceEntry, MaintenanceType
from app.models.media import MediaRole
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.maintenance import (
    MaintenanceCreate,
    MaintenancePublic,
    MaintenanceTotals,
    MaintenanceUpdate,
)
from app.services.bike_access import find_retried_record, get_own_bike, get_own_record
from app.services.km_order import check_km_order
from app.services.media import (
    attach_media,
    delete_media,
    list_media_by_parent,
    match_parents,
    replace_media,
)
from app.services.odometer import recompute_bike
from app.services.points import PointReason, award_points

NEWEST_FIRST = Keyset(
    MaintenanceEntry.date, MaintenanceEntry.km, MaintenanceEntry.created_at, MaintenanceEntry.id
)


def _match_type(maintenance_type: MaintenanceType | None) -> ColumnElement[bool]:
    if maintenance_type is None:
        return true()
    is_main_type = col(MaintenanceEntry.type) == maintenance_type
    return is_main_type | col(MaintenanceEntry.additional_types).contains([maintenance_type])


_SELECT_OWN_ENTRIES = {
    maintenance_type: NEWEST_FIRST.prepare(
        select(MaintenanceEntry)
        .join(Bike)
        .where(
            Bike.id == bindparam("bike_id"),
            Bike.owner_id == bindparam("owner_id"),
            _match_type(maintenance_type),
        )
    )
    for maintenance_type in (None, *MaintenanceType)
}


async def list_entries(
    session: AsyncSession,
    owner_id: UUID,
    bike_id: UUID,
    maintenance_type: MaintenanceType | None,
    page_request: PageRequest,
) -> Page[MaintenancePublic]:
    statement = _SELECT_OWN_ENTRIES[maintenance_type]
    page = await NEWEST_FIRST.fetch_page(
        session, statement, page_request, bike_id=bike_id, owner_id=owner_id
    )
    if not page.rows:
        # Distinguishes an empty list from the bike of another user.
        await get_own_bike(session, owner_id, bike_id)
    items = await build_public_entries(session, page.rows)
    return Page[MaintenancePublic](items=items, next_cursor=page.next_cursor)


async def compute_totals(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, maintenance_type: MaintenanceType | None
) -> MaintenanceTotals:
    await get_own_bike(session, owner_id, bike_id)
    statement = select(func.count(), func.sum(MaintenanceEntry.cost_brl)).where(
        MaintenanceEntry.bike_id == bike_id, _match_type(maintenance_type)
    )
    entry_count, cost_brl = (await session.exec(statement)).one()
    return MaintenanceTotals(entry_count=entry_count, cost_brl=cost_brl or Decimal("0.00"))


async def get_entry(session: AsyncSession, owner_id: UUID, entry_id: UUID) -> MaintenancePublic:
    _, entry = await get_own_record(session, owner_id, MaintenanceEntry, entry_id)
    return await _build_public_entry(session, entry)


async def create_entry(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, request: MaintenanceCreate
) -> MaintenancePublic:
    bike = await get_own_bike(session, owner_id, bike_id, for_update=True)
    entry = await find_retried_record(session, MaintenanceEntry, bike, request.id)
    if entry is None:
        entry = MaintenanceEntry(
            **request.model_dump(exclude={"id", "attachment_ids"}),
            id=request.id or uuid4(),
            bike_id=bike.id,
        )
        await save_entry(session, bike, entry)
        await attach_media(session, owner_id, MediaRole.INVOICE, entry.id, request.attachment_ids)
        await award_points(session, owner_id, PointReason.MAINTENANCE_LOGGED, entry.id)
    return await _build_public_entry(session, entry)


async def update_entry(
    session: AsyncSession,
    storage: MediaStorage,
    owner_id: UUID,
    entry_id: UUID,
    request: MaintenanceUpdate,
) -> MaintenancePublic:
    bike, entry = await get_own_record(
        session, owner_id, MaintenanceEntry, entry_id, for_update=True
    )
    previous_values = _get_verified_values(entry)
    entry.sqlmodel_update(request.get_changes(exclude={"attachment_ids"}))
    if _get_verified_values(entry) != previous_values:
        entry.is_verified = False
    entry.updated_at = get_now()
    await save_entry(session, bike, entry)
    if "attachment_ids" in request.model_fields_set:
        role = MediaRole.INVOICE
        await replace_media(session, storage, owner_id, role, entry.id, request.attachment_ids)
    return await _build_public_entry(session, entry)


async def delete_entry(
    session: AsyncSession, storage: MediaStorage, owner_id: UUID, entry_id: UUID
) -> None:
    bike, entry = await get_own_record(
        session, owner_id, MaintenanceEntry, entry_id, for_update=True
    )
    await delete_media(session, storage, match_parents(MediaRole.INVOICE, [entry.id]))
    await session.delete(entry)
    await recompute_bike(session, bike)


async def save_entry(session: AsyncSession, bike: Bike, entry: MaintenanceEntry) -> None:
    """Check the km order, write entry and recompute bike, whose row lock the caller holds."""
    entry.additional_types = [
        maintenance_type
        for maintenance_type in MaintenanceType
        if maintenance_type in entry.additional_types and maintenance_type is not entry.type
    ]
    await check_km_order(session, entry)
    session.add(entry)
    await recompute_bike(session, bike)


async def build_public_entries(
    session: AsyncSession, entries: Sequence[MaintenanceEntry]
) -> list[MaintenancePublic]:
    entry_ids = [entry.id for entry in entries]
    invoices = await list_media_by_parent(session, MediaRole.INVOICE, entry_ids)
    return [
        MaintenancePublic(**entry.model_dump(), attachments=invoices[entry.id]) for entry in entries
    ]


async def _build_public_entry(session: AsyncSession, entry: MaintenanceEntry) -> MaintenancePublic:
    return (await build_public_entries(session, [entry]))[0]


def _get_verified_values(entry: MaintenanceEntry) -> tuple[set[MaintenanceType], date, int]:
    return {entry.type, *entry.additional_types}, entry.date, entry.km
