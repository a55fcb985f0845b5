from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_

from quotaline.access.context import Context
from quotaline.access.records import count_edit, lock_writable_record, resolve_action_time, save_edit
from quotaline.access.visibility import build_id_filter, select_visible
from quotaline.core.clock import get_current_time
from quotaline.core.pagination import Page, build_field_filters, fetch_page
from quotaline.notifications.models import Notification
from quotaline.notifications.schemas import NotificationListParams, NotificationRead, NotificationUpdate


def select_notifications(context: Context, params: NotificationListParams) -> Select[Notification]:
    statement = select_visible(context, Notification).where(
        *build_field_filters(Notification, params, "kind")
    )
    if params.is_read is not None:
        statement = statement.where(Notification.read_at.is_not(None) == params.is_read)
    if params.query:
        columns = (Notification.subject, Notification.excerpt)
        statement = statement.where(or_(*(text.icontains(params.query, autoescape=True) for text in columns)))
    return statement


def list_notifications(context: Context, params: NotificationListParams) -> Page[NotificationRead]:
    statement = select_notifications(context, params)
    return fetch_page(context.session, Notification, statement, params, NotificationRead)


def update_notification(context: Context, notification_id: UUID, body: NotificationUpdate) -> Notification:
    notification = lock_writable_record(context, Notification, notification_id)
    read_at: datetime | None = None
    if body.read_at is not None:
        read_at = notification.read_at or resolve_action_time(context, body.read_at)
    save_edit(context, notification, {"read_at": read_at, "mail_due_at": None})
    return notification


def mark_notifications_read(context: Context, notification_ids: list[UUID]) -> None:
    statement = (
        select_visible(context, Notification)
        .where(build_id_filter(Notification.id, notification_ids), Notification.read_at.is_(None))
        .order_by(Notification.id)
        .with_for_update(key_share=True, of=Notification)
    )
    now = get_current_time()
    for notification in context.session.scalars(statement):
        notification.read_at = now
        notification.mail_due_at = None
        count_edit(context, notification)
