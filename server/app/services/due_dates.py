"""The due dates of IPVA, licensing, insurance and the CNH."""

from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import IdConflictError, NotFoundError
from app.models.due_date import DueDate
from app.models.user import User
from app.schemas.reminder import DueDatePublic, DueDateSave
from app.services.bike_access import get_own_bike


async def list_due_dates(session: AsyncSession, user_id: UUID) -> list[DueDatePublic]:
    statement = select(DueDate).where(DueDate.user_id == user_id).order_by(col(DueDate.date))
    return [DueDatePublic.model_validate(row) for row in await session.exec(statement)]


async def save_due_date(
    session: AsyncSession, user_id: UUID, request: DueDateSave
) -> DueDatePublic:
    """Set the date of request.kind for request.bike_id, replacing any earlier one."""
    await _lock_document_holder(session, user_id, request.bike_id)
    statement = select(DueDate).where(
        DueDate.user_id == user_id, DueDate.bike_id == request.bike_id, DueDate.kind == request.kind
    )
    due_date = (await session.exec(statement)).first()
    if due_date is None:
        due_date = await _add_due_date(session, user_id, request)
    due_date.date = request.date
    return DueDatePublic.model_validate(due_date)


async def delete_due_date(session: AsyncSession, user_id: UUID, due_date_id: UUID) -> None:
    due_date = await session.get(DueDate, due_date_id, with_for_update=True)
    if due_date is None or due_date.user_id != user_id:
        raise NotFoundError(f"due date id={due_date_id} does not exist.")
    await session.delete(due_date)


async def _add_due_date(session: AsyncSession, user_id: UUID, request: DueDateSave) -> DueDate:
    due_date_id = request.id or uuid4()
    if await session.get(DueDate, due_date_id):
        raise IdConflictError(f"id={due_date_id} belongs to another due date.")
    due_date = DueDate(**request.model_dump(exclude={"id"}), id=due_date_id, user_id=user_id)
    session.add(due_date)
    return due_date


async def _lock_document_holder(session: AsyncSession, user_id: UUID, bike_id: UUID | None) -> None:
    """Lock the bike, or the user when bike_id is None, so that concurrent saves insert once."""
    if bike_id:
        await get_own_bike(session, user_id, bike_id, for_update=True)
    else:
        statement = select(User.id).where(User.id == user_id)
        await session.exec(statement.with_for_update(key_share=True))
