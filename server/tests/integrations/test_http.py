import asyncio
import ssl
from functools import partial
from itertools import repeat

import httpx
import pytest

from quotaline.integrations import http
from quotaline.integrations.address_guard import resolve_permitted_addresses
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.office import imap
from tests.support.integrations import WEBHOOK_SECRET, configure_integration, run_connection_test
from tests.support.stub_server import run_stub_server


def fetch(url, timeout_seconds=5):
    return asyncio.run(http.send_request(httpx.Request("GET", url), timeout_seconds))


@pytest.fixture
def tls_server(certificate_path):
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    ssl_context.load_cert_chain(certificate_path)
    with run_stub_server(ssl_context) as server:
        yield server


def test_request_goes_to_the_checked_address_under_its_own_name(monkeypatch, stub_server):
    monkeypatch.setattr(http, "resolve_permitted_addresses", lambda _: ["127.0.0.1"])

    fetch(f"http://engine.invalid:{stub_server.server_port}/")

    assert stub_server.requests[0].headers["host"] == f"engine.invalid:{stub_server.server_port}"


def test_redirect_is_not_followed(stub_server):
    stub_server.reply_with(status_code=302, location=f"{stub_server.url}/elsewhere")

    with pytest.raises(ConnectorError, match="redirect"):
        fetch(stub_server.url).require_success()
    assert len(stub_server.requests) == 1


def test_timeout_covers_a_reply_that_keeps_trickling(stub_server):
    stub_server.reply_with(iter(lambda: b"" if stub_server.stopped.wait(0.02) else b" ", b""))

    with pytest.raises(ConnectorError, match="did not answer within"):
        fetch(stub_server.url, timeout_seconds=0.2)


def test_endless_reply_is_cut_off(stub_server):
    stub_server.reply_with(repeat(b"x" * 65536))

    with pytest.raises(ConnectorError, match="larger than 5 MB"):
        fetch(stub_server.url)


def test_closed_port_is_reported(closed_port):
    with pytest.raises(ConnectorError, match="Could not reach"):
        fetch(f"http://127.0.0.1:{closed_port}")


def test_certificate_is_checked_against_the_name(tls_server, trusted_certificate):
    assert fetch(f"https://localhost:{tls_server.server_port}").status_code == 200


def test_certificate_of_another_name_is_refused(tls_server, trusted_certificate):
    with pytest.raises(ConnectorError, match="certificate"):
        fetch(f"https://127.0.0.1:{tls_server.server_port}")


def test_untrusted_certificate_is_refused(tls_server):
    with pytest.raises(ConnectorError, match="certificate of localhost is not trusted"):
        fetch(f"https://localhost:{tls_server.server_port}")


def build_mailbox_config(server):
    return {"mailboxAddress": "log@example.com", "imapHost": "127.0.0.1", "imapPort": server.server_port}


CONFIG_BUILDERS = {
    "engine": lambda server: ("workflow", {"url": server.url, "secret": WEBHOOK_SECRET}),
    "composer": lambda server: ("office", {"composer": "roundcube", "composerUrl": server.url}),
    "webdav": lambda server: ("office", {"webdavUrl": server.url}),
    "imap": lambda server: ("office", build_mailbox_config(server) | {"imapPassword": "secret"}),
    "oauth": lambda server: (
        "office",
        build_mailbox_config(server)
        | {
            "imapAuthentication": "oauth",
            "oauthTokenUrl": server.url,
            "oauthClientId": "quotaline",
            "oauthClientSecret": "secret",
            "oauthScope": "imap",
        },
    ),
    "dashboard": lambda server: ("analytics", {"url": server.url}),
    "metabase": lambda server: (
        "analytics",
        {"provider": "metabase", "url": server.url, "dashboardId": 1, "secret": "ab" * 32},
    ),
    "frappe": lambda server: ("oa", {"url": server.url, "apiKey": "key", "apiSecret": "secret"}),
    "feed": lambda server: ("oa", {"provider": "feed", "url": server.url}),
}


@pytest.fixture
def stub_resolver(monkeypatch):
    resolve_with_stub = partial(resolve_permitted_addresses, resolver=lambda _: ["127.0.0.1"])
    for module in (http, imap):
        monkeypatch.setattr(module, "resolve_permitted_addresses", resolve_with_stub)


@pytest.mark.usefixtures("stub_resolver")
@pytest.mark.parametrize("connector", CONFIG_BUILDERS)
def test_every_connector_applies_the_address_guard(org, allow_networks, stub_server, connector):
    allow_networks()
    kind, config = CONFIG_BUILDERS[connector](stub_server)
    configure_integration(org, kind, **config)

    result = run_connection_test(org, kind)

    assert "is a private address" in result["message"]
    assert stub_server.requests == []
