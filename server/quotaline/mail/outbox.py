"""Mail is stored in the caller's transaction, and a worker sends it after the commit."""

import logging
from datetime import timedelta
from uuid import UUID

from aiosmtplib import SMTPException
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.core.jobs import enqueue_after_commit
from quotaline.core.settings import get_settings
from quotaline.mail.models import OutgoingMail
from quotaline.mail.smtp import UndeliverableMailError, send_mail

# Longer than the deadline of one delivery, so that no two workers send the same row.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
# About three days.
MAX_ATTEMPT_COUNT = 78

logger = logging.getLogger(__name__)


def queue_mail(session: Session, company_id: UUID, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message once `session` commits. Does nothing when SMTP_URL is not set."""
    if get_settings().smtp_url:
        session.add(OutgoingMail(company_id=company_id, recipient=recipient, subject=subject, body=body))
        enqueue_after_commit(session, "send_due_mail")


def claim_due_mail() -> OutgoingMail | None:
    """Schedule the retry before the attempt, so that a worker crash loses nothing."""
    now = get_current_time()
    with open_transaction() as session:
        mail = session.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.next_attempt_at <= now)
            .order_by(OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is not None:
            retry_delay = FIRST_RETRY_DELAY * 2 ** min(mail.attempt_count, 10)
            mail.next_attempt_at = now + min(retry_delay, MAX_RETRY_DELAY)
            mail.attempt_count += 1
        return mail


def delete_mail(mail: OutgoingMail) -> None:
    with open_transaction() as session:
        session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail.id))


def deliver_due_mail() -> None:
    smtp_url = get_settings().smtp_url
    if not smtp_url:
        return
    while mail := claim_due_mail():
        try:
            send_mail(smtp_url.get_secret_value(), mail)
        except UndeliverableMailError as error:
            logger.error("mail %s is undeliverable and was discarded: %s", mail.id, error)
        except (SMTPException, OSError) as error:
            logger.warning("attempt %d to send mail %s failed: %r", mail.attempt_count, mail.id, error)
            if mail.attempt_count < MAX_ATTEMPT_COUNT:
                # Each further row would hold this worker for another timeout. The next run continues.
                if isinstance(error, OSError):
                    return
                continue
            logger.error("mail %s was discarded after %d attempts", mail.id, mail.attempt_count)
        delete_mail(mail)
