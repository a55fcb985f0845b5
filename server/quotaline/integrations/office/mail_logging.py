"""Turns the emails that reach the logging mailbox into activities."""

import logging
from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from quotaline.activities.effects import apply_completion
from quotaline.activities.models import Activity, ActivityType
from quotaline.activities.parents import Parents, link_parents, lock_row
from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.integrations import messages
from quotaline.integrations.models import ComposeRecord, Integration
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.mailbox import MailboxCursor, fetch_new_messages
from quotaline.integrations.office.messages import ReferencedEmail, parse_referenced_email
from quotaline.integrations.polling import run_due_polls
from quotaline.integrations.storage import record_status
from quotaline.opportunities.models import Opportunity

POLL_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def parse_emails(raw_messages: list[bytes]) -> Iterator[ReferencedEmail]:
    """Anyone can write to the mailbox, so an email that breaks the parser must not hold up the rest."""
    for raw_message in raw_messages:
        try:
            email = parse_referenced_email(raw_message)
        except Exception as error:
            logger.warning("skipped an email that could not be parsed: %s", type(error).__name__)
            continue
        if email:
            yield email


def log_email(session: Session, company_id: UUID, email: ReferencedEmail) -> None:
    """The sender's access was checked at compose time, so a reassignment since then loses no email."""
    compose_record = session.scalar(
        select(ComposeRecord).filter_by(company_id=company_id, reference=email.reference)
    )
    opportunity = lock_row(session, Opportunity, compose_record.opportunity_id) if compose_record else None
    is_logged = exists().where(Activity.company_id == company_id, Activity.external_ref == email.message_id)
    if compose_record is None or opportunity is None or session.scalar(select(is_logged)):
        return
    now = get_current_time()
    activity = Activity(
        company_id=company_id,
        type=ActivityType.EMAIL,
        subject=email.subject or opportunity.title,
        notes=email.notes,
        done=True,
        completed_at=min(now, max(email.sent_at or now, compose_record.created_at)),
        owner_id=compose_record.user_id,
        updated_by_id=compose_record.user_id,
        opportunity_id=opportunity.id,
        external_ref=email.message_id,
    )
    parents = Parents(opportunity=opportunity)
    link_parents(session, activity, parents)
    session.add(activity)
    session.flush()
    apply_completion(session, activity, parents)


async def poll_mailbox(integration: Integration, config: OfficeConfig) -> None:
    """The cursor moves last. After a crash the same emails are read again and their Message-IDs skipped."""
    if not config.has_mailbox:
        return
    cursor = MailboxCursor(integration.imap_uid_validity, integration.imap_last_uid)
    page = await fetch_new_messages(config, cursor)
    for email in parse_emails(page.raw_messages):
        with open_transaction() as session:
            log_email(session, integration.company_id, email)
    with open_transaction() as session:
        if record_status(session, integration, ok=True, message=messages.MAILBOX_POLLED):
            session.execute(
                update(Integration)
                .where(Integration.id == integration.id)
                .values(imap_uid_validity=page.cursor.uid_validity, imap_last_uid=page.cursor.last_uid)
            )


def poll_due_mailboxes() -> None:
    run_due_polls(OfficeConfig, POLL_INTERVAL, poll_mailbox)
