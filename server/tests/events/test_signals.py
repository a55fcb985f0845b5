"""Which users a committed write addresses."""

from uuid import UUID

import pytest

from quotaline.core.database import create_session, open_transaction
from quotaline.core.redis import get_redis
from quotaline.customers.models import Customer
from quotaline.events.signals import Signal, get_signal_channel
from quotaline.events.subscribers import authenticate_subscriber
from quotaline.stages.models import Stage
from tests.support.rows import insert_activity, insert_lead, insert_opportunity

ACTOR_NAMES = {"admin", "manager", "rep", "colleague", "south_rep"}
END_MARKER = b"end"


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


@pytest.fixture
def find_addressees(org):
    """Run a function, and return the names of the actors that its signals address."""

    def run_and_find_addressees(write):
        subscribers = {name: authenticate_subscriber(getattr(org, name).token) for name in ACTOR_NAMES}
        with get_redis().pubsub() as pubsub:
            pubsub.subscribe(get_signal_channel())
            pubsub.get_message(timeout=5)
            write()
            get_redis().publish(get_signal_channel(), END_MARKER)
            payloads = iter(lambda: pubsub.get_message(timeout=5)["data"], END_MARKER)
            signals = [Signal.model_validate_json(payload) for payload in payloads]
        return {name for name in ACTOR_NAMES if any(map(subscribers[name].is_addressed_by, signals))}

    return run_and_find_addressees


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
