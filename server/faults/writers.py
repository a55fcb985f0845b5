"""Clients that write without pause, and retry under the same idempotency key as the app does."""

import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import cycle
from threading import Event
from uuid import uuid4

import httpx

from tests.support.processes import WAIT_TIMEOUT_SECONDS

WRITER_COUNT = 8
APP_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.2
EDITS_PER_CUSTOMER = 2


class Writer:
    def __init__(self, actor, api_urls):
        self.actor = actor
        self.api_urls = cycle(api_urls)
        self.acknowledged_customers = {}
        self.write_count = 0
        self.retry_reasons = Counter()

    def send_until_acknowledged(self, method, path, body):
        options = {"json": body, "headers": {"Idempotency-Key": str(uuid4())}, "timeout": APP_TIMEOUT_SECONDS}
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self.actor.request(method, next(self.api_urls) + path, **options)
            except httpx.TransportError as error:
                self.retry_reasons[type(error).__name__] += 1
            else:
                if not response.is_server_error:
                    assert response.is_success, response.text
                    self.write_count += 1
                    return response.json()
                self.retry_reasons[response.status_code] += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} was not acknowledged within {WAIT_TIMEOUT_SECONDS} s")

    def write_until(self, stop_event):
        while not stop_event.is_set():
            # The server chooses the id, so only the idempotency key prevents a second row.
            customer = self.send_until_acknowledged("POST", "/customers", {"name": uuid4().hex})
            for _ in range(EDITS_PER_CUSTOMER):
                changes = {"version": customer["version"], "industry": uuid4().hex}
                customer = self.send_until_acknowledged("PATCH", f"/customers/{customer['id']}", changes)
            self.acknowledged_customers[customer["id"]] = customer


@contextmanager
def run_writers(actor, api_urls):
    """At the end of the block, each writer finishes its current customer."""
    writers = [Writer(actor, api_urls) for _ in range(WRITER_COUNT)]
    stop_event = Event()
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(writer.write_until, stop_event) for writer in writers]
        try:
            yield writers
        finally:
            stop_event.set()
            for future in futures:
                future.result()
