"""WebSocket `/events`.

The client sends `{token}` first. The server answers `{type: "ready"}`, and then sends
`{type: "changed", mode}` when the client should pull, and `{type: "heartbeat"}` when idle.
It closes with 4401 without a live session.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from quotaline.core.errors import UnauthenticatedError
from quotaline.core.schemas import RequestSchema
from quotaline.events.hub import SignalHub, run_signal_hub
from quotaline.events.subscribers import Subscriber

AUTHENTICATION_TIMEOUT_SECONDS = 10
# React Native does not expose protocol pings, so the app detects a dead connection by these messages.
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter(lifespan=run_signal_hub)


class AuthenticationMessage(RequestSchema):
    token: str = Field(max_length=2000)


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscriber.wake_event.set()


async def send_signals(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Return when the client disconnects, and raise UnauthenticatedError when its session ends."""
    disconnection = asyncio.create_task(wait_for_disconnect(websocket, subscriber))
    try:
        await websocket.send_json({"type": "ready"})
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(subscriber.wake_event.wait(), HEARTBEAT_INTERVAL_SECONDS)
            if disconnection.done():
                return
            if subscriber.access is None:
                raise UnauthenticatedError("unauthenticated", "the session has ended")
            mode = subscriber.take_pull_mode()
            await websocket.send_json({"type": "changed", "mode": mode} if mode else {"type": "heartbeat"})
    finally:
        disconnection.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    hub: SignalHub = websocket.state.signal_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with hub.subscribe(await receive_token(websocket)) as subscriber:
                await send_signals(websocket, subscriber)
        except UnauthenticatedError as error:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE, error.code)
        except (ValidationError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "the first message must be {token}")
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "the database is unavailable")
