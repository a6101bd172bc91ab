"""Invented reviews of the sample partners, and a working day at the one with a staff login."""

import random
from datetime import UTC, datetime, time, timedelta
from itertools import cycle
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.bike import Bike, BodyStyle, Colour
from app.models.booking import Booking, BookingStatus, CancelCause, Review, TimeBlock
from app.models.maintenance import MaintenanceEntry, MaintenanceType
from app.models.partner import Partner, PartnerStatus, Service
from app.models.user import User
from app.resources import Resources
from app.schemas.bike import BikeCreate
from app.services.bikes import create_bike
from app.services.booking_creation import generate_code
from app.services.opening_hours import get_local_date
from app.services.partner_access import get_staff_partner
from app.services.slots import GRID_ORIGIN, SLOT_STEP, generate_grid_slots, list_bookable_dates
from dev.seed.users import SAO_PAULO, get_user_id

CUSTOMERS = [
    ("Ana Demo", "Yamaha", "FZ25 Fazer", "FQX2C91", Colour.BLUE, BodyStyle.STREET),
    ("Bruno Demo", "Honda", "CG 160 Titan", "EZQ7H32", Colour.BLACK, BodyStyle.STREET),
    ("Carla Demo", "Honda", "Biz 125", "GHT5J08", Colour.WHITE, BodyStyle.SCOOTER),
    ("Diego Demo", "Honda", "XRE 300", "DKM9A44", Colour.RED, BodyStyle.TRAIL),
    ("Elisa Demo", "Yamaha", "NMAX 160", "BRS3E70", Colour.GREY, BodyStyle.SCOOTER),
    ("Fábio Demo", "Yamaha", "Crosser 150", "CVN6D19", Colour.GREEN, BodyStyle.TRAIL),
]
SAMPLE_REVIEWS = [
    (5, "Entregaram antes do horário e explicaram tudo o que foi feito."),
    (5, "Preço igual ao combinado, sem surpresa na saída."),
    (4, "Serviço bem feito. Atrasou uns 15 minutos."),
    (5, "Rodo o dia inteiro e não posso ficar parado. Resolveram rápido."),
    (5, ""),
    (4, "Bom atendimento, só é difícil estacionar na frente."),
    (5, "Cuidaram da moto como se fosse deles."),
    (3, "Ficou bom, mas esperei mais do que o previsto."),
    (5, "Avisaram pelo app a cada etapa. Volto com certeza."),
]
# The statuses that precede each status.
PREVIOUS_STATUSES = {
    BookingStatus.REQUESTED: [],
    BookingStatus.CONFIRMED: ["requested"],
    BookingStatus.CANCELED: ["requested"],
    BookingStatus.NO_SHOW: ["requested", "confirmed"],
    BookingStatus.IN_PROGRESS: ["requested", "confirmed"],
    BookingStatus.READY: ["requested", "confirmed", "in_progress"],
    BookingStatus.COMPLETED: ["requested", "confirmed", "in_progress", "ready"],
}


async def seed_data(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        bikes = await _create_customer_bikes(session)
        workshop = await get_staff_partner(session, await get_user_id(session, "oficina"))
        statement = select(Partner).where(Partner.status == PartnerStatus.APPROVED)
        for partner in (await session.exec(statement)).all():
            generator = random.Random(partner.name)
            review_count = 7 if partner is workshop else generator.randint(0, len(SAMPLE_REVIEWS))
            await _create_reviews(
                session, partner, bikes, generator.sample(SAMPLE_REVIEWS, review_count)
            )
        await _create_working_day(session, workshop, bikes)
        await _create_rider_bookings(session, workshop)


async def _create_customer_bikes(session: AsyncSession) -> list[Bike]:
    """Create riders who have no login, each with one bike."""
    bikes = []
    for index, (name, brand, model, plate, colour, body_style) in enumerate(CUSTOMERS):
        user = User(name=name, city_code=SAO_PAULO)
        session.add(user)
        await session.flush()
        request = BikeCreate(
            brand=brand,
            model=model,
            year=2019 + index,
            current_km=48_300 - 7_150 * index,
            plate=plate,
            colour=colour,
            body_style=body_style,
        )
        bikes.append(await session.get_one(Bike, (await create_bike(session, user.id, request)).id))
    return bikes


async def _create_reviews(
    session: AsyncSession, partner: Partner, bikes: list[Bike], reviews: list[tuple[int, str]]
) -> None:
    services = await _list_services(session, partner)
    samples = zip(reviews, cycle(bikes), cycle(services), strict=False)
    for index, ((stars, comment), bike, service) in enumerate(samples):
        start = _get_past_slot(partner, days_ago=2 + 6 * index)
        booking = await _add_booking(
            session, partner, service, bike, start, BookingStatus.COMPLETED
        )
        _add_review(session, partner, booking, stars, comment)


async def _create_working_day(session: AsyncSession, partner: Partner, bikes: list[Bike]) -> None:
    services = await _list_services(session, partner)
    current_slot = _get_current_slot()
    future_slots = [
        start
        for day in list_bookable_dates(partner, get_now())
        for start in generate_grid_slots(partner, services[0], day, get_now())
    ]
    schedule = [
        (current_slot - 8 * SLOT_STEP, BookingStatus.COMPLETED),
        (current_slot - 6 * SLOT_STEP, BookingStatus.NO_SHOW),
        (current_slot - 4 * SLOT_STEP, BookingStatus.READY),
        (future_slots[4], BookingStatus.REQUESTED),
        (future_slots[26], BookingStatus.CONFIRMED),
        (future_slots[50], BookingStatus.REQUESTED),
    ]
    for (start, status), bike, service in zip(schedule, bikes, cycle(services), strict=False):
        await _add_booking(session, partner, service, bike, start, status)
    block_start = future_slots[32]
    session.add(
        TimeBlock(
            partner_id=partner.id,
            starts_at=block_start,
            ends_at=block_start + SLOT_STEP,
            note="Recebimento de peças",
        )
    )


async def _create_rider_bookings(session: AsyncSession, partner: Partner) -> None:
    """Give the login piloto one booking in progress, one to rate and one declined."""
    rider_id = await get_user_id(session, "piloto")
    statement = select(Bike).where(Bike.owner_id == rider_id).order_by(col(Bike.created_at))
    main_bike, second_bike = (await session.exec(statement)).all()
    services = await _list_services(session, partner)
    # Longest first, so that the shortest service of each type remains.
    services_by_type = {
        maintenance_type: service
        for service in reversed(services)
        for maintenance_type in service.maintenance_types
    }
    oil_change = services_by_type[MaintenanceType.OIL]

    start = _get_current_slot()
    await _add_booking(session, partner, oil_change, main_bike, start, BookingStatus.IN_PROGRESS)
    start = _get_past_slot(partner, days_ago=12)
    await _add_booking(session, partner, services[-1], second_bike, start, BookingStatus.CANCELED)

    entry_statement = select(MaintenanceEntry).where(
        MaintenanceEntry.bike_id == main_bike.id, MaintenanceEntry.workshop_name == partner.name
    )
    for entry in (await session.exec(entry_statement)).all():
        start = _get_past_slot(partner, (get_local_date(partner, get_now()) - entry.date).days)
        service = services_by_type[entry.type]
        status = BookingStatus.COMPLETED
        booking = await _add_booking(session, partner, service, main_bike, start, status)
        booking.final_price_brl, booking.final_km = entry.cost_brl, entry.km
        entry.booking_id, entry.is_verified = booking.id, True
        if entry.type is MaintenanceType.REVISION:
            _add_review(session, partner, booking, 5, "Revisão caprichada, com as peças à vista.")


async def _add_booking(
    session: AsyncSession,
    partner: Partner,
    service: Service,
    bike: Bike,
    start: datetime,
    status: BookingStatus,
) -> Booking:
    end = start + timedelta(minutes=service.duration_min)
    requested_at = min(start, get_now()) - timedelta(hours=19, minutes=28)
    instants = {
        "requested": requested_at,
        "confirmed": requested_at + timedelta(minutes=8),
        "canceled": requested_at + timedelta(minutes=25),
        "in_progress": start + timedelta(minutes=4),
        "no_show": start + timedelta(minutes=25),
        "ready": end,
        "completed": end + timedelta(minutes=12),
    }
    booking = Booking(
        created_at=requested_at,
        rider_id=bike.owner_id,
        bike_id=bike.id,
        service_id=service.id,
        partner_id=partner.id,
        code=await generate_code(session, partner.id),
        service_name=service.name,
        price_brl=service.price_brl,
        duration_min=service.duration_min,
        maintenance_types=list(service.maintenance_types),
        slot_start=start,
        slot_end=end,
        date=get_local_date(partner, start),
        status=status,
        status_history=[
            {"status": name, "at": min(instants[name], get_now()).isoformat()}
            for name in [*PREVIOUS_STATUSES[status], status.value]
        ],
    )
    if status is BookingStatus.COMPLETED:
        booking.final_price_brl, booking.final_km = service.price_brl, bike.current_km
    if status is BookingStatus.CANCELED:
        booking.cancel_cause = CancelCause.PARTNER
        booking.cancel_reason = "Estamos sem a peça nesta semana."
    session.add(booking)
    await session.flush()
    return booking


def _add_review(
    session: AsyncSession, partner: Partner, booking: Booking, stars: int, comment: str
) -> None:
    session.add(
        Review(
            created_at=booking.slot_end + timedelta(hours=2),
            booking_id=booking.id,
            partner_id=partner.id,
            author_id=booking.rider_id,
            stars=stars,
            comment=comment,
        )
    )
    partner.rating_sum += stars
    partner.rating_count += 1


async def _list_services(session: AsyncSession, partner: Partner) -> list[Service]:
    statement = select(Service).where(Service.partner_id == partner.id)
    return list(await session.exec(statement.order_by(col(Service.duration_min), Service.name)))


def _get_current_slot() -> datetime:
    now = get_now()
    return now - (now - GRID_ORIGIN) % SLOT_STEP


def _get_past_slot(partner: Partner, days_ago: int) -> datetime:
    day = get_local_date(partner, get_now()) - timedelta(days=days_ago)
    return datetime.combine(day, time(10), ZoneInfo(partner.time_zone)).astimezone(UTC)
