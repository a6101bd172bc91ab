"""Riders with their bikes and maintenance histories."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from app.clock import get_today
from app.models.bike import BodyStyle, Colour
from app.models.maintenance import MaintenanceType
from app.resources import Resources
from app.schemas.bike import BikeCreate
from app.schemas.maintenance import MaintenanceCreate
from app.schemas.reading import ReadingCreate
from app.services import bikes, fipe_catalogue, maintenance, readings
from app.services.fipe_refresh import backfill_vehicle
from app.services.media import store_upload
from dev.fakes.fipe import MODELS
from dev.seed.invoices import draw_invoice
from dev.seed.users import BELO_HORIZONTE, PORTO_ALEGRE, SAO_PAULO, create_user, get_user_id


@dataclass(frozen=True)
class SampleEntry:
    days_ago: int
    km: int
    types: str
    cost: str
    workshop_name: str | None = None
    notes: str = ""


@dataclass(frozen=True)
class SampleBike:
    login: str
    model: str
    year: int
    plate: str
    colour: Colour
    body_style: BodyStyle
    current_km: int
    purchase_km: int
    purchase_price: int
    entries: list[SampleEntry]


PURCHASE_DAYS_AGO = 540
RIDERS = [
    ("piloto", "Piloto Demo", SAO_PAULO),
    ("entregas", "Entregas Demo", BELO_HORIZONTE),
    ("viagens", "Viagens Demo", PORTO_ALEGRE),
    ("vazio", "Garagem Vazia", SAO_PAULO),
]
BIKES = [
    SampleBike("piloto", "CB 300F Twister Flex", 2023, "RTA4F27", Colour.RED, BodyStyle.STREET,
               18_420, 6_100, 24_900, [
        SampleEntry(410, 9_000, "oil", "84.90"),
        SampleEntry(265, 12_000, "revision oil", "489.00", "Ponto Morto Motos", "Dos 12 mil km."),
        SampleEntry(190, 13_500, "tyres", "1180.00", "Borracharia Dois Aros", "Os dois pneus."),
        SampleEntry(128, 14_620, "brakes", "215.00", "Ponto Morto Motos", "Pastilhas dianteiras."),
        SampleEntry(101, 15_000, "oil", "89.90", notes="10W-30 semissintético e filtro."),
        SampleEntry(24, 17_600, "chain", "35.00", notes="Limpeza, lubrificação e ajuste."),
    ]),
    SampleBike("piloto", "PCX 160", 2024, "GKD8B15", Colour.WHITE, BodyStyle.SCOOTER,
               7_350, 0, 20_300, [
        SampleEntry(300, 3_100, "oil", "72.00"),
        SampleEntry(70, 6_050, "revision oil brakes tyres", "960.00", "Oficina Quinta Marcha"),
    ]),
    SampleBike("entregas", "CG 160 FAN Flex", 2021, "EZP7H31", Colour.BLACK, BodyStyle.STREET,
               86_900, 41_000, 14_500, [
        SampleEntry(400, 53_000, "revision", "380.00", "Moto Center Savassi"),
        SampleEntry(150, 74_300, "tyres brakes", "720.00", "Moto Center Savassi"),
        SampleEntry(55, 82_200, "oil", "48.00"),
        SampleEntry(14, 85_700, "chain", "189.90", notes="Kit relação com retentor."),
    ]),
    SampleBike("viagens", "XTZ 250 LANDER Flex", 2022, "FQW2C90", Colour.BLUE, BodyStyle.TRAIL,
               31_280, 15_400, 25_800, [
        SampleEntry(160, 26_000, "tyres brakes", "1340.00", "Garagem do Sul"),
        SampleEntry(35, 30_000, "revision oil", "640.00", "Garagem do Sul"),
        SampleEntry(6, 31_100, "chain", "0.00"),
    ]),
]  # fmt: skip


async def seed_data(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        for login, name, city_code in RIDERS:
            await create_user(session, login, name, city_code)
    for sample in BIKES:
        async with resources.database.open_reader() as session:
            owner_id = await get_user_id(session, sample.login)
        bike_id = await _create_bike(resources, owner_id, sample)
        for entry in sample.entries:
            await _create_entry(resources, owner_id, bike_id, entry)


async def _create_bike(resources: Resources, owner_id: UUID, sample: SampleBike) -> UUID:
    model = next(model for model in MODELS if model.name == sample.model)
    vehicle = await fipe_catalogue.get_vehicle(
        resources, model.brand_id, model.model_id, model.get_year_id(sample.year)
    )
    purchase_date = _get_date_before(PURCHASE_DAYS_AGO)
    request = BikeCreate(
        **vehicle.model_dump(exclude={"quote"}),
        plate=sample.plate,
        colour=sample.colour,
        body_style=sample.body_style,
        current_km=sample.current_km,
        purchase_price=Decimal(sample.purchase_price),
        purchase_date=purchase_date,
    )
    async with resources.database.open_transaction() as session:
        bike = await bikes.create_bike(session, owner_id, request)
        first_reading = ReadingCreate(date=purchase_date, km=sample.purchase_km)
        await readings.create_reading(session, owner_id, bike.id, first_reading)
    await backfill_vehicle(resources, vehicle.fipe_code, vehicle.year)
    return bike.id


async def _create_entry(
    resources: Resources, owner_id: UUID, bike_id: UUID, sample: SampleEntry
) -> None:
    attachment_ids = []
    if sample.workshop_name:
        lines = [sample.workshop_name, sample.notes or "Serviços", f"{sample.km} km"]
        for name, file_format in (("nota-fiscal.pdf", "PDF"), ("recibo.jpg", "JPEG")):
            invoice = draw_invoice(lines, file_format)
            attachment_ids.append((await store_upload(resources, owner_id, invoice, name)).id)
    main_type, *additional_types = map(MaintenanceType, sample.types.split())
    request = MaintenanceCreate(
        type=main_type,
        additional_types=additional_types,
        date=_get_date_before(sample.days_ago),
        km=sample.km,
        cost_brl=Decimal(sample.cost),
        workshop_name=sample.workshop_name,
        notes=sample.notes,
        attachment_ids=attachment_ids,
    )
    async with resources.database.open_transaction() as session:
        await maintenance.create_entry(session, owner_id, bike_id, request)


def _get_date_before(day_count: int) -> date:
    return get_today() - timedelta(days=day_count)
