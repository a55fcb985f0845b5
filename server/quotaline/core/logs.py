"""JSON logs. Each line of a request carries its id. No header, query string or body is logged."""

import logging
import re
import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, clear_contextvars, merge_contextvars

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w.-]{1,64}", re.ASCII)
# At INFO these log whole URLs, which can hold a sign-in code or a signed link.
URL_LOGGER_NAMES = ("uvicorn.access", "httpx", "httpx2")

logger = logging.getLogger("quotaline.request")


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            merge_contextvars,
            structlog.stdlib.ExtraAdder(["method", "path", "status", "duration_ms", "user_id"]),
            structlog.processors.format_exc_info,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in ("uvicorn", *URL_LOGGER_NAMES):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    for name in URL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


class RequestLogMiddleware:
    """Takes the proxy's request id or creates one, returns it in the response, and logs one line."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        proxy_request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        request_id = proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid4().hex
        # Not reset afterwards, so that the server's own log of an unhandled exception carries it too.
        clear_contextvars()
        bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            user_id = scope.get("state", {}).get("user_id")
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status,
                "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
                "user_id": user_id and str(user_id),
            }
            logger.info("request", extra=fields)
