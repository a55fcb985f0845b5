from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    Schema,
    WithoutNul,
)

MAX_MEMBERSHIP_COUNT = 5000

TerritoryName = Annotated[str, StringConstraints(min_length=1, max_length=60), WithoutNul]
MembershipIds = Annotated[list[UUID], Field(max_length=MAX_MEMBERSHIP_COUNT)]


class TerritoryRead(EditableRecordRead):
    company_id: UUID
    name: str
    parent_id: UUID | None
    manager_id: UUID | None
    member_ids: list[UUID]


class TerritoryCreate(RecordCreate):
    name: TerritoryName
    parent_id: UUID | None = None
    manager_id: UUID | None = None
    member_ids: MembershipIds = Field(default_factory=list)


class TerritoryUpdate(RecordUpdate):
    name: TerritoryName = OMITTED
    parent_id: UUID | None = None
    manager_id: UUID | None = None
    member_ids: MembershipIds = OMITTED


class TerritoryListParams(ListParams):
    parent_id: UUID | None = None
    manager_id: UUID | None = None


class CustomerMoveCreate(RequestSchema):
    destination_id: UUID


class CustomerMoveRead(Schema):
    moved_count: int


class TerritoryCustomerCounts(Schema):
    by_territory_id: dict[UUID, int] = Field(description="Excludes descendants and empty territories.")
    without_territory: int
