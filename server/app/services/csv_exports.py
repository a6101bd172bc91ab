"""The maintenance entries and fuel fills of a bike as CSV, oldest first."""

from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.fuel import FuelFill
from app.models.maintenance import MaintenanceEntry
from app.services.bike_access import get_own_bike
from app.services.csv_labels import CsvLabels
from app.services.fuel import list_all_fills
from app.services.resale_report import list_all_entries
from app.spreadsheets import Cell, encode_csv


async def export_maintenance(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, labels: CsvLabels
) -> bytes:
    await get_own_bike(session, owner_id, bike_id)
    entries = reversed(await list_all_entries(session, bike_id))
    rows = (_build_entry_row(entry, labels) for entry in entries)
    return encode_csv(labels.maintenance_header, rows)


async def export_fills(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, labels: CsvLabels
) -> bytes:
    await get_own_bike(session, owner_id, bike_id)
    fills = await list_all_fills(session, bike_id)
    return encode_csv(labels.fuel_header, (_build_fill_row(fill, labels) for fill in fills))


def _build_entry_row(entry: MaintenanceEntry, labels: CsvLabels) -> list[Cell]:
    return [
        entry.date,
        entry.km,
        ", ".join(labels.maintenance_types[name] for name in [entry.type, *entry.additional_types]),
        entry.cost_brl,
        entry.workshop_name,
        labels.booleans[entry.is_verified],
        entry.notes,
    ]


def _build_fill_row(fill: FuelFill, labels: CsvLabels) -> list[Cell]:
    return [
        fill.date,
        fill.km,
        fill.litres,
        fill.total_brl,
        labels.fuel_types[fill.fuel_type],
        labels.booleans[fill.is_full_tank],
        labels.booleans[fill.follows_missed_fill],
        Decimal(f"{fill.km_per_litre:.1f}") if fill.km_per_litre else None,
    ]
