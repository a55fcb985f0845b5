from itertools import product

import pytest

from quotaline.leads.models import LeadStatus, RoutingStatus
from tests.support.rows import insert_lead

ALLOWED_TRANSITIONS = [
    ("new", "new"),
    ("new", "contacted"),
    ("new", "disqualified"),
    ("contacted", "contacted"),
    ("contacted", "qualified"),
    ("contacted", "disqualified"),
    ("qualified", "qualified"),
    ("qualified", "disqualified"),
    ("disqualified", "disqualified"),
    ("disqualified", "new"),
]
REFUSED_TRANSITIONS = [
    pair for pair in product(map(str, LeadStatus), repeat=2) if pair not in ALLOWED_TRANSITIONS
]


def insert_lead_with_status(owner, status, **values):
    reason = "No budget" if status == "disqualified" else None
    return insert_lead(owner, status=LeadStatus(status), disqualify_reason=reason, **values)


def patch_lead(actor, lead, **changes):
    return actor.patch(f"/leads/{lead.id}", {"version": lead.version, **changes})


def patch_status(actor, lead, status):
    reason = {"disqualifyReason": "Bad timing"} if status == "disqualified" else {}
    return patch_lead(actor, lead, status=status, **reason)


@pytest.mark.parametrize(("current_status", "next_status"), ALLOWED_TRANSITIONS)
def test_allowed_transition_sets_the_status(org, current_status, next_status):
    lead = insert_lead_with_status(org.rep, current_status)

    assert patch_status(org.rep, lead, next_status).json()["status"] == next_status


@pytest.mark.parametrize(("current_status", "next_status"), REFUSED_TRANSITIONS)
def test_refused_transition_returns_422_even_for_an_admin(org, current_status, next_status):
    lead = insert_lead_with_status(org.rep, current_status)

    response = patch_status(org.admin, lead, next_status)

    expected_code = "lead_converted" if current_status == "converted" else "invalid_lead_transition"
    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("reason", [{}, {"disqualifyReason": None}, {"disqualifyReason": "  "}])
def test_disqualify_without_a_reason_leaves_the_status_unchanged(org, reason):
    lead = insert_lead(org.rep)

    response = patch_lead(org.rep, lead, status="disqualified", **reason)

    assert response.json()["fieldErrors"] == {"disqualifyReason": "required"}
    assert org.rep.get(f"/leads/{lead.id}").json()["status"] == "new"


def test_editing_a_disqualified_lead_keeps_its_reason(org):
    lead = insert_lead_with_status(org.rep, "disqualified")

    assert patch_lead(org.rep, lead, notes="Try in May").json()["disqualifyReason"] == "No budget"


def test_reopening_clears_the_reason(org):
    lead = insert_lead_with_status(org.rep, "disqualified")

    assert patch_status(org.rep, lead, "new").json()["disqualifyReason"] is None


def test_reason_is_refused_on_an_open_lead(org):
    response = patch_lead(org.rep, insert_lead(org.rep), disqualifyReason="No budget")

    assert response.json()["fieldErrors"] == {"disqualifyReason": "invalid"}


def test_disqualifying_cancels_pending_routing(org):
    lead = insert_lead(org.rep, routing_status=RoutingStatus.PENDING)

    assert patch_status(org.rep, lead, "disqualified").json()["routingStatus"] is None


def test_converted_lead_is_read_only(org):
    lead = insert_lead_with_status(org.rep, "converted")

    assert patch_lead(org.rep, lead, notes="Late note").json()["code"] == "lead_converted"
