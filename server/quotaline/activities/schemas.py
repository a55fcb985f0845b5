from datetime import datetime
from uuid import UUID

from quotaline.activities.models import ActivityType, CallOutcome
from quotaline.core.schemas import EditableRecordRead


class ActivityRead(EditableRecordRead):
    type: ActivityType
    subject: str
    notes: str
    due_at: datetime | None
    done: bool
    completed_at: datetime | None
    outcome: CallOutcome | None
    owner_id: UUID
    customer_id: UUID | None
    customer_name: str | None
    lead_id: UUID | None
    lead_name: str | None
    opportunity_id: UUID | None
    check_in_at: datetime | None
    check_in_lat: float | None
    check_in_lng: float | None
    check_in_accuracy: float | None
    check_out_at: datetime | None
    result: str | None
    photo_urls: list[str]
    external_ref: str | None
