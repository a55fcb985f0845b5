from uuid import UUID

import pytest

from quotaline.activities.models import Activity
from quotaline.core.database import open_transaction
from quotaline.leads.models import LeadStatus, RoutingStatus
from tests.support.rows import insert_activity, insert_lead


@pytest.fixture
def lead(org):
    return org.rep.create("leads", name="Omar Haddad", company="Cobalt Foods", phone="+1 (202) 555-0101")


def load_activity(activity_id):
    with open_transaction() as session:
        return session.get_one(Activity, activity_id)


def list_names(actor, **params):
    return [lead["name"] for lead in actor.list("leads", **params)]


def test_name_is_enough_to_create_a_lead(org):
    lead = org.rep.create("leads", name="Omar")

    assert (lead["status"], lead["source"], lead["ownerId"]) == ("new", "manual", org.rep.id)


@pytest.mark.parametrize(
    ("body", "expected_field_errors"),
    [({"name": "  "}, {"name": "required"}), ({"name": "Omar", "email": "omar@"}, {"email": "invalid"})],
)
def test_create_lead_names_the_invalid_field(org, body, expected_field_errors):
    assert org.rep.post("/leads", body).json()["fieldErrors"] == expected_field_errors


def test_rep_cannot_create_a_lead_for_a_colleague(org):
    assert org.rep.post("/leads", {"name": "Omar", "ownerId": org.colleague.id}).status_code == 403


def test_colleague_in_the_same_territory_cannot_read_the_lead(org, lead):
    assert org.colleague.get(f"/leads/{lead['id']}").status_code == 403


def test_manager_lists_only_the_teams_leads(org, lead):
    org.south_rep.create("leads", name="Sara Lindqvist")

    assert org.manager.list("leads") == [lead]


def test_other_companys_lead_returns_404(other_org, lead):
    assert other_org.admin.update("leads", lead, name="Mine").status_code == 404


def test_stale_version_returns_409_with_the_current_record(org, lead):
    current_record = org.manager.update("leads", lead, notes="Call after 3").json()

    response = org.rep.update("leads", lead, notes="Met at the fair")

    assert (response.status_code, response.json()["currentRecord"]) == (409, current_record)


def test_rep_cannot_reassign(org, lead):
    assert org.rep.update("leads", lead, ownerId=org.colleague.id).status_code == 403


def test_manager_reassigns_within_the_team(org, lead):
    org.manager.update("leads", lead, ownerId=org.colleague.id)

    assert (list_names(org.rep), list_names(org.colleague)) == ([], ["Omar Haddad"])


@pytest.mark.parametrize("owner_name", ["rep", "colleague"])
def test_manual_assignment_cancels_pending_routing(org, owner_name):
    lead = insert_lead(org.rep, routing_status=RoutingStatus.PENDING)

    response = org.manager.patch(f"/leads/{lead.id}", {"version": 1, "ownerId": getattr(org, owner_name).id})

    assert response.json()["routingStatus"] is None


def test_editing_details_keeps_routing_pending(org):
    lead = insert_lead(org.rep, routing_status=RoutingStatus.PENDING)

    response = org.rep.patch(f"/leads/{lead.id}", {"version": 1, "notes": "Met at the fair"})

    assert response.json()["routingStatus"] == "pending"


def test_rename_updates_the_follow_ups_without_changing_their_version(org, lead):
    activity = insert_activity(org.rep, lead_id=UUID(lead["id"]), lead_name=lead["name"])

    org.rep.update("leads", lead, name="Omar Al-Haddad")

    stored_activity = load_activity(activity.id)
    assert (stored_activity.lead_name, stored_activity.version) == ("Omar Al-Haddad", 1)


def test_owner_deletes_a_lead(org, lead):
    org.rep.delete(f"/leads/{lead['id']}", version=1)

    assert org.rep.get(f"/leads/{lead['id']}").status_code == 404


def test_follow_ups_remain_after_their_lead_is_deleted(org, lead):
    activity = insert_activity(org.rep, lead_id=UUID(lead["id"]), lead_name=lead["name"])

    org.rep.delete(f"/leads/{lead['id']}", version=1)

    stored_activity = load_activity(activity.id)
    assert (stored_activity.lead_id, stored_activity.lead_name) == (None, "Omar Haddad")


def test_delete_lead_returns_409_when_version_is_stale(org, lead):
    org.manager.update("leads", lead, notes="Call after 3")

    assert org.rep.delete(f"/leads/{lead['id']}", version=1).status_code == 409


def test_converted_lead_cannot_be_deleted(org):
    lead = insert_lead(org.rep, status=LeadStatus.CONVERTED)

    assert org.admin.delete(f"/leads/{lead.id}", version=1).json()["code"] == "lead_converted"


@pytest.mark.parametrize("query", ["haddad", "COBALT", "202-555"])
def test_search_matches_name_company_and_phone(org, lead, query):
    org.rep.create("leads", name="Sara Lindqvist")

    assert org.rep.list("leads", query=query) == [lead]


def test_due_order_pages_dated_leads_first_and_then_the_newest(org):
    org.rep.create("leads", name="Older")
    org.rep.create("leads", name="Later", dueAt="2031-05-02T09:00:00Z")
    org.rep.create("leads", name="Newer")
    org.rep.create("leads", name="Overdue", dueAt="2021-05-01T09:00:00Z")

    pages = [org.rep.get("/leads", sort="dueAt", limit=1).json()]
    while pages[-1]["nextCursor"]:
        pages.append(org.rep.get("/leads", sort="dueAt", limit=1, cursor=pages[-1]["nextCursor"]).json())

    assert [page["items"][0]["name"] for page in pages] == ["Overdue", "Later", "Newer", "Older"]


def test_due_before_excludes_later_and_undated_leads(org, lead):
    org.rep.create("leads", name="Due", dueAt="2031-05-01T09:00:00Z")
    org.rep.create("leads", name="Later", dueAt="2031-05-02T00:00:00Z")

    assert list_names(org.rep, dueBefore="2031-05-02T00:00:00Z") == ["Due"]


def test_counts_cover_only_readable_leads(org, lead):
    insert_lead(org.colleague, status=LeadStatus.QUALIFIED)
    insert_lead(org.south_rep)

    counts = org.manager.get("/leads/counts").json()

    assert counts == {"new": 1, "contacted": 0, "qualified": 1, "disqualified": 0, "converted": 0}


def test_counts_apply_the_lists_filters(org, lead):
    insert_lead(org.colleague)
    insert_lead(org.rep, name="Sara Lindqvist")

    assert org.manager.get("/leads/counts", ownerId=org.rep.id, query="omar").json()["new"] == 1
