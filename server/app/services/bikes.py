from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_today
from app.errors import DomainError, IdConflictError
from app.media_storage import MediaStorage
from app.models.bike import Bike, OdometerReading
from app.models.booking import OPEN_STATUSES, Booking
from app.models.fipe import FipeVehicle
from app.models.maintenance import MaintenanceEntry
from app.models.media import Media, MediaRole
from app.models.user import User
from app.schemas.bike import BikeCreate, BikePublic, BikeUpdate
from app.services.achievements import Activity, record_activity
from app.services.bike_access import get_own_bike
from app.services.fipe_quotes import get_latest_quotes
from app.services.health_score import compute_health
from app.services.media import attach_media, delete_media, list_media_by_parent, replace_media
from app.services.odometer import recompute_bike

MAX_BIKES_PER_OWNER = 30


class PlateTakenError(DomainError):
    code = "plate_taken"
    status_code = 409


class BikeLimitError(DomainError):
    code = "bike_limit"
    status_code = 409


class BikeHasOpenBookingError(DomainError):
    code = "bike_has_open_booking"
    status_code = 409


class FipeVehicleUnknownError(DomainError):
    code = "fipe_vehicle_unknown"
    status_code = 422


async def list_bikes(session: AsyncSession, owner_id: UUID) -> list[BikePublic]:
    statement = select(Bike).where(Bike.owner_id == owner_id).order_by(col(Bike.created_at))
    return await _build_public_bikes(session, (await session.exec(statement)).all())


async def get_bike(session: AsyncSession, owner_id: UUID, bike_id: UUID) -> BikePublic:
    return await _build_public_bike(session, await get_own_bike(session, owner_id, bike_id))


async def create_bike(session: AsyncSession, owner_id: UUID, request: BikeCreate) -> BikePublic:
    await _lock_garage(session, owner_id)
    retried_bike = await session.get(Bike, request.id) if request.id else None
    if retried_bike is not None:
        if retried_bike.owner_id != owner_id:
            raise IdConflictError(f"id={request.id} belongs to another bike.")
        return await _build_public_bike(session, retried_bike)

    bike_count = (await session.exec(select(func.count()).where(Bike.owner_id == owner_id))).one()
    if bike_count >= MAX_BIKES_PER_OWNER:
        raise BikeLimitError(
            f"A garage holds at most {MAX_BIKES_PER_OWNER} bikes.", limit=MAX_BIKES_PER_OWNER
        )
    bike = Bike(
        **request.model_dump(exclude={"id", "photo_ids"}),
        id=request.id or uuid4(),
        owner_id=owner_id,
        current_km_date=get_today(),
    )
    await _validate_and_save_bike(session, bike)
    session.add(OdometerReading(bike_id=bike.id, date=bike.current_km_date, km=bike.current_km))
    await recompute_bike(session, bike)
    await attach_media(session, owner_id, MediaRole.BIKE_PHOTO, bike.id, request.photo_ids)
    await record_activity(session, owner_id, Activity.BIKE_ADDED)
    return await _build_public_bike(session, bike)


async def update_bike(
    session: AsyncSession, storage: MediaStorage, owner_id: UUID, bike_id: UUID, request: BikeUpdate
) -> BikePublic:
    await _lock_garage(session, owner_id)
    bike = await get_own_bike(session, owner_id, bike_id, for_update=True)
    bike.sqlmodel_update(request.get_changes(exclude={"photo_ids"}))
    await _validate_and_save_bike(session, bike)
    if "photo_ids" in request.model_fields_set:
        role = MediaRole.BIKE_PHOTO
        await replace_media(session, storage, owner_id, role, bike.id, request.photo_ids)
    return await _build_public_bike(session, bike)


async def delete_bike(
    session: AsyncSession, storage: MediaStorage, owner_id: UUID, bike_id: UUID
) -> None:
    bike = await get_own_bike(session, owner_id, bike_id, for_update=True)
    open_booking_statement = select(Booking.id).where(
        Booking.bike_id == bike.id, col(Booking.status).in_(OPEN_STATUSES)
    )
    if booking_id := (await session.exec(open_booking_statement)).first():
        raise BikeHasOpenBookingError(f"The bike has an open booking with id={booking_id}.")
    entry_ids = select(MaintenanceEntry.id).where(MaintenanceEntry.bike_id == bike.id)
    is_bike_file = (col(Media.parent_id) == bike.id) | col(Media.parent_id).in_(entry_ids)
    await delete_media(session, storage, (col(Media.owner_id) == owner_id) & is_bike_file)
    await session.delete(bike)


def convert_to_mercosul(plate: str) -> str:
    """Replace a digit 0 to 9 in the fifth position with the letter A to J."""
    if not plate[4].isdigit():
        return plate
    return plate[:4] + "ABCDEFGHIJ"[int(plate[4])] + plate[5:]


async def _lock_garage(session: AsyncSession, owner_id: UUID) -> None:
    """Serialize the checks that span all bikes of owner_id."""
    await session.exec(select(User.id).where(User.id == owner_id).with_for_update(key_share=True))


async def _validate_and_save_bike(session: AsyncSession, bike: Bike) -> None:
    bike.mercosul_plate = convert_to_mercosul(bike.plate) if bike.plate else None
    same_plate_statement = select(Bike.id).where(
        Bike.owner_id == bike.owner_id,
        Bike.mercosul_plate == bike.mercosul_plate,
        Bike.id != bike.id,
    )
    with session.no_autoflush:
        if bike.plate and (await session.exec(same_plate_statement)).first():
            raise PlateTakenError(f"plate={bike.plate} belongs to another bike of this owner.")
        if bike.fipe_code and not await session.get(FipeVehicle, (bike.fipe_code, bike.year)):
            raise FipeVehicleUnknownError(
                f"fipeCode={bike.fipe_code} with year={bike.year} is unknown; "
                "take both from GET /fipe/vehicle."
            )
    session.add(bike)
    await session.flush()


async def _build_public_bike(session: AsyncSession, bike: Bike) -> BikePublic:
    return (await _build_public_bikes(session, [bike]))[0]


async def _build_public_bikes(session: AsyncSession, bikes: Sequence[Bike]) -> list[BikePublic]:
    photos = await list_media_by_parent(session, MediaRole.BIKE_PHOTO, [bike.id for bike in bikes])
    quotes = await get_latest_quotes(
        session, [(bike.fipe_code, bike.year) for bike in bikes if bike.fipe_code]
    )
    today = get_today()
    public_bikes = []
    for bike in bikes:
        health = compute_health(bike, today)
        public_bikes.append(
            BikePublic(
                **bike.model_dump(exclude={"interval_overrides", "service_baselines"}),
                photos=photos[bike.id],
                health_score=health.score,
                health=health,
                fipe_quote=quotes.get((bike.fipe_code, bike.year)) if bike.fipe_code else None,
            )
        )
    return public_bikes
