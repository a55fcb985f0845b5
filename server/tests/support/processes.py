"""Runs a real server on loopback for the length of a test."""

import os
import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

from tests.support.stub_server import reserve_closed_port

WAIT_TIMEOUT_SECONDS = 60


def find_free_port():
    with reserve_closed_port() as port:
        return port


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"the condition was false for {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)


@contextmanager
def run_process(command, log_path, is_ready, **environment):
    """Start `command` in a process group of its own, and kill that group without warning at the end."""
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            list(map(str, command)),
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            start_new_session=True,
        )
    try:
        wait_until(lambda: process.poll() is not None or is_ready())
        assert process.poll() is None, log_path.read_text()
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
