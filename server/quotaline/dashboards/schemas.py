from enum import StrEnum
from uuid import UUID

from pydantic import Field

from quotaline.core.money import Currency, Money
from quotaline.core.pagination import ListParams
from quotaline.core.schemas import Day, MediumText, RequestSchema, Schema
from quotaline.targets.models import PeriodType
from quotaline.targets.schemas import Figures


class DashboardParams(RequestSchema):
    """Without `territoryId` and `ownerId`: a rep's own records, a manager's team, an admin's company."""

    territory_id: UUID | None = None
    owner_id: UUID | None = None
    period_type: PeriodType = PeriodType.QUARTER
    period_start: Day | None = Field(default=None, description="Defaults to the current period.")


class OpportunityFigure(StrEnum):
    WON = "won"
    # In every currency, as the win rate counts them.
    ALL_WON = "allWon"
    LOST = "lost"
    FORECAST = "forecast"
    OVERDUE = "overdue"
    EXCLUDED = "excluded"
    OPEN = "open"
    STALE = "stale"


class DashboardListParams(DashboardParams, ListParams):
    pass


class DashboardOpportunityParams(DashboardListParams):
    figure: OpportunityFigure
    currency: Currency | None = Field(default=None, description="The figure's. Defaults to the company's.")
    stage_id: UUID | None = None
    lost_reason: MediumText | None = None


class RepFigures(Schema):
    user_id: UUID
    currency: str
    amount: Money
    actual: Money
    percent: float | None


class StageTotal(Schema):
    stage_id: UUID
    opportunity_count: int = Field(description="In every currency.")
    amount: Money = Field(description="In the company's currency.")
    excluded_count: int = Field(description="Opportunities in other currencies.")
    stale_count: int


class LostReasonCount(Schema):
    reason: str
    opportunity_count: int


class WinRate(Schema):
    won_count: int
    lost_count: int
    percent: float | None = Field(description="Null when nothing has closed.")
    top_lost_reasons: list[LostReasonCount]


class CoachingCounts(Schema):
    uncommented_visit_count: int
    stale_opportunity_count: int
    at_risk_customer_count: int


class DashboardRead(Schema):
    totals: Figures = Field(description="Against the scope's own target, or the sum of its topmost ones.")
    reps: list[RepFigures]
    pipeline: list[StageTotal]
    win_rate: WinRate
    coaching: CoachingCounts
