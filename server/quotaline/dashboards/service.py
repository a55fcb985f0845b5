from decimal import Decimal

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.activities.models import Activity
from quotaline.customers.models import Customer
from quotaline.dashboards.attainment import (
    compute_combined_figures,
    compute_rep_figures,
    find_topmost_targets,
    load_scope_targets,
)
from quotaline.dashboards.filters import (
    LOST_REASON_KEY,
    build_at_risk_filter,
    build_stale_filter,
    build_uncommented_visit_filter,
    load_open_stages,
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
from quotaline.opportunities.models import Opportunity
from quotaline.stages.models import StageKind
from quotaline.targets.figures import (
    PeriodResults,
    build_closed_filter,
    build_open_filter,
    build_owner_filter,
    compute_percent,
    load_period_results,
)

TOP_LOST_REASON_COUNT = 3


def compute_pipeline(context: Context, scope: DashboardScope) -> list[StageTotal]:
    stages = load_open_stages(context)
    has_currency = Opportunity.currency == context.company.currency
    statement = (
        select(
            Opportunity.stage_id,
            func.count().label("opportunity_count"),
            func.coalesce(func.sum(Opportunity.amount).filter(has_currency), 0).label("amount"),
            func.count().filter(~has_currency).label("excluded_count"),
            func.count().filter(build_stale_filter(stages)).label("stale_count"),
        )
        .where(build_open_filter(context.company), build_owner_filter(Opportunity.owner_id, scope.owner_ids))
        .group_by(Opportunity.stage_id)
    )
    totals = {row.stage_id: StageTotal.model_validate(row) for row in context.session.execute(statement)}
    return [
        totals.get(stage.id)
        or StageTotal(
            stage_id=stage.id, opportunity_count=0, amount=Decimal(0), excluded_count=0, stale_count=0
        )
        for stage in stages
    ]


def compute_win_rate(context: Context, scope: DashboardScope, results: PeriodResults) -> WinRate:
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
    won_count = results.count_wins()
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
    results = load_period_results(context.session, context.company, scope.period, scope.owner_ids)
    pipeline = compute_pipeline(context, scope)
    return DashboardRead(
        totals=compute_combined_figures(context, results, find_topmost_targets(context, targets)),
        reps=compute_rep_figures(context, scope, results, targets),
        pipeline=pipeline,
        win_rate=compute_win_rate(context, scope, results),
        coaching=count_coaching_items(context, scope, pipeline),
    )
