from datetime import datetime
from uuid import UUID

from pydantic import Field

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import EditableRecordRead, Instant, RecordUpdate, RequestSchema
from quotaline.notifications.models import NotificationKind


class NotificationRead(EditableRecordRead):
    kind: NotificationKind
    actor_id: UUID | None
    entity: str | None
    record_id: UUID | None
    record_count: int
    subject: str
    excerpt: str
    comment_id: UUID | None = Field(description="The comment that `excerpt` quotes.")
    read_at: datetime | None


class NotificationUpdate(RecordUpdate):
    """The last write wins, whatever its `version`: only the user's own devices write a notification."""

    read_at: Instant | None


class NotificationsMarkRead(RequestSchema):
    ids: list[UUID] = Field(max_length=1000, description="An unknown id is ignored.")


class NotificationListParams(ListParams):
    kind: list[NotificationKind] | None = None
    is_read: bool | None = None
