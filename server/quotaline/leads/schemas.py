from datetime import datetime
from uuid import UUID

from quotaline.core.schemas import EditableRecordRead
from quotaline.leads.models import LeadSource, LeadStatus, RoutingStatus


class LeadRead(EditableRecordRead):
    name: str
    company: str
    phone: str
    email: str
    notes: str
    source: LeadSource
    status: LeadStatus
    owner_id: UUID
    disqualify_reason: str | None
    converted_customer_id: UUID | None
    converted_opportunity_id: UUID | None
    due_at: datetime | None
    routing_status: RoutingStatus | None
