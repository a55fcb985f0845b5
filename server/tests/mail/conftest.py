import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from pydantic import SecretStr

from quotaline.core.settings import get_settings


class SmtpServer:
    """A real SMTP server on loopback, which is down until `start` is called."""

    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as reserved_socket:
            self.port = reserved_socket.getsockname()[1]
        self.messages = []
        self.envelope_recipients = []
        self.reply_by_recipient = {}
        self.controller = None

    def start(self, **options):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **options)
        self.controller.start()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.reply_by_recipient:
            return self.reply_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelope_recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server(monkeypatch):
    server = SmtpServer()
    smtp_url = f"smtp://127.0.0.1:{server.port}?from=crm@example.com"
    monkeypatch.setattr(get_settings(), "smtp_url", SecretStr(smtp_url))
    yield server
    if server.controller:
        server.controller.stop()
