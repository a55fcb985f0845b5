from datetime import date
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from quotaline.core.money import Currency, Money, MoneyInput
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import (
    OMITTED,
    Day,
    EditableRecordRead,
    RecordCreate,
    RecordUpdate,
    RequestSchema,
    Schema,
    Version,
)
from quotaline.targets.models import PeriodType

MAX_CHILD_COUNT = 500


class TargetRead(EditableRecordRead):
    territory_id: UUID
    owner_user_id: UUID | None
    parent_target_id: UUID | None
    period_type: PeriodType
    period_start: date
    amount: Money
    currency: str


class TargetCreate(RecordCreate):
    territory_id: UUID
    owner_user_id: UUID | None = Field(default=None, description="Null for the territory's total.")
    parent_target_id: UUID | None = None
    period_type: PeriodType
    period_start: Day
    amount: MoneyInput
    currency: Currency | None = Field(default=None, description="Defaults to the parent's or the company's.")


class TargetUpdate(RecordUpdate):
    amount: MoneyInput = OMITTED


class TargetListParams(ListParams):
    territory_id: UUID | None = None
    owner_user_id: UUID | None = None
    parent_target_id: UUID | None = None
    period_type: PeriodType | None = None
    period_start: Day | None = None


class SplitChild(RequestSchema):
    """A rep's share when `ownerUserId` is set, otherwise a sub-territory's."""

    id: UUID = Field(default_factory=uuid4, description="Ignored when a matching target exists.")
    territory_id: UUID | None = Field(default=None, description="Derived for a rep.")
    owner_user_id: UUID | None = None
    amount: MoneyInput

    @model_validator(mode="after")
    def check_assignee(self) -> Self:
        if self.territory_id is None and self.owner_user_id is None:
            raise ValueError("territoryId or ownerUserId is required")
        return self


class SplitUpdate(RequestSchema):
    version: Version
    children: list[SplitChild] = Field(max_length=MAX_CHILD_COUNT)


class SplitRead(TargetRead):
    children: list[TargetRead]


class TargetCopy(RequestSchema):
    period_start: Day


class Figures(Schema):
    """Results of a set of owners in one period and one currency."""

    period_type: PeriodType
    period_start: date
    currency: str
    amount: Money = Field(description="0 when there is no target.")
    actual: Money
    percent: float | None = Field(description="actual / amount, with one decimal. Null when amount is 0.")
    pace: Money = Field(description="amount * elapsed days / days in the period. Today counts as elapsed.")
    days_left: int
    forecast: Money = Field(description="actual plus the weighted amounts that are due and not overdue.")
    won_count: int
    overdue_count: int = Field(description="Open opportunities of the period whose close date has passed.")
    overdue_amount: Money
    excluded_count: int = Field(description="Won and due opportunities in other currencies.")


class TargetFigures(Figures):
    target_id: UUID
    territory_id: UUID
    owner_user_id: UUID | None


class TargetProgress(TargetFigures):
    children: list[TargetFigures] = Field(description="The children that the caller may read.")
