from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.leads.models import LeadStatus
from quotaline.notifications.models import Notification
from tests.support.rows import insert_lead, insert_opportunity

CALL = {"type": "call", "subject": "Pricing"}


@pytest.fixture
def call(org, customer):
    return org.rep.create("activities", **CALL, customerId=customer["id"])


def test_new_activity_belongs_to_its_creator_and_names_its_customer(org, call):
    assert (call["ownerId"], call["customerName"], call["done"]) == (org.rep.id, "Borealis Logistics", False)


def test_activity_on_an_opportunity_is_listed_on_it_and_on_its_customer(org, customer):
    opportunity = insert_opportunity(org, org.rep, customer)

    activity = org.rep.create("activities", **CALL, opportunityId=str(opportunity.id))

    assert org.rep.list("activities", opportunityId=opportunity.id) == [activity]
    assert org.rep.list("activities", customerId=customer["id"]) == [activity]


def test_opportunitys_customer_replaces_the_requested_one(org, customer):
    opportunity = insert_opportunity(org, org.rep, customer)
    other_customer = org.rep.create("customers", name="Cobalt")

    activity = org.rep.create(
        "activities", **CALL, opportunityId=str(opportunity.id), customerId=other_customer["id"]
    )

    assert activity["customerId"] == customer["id"]


def test_opportunitys_owner_creates_without_reading_its_customer(org, customer):
    opportunity = insert_opportunity(org, org.south_rep, customer)

    activity = org.south_rep.create(
        "activities", **CALL, opportunityId=str(opportunity.id), customerId=customer["id"]
    )

    assert activity["customerName"] == "Borealis Logistics"


def test_activity_on_a_converted_lead_joins_its_customer(org, customer):
    lead = insert_lead(org.rep, status=LeadStatus.CONVERTED, converted_customer_id=UUID(customer["id"]))

    activity = org.rep.create("activities", **CALL, leadId=str(lead.id))

    assert (activity["customerId"], activity["leadName"]) == (customer["id"], "Omar Haddad")


@pytest.mark.parametrize("field_name", ["customerId", "leadId", "opportunityId"])
@pytest.mark.parametrize("method", ["POST", "PATCH"])
def test_parent_outside_the_scope_is_refused(org, other_org, customer, field_name, method):
    parent_id = {
        "customerId": customer["id"],
        "leadId": str(insert_lead(org.rep).id),
        "opportunityId": str(insert_opportunity(org, org.rep, customer).id),
    }[field_name]

    def link_parent(actor):
        if method == "POST":
            return actor.post("/activities", CALL | {field_name: parent_id})
        return actor.update("activities", actor.create("activities", **CALL), **{field_name: parent_id})

    assert (link_parent(org.south_rep).status_code, link_parent(other_org.admin).status_code) == (403, 404)


@pytest.mark.parametrize(("routed_hours_ago", "expected_status"), [(23, 201), (25, 403)])
def test_creator_follows_up_on_a_routed_lead_for_24_hours(org, routed_hours_ago, expected_status):
    routed_at = get_current_time() - timedelta(hours=routed_hours_ago)
    lead = insert_lead(org.south_rep, created_by_id=UUID(org.rep.id), routed_at=routed_at)

    response = org.rep.post("/activities", CALL | {"leadId": str(lead.id), "done": True})

    assert response.status_code == expected_status


def test_colleague_reads_but_cannot_change_an_activity(org, call):
    assert org.colleague.read("activities", call) == call
    assert org.colleague.update("activities", call, done=True).status_code == 403
    assert org.colleague.delete(f"/activities/{call['id']}", version=1).status_code == 403


def test_rep_of_another_territory_cannot_read_an_activity(org, call):
    assert org.south_rep.get(f"/activities/{call['id']}").status_code == 403
    assert org.south_rep.list("activities") == []


def test_owner_edits_an_activity_whose_customer_moved_out_of_reach(org, customer, call):
    org.admin.update("customers", customer, ownerId=org.south_rep.id, territoryId=org.south_id)

    response = org.rep.update("activities", call, done=True, customerId=customer["id"])

    assert response.status_code == 200


def test_stale_version_returns_409_with_the_current_record(org, call):
    current_record = org.manager.update("activities", call, subject="Renewal").json()

    response = org.rep.update("activities", call, done=True)

    assert (response.status_code, response.json()["currentRecord"]) == (409, current_record)


def test_rep_cannot_assign_to_a_colleague(org):
    assert org.rep.post("/activities", CALL | {"ownerId": org.colleague.id}).status_code == 403


def test_reassignment_notifies_the_new_owner(org, call):
    org.manager.update("activities", call, ownerId=org.colleague.id)

    with open_transaction() as session:
        assert session.scalars(select(Notification.user_id)).all() == [UUID(org.colleague.id)]


def test_changing_the_customer_changes_its_name(org, call):
    other_customer = org.rep.create("customers", name="Cobalt")

    assert (
        org.rep.update("activities", call, customerId=other_customer["id"]).json()["customerName"] == "Cobalt"
    )


def test_completion_time_is_the_time_of_the_users_action(org, call):
    occurred_at = (get_current_time() - timedelta(days=2)).strftime("%Y-%m-%dT%H:%M:%SZ")

    completed_call = org.rep.update("activities", call, done=True, occurredAt=occurred_at).json()

    assert completed_call["completedAt"] == occurred_at


def test_editing_a_completed_activity_keeps_its_completion_time(org):
    call = org.rep.create("activities", **CALL, done=True)

    assert org.rep.update("activities", call, notes="Sent").json()["completedAt"] == call["completedAt"]


def test_reopening_clears_the_completion_time(org):
    call = org.rep.create("activities", **CALL, done=True)

    assert org.rep.update("activities", call, done=False).json()["completedAt"] is None


def test_changing_a_calls_type_clears_its_outcome(org):
    call = org.rep.create("activities", **CALL, done=True, outcome="voicemail")

    assert org.rep.update("activities", call, type="task").json()["outcome"] is None


def test_deleted_activity_returns_404(org, call):
    assert org.rep.delete(f"/activities/{call['id']}", version=1).status_code == 204
    assert org.rep.get(f"/activities/{call['id']}").status_code == 404
