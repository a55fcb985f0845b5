from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from quotaline.core.money import Money
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    EditableRecordRead,
    MediumText,
    Name,
    Phone,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    Schema,
    ShortText,
    Version,
)
from quotaline.customers.models import Lifecycle


class CustomerRead(EditableRecordRead):
    company_id: UUID
    name: str
    lifecycle: Lifecycle
    owner_id: UUID
    territory_id: UUID | None
    industry: str
    phone: str
    address: str
    last_contact_at: datetime | None


class CustomerCreate(RecordCreate):
    name: Name
    lifecycle: Lifecycle = Lifecycle.PROSPECT
    owner_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    territory_id: UUID | None = Field(default=None, description="Defaults to the owner's only territory.")
    industry: ShortText = ""
    phone: Phone = ""
    address: MediumText = ""


class CustomerUpdate(RecordUpdate):
    name: Name = OMITTED
    lifecycle: Lifecycle = OMITTED
    owner_id: UUID = OMITTED
    territory_id: UUID | None = None
    industry: ShortText = OMITTED
    phone: Phone = OMITTED
    address: MediumText = OMITTED


class CustomerListParams(ListParams):
    lifecycle: list[Lifecycle] | None = None
    owner_id: UUID | None = None
    territory_id: list[UUID] | None = None
    has_territory: bool | None = None


class CustomerSummaryRead(Schema):
    currency: str
    won_amount: Money
    open_amount: Money
    excluded_count: int = Field(description="Open and won opportunities in another currency.")
    excluded_currencies: list[str]
    last_contact_at: datetime | None


MergeableField = Literal["name", "lifecycle", "ownerId", "territoryId", "industry", "phone", "address"]


class CustomerMerge(RequestSchema):
    version: Version
    duplicate_id: UUID = Field(description="The customer that is removed.")
    duplicate_version: Version
    fields_from_duplicate: list[MergeableField] = Field(default_factory=list)
