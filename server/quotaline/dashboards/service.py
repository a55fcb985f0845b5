from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select

from quotaline.access.context import Context
from quotaline.activities.models import Activity
from quotaline.customers.models import Customer
from quotaline.dashboards.attainment import (
    compute_rep_figures,
    compute_totals,
    load_scope_targets,
)
from quotaline.dashboards.filters import (
    LOST_REASON_KEY,
    build_at_risk_filter,
    build_uncommented_visit_filter,
)
from quotaline.dashboards.schemas import (
    CoachingCounts,
    DashboardParams,
    DashboardRead,
    LostReasonCount,
    StageTotal,
    WinRate,
)
from quotaline.dashboards.scope import DashboardScope, resolve_scope
from quotaline.opportunities.filters import build_stale_filter
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import StageKind
from quotaline.stages.queries import get_open_stages, load_stages
from quotaline.targets.figures import (
    AMOUNT_SUM,
    Subtotal,
    build_closed_filter,
    build_due_filter,
    build_due_subtotal,
    build_open_filter,
    build_overdue_filter,
    build_owner_filter,
    compute_percent,
    load_won_subtotals,
)

TOP_LOST_REASON_COUNT = 3


def build_empty_total(stage_id: UUID) -> StageTotal:
    return StageTotal(
        stage_id=stage_id, opportunity_count=0, amount=Decimal(0), excluded_count=0, stale_count=0
    )


def compute_pipeline(context: Context, scope: DashboardScope) -> tuple[list[StageTotal], list[Subtotal]]:
    """Return the stage totals and the forecast's subtotals. Both come from one scan of the open rows."""
    company = context.company
    stages = get_open_stages(load_stages(context.session, company.id))
    # Null outside the period.
    overdue_state = case((build_due_filter(scope.period), build_overdue_filter(company))).label(
        "overdue_state"
    )
    # Grouping by probability replaces a numeric multiplication per row with one per group.
    groups = (Opportunity.stage_id, Opportunity.currency, Opportunity.probability, overdue_state)
    statement = select(
        *groups, func.count(), AMOUNT_SUM, func.count().filter(build_stale_filter(context))
    ).where(build_open_filter(company), build_owner_filter(Opportunity.owner_id, scope.owner_ids))
    totals = {stage.id: build_empty_total(stage.id) for stage in stages}
    subtotals = []
    for row in context.session.execute(statement.group_by(*groups)):
        stage_id, currency, probability, is_overdue, row_count, amount, stale_count = row
        if is_overdue is not None:
            subtotals.append(
                build_due_subtotal(currency, is_overdue, row_count, amount, amount * probability / 100)
            )
        total = totals.setdefault(stage_id, build_empty_total(stage_id))
        total.opportunity_count += row_count
        total.stale_count += stale_count
        if currency == company.currency:
            total.amount += amount
        else:
            total.excluded_count += row_count
    return list(totals.values()), subtotals


def compute_win_rate(context: Context, scope: DashboardScope, won_count: int) -> WinRate:
    reasons = context.session.execute(
        select(
            func.min(Opportunity.lost_reason.collate("C")).label("reason"),
            func.count().label("opportunity_count"),
            func.sum(func.count()).over().label("lost_count"),
        )
        .where(
            build_closed_filter(context.company, scope.period, StageKind.LOST),
            build_owner_filter(Opportunity.owner_id, scope.owner_ids),
        )
        .group_by(LOST_REASON_KEY)
        .order_by(func.count().desc(), LOST_REASON_KEY)
        .limit(TOP_LOST_REASON_COUNT)
    ).all()
    lost_count = int(reasons[0].lost_count) if reasons else 0
    return WinRate(
        won_count=won_count,
        lost_count=lost_count,
        percent=compute_percent(won_count, won_count + lost_count),
        top_lost_reasons=[LostReasonCount.model_validate(row) for row in reasons if row.reason],
    )


def count_coaching_items(
    context: Context, scope: DashboardScope, pipeline: list[StageTotal]
) -> CoachingCounts:
    visits = select(func.count()).select_from(Activity).where(build_uncommented_visit_filter(context, scope))
    customers = select(func.count()).select_from(Customer).where(build_at_risk_filter(context, scope))
    statement = select(visits.scalar_subquery(), customers.scalar_subquery())
    visit_count, customer_count = context.session.execute(statement).one()
    return CoachingCounts(
        uncommented_visit_count=visit_count,
        stale_opportunity_count=sum(stage.stale_count for stage in pipeline),
        at_risk_customer_count=customer_count,
    )


def compute_dashboard(context: Context, params: DashboardParams) -> DashboardRead:
    scope = resolve_scope(context, params)
    if scope.territory_ids:
        # The rows per rep would show a rep their colleagues' figures.
        context.require_manager("read a territory's dashboard")
    targets = load_scope_targets(context, scope)
    wins = load_won_subtotals(context.session, context.company, scope.period, scope.owner_ids)
    won_subtotals = [row for rows in wins.values() for row in rows]
    pipeline, open_subtotals = compute_pipeline(context, scope)
    return DashboardRead(
        totals=compute_totals(context, scope, won_subtotals + open_subtotals, targets),
        reps=compute_rep_figures(context, scope, wins, targets),
        pipeline=pipeline,
        win_rate=compute_win_rate(context, scope, sum(row.won_count for row in won_subtotals)),
        coaching=count_coaching_items(context, scope, pipeline),
    )
