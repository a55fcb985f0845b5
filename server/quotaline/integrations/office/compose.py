"""Builds the link that opens a new email, with the reference that gets it logged."""

import base64
import re
import secrets
from datetime import timedelta
from urllib.parse import quote, urlencode
from uuid import UUID

from sqlalchemy import delete

from quotaline.access.context import Context
from quotaline.access.records import get_readable_record
from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.integrations.config import join_url
from quotaline.integrations.models import ComposeRecord
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.schemas import ComposeLinkRead
from quotaline.integrations.storage import find_enabled_config
from quotaline.opportunities.models import Opportunity

REFERENCE_LIFETIME = timedelta(days=30)
REFERENCE_BYTE_COUNT = 10
REFERENCE_PATTERN = re.compile(r"\[QL-([A-Z2-7]{16})\]")


def build_mailto_link(to: str, bcc: str, subject: str) -> str:
    headers = {"bcc": bcc, "subject": subject} if bcc else {"subject": subject}
    return f"mailto:{quote(to, safe='@')}?{urlencode(headers, safe='@', quote_via=quote)}"


def build_compose_link(config: OfficeConfig, to: str, subject: str) -> str:
    mailto_link = build_mailto_link(to, config.mailbox_address, subject)
    values = {"to": to, "bcc": config.mailbox_address, "subject": subject, "mailto": mailto_link}
    encoded_values = {name: quote(value, safe="") for name, value in values.items()}
    match config.composer:
        case "mailto":
            return mailto_link
        case "roundcube":
            return join_url(
                config.composer_url, f"?_task=mail&_action=compose&_to={encoded_values['mailto']}"
            )
        case "nextcloud":
            return join_url(
                config.composer_url, f"index.php/apps/mail/compose?uri={encoded_values['mailto']}"
            )
        case "custom":
            return config.compose_template.format_map(encoded_values)


def create_compose_link(context: Context, opportunity_id: UUID, to: str) -> ComposeLinkRead:
    """While the integration is off, the link opens the phone's mail app and nothing is logged."""
    opportunity = get_readable_record(context, Opportunity, opportunity_id)
    config = find_enabled_config(context.session, context.company.id, OfficeConfig) or OfficeConfig()
    subject = " ".join(opportunity.title.split())
    if config.has_mailbox:
        reference = base64.b32encode(secrets.token_bytes(REFERENCE_BYTE_COUNT)).decode()
        context.session.add(
            ComposeRecord(
                company_id=context.company.id,
                reference=reference,
                opportunity_id=opportunity.id,
                user_id=context.user.id,
            )
        )
        subject += f" [QL-{reference}]"
    return ComposeLinkRead(url=build_compose_link(config, to, subject), is_logged=config.has_mailbox)


def delete_expired_compose_records() -> None:
    with open_transaction() as session:
        expiry_time = get_current_time() - REFERENCE_LIFETIME
        session.execute(delete(ComposeRecord).where(ComposeRecord.created_at < expiry_time))
