"""Forwards signals from one Redis subscription to the sockets of this API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.exc import SQLAlchemyError

from quotaline.core.settings import get_settings
from quotaline.events.signals import Signal, get_signal_channel
from quotaline.events.subscribers import Subscriber, authenticate_subscriber, load_access_by_session_id

RESUBSCRIBE_DELAY_SECONDS = 1
REDIS_PING_INTERVAL_SECONDS = 15
# Bounds how long a socket outlives its session when the signal for that was lost.
REVALIDATION_INTERVAL_SECONDS = 60
# About one complete pull. Waking a whole company at once would queue every other request behind its pulls.
COMPANY_WAKE_INTERVAL_SECONDS = 0.1

logger = logging.getLogger(__name__)


class SignalHub:
    def __init__(self) -> None:
        self.subscribers_by_company_id: dict[UUID, set[Subscriber]] = {}
        # Orders reads of access, so that an older result never replaces a newer one. It also limits
        # all sockets together to one database connection.
        self.access_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe(self, token: str) -> AsyncIterator[Subscriber]:
        async with self.access_lock:
            subscriber = await run_in_threadpool(authenticate_subscriber, token)
            self.subscribers_by_company_id.setdefault(subscriber.company_id, set()).add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers_by_company_id[subscriber.company_id].discard(subscriber)

    def get_subscribers(self, company_id: UUID) -> Sequence[Subscriber]:
        return list(self.subscribers_by_company_id.get(company_id, ()))

    async def reload_access(self, company_id: UUID) -> None:
        async with self.access_lock:
            subscribers = self.get_subscribers(company_id)
            if not subscribers:
                return
            session_ids = [subscriber.session_id for subscriber in subscribers]
            try:
                access_by_id = await run_in_threadpool(load_access_by_session_id, company_id, session_ids)
            except SQLAlchemyError as error:
                logger.warning("reloading socket scopes failed: %s", type(error).__name__)
                return
            for subscriber in subscribers:
                subscriber.access = access_by_id.get(subscriber.session_id)
                if subscriber.access is None:
                    subscriber.wake_event.set()

    async def forward_signal(self, signal: Signal) -> None:
        if signal.is_company_wide or signal.signed_out_user_ids:
            await self.reload_access(signal.company_id)
        wake_interval = COMPANY_WAKE_INTERVAL_SECONDS if signal.is_company_wide else 0
        subscribers = self.get_subscribers(signal.company_id)
        addressees = [subscriber for subscriber in subscribers if subscriber.is_addressed_by(signal)]
        for index, subscriber in enumerate(addressees):
            subscriber.add_signal(signal)
            asyncio.get_running_loop().call_later(index * wake_interval, subscriber.wake_event.set)

    async def handle_message(self, message_type: str, payload: bytes) -> None:
        if message_type == "subscribe":
            # Signals published while this process was not subscribed are lost, so every app pulls.
            for company_id in list(self.subscribers_by_company_id):
                await self.forward_signal(Signal(company_id=company_id, is_company_wide=True))
        elif message_type == "message":
            try:
                await self.forward_signal(Signal.model_validate_json(payload))
            except ValidationError:
                logger.warning("ignored a malformed message on the signal channel")

    async def read_channel(self) -> None:
        """Run until the connection to Redis fails."""
        redis = Redis.from_url(
            get_settings().redis_url,
            socket_connect_timeout=REDIS_PING_INTERVAL_SECONDS,
            retry=Retry(NoBackoff(), 0),
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_signal_channel())
            is_ping_pending = False
            while True:
                if message := await pubsub.get_message(timeout=REDIS_PING_INTERVAL_SECONDS):
                    is_ping_pending = False
                    await self.handle_message(message["type"], message["data"])
                elif is_ping_pending:
                    raise TimeoutError("Redis did not answer PING")
                else:
                    await pubsub.ping()
                    is_ping_pending = True

    async def relay_signals(self) -> None:
        while True:
            try:
                await self.read_channel()
            except (RedisError, OSError) as error:
                logger.warning("the signal subscription failed: %s", type(error).__name__)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def revalidate_periodically(self) -> None:
        while True:
            await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS)
            for company_id in list(self.subscribers_by_company_id):
                await self.reload_access(company_id)


@asynccontextmanager
async def run_signal_hub(_app: object) -> AsyncIterator[dict[str, SignalHub]]:
    hub = SignalHub()
    tasks = [asyncio.create_task(hub.relay_signals()), asyncio.create_task(hub.revalidate_periodically())]
    try:
        yield {"signal_hub": hub}
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
