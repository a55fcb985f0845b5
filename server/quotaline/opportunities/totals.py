from decimal import Decimal

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.access.visibility import build_opportunity_filter
from quotaline.opportunities.filters import build_opportunity_filters
from quotaline.opportunities.models import Opportunity
from quotaline.opportunities.schemas import OpportunityListParams, StageTotalRead, StageTotalsRead
from quotaline.stages.queries import load_stages


def compute_stage_totals(context: Context, params: OpportunityListParams) -> StageTotalsRead:
    """Count what the list with these `params` holds. Amounts add only the company's currency."""
    currency = context.company.currency
    statement = (
        select(
            Opportunity.stage_id,
            func.count().label("count"),
            func.coalesce(func.sum(Opportunity.amount).filter(Opportunity.currency == currency), 0).label(
                "amount"
            ),
            func.count(Opportunity.amount)
            .filter(Opportunity.currency != currency)
            .label("other_currency_count"),
        )
        .where(
            Opportunity.company_id == context.company.id,
            build_opportunity_filter(context, is_paged=False),
            *build_opportunity_filters(context, params),
        )
        .group_by(Opportunity.stage_id)
    )
    totals = {row["stage_id"]: StageTotalRead(**row) for row in context.session.execute(statement).mappings()}
    stage_totals = [
        totals.get(stage.id)
        or StageTotalRead(stage_id=stage.id, count=0, amount=Decimal(0), other_currency_count=0)
        for stage in load_stages(context.session, context.company.id)
    ]
    return StageTotalsRead(currency=currency, stages=stage_totals)
