"""Computes actuals and forecasts from the current opportunities."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, func, select, true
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

OWNER_GROUP = (Opportunity.owner_id, Opportunity.currency)
AMOUNT_SUM = func.coalesce(func.sum(Opportunity.amount), 0)


class Subtotal(NamedTuple):
    """Sums of a group of opportunities in one currency."""

    currency: str
    won_count: int = 0
    won_amount: Decimal = Decimal(0)
    due_count: int = 0
    weighted_amount: Decimal = Decimal(0)
    overdue_count: int = 0
    overdue_amount: Decimal = Decimal(0)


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


def build_due_filter(period: Period) -> Filter:
    return and_(Opportunity.expected_close >= period.start, Opportunity.expected_close < period.end)


def build_overdue_filter(company: Company) -> Filter:
    return Opportunity.expected_close < get_current_date(company.time_zone)


def build_due_subtotal(
    currency: str, is_overdue: bool, due_count: int, amount: Decimal, weighted_amount: Decimal
) -> Subtotal:
    if is_overdue:
        return Subtotal(currency, due_count=due_count, overdue_count=due_count, overdue_amount=amount)
    return Subtotal(currency, due_count=due_count, weighted_amount=weighted_amount)


def load_won_subtotals(
    session: Session, company: Company, period: Period, owner_ids: OwnerIds
) -> defaultdict[UUID, list[Subtotal]]:
    """Return each owner's subtotals."""
    statement = select(*OWNER_GROUP, func.count(), AMOUNT_SUM).where(
        build_closed_filter(company, period, StageKind.WON),
        build_owner_filter(Opportunity.owner_id, owner_ids),
    )
    subtotals = defaultdict(list)
    for owner_id, currency, won_count, won_amount in session.execute(statement.group_by(*OWNER_GROUP)):
        subtotals[owner_id].append(Subtotal(currency, won_count, won_amount))
    return subtotals


def load_owner_subtotals(
    session: Session, company: Company, period: Period, owner_ids: OwnerIds
) -> defaultdict[UUID, list[Subtotal]]:
    """Return each owner's subtotals of won opportunities and of those due in `period`."""
    subtotals = load_won_subtotals(session, company, period, owner_ids)
    is_overdue = build_overdue_filter(company).label("is_overdue")
    weighted_sum = func.coalesce(func.sum(Opportunity.amount * Opportunity.probability), 0) / 100
    statement = select(*OWNER_GROUP, is_overdue, func.count(), AMOUNT_SUM, weighted_sum).where(
        build_open_filter(company),
        build_due_filter(period),
        build_owner_filter(Opportunity.owner_id, owner_ids),
    )
    for row in session.execute(statement.group_by(*OWNER_GROUP, is_overdue)):
        subtotals[row.owner_id].append(build_due_subtotal(*row[1:]))
    return subtotals


def compute_percent(part: Decimal | int, whole: Decimal | int) -> float | None:
    if not whole:
        return None
    return float((Decimal(part) * 100 / whole).quantize(Decimal("0.1"), ROUND_HALF_UP))


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, Decimal(0))


def sum_wins(subtotals: Iterable[Subtotal], currency: str) -> Decimal:
    return sum_amounts(row.won_amount for row in subtotals if row.currency == currency)


def compute_figures(
    company: Company, period: Period, subtotals: list[Subtotal], amount: Decimal, currency: str
) -> Figures:
    rows = [row for row in subtotals if row.currency == currency]
    actual = sum_wins(rows, currency)
    elapsed_days = period.count_elapsed_days(get_current_date(company.time_zone))
    return Figures(
        period_type=period.type,
        period_start=period.start,
        currency=currency,
        amount=amount,
        actual=actual,
        percent=compute_percent(actual, amount),
        pace=round_to_minor_units(amount * elapsed_days / period.day_count, currency),
        days_left=period.day_count - elapsed_days,
        forecast=round_to_minor_units(actual + sum_amounts(row.weighted_amount for row in rows), currency),
        won_count=sum(row.won_count for row in rows),
        overdue_count=sum(row.overdue_count for row in rows),
        overdue_amount=sum_amounts(row.overdue_amount for row in rows),
        excluded_count=sum(row.won_count + row.due_count for row in subtotals if row.currency != currency),
    )
