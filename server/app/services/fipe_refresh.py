"""Fetches quotes for the vehicles that riders own."""

from collections.abc import Sequence
from contextlib import suppress

import structlog
from sqlalchemy import ColumnElement, exists
from sqlmodel import col, select

from app.clock import format_month, get_now, get_today
from app.gateways.fipe import FipeNotListedError, FipeUnavailableError, MonthlyPrice
from app.models.bike import Bike
from app.models.fipe import FipeVehicle
from app.resources import Resources
from app.services.fipe_quota import JOB_QUOTA_SHARE, reserve_fipe_request
from app.services.fipe_quotes import store_quotes

MAX_CONSECUTIVE_FAILURES = 3

logger = structlog.get_logger()


async def refresh_owned_vehicles(resources: Resources) -> None:
    """Refresh each owned vehicle that lacks the latest month. The next run retries failures."""
    if not await _list_outdated_vehicles(resources, format_month(get_today())):
        return
    try:
        await reserve_fipe_request(resources, JOB_QUOTA_SHARE)
        latest_month = await resources.gateways.fipe.fetch_latest_month()
    except (FipeUnavailableError, FipeNotListedError) as error:
        logger.warning("fipe_refresh_postponed", reason=error.message)
        return

    failure_count = 0
    for vehicle in await _list_outdated_vehicles(resources, latest_month):
        is_refreshed = await _refresh_vehicle(resources, vehicle, latest_month, JOB_QUOTA_SHARE)
        failure_count = 0 if is_refreshed else failure_count + 1
        if failure_count == MAX_CONSECUTIVE_FAILURES:
            return


async def backfill_vehicle(resources: Resources, fipe_code: str, year: int) -> None:
    """Fetch the history of a newly owned vehicle without waiting for the job."""
    async with resources.database.open_reader() as session:
        vehicle = await session.get_one(FipeVehicle, (fipe_code, year))
    if vehicle.refreshed_month is None:
        await _refresh_vehicle(resources, vehicle, latest_month=None, quota_share=1)


async def _list_outdated_vehicles(resources: Resources, month: str) -> Sequence[FipeVehicle]:
    """Order by the last attempt, so that a vehicle that keeps failing does not block the rest."""
    refreshed_month = col(FipeVehicle.refreshed_month)
    is_owned: ColumnElement[bool] = exists().where(
        col(Bike.fipe_code) == FipeVehicle.fipe_code, col(Bike.year) == FipeVehicle.year
    )
    statement = (
        select(FipeVehicle)
        .where(is_owned, refreshed_month.is_(None) | (refreshed_month < month))
        .order_by(col(FipeVehicle.refresh_attempted_at).nulls_first())
    )
    async with resources.database.open_reader() as session:
        return (await session.exec(statement)).all()


async def _refresh_vehicle(
    resources: Resources, vehicle: FipeVehicle, latest_month: str | None, quota_share: float
) -> bool:
    """Store the quotes that the provider offers, and return whether it answered."""
    try:
        prices = await _fetch_prices(resources, vehicle, latest_month, quota_share)
    except FipeUnavailableError as error:
        logger.warning("fipe_refresh_failed", fipe_code=vehicle.fipe_code, reason=error.message)
        prices = None
    async with resources.database.open_transaction() as session:
        session.add(vehicle)
        vehicle.refresh_attempted_at = get_now()
        if prices is not None:
            await store_quotes(session, vehicle, prices)
            newest_month = max((price.month for price in prices), default=None)
            vehicle.refreshed_month = latest_month or newest_month
    return prices is not None


async def _fetch_prices(
    resources: Resources, vehicle: FipeVehicle, latest_month: str | None, quota_share: float
) -> list[MonthlyPrice]:
    """Return the history, plus the current price if the history is refused or lacks it."""
    client = resources.gateways.fipe
    vehicle_path = f"{vehicle.fipe_code}/years/{vehicle.year_id}"
    prices: list[MonthlyPrice] = []
    await reserve_fipe_request(resources, quota_share)
    with suppress(FipeNotListedError):
        prices = await client.fetch_history(vehicle_path)
    if not any(price.month >= (latest_month or "") for price in prices):
        await reserve_fipe_request(resources, quota_share)
        with suppress(FipeNotListedError):
            prices.append(await client.fetch_vehicle(vehicle_path))
    return prices
