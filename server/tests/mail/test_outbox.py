from datetime import timedelta
from uuid import UUID

import time_machine
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr
from sqlalchemy import func, select, update

from quotaline.core.clock import get_current_time
from quotaline.core.database import create_session, open_transaction
from quotaline.core.settings import get_settings
from quotaline.mail.models import OutgoingMail
from quotaline.mail.outbox import MAX_ATTEMPT_COUNT, queue_mail
from quotaline.mail.tasks import send_due_mail
from tests.support.concurrency import run_concurrently


def queue_test_mail(org, recipient="maya@example.com", subject="Hello", body="Text"):
    with open_transaction() as session:
        queue_mail(session, UUID(org.company_id), recipient, subject, body)


def count_queued_mail():
    with open_transaction() as session:
        return session.scalar(select(func.count()).select_from(OutgoingMail))


def test_mail_is_delivered_after_the_smtp_server_was_down(org, smtp_server):
    queue_test_mail(org, subject="Grüße 你好", body="Visite terminée")
    send_due_mail()
    smtp_server.start()

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        send_due_mail()

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Quotaline <crm@example.com>", "maya@example.com")
    assert (message["Subject"], message.get_content().strip()) == ("Grüße 你好", "Visite terminée")
    assert count_queued_mail() == 0


def test_failed_mail_waits_for_its_retry_delay(org, smtp_server):
    queue_test_mail(org)
    send_due_mail()
    smtp_server.start()

    send_due_mail()

    assert (smtp_server.messages, count_queued_mail()) == ([], 1)


def test_concurrent_workers_send_each_mail_once(org, smtp_server):
    smtp_server.start()
    recipients = [f"user{index}@example.com" for index in range(8)]
    for recipient in recipients:
        queue_test_mail(org, recipient)

    run_concurrently(send_due_mail, send_due_mail, send_due_mail)

    assert sorted(smtp_server.envelope_recipients) == recipients


def test_line_break_in_a_subject_adds_no_header(org, smtp_server):
    smtp_server.start()
    queue_test_mail(org, subject="Hello\r\nBcc: other@example.com")

    send_due_mail()

    assert smtp_server.messages[0]["Subject"] == "Hello Bcc: other@example.com"
    assert smtp_server.envelope_recipients == ["maya@example.com"]


def test_permanently_refused_mail_is_discarded(org, smtp_server):
    smtp_server.reply_by_recipient["maya@example.com"] = "550 No such user"
    smtp_server.start()
    queue_test_mail(org)

    send_due_mail()

    assert count_queued_mail() == 0


def test_temporarily_refused_mail_is_kept_and_delays_no_other(org, smtp_server):
    smtp_server.reply_by_recipient["maya@example.com"] = "451 Try again"
    smtp_server.start()
    queue_test_mail(org)
    queue_test_mail(org, "tom@example.com")

    send_due_mail()

    assert (smtp_server.envelope_recipients, count_queued_mail()) == (["tom@example.com"], 1)


def test_mail_is_discarded_after_its_last_attempt(org, smtp_server):
    queue_test_mail(org)
    with open_transaction() as session:
        session.execute(update(OutgoingMail).values(attempt_count=MAX_ATTEMPT_COUNT - 1))

    send_due_mail()

    assert count_queued_mail() == 0


def test_percent_encoded_credentials_authenticate(org, smtp_server, monkeypatch):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"crm@example.com", b"p@ss/word"))

    smtp_server.start(authenticator=authenticate, auth_require_tls=False)
    smtp_url = f"smtp://crm%40example.com:p%40ss%2Fword@127.0.0.1:{smtp_server.port}"
    monkeypatch.setattr(get_settings(), "smtp_url", SecretStr(smtp_url))
    queue_test_mail(org)

    send_due_mail()

    assert smtp_server.messages[0]["From"] == "Quotaline <crm@example.com>"


def test_rolled_back_transaction_queues_no_mail(org, smtp_server):
    with create_session() as session:
        queue_mail(session, UUID(org.company_id), "maya@example.com", "Hello", "Text")
        session.flush()

    assert count_queued_mail() == 0


def test_no_mail_is_queued_without_smtp_url(org):
    queue_test_mail(org)

    assert count_queued_mail() == 0
