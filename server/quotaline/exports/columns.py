"""The columns of each export. Their headers are ones that the import recognizes."""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import SQLColumnExpression, Text, cast, func, select
from sqlalchemy.orm import aliased

from quotaline.access.context import Context
from quotaline.access.visibility import IdColumn, build_read_filter, select_visible
from quotaline.activities.models import Activity
from quotaline.contacts.models import Contact
from quotaline.customers.models import Customer
from quotaline.exports.csv_stream import ExportColumn
from quotaline.leads.models import Lead
from quotaline.opportunities.line_item_text import format_line_items
from quotaline.opportunities.models import Opportunity
from quotaline.stages.queries import load_stages
from quotaline.territories.models import Territory
from quotaline.territories.paths import format_paths
from quotaline.users.models import User


def build_external_id(model: type[Customer | Opportunity]) -> SQLColumnExpression[Any]:
    return func.coalesce(model.external_id, cast(model.id, Text))


def build_owner_columns(context: Context, owner_id: IdColumn) -> list[ExportColumn]:
    statement = select(User.id, User.display_name, User.email).where(User.company_id == context.company.id)
    users = context.session.execute(statement).all()
    return [
        ExportColumn("Owner", owner_id, {user.id: user.display_name for user in users}.get),
        ExportColumn("Owner email", owner_id, {user.id: user.email for user in users}.get),
    ]


def build_lead_columns(context: Context) -> list[ExportColumn]:
    return [
        ExportColumn("Name", Lead.name),
        ExportColumn("Company", Lead.company),
        ExportColumn("Phone", Lead.phone),
        ExportColumn("Email", Lead.email),
        ExportColumn("Notes", Lead.notes),
        ExportColumn("Status", Lead.status),
        ExportColumn("Disqualify reason", Lead.disqualify_reason),
        ExportColumn("Source", Lead.source),
        *build_owner_columns(context, Lead.owner_id),
        ExportColumn("Due at", Lead.due_at),
        ExportColumn("Created at", Lead.created_at),
    ]


def build_customer_columns(context: Context) -> list[ExportColumn]:
    path_by_id = format_paths(context.session.scalars(select_visible(context, Territory)))
    return [
        ExportColumn("Name", Customer.name),
        ExportColumn("Lifecycle", Customer.lifecycle),
        *build_owner_columns(context, Customer.owner_id),
        ExportColumn("Territory", Customer.territory_id, path_by_id.get),
        ExportColumn("Industry", Customer.industry),
        ExportColumn("Phone", Customer.phone),
        ExportColumn("Address", Customer.address),
        ExportColumn("Last contacted at", Customer.last_contact_at),
        ExportColumn("Created at", Customer.created_at),
        ExportColumn("External ID", build_external_id(Customer)),
    ]


def build_contact_columns() -> list[ExportColumn]:
    """For a statement that joins each contact's customer."""
    return [
        ExportColumn("Name", Contact.name),
        ExportColumn("Job title", Contact.title),
        ExportColumn("Phone", Contact.phone),
        ExportColumn("Email", Contact.email),
        ExportColumn("Customer", Customer.name),
        ExportColumn("Customer ID", build_external_id(Customer)),
    ]


def build_opportunity_columns(context: Context) -> list[ExportColumn]:
    time_zone = ZoneInfo(context.company.time_zone)
    stage_name_by_id = {stage.id: stage.name for stage in load_stages(context.session, context.company.id)}
    customer = aliased(Customer)
    customer_id = select(build_external_id(customer)).where(customer.id == Opportunity.customer_id)

    def format_exact_instant(instant: datetime) -> str:
        return instant.astimezone(time_zone).isoformat()

    return [
        ExportColumn("Title", Opportunity.title),
        ExportColumn("Customer", Opportunity.customer_name),
        *build_owner_columns(context, Opportunity.owner_id),
        ExportColumn("Stage", Opportunity.stage_id, stage_name_by_id.get),
        ExportColumn("Amount", Opportunity.amount),
        ExportColumn("Currency", Opportunity.currency),
        ExportColumn("Probability", Opportunity.probability),
        ExportColumn("Expected close", Opportunity.expected_close),
        # Excel sorts and groups the day. The exact instant, which it shows as text, is for an import.
        ExportColumn(
            "Close date", Opportunity.closed_at, lambda instant: instant.astimezone(time_zone).date()
        ),
        ExportColumn("Closed at", Opportunity.closed_at, format_exact_instant),
        ExportColumn("Lost reason", Opportunity.lost_reason),
        ExportColumn("Line items", Opportunity.line_items, format_line_items),
        ExportColumn("Created at", Opportunity.created_at),
        ExportColumn("Customer ID", customer_id.scalar_subquery()),
        ExportColumn("External ID", build_external_id(Opportunity)),
    ]


def build_activity_columns(context: Context) -> list[ExportColumn]:
    # An activity can be readable when its opportunity is not.
    opportunity_title = select(Opportunity.title).where(
        Opportunity.id == Activity.opportunity_id, build_read_filter(context, Opportunity)
    )
    return [
        ExportColumn("Type", Activity.type),
        ExportColumn("Subject", Activity.subject),
        *build_owner_columns(context, Activity.owner_id),
        ExportColumn("Customer", Activity.customer_name),
        ExportColumn("Lead", Activity.lead_name),
        ExportColumn("Opportunity", opportunity_title.scalar_subquery()),
        ExportColumn("Due at", Activity.due_at),
        ExportColumn("Completed at", Activity.completed_at),
        ExportColumn("Outcome", Activity.outcome),
        ExportColumn("Notes", Activity.notes),
        ExportColumn("Result", Activity.result),
        ExportColumn("Check-in at", Activity.check_in_at),
        ExportColumn("Check-out at", Activity.check_out_at),
        ExportColumn("Latitude", Activity.check_in_lat),
        ExportColumn("Longitude", Activity.check_in_lng),
        ExportColumn("Created at", Activity.created_at),
    ]
