from urllib.parse import parse_qsl

import pytest

from quotaline.integrations.office.mail_logging import poll_due_mailboxes
from tests.support.dovecot import MAILBOX_ADDRESS, PASSWORD, run_dovecot
from tests.support.integrations import (
    build_email,
    compose_subject,
    configure_integration,
    make_polls_due,
    run_connection_test,
)
from tests.support.stub_server import StubResponse, run_stub_server

pytestmark = pytest.mark.real_server


def answer_as_oauth_provider(request):
    """Issue a token that holds the requested scope, and confirm to Dovecot only that of scope `imap`."""
    if request.path == "/token":
        form = dict(parse_qsl(request.body.decode()))
        is_valid = (form["grant_type"], form["client_secret"]) == ("client_credentials", "client-secret")
        return StubResponse({"access_token": f"token-{form['scope']}"}) if is_valid else StubResponse({}, 401)
    if request.query["access_token"] == "token-imap":
        return StubResponse({"email": MAILBOX_ADDRESS})
    return StubResponse({"error": "invalid_token"}, 401)


@pytest.fixture(scope="module")
def oauth_provider():
    with run_stub_server() as server:
        server.handler = answer_as_oauth_provider
        yield server


@pytest.fixture(scope="module")
def dovecot(certificate_path, oauth_provider):
    with run_dovecot(certificate_path, f"{oauth_provider.url}/info?access_token=") as server:
        yield server


@pytest.fixture
def configure_mailbox(org, dovecot):
    def save_settings(**changes):
        settings = {"imapHost": "localhost", "imapPort": dovecot.tls_port, "imapPassword": PASSWORD}
        configure_integration(org, "office", mailboxAddress=MAILBOX_ADDRESS, **settings | changes)

    return save_settings


@pytest.fixture
def subject(org, opportunity, dovecot, configure_mailbox, trusted_certificate):
    dovecot.recreate_mailbox()
    configure_mailbox()
    return compose_subject(org.rep, opportunity)


def poll_and_list_refs(org):
    make_polls_due()
    poll_due_mailboxes()
    assert org.admin.get("/integrations/office").json()["lastCheckOk"] is True
    return sorted(activity["externalRef"] for activity in org.rep.list("activities"))


def test_email_delivered_twice_is_logged_once(org, dovecot, subject):
    dovecot.deliver(build_email(subject))
    dovecot.deliver(build_email(subject))
    poll_and_list_refs(org)
    dovecot.deliver(build_email(subject))

    assert poll_and_list_refs(org) == ["<first@example.com>"]


def test_email_without_a_reference_is_skipped(org, dovecot, subject):
    dovecot.deliver(build_email("Fleet tracking"))

    assert poll_and_list_refs(org) == []


def test_last_email_is_not_read_again(org, dovecot, subject):
    dovecot.deliver(build_email(subject))
    poll_and_list_refs(org)
    [activity] = org.rep.list("activities")
    org.rep.delete(f"/activities/{activity['id']}", version=activity["version"])

    assert poll_and_list_refs(org) == []


def test_recreated_mailbox_is_read_from_its_start(org, dovecot, subject):
    dovecot.deliver(build_email(subject))
    poll_and_list_refs(org)
    dovecot.recreate_mailbox()
    dovecot.deliver(build_email(subject, "<second@example.com>"))

    assert poll_and_list_refs(org) == ["<first@example.com>", "<second@example.com>"]


def test_email_above_the_size_limit_is_logged(org, dovecot, subject):
    dovecot.deliver(build_email(subject, body="A long line of the proposal.\n" * 50_000))

    assert poll_and_list_refs(org) == ["<first@example.com>"]


def test_poll_leaves_the_email_unread(org, dovecot, subject):
    dovecot.deliver(build_email(subject))

    poll_and_list_refs(org)

    with dovecot.connect() as connection:
        assert connection.status("INBOX", "(UNSEEN)")[1] == [b"INBOX (UNSEEN 1)"]


@pytest.mark.parametrize("security", ["tls", "starttls", "none"])
def test_connection_test_opens_the_inbox(org, dovecot, configure_mailbox, trusted_certificate, security):
    configure_mailbox(
        imapSecurity=security, imapPort=dovecot.tls_port if security == "tls" else dovecot.plain_port
    )

    assert run_connection_test(org, "office") == {
        "ok": True,
        "message": "Mailbox: Signed in as log@example.com and opened the inbox.",
    }


def test_wrong_password_is_named(org, configure_mailbox, trusted_certificate):
    configure_mailbox(imapPassword="wrong")

    assert run_connection_test(org, "office") == {
        "ok": False,
        "message": "Mailbox: localhost refused the user name or password.",
    }


@pytest.mark.parametrize("security", ["tls", "starttls"])
def test_untrusted_certificate_is_named(org, dovecot, configure_mailbox, security):
    configure_mailbox(
        imapSecurity=security, imapPort=dovecot.tls_port if security == "tls" else dovecot.plain_port
    )

    assert "certificate of localhost is not trusted" in run_connection_test(org, "office")["message"]


def test_tls_on_the_plain_port_is_named(org, dovecot, configure_mailbox):
    configure_mailbox(imapPort=dovecot.plain_port)

    assert "No encrypted connection" in run_connection_test(org, "office")["message"]


@pytest.mark.parametrize(
    ("client_secret", "scope", "expected_text"),
    [
        ("client-secret", "imap", "opened the inbox"),
        ("wrong", "imap", "refused the client ID, client secret or scope"),
        ("client-secret", "calendar", "refused the access token"),
    ],
)
def test_xoauth2_signs_in_with_a_client_credentials_token(
    org, configure_mailbox, trusted_certificate, oauth_provider, client_secret, scope, expected_text
):
    configure_mailbox(
        imapAuthentication="oauth",
        oauthTokenUrl=f"{oauth_provider.url}/token",
        oauthClientId="quotaline",
        oauthClientSecret=client_secret,
        oauthScope=scope,
    )

    assert expected_text in run_connection_test(org, "office")["message"]
