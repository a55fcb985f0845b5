from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from quotaline.core.money import Currency, Money, MoneyInput
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    Day,
    EditableRecordRead,
    MediumText,
    Name,
    Percent,
    RecordCreate,
    RecordRead,
    RecordUpdate,
    RequestSchema,
    Schema,
)
from quotaline.stages.models import StageKind

MAX_LINE_ITEM_COUNT = 100
MAX_QUANTITY = 1_000_000

Quantity = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY, decimal_places=3),
    WithJsonSchema({"type": "string", "format": "decimal", "examples": ["2.5"]}),
]


class LineItemInput(RequestSchema):
    product_id: UUID
    name: Name | None = Field(default=None, description="Defaults to the product's name.")
    quantity: Quantity
    unit_price: MoneyInput | None = Field(default=None, description="Defaults to the product's price.")


LineItemsInput = Annotated[list[LineItemInput], Field(max_length=MAX_LINE_ITEM_COUNT)]


class LineItemRead(Schema):
    product_id: UUID
    name: str
    quantity: str
    unit_price: Money


class OpportunityRead(EditableRecordRead):
    customer_id: UUID
    customer_name: str
    title: str
    amount: Money | None
    currency: str
    line_items: list[LineItemRead]
    stage_id: UUID
    stage_entered_at: datetime
    last_open_stage_id: UUID | None
    probability: int
    expected_close: date | None
    owner_id: UUID
    lost_reason: str | None
    closed_at: datetime | None
    last_activity_at: datetime


class StageChangeRead(RecordRead):
    opportunity_id: UUID
    opportunity_title: str
    customer_id: UUID
    customer_name: str
    owner_id: UUID
    from_stage_id: UUID
    from_stage_name: str
    to_stage_id: UUID
    to_stage_name: str
    to_stage_kind: StageKind
    amount: Money | None
    currency: str
    occurred_at: datetime


class OpportunityCreate(RecordCreate):
    customer_id: UUID
    title: Name
    amount: MoneyInput | None = Field(default=None, description="Replaced by the total of `lineItems`.")
    currency: Currency | None = Field(default=None, description="Defaults to the company's currency.")
    line_items: LineItemsInput = Field(default_factory=list)
    stage_id: UUID | None = Field(default=None, description="Defaults to the first stage.")
    probability: Percent | None = Field(default=None, description="Defaults to the stage's probability.")
    expected_close: Day | None = None
    owner_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    lost_reason: MediumText | None = None


class OpportunityUpdate(RecordUpdate):
    title: Name = OMITTED
    amount: MoneyInput | None = None
    currency: Currency = OMITTED
    line_items: LineItemsInput = OMITTED
    stage_id: UUID = OMITTED
    probability: Percent = OMITTED
    expected_close: Day | None = None
    owner_id: UUID = OMITTED
    lost_reason: MediumText | None = None


class OpportunityListParams(ListParams):
    """Date ranges include both ends, and `closedFrom` and `closedTo` follow the company's time zone."""

    owner_id: list[UUID] | None = None
    customer_id: UUID | None = None
    stage_id: list[UUID] | None = None
    territory_id: list[UUID] | None = Field(default=None, description="The customer's territory.")
    is_open: bool | None = None
    is_stale: bool | None = Field(default=None, description="Open, and idle for longer than `staleDays`.")
    expected_close_from: Day | None = None
    expected_close_to: Day | None = None
    closed_from: Day | None = None
    closed_to: Day | None = None
    close_date_from: Day | None = Field(
        default=None, description="Compares `expectedClose` while open, and `closedAt` once closed."
    )
    close_date_to: Day | None = None


class StageTotalRead(Schema):
    stage_id: UUID
    count: int
    amount: Money
    other_currency_count: int = Field(description="Opportunities in `count` that `amount` leaves out.")


class StageTotalsRead(Schema):
    currency: str
    stages: list[StageTotalRead]


class StageChangeListParams(ListParams):
    opportunity_id: UUID | None = None
    customer_id: UUID | None = None
