"""Reads and writes of the stored FIPE quotes."""

from collections.abc import Sequence

from sqlalchemy import bindparam, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.gateways.fipe import MonthlyPrice
from app.models.fipe import FipeQuote, FipeVehicle
from app.schemas.fipe import FipeHistory, FipeQuotePublic
from app.services.depreciation import compute_projection

HISTORY_QUOTE_COUNT = 12

VehicleKey = tuple[str, int]

_SELECT_LATEST_QUOTES = (
    select(FipeQuote)
    .where(tuple_(col(FipeQuote.fipe_code), col(FipeQuote.year)).in_(bindparam("vehicle_keys")))
    .distinct(col(FipeQuote.fipe_code), col(FipeQuote.year))
    .order_by(col(FipeQuote.fipe_code), col(FipeQuote.year), col(FipeQuote.reference_month).desc())
)


async def get_latest_quotes(
    session: AsyncSession, vehicle_keys: Sequence[VehicleKey]
) -> dict[VehicleKey, FipeQuotePublic]:
    if not vehicle_keys:
        return {}
    quotes = await session.exec(_SELECT_LATEST_QUOTES, params={"vehicle_keys": vehicle_keys})
    return {
        (quote.fipe_code, quote.year): FipeQuotePublic.model_validate(quote) for quote in quotes
    }


async def get_history(session: AsyncSession, fipe_code: str, year: int) -> FipeHistory:
    statement = (
        select(FipeQuote)
        .where(FipeQuote.fipe_code == fipe_code, FipeQuote.year == year)
        .order_by(col(FipeQuote.reference_month).desc())
        .limit(HISTORY_QUOTE_COUNT)
    )
    newest_first = (await session.exec(statement)).all()
    quotes = [FipeQuotePublic.model_validate(quote) for quote in reversed(newest_first)]
    vehicle = await session.get(FipeVehicle, (fipe_code, year))
    return FipeHistory(
        items=quotes,
        projection=compute_projection(quotes),
        is_backfill_pending=vehicle is not None and vehicle.refresh_attempted_at is None,
    )


async def store_quotes(
    session: AsyncSession, vehicle: FipeVehicle, prices: Sequence[MonthlyPrice]
) -> None:
    """Insert the months of prices that vehicle does not have yet."""
    rows = [
        {
            "fipe_code": vehicle.fipe_code,
            "year": vehicle.year,
            "reference_month": price.month,
            "value_brl": price.price,
            "fetched_at": get_now(),
        }
        for price in prices
    ]
    if rows:
        await session.exec(insert(FipeQuote).values(rows).on_conflict_do_nothing())
