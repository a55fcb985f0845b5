from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from quotaline.core.schemas import RequestSchema, Schema

MAX_SELECTION_SIZE = 10_000

HiddenCustomerCount = Annotated[
    int, Field(description="Reassigned opportunities whose customer the new owner cannot read.")
]


class OwnedEntity(StrEnum):
    """Declared in the order in which rows are locked."""

    LEADS = "leads"
    OPPORTUNITIES = "opportunities"
    ACTIVITIES = "activities"
    CUSTOMERS = "customers"


class ReassignmentCreate(RequestSchema):
    entity: OwnedEntity
    record_ids: list[UUID] = Field(min_length=1, max_length=MAX_SELECTION_SIZE)
    owner_id: UUID | None = Field(default=None, description="Required unless `territoryId` is given.")
    territory_id: UUID | None = Field(default=None, description="For customers only.")


class ReassignmentRead(Schema):
    changed_count: int
    closed_count: int = Field(description="Converted leads and closed opportunities, which keep their owner.")
    hidden_customer_count: HiddenCustomerCount


class HandoverPreviewParams(RequestSchema):
    owner_id: UUID | None = Field(default=None, description="Needed for `hiddenCustomerCount`.")
    includes_customers: bool = True


class HandoverCreate(RequestSchema):
    owner_id: UUID
    entities: list[OwnedEntity] = Field(default=list(OwnedEntity), min_length=1)


class HandoverCounts(Schema):
    customers: int
    leads: int
    opportunities: int
    activities: int


class HandoverPreview(Schema):
    counts: HandoverCounts
    hidden_customer_count: HiddenCustomerCount
