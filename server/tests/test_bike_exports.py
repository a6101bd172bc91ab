import csv
import io

import pytest

from app.models.maintenance import MaintenanceType
from app.services.csv_labels import CSV_LABELS
from app.services.resale_report import redact_contacts
from tests.fuel_support import create_interval
from tests.support import TODAY, create_entry, get_json


async def fetch_report(rider, bike):
    return get_json(await rider.get(f"/bikes/{bike['id']}/resale-report"))


async def fetch_rows(rider, bike, name, **params):
    response = await rider.get(f"/bikes/{bike['id']}/{name}.csv", params=params)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text), delimiter=";"))


async def test_report_lists_the_entries_newest_first(rider, bike):
    await create_entry(rider, bike, costBRL="10.50")
    await create_entry(rider, bike, date="2026-01-10", km=9_000)
    report = await fetch_report(rider, bike)
    assert [entry["km"] for entry in report["entries"]] == [12_000, 9_000]
    assert report["maintenanceCostBRL"] == "10.50"


async def test_odometer_history_has_the_highest_km_of_each_month(rider, bike):
    await create_interval(rider, bike)
    assert (await fetch_report(rider, bike))["odometer"] == [
        {"date": "2026-05-08", "km": 10_150},
        {"date": TODAY, "km": 12_000},
    ]


async def test_report_redacts_contacts_in_free_text(rider, bike):
    await create_entry(rider, bike, workshopName="Zé 3333-4444", notes="Ver com ze@example.com")
    [entry] = (await fetch_report(rider, bike))["entries"]
    assert (entry["workshopName"], entry["notes"]) == ("Zé […]", "Ver com […]")


@pytest.mark.parametrize(
    "phone", ["(11) 98765-4321", "+55 11 98765-4321", "11987654321", "9 8765 4321", "31 3333-4444"]
)
def test_phone_number_is_redacted(phone):
    assert redact_contacts(f"Ligar {phone}.") == "Ligar […]."


@pytest.mark.parametrize("text", ["10W-30 aos 12.000 km", "Kit 2023-2024", "Peça 15410-KYJ-901"])
def test_technical_text_is_not_redacted(text):
    assert redact_contacts(text) == text


@pytest.mark.parametrize(
    "location",
    ["Rua 25 de Março, 120", "av. Brasil, nº 9", "CEP 01310-100", "https://maps.test/?q=-23,-46"],
)
def test_location_is_redacted(location):
    assert redact_contacts(f"Fica em {location} hoje") == "Fica em […] hoje"


@pytest.mark.parametrize("text", ["Pneu de rua novo, 110/70", "Na rua de terra, 300 km"])
def test_street_without_a_house_number_is_not_redacted(text):
    assert redact_contacts(text) == text


async def test_maintenance_csv_uses_the_brazilian_dialect(rider, bike):
    await create_entry(rider, bike, additionalTypes=["revision"], costBRL="1234.50")
    response = await rider.get(f"/bikes/{bike['id']}/maintenance.csv")
    assert response.content.decode() == (
        "\ufeffData;Km;Serviços;Custo (R$);Oficina;Verificada;Observações\r\n"
        "15/06/2026;12000;Óleo, Revisão;1234,50;;Não;\r\n"
    )


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_formula_stays_text(rider, bike, text):
    await create_entry(rider, bike, notes=text, workshopName=text)
    _, row = await fetch_rows(rider, bike, "maintenance")
    assert (row[4], row[6]) == (f"'{text}", f"'{text}")


@pytest.mark.parametrize("notes", ["<b>x</b>", 'a;=1+1;"b"', "a\n=1+1"])
async def test_notes_stay_in_one_cell(rider, bike, notes):
    await create_entry(rider, bike, notes=notes)
    _, row = await fetch_rows(rider, bike, "maintenance")
    assert row[6:] == [notes]


async def test_fuel_csv_ends_with_the_newest_fill(rider, bike):
    await create_interval(rider, bike)
    *_, row = await fetch_rows(rider, bike, "fills")
    assert row == ["02/06/2026", "10420", "7,000", "49,00", "Gasolina", "Sim", "Não", "35,0"]


async def test_csv_header_follows_the_language(rider, bike):
    [header] = await fetch_rows(rider, bike, "fills", language="en")
    assert header[:3] == ["Date", "Km", "Litres"]


@pytest.mark.parametrize("language", CSV_LABELS)
def test_every_maintenance_type_has_a_label(language):
    assert set(CSV_LABELS[language].maintenance_types) == set(MaintenanceType)


@pytest.mark.parametrize("path", ["resale-report", "maintenance.csv", "fills.csv"])
async def test_export_of_another_user_is_not_found(other_rider, bike, path):
    assert (await other_rider.get(f"/bikes/{bike['id']}/{path}")).status_code == 404
