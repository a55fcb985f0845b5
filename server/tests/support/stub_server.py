"""An HTTP server on loopback that records requests and answers with a test's handler."""

import json
import socket
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from urllib.parse import parse_qsl, unquote, urlsplit


@dataclass
class StubRequest:
    method: str
    target: str
    headers: Message
    body: bytes

    @property
    def path(self):
        return unquote(urlsplit(self.target).path)

    @property
    def query(self):
        return dict(parse_qsl(urlsplit(self.target).query))

    def json(self):
        return json.loads(self.body)


@dataclass
class StubResponse:
    """`body` is bytes, an iterator of bytes, or a value to send as JSON."""

    body: object = b""
    status_code: int = 200
    headers: dict = field(default_factory=dict)

    def iterate_chunks(self):
        if isinstance(self.body, dict | list):
            return [json.dumps(self.body).encode()]
        return [self.body] if isinstance(self.body, bytes) else self.body


class StubRequestHandler(BaseHTTPRequestHandler):
    def handle_request(self):
        body = self.rfile.read(int(self.headers.get("content-length", 0)))
        request = StubRequest(self.command, self.path, self.headers, body)
        self.server.requests.append(request)
        response = self.server.handler(request)
        # The client disconnects early in the tests of its limits.
        with suppress(OSError):
            self.send_response_only(response.status_code)
            for name, value in response.headers.items():
                self.send_header(name, value)
            self.end_headers()
            for chunk in response.iterate_chunks():
                self.wfile.write(chunk)

    do_GET = do_POST = do_PROPFIND = handle_request  # noqa: N815


class StubServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.stopped = Event()
        self.reply_with({})

    def reply_with(self, body=b"", status_code=200, **headers):
        self.handler = lambda _: StubResponse(body, status_code, headers)

    def never_reply(self):
        self.handler = lambda _: self.stopped.wait() and StubResponse()


@contextmanager
def run_stub_server(ssl_context=None):
    with StubServer() as server:
        if ssl_context:
            server.socket = ssl_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections, and that no other process can take."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
