"""Runs the polls that are due. Their schedule is a column, so it survives a restart of Redis."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from datetime import timedelta

from sqlalchemy import select

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.models import Integration, IntegrationKind
from quotaline.integrations.storage import ConfigT, load_config, record_status

BATCH_SIZE = 20

logger = logging.getLogger(__name__)


def claim_due_integrations(kind: IntegrationKind, interval: timedelta) -> Sequence[Integration]:
    now = get_current_time()
    with open_transaction() as session:
        integrations = session.scalars(
            select(Integration)
            .where(Integration.kind == kind, Integration.enabled, Integration.next_poll_at <= now)
            .order_by(Integration.next_poll_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for integration in integrations:
            integration.next_poll_at = now + interval
        return integrations


def record_failure(integration: Integration, message: LocalizedText) -> None:
    with open_transaction() as session:
        record_status(session, integration, ok=False, message=message)


def run_due_polls(
    config_type: type[ConfigT], interval: timedelta, poll: Callable[[Integration, ConfigT], Awaitable[None]]
) -> None:
    """Poll concurrently. One company's failure neither delays nor stops another's poll."""

    async def run_poll(integration: Integration) -> None:
        try:
            await poll(integration, load_config(integration, config_type))
        except ConnectorError as error:
            record_failure(integration, error.message)
        except Exception:
            logger.exception("the poll of integration %s failed", integration.id)
            record_failure(integration, messages.POLL_CRASHED)

    async def run_polls(integrations: Sequence[Integration]) -> None:
        await asyncio.gather(*map(run_poll, integrations))

    asyncio.run(run_polls(claim_due_integrations(config_type.kind, interval)))
