from typing import Annotated
from uuid import UUID

from fastapi import Query

from quotaline.access.records import get_readable_record
from quotaline.auth.dependencies import ReadContext, WriteContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.notifications import service
from quotaline.notifications.models import Notification
from quotaline.notifications.schemas import (
    NotificationListParams,
    NotificationRead,
    NotificationsMarkRead,
    NotificationUpdate,
)

router = create_router("notifications", "/notifications")


@router.get("")
def list_notifications(
    context: ReadContext, params: Annotated[NotificationListParams, Query()]
) -> Page[NotificationRead]:
    return service.list_notifications(context, params)


@router.post("/read", status_code=204)
def mark_notifications_read(context: WriteContext, body: NotificationsMarkRead) -> None:
    service.mark_notifications_read(context, body.ids)


@router.get("/{id}")
def get_notification(context: ReadContext, id: UUID) -> NotificationRead:
    return NotificationRead.model_validate(get_readable_record(context, Notification, id))


@router.patch("/{id}")
def update_notification(context: WriteContext, id: UUID, body: NotificationUpdate) -> NotificationRead:
    return NotificationRead.model_validate(service.update_notification(context, id, body))
