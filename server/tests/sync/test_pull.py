from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from quotaline.contacts.models import Contact
from quotaline.core.clock import get_current_time
from quotaline.core.database import create_session
from quotaline.customers.models import Customer
from quotaline.leads.models import LeadStatus
from quotaline.sync import service, working_set
from tests.support.organization import insert_rows
from tests.support.pulls import get_changed_ids, pull_page
from tests.support.rows import insert_activity, insert_lead, insert_opportunity


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


def test_first_pull_is_a_reset_with_the_working_set(org, customer):
    page = pull_page(org.colleague)

    assert page["isReset"]
    assert page["changedRecords"]["customers"] == [customer]
    assert len(page["changedRecords"]["stages"]) == 5


def test_pull_without_differences_returns_the_same_cursor(org, customer):
    first_page = pull_page(org.rep)

    second_page = pull_page(org.rep, first_page)

    assert (second_page["cursor"], second_page["isReset"]) == (first_page["cursor"], False)


def test_pull_returns_only_the_edited_record(org, customer):
    org.rep.create("customers", name="Cobalt")
    first_page = pull_page(org.rep)
    org.colleague.update("customers", customer, industry="Transport")

    assert get_changed_ids(pull_page(org.rep, first_page), "customers") == [customer["id"]]


def test_record_that_leaves_the_scope_is_removed_with_its_children(org, customer):
    contact = insert_rows(
        Contact(company_id=UUID(org.company_id), customer_id=UUID(customer["id"]), name="Ines")
    )
    first_page = pull_page(org.colleague)
    org.admin.update("customers", customer, territoryId=org.south_id)

    removed_ids = pull_page(org.colleague, first_page)["removedIds"]

    assert (removed_ids["customers"], removed_ids["contacts"]) == ([customer["id"]], [str(contact.id)])


def test_late_commit_is_delivered(org, customer):
    with create_session() as session:
        session.get_one(Customer, UUID(customer["id"])).industry = "Transport"
        session.flush()
        org.rep.create("customers", name="Cobalt")
        first_page = pull_page(org.rep)
        session.commit()

    assert get_changed_ids(pull_page(org.rep, first_page), "customers") == [customer["id"]]


def test_pull_holds_nothing_from_another_territory(org, customer):
    opportunity = insert_opportunity(org, org.rep, customer)
    insert_activity(org.rep, customer_id=opportunity.customer_id, opportunity_id=opportunity.id)
    insert_lead(org.rep)

    page = pull_page(org.south_rep)

    entity_names = {name for name, records in page["changedRecords"].items() if records}
    assert entity_names == {"companies", "users", "territories", "stages"}


@pytest.mark.parametrize("cursor", ["broken", "00000000-0000-4000-8000-000000000000"])
def test_unknown_cursor_causes_a_reset(org, cursor):
    assert pull_page(org.rep, {"cursor": cursor})["isReset"]


def test_other_users_cursor_causes_a_reset(org):
    assert pull_page(org.rep, pull_page(org.colleague))["isReset"]


def test_expired_cursor_causes_a_reset(org):
    first_page = pull_page(org.rep)
    with time_machine.travel(get_current_time() + timedelta(days=20)):
        org.rep.get("/me")

    with time_machine.travel(get_current_time() + timedelta(days=31)):
        assert pull_page(org.rep, first_page)["isReset"]


def test_cursor_survives_a_lost_response(org, customer):
    first_page = pull_page(org.rep)
    org.rep.update("customers", customer, industry="Transport")
    pull_page(org.rep, first_page)

    repeated_page = pull_page(org.rep, first_page)

    assert (repeated_page["isReset"], get_changed_ids(repeated_page, "customers")) == (
        False,
        [customer["id"]],
    )


def test_pages_deliver_each_record_once(org, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 4)
    expected_ids = [org.rep.create("customers", name=f"Customer {index}")["id"] for index in range(9)]

    pages = [pull_page(org.rep)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(org.rep, pages[-1]))

    assert sorted(id_ for page in pages for id_ in get_changed_ids(page, "customers")) == sorted(expected_ids)


def test_record_deleted_between_pages_is_removed(org, monkeypatch):
    customers = [org.rep.create("customers", name=f"Customer {index}") for index in range(2)]
    first_page = pull_page(org.rep)
    for customer in customers:
        org.rep.update("customers", customer, industry="Transport")
    monkeypatch.setattr(service, "PAGE_SIZE", 1)
    partial_page = pull_page(org.rep, first_page)
    (deferred_id,) = {customer["id"] for customer in customers} - {
        *get_changed_ids(partial_page, "customers")
    }
    org.manager.delete(f"/customers/{deferred_id}", version=2)

    assert pull_page(org.rep, partial_page)["removedIds"]["customers"] == [deferred_id]


def test_truncated_entity_keeps_open_records_first(org, monkeypatch):
    monkeypatch.setattr(working_set, "OWN_RECORD_LIMIT", 1)
    open_lead = insert_lead(org.rep)
    insert_lead(org.rep, status=LeadStatus.DISQUALIFIED)

    page = pull_page(org.rep)

    assert get_changed_ids(page, "leads") == [str(open_lead.id)]
    assert page["truncatedEntities"] == page["truncatedOwnEntities"] == ["leads"]


def test_entity_with_all_own_records_is_truncated_only_for_others(org, customer, monkeypatch):
    monkeypatch.setitem(working_set.OTHER_RECORD_LIMITS, "customers", 1)

    page = pull_page(org.colleague)

    assert "customers" in page["truncatedEntities"]
    assert page["truncatedOwnEntities"] == []
