"""Client of the Parallelum FIPE API, version 2."""

import asyncio
import re
from decimal import Decimal
from typing import Annotated, Any, TypeVar

import httpx
from pydantic import BaseModel, BeforeValidator, Field, TypeAdapter

from app.errors import DomainError
from app.settings import Settings

Body = TypeVar("Body")

TIMEOUT_SECONDS = 10
MONTH_NAMES = [
    "janeiro",
    "fevereiro",
    "março",
    "abril",
    "maio",
    "junho",
    "julho",
    "agosto",
    "setembro",
    "outubro",
    "novembro",
    "dezembro",
]


class FipeUnavailableError(DomainError):
    code = "fipe_unavailable"
    status_code = 503


class FipeNotListedError(DomainError):
    """The provider has no such record, or does not offer it to this subscription tier."""

    code = "fipe_not_listed"
    status_code = 404


def parse_month(text: Any) -> str:
    """Convert "abril de 2024" or "abril/2024" to "2024-04"."""
    match = re.fullmatch(r"(\w+)(?: de |/)(\d{4})", str(text).strip().lower())
    if match is None:
        raise ValueError(f"month={text!r} is not a Portuguese month and year")
    return f"{match[2]}-{MONTH_NAMES.index(match[1]) + 1:02}"


def parse_price(text: Any) -> Decimal:
    """Convert "R$ 15.079,00" to Decimal("15079.00")."""
    match = re.fullmatch(r"R\$\s*(\d[\d.]*),(\d{2})", str(text).strip())
    if match is None:
        raise ValueError(f"price={text!r} is not an amount in BRL")
    return Decimal(f"{match[1].replace('.', '')}.{match[2]}")


Month = Annotated[str, BeforeValidator(parse_month)]
Price = Annotated[Decimal, Field(gt=0, max_digits=12), BeforeValidator(parse_price)]


class CatalogueItem(BaseModel):
    code: str
    name: str


class Reference(BaseModel):
    month: Month


class MonthlyPrice(BaseModel):
    month: Month
    price: Price


class VehicleDetail(MonthlyPrice):
    fipe_code: str = Field(alias="codeFipe", pattern=r"^\d{6}-\d$")
    brand: str
    model: str
    year: int = Field(alias="modelYear")
    month: Month = Field(alias="referenceMonth")


class PriceHistory(BaseModel):
    prices: list[MonthlyPrice] = Field(alias="priceHistory", default=[])


class FipeClient:
    """Each method makes exactly one request, which the caller counts against the daily quota."""

    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._base_url = settings.fipe_url.rstrip("/")
        token = settings.fipe_token
        self._headers = {"X-Subscription-Token": token.get_secret_value()} if token else {}

    async def fetch_latest_month(self) -> str:
        references = await self._fetch("/references", list[Reference])
        if not references:
            raise FipeUnavailableError("FIPE returned an empty list for path=/references.")
        return max(reference.month for reference in references)

    async def fetch_catalogue(self, catalogue_path: str) -> list[CatalogueItem]:
        return await self._fetch(f"/motorcycles/{catalogue_path}", list[CatalogueItem])

    async def fetch_vehicle(self, vehicle_path: str) -> VehicleDetail:
        return await self._fetch(f"/motorcycles/{vehicle_path}", VehicleDetail)

    async def fetch_history(self, vehicle_path: str) -> list[MonthlyPrice]:
        return (await self._fetch(f"/motorcycles/{vehicle_path}/history", PriceHistory)).prices

    async def _fetch(self, path: str, body_type: type[Body]) -> Body:
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self._http_client.get(self._base_url + path, headers=self._headers)
            if response.status_code in (402, 404):
                raise FipeNotListedError(f"FIPE returned {response.status_code} for path={path}.")
            body = response.raise_for_status().json()
            if isinstance(body, dict) and "error" in body:
                raise FipeUnavailableError(f"FIPE returned an error body for path={path}.")
            return TypeAdapter(body_type).validate_python(body)
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            raise FipeUnavailableError(
                f"The FIPE request for path={path} failed with {type(error).__name__}."
            ) from error
