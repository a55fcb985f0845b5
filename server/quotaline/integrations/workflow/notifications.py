from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.leads.models import Lead
from quotaline.notifications.creation import create_notification
from quotaline.notifications.models import Notification, NotificationKind

MERGE_WINDOW = timedelta(minutes=10)


def find_mergeable_notification(
    session: Session, kind: NotificationKind, user_id: UUID
) -> Notification | None:
    return session.scalar(
        select(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.kind == kind,
            Notification.read_at.is_(None),
            Notification.updated_at > get_current_time() - MERGE_WINDOW,
        )
        .order_by(Notification.created_at.desc())
        .limit(1)
    )


def notify_about_moved_leads(session: Session, moved_leads: list[tuple[Lead, bool]]) -> None:
    """Notify each new owner and creator. An import, flagged by the boolean, counts up one notification."""
    groups: defaultdict[tuple[NotificationKind, UUID, bool], list[Lead]] = defaultdict(list)
    for lead, is_bulk in moved_leads:
        groups[NotificationKind.LEAD_ROUTED_IN, lead.owner_id, is_bulk].append(lead)
        groups[NotificationKind.LEAD_ROUTED_AWAY, lead.created_by_id, is_bulk].append(lead)

    for (kind, user_id, is_bulk), leads in groups.items():
        if is_bulk and (notification := find_mergeable_notification(session, kind, user_id)):
            notification.record_count += len(leads)
            notification.record_id = None
            notification.subject = ""
        else:
            create_notification(
                session, kind, user_id, leads, subject=leads[0].name if len(leads) == 1 else ""
            )
