"""Two real API processes that share the test database and a Redis server of their own."""

import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, suppress

import httpx2
import pytest
from redis import Redis, RedisError

from quotaline.events.signals import get_signal_channel

STARTUP_TIMEOUT_SECONDS = 90


def wait_until(is_satisfied):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(RedisError):
            if is_satisfied():
                return
        time.sleep(0.05)
    raise TimeoutError(f"the condition was still false after {STARTUP_TIMEOUT_SECONDS} s")


def stop_process(process):
    process.terminate()
    process.wait()


class Cluster:
    def __init__(self, exit_stack, directory, server_directory):
        self.exit_stack = exit_stack
        self.redis_path = directory / "redis.sock"
        self.start_redis()
        self.ports = [self.start_api(server_directory) for _ in range(2)]
        self.wait_for_subscriptions()
        self.first_client = exit_stack.enter_context(
            httpx2.Client(base_url=f"http://127.0.0.1:{self.ports[0]}", timeout=30, trust_env=False)
        )

    def start_process(self, command, **options):
        process = subprocess.Popen(command, stdout=subprocess.DEVNULL, **options)
        self.exit_stack.callback(stop_process, process)
        return process

    def start_redis(self):
        command = ["redis-server", "--port", "0", "--unixsocket", self.redis_path, "--save", ""]
        self.redis_process = self.start_process(command, cwd=self.redis_path.parent)

    def stop_redis(self):
        stop_process(self.redis_process)

    def start_api(self, server_directory):
        # The process inherits the bound socket, so no other process can take the port during start-up.
        with socket.create_server(("127.0.0.1", 0)) as listening_socket:
            port, descriptor = listening_socket.getsockname()[1], listening_socket.fileno()
            command = [sys.executable, "-m", "uvicorn", "quotaline.main:app", "--fd", str(descriptor)]
            environment = os.environ | {"REDIS_URL": f"unix://{self.redis_path}", "PGAPPNAME": f"api-{port}"}
            self.start_process(command, cwd=server_directory, env=environment, pass_fds=[descriptor])
        return port

    def wait_for_subscriptions(self):
        with Redis(unix_socket_path=str(self.redis_path), retry=None) as redis:
            wait_until(lambda: redis.pubsub_numsub(get_signal_channel())[0][1] == len(self.ports))


@pytest.fixture(scope="module")
def cluster(database, tmp_path_factory, pytestconfig):
    with ExitStack() as exit_stack:
        yield Cluster(exit_stack, tmp_path_factory.mktemp("redis"), pytestconfig.rootpath)
