"""The WebSocket protocol.

The client sends `{"token"}`. The server answers `{"type": "ready"}`, then sends
`{"type": "changed", "profileId"}` for each change. No message carries health data.
"""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from aminote.auth.errors import UnauthenticatedError
from aminote.auth.sessions import Caller, authenticate_token
from aminote.database import SessionPool
from aminote.errors import ServiceUnavailableError
from aminote.schemas import Schema
from aminote.settings import ApiSettings
from aminote.sync.broker import CLOSE_UNAUTHENTICATED, ChangeBroker, Subscription

HANDSHAKE_TIMEOUT_SECONDS = 10


class TokenMessage(Schema):
    token: str


async def serve_live_updates(
    websocket: WebSocket, broker: ChangeBroker, session_pool: SessionPool, settings: ApiSettings
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            caller = await authenticate_socket(websocket, session_pool, settings)
            await asyncio.wait_for(broker.is_listening.wait(), HANDSHAKE_TIMEOUT_SECONDS)
        except (UnauthenticatedError, ValidationError):
            await websocket.close(CLOSE_UNAUTHENTICATED)
        except (TimeoutError, OperationalError, ServiceUnavailableError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            with broker.subscribe(caller) as subscription:
                await websocket.send_json({"type": "ready"})
                sender = asyncio.create_task(forward_changes(websocket, subscription))
                try:
                    while True:
                        await receive_text(websocket)
                finally:
                    sender.cancel()


async def receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, reads a binary frame as empty text instead of failing."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def authenticate_socket(
    websocket: WebSocket, session_pool: SessionPool, settings: ApiSettings
) -> Caller:
    text = await asyncio.wait_for(receive_text(websocket), HANDSHAKE_TIMEOUT_SECONDS)
    token = TokenMessage.model_validate_json(text).token
    async with session_pool.open_session() as session:
        return await run_in_threadpool(authenticate_token, session, settings, token)


async def forward_changes(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while subscription.close_code is None:
            for profile_id in await subscription.wait_for_changes():
                await websocket.send_json({"type": "changed", "profileId": profile_id})
        await websocket.close(subscription.close_code)
