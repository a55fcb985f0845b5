"""Links an activity to its lead, opportunity and customer."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from quotaline.access.context import Context
from quotaline.access.records import (
    get_readable_record,
    lock_readable_record,
    lock_writable_record,
)
from quotaline.access.visibility import RecordT
from quotaline.activities.models import Activity
from quotaline.customers.lifecycle import lock_customer
from quotaline.customers.models import Customer
from quotaline.leads.models import Lead
from quotaline.opportunities.models import Opportunity

PARENT_ID_FIELDS = ("lead_id", "opportunity_id", "customer_id")

ParentIds = Mapping[str, UUID | None]


@dataclass(frozen=True)
class Parents:
    lead: Lead | None = None
    opportunity: Opportunity | None = None


def lock_row(session: Session, model: type[RecordT], record_id: UUID | None) -> RecordT | None:
    if record_id is None:
        return None
    return session.get(model, record_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_current_parents(session: Session, activity: Activity) -> Parents:
    """An activity's writer need not be able to read the parents that it already has."""
    return Parents(
        lock_row(session, Lead, activity.lead_id), lock_row(session, Opportunity, activity.opportunity_id)
    )


def lock_new_parents(context: Context, new_ids: ParentIds, current_parents: Parents) -> Parents:
    """Replace the parents that `new_ids` names, each of which must be within the caller's scope."""
    lead, opportunity = current_parents.lead, current_parents.opportunity
    if "lead_id" in new_ids:
        lead_id = new_ids["lead_id"]
        # The write filter also admits the creator of a lead that routing has just moved.
        lead = lock_writable_record(context, Lead, lead_id) if lead_id else None
    if "opportunity_id" in new_ids:
        opportunity_id = new_ids["opportunity_id"]
        opportunity = lock_readable_record(context, Opportunity, opportunity_id) if opportunity_id else None
    parents = Parents(lead, opportunity)
    customer_id = new_ids.get("customer_id")
    if customer_id and customer_id != derive_customer_id(parents):
        get_readable_record(context, Customer, customer_id)
    return parents


def derive_customer_id(parents: Parents) -> UUID | None:
    if parents.opportunity:
        return parents.opportunity.customer_id
    return parents.lead.converted_customer_id if parents.lead else None


def link_parents(session: Session, activity: Activity, parents: Parents) -> None:
    """Store the derived customer and the parents' names. The locks keep a concurrent rename out."""
    customer_id = derive_customer_id(parents) or activity.customer_id
    activity.customer_name = lock_customer(session, customer_id).name if customer_id else None
    activity.customer_id = customer_id
    activity.lead_name = parents.lead.name if parents.lead else None
