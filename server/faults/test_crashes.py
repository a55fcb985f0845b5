"""Each process is killed while clients write. Only the killed process is restarted."""

import json
import time
from collections import Counter
from functools import partial

import pytest
from sqlalchemy import select
from websockets.sync.client import connect

from faults.deployment import is_healthy
from faults.writers import EDITS_PER_CUSTOMER, run_writers
from quotaline.core.database import open_transaction
from quotaline.customers.models import Customer
from tests.support.concurrency import run_concurrently
from tests.support.integrations import WEBHOOK_SECRET, configure_integration
from tests.support.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.stub_server import run_stub_server

# Longer than the shortest beat interval, so that a periodic task meets each outage.
OUTAGE_SECONDS = 11
BURST_REQUEST_COUNT = 500


@pytest.fixture
def routing_engine(org):
    with run_stub_server() as stub_server:
        stub_server.reply_with({"ownerId": org.colleague.id})
        configure_integration(org, "workflow", url=stub_server.url, secret=WEBHOOK_SECRET)
        yield


def wait_for_more_writes(writers):
    initial_counts = {writer: writer.write_count for writer in writers}
    wait_until(lambda: all(writer.write_count >= count + 10 for writer, count in initial_counts.items()))


def crash_service(deployment, name, run_during_outage=lambda: None):
    deployment.services[name].kill()
    result = run_during_outage()
    time.sleep(OUTAGE_SECONDS)
    deployment.start_services(name)
    return result


def wait_for_periodic_task(deployment):
    def count_completions():
        lines = deployment.services["worker"].read_log().splitlines()
        return sum("route_due_leads" in line and "succeeded" in line for line in lines)

    initial_count = count_completions()
    wait_until(lambda: count_completions() > initial_count)


def load_customer_states(org):
    statement = select(Customer.id, Customer.version, Customer.industry).filter_by(company_id=org.company_id)
    with open_transaction() as session:
        return {str(row.id): (row.version, row.industry) for row in session.execute(statement)}


@pytest.mark.parametrize("name", ["first_api", "worker", "beat", "redis", "postgres"])
def test_every_acknowledged_write_exists_once_and_service_resumes(deployment, org, name):
    with run_writers(org.rep, deployment.api_urls) as writers:
        wait_for_more_writes(writers)
        crash_service(deployment, name)
        wait_for_more_writes(writers)

    retry_reasons = sum((writer.retry_reasons for writer in writers), Counter())
    print(f"\n{name}: {sum(writer.write_count for writer in writers)} writes, retries {dict(retry_reasons)}")
    assert load_customer_states(org) == {
        customer_id: (1 + EDITS_PER_CUSTOMER, customer["industry"])
        for writer in writers
        for customer_id, customer in writer.acknowledged_customers.items()
    }
    # The app blocks a change after its fifth 500, so an outage must answer 503.
    assert 500 not in retry_reasons
    assert all(map(is_healthy, deployment.api_urls))
    wait_for_periodic_task(deployment)


@pytest.mark.parametrize("name", ["worker", "redis"])
def test_lead_created_during_an_outage_is_routed_after_it(deployment, org, routing_engine, name):
    lead = crash_service(deployment, name, lambda: org.rep.create("leads", name="Omar Haddad"))

    wait_until(lambda: org.admin.read("leads", lead)["ownerId"] == org.colleague.id)


def test_open_socket_is_told_of_a_write_made_while_redis_was_down(deployment, org):
    with connect(deployment.api_urls[0].replace("http", "ws") + "/events", proxy=None) as websocket:
        websocket.send(json.dumps({"token": org.rep.token}))
        assert json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS)) == {"type": "ready"}

        crash_service(deployment, "redis", lambda: org.rep.create("customers", name="Borealis"))

        wait_until(lambda: json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS)).get("mode") == "complete")


def test_burst_of_requests_has_no_failure(deployment, org):
    def send_request(index):
        api_url = deployment.api_urls[index % 2]
        if index % 3 == 0:
            headers = {"Idempotency-Key": str(index)}
            return org.rep.post(f"{api_url}/customers", {"name": f"Customer {index}"}, headers=headers)
        return org.rep.get(f"{api_url}/sync" if index % 3 == 1 else f"{api_url}/customers")

    responses = run_concurrently(*[partial(send_request, index) for index in range(BURST_REQUEST_COUNT)])

    print(f"\nslowest response: {max(response.elapsed for response in responses).total_seconds():.1f} s")
    failures = [response.text for response in responses if not response.is_success]
    assert failures == [], deployment.services["postgres"].read_log()
