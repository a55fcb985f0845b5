"""Extracts what an activity stores from a raw email."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from email.utils import parsedate_to_datetime

from quotaline.activities.schemas import MAX_SUBJECT_LENGTH
from quotaline.core.schemas import MAX_NOTES_LENGTH
from quotaline.integrations.office.compose import REFERENCE_PATTERN
from quotaline.integrations.text import clean_text, convert_html_to_text

MAX_MESSAGE_ID_LENGTH = 500


@dataclass(frozen=True)
class ReferencedEmail:
    reference: str
    message_id: str
    subject: str
    notes: str
    sent_at: datetime | None


def extract_body(message: EmailMessage) -> str:
    part = message.get_body(preferencelist=("plain", "html"))
    payload = part.get_payload(decode=True) if part else None
    if part is None or not isinstance(payload, bytes):
        return ""
    try:
        text = payload.decode(part.get_content_charset("utf-8"), errors="replace")
    except (LookupError, ValueError):
        text = payload.decode(errors="replace")
    return convert_html_to_text(text) if part.get_content_subtype() == "html" else text.replace("\r\n", "\n")


def get_raw_header(message: EmailMessage, name: str) -> str:
    return next((value.strip() for key, value in message.raw_items() if key.lower() == name), "")


def extract_sent_time(message: EmailMessage) -> datetime | None:
    try:
        sent_at = parsedate_to_datetime(get_raw_header(message, "date"))
    except (ValueError, OverflowError):
        return None
    return sent_at if sent_at.tzinfo else sent_at.replace(tzinfo=UTC)


def parse_referenced_email(raw_message: bytes) -> ReferencedEmail | None:
    """Return None unless the subject has a compose reference. `From` is ignored: it can be forged."""
    message = message_from_bytes(raw_message, policy=policy.default)
    subject = str(message.get("subject", ""))
    match = REFERENCE_PATTERN.search(subject)
    if match is None:
        return None
    body = extract_body(message)
    # Delivery adds headers, so the stand-in for a missing Message-ID hashes only what the sender wrote.
    content = clean_text(f"{get_raw_header(message, 'date')}\n{subject}\n{body}", MAX_NOTES_LENGTH)
    message_id = (
        get_raw_header(message, "message-id") or f"sha256:{hashlib.sha256(content.encode()).hexdigest()}"
    )
    return ReferencedEmail(
        reference=match[1],
        message_id=clean_text(message_id, MAX_MESSAGE_ID_LENGTH),
        subject=clean_text(" ".join(REFERENCE_PATTERN.sub("", subject).split()), MAX_SUBJECT_LENGTH),
        notes=clean_text(body, MAX_NOTES_LENGTH),
        sent_at=extract_sent_time(message),
    )
