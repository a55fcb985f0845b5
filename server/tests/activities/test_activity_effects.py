from datetime import datetime, timedelta
from functools import partial

import pytest

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.leads.models import LeadStatus
from tests.support.concurrency import run_concurrently
from tests.support.rows import insert_lead, insert_opportunity


def reload_row(row):
    with open_transaction() as session:
        return session.get_one(type(row), row.id)


def log_activity(actor, **fields):
    return actor.create("activities", **{"type": "call", "subject": "Pricing", "done": True, **fields})


@pytest.fixture
def opportunity(org, customer):
    last_week = get_current_time() - timedelta(days=7)
    return insert_opportunity(org, org.rep, customer, stage_entered_at=last_week, last_activity_at=last_week)


@pytest.mark.parametrize(
    ("fields", "is_contact"),
    [
        ({"outcome": "connected"}, True),
        ({}, True),
        ({"type": "meeting"}, True),
        ({"type": "email"}, True),
        ({"outcome": "no_answer"}, False),
        ({"outcome": "voicemail"}, False),
        ({"type": "task"}, False),
        ({"type": "visit"}, False),
        ({"type": "meeting", "done": False}, False),
    ],
)
def test_only_contact_returns_an_at_risk_customer_to_active(org, fields, is_contact):
    customer = org.rep.create("customers", name="Cobalt", lifecycle="at_risk")

    log_activity(org.rep, customerId=customer["id"], **fields)

    stored_customer = org.rep.read("customers", customer)
    assert (stored_customer["lifecycle"] == "active", stored_customer["version"]) == (is_contact, 1)


def test_reopening_restores_the_previous_last_contact(org, customer):
    first_call = log_activity(org.rep, customerId=customer["id"])
    second_call = log_activity(org.rep, customerId=customer["id"])

    org.rep.update("activities", second_call, done=False)

    assert org.rep.read("customers", customer)["lastContactAt"] == first_call["completedAt"]


def test_moving_a_contact_moves_the_last_contact_date(org, customer):
    other_customer = org.rep.create("customers", name="Cobalt")
    call = log_activity(org.rep, customerId=customer["id"])

    org.rep.update("activities", call, customerId=other_customer["id"])

    assert org.rep.read("customers", customer)["lastContactAt"] is None
    assert org.rep.read("customers", other_customer)["lastContactAt"] == call["completedAt"]


def test_concurrent_contacts_keep_the_latest_time(org, customer, opportunity):
    calls = run_concurrently(
        *[partial(log_activity, org.rep, opportunityId=str(opportunity.id))] * 3,
        *[partial(log_activity, org.colleague, customerId=customer["id"])] * 3,
    )

    assert org.rep.read("customers", customer)["lastContactAt"] == max(call["completedAt"] for call in calls)


def test_completion_moves_the_opportunitys_last_activity(org, opportunity):
    task = log_activity(org.rep, type="task", opportunityId=str(opportunity.id))

    stored_opportunity = reload_row(opportunity)
    assert stored_opportunity.last_activity_at == datetime.fromisoformat(task["completedAt"])
    assert stored_opportunity.version == 1


def test_deletion_restores_the_opportunitys_last_activity(org, opportunity):
    call = log_activity(org.rep, opportunityId=str(opportunity.id))

    org.rep.delete(f"/activities/{call['id']}", version=1)

    assert reload_row(opportunity).last_activity_at == opportunity.last_activity_at


@pytest.mark.parametrize(
    ("status", "done", "expected_status"),
    [
        (LeadStatus.NEW, True, LeadStatus.CONTACTED),
        (LeadStatus.NEW, False, LeadStatus.NEW),
        (LeadStatus.QUALIFIED, True, LeadStatus.QUALIFIED),
    ],
)
def test_logged_follow_up_makes_only_a_new_lead_contacted(org, status, done, expected_status):
    lead = insert_lead(org.rep, status=status)

    log_activity(org.rep, leadId=str(lead.id), done=done)

    stored_lead = reload_row(lead)
    assert (stored_lead.status, stored_lead.version) == (expected_status, 1)


def test_completing_a_planned_follow_up_makes_the_lead_contacted(org):
    lead = insert_lead(org.rep)
    call = log_activity(org.rep, leadId=str(lead.id), done=False)

    org.rep.update("activities", call, done=True)

    assert reload_row(lead).status is LeadStatus.CONTACTED
