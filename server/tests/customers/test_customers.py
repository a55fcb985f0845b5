from uuid import UUID

import pytest

from quotaline.activities.models import Activity
from quotaline.core.database import open_transaction
from quotaline.opportunities.models import Opportunity
from tests.support.rows import insert_activity, insert_opportunity


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis Logistics", phone="+1 (202) 555-0101")


def test_new_customer_gets_its_creators_territory(org, customer):
    assert (customer["ownerId"], customer["territoryId"]) == (org.rep.id, org.north_a_id)


def test_creator_without_a_territory_makes_a_customer_without_one(org, customer):
    unassigned_customer = org.admin.create("customers", name="Cobalt")

    assert org.admin.list("customers", hasTerritory=False) == [unassigned_customer]


def test_rep_cannot_create_in_another_territory(org):
    assert org.rep.post("/customers", {"name": "Cobalt", "territoryId": org.south_id}).status_code == 403


def test_update_increments_the_version(org, customer):
    updated_customer = org.colleague.update("customers", customer, industry="Transport").json()

    assert (updated_customer["version"], updated_customer["updatedById"]) == (2, org.colleague.id)


def test_stale_version_returns_409_with_the_current_record(org, customer):
    current_record = org.colleague.update("customers", customer, industry="Transport").json()

    response = org.rep.update("customers", customer, industry="Food")

    assert (response.status_code, response.json()["currentRecord"]) == (409, current_record)


def test_scope_is_checked_before_version(org, customer):
    assert org.south_rep.update("customers", customer | {"version": 9}, name="Mine").status_code == 403


def test_other_companys_customer_returns_404(other_org, customer):
    assert other_org.admin.get(f"/customers/{customer['id']}").status_code == 404


def test_rep_cannot_reassign(org, customer):
    assert org.colleague.update("customers", customer, ownerId=org.colleague.id).status_code == 403


def test_manager_cannot_reassign_outside_the_team(org, customer):
    assert org.manager.update("customers", customer, ownerId=org.south_rep.id).status_code == 403


def test_rename_updates_the_customers_opportunities(org, customer):
    opportunity = insert_opportunity(org, org.rep, customer)

    org.rep.update("customers", customer, name="Aurora")

    with open_transaction() as session:
        stored_opportunity = session.get_one(Opportunity, opportunity.id)
        assert (stored_opportunity.customer_name, stored_opportunity.version) == ("Aurora", 1)


def test_rep_cannot_delete(org, customer):
    assert org.rep.delete(f"/customers/{customer['id']}", version=1).status_code == 403


def test_customer_with_opportunities_cannot_be_deleted(org, customer):
    insert_opportunity(org, org.rep, customer)

    response = org.manager.delete(f"/customers/{customer['id']}", version=1)

    assert response.json()["code"] == "customer_has_opportunities"


def test_activities_remain_after_their_customer_is_deleted(org, customer):
    activity = insert_activity(org.rep, customer_id=UUID(customer["id"]))

    org.manager.delete(f"/customers/{customer['id']}", version=1)

    with open_transaction() as session:
        assert session.get_one(Activity, activity.id).customer_id is None


def test_search_finds_no_customer_of_another_territory(org, customer):
    assert org.south_rep.list("customers", query="Borealis") == []
