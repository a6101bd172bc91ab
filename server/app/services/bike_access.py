"""Ownership checks for a bike and its records. A record of another user reads as missing."""

from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import IdConflictError, NotFoundError
from app.models.bike import Bike


class BikeRecord(Protocol):
    id: UUID
    bike_id: UUID


AnyBikeRecord = TypeVar("AnyBikeRecord", bound=BikeRecord)

_SELECT_OWN_BIKE = select(Bike).where(
    Bike.id == bindparam("bike_id"), Bike.owner_id == bindparam("owner_id")
)
_LOCK_OWN_BIKE = _SELECT_OWN_BIKE.with_for_update().execution_options(populate_existing=True)


async def get_own_bike(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, *, for_update: bool = False
) -> Bike:
    """Return the bike. for_update locks it, which serializes the writes to its records."""
    statement = _LOCK_OWN_BIKE if for_update else _SELECT_OWN_BIKE
    params = {"bike_id": bike_id, "owner_id": owner_id}
    bike = (await session.exec(statement, params=params)).first()
    if bike is None:
        raise NotFoundError("The bike or record does not exist.")
    return bike


async def get_own_record(
    session: AsyncSession,
    owner_id: UUID,
    table: type[AnyBikeRecord],
    record_id: UUID,
    *,
    for_update: bool = False,
) -> tuple[Bike, AnyBikeRecord]:
    """Return a row of table and its bike. for_update locks the bike."""
    record = await session.get(table, record_id)
    if record is not None:
        bike = await get_own_bike(session, owner_id, record.bike_id, for_update=for_update)
        if for_update:
            # Another transaction may have changed or deleted the row while this one waited.
            record = await session.get(table, record_id, populate_existing=True)
    if record is None:
        raise NotFoundError("The bike or record does not exist.")
    return bike, record


async def find_retried_record(
    session: AsyncSession, table: type[AnyBikeRecord], bike: Bike, record_id: UUID | None
) -> AnyBikeRecord | None:
    """Return the row that an earlier request created with the client-generated record_id."""
    record = await session.get(table, record_id) if record_id else None
    if record is not None and record.bike_id != bike.id:
        raise IdConflictError(f"id={record_id} belongs to a record of another bike.")
    return record
