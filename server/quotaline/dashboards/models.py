"""Partial covering indexes, which let the dashboard's aggregates skip the tables."""

from sqlalchemy import Index, text

from quotaline.activities.models import Activity
from quotaline.customers.models import Customer
from quotaline.opportunities.models import Opportunity

Index(
    "ix_opportunities_open_figures",
    Opportunity.company_id,
    Opportunity.expected_close,
    postgresql_include=[
        "owner_id",
        "customer_id",
        "stage_id",
        "currency",
        "amount",
        "probability",
        "last_activity_at",
    ],
    postgresql_where=text("closed_at IS NULL"),
)
Index(
    "ix_opportunities_lost_reasons",
    Opportunity.stage_id,
    Opportunity.closed_at,
    postgresql_include=["owner_id", "lost_reason"],
    postgresql_where=text("closed_at IS NOT NULL"),
)
Index(
    "ix_activities_completed_visits",
    Activity.company_id,
    Activity.completed_at,
    postgresql_include=["owner_id", "id"],
    postgresql_where=text("type = 'visit'"),
)
Index(
    "ix_customers_at_risk",
    Customer.company_id,
    postgresql_include=["owner_id", "territory_id"],
    postgresql_where=text("lifecycle = 'at_risk'"),
)
