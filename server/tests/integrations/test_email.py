import socket
from datetime import timedelta
from urllib.parse import parse_qs, urlsplit
from uuid import UUID

import pytest
import time_machine

from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.office.compose import build_compose_link, delete_expired_compose_records
from quotaline.integrations.office.config import OfficeConfig
from quotaline.integrations.office.imap import open_connection
from quotaline.integrations.office.mail_logging import log_email
from quotaline.integrations.office.messages import parse_referenced_email
from quotaline.opportunities.models import Opportunity
from tests.support.integrations import build_email, compose_subject, configure_integration

REFERENCE = "[QL-ABCDEFGH234567AB]"
MAILTO_LINK = "mailto:ines@example.com?bcc=log@example.com&subject=Q1%20%26%20Q2"


@pytest.fixture
def subject(org, opportunity, closed_port):
    mailbox = {"imapHost": "127.0.0.1", "imapPort": closed_port, "imapPassword": "secret"}
    configure_integration(org, "office", mailboxAddress="log@example.com", **mailbox)
    return compose_subject(org.rep, opportunity)


def deliver(org, raw_message):
    with open_transaction() as session:
        log_email(session, UUID(org.company_id), parse_referenced_email(raw_message))


def build_link(**settings):
    config = OfficeConfig.model_validate({"mailboxAddress": "log@example.com", **settings})
    return build_compose_link(config, "ines@example.com", "Q1 & Q2")


def test_default_composer_is_the_phones_mail_app():
    assert build_link() == MAILTO_LINK


@pytest.mark.parametrize(
    ("composer", "path", "query"),
    [
        ("roundcube", "/", {"_task": ["mail"], "_action": ["compose"], "_to": [MAILTO_LINK]}),
        ("nextcloud", "/index.php/apps/mail/compose", {"uri": [MAILTO_LINK]}),
    ],
)
def test_web_composer_receives_the_encoded_mailto_link(composer, path, query):
    link = urlsplit(build_link(composer=composer, composerUrl="https://mail.example.com/"))

    assert (link.path, parse_qs(link.query)) == (path, query)


def test_custom_template_receives_encoded_values():
    link = build_link(
        composer="custom", composeTemplate="https://mail.example.com/?t={to}&b={bcc}&s={subject}"
    )

    assert link == "https://mail.example.com/?t=ines%40example.com&b=log%40example.com&s=Q1%20%26%20Q2"


def test_link_is_a_plain_mailto_while_the_integration_is_off(org, opportunity):
    link = org.rep.post(f"/opportunities/{opportunity.id}/compose-link", {"to": "ines@example.com"}).json()

    assert link == {"url": "mailto:ines@example.com?subject=Fleet%20tracking", "isLogged": False}


def test_link_requires_a_readable_opportunity(org, opportunity):
    assert org.south_rep.post(f"/opportunities/{opportunity.id}/compose-link", {}).status_code == 403


def test_nothing_is_logged_until_the_email_arrives(org, subject):
    assert org.rep.list("activities") == []


def test_email_is_logged_on_the_opportunity_and_its_customer(org, opportunity, subject):
    deliver(org, build_email(subject))

    [activity] = org.rep.list("activities", customerId=opportunity.customer_id, opportunityId=opportunity.id)
    expected_fields = {
        "type": "email",
        "subject": "Fleet tracking",
        "notes": "The proposal is attached.",
        "done": True,
        "ownerId": org.rep.id,
        "externalRef": "<first@example.com>",
    }
    assert expected_fields.items() <= activity.items()


def test_logged_email_counts_as_contact(org, opportunity, subject):
    deliver(org, build_email(subject))

    assert org.rep.read("customers", {"id": opportunity.customer_id})["lastContactAt"] is not None


@pytest.mark.parametrize("message_id", ["<first@example.com>", None])
def test_second_delivery_is_not_logged(org, subject, message_id):
    deliver(org, b"Received: by first\n" + build_email(subject, message_id))
    deliver(org, b"Received: by second\n" + build_email(subject, message_id))

    assert len(org.rep.list("activities")) == 1


def test_guessed_reference_is_ignored(org, subject):
    deliver(org, build_email(f"Fleet tracking {REFERENCE}"))

    assert org.admin.list("activities") == []


def test_reference_is_ignored_in_another_companys_mailbox(org, other_org, subject):
    deliver(other_org, build_email(subject))

    assert org.admin.list("activities") == other_org.admin.list("activities") == []


def test_expired_reference_is_ignored(org, subject):
    with time_machine.travel(get_current_time() + timedelta(days=31)):
        delete_expired_compose_records()

    deliver(org, build_email(subject))

    assert org.admin.list("activities") == []


def test_email_is_logged_after_the_opportunity_was_reassigned(org, opportunity, subject):
    with open_transaction() as session:
        session.get_one(Opportunity, opportunity.id).owner_id = UUID(org.south_rep.id)

    deliver(org, build_email(subject))

    assert [activity["ownerId"] for activity in org.south_rep.list("activities")] == [org.rep.id]


def test_email_without_a_reference_is_not_parsed():
    assert parse_referenced_email(build_email("Lunch?")) is None


def test_encoded_subject_is_decoded():
    assert parse_referenced_email(build_email(f"报价 für Ibérica {REFERENCE}")).subject == "报价 für Ibérica"


def test_html_body_is_reduced_to_text():
    html = "<style>p{}</style><p>Hi &amp; hello</p><![x[ ]><script>run()</script><p>Maya</p>"

    assert (
        parse_referenced_email(build_email(REFERENCE, body=html, subtype="html")).notes == "Hi & hello\nMaya"
    )


@pytest.mark.parametrize(
    "header",
    [
        b"Content-Type: text/plain; charset=unknown",
        b"Content-Type: text/plain; charset=idna",
        b"Content-Transfer-Encoding: 8bit",
        b"Date: yesterday",
        b"Message-ID: <\xff@",
    ],
)
def test_malformed_email_still_gives_storable_text(header):
    email = parse_referenced_email(b"Subject: \xff %b\n%b\n\nHi\x00 \xff" % (REFERENCE.encode(), header))

    assert email.notes == "Hi \ufffd"


def test_imap_timeout_covers_a_server_that_never_greets():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings = {"imapHost": "127.0.0.1", "imapPort": listener.getsockname()[1], "imapSecurity": "none"}

        with (
            pytest.raises(ConnectorError, match="did not answer within"),
            open_connection(OfficeConfig.model_validate(settings), timeout_seconds=0.1),
        ):
            pass
