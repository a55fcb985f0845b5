from typing import Annotated

from fastapi import Query

from quotaline.activities.schemas import ActivityRead
from quotaline.auth.dependencies import ReadContext
from quotaline.core.pagination import Page
from quotaline.core.routing import create_router
from quotaline.customers.schemas import CustomerRead
from quotaline.dashboards import lists
from quotaline.dashboards.schemas import (
    DashboardListParams,
    DashboardOpportunityParams,
    DashboardParams,
    DashboardRead,
)
from quotaline.dashboards.service import compute_dashboard
from quotaline.opportunities.schemas import OpportunityRead

router = create_router("dashboard", "/dashboard")


@router.get("")
def get_dashboard(context: ReadContext, params: Annotated[DashboardParams, Query()]) -> DashboardRead:
    return compute_dashboard(context, params)


@router.get("/opportunities")
def list_dashboard_opportunities(
    context: ReadContext, params: Annotated[DashboardOpportunityParams, Query()]
) -> Page[OpportunityRead]:
    return lists.list_opportunities(context, params)


@router.get("/uncommented-visits")
def list_uncommented_visits(
    context: ReadContext, params: Annotated[DashboardListParams, Query()]
) -> Page[ActivityRead]:
    return lists.list_uncommented_visits(context, params)


@router.get("/at-risk-customers")
def list_at_risk_customers(
    context: ReadContext, params: Annotated[DashboardListParams, Query()]
) -> Page[CustomerRead]:
    return lists.list_at_risk_customers(context, params)
