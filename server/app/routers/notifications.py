from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import DatabaseSession
from app.pagination import PageQuery
from app.schemas.common import Page
from app.schemas.notification import NotificationPublic, NotificationsRead, UnreadNotificationCount
from app.services import notifications

router = APIRouter(tags=["notifications"])

NotificationId = Annotated[UUID, Path(alias="notificationId")]


@router.get("/notifications")
async def list_notifications(
    page: PageQuery, user: CurrentUser, session: DatabaseSession
) -> Page[NotificationPublic]:
    return await notifications.list_notifications(session, user.id, page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    user: CurrentUser, session: DatabaseSession
) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=await notifications.count_unread(session, user.id))


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: NotificationsRead, user: CurrentUser, session: DatabaseSession
) -> None:
    await notifications.mark_read_through(session, user.id, body.through_id)


@router.post("/notifications/{notificationId}/read", status_code=204)
async def mark_notification_read(
    notification_id: NotificationId, user: CurrentUser, session: DatabaseSession
) -> None:
    await notifications.mark_read(session, user.id, notification_id)
