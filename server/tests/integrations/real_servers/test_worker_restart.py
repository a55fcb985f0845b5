"""Routing retries with a real Celery worker, on a Redis server that this test starts and kills."""

import sys
from contextlib import contextmanager

import pytest
from celery import Celery
from sqlalchemy import update

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.jobs import build_celery_configuration
from quotaline.integrations.models import RoutingRequest
from tests.support.integrations import WEBHOOK_SECRET, configure_integration
from tests.support.processes import find_free_port, is_listening, run_process, wait_until

pytestmark = pytest.mark.real_server


@contextmanager
def run_redis_and_worker(directory):
    """Yield a function that starts the task that beat schedules, and waits until it has finished."""
    port = find_free_port()
    redis_url = f"redis://127.0.0.1:{port}"
    redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", directory]
    worker_command = [sys.executable, "-m", "quotaline", "worker", "--", "--pool=solo", "--loglevel=INFO"]
    log_path = directory / "worker.log"
    environment = {"REDIS_URL": redis_url, "INTEGRATION_ALLOWED_NETWORKS": "127.0.0.1/32"}

    with (
        run_process(redis_command, directory / "redis.log", lambda: is_listening(port)),
        run_process(worker_command, log_path, lambda: " ready." in log_path.read_text(), **environment),
        Celery(set_as_current=False) as producer,
    ):
        producer.conf.update(build_celery_configuration(), broker_url=redis_url)

        def run_routing_task():
            task_id = producer.send_task("route_due_leads", ignore_result=True).id
            wait_until(lambda: f"[{task_id}] succeeded" in log_path.read_text())

        yield run_routing_task


def skip_retry_interval():
    with open_transaction() as session:
        is_scheduled = RoutingRequest.next_attempt_at.is_not(None)
        session.execute(update(RoutingRequest).where(is_scheduled).values(next_attempt_at=get_current_time()))


def test_exactly_four_retries_happen_across_a_restart(org, stub_server, tmp_path):
    stub_server.reply_with({})
    configure_integration(org, "workflow", url=stub_server.url, secret=WEBHOOK_SECRET)
    lead = org.rep.create("leads", name="Omar Haddad")
    request_counts = []

    for interval_count in (2, 5):
        with run_redis_and_worker(tmp_path) as run_routing_task:
            for _ in range(interval_count):
                run_routing_task()
                run_routing_task()
                request_counts.append(len(stub_server.requests))
                skip_retry_interval()

    assert request_counts == [1, 2, 3, 4, 5, 5, 5]
    assert org.rep.read("leads", lead)["routingStatus"] == "pending"
