"""Reads the logging mailbox without changing it."""

import asyncio
import imaplib
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from quotaline.core.clock import get_current_time
from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.office.compose import REFERENCE_LIFETIME
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.imap import ImapConnection, open_connection
from quotaline.integrations.office.oauth import fetch_access_token

VERIFICATION_TIMEOUT_SECONDS = 8.0
POLL_TIMEOUT_SECONDS = 30.0
MAX_MESSAGES_PER_POLL = 100
# The text of an email precedes its attachments, which are not stored.
MAX_MESSAGE_BYTES = 256 * 1024


@dataclass(frozen=True)
class MailboxCursor:
    uid_validity: int
    last_uid: int


@dataclass(frozen=True)
class MailboxPage:
    cursor: MailboxCursor
    raw_messages: list[bytes]


def quote_imap_string(value: str) -> str:
    return '"' + value.replace("\\", "\\\\").replace('"', '\\"') + '"'


def authenticate(connection: ImapConnection, config: OfficeConfig, access_token: str | None) -> None:
    login = config.imap_login
    try:
        if access_token is not None:
            credentials = f"user={login}\x01auth=Bearer {access_token}\x01\x01".encode()
            # A refusal arrives as a second challenge, which expects an empty answer.
            connection.authenticate("XOAUTH2", lambda challenge: b"" if challenge else credentials)
        elif "AUTH=PLAIN" in connection.capabilities:
            # Unlike LOGIN, this carries a password that is not ASCII.
            connection.authenticate("PLAIN", lambda _: f"\x00{login}\x00{config.imap_password}".encode())
        else:
            connection.login(quote_imap_string(login), config.imap_password)
    except imaplib.IMAP4.abort:
        raise
    except imaplib.IMAP4.error:
        message = messages.PASSWORD_REFUSED if access_token is None else messages.ACCESS_TOKEN_REFUSED
        raise ConnectorError(message.format(host=config.imap_host, login=login)) from None


@contextmanager
def open_inbox(
    config: OfficeConfig, access_token: str | None, timeout_seconds: float
) -> Iterator[ImapConnection]:
    with open_connection(config, timeout_seconds) as connection:
        authenticate(connection, config, access_token)
        status, _ = connection.select("INBOX", readonly=True)
        if status != "OK":
            raise ConnectorError(
                messages.INBOX_REFUSED.format(host=config.imap_host, login=config.imap_login)
            )
        yield connection


def parse_numbers(response_lines: list[bytes | None]) -> list[int]:
    return [int(word) for line in response_lines for word in (line or b"").split() if word.isdigit()]


def search_new_uids(connection: ImapConnection, last_uid: int) -> list[int]:
    # No older email can carry a live reference, so a full mailbox is not read from its start.
    earliest_date = imaplib.Time2Internaldate(get_current_time() - REFERENCE_LIFETIME).strip('"').split()[0]
    _, response_lines = connection.uid("SEARCH", "UID", f"{last_uid + 1}:*", "SINCE", earliest_date)
    # `n:*` matches the last message even when its UID is below n.
    return sorted(uid for uid in parse_numbers(response_lines) if uid > last_uid)


def fetch_message(connection: ImapConnection, uid: int) -> list[bytes]:
    """Return the message, or nothing if it was deleted since the search."""
    status, parts = connection.uid("FETCH", str(uid), f"(BODY.PEEK[]<0.{MAX_MESSAGE_BYTES}>)")
    if status != "OK":
        raise ConnectorError(messages.FETCH_REFUSED.format(host=connection.host))
    return [part[1] for part in parts if isinstance(part, tuple)]


def read_new_messages(config: OfficeConfig, access_token: str | None, cursor: MailboxCursor) -> MailboxPage:
    # On a slow server the page ends early, so that the timeout does not discard every poll.
    page_deadline = time.monotonic() + POLL_TIMEOUT_SECONDS / 2
    with open_inbox(config, access_token, POLL_TIMEOUT_SECONDS) as connection:
        uid_validity = max(parse_numbers(connection.response("UIDVALIDITY")[1]), default=0)
        last_uid = cursor.last_uid if uid_validity == cursor.uid_validity else 0
        raw_messages = []
        for uid in search_new_uids(connection, last_uid)[:MAX_MESSAGES_PER_POLL]:
            raw_messages += fetch_message(connection, uid)
            last_uid = uid
            if time.monotonic() > page_deadline:
                break
    return MailboxPage(MailboxCursor(uid_validity, last_uid), raw_messages)


async def resolve_access_token(config: OfficeConfig) -> str | None:
    return await fetch_access_token(config) if config.imap_authentication == "oauth" else None


async def fetch_new_messages(config: OfficeConfig, cursor: MailboxCursor) -> MailboxPage:
    return await asyncio.to_thread(read_new_messages, config, await resolve_access_token(config), cursor)


async def verify_mailbox(config: OfficeConfig) -> LocalizedText:
    access_token = await resolve_access_token(config)

    def open_and_close_inbox() -> LocalizedText:
        with open_inbox(config, access_token, VERIFICATION_TIMEOUT_SECONDS):
            return messages.MAILBOX_VERIFIED.format(login=config.imap_login)

    return await asyncio.to_thread(open_and_close_inbox)
