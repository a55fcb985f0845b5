from uuid import uuid4

import pytest

from quotaline.core.clock import get_current_time
from quotaline.leads.models import LeadStatus, RoutingStatus
from tests.support.rows import insert_lead, insert_opportunity


def reassign(actor, entity, record_ids, path="/reassignments", **changes):
    return actor.post(path, {"entity": entity, "recordIds": list(map(str, record_ids)), **changes})


def test_each_record_gets_the_new_owner_and_a_new_version(org):
    lead_ids = [insert_lead(org.rep).id, insert_lead(org.manager).id]

    response = reassign(org.manager, "leads", lead_ids, ownerId=org.colleague.id)

    assert response.json()["changedCount"] == 2
    assert [(lead["version"], lead["updatedById"]) for lead in org.colleague.list("leads")] == [
        (2, org.manager.id)
    ] * 2


def test_batch_notifies_the_new_owner_once(org):
    lead_ids = [insert_lead(org.rep).id for _ in range(3)]

    reassign(org.manager, "leads", lead_ids, ownerId=org.colleague.id)

    (notification,) = org.colleague.list("notifications")
    assert (notification["entity"], notification["recordCount"]) == ("leads", 3)


def test_single_record_is_named_in_the_notification(org, customer):
    reassign(org.manager, "customers", [customer["id"]], ownerId=org.colleague.id)

    (notification,) = org.colleague.list("notifications")
    assert (notification["recordId"], notification["subject"]) == (customer["id"], "Borealis Logistics")


def test_record_that_already_has_the_owner_is_unchanged(org, customer):
    reassign(org.manager, "customers", [customer["id"]], ownerId=org.rep.id)

    assert org.rep.read("customers", customer) == customer
    assert org.rep.list("notifications") == []


def test_converted_lead_keeps_its_owner(org):
    lead = insert_lead(org.rep, status=LeadStatus.CONVERTED)

    result = reassign(org.manager, "leads", [lead.id], ownerId=org.colleague.id).json()

    assert (result["changedCount"], result["closedCount"], org.colleague.list("leads")) == (0, 1, [])


def test_closed_opportunity_keeps_its_owner(org, customer):
    opportunity = insert_opportunity(org, org.rep, customer, "Won", closed_at=get_current_time())

    reassign(org.manager, "opportunities", [opportunity.id], ownerId=org.colleague.id)

    assert org.rep.read("opportunities", {"id": opportunity.id})["ownerId"] == org.rep.id


@pytest.mark.parametrize("owner_attribute", ["rep", "colleague"])
def test_assignment_ends_pending_routing(org, owner_attribute):
    lead = insert_lead(org.rep, routing_status=RoutingStatus.PENDING)

    reassign(org.manager, "leads", [lead.id], ownerId=getattr(org, owner_attribute).id)

    assert org.manager.read("leads", {"id": lead.id})["routingStatus"] is None


def test_customers_can_be_given_a_territory(org):
    customer = org.admin.create("customers", name="Cobalt Foods")

    reassign(org.admin, "customers", [customer["id"]], territoryId=org.south_id)

    assert org.south_rep.read("customers", customer)["ownerId"] == org.admin.id


def test_preview_changes_nothing(org, customer):
    response = reassign(
        org.manager, "customers", [customer["id"]], "/reassignments/preview", ownerId=org.colleague.id
    )

    assert (response.json()["changedCount"], org.rep.read("customers", customer)) == (1, customer)


def test_preview_counts_customers_that_the_new_owner_cannot_read(org, customer):
    customers = [
        customer,
        org.admin.create("customers", name="Without a territory"),
        org.south_rep.create("customers", name="Cobalt Foods"),
    ]
    opportunity_ids = [insert_opportunity(org, org.rep, customer).id for customer in customers]

    response = reassign(
        org.admin, "opportunities", opportunity_ids, "/reassignments/preview", ownerId=org.south_rep.id
    )

    assert response.json()["hiddenCustomerCount"] == 2


def test_one_record_outside_the_scope_refuses_the_whole_selection(org):
    lead_ids = [insert_lead(org.rep).id, insert_lead(org.south_rep).id]

    assert reassign(org.manager, "leads", lead_ids, ownerId=org.colleague.id).status_code == 403
    assert org.colleague.list("leads") == []


def test_unknown_record_returns_404(org):
    assert reassign(org.admin, "leads", [uuid4()], ownerId=org.rep.id).status_code == 404


def test_other_companys_record_returns_404(other_org, customer):
    assert (
        reassign(other_org.admin, "customers", [customer["id"]], ownerId=other_org.rep.id).status_code == 404
    )


def test_rep_cannot_take_a_colleagues_customer(org, customer):
    assert reassign(org.colleague, "customers", [customer["id"]], ownerId=org.colleague.id).status_code == 403


def test_manager_cannot_reassign_outside_the_team(org, customer):
    assert reassign(org.manager, "customers", [customer["id"]], ownerId=org.south_rep.id).status_code == 403


def test_manager_cannot_move_customers_outside_the_subtree(org, customer):
    assert reassign(org.manager, "customers", [customer["id"]], territoryId=org.south_id).status_code == 403


def test_deactivated_user_gets_no_records(org, customer):
    org.admin.patch(f"/users/{org.colleague.id}", {"version": 1, "active": False})

    response = reassign(org.manager, "customers", [customer["id"]], ownerId=org.colleague.id)

    assert response.json()["fieldErrors"] == {"ownerId": "user_inactive"}


def test_owner_or_territory_is_required(org, customer):
    assert reassign(org.admin, "customers", [customer["id"]]).json()["fieldErrors"] == {"ownerId": "required"}


def test_only_customers_take_a_territory(org):
    response = reassign(org.admin, "leads", [insert_lead(org.rep).id], territoryId=org.south_id)

    assert response.json()["fieldErrors"] == {"territoryId": "invalid"}


def test_each_record_gets_a_history_entry_with_its_own_previous_values(org, customer):
    customers = [customer, org.admin.create("customers", name="Cobalt Foods")]

    reassign(
        org.admin,
        "customers",
        [item["id"] for item in customers],
        ownerId=org.rep.id,
        territoryId=org.south_id,
    )

    entries = [org.admin.list("history", entity="customers", recordId=item["id"])[0] for item in customers]
    assert [{change["field"]: change["oldValue"] for change in entry["changes"]} for entry in entries] == [
        {"territoryId": customer["territoryId"]},
        {"ownerId": org.admin.id, "territoryId": None},
    ]


def test_assignment_keeps_the_routed_status(org):
    lead = insert_lead(org.rep, routing_status=RoutingStatus.ROUTED)

    reassign(org.manager, "leads", [lead.id], ownerId=org.colleague.id)

    assert org.manager.read("leads", {"id": lead.id})["routingStatus"] == "routed"
