"""A rider's maintenance entries and bookings as one list."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_today
from app.models.bike import Bike
from app.models.booking import Booking, BookingStatus
from app.models.maintenance import MaintenanceEntry
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.history import HistoryEntry, HistoryItem, HistoryTotals
from app.services.booking_views import build_public_bookings

HistoryRow = MaintenanceEntry | Booking


class HistoryKeyset(Keyset):
    """The order of both tables. Their sort columns have the same names, so they share a cursor."""

    def __init__(self, table: type[HistoryRow]) -> None:
        super().__init__(table.date, table.created_at, table.id)

    def build_cursor(self, row: HistoryRow) -> str:
        return self._encode_cursor(row)


ENTRY_ORDER = HistoryKeyset(MaintenanceEntry)
BOOKING_ORDER = HistoryKeyset(Booking)


async def list_history(
    session: AsyncSession, rider_id: UUID, bike_id: UUID | None, page_request: PageRequest
) -> Page[HistoryItem]:
    entry_statement = select(MaintenanceEntry).where(_match_entries(rider_id, bike_id))
    booking_statement = select(Booking).where(_match_bookings_without_entry(rider_id, bike_id))
    entries = await ENTRY_ORDER.fetch_page(session, entry_statement, page_request)
    bookings = await BOOKING_ORDER.fetch_page(session, booking_statement, page_request)

    rows: list[HistoryRow] = [*entries.rows, *bookings.rows]
    rows.sort(key=lambda row: (row.date, row.created_at, row.id), reverse=True)
    page_rows = rows[: page_request.limit]
    has_more = len(rows) > len(page_rows) or entries.next_cursor or bookings.next_cursor
    return Page[HistoryItem](
        items=await _build_items(session, page_rows),
        next_cursor=ENTRY_ORDER.build_cursor(page_rows[-1]) if has_more else None,
    )


async def compute_totals(
    session: AsyncSession, rider_id: UUID, bike_id: UUID | None
) -> HistoryTotals:
    """Sum the entries and the completed bookings that have no entry."""
    services = union_all(
        select(col(MaintenanceEntry.date), col(MaintenanceEntry.cost_brl)).where(
            _match_entries(rider_id, bike_id)
        ),
        select(col(Booking.date), col(Booking.final_price_brl)).where(
            _match_bookings_without_entry(rider_id, bike_id),
            Booking.status == BookingStatus.COMPLETED,
        ),
    ).subquery()
    total_cost = func.sum(services.c.cost_brl)
    is_within_a_year = services.c.date > get_today() - timedelta(days=365)
    statement = select(func.count(), total_cost, total_cost.filter(is_within_a_year))
    service_count, cost_brl, year_cost_brl = (await session.exec(statement)).one()
    return HistoryTotals(
        service_count=service_count,
        cost_brl=cost_brl or Decimal("0.00"),
        year_cost_brl=year_cost_brl or Decimal("0.00"),
    )


async def _build_items(session: AsyncSession, rows: list[HistoryRow]) -> list[HistoryItem]:
    booking_ids = [_get_booking_id(row) for row in rows]
    statement = select(Booking).where(col(Booking.id).in_(set(booking_ids) - {None}))
    bookings = await build_public_bookings(session, (await session.exec(statement)).all())
    bookings_by_id = {booking.id: booking for booking in bookings}
    return [
        HistoryItem(
            id=row.id,
            date=row.date,
            entry=None if isinstance(row, Booking) else HistoryEntry.model_validate(row),
            booking=bookings_by_id[booking_id] if booking_id else None,
        )
        for row, booking_id in zip(rows, booking_ids, strict=True)
    ]


def _get_booking_id(row: HistoryRow) -> UUID | None:
    return row.id if isinstance(row, Booking) else row.booking_id


def _match_entries(rider_id: UUID, bike_id: UUID | None) -> ColumnElement[bool]:
    bike_ids = select(Bike.id).where(Bike.owner_id == rider_id)
    if bike_id is not None:
        bike_ids = bike_ids.where(Bike.id == bike_id)
    return col(MaintenanceEntry.bike_id).in_(bike_ids)


def _match_bookings_without_entry(rider_id: UUID, bike_id: UUID | None) -> ColumnElement[bool]:
    has_entry = exists().where(col(MaintenanceEntry.booking_id) == Booking.id)
    condition = (col(Booking.rider_id) == rider_id) & ~has_entry
    return condition if bike_id is None else condition & (col(Booking.bike_id) == bike_id)
