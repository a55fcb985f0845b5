"""Refuses an oversized request body without reading the rest of it."""

import re

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from quotaline.core.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
JSON_LIMIT_MEGABYTES = 1
UPLOAD_LIMIT_MEGABYTES_BY_PATH = {
    re.compile("/imports/[^/]+"): 20,
    re.compile("/activities/[^/]+/photos(/[^/]+)?"): 15,
}


def get_body_limit(path: str) -> tuple[int, PayloadTooLargeError]:
    """Return the limit for `path` in bytes, and the error that names it."""
    for pattern, megabytes in UPLOAD_LIMIT_MEGABYTES_BY_PATH.items():
        if pattern.fullmatch(path):
            error = PayloadTooLargeError("file_too_large", f"the file exceeds the limit of {megabytes} MB")
            return megabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES, error
    detail = f"the request body exceeds the limit of {JSON_LIMIT_MEGABYTES} MB"
    return JSON_LIMIT_MEGABYTES * MEGABYTE, PayloadTooLargeError("body_too_large", detail)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        byte_limit, limit_error = get_body_limit(scope["path"])
        declared_length = int(Headers(scope=scope).get("content-length", 0))
        received_length = 0

        async def receive_within_limit() -> Message:
            nonlocal received_length
            if declared_length > byte_limit:
                raise limit_error
            message = await receive()
            received_length += len(message.get("body", b""))
            if received_length > byte_limit:
                raise limit_error
            return message

        await self.app(scope, receive_within_limit, send)
