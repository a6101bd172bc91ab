from typing import Annotated

from fastapi import APIRouter, Query

from app.auth import CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.common import Page
from app.schemas.fipe import (
    FIPE_CODE_PATTERN,
    ZERO_KM_YEAR,
    FipeHistory,
    FipeOption,
    FipeVehiclePublic,
    FipeYearOption,
)
from app.services import fipe_catalogue, fipe_quotes

router = APIRouter(prefix="/fipe", tags=["fipe"])

# These ids become segments of the provider's URL, so only digits are accepted.
BrandId = Annotated[str, Query(alias="brandId", pattern=r"^[0-9]{1,8}$")]
ModelId = Annotated[str, Query(alias="modelId", pattern=r"^[0-9]{1,8}$")]
YearId = Annotated[str, Query(alias="yearId", pattern=r"^[0-9]{4,5}-[0-9]{1,2}$")]


@router.get("/brands")
async def list_fipe_brands(_: DetachedUser, resources: AppResources) -> Page[FipeOption]:
    return Page[FipeOption](items=await fipe_catalogue.list_brands(resources))


@router.get("/models")
async def list_fipe_models(
    brand_id: BrandId, _: DetachedUser, resources: AppResources
) -> Page[FipeOption]:
    return Page[FipeOption](items=await fipe_catalogue.list_models(resources, brand_id))


@router.get("/years")
async def list_fipe_years(
    brand_id: BrandId, model_id: ModelId, _: DetachedUser, resources: AppResources
) -> Page[FipeYearOption]:
    years = await fipe_catalogue.list_years(resources, brand_id, model_id)
    return Page[FipeYearOption](items=years)


@router.get("/vehicle")
async def get_fipe_vehicle(
    brand_id: BrandId, model_id: ModelId, year_id: YearId, _: DetachedUser, resources: AppResources
) -> FipeVehiclePublic:
    return await fipe_catalogue.get_vehicle(resources, brand_id, model_id, year_id)


@router.get("/quotes")
async def get_fipe_history(
    fipe_code: Annotated[str, Query(alias="fipeCode", pattern=FIPE_CODE_PATTERN)],
    year: Annotated[int, Query(ge=0, le=ZERO_KM_YEAR)],
    _: CurrentUser,
    session: DatabaseSession,
) -> FipeHistory:
    return await fipe_quotes.get_history(session, fipe_code, year)
