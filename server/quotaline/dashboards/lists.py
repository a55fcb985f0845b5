"""The list that each figure opens."""

from typing import Any

from sqlalchemy import Select, func

from quotaline.access.context import Context
from quotaline.access.visibility import Filter, select_visible
from quotaline.activities.models import Activity
from quotaline.activities.schemas import ActivityRead
from quotaline.core.pagination import ListParams, Page, build_field_filters, fetch_page
from quotaline.core.search import build_search_filter
from quotaline.customers.models import Customer
from quotaline.customers.schemas import CustomerRead
from quotaline.dashboards.filters import (
    LOST_REASON_KEY,
    build_at_risk_filter,
    build_figure_filter,
    build_uncommented_visit_filter,
)
from quotaline.dashboards.schemas import DashboardListParams, DashboardOpportunityParams
from quotaline.dashboards.scope import resolve_scope
from quotaline.opportunities.models import Opportunity
from quotaline.opportunities.schemas import OpportunityRead
from quotaline.targets.figures import build_owner_filter


def select_matches(
    context: Context, model: type[Opportunity | Activity | Customer], params: ListParams, *filters: Filter
) -> Select[Any]:
    statement = select_visible(context, model).where(*filters)
    return statement.where(build_search_filter(model, params.query)) if params.query else statement


def list_opportunities(context: Context, params: DashboardOpportunityParams) -> Page[OpportunityRead]:
    scope = resolve_scope(context, params)
    filters = [
        build_figure_filter(context, scope, params.figure, params.currency or context.company.currency),
        build_owner_filter(Opportunity.owner_id, scope.owner_ids),
        *build_field_filters(Opportunity, params, "stage_id"),
    ]
    if params.lost_reason:
        filters.append(func.lower(params.lost_reason) == LOST_REASON_KEY)
    statement = select_matches(context, Opportunity, params, *filters)
    return fetch_page(context.session, Opportunity, statement, params, OpportunityRead)


def list_uncommented_visits(context: Context, params: DashboardListParams) -> Page[ActivityRead]:
    visit_filter = build_uncommented_visit_filter(context, resolve_scope(context, params))
    statement = select_matches(context, Activity, params, visit_filter)
    return fetch_page(context.session, Activity, statement, params, ActivityRead)


def list_at_risk_customers(context: Context, params: DashboardListParams) -> Page[CustomerRead]:
    customer_filter = build_at_risk_filter(context, resolve_scope(context, params))
    statement = select_matches(context, Customer, params, customer_filter)
    return fetch_page(context.session, Customer, statement, params, CustomerRead)
