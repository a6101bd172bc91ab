from decimal import Decimal

import pytest
from sqlalchemy import event

from app.clock import get_now
from app.models.fipe import FipeQuote, FipeVehicle
from tests.fuel_support import create_fill, create_interval
from tests.support import create_bike, create_entry, get_json

FIPE_CODE = "811147-2"
FALLING_VALUES = [20_000, 19_800, 19_602]


async def fetch_costs(rider, bike):
    return get_json(await rider.get(f"/bikes/{bike['id']}/costs"))


async def create_quoted_bike(resources, rider, values):
    key = {"fipe_code": FIPE_CODE, "year": 2021}
    async with resources.database.open_transaction() as session:
        session.add(
            FipeVehicle(**key, year_id="2021-1", catalogue_path="", brand="Honda", model="CG 160")
        )
        await session.flush()
        session.add_all(
            FipeQuote(
                **key,
                reference_month=f"2026-0{month}",
                value_brl=Decimal(value),
                fetched_at=get_now(),
            )
            for month, value in enumerate(values, start=4)
        )
    return await create_bike(rider, fipeCode=FIPE_CODE)


async def test_new_bike_names_the_missing_data(rider, bike):
    costs = await fetch_costs(rider, bike)
    assert (costs["kmPerLitre"], costs["perKmBRL"]) == (None, None)
    assert [costs[name] for name in ("fuel", "maintenance", "depreciation")] == [
        {"perKmBRL": None, "missing": "full_tanks"},
        {"perKmBRL": None, "missing": "maintenance_cost"},
        {"perKmBRL": None, "missing": "fipe_code"},
    ]


async def test_average_consumption_is_weighted_by_litres(rider, bike):
    await create_interval(rider, bike)
    await create_fill(rider, bike, km=10_480, litres="3")
    assert (await fetch_costs(rider, bike))["kmPerLitre"] == 32.0


async def test_missed_fill_does_not_lower_the_fuel_cost(rider, bike):
    await create_interval(rider, bike)
    await create_fill(rider, bike, km=11_200, followsMissedFill=True)
    assert (await fetch_costs(rider, bike))["fuel"]["perKmBRL"] == "0.20"


async def test_spending_is_summed_per_month(rider, bike):
    await create_interval(rider, bike)
    await create_entry(rider, bike, costBRL="89.90")
    await create_entry(rider, bike)
    assert (await fetch_costs(rider, bike))["months"][-3:] == [
        {"month": "2026-04", "fuelBRL": "0.00", "maintenanceBRL": "0.00", "totalBRL": "0.00"},
        {"month": "2026-05", "fuelBRL": "95.00", "maintenanceBRL": "0.00", "totalBRL": "95.00"},
        {"month": "2026-06", "fuelBRL": "49.00", "maintenanceBRL": "89.90", "totalBRL": "138.90"},
    ]


async def test_period_starts_eleven_months_before_the_current_one(rider, bike):
    await create_entry(rider, bike, date="2025-06-30", km=1_000, costBRL="500")
    await create_entry(rider, bike, date="2025-07-01", km=2_000, costBRL="100")
    costs = await fetch_costs(rider, bike)
    assert (costs["spendingBRL"], costs["distanceKm"]) == ("100.00", 10_000)


@pytest.mark.parametrize(
    ("date", "km", "expected"),
    [
        ("2026-05-16", 11_700, {"perKmBRL": "0.30", "missing": None}),
        ("2026-05-17", 11_700, {"perKmBRL": None, "missing": "distance"}),
        ("2026-05-16", 11_701, {"perKmBRL": None, "missing": "distance"}),
    ],
)
async def test_maintenance_needs_300_km_over_30_days(rider, bike, date, km, expected):
    await create_entry(rider, bike, date=date, km=km, costBRL="90")
    assert (await fetch_costs(rider, bike))["maintenance"] == expected


async def test_cost_per_km_is_the_sum_of_its_components(resources, rider):
    bike = await create_quoted_bike(resources, rider, FALLING_VALUES)
    await create_interval(rider, bike)
    await create_entry(rider, bike, costBRL="100")
    costs = await fetch_costs(rider, bike)
    # Depreciation is R$ 2,227.08 a year, over 45 days and 2,000 km.
    components = [costs[name]["perKmBRL"] for name in ("fuel", "maintenance", "depreciation")]
    assert (components, costs["perKmBRL"]) == (["0.20", "0.05", "0.14"], "0.39")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ([20_000, 20_200, 20_400], {"perKmBRL": "0.00", "missing": None}),
        ([20_000, 19_800], {"perKmBRL": None, "missing": "fipe_history"}),
    ],
    ids=["appreciation", "two quotes"],
)
async def test_depreciation_needs_a_falling_projection(resources, rider, values, expected):
    bike = await create_quoted_bike(resources, rider, values)
    await create_interval(rider, bike)
    assert (await fetch_costs(rider, bike))["depreciation"] == expected


async def test_costs_run_at_most_five_statements(resources, rider):
    bike = await create_quoted_bike(resources, rider, FALLING_VALUES)
    statements = []
    engine = resources.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))
    await fetch_costs(rider, bike)
    assert 0 < len(statements) <= 5


async def test_costs_of_another_user_are_not_found(other_rider, bike):
    assert (await other_rider.get(f"/bikes/{bike['id']}/costs")).status_code == 404
