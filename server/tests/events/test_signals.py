"""Which users a committed write addresses, and the pull that it calls for."""

from functools import partial
from uuid import UUID

import pytest

from quotaline.core.database import create_session, open_transaction
from quotaline.customers.models import Customer
from quotaline.stages.models import Stage
from tests.support.rows import insert_activity, insert_lead, insert_opportunity
from tests.support.signals import find_pull_modes

ACTOR_NAMES = {"admin", "manager", "rep", "colleague", "south_rep"}


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


@pytest.fixture
def find_modes(org):
    return partial(find_pull_modes, {name: getattr(org, name) for name in ACTOR_NAMES})


@pytest.fixture
def find_addressees(find_modes):
    return lambda write: set(find_modes(write))


def test_lead_addresses_its_owner_and_their_managers(org, find_addressees):
    assert find_addressees(lambda: insert_lead(org.rep)) == {"rep", "manager", "admin"}


def test_opportunity_addresses_the_readers_of_its_customer(org, customer, find_addressees):
    assert find_addressees(lambda: insert_opportunity(org, org.rep, customer)) == ACTOR_NAMES - {"south_rep"}


def test_comment_addresses_the_owner_of_its_activitys_lead(org, find_addressees):
    activity = insert_activity(org.rep, lead_id=insert_lead(org.south_rep).id)

    addressees = find_addressees(lambda: org.rep.create("comments", activityId=str(activity.id), text="Done"))

    assert addressees == ACTOR_NAMES - {"colleague"}


def test_reassignment_addresses_the_previous_readers_too(org, customer, find_addressees):
    changes = {"ownerId": org.south_rep.id, "territoryId": org.south_id}

    assert find_addressees(lambda: org.admin.update("customers", customer, **changes)) == ACTOR_NAMES


def test_deletion_addresses_the_readers(org, find_addressees):
    comment = org.rep.create("comments", activityId=str(insert_activity(org.rep).id), text="Done")

    addressees = find_addressees(lambda: org.rep.delete(f"/comments/{comment['id']}", version=1))

    assert addressees == {"rep", "manager", "admin"}


def test_reading_a_notification_addresses_only_its_user(org, find_addressees):
    org.manager.create("comments", activityId=str(insert_activity(org.rep).id), text="Done")
    body = {"ids": [org.rep.list("notifications")[0]["id"]]}

    assert find_addressees(lambda: org.rep.post("/notifications/read", body)) == {"rep"}


def test_unflushed_change_of_reference_data_addresses_everyone(org, find_addressees):
    def rename_stage():
        with open_transaction() as session:
            session.get_one(Stage, UUID(org.stage_ids["Proposal"])).name = "Offer"

    assert find_addressees(rename_stage) == ACTOR_NAMES


def test_rolled_back_write_addresses_nobody(customer, find_addressees):
    def rename_and_roll_back():
        with create_session() as session:
            session.get_one(Customer, UUID(customer["id"])).name = "Aurora"
            session.flush()
            session.rollback()
            session.commit()

    assert find_addressees(rename_and_roll_back) == set()


def test_pull_addresses_nobody(org, customer, find_addressees):
    assert find_addressees(lambda: org.rep.get("/sync")) == set()


def test_creation_calls_for_a_recent_pull(org, customer, find_modes):
    assert find_modes(lambda: insert_opportunity(org, org.rep, customer))["colleague"] == "recent"


def test_edit_that_repeats_the_owner_calls_for_a_recent_pull(org, customer, find_modes):
    changes = {"industry": "Transport", "ownerId": org.rep.id}

    assert find_modes(lambda: org.admin.update("customers", customer, **changes))["colleague"] == "recent"


def test_reassignment_calls_for_a_complete_pull(org, customer, find_modes):
    modes = find_modes(lambda: org.admin.update("customers", customer, territoryId=org.south_id))

    assert modes["colleague"] == modes["south_rep"] == "complete"


def test_later_signal_does_not_replace_the_call_for_a_complete_pull(org, customer, find_modes):
    def reassign_and_create():
        org.admin.update("customers", customer, territoryId=org.south_id)
        org.rep.create("customers", name="Cobalt")

    assert find_modes(reassign_and_create)["colleague"] == "complete"
