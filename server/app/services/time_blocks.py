"""Time that staff withhold from booking, for a walk-in or for the whole workshop."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, IdConflictError, NotFoundError
from app.models.booking import TimeBlock
from app.models.partner import Partner, Service
from app.schemas.partner_queue import TimeBlockCreate, TimeBlockPublic
from app.services.booking_creation import check_capacity, get_active_service
from app.services.events import publish_event
from app.services.partner_access import get_bookable_partner, list_staff_ids
from app.services.slots import get_utc_offset_min, list_bookable_dates

MAX_BLOCKS_PER_DAY_LISTED = 200


class TimeBlockRangeError(DomainError):
    code = "time_block_range"
    status_code = 422


async def list_time_blocks(
    session: AsyncSession, partner: Partner, day: date
) -> list[TimeBlockPublic]:
    day_start = datetime.combine(day, time.min, ZoneInfo(partner.time_zone))
    statement = (
        select(TimeBlock, col(Service.name))
        .outerjoin(Service, col(Service.id) == TimeBlock.service_id)
        .where(
            TimeBlock.partner_id == partner.id,
            TimeBlock.ends_at > day_start,
            TimeBlock.starts_at < day_start + timedelta(days=1),
        )
        .order_by(col(TimeBlock.starts_at))
        .limit(MAX_BLOCKS_PER_DAY_LISTED)
    )
    rows = await session.exec(statement)
    return [_build_public_block(partner, block, service_name) for block, service_name in rows]


async def create_time_block(
    session: AsyncSession, partner: Partner, request: TimeBlockCreate
) -> TimeBlockPublic:
    await get_bookable_partner(session, partner.id, for_update=True)
    service = await get_active_service(session, request.service_id) if request.service_id else None
    if service and service.partner_id != partner.id:
        raise NotFoundError(f"The service with id={service.id} does not exist or is inactive.")

    block = await session.get(TimeBlock, request.id) if request.id else None
    if block is None:
        block = _build_block(partner, request)
        if service:
            await check_capacity(session, partner, service, block.starts_at, block.ends_at)
        session.add(block)
        await _publish_change(session, partner)
    elif block.partner_id != partner.id:
        raise IdConflictError(f"id={request.id} belongs to another time block.")
    return _build_public_block(partner, block, service.name if service else None)


async def delete_time_block(session: AsyncSession, partner: Partner, block_id: UUID) -> None:
    block = await session.get(TimeBlock, block_id, with_for_update=True)
    if block is None or block.partner_id != partner.id:
        raise NotFoundError(f"The time block with id={block_id} does not exist.")
    await session.delete(block)
    await _publish_change(session, partner)


def _build_block(partner: Partner, request: TimeBlockCreate) -> TimeBlock:
    now = get_now()
    if request.date not in list_bookable_dates(partner, now):
        raise TimeBlockRangeError(f"date={request.date} is not one of the bookable dates.")
    start_time = time.fromisoformat(request.start_time)
    starts_at = datetime.combine(request.date, start_time, ZoneInfo(partner.time_zone))
    ends_at = starts_at + timedelta(minutes=request.duration_min)
    if ends_at <= now:
        raise TimeBlockRangeError(f"The time block would end in the past, at {ends_at}.")
    return TimeBlock(
        id=request.id or uuid4(),
        partner_id=partner.id,
        service_id=request.service_id,
        starts_at=starts_at.astimezone(UTC),
        ends_at=ends_at.astimezone(UTC),
        note=request.note,
    )


def _build_public_block(
    partner: Partner, block: TimeBlock, service_name: str | None
) -> TimeBlockPublic:
    return TimeBlockPublic(
        **block.model_dump(exclude={"partner_id", "created_at"}),
        service_name=service_name,
        utc_offset_min=get_utc_offset_min(partner, block.starts_at),
    )


async def _publish_change(session: AsyncSession, partner: Partner) -> None:
    await publish_event(session, await list_staff_ids(session, partner.id), "queue.changed", {})
