"""Two real API processes that share the test database and a Redis server of their own."""

import sys
from contextlib import ExitStack
from pathlib import Path

import httpx2
import pytest
from redis import Redis

from quotaline.events.signals import get_signal_channel
from tests.support.processes import find_free_port, is_listening, run_process, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


class Cluster:
    def __init__(self, exit_stack, directory):
        self.exit_stack = exit_stack
        self.directory = directory
        self.redis_port = find_free_port()
        self.start_redis()
        self.ports = [self.start_api() for _ in range(2)]
        self.wait_for_subscriptions()
        self.first_client = exit_stack.enter_context(
            httpx2.Client(base_url=f"http://127.0.0.1:{self.ports[0]}", timeout=30, trust_env=False)
        )

    def start_server(self, command, port, **environment):
        log_path = self.directory / f"{port}.log"
        return self.exit_stack.enter_context(
            run_process([*command, "--port", port], log_path, lambda: is_listening(port), **environment)
        )

    def start_redis(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--save", "", "--dir", self.directory]
        self.redis_process = self.start_server(command, self.redis_port)

    def stop_redis(self):
        self.redis_process.kill()
        self.redis_process.wait()

    def start_api(self):
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "quotaline.main:app", f"--app-dir={SERVER_DIRECTORY}"]
        self.start_server(
            command, port, REDIS_URL=f"redis://127.0.0.1:{self.redis_port}", PGAPPNAME=f"api-{port}"
        )
        return port

    def wait_for_subscriptions(self):
        with Redis("127.0.0.1", self.redis_port) as redis:
            wait_until(lambda: redis.pubsub_numsub(get_signal_channel())[0][1] == len(self.ports))


@pytest.fixture(scope="module")
def cluster(database, tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Cluster(exit_stack, tmp_path_factory.mktemp("cluster"))
