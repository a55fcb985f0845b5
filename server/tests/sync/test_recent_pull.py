from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import update

from quotaline.core.clock import get_current_time
from quotaline.core.database import create_session, open_transaction
from quotaline.customers.models import Customer
from quotaline.sync import recent, service, working_set
from quotaline.sync.models import Manifest
from tests.support.pulls import get_changed_ids, pull_page
from tests.support.rows import insert_activity, insert_lead, insert_opportunity


def pull_recent_page(actor, previous_page):
    return pull_page(actor, previous_page, mode="recent")


def create_old_record(actor, collection, **fields):
    with time_machine.travel(get_current_time() - timedelta(minutes=10)):
        return actor.create(collection, **fields)


@pytest.fixture
def customer(org):
    return create_old_record(org.rep, "customers", name="Borealis")


@pytest.fixture
def page_before_deletion(org, customer):
    """Only a complete pull after this page removes `customer`."""
    page = pull_page(org.rep)
    org.manager.delete(f"/customers/{customer['id']}", version=1)
    return page


def test_pull_without_differences_returns_the_same_cursor(org):
    org.rep.create("customers", name="Cobalt")
    first_page = pull_page(org.rep)

    assert pull_recent_page(org.rep, first_page)["cursor"] == first_page["cursor"]


def test_edited_child_of_an_unchanged_parent_is_delivered(org, customer):
    contact = create_old_record(org.rep, "contacts", customerId=customer["id"], name="Ines")
    first_page = pull_page(org.colleague)
    org.rep.update("contacts", contact, title="Buyer")

    assert get_changed_ids(pull_recent_page(org.colleague, first_page), "contacts") == [contact["id"]]


def test_parent_that_enters_the_working_set_brings_its_old_children(org, customer, monkeypatch):
    monkeypatch.setitem(working_set.OTHER_RECORD_LIMITS, "customers", 1)
    contact = create_old_record(org.rep, "contacts", customerId=customer["id"], name="Ines")
    org.rep.create("customers", name="Cobalt")
    first_page = pull_page(org.colleague)
    org.rep.update("customers", customer, industry="Transport")

    assert get_changed_ids(pull_recent_page(org.colleague, first_page), "contacts") == [contact["id"]]


def test_late_commit_is_delivered(org, customer):
    with create_session() as session:
        session.get_one(Customer, UUID(customer["id"])).industry = "Transport"
        session.flush()
        first_page = pull_page(org.rep)
        session.commit()

    assert get_changed_ids(pull_recent_page(org.rep, first_page), "customers") == [customer["id"]]


def test_commit_later_than_the_margin_is_delivered_by_the_next_complete_pull(org):
    first_page = pull_page(org.rep)
    late_customer = create_old_record(org.rep, "customers", name="Borealis")
    org.rep.create("customers", name="Cobalt")

    complete_page = pull_page(org.rep, pull_recent_page(org.rep, first_page))

    assert get_changed_ids(complete_page, "customers") == [late_customer["id"]]


def test_delivered_record_is_removed_by_a_later_complete_pull(org):
    first_page = pull_page(org.rep)
    customer = org.rep.create("customers", name="Cobalt")
    recent_page = pull_recent_page(org.rep, first_page)
    org.manager.delete(f"/customers/{customer['id']}", version=1)

    assert pull_page(org.rep, recent_page)["removedIds"]["customers"] == [customer["id"]]


def test_pull_holds_nothing_from_another_territory_or_company(org, other_org):
    first_pages = [(actor, pull_page(actor)) for actor in (org.south_rep, other_org.admin)]
    customer = org.rep.create("customers", name="Cobalt")
    opportunity = insert_opportunity(org, org.rep, customer)
    activity = insert_activity(org.rep, customer_id=opportunity.customer_id, lead_id=insert_lead(org.rep).id)
    org.rep.create("contacts", customerId=customer["id"], name="Ines")
    org.manager.create("comments", activityId=str(activity.id), text="Well done")

    for actor, first_page in first_pages:
        assert not any(pull_recent_page(actor, first_page)["changedRecords"].values())


def test_truncation_of_the_last_complete_pull_is_repeated(org, monkeypatch):
    monkeypatch.setattr(working_set, "OWN_RECORD_LIMIT", 1)
    insert_lead(org.rep)
    first_page = pull_page(org.rep)
    insert_lead(org.rep)

    page = pull_recent_page(org.rep, pull_recent_page(org.rep, first_page))

    assert page["truncatedEntities"] == page["truncatedOwnEntities"] == ["leads"]


def test_unknown_cursor_causes_a_complete_reset(org, customer):
    page = pull_recent_page(org.rep, {"cursor": "unknown"})

    assert (page["isReset"], get_changed_ids(page, "customers")) == (True, [customer["id"]])


def test_pull_after_a_partial_page_is_complete(org, customer, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(service, "PAGE_SIZE", 1)
        partial_page = pull_page(org.rep)

    assert get_changed_ids(pull_recent_page(org.rep, partial_page), "customers") == [customer["id"]]


def test_pull_with_many_recent_records_is_complete(org, customer, page_before_deletion, monkeypatch):
    monkeypatch.setattr(recent, "RECENT_RECORD_LIMIT", 10)
    for _ in range(10):
        insert_lead(org.rep)

    assert pull_recent_page(org.rep, page_before_deletion)["removedIds"]["customers"] == [customer["id"]]


def test_pull_far_past_the_working_set_limit_is_complete(org, monkeypatch):
    for index in range(12):
        create_old_record(org.rep, "customers", name=f"Customer {index}")
    first_page = pull_page(org.rep)
    monkeypatch.setattr(recent, "RECENT_RECORD_LIMIT", 10)
    monkeypatch.setattr(working_set, "OWN_RECORD_LIMIT", 1)
    monkeypatch.setitem(working_set.OTHER_RECORD_LIMITS, "customers", 0)

    assert len(pull_recent_page(org.rep, first_page)["removedIds"]["customers"]) == 11


def test_pull_on_a_manifest_without_its_truncation_is_complete(org, customer, page_before_deletion):
    with open_transaction() as session:
        session.execute(update(Manifest).values(truncated_entities=None, truncated_own_entities=None))

    assert pull_recent_page(org.rep, page_before_deletion)["removedIds"]["customers"] == [customer["id"]]
