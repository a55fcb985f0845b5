from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from quotaline.core.database import open_transaction
from quotaline.leads.models import LeadStatus, RoutingStatus
from quotaline.territories.models import Territory
from quotaline.users.models import User
from tests.support.concurrency import run_concurrently
from tests.support.organization import insert_rows
from tests.support.rows import insert_lead


def insert_qualified_lead(owner, **values):
    defaults = {"company": "Cobalt Foods", "phone": "(202) 555-0101", "email": "omar@example.com"}
    return insert_lead(owner, status=LeadStatus.QUALIFIED, **(defaults | values))


def convert_lead(actor, lead, headers=None, **body):
    return actor.post(f"/leads/{lead.id}/convert", {"version": lead.version, **body}, headers=headers)


@pytest.fixture
def lead(org):
    return insert_qualified_lead(org.rep)


def test_conversion_creates_a_customer_from_the_leads_company(org, lead):
    converted_lead = convert_lead(org.rep, lead).json()

    [customer] = org.rep.list("customers")
    assert (converted_lead["status"], converted_lead["convertedCustomerId"]) == ("converted", customer["id"])
    assert (customer["name"], customer["phone"]) == ("Cobalt Foods", "(202) 555-0101")
    assert (customer["ownerId"], customer["territoryId"]) == (org.rep.id, org.north_a_id)


def test_lead_without_a_company_names_the_customer_after_the_person(org):
    convert_lead(org.rep, insert_qualified_lead(org.rep, company=""))

    assert org.rep.list("customers")[0]["name"] == "Omar Haddad"


def test_conversion_adds_the_person_as_a_contact(org, lead):
    customer_id = convert_lead(org.rep, lead).json()["convertedCustomerId"]

    [contact] = org.rep.list("contacts", customerId=customer_id)
    assert (contact["name"], contact["phone"], contact["email"]) == (lead.name, lead.phone, lead.email)


def test_conversion_uses_the_clients_ids(org, lead):
    customer_id, contact_id, opportunity_id = (str(uuid4()) for _ in range(3))

    converted_lead = convert_lead(
        org.rep,
        lead,
        customer={"id": customer_id},
        contactId=contact_id,
        opportunity={"id": opportunity_id, "title": "Cold chain", "amount": "1200.50"},
    ).json()

    opportunity = org.rep.read("opportunities", {"id": opportunity_id})
    assert (opportunity["customerId"], opportunity["amount"]) == (customer_id, "1200.50")
    assert converted_lead["convertedOpportunityId"] == opportunity_id
    assert org.rep.read("contacts", {"id": contact_id})["customerId"] == customer_id


def test_conversion_attaches_the_follow_ups_to_the_customer(org, lead):
    call = org.rep.create("activities", type="call", subject="Intro", leadId=str(lead.id))

    customer_id = convert_lead(org.rep, lead).json()["convertedCustomerId"]

    [activity] = org.rep.list("activities", customerId=customer_id)
    assert (activity["id"], activity["customerName"], activity["version"]) == (call["id"], "Cobalt Foods", 1)


def test_last_connected_follow_up_becomes_the_customers_last_contact(org, lead):
    call = {"type": "call", "subject": "Intro", "leadId": str(lead.id), "done": True}
    connected_call = org.rep.create("activities", **call, outcome="connected")
    org.rep.create("activities", **call, outcome="no_answer")

    convert_lead(org.rep, lead)

    assert org.rep.list("customers")[0]["lastContactAt"] == connected_call["completedAt"]


def test_leads_owner_owns_what_a_managers_conversion_creates(org, lead):
    convert_lead(org.manager, lead, opportunity={"title": "Cold chain"})

    created_records = org.manager.list("customers") + org.manager.list("opportunities")
    assert [record["ownerId"] for record in created_records] == [org.rep.id, org.rep.id]


def test_manager_owns_the_customer_when_the_leads_owner_is_deactivated(org, lead):
    with open_transaction() as session:
        session.execute(update(User).where(User.id == lead.owner_id).values(active=False))

    convert_lead(org.manager, lead)

    assert org.manager.list("customers")[0]["ownerId"] == org.manager.id


def test_conversion_requires_a_territory_when_the_owner_has_several(org, lead):
    insert_rows(Territory(company_id=lead.company_id, name="West", member_ids=[UUID(org.rep.id)]))

    assert convert_lead(org.rep, lead).json()["fieldErrors"] == {"territoryId": "required"}


def test_conversion_cancels_pending_routing(org):
    lead = insert_qualified_lead(org.rep, routing_status=RoutingStatus.PENDING)

    assert convert_lead(org.rep, lead).json()["routingStatus"] is None


@pytest.mark.parametrize("status", ["new", "contacted", "disqualified"])
def test_convert_lead_returns_422_when_status_is_not_qualified(org, status):
    response = convert_lead(org.rep, insert_lead(org.rep, status=LeadStatus(status)))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_lead_transition")


def test_convert_lead_returns_403_for_a_colleagues_lead(org, lead):
    assert convert_lead(org.colleague, lead).status_code == 403


def test_refused_opportunity_rolls_back_the_whole_conversion(org, lead):
    response = convert_lead(org.rep, lead, opportunity={"title": "Cold chain", "amount": "10.005"})

    assert response.status_code == 422
    assert org.rep.list("customers") == org.rep.list("contacts") == []
    assert org.rep.get(f"/leads/{lead.id}").json()["status"] == "qualified"


@pytest.mark.parametrize(
    "customer_fields",
    [{"name": "omar haddad"}, {"name": "COBALT FOODS"}, {"name": "Alder", "phone": "+1 202 555 0101"}],
)
def test_duplicate_by_name_company_or_phone_is_offered_for_linking(org, lead, customer_fields):
    customer = org.colleague.create("customers", **customer_fields)

    response = convert_lead(org.rep, lead)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_customer")
    assert response.json()["matchingCustomers"] == [customer]


def test_edited_customer_name_is_checked_for_duplicates(org, lead):
    org.rep.create("customers", name="Alder")

    assert convert_lead(org.rep, lead, customer={"name": "Alder"}).status_code == 409


def test_unreadable_duplicate_is_reported_without_any_detail(org, lead):
    org.south_rep.create("customers", name="Cobalt Foods")

    error = convert_lead(org.rep, lead).json()

    assert error.keys() == {"code", "detail", "matchingCustomers", "hasHiddenMatch"}
    assert (error["matchingCustomers"], error["hasHiddenMatch"]) == ([], True)


def test_other_companys_customer_is_not_a_duplicate(org, other_org, lead):
    other_org.rep.create("customers", name="Cobalt Foods")

    assert convert_lead(org.rep, lead).status_code == 200


def test_allow_duplicate_creates_a_second_customer(org, lead):
    org.south_rep.create("customers", name="Cobalt Foods")

    convert_lead(org.rep, lead, allowDuplicate=True)

    assert len(org.admin.list("customers")) == 2


def test_matching_customers_runs_the_duplicate_check_without_converting(org, lead):
    customer = org.rep.create("customers", name="Cobalt Foods")
    org.south_rep.create("customers", name="Omar Haddad")

    matches = org.rep.get(f"/leads/{lead.id}/matching-customers").json()

    assert matches == {"matchingCustomers": [customer], "hasHiddenMatch": True}


def test_linking_converts_the_lead_and_leaves_the_customer_unchanged(org, lead):
    customer = org.colleague.create("customers", name="Cobalt Foods")

    converted_lead = convert_lead(org.rep, lead, linkCustomerId=customer["id"]).json()

    assert (converted_lead["status"], converted_lead["convertedCustomerId"]) == ("converted", customer["id"])
    assert org.rep.list("customers") == [customer]


@pytest.mark.parametrize(("email", "expected_count"), [("OMAR@example.com", 1), ("old@example.com", 2)])
def test_linking_adds_a_contact_unless_the_customer_has_the_same_details(org, lead, email, expected_count):
    customer = org.rep.create("customers", name="Cobalt Foods")
    org.rep.create("contacts", customerId=customer["id"], name=lead.name, phone="+12025550101", email=email)

    convert_lead(org.rep, lead, linkCustomerId=customer["id"])

    assert len(org.rep.list("contacts")) == expected_count


def test_linking_an_unreadable_customer_returns_403(org, lead):
    customer = org.south_rep.create("customers", name="Cobalt Foods")

    assert convert_lead(org.rep, lead, linkCustomerId=customer["id"]).status_code == 403


def test_linking_and_creating_together_returns_422(org, lead):
    assert convert_lead(org.rep, lead, linkCustomerId=str(uuid4()), customer={}).status_code == 422


def test_retry_with_the_same_key_returns_the_first_response(org, lead):
    responses = [convert_lead(org.rep, lead, {"Idempotency-Key": "convert-1"}) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert len(org.rep.list("customers")) == 1


def test_converting_again_on_the_current_version_returns_422(org, lead):
    version = convert_lead(org.rep, lead).json()["version"]

    response = convert_lead(org.rep, lead, version=version, allowDuplicate=True)

    assert response.json()["code"] == "lead_converted"


def test_concurrent_conversions_of_one_lead_create_one_customer(org, lead):
    responses = run_concurrently(*[lambda: convert_lead(org.rep, lead, allowDuplicate=True)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert len(org.rep.list("customers")) == len(org.rep.list("contacts")) == 1


def test_concurrent_conversions_of_one_companys_leads_create_one_customer(org):
    leads = [insert_qualified_lead(org.rep, name=f"Person {index}", phone="") for index in range(6)]

    run_concurrently(*(lambda lead=lead: convert_lead(org.rep, lead) for lead in leads))

    assert len(org.rep.list("customers")) == 1
