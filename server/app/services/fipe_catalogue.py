"""The brand, model and year pickers, served from a cache of the provider's catalogue."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from app.clock import get_now
from app.gateways.fipe import CatalogueItem, FipeUnavailableError
from app.models.fipe import FipeCatalogueList, FipeVehicle
from app.resources import Resources
from app.schemas.fipe import FipeOption, FipeVehiclePublic, FipeYearOption
from app.services.fipe_quota import reserve_fipe_request
from app.services.fipe_quotes import get_latest_quotes, store_quotes

CATALOGUE_LIFETIME = timedelta(days=30)
MAX_ACRONYM_LENGTH = 3


async def list_brands(resources: Resources) -> list[FipeOption]:
    items = await _get_catalogue_list(resources, "brands")
    options = [FipeOption(id=item.code, name=format_brand(item.name)) for item in items]
    return sorted(options, key=lambda option: option.name.casefold())


async def list_models(resources: Resources, brand_id: str) -> list[FipeOption]:
    items = await _get_catalogue_list(resources, f"brands/{brand_id}/models")
    options = [FipeOption(id=item.code, name=item.name.strip()) for item in items]
    return sorted(options, key=lambda option: option.name.casefold())


async def list_years(resources: Resources, brand_id: str, model_id: str) -> list[FipeYearOption]:
    items = await _get_catalogue_list(resources, f"brands/{brand_id}/models/{model_id}/years")
    options = [
        FipeYearOption(id=item.code, year=int(year), fuel=item.name.partition(" ")[2])
        for item in items
        if (year := item.code.partition("-")[0]).isdecimal()
    ]
    return sorted(options, key=lambda option: option.year, reverse=True)


async def get_vehicle(
    resources: Resources, brand_id: str, model_id: str, year_id: str
) -> FipeVehiclePublic:
    """Return the FIPE code and latest stored quote of a picker selection."""
    path = f"brands/{brand_id}/models/{model_id}/years/{year_id}"
    async with resources.database.open_reader() as session:
        statement = select(FipeVehicle).where(FipeVehicle.catalogue_path == path)
        vehicle = (await session.exec(statement)).first()
    if vehicle is None:
        vehicle = await _fetch_vehicle(resources, path, year_id)
    vehicle_key = (vehicle.fipe_code, vehicle.year)
    async with resources.database.open_reader() as session:
        quotes = await get_latest_quotes(session, [vehicle_key])
    return FipeVehiclePublic(**vehicle.model_dump(), quote=quotes[vehicle_key])


def format_brand(name: str) -> str:
    """Convert "HONDA" to "Honda", and keep acronyms such as "BMW" and "MV"."""
    return " ".join(
        word.title() if word.isupper() and len(word) > MAX_ACRONYM_LENGTH else word
        for word in name.split()
    )


async def _fetch_vehicle(resources: Resources, path: str, year_id: str) -> FipeVehicle:
    await reserve_fipe_request(resources)
    detail = await resources.gateways.fipe.fetch_vehicle(path)
    vehicle = FipeVehicle(
        fipe_code=detail.fipe_code,
        year=detail.year,
        year_id=year_id,
        catalogue_path=path,
        brand=format_brand(detail.brand),
        model=detail.model.strip(),
    )
    async with resources.database.open_transaction() as session:
        await session.exec(
            insert(FipeVehicle).values(vehicle.model_dump()).on_conflict_do_nothing()
        )
        await store_quotes(session, vehicle, [detail])
    return vehicle


async def _get_catalogue_list(resources: Resources, path: str) -> list[CatalogueItem]:
    """Return the cached list; an expired list still serves while the provider is unavailable."""
    async with resources.database.open_reader() as session:
        cached = await session.get(FipeCatalogueList, path)
    if cached is None or cached.fetched_at < get_now() - CATALOGUE_LIFETIME:
        try:
            return await _fetch_catalogue_list(resources, path)
        except FipeUnavailableError:
            if cached is None:
                raise
    return [CatalogueItem.model_validate(item) for item in cached.items]


async def _fetch_catalogue_list(resources: Resources, path: str) -> list[CatalogueItem]:
    await reserve_fipe_request(resources)
    items = await resources.gateways.fipe.fetch_catalogue(path)
    values = {"items": [item.model_dump() for item in items], "fetched_at": get_now()}
    statement = (
        insert(FipeCatalogueList)
        .values(path=path, **values)
        .on_conflict_do_update(index_elements=["path"], set_=values)
    )
    async with resources.database.open_transaction() as session:
        await session.exec(statement)
    return items
