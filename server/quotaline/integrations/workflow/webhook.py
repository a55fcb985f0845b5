"""Calls the workflow engine with a webhook signed as Standard Webhooks specifies."""

import base64
import hmac
from collections.abc import Mapping
from uuid import uuid4

import httpx
from pydantic_core import to_json

from quotaline.core.clock import get_current_time
from quotaline.core.localization import LocalizedText
from quotaline.integrations import messages
from quotaline.integrations.errors import ConnectorError
from quotaline.integrations.http import send_request
from quotaline.integrations.workflow.config import WorkflowConfig, decode_signing_key

ENGINE_TIMEOUT_SECONDS = 5.0


def compute_signature(secret: str, message_id: str, timestamp: int, body: bytes) -> str:
    signed_content = f"{message_id}.{timestamp}.".encode() + body
    digest = hmac.digest(decode_signing_key(secret), signed_content, "sha256")
    return f"v1,{base64.b64encode(digest).decode()}"


async def send_event(
    config: WorkflowConfig, message_id: str, event_type: str, data: Mapping[str, object]
) -> Mapping[str, object]:
    """Return the engine's reply: an object, which n8n wraps in a one-element array."""
    now = get_current_time()
    timestamp = int(now.timestamp())
    body = to_json({"type": event_type, "timestamp": now, "data": data})
    headers = {
        "content-type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(timestamp),
        "webhook-signature": compute_signature(config.secret, message_id, timestamp, body),
    }
    if config.header_name:
        headers[config.header_name] = config.header_value
    request = httpx.Request("POST", config.url, headers=headers, content=body)
    response = await send_request(request, ENGINE_TIMEOUT_SECONDS)
    response.require_success()
    match response.parse_json():
        case (dict() as reply) | [dict() as reply]:
            return reply
    raise ConnectorError(messages.ENGINE_REPLY_NOT_OBJECT)


async def verify_engine(config: WorkflowConfig) -> LocalizedText:
    reply = await send_event(config, f"test_{uuid4().hex}", "connection.test", {})
    if reply.get("ok") is not True:
        raise ConnectorError(messages.ENGINE_NOT_OK)
    return messages.ENGINE_VERIFIED
