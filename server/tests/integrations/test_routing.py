from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.integrations.routing import queue_routing_requests
from quotaline.integrations.workflow import queue, webhook
from quotaline.leads.models import RoutingStatus
from tests.support.concurrency import run_concurrently
from tests.support.integrations import WEBHOOK_SECRET, configure_integration, run_connection_test
from tests.support.rows import insert_lead
from tests.support.stub_server import StubResponse


@pytest.fixture
def engine(org, stub_server):
    configure_integration(org, "workflow", url=stub_server.url, secret=WEBHOOK_SECRET)
    stub_server.reply_with({"ownerId": org.south_rep.id})
    return stub_server


@pytest.fixture
def lead(org, engine):
    return org.rep.create("leads", name="Omar Haddad")


def run_worker(minutes_later=0):
    with time_machine.travel(get_current_time() + timedelta(minutes=minutes_later)):
        queue.drain_routing_queue(timedelta(minutes=1))


def get_routing_state(org, lead):
    stored_lead = org.admin.read("leads", lead)
    return stored_lead["routingStatus"], stored_lead["ownerId"]


def import_leads(org, lead_count):
    leads = [insert_lead(org.rep, routing_status=RoutingStatus.PENDING) for _ in range(lead_count)]
    with open_transaction() as session:
        queue_routing_requests(session, UUID(org.company_id), [lead.id for lead in leads])


def test_lead_is_not_flagged_while_routing_is_off(org):
    assert org.rep.create("leads", name="Omar Haddad")["routingStatus"] is None


def test_creating_a_lead_does_not_call_the_engine(org, engine, lead):
    assert (lead["routingStatus"], lead["ownerId"], engine.requests) == ("pending", org.rep.id, [])


def test_lead_created_for_someone_else_is_not_routed(org, engine):
    assert org.manager.create("leads", name="Omar", ownerId=org.rep.id)["routingStatus"] is None


def test_returned_owner_is_applied_without_a_new_version(org, lead):
    run_worker()

    routed_lead = org.south_rep.read("leads", lead)
    assert (routed_lead["routingStatus"], routed_lead["version"]) == ("routed", 1)


def test_owner_may_be_an_email_in_a_one_element_array(org, engine, lead):
    engine.reply_with([{"ownerEmail": org.colleague.email.upper()}])

    run_worker()

    assert get_routing_state(org, lead) == ("routed", org.colleague.id)


def test_event_holds_the_lead_its_creator_and_the_active_users(org, engine, lead):
    org.admin.update("users", org.admin.read("users", {"id": org.colleague.id}), active=False)

    run_worker()

    event = engine.requests[0].json()
    assert (event["type"], event["data"]["lead"], event["data"]["creator"]["id"]) == (
        "lead.created",
        lead,
        org.rep.id,
    )
    assert {user["id"] for user in event["data"]["candidates"]} == {
        actor.id for actor in (org.admin, org.manager, org.rep, org.south_rep)
    }


def test_signature_matches_the_standard_webhooks_example():
    signature = webhook.compute_signature(
        WEBHOOK_SECRET, "msg_p5jXN8AQM9LWM0D4loKWxJek", 1614265330, b'{"test": 2432232314}'
    )

    assert signature == "v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE="


def test_extra_header_is_sent(org, engine, lead):
    configure_integration(org, "workflow", headerName="X-Api-Key", headerValue="n8n-key")

    run_worker()

    assert engine.requests[0].headers["x-api-key"] == "n8n-key"


def test_creator_and_new_owner_are_notified(org, lead):
    run_worker()

    kinds = [[item["kind"] for item in actor.list("notifications")] for actor in (org.rep, org.south_rep)]
    assert kinds == [["lead_routed_away"], ["lead_routed_in"]]


def test_lead_routed_to_its_creator_notifies_nobody(org, engine, lead):
    engine.reply_with({"ownerId": org.rep.id})

    run_worker()

    assert (get_routing_state(org, lead), org.rep.list("notifications")) == (("routed", org.rep.id), [])


@pytest.mark.parametrize("body", [{}, {"ownerId": 7}, [], b"OK", {"ownerId": "nobody"}], ids=repr)
def test_reply_without_a_known_owner_leaves_the_lead_pending(org, engine, lead, body):
    engine.reply_with(body)

    run_worker()

    assert get_routing_state(org, lead) == ("pending", org.rep.id)


def test_error_status_leaves_the_lead_pending(org, engine, lead):
    engine.reply_with({"ownerId": org.colleague.id}, status_code=500)

    run_worker()

    assert get_routing_state(org, lead) == ("pending", org.rep.id)


def test_hanging_engine_leaves_the_lead_pending(org, engine, lead, monkeypatch):
    monkeypatch.setattr(webhook, "ENGINE_TIMEOUT_SECONDS", 0.1)
    engine.never_reply()

    run_worker()

    assert get_routing_state(org, lead) == ("pending", org.rep.id)


def test_inactive_owner_leaves_the_lead_pending(org, lead):
    org.admin.update("users", org.admin.read("users", {"id": org.south_rep.id}), active=False)

    run_worker()

    assert get_routing_state(org, lead) == ("pending", org.rep.id)


def test_foreign_owner_leaves_the_lead_pending(org, other_org, engine, lead):
    engine.reply_with({"ownerId": other_org.rep.id})

    run_worker()

    assert get_routing_state(org, lead) == ("pending", org.rep.id)


def test_exactly_four_retries_happen_15_minutes_apart(org, engine, lead):
    engine.reply_with(status_code=503)
    request_counts = []

    for minutes in (0, 14, 16, 30, 32, 48, 64, 80, 1000):
        run_worker(minutes)
        request_counts.append(len(engine.requests))

    assert request_counts == [1, 1, 2, 2, 3, 4, 5, 5, 5]
    assert org.rep.get(f"/leads/{lead['id']}/routing").json() == {
        "attemptCount": 5,
        "nextAttemptAt": None,
        "lastError": "127.0.0.1 answered with HTTP 503.",
    }


def test_retry_keeps_the_webhook_id_and_is_signed_again(engine, lead):
    engine.reply_with(status_code=503)

    run_worker()
    run_worker(16)

    first_headers, second_headers = (request.headers for request in engine.requests)
    assert first_headers["webhook-id"] == second_headers["webhook-id"]
    assert first_headers["webhook-signature"] != second_headers["webhook-signature"]


def test_concurrent_workers_send_a_lead_once(org, engine, lead):
    run_concurrently(*[lambda: queue.route_next_batch(UUID(org.company_id))] * 4)

    assert len(engine.requests) == 1


def test_owner_set_by_hand_during_the_call_is_kept(org, engine, lead):
    def assign_then_reply(_):
        org.manager.update("leads", lead, ownerId=org.colleague.id)
        return StubResponse({"ownerId": org.south_rep.id})

    engine.handler = assign_then_reply

    run_worker()

    assert get_routing_state(org, lead) == (None, org.colleague.id)


def test_disqualified_lead_is_not_sent(org, engine, lead):
    org.rep.update("leads", lead, status="disqualified", disqualifyReason="No budget")

    run_worker()

    assert (get_routing_state(org, lead), engine.requests) == ((None, org.rep.id), [])


def test_disabling_routing_leaves_pending_leads_with_their_creators(org, engine, lead):
    configure_integration(org, "workflow", enabled=False)
    configure_integration(org, "workflow")

    run_worker()

    assert (get_routing_state(org, lead), engine.requests) == ((None, org.rep.id), [])


def test_queued_work_arrives_after_routing_has_moved_the_lead(org, lead):
    run_worker()

    org.rep.create("activities", type="call", subject="Intro", done=True, leadId=lead["id"])
    org.rep.update("leads", lead, status="qualified")
    response = org.rep.post(f"/leads/{lead['id']}/convert", {"version": 2})

    assert response.status_code == 200, response.text
    assert org.admin.read("leads", lead)["status"] == "converted"


def test_single_lead_goes_ahead_of_an_import(org, engine, monkeypatch):
    monkeypatch.setattr(queue, "BATCH_SIZE", 1)
    import_leads(org, 3)
    lead = org.rep.create("leads", name="Walk-in")

    queue.route_next_batch(UUID(org.company_id))

    assert get_routing_state(org, lead) == ("routed", org.south_rep.id)


def test_import_gives_each_owner_one_notification(org, engine, monkeypatch):
    monkeypatch.setattr(queue, "BATCH_SIZE", 2)
    import_leads(org, 5)

    run_worker()

    assert [item["recordCount"] for item in org.south_rep.list("notifications")] == [5]


def test_manager_retry_applies_the_owner(org, lead):
    result = org.manager.post(f"/leads/{lead['id']}/routing").json()

    assert result == {"ownerId": org.south_rep.id, "error": None}
    assert get_routing_state(org, lead) == ("routed", org.south_rep.id)


def test_failed_manager_retry_names_the_cause(org, engine, lead):
    engine.reply_with({})

    result = org.manager.post(f"/leads/{lead['id']}/routing").json()

    assert result == {"ownerId": None, "error": "The engine answered without an ownerId or ownerEmail."}


def test_rep_cannot_retry(org, lead):
    assert org.rep.post(f"/leads/{lead['id']}/routing").status_code == 403


def test_routed_lead_cannot_be_retried(org, lead):
    run_worker()

    assert org.admin.post(f"/leads/{lead['id']}/routing").json()["code"] == "routing_not_pending"


@pytest.mark.parametrize(("body", "is_ok"), [({"ok": True}, True), ({"message": "Workflow started"}, False)])
def test_connection_test_requires_a_confirmation(org, engine, body, is_ok):
    engine.reply_with(body)

    assert run_connection_test(org, "workflow")["ok"] is is_ok
    assert engine.requests[0].json()["type"] == "connection.test"
