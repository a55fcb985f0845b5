from datetime import datetime
from uuid import UUID

from quotaline.core.schemas import EditableRecordRead
from quotaline.notifications.models import NotificationKind


class NotificationRead(EditableRecordRead):
    kind: NotificationKind
    actor_id: UUID | None
    entity: str | None
    record_id: UUID | None
    record_count: int
    subject: str
    excerpt: str
    read_at: datetime | None
