"""Computes actuals and forecasts from the current opportunities."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, func, literal, select, true, union_all
from sqlalchemy.orm import Session

from quotaline.access.visibility import Filter, IdColumn, build_id_filter
from quotaline.companies.models import Company
from quotaline.core.clock import get_current_date, get_start_of_day
from quotaline.core.money import round_to_minor_units
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import Stage, StageKind
from quotaline.targets.periods import Period
from quotaline.targets.schemas import Figures

# None stands for every user of the company.
OwnerIds = Collection[UUID] | None


class Subtotal(NamedTuple):
    """One owner's opportunities in one currency and one state."""

    owner_id: UUID
    currency: str
    is_won: bool
    is_overdue: bool
    opportunity_count: int
    amount: Decimal
    weighted_amount: Decimal


def build_owner_filter(column: IdColumn, owner_ids: OwnerIds) -> Filter:
    return true() if owner_ids is None else build_id_filter(column, owner_ids)


def build_open_filter(company: Company) -> Filter:
    return and_(Opportunity.company_id == company.id, Opportunity.closed_at.is_(None))


def build_closed_filter(company: Company, period: Period, kind: StageKind) -> Filter:
    stage_id = select(Stage.id).where(Stage.company_id == company.id, Stage.kind == kind).scalar_subquery()
    return and_(
        Opportunity.stage_id == stage_id.correlate(None),
        Opportunity.closed_at >= get_start_of_day(period.start, company.time_zone),
        Opportunity.closed_at < get_start_of_day(period.end, company.time_zone),
    )


def build_due_filter(company: Company, period: Period) -> Filter:
    """Match open opportunities that are expected to close in `period`."""
    return and_(
        build_open_filter(company),
        Opportunity.expected_close >= period.start,
        Opportunity.expected_close < period.end,
    )


def build_overdue_filter(company: Company) -> Filter:
    return Opportunity.expected_close < get_current_date(company.time_zone)


def compute_percent(part: Decimal | int, whole: Decimal | int) -> float | None:
    if not whole:
        return None
    return float((Decimal(part) * 100 / whole).quantize(Decimal("0.1"), ROUND_HALF_UP))


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, Decimal(0))


@dataclass(frozen=True)
class PeriodResults:
    period: Period
    today: date
    subtotals_by_owner: dict[UUID, list[Subtotal]]

    def filter_by_owners(self, owner_ids: Iterable[UUID]) -> "PeriodResults":
        subtotals = {owner_id: self.subtotals_by_owner.get(owner_id, []) for owner_id in owner_ids}
        return PeriodResults(self.period, self.today, subtotals)

    def list_subtotals(self) -> list[Subtotal]:
        return [row for rows in self.subtotals_by_owner.values() for row in rows]

    def count_wins(self) -> int:
        """Count in every currency."""
        return sum(row.opportunity_count for row in self.list_subtotals() if row.is_won)

    def compute_figures(self, amount: Decimal, currency: str) -> Figures:
        owned_rows = self.list_subtotals()
        rows = [row for row in owned_rows if row.currency == currency]
        won_rows = [row for row in rows if row.is_won]
        overdue_rows = [row for row in rows if row.is_overdue]
        actual = sum_amounts(row.amount for row in won_rows)
        forecast = sum_amounts(row.weighted_amount for row in rows if not row.is_overdue)
        elapsed_days = self.period.count_elapsed_days(self.today)
        return Figures(
            period_type=self.period.type,
            period_start=self.period.start,
            currency=currency,
            amount=amount,
            actual=actual,
            percent=compute_percent(actual, amount),
            pace=round_to_minor_units(amount * elapsed_days / self.period.day_count, currency),
            days_left=self.period.day_count - elapsed_days,
            forecast=round_to_minor_units(forecast, currency),
            won_count=sum(row.opportunity_count for row in won_rows),
            overdue_count=sum(row.opportunity_count for row in overdue_rows),
            overdue_amount=sum_amounts(row.amount for row in overdue_rows),
            excluded_count=sum(row.opportunity_count for row in owned_rows if row.currency != currency),
        )


def load_period_results(
    session: Session, company: Company, period: Period, owner_ids: OwnerIds
) -> PeriodResults:
    """Load every subtotal of `owner_ids` in one statement, so that all figures share one snapshot."""
    groups = (Opportunity.owner_id, Opportunity.currency)
    owner_filter = build_owner_filter(Opportunity.owner_id, owner_ids)
    total = func.coalesce(func.sum(Opportunity.amount), 0)
    weighted_total = func.coalesce(func.sum(Opportunity.amount * Opportunity.probability), 0) / 100
    is_overdue = build_overdue_filter(company).label("is_overdue")
    won_rows = (
        select(*groups, literal(True), literal(False), func.count(), total, total.label("weighted_amount"))
        .where(build_closed_filter(company, period, StageKind.WON), owner_filter)
        .group_by(*groups)
    )
    due_rows = (
        select(*groups, literal(False), is_overdue, func.count(), total, weighted_total)
        .where(build_due_filter(company, period), owner_filter)
        .group_by(*groups, is_overdue)
    )
    subtotals: dict[UUID, list[Subtotal]] = {}
    for row in session.execute(union_all(won_rows, due_rows)):
        subtotals.setdefault(row.owner_id, []).append(Subtotal(*row))
    return PeriodResults(period, get_current_date(company.time_zone), subtotals)
