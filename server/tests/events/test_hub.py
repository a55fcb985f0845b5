import asyncio
from uuid import UUID

import pytest

from quotaline.events import hub
from quotaline.events.signals import Signal


@pytest.fixture(autouse=True)
def lengthen_wake_interval(monkeypatch):
    monkeypatch.setattr(hub, "COMPANY_WAKE_INTERVAL_SECONDS", 60)


async def count_woken_sockets(org, **signal_fields):
    signal_hub = hub.SignalHub()
    async with signal_hub.subscribe(org.rep.token) as rep, signal_hub.subscribe(org.admin.token) as admin:
        await signal_hub.forward_signal(Signal(company_id=UUID(org.company_id), **signal_fields))
        await asyncio.sleep(0.01)
        return rep.wake_event.is_set() + admin.wake_event.is_set()


def test_signal_for_a_record_wakes_its_readers_at_once(org):
    assert asyncio.run(count_woken_sockets(org, owner_ids={UUID(org.rep.id)})) == 2


def test_company_wide_signal_wakes_one_socket_at_a_time(org):
    assert asyncio.run(count_woken_sockets(org, is_company_wide=True)) == 1
