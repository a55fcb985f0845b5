from datetime import datetime, timedelta

import pytest

from quotaline.core.clock import get_current_time

CHECK_IN_AT = "2026-03-02T14:00:00Z"
CHECK_OUT_AT = "2026-03-02T14:40:00Z"
POSITION = {"checkInLat": 40.7128, "checkInLng": -74.006, "checkInAccuracy": 12.0}
CHECK_OUT = {"checkOutAt": CHECK_OUT_AT, "result": "Agreed a pilot"}


@pytest.fixture
def planned_visit(org, customer):
    return org.rep.create("activities", type="visit", subject="Depot", customerId=customer["id"])


@pytest.fixture
def running_visit(org, planned_visit):
    return org.rep.update("activities", planned_visit, checkInAt=CHECK_IN_AT).json()


def test_acceptance_7_check_in_saves_without_a_position(running_visit):
    assert (running_visit["checkInAt"], running_visit["checkInLat"]) == (CHECK_IN_AT, None)


def test_position_follows_the_check_in(org, running_visit):
    assert org.rep.update("activities", running_visit, **POSITION).json().items() >= POSITION.items()


def test_check_out_completes_the_visit_at_its_time(org, running_visit):
    visit = org.rep.update("activities", running_visit, **CHECK_OUT).json()

    assert (visit["done"], visit["completedAt"]) == (True, CHECK_OUT_AT)


def test_check_out_is_contact_with_the_customer(org, customer, running_visit):
    org.rep.update("activities", running_visit, **CHECK_OUT)

    assert org.rep.read("customers", customer)["lastContactAt"] == CHECK_OUT_AT


def test_cancelling_a_check_in_clears_its_position(org, running_visit):
    located_visit = org.rep.update("activities", running_visit, **POSITION).json()

    assert org.rep.update("activities", located_visit, checkInAt=None).json()["checkInLat"] is None


def test_check_in_from_a_fast_clock_is_not_in_the_future(org, planned_visit):
    future_time = (get_current_time() + timedelta(hours=1)).isoformat()

    visit = org.rep.update("activities", planned_visit, checkInAt=future_time).json()

    assert datetime.fromisoformat(visit["checkInAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("changes", "expected_field_errors"),
    [
        ({"checkOutAt": CHECK_OUT_AT, "result": " "}, {"result": "required"}),
        (CHECK_OUT | {"checkOutAt": "2026-03-02T13:00:00Z"}, {"checkOutAt": "check_out_before_check_in"}),
        (CHECK_OUT | {"checkInAt": None}, {"checkInAt": "not_checked_in"}),
        (POSITION | {"checkInAt": None}, {"checkInAt": "not_checked_in"}),
        ({"done": True}, {"checkOutAt": "check_out_required"}),
        ({"checkInLat": 40.7}, {"checkInLng": "required"}),
        (POSITION | {"checkInLat": 91}, {"checkInLat": "too_large"}),
        ({"type": "call"}, {"type": "visit_only"}),
        ({"outcome": "connected"}, {"outcome": "call_only"}),
    ],
)
def test_invalid_change_leaves_a_running_visit_unchanged(org, running_visit, changes, expected_field_errors):
    response = org.rep.update("activities", running_visit, **changes)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected_field_errors)
    assert org.rep.read("activities", running_visit) == running_visit


def test_checked_out_visit_cannot_be_reopened(org, running_visit):
    visit = org.rep.update("activities", running_visit, **CHECK_OUT).json()

    assert org.rep.update("activities", visit, done=False).json()["code"] == "visit_checked_out"
