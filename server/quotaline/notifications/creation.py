from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.core.models import CompanyRecord
from quotaline.notifications.models import Notification, NotificationKind


def create_notification(
    session: Session,
    kind: NotificationKind,
    user_id: UUID,
    records: Sequence[CompanyRecord],
    *,
    subject: str = "",
    excerpt: str = "",
    actor_id: UUID | None = None,
) -> Notification:
    """Notify `user_id` once about `records`, which must not be empty."""
    table_names = {record.__tablename__ for record in records}
    notification = Notification(
        id=uuid4(),
        company_id=records[0].company_id,
        user_id=user_id,
        kind=kind,
        actor_id=actor_id,
        entity=table_names.pop() if len(table_names) == 1 else None,
        record_id=records[0].id if len(records) == 1 else None,
        record_count=len(records),
        subject=subject,
        excerpt=excerpt,
    )
    session.add(notification)
    return notification


def notify_new_owner(
    context: Context, owner_id: UUID, records: Sequence[CompanyRecord], subject: str = ""
) -> None:
    if owner_id != context.user.id:
        create_notification(
            context.session,
            NotificationKind.REASSIGNMENT,
            owner_id,
            records,
            subject=subject,
            actor_id=context.user.id,
        )
