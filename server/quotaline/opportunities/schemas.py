from datetime import date, datetime
from uuid import UUID

from quotaline.core.money import Money
from quotaline.core.schemas import EditableRecordRead, RecordRead, Schema
from quotaline.stages.models import StageKind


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
