"""Copies approvals and notices from the office-administration system."""

import asyncio
from datetime import timedelta
from uuid import uuid5

from sqlalchemy import delete

from quotaline.core.database import open_transaction
from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.administration.config import AdministrationConfig
from quotaline.integrations.administration.feeds import fetch_feed_items
from quotaline.integrations.administration.frappe import fetch_frappe_items
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.models import Integration, PinnedItem, PinnedItemKind
from quotaline.integrations.polling import run_due_polls
from quotaline.integrations.storage import record_status

POLL_INTERVAL = timedelta(minutes=5)
# Below the app's request timeout, because Test connection makes the same calls.
POLL_TIMEOUT_SECONDS = 13


async def fetch_items(config: AdministrationConfig) -> list[PinnedItem]:
    fetch = fetch_frappe_items if config.provider == "frappe" else fetch_feed_items
    try:
        return await asyncio.wait_for(fetch(config), POLL_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise ConnectorError(messages.POLL_TIMEOUT.format(seconds=POLL_TIMEOUT_SECONDS)) from error


def describe_items(config: AdministrationConfig, items: list[PinnedItem]) -> LocalizedText:
    notice_count = sum(item.kind is PinnedItemKind.NOTICE for item in items)
    if config.provider == "feed":
        return messages.FEED_POLLED.format(notice_count=notice_count)
    return messages.FRAPPE_POLLED.format(approval_count=len(items) - notice_count, notice_count=notice_count)


async def verify_administration_system(config: AdministrationConfig) -> LocalizedText:
    return describe_items(config, await fetch_items(config))


async def poll_system(integration: Integration, config: AdministrationConfig) -> None:
    """Replace the stored items only after a complete poll, so a failure leaves the last good ones."""
    items = await fetch_items(config)
    with open_transaction() as session:
        if record_status(session, integration, ok=True, message=describe_items(config, items)):
            session.execute(delete(PinnedItem).where(PinnedItem.company_id == integration.company_id))
            for item in items:
                item.company_id = integration.company_id
                # Stable across polls, so that the app keeps an open notice on screen.
                item.id = uuid5(integration.id, f"{item.url} {item.title} {item.summary}")
            session.add_all({item.id: item for item in items}.values())


def poll_due_administration_systems() -> None:
    run_due_polls(AdministrationConfig, POLL_INTERVAL, poll_system)
