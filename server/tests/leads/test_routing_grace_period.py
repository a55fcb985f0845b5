from datetime import timedelta
from uuid import UUID

import pytest

from quotaline.core.clock import get_current_time
from quotaline.leads.models import LeadStatus, RoutingStatus
from tests.support.rows import insert_lead


def insert_routed_lead(creator, owner, hours_ago=23):
    """Return the path of a qualified lead that routing moved from `creator` to `owner`."""
    lead = insert_lead(
        owner,
        created_by_id=UUID(creator.id),
        status=LeadStatus.QUALIFIED,
        routing_status=RoutingStatus.ROUTED,
        routed_at=get_current_time() - timedelta(hours=hours_ago),
    )
    return f"/leads/{lead.id}"


def post_follow_up(actor, lead_path):
    lead_id = lead_path.removeprefix("/leads/")
    return actor.post("/activities", {"type": "call", "subject": "Intro", "leadId": lead_id, "done": True})


@pytest.fixture
def lead_path(org):
    return insert_routed_lead(org.rep, org.south_rep)


def test_creators_edit_is_accepted(org, lead_path):
    response = org.rep.patch(lead_path, {"version": 1, "notes": "Met at the fair"})

    assert response.json()["notes"] == org.south_rep.get(lead_path).json()["notes"] == "Met at the fair"


def test_creators_follow_up_is_accepted(org, lead_path):
    assert post_follow_up(org.rep, lead_path).status_code == 201


def test_creator_owns_the_customer_of_their_conversion(org, lead_path):
    converted_lead = org.rep.post(f"{lead_path}/convert", {"version": 1}).json()

    [customer] = org.rep.list("customers")
    assert (customer["id"], customer["ownerId"]) == (converted_lead["convertedCustomerId"], org.rep.id)


def test_creators_work_is_refused_after_24_hours(org):
    lead_path = insert_routed_lead(org.rep, org.south_rep, hours_ago=25)

    responses = [
        org.rep.patch(lead_path, {"version": 1, "notes": "Late"}),
        post_follow_up(org.rep, lead_path),
        org.rep.post(f"{lead_path}/convert", {"version": 1}),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_grace_period_covers_only_the_creator(org, lead_path):
    assert org.colleague.patch(lead_path, {"version": 1, "notes": "Mine"}).status_code == 403


def test_creator_cannot_list_count_or_fetch_the_lead(org, lead_path):
    assert org.rep.list("leads") == []
    assert org.rep.get("/leads/counts").json()["qualified"] == 0
    assert org.rep.get(lead_path).status_code == 403
    assert org.rep.get(f"{lead_path}/matching-customers").status_code == 403


def test_creator_cannot_delete_the_lead(org, lead_path):
    assert org.rep.delete(lead_path, version=1).status_code == 403


def test_manager_who_created_the_lead_cannot_take_it_back(org):
    lead_path = insert_routed_lead(org.manager, org.south_rep)

    assert org.manager.patch(lead_path, {"version": 1, "ownerId": org.manager.id}).status_code == 403


@pytest.mark.parametrize(("version", "expected_status_code"), [(1, 409), (2, 200)])
def test_response_omits_the_new_owners_notes(org, lead_path, version, expected_status_code):
    org.south_rep.patch(lead_path, {"version": 1, "notes": "Budget is 90,000"})

    response = org.rep.patch(lead_path, {"version": version, "company": "Cobalt"})

    assert response.status_code == expected_status_code
    assert "Budget" not in response.text
