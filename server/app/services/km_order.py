"""The rule that maintenance km never decreases from one date to a later one."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.models.maintenance import MaintenanceEntry


class KmLowerThanEntryError(DomainError):
    code = "km_lower_than_entry"
    status_code = 422


class KmHigherThanEntryError(DomainError):
    code = "km_higher_than_entry"
    status_code = 422


async def check_km_order(session: AsyncSession, entry: MaintenanceEntry) -> None:
    """Raise an error that names the conflicting entry nearest in date to entry."""
    date, km = col(MaintenanceEntry.date), col(MaintenanceEntry.km)
    other_entries = (
        select(MaintenanceEntry)
        .where(MaintenanceEntry.bike_id == entry.bike_id, MaintenanceEntry.id != entry.id)
        .limit(1)
    )
    earlier_conflicts = other_entries.where(date < entry.date, km > entry.km)
    later_conflicts = other_entries.where(date > entry.date, km < entry.km)

    if other := (await session.exec(earlier_conflicts.order_by(date.desc(), km.desc()))).first():
        raise KmLowerThanEntryError(
            f"km={entry.km} is lower than km={other.km} of the entry on {other.date}.",
            date=other.date,
            km=other.km,
            entry_id=other.id,
        )
    if other := (await session.exec(later_conflicts.order_by(date, km))).first():
        raise KmHigherThanEntryError(
            f"km={entry.km} is higher than km={other.km} of the entry on {other.date}.",
            date=other.date,
            km=other.km,
            entry_id=other.id,
        )
