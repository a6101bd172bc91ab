from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import IdConflictError, NotFoundError
from app.models.passport import Activity
from app.models.trip import Trip
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.trip import TripCreate, TripPublic
from app.services.achievements import record_activity
from app.services.places import resolve_place

NEWEST_FIRST = Keyset(Trip.created_at, Trip.id)


async def list_trips(
    session: AsyncSession, user_id: UUID, page_request: PageRequest
) -> Page[TripPublic]:
    statement = select(Trip).where(Trip.user_id == user_id)
    page = await NEWEST_FIRST.fetch_page(session, statement, page_request)
    items = [_build_public_trip(trip) for trip in page.rows]
    return Page[TripPublic](items=items, next_cursor=page.next_cursor)


async def create_trip(session: AsyncSession, user_id: UUID, request: TripCreate) -> TripPublic:
    """Save the trip. A repeated request.id returns the first result."""
    origin, _ = await resolve_place(session, request.origin)
    dest, _ = await resolve_place(session, request.dest)
    trip = Trip(
        **request.model_dump(exclude={"id", "origin", "dest"}),
        id=request.id or uuid4(),
        user_id=user_id,
        origin=origin.model_dump(),
        dest=dest.model_dump(),
    )
    result = await session.exec(insert(Trip).values(trip.model_dump()).on_conflict_do_nothing())
    if result.rowcount == 1:
        await record_activity(session, user_id, Activity.TRIP_SAVED)
    stored = await session.get_one(Trip, trip.id)
    if stored.user_id != user_id:
        raise IdConflictError(f"id={trip.id} belongs to a trip of another user.")
    return _build_public_trip(stored)


async def delete_trip(session: AsyncSession, user_id: UUID, trip_id: UUID) -> None:
    trip = await session.get(Trip, trip_id, with_for_update=True)
    if trip is None or trip.user_id != user_id:
        raise NotFoundError(f"trip id={trip_id} does not exist.")
    await session.delete(trip)


def _build_public_trip(trip: Trip) -> TripPublic:
    return TripPublic(**trip.model_dump(), at=trip.created_at)
