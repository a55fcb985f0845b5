"""Reads notices from an Atom or RSS feed."""

import asyncio
from calendar import timegm
from datetime import UTC, datetime
from io import BytesIO

import feedparser
import httpx

from quotaline.integrations import messages
from quotaline.integrations.administration.config import AdministrationConfig
from quotaline.integrations.administration.items import MAX_NOTICE_COUNT, build_item, is_recent
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import send_request
from quotaline.integrations.models import PinnedItem, PinnedItemKind
from quotaline.integrations.text import convert_html_to_text


def extract_text(entry: feedparser.FeedParserDict, field_name: str) -> str:
    text = str(entry.get(field_name, ""))
    is_plain = entry.get(f"{field_name}_detail", {}).get("type") == "text/plain"
    return text if is_plain else convert_html_to_text(text)


def build_notice(entry: feedparser.FeedParserDict) -> PinnedItem:
    time_tuple = entry.get("published_parsed") or dict.get(entry, "updated_parsed")
    published_at = datetime.fromtimestamp(timegm(time_tuple), UTC) if time_tuple else None
    summary = extract_text(entry, "summary")
    title = extract_text(entry, "title") or summary
    return build_item(PinnedItemKind.NOTICE, title, summary, entry.get("link", ""), published_at)


async def fetch_feed_items(config: AdministrationConfig) -> list[PinnedItem]:
    response = await send_request(httpx.Request("GET", config.url))
    response.require_success()
    # A stream, because feedparser opens a string or bytes as a file name if it can.
    feed = await asyncio.to_thread(
        feedparser.parse, BytesIO(response.body), response_headers={"content-location": config.url}
    )
    if not feed.get("version"):
        raise ConnectorError(messages.NOT_FEED.format(host=response.host))
    notices = [notice for notice in map(build_notice, feed.entries) if notice.title]
    return [notice for notice in notices if is_recent(notice.published_at)][:MAX_NOTICE_COUNT]
