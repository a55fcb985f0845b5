from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from quotaline.activities.models import ActivityType, CallOutcome
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    Instant,
    Notes,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    WithoutNul,
)

MAX_SUBJECT_LENGTH = 255

Subject = Annotated[str, StringConstraints(min_length=1, max_length=MAX_SUBJECT_LENGTH), WithoutNul]
ExternalRef = Annotated[str, StringConstraints(min_length=1, max_length=500), WithoutNul]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Metres = Annotated[float, Field(ge=0, allow_inf_nan=False)]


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


class NullableActivityFields(RequestSchema):
    due_at: Instant | None = None
    outcome: CallOutcome | None = Field(default=None, description="Calls only.")
    result: Notes | None = Field(default=None, description="Required to check out.")
    customer_id: UUID | None = Field(
        default=None, description="Replaced by the customer of the opportunity or of the converted lead."
    )
    lead_id: UUID | None = None
    opportunity_id: UUID | None = None
    check_in_at: Instant | None = Field(default=None, description="Visits only. Null cancels a check-in.")
    check_in_lat: Latitude | None = None
    check_in_lng: Longitude | None = None
    check_in_accuracy: Metres | None = None
    check_out_at: Instant | None = Field(default=None, description="Completes a checked-in visit.")


class ActivityCreate(NullableActivityFields, RecordCreate):
    type: ActivityType
    subject: Subject
    notes: Notes = ""
    done: bool = False
    owner_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    external_ref: ExternalRef | None = None


class ActivityUpdate(NullableActivityFields, RecordUpdate):
    type: ActivityType = OMITTED
    subject: Subject = OMITTED
    notes: Notes = OMITTED
    done: bool = OMITTED
    owner_id: UUID = OMITTED


class ActivityListParams(ListParams):
    """An undated activity counts as due after every date. `sort=completedAt` lists only completed ones."""

    type: list[ActivityType] | None = None
    done: bool | None = None
    owner_id: UUID | None = None
    customer_id: UUID | None = None
    lead_id: UUID | None = None
    opportunity_id: UUID | None = None
    has_due_at: bool | None = None
    due_from: Instant | None = Field(default=None, description="Inclusive.")
    due_before: Instant | None = Field(default=None, description="Exclusive.")
    completed_from: Instant | None = Field(default=None, description="Inclusive.")
    completed_before: Instant | None = Field(default=None, description="Exclusive.")
