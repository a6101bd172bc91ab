from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.models.bike import Bike
from app.models.fuel import FuelFill
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.fuel import FuelFillCreate, FuelFillPublic, FuelFillUpdate
from app.services.bike_access import find_retried_record, get_own_bike, get_own_record
from app.services.consumption import assign_intervals
from app.services.odometer import recompute_bike

SORT_COLUMNS = (FuelFill.date, FuelFill.km, FuelFill.created_at, FuelFill.id)
NEWEST_FIRST = Keyset(*SORT_COLUMNS)
OLDEST_FIRST = Keyset(*SORT_COLUMNS, is_descending=False)


class KmLowerThanFillError(DomainError):
    code = "km_lower_than_fill"
    status_code = 422


class KmHigherThanFillError(DomainError):
    code = "km_higher_than_fill"
    status_code = 422


async def list_fills(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, page_request: PageRequest
) -> Page[FuelFillPublic]:
    await get_own_bike(session, owner_id, bike_id)
    statement = select(FuelFill).where(FuelFill.bike_id == bike_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    items = [FuelFillPublic.model_validate(fill) for fill in page.rows]
    return Page[FuelFillPublic](items=items, next_cursor=page.next_cursor)


async def create_fill(
    session: AsyncSession, owner_id: UUID, bike_id: UUID, request: FuelFillCreate
) -> FuelFillPublic:
    bike = await get_own_bike(session, owner_id, bike_id, for_update=True)
    fill = await find_retried_record(session, FuelFill, bike, request.id)
    if fill is None:
        fields = request.model_dump(exclude={"id"})
        fill = FuelFill(**fields, id=request.id or uuid4(), bike_id=bike.id)
        await _save_fill(session, bike, fill)
    return FuelFillPublic.model_validate(fill)


async def update_fill(
    session: AsyncSession, owner_id: UUID, fill_id: UUID, request: FuelFillUpdate
) -> FuelFillPublic:
    bike, fill = await get_own_record(session, owner_id, FuelFill, fill_id, for_update=True)
    fill.sqlmodel_update(request.get_changes())
    await _save_fill(session, bike, fill)
    return FuelFillPublic.model_validate(fill)


async def delete_fill(session: AsyncSession, owner_id: UUID, fill_id: UUID) -> None:
    bike, fill = await get_own_record(session, owner_id, FuelFill, fill_id, for_update=True)
    await session.delete(fill)
    assign_intervals(await list_all_fills(session, bike.id))
    await recompute_bike(session, bike)


async def list_all_fills(session: AsyncSession, bike_id: UUID) -> Sequence[FuelFill]:
    """Return the fills of the bike, oldest first."""
    statement = select(FuelFill).where(FuelFill.bike_id == bike_id).order_by(*OLDEST_FIRST.order)
    return (await session.exec(statement)).all()


async def _save_fill(session: AsyncSession, bike: Bike, fill: FuelFill) -> None:
    """Write fill and every value derived from it. The caller holds the row lock of bike."""
    session.add(fill)
    fills = await list_all_fills(session, bike.id)
    _check_km_order(fill, fills)
    assign_intervals(fills)
    await recompute_bike(session, bike)


def _check_km_order(fill: FuelFill, fills: Sequence[FuelFill]) -> None:
    """Raise an error that names the conflicting fill nearest in date; fills are oldest first."""
    for other in reversed(fills):
        if other.date < fill.date and other.km > fill.km:
            raise KmLowerThanFillError(
                f"km={fill.km} is lower than km={other.km} of the fill on {other.date}.",
                date=other.date,
                km=other.km,
            )
    for other in fills:
        if other.date > fill.date and other.km < fill.km:
            raise KmHigherThanFillError(
                f"km={fill.km} is higher than km={other.km} of the fill on {other.date}.",
                date=other.date,
                km=other.km,
            )
