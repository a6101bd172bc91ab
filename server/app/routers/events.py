"""The WebSocket. The client sends {"token"} once; the server then sends {"name", "payload"}."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, Field, ValidationError

from app.dependencies import AppResources
from app.errors import ServiceUnavailableError, UnauthenticatedError
from app.events.hub import CloseCode, Subscriber
from app.events.messages import Event
from app.resources import Resources
from app.services.auth_sessions import Principal, authenticate_token

HANDSHAKE_TIMEOUT_SECONDS = 10
# React Native does not expose ping frames, so the client detects a dead link by these events.
HEARTBEAT_INTERVAL_SECONDS = 25
# Bounds how long a socket outlives the expiry of its token.
MAX_SOCKET_AGE_SECONDS = 6 * 60 * 60

CONNECTED_FRAME = Event(name="connected").model_dump_json()
HEARTBEAT_FRAME = Event(name="heartbeat").model_dump_json()

router = APIRouter()


class Handshake(BaseModel):
    token: str = Field(max_length=2000)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, resources)
        except UnauthenticatedError:
            await websocket.close(CloseCode.UNAUTHENTICATED)
        except (TimeoutError, ServiceUnavailableError):
            await websocket.close(CloseCode.TRY_AGAIN)


async def _serve_socket(websocket: WebSocket, resources: Resources) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = await _receive_token(websocket)
        await resources.event_hub.wait_until_listening()
    user = await _authenticate(resources, token)
    with resources.event_hub.subscribe(user.id, user.auth_session_id) as subscriber:
        # A revocation that committed before the subscription did not reach this subscriber.
        await _authenticate(resources, token)
        await websocket.send_text(CONNECTED_FRAME)
        sender = asyncio.create_task(_send_frames(websocket, subscriber))
        try:
            async with asyncio.timeout(MAX_SOCKET_AGE_SECONDS):
                await _wait_until_disconnected(websocket)
        finally:
            sender.cancel()


async def _receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        return Handshake.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise UnauthenticatedError("The first frame is not a JSON object with token.") from error


async def _authenticate(resources: Resources, token: str) -> Principal:
    async with resources.database.open_reader() as session:
        return await authenticate_token(session, resources.settings, token)


async def _send_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await _dequeue_item(subscriber), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def _dequeue_item(subscriber: Subscriber) -> str | CloseCode:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await subscriber.queue.get()
    except TimeoutError:
        return HEARTBEAT_FRAME


async def _wait_until_disconnected(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
