from email.message import EmailMessage
from urllib.parse import parse_qsl, urlsplit

from sqlalchemy import update

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.integrations.models import Integration

WEBHOOK_SECRET = "whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw"


def configure_integration(org, kind, enabled=True, **config):
    response = org.admin.put(f"/integrations/{kind}", {"enabled": enabled, "config": config})
    assert response.status_code == 200, response.text
    return response.json()


def run_connection_test(org, kind):
    response = org.admin.post(f"/integrations/{kind}/test")
    assert response.status_code == 200, response.text
    return response.json()


def make_polls_due():
    with open_transaction() as session:
        session.execute(update(Integration).values(next_poll_at=get_current_time()))


def compose_subject(actor, opportunity):
    """Tap Send email, and return the subject that the mail app would show."""
    link = actor.post(f"/opportunities/{opportunity.id}/compose-link", {"to": "ines@example.com"}).json()
    return dict(parse_qsl(urlsplit(link["url"]).query))["subject"]


def build_email(subject, message_id="<first@example.com>", body="The proposal is attached.", subtype="plain"):
    message = EmailMessage()
    message["From"] = "maya@example.com"
    message["To"] = "ines@example.com"
    message["Subject"] = subject
    if message_id:
        message["Message-ID"] = message_id
    message.set_content(body, subtype=subtype)
    return message.as_bytes()
