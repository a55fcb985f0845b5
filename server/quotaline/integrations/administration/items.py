"""Builds and lists pinned items."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select

from quotaline.access.context import Context
from quotaline.core.clock import get_current_time
from quotaline.integrations.config import is_web_url
from quotaline.integrations.models import PinnedItem, PinnedItemKind
from quotaline.integrations.text import clean_text

# How long a notice without an expiry date of its own stays pinned.
DEFAULT_NOTICE_LIFETIME = timedelta(days=14)
MAX_NOTICE_COUNT = 20
MAX_LISTED_ITEM_COUNT = 100
MAX_TITLE_LENGTH = 120
MAX_SUMMARY_LENGTH = 2000


def is_recent(published_at: datetime | None) -> bool:
    return published_at is None or get_current_time() - published_at < DEFAULT_NOTICE_LIFETIME


def build_item(
    kind: PinnedItemKind, title: str, summary: str, url: str, published_at: datetime | None
) -> PinnedItem:
    return PinnedItem(
        kind=kind,
        title=clean_text(title, MAX_TITLE_LENGTH),
        summary=clean_text(summary, MAX_SUMMARY_LENGTH),
        # The app opens this address, so any other scheme is dropped.
        url=url if is_web_url(url) else None,
        published_at=published_at,
    )


def list_pinned_items(context: Context) -> Sequence[PinnedItem]:
    """Return the caller's approvals, then the notices. Disabling the integration deletes both."""
    return context.session.scalars(
        select(PinnedItem)
        .where(PinnedItem.company_id == context.company.id)
        .where((PinnedItem.kind == PinnedItemKind.NOTICE) | (PinnedItem.approver_email == context.user.email))
        .order_by(
            PinnedItem.kind == PinnedItemKind.NOTICE,
            PinnedItem.published_at.desc().nulls_last(),
            PinnedItem.title,
        )
        .limit(MAX_LISTED_ITEM_COUNT)
    ).all()
