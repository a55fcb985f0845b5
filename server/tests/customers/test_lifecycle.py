from datetime import timedelta

import pytest

from quotaline.core.clock import get_current_time
from quotaline.customers.tasks import mark_customers_at_risk


def get_past_instant(day_count):
    return (get_current_time() - timedelta(days=day_count)).isoformat()


def create_customer(org, age_in_days, lifecycle="active"):
    return org.manager.create(
        "customers", name="Borealis", lifecycle=lifecycle, occurredAt=get_past_instant(age_in_days)
    )


def log_activity(org, customer, age_in_days, **fields):
    fields |= {"subject": "Follow-up", "done": True, "occurredAt": get_past_instant(age_in_days)}
    org.manager.create("activities", customerId=customer["id"], **fields)


@pytest.mark.parametrize(
    ("lifecycle", "age_in_days", "expected_lifecycle"),
    [
        ("active", 91, "at_risk"),
        ("active", 89, "active"),
        ("prospect", 91, "prospect"),
        ("churned", 91, "churned"),
    ],
)
def test_only_an_active_customer_turns_at_risk_after_90_days(org, lifecycle, age_in_days, expected_lifecycle):
    customer = create_customer(org, age_in_days, lifecycle)

    mark_customers_at_risk()

    assert org.manager.read("customers", customer)["lifecycle"] == expected_lifecycle


@pytest.mark.parametrize(
    ("outcome", "expected_lifecycle"), [("connected", "active"), ("no_answer", "at_risk")]
)
def test_only_contact_restarts_the_90_days(org, outcome, expected_lifecycle):
    customer = create_customer(org, 200)
    log_activity(org, customer, 10, type="call", outcome=outcome)

    mark_customers_at_risk()

    assert org.manager.read("customers", customer)["lifecycle"] == expected_lifecycle


def test_contact_returns_an_at_risk_customer_to_active_without_a_new_version(org):
    customer = create_customer(org, 200)
    mark_customers_at_risk()

    log_activity(org, customer, 0, type="meeting")

    current_customer = org.manager.read("customers", customer)
    assert (current_customer["lifecycle"], current_customer["version"]) == ("active", 1)


def test_owner_is_notified_once(org):
    create_customer(org, 200)

    mark_customers_at_risk()
    mark_customers_at_risk()

    assert [notification["kind"] for notification in org.manager.list("notifications")] == [
        "customer_at_risk"
    ]
