"""A fake Parallelum API: common Brazilian models with invented codes and prices."""

import csv
import random
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import Any

import httpx
from dateutil.relativedelta import relativedelta

from app.clock import get_today
from app.gateways.fipe import MONTH_NAMES
from app.schemas.fipe import ZERO_KM_YEAR

HISTORY_MONTH_COUNT = 12
NEWEST_MODEL_YEAR = 2026
PRICE_EPOCH = date(2027, 1, 1)
YEARLY_VALUE_FACTOR = 0.935
FUEL_SUFFIXES = {"Gasolina": 1, "Flex": 5}


@dataclass(frozen=True)
class FakeModel:
    model_id: str
    fipe_code: str
    brand_id: str
    brand: str
    name: str
    years: list[int]
    fuel: str
    newest_price: int

    def get_year_id(self, year: int) -> str:
        return f"{year}-{FUEL_SUFFIXES[self.fuel]}"


def load_models() -> list[FakeModel]:
    with (Path(__file__).parent / "fipe_models.csv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))
    models = []
    for index, row in enumerate(rows):
        years = list(range(int(row["first_year"]), int(row["last_year"]) + 1))
        models.append(
            FakeModel(
                model_id=str(9000 + index),
                fipe_code=f"{899000 + index}-{index % 10}",
                brand_id=row["brand_id"],
                brand=row["brand"],
                name=row["model"],
                years=[*years, ZERO_KM_YEAR] if NEWEST_MODEL_YEAR in years else years,
                fuel=row["fuel"],
                newest_price=int(row["newest_price"]),
            )
        )
    return models


MODELS = load_models()


def handle_request(request: httpx.Request) -> httpx.Response:
    try:
        return httpx.Response(200, json=build_body(request.url.path.strip("/").split("/")))
    except LookupError:
        return httpx.Response(404, json={"error": "not found"})


def build_body(segments: list[str]) -> Any:
    by_id = {(model.brand_id, model.model_id): model for model in MODELS}
    by_code = {model.fipe_code: model for model in MODELS}
    match segments:
        case ["references"]:
            return [{"code": "340", "month": format_month_name(get_today())}]
        case ["motorcycles", "brands"]:
            brands = {model.brand_id: model.brand for model in MODELS}
            return [{"code": code, "name": name} for code, name in brands.items()]
        case ["motorcycles", "brands", brand_id, "models"]:
            models = [model for model in MODELS if model.brand_id == brand_id]
            return [{"code": model.model_id, "name": model.name} for model in models]
        case ["motorcycles", "brands", brand_id, "models", model_id, "years"]:
            model = by_id[brand_id, model_id]
            return [
                {"code": model.get_year_id(year), "name": f"{year} {model.fuel}"}
                for year in model.years
            ]
        case ["motorcycles", "brands", brand_id, "models", model_id, "years", year_id]:
            return build_detail(by_id[brand_id, model_id], year_id)
        case ["motorcycles", fipe_code, "years", year_id]:
            return build_detail(by_code[fipe_code], year_id)
        case ["motorcycles", fipe_code, "years", year_id, "history"]:
            return {"priceHistory": build_history(by_code[fipe_code], year_id)}
    raise LookupError(segments)


def build_detail(model: FakeModel, year_id: str) -> dict[str, Any]:
    year = find_year(model, year_id)
    return {
        "brand": model.brand,
        "model": model.name,
        "modelYear": year,
        "fuel": model.fuel,
        "codeFipe": model.fipe_code,
        "price": format_price(model, year, get_today()),
        "referenceMonth": format_month_name(get_today()),
    }


def build_history(model: FakeModel, year_id: str) -> list[dict[str, str]]:
    year = find_year(model, year_id)
    months = [get_today() - relativedelta(months=age) for age in range(HISTORY_MONTH_COUNT)]
    return [
        {"month": format_month_name(month), "price": format_price(model, year, month)}
        for month in months
    ]


def find_year(model: FakeModel, year_id: str) -> int:
    return {model.get_year_id(year): year for year in model.years}[year_id]


def format_price(model: FakeModel, year: int, month: date) -> str:
    """Return a price that is stable for each month. One model in five gains value."""
    newest_year = max(year for year in model.years if year != ZERO_KM_YEAR)
    age_in_years = -1 if year == ZERO_KM_YEAR else newest_year - year
    month_count = (month.year - PRICE_EPOCH.year) * 12 + month.month - PRICE_EPOCH.month
    monthly_factor = 1.002 if int(model.model_id) % 5 == 4 else 0.9945
    noise = random.Random(f"{model.fipe_code} {year} {month_count}").uniform(0.9965, 1.0035)
    price = model.newest_price * YEARLY_VALUE_FACTOR**age_in_years * monthly_factor**month_count
    return f"R$ {round(price * noise):_},00".replace("_", ".")


def format_month_name(day: date) -> str:
    return f"{MONTH_NAMES[day.month - 1]} de {day.year}"
