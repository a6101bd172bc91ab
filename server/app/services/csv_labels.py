"""The column names and enumerated values of the CSV exports."""

from dataclasses import dataclass
from typing import Literal

CsvLanguage = Literal["pt-BR", "en"]


@dataclass(frozen=True)
class CsvLabels:
    maintenance_header: list[str]
    fuel_header: list[str]
    maintenance_types: dict[str, str]
    fuel_types: dict[str, str]
    booleans: dict[bool, str]


CSV_LABELS: dict[CsvLanguage, CsvLabels] = {
    "pt-BR": CsvLabels(
        maintenance_header=[
            "Data", "Km", "Serviços", "Custo (R$)", "Oficina", "Verificada", "Observações",
        ],
        fuel_header=[
            "Data", "Km", "Litros", "Total (R$)", "Combustível", "Tanque cheio",
            "Anterior não registrado", "km/L",
        ],
        maintenance_types={
            "oil": "Óleo", "tyres": "Pneus", "brakes": "Freios", "chain": "Corrente",
            "revision": "Revisão", "other": "Outro",
        },
        fuel_types={"gasoline": "Gasolina", "ethanol": "Etanol"},
        booleans={True: "Sim", False: "Não"},
    ),
    "en": CsvLabels(
        maintenance_header=["Date", "Km", "Services", "Cost (R$)", "Workshop", "Verified", "Notes"],
        fuel_header=[
            "Date", "Km", "Litres", "Total (R$)", "Fuel", "Full tank", "Previous fill missed",
            "km/L",
        ],
        maintenance_types={
            "oil": "Oil", "tyres": "Tyres", "brakes": "Brakes", "chain": "Chain",
            "revision": "Revision", "other": "Other",
        },
        fuel_types={"gasoline": "Gasoline", "ethanol": "Ethanol"},
        booleans={True: "Yes", False: "No"},
    ),
}  # fmt: skip
