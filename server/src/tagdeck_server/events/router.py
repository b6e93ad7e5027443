"""The WebSocket that forwards a user's Redis channel."""

import asyncio
import logging

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError

from tagdeck_server.accounts.sessions import Caller, find_caller
from tagdeck_server.core.resources import Resources, ResourcesDep
from tagdeck_server.events.publisher import get_channel_name
from tagdeck_server.events.schemas import (
    AuthenticateMessage,
    CloseCode,
    HeartbeatMessage,
    ReadyMessage,
)

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25

logger = logging.getLogger(__name__)
router = APIRouter()


async def receive_token(websocket: WebSocket) -> str | None:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticateMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        return None


async def authenticate_token(resources: Resources, token: str) -> Caller | None:
    async with resources.open_database() as database:
        return await find_caller(database, resources.settings, token)


async def forward_messages(websocket: WebSocket, resources: Resources, token: str) -> CloseCode:
    """Forward messages until the token is revoked or a service fails."""
    try:
        caller = await authenticate_token(resources, token)
        if caller is None:
            return CloseCode.UNAUTHENTICATED
        async with resources.redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(resources.settings, caller.user.id))
            while True:
                match await subscription.get_message(timeout=HEARTBEAT_INTERVAL_SECONDS):
                    case {"type": "message", "data": bytes(data)}:
                        text = data.decode()
                    case {"type": "subscribe"}:  # Repeats after a reconnect to Redis.
                        text = ReadyMessage().model_dump_json()
                    case _:
                        text = HeartbeatMessage().model_dump_json()
                if await authenticate_token(resources, token) is None:
                    return CloseCode.UNAUTHENTICATED
                await websocket.send_text(text)
    except (RedisError, SQLAlchemyError) as error:
        logger.warning("Closing a WebSocket: %s", error)
        return CloseCode.TRY_AGAIN_LATER


async def serve_client(websocket: WebSocket, resources: Resources, token: str) -> None:
    await websocket.close(await forward_messages(websocket, resources, token))


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        if token is None:
            await websocket.close(CloseCode.INVALID_MESSAGE)
            return
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(serve_client(websocket, resources, token))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                logger.debug("Ignoring a client message after authentication")
            sender.cancel()
    except* WebSocketDisconnect:
        logger.debug("The client disconnected")
