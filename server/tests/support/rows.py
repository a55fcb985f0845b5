"""Inserts rows directly, for tests whose subject is not the endpoint that creates them."""

from uuid import UUID

from quotaline.activities.models import Activity, ActivityType
from quotaline.core.clock import get_current_time
from quotaline.leads.models import Lead
from quotaline.opportunities.models import Opportunity
from tests.support.organization import insert_rows


def insert_owned_row(model, owner, values):
    return insert_rows(model(company_id=UUID(owner.company_id), owner_id=UUID(owner.id), **values))


def insert_lead(owner, **values):
    return insert_owned_row(Lead, owner, {"name": "Omar Haddad", "created_by_id": UUID(owner.id), **values})


def insert_activity(owner, **values):
    return insert_owned_row(Activity, owner, {"type": ActivityType.CALL, "subject": "Call", **values})


def insert_opportunity(org, owner, customer, stage_name="Discovery", **values):
    defaults = {
        "customer_id": UUID(customer["id"]),
        "customer_name": customer["name"],
        "title": "Fleet tracking",
        "currency": "USD",
        "stage_id": UUID(org.stage_ids[stage_name]),
        "stage_entered_at": get_current_time(),
        "last_activity_at": get_current_time(),
        "probability": 20,
    }
    return insert_owned_row(Opportunity, owner, defaults | values)
