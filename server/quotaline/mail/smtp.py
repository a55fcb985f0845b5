"""Delivers one message to the server that SMTP_URL names.

The URL is `smtp[s]://[user:password@]host[:port][?from=address]`.
"""

import asyncio
from email.message import EmailMessage
from email.utils import format_datetime, formataddr
from urllib.parse import SplitResult, parse_qs, unquote, urlsplit

import aiosmtplib

from quotaline.core.settings import get_settings
from quotaline.mail.models import OutgoingMail

DELIVERY_TIMEOUT_SECONDS = 30
FIRST_PERMANENT_REPLY_CODE = 500
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class UndeliverableMailError(Exception):
    """No retry can deliver this message."""


def get_sender_address(smtp_url: SplitResult) -> str:
    if configured_addresses := parse_qs(smtp_url.query).get("from"):
        return configured_addresses[0]
    username = unquote(smtp_url.username or "")
    return username if "@" in username else f"quotaline@{urlsplit(get_settings().public_url).hostname}"


def build_message(mail: OutgoingMail, sender_address: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Quotaline", sender_address))
    try:
        message["To"] = mail.recipient
    except ValueError as error:
        raise UndeliverableMailError("recipient is not a valid header value") from error
    # A subject holds users' text, and a line break in it would start another header.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = format_datetime(mail.created_at)
    # Constant across retries, so that a mailbox can drop a duplicate.
    message["Message-ID"] = f"<{mail.id}@{sender_address.rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body)
    return message


async def transmit_message(smtp_url: SplitResult, message: EmailMessage, recipient: str) -> None:
    uses_implicit_tls = smtp_url.scheme == "smtps"
    # Credentials never cross a network in clear text. Without them, STARTTLS is used when offered.
    requires_start_tls = bool(smtp_url.username) and smtp_url.hostname not in LOOPBACK_HOSTS
    async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=smtp_url.hostname,
            port=smtp_url.port,
            username=unquote(smtp_url.username) if smtp_url.username else None,
            password=unquote(smtp_url.password) if smtp_url.password else None,
            use_tls=uses_implicit_tls,
            start_tls=True if requires_start_tls and not uses_implicit_tls else None,
        )


def send_mail(smtp_url: str, mail: OutgoingMail) -> None:
    """Raise UndeliverableMailError for a permanent failure, and SMTPException or OSError otherwise."""
    url_parts = urlsplit(smtp_url)
    message = build_message(mail, get_sender_address(url_parts))
    try:
        asyncio.run(transmit_message(url_parts, message, mail.recipient))
    except aiosmtplib.SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        if reply_code >= FIRST_PERMANENT_REPLY_CODE:
            raise UndeliverableMailError(f"the server refused the recipient with {reply_code}") from error
        raise
