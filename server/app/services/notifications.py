"""The inbox. Each new notification is also sent on the WebSocket."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import func
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import NotFoundError
from app.models.notification import Notification
from app.models.user import User
from app.pagination import Keyset, PageRequest
from app.schemas.common import Page
from app.schemas.notification import NotificationPublic
from app.services.events import publish_event

MAX_UNREAD_COUNT = 100
RETENTION = timedelta(days=90)
NEWEST_FIRST = Keyset(Notification.created_at, Notification.id)
# A kind with any other prefix, such as the decision on a partner application, is never muted.
PREFERENCES_BY_KIND_PREFIX = {
    "booking": col(User.notifies_bookings),
    "club": col(User.notifies_clubs),
}


async def notify_user(
    session: AsyncSession,
    user_id: UUID,
    kind: str,
    params: dict[str, Any],
    screen: str,
    screen_params: dict[str, Any],
) -> None:
    """Add a notification to the inbox of user_id and publish it as "notification.created".

    params and screen_params have camelCase keys; UUID, datetime and Decimal values become strings.
    """
    notification = Notification(
        user_id=user_id,
        kind=kind,
        params=to_jsonable_python(params),
        screen=screen,
        screen_params=to_jsonable_python(screen_params),
    )
    session.add(notification)
    payload = NotificationPublic.model_validate(notification).model_dump(by_alias=True)
    payload["isMuted"] = await _is_muted(session, user_id, kind)
    await publish_event(session, [user_id], "notification.created", payload)


async def _is_muted(session: AsyncSession, user_id: UUID, kind: str) -> bool:
    """Return whether the user turned off alerts of this kind. The inbox keeps muted ones too."""
    preference = PREFERENCES_BY_KIND_PREFIX.get(kind.partition("_")[0])
    if preference is None:
        return False
    return not (await session.exec(select(preference).where(User.id == user_id))).one()


async def list_notifications(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[NotificationPublic]:
    statement = select(Notification).where(Notification.user_id == user_id)
    result = await NEWEST_FIRST.fetch_page(session, statement, page)
    items = [NotificationPublic.model_validate(row) for row in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)


async def count_unread(session: AsyncSession, user_id: UUID) -> int:
    unread_rows = (
        select(Notification.user_id)
        .where(Notification.user_id == user_id, ~col(Notification.is_read))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return (await session.exec(select(func.count()).select_from(unread_rows))).one()


async def mark_read(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    notification = await _get_own_notification(session, user_id, notification_id)
    notification.is_read = True


async def mark_read_through(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    """Mark notification_id and all older ones; a newer one, which the user has not seen, stays."""
    newest = await _get_own_notification(session, user_id, notification_id)
    await session.exec(
        update(Notification)
        .where(
            col(Notification.user_id) == user_id,
            col(Notification.created_at) <= newest.created_at,
            ~col(Notification.is_read),
        )
        .values(is_read=True)
    )


async def delete_expired_notifications(session: AsyncSession) -> None:
    cutoff = get_now() - RETENTION
    await session.exec(delete(Notification).where(col(Notification.created_at) < cutoff))


async def _get_own_notification(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> Notification:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(f"The user has no notification with id={notification_id}.")
    return notification
