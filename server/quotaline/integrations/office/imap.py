"""An IMAP connection to a permitted address, with a total timeout and a limit on the bytes read."""

import imaplib
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Event, Timer

from quotaline.integrations import messages
from quotaline.integrations.address_guard import is_in_allowed_network, resolve_permitted_addresses
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import CONNECT_TIMEOUT_SECONDS, describe_connection_error, get_ssl_context
from quotaline.integrations.office.config import OfficeConfig

MAX_READ_BYTES = 30 * 1024 * 1024


class ImapConnection(imaplib.IMAP4):
    """Speaks IMAP over a socket that is already connected."""

    def __init__(self, host: str, connected_socket: socket.socket) -> None:
        self.connected_socket = connected_socket
        self.remaining_byte_count = MAX_READ_BYTES
        super().__init__(host)

    def open(self, host: str = "", port: int = 0, timeout: float | None = None) -> None:
        # `starttls` verifies the certificate against `self.host`.
        self.host = host
        self.sock = self.connected_socket
        self.file = self.sock.makefile("rb")

    def __exit__(self, *_exception: object) -> None:
        # On a broken connection LOGOUT fails too, and its error would hide the cause.
        with suppress(OSError, self.error, ConnectorError):
            self.logout()
        self.file.close()
        self.sock.close()

    def count_bytes(self, byte_count: int) -> None:
        self.remaining_byte_count -= byte_count
        if self.remaining_byte_count < 0:
            raise ConnectorError(messages.IMAP_RESPONSE_TOO_LARGE.format(host=self.host))

    def read(self, size: int) -> bytes:
        self.count_bytes(size)
        return super().read(size)

    def readline(self) -> bytes:
        line = super().readline()
        self.count_bytes(len(line))
        return line


def connect_socket(config: OfficeConfig) -> socket.socket:
    addresses = resolve_permitted_addresses(config.imap_host)
    if config.imap_security == "none" and not all(map(is_in_allowed_network, addresses)):
        raise ConnectorError(messages.TLS_REQUIRED.format(host=config.imap_host))
    *earlier_addresses, last_address = addresses
    for address in earlier_addresses:
        with suppress(OSError):
            return socket.create_connection((address, config.effective_imap_port), CONNECT_TIMEOUT_SECONDS)
    return socket.create_connection((last_address, config.effective_imap_port), CONNECT_TIMEOUT_SECONDS)


def start_session(config: OfficeConfig, stream: socket.socket) -> ImapConnection:
    if config.imap_security == "tls":
        stream = get_ssl_context().wrap_socket(stream, server_hostname=config.imap_host)
    return ImapConnection(config.imap_host, stream)


@contextmanager
def open_connection(config: OfficeConfig, timeout_seconds: float) -> Iterator[ImapConnection]:
    """Yield an encrypted connection that is not yet authenticated. Every failure is a ConnectorError."""
    host = config.imap_host
    try:
        raw_socket = connect_socket(config)
    except OSError as error:
        raise ConnectorError(describe_connection_error(host, error)) from None

    timed_out = Event()

    def abort_exchange() -> None:
        timed_out.set()
        with suppress(OSError):
            raw_socket.shutdown(socket.SHUT_RDWR)

    # A socket's own timeout restarts with every byte, so a timer ends the whole exchange instead.
    raw_socket.settimeout(None)
    timer = Timer(timeout_seconds, abort_exchange)
    timer.start()
    try:
        # TLS takes over the socket that it wraps. The timer keeps the original.
        with raw_socket.dup() as stream, start_session(config, stream) as connection:
            if config.imap_security == "starttls":
                connection.starttls(get_ssl_context())
            yield connection
    except (OSError, imaplib.IMAP4.error, UnicodeError) as error:
        if timed_out.is_set():
            raise ConnectorError(messages.TIMEOUT.format(host=host, seconds=timeout_seconds)) from None
        if isinstance(error, OSError):
            raise ConnectorError(describe_connection_error(host, error)) from None
        raise ConnectorError(messages.NOT_IMAP.format(host=host)) from None
    finally:
        timer.cancel()
        raw_socket.close()
