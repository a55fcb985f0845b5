from datetime import datetime
from uuid import UUID

from pydantic import Field

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    Email,
    Instant,
    MediumText,
    Name,
    Notes,
    Phone,
    RecordCreate,
    RecordUpdate,
    Schema,
    ShortText,
)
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


class LeadCreate(RecordCreate):
    name: Name
    company: ShortText = ""
    phone: Phone = ""
    email: Email = ""
    notes: Notes = ""
    source: LeadSource = LeadSource.MANUAL
    owner_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    due_at: Instant | None = None


class LeadUpdate(RecordUpdate):
    name: Name = OMITTED
    company: ShortText = OMITTED
    phone: Phone = OMITTED
    email: Email = OMITTED
    notes: Notes = OMITTED
    source: LeadSource = OMITTED
    status: LeadStatus = OMITTED
    owner_id: UUID = OMITTED
    disqualify_reason: MediumText | None = None
    due_at: Instant | None = None


class LeadListParams(ListParams):
    status: list[LeadStatus] | None = None
    source: list[LeadSource] | None = None
    owner_id: UUID | None = None
    routing_status: RoutingStatus | None = None
    converted_customer_id: UUID | None = None
    due_before: Instant | None = Field(default=None, description="Exclusive.")


class LeadCountsRead(Schema):
    new: int
    contacted: int
    qualified: int
    disqualified: int
    converted: int
