"""Workers that listen on a loopback port, and WebSocket clients of them."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager
from uuid import UUID

import uvicorn
from websockets.asyncio.client import connect

from app.main import create_app
from app.services.events import publish_event
from dev.main import create_development_gateways

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_worker(settings):
    """Serve a separate app, with its own pool, hub and LISTEN connection. Yields its socket URL."""
    worker = create_app(settings, create_development_gateways(settings))
    server = uvicorn.Server(uvicorn.Config(worker, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        url = f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/events"
        task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield url
        finally:
            server.should_exit = True
            await task


def connect_anonymously(url):
    return connect(url, proxy=None)


async def send_token(websocket, client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    await websocket.send(json.dumps({"token": token}))


@asynccontextmanager
async def open_socket(url, client):
    """Yield an authenticated WebSocket of the user of client."""
    async with connect_anonymously(url) as websocket:
        await send_token(websocket, client)
        assert (await receive_event(websocket))["name"] == "connected"
        yield websocket


async def receive_event(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


async def wait_for_close_code(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await websocket.wait_closed()
    return websocket.close_code


async def publish_to(resources, clients, name, payload=None):
    user_ids = [UUID(client.user["id"]) for client in clients]
    async with resources.database.open_transaction() as session:
        await publish_event(session, user_ids, name, payload or {})


async def receive_pending_events(resources, client, websocket):
    """Return the events committed so far. Delivery is ordered, so a sentinel marks their end."""
    await publish_to(resources, [client], "sentinel")
    events = []
    while (event := await receive_event(websocket))["name"] != "sentinel":
        events.append(event)
    return events
