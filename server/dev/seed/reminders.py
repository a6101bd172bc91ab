"""Document due dates and club rides of the sample riders."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from dateutil.relativedelta import SU, relativedelta
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import SAO_PAULO, get_today
from app.models.bike import Bike
from app.models.club import Club, ClubStatus
from app.models.due_date import DueDateKind
from app.models.trip import Trip
from app.resources import Resources
from app.schemas.reminder import DueDateSave
from app.schemas.ride import RideCreate
from app.services.due_dates import save_due_date
from app.services.ride_attendance import confirm_attendance
from app.services.rides import create_ride
from dev.seed.users import get_user_id


@dataclass(frozen=True)
class SampleRide:
    admin: str
    title: str
    # 1 is the next Sunday.
    sunday_number: int
    start_time: time
    meeting_point: str
    attendees: list[str]
    notes: str = ""
    destination: str | None = None


# (login, kind, days until due)
DUE_DATES = [
    ("piloto", DueDateKind.IPVA, 12),
    ("piloto", DueDateKind.LICENSING, 190),
    ("piloto", DueDateKind.CNH, 840),
    ("entregas", DueDateKind.INSURANCE, -4),
    ("entregas", DueDateKind.CNH, 25),
]
RIDES = [
    SampleRide(
        admin="piloto",
        title="Café em Campos do Jordão",
        sunday_number=1,
        start_time=time(7),
        meeting_point="Posto do km 29 da Rodovia Ayrton Senna",
        attendees=["marina", "otavio"],
        notes="Saída pontual, de tanque cheio. Leve agasalho: a serra amanhece fria.",
        destination="Campos do Jordão, SP",
    ),
    SampleRide(
        admin="piloto",
        title="Almoço na praia",
        sunday_number=3,
        start_time=time(8, 30),
        meeting_point="Praça Charles Miller, Pacaembu",
        attendees=["viagens"],
        destination="Santos, SP",
    ),
    SampleRide(
        admin="bianca",
        title="Encontro do mês",
        sunday_number=2,
        start_time=time(9),
        meeting_point="Portão 3 do Parque Ibirapuera",
        attendees=["entregas", "caio"],
    ),
]


async def seed_data(resources: Resources) -> None:
    async with resources.database.open_transaction() as session:
        for login, kind, days_until_due in DUE_DATES:
            await _create_due_date(session, login, kind, days_until_due)
        for sample in RIDES:
            await _create_ride(session, sample)


async def _create_due_date(
    session: AsyncSession, login: str, kind: DueDateKind, days_until_due: int
) -> None:
    user_id = await get_user_id(session, login)
    bike_ids = select(Bike.id).where(Bike.owner_id == user_id).order_by(col(Bike.created_at))
    request = DueDateSave(
        kind=kind,
        bike_id=None if kind is DueDateKind.CNH else (await session.exec(bike_ids)).first(),
        date=get_today() + timedelta(days=days_until_due),
    )
    await save_due_date(session, user_id, request)


async def _create_ride(session: AsyncSession, sample: SampleRide) -> None:
    admin_id = await get_user_id(session, sample.admin)
    club_ids = select(Club.id).where(Club.admin_id == admin_id, Club.status == ClubStatus.APPROVED)
    day = get_today() + relativedelta(days=1, weekday=SU(sample.sunday_number))
    request = RideCreate(
        title=sample.title,
        starts_at=datetime.combine(day, sample.start_time, SAO_PAULO),
        meeting_point=sample.meeting_point,
        notes=sample.notes,
        trip_id=await _find_trip_id(session, admin_id, sample.destination),
    )
    ride = await create_ride(session, admin_id, (await session.exec(club_ids)).one(), request)
    for login in sample.attendees:
        await confirm_attendance(session, await get_user_id(session, login), ride.id)


async def _find_trip_id(
    session: AsyncSession, user_id: UUID, destination: str | None
) -> UUID | None:
    trips = await session.exec(select(Trip).where(Trip.user_id == user_id))
    return next((trip.id for trip in trips if trip.dest["city_name"] == destination), None)
