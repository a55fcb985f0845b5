"""The only way in which a connector makes an HTTP call."""

import asyncio
import json
import ssl
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus

import httpx

from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.address_guard import resolve_permitted_addresses
from quotaline.integrations.errors import ConnectorError

DEFAULT_TIMEOUT_SECONDS = 10.0
CONNECT_TIMEOUT_SECONDS = 3.0
MAX_RESPONSE_MEGABYTES = 5


@dataclass(frozen=True)
class ConnectorResponse:
    host: str
    status_code: int
    body: bytes

    def require_success(self, messages_by_status: dict[int, LocalizedText] | None = None) -> None:
        if 200 <= self.status_code < 300:
            return
        if message := (messages_by_status or {}).get(self.status_code):
            raise ConnectorError(message)
        if self.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            raise ConnectorError(
                messages.CREDENTIALS_REFUSED.format(host=self.host, status_code=self.status_code)
            )
        if 300 <= self.status_code < 400:
            raise ConnectorError(messages.REDIRECT.format(host=self.host))
        raise ConnectorError(messages.HTTP_ERROR.format(host=self.host, status_code=self.status_code))

    def parse_json(self) -> object:
        try:
            return json.loads(self.body)
        except (ValueError, RecursionError) as error:
            raise ConnectorError(messages.NOT_JSON.format(host=self.host)) from error


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Verify against the system's authorities, which SSL_CERT_FILE can replace with a company's own."""
    return ssl.create_default_context()


def pin_request(request: httpx.Request, address: str) -> httpx.Request:
    """Aim `request` at `address`. The Host header and certificate check keep the original name."""
    return httpx.Request(
        request.method,
        request.url.copy_with(host=address),
        # A compressed reply could expand past the size limit.
        headers={**request.headers, "accept-encoding": "identity", "user-agent": "Quotaline"},
        content=request.read(),
        extensions={
            "sni_hostname": request.url.raw_host.decode(),
            "timeout": {"connect": CONNECT_TIMEOUT_SECONDS},
        },
    )


async def fetch_response(request: httpx.Request, address: str) -> ConnectorResponse:
    host = request.url.host
    # A bare transport follows no redirect, uses no proxy and, unlike a client, logs no URL.
    async with httpx.AsyncHTTPTransport(verify=get_ssl_context()) as transport:
        response = await transport.handle_async_request(pin_request(request, address))
        body = bytearray()
        async for chunk in response.aiter_raw():
            body += chunk
            if len(body) > MAX_RESPONSE_MEGABYTES * 1024 * 1024:
                raise ConnectorError(
                    messages.RESPONSE_TOO_LARGE.format(host=host, megabytes=MAX_RESPONSE_MEGABYTES)
                )
    return ConnectorResponse(host, response.status_code, bytes(body))


async def fetch_from_first_reachable_address(request: httpx.Request) -> ConnectorResponse:
    host = request.url.raw_host.decode()
    *earlier_addresses, last_address = await asyncio.to_thread(resolve_permitted_addresses, host)
    for address in earlier_addresses:
        try:
            return await fetch_response(request, address)
        except (httpx.ConnectError, httpx.ConnectTimeout):
            continue
    return await fetch_response(request, last_address)


def describe_connection_error(host: str, error: BaseException) -> LocalizedText:
    cause: BaseException | None = error
    while cause is not None:
        if isinstance(cause, ssl.SSLCertVerificationError):
            return messages.UNTRUSTED_CERTIFICATE.format(
                host=host, english_reason=cause.verify_message.rstrip(".")
            )
        if isinstance(cause, ssl.SSLError):
            return messages.TLS_FAILED.format(host=host)
        cause = cause.__cause__ or cause.__context__
    return messages.UNREACHABLE.format(host=host)


async def send_request(
    request: httpx.Request, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> ConnectorResponse:
    """Send `request` to a permitted address. `timeout_seconds` covers everything up to the last byte."""
    host = request.url.host
    try:
        async with asyncio.timeout(timeout_seconds):
            return await fetch_from_first_reachable_address(request)
    except TimeoutError as error:
        raise ConnectorError(messages.TIMEOUT.format(host=host, seconds=timeout_seconds)) from error
    except (httpx.HTTPError, OSError) as error:
        raise ConnectorError(describe_connection_error(host, error)) from None


async def verify_reachability(url: str) -> LocalizedText:
    """For a page that users sign in to themselves, where a redirect or a refusal is a normal answer."""
    response = await send_request(httpx.Request("GET", url))
    if response.status_code == HTTPStatus.NOT_FOUND or response.status_code >= 500:
        response.require_success()
    return messages.REACHABLE.format(host=response.host)
