"""Requests go to the `app` fixture and sockets to a second worker, so every event crosses both."""

from contextlib import AsyncExitStack
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from app.events.hub import MAX_QUEUED_FRAMES, CloseCode, EventHub
from app.events.listener import APPLICATION_NAME
from app.events.messages import CHANNEL
from app.routers import events as events_router
from app.services.events import publish_event
from tests.event_support import (
    connect_anonymously,
    open_socket,
    publish_to,
    receive_event,
    receive_pending_events,
    run_worker,
    wait_for_close_code,
)
from tests.support import PASSWORD, get_json


@pytest.fixture
async def worker_url(app, settings):
    async with run_worker(settings) as url:
        yield url


async def terminate_listen_connections(resources):
    """Terminate the LISTEN connections of this test database, and of no other."""
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :application_name"
    )
    async with resources.database.open_reader() as session:
        await session.exec(statement, params={"application_name": APPLICATION_NAME})


async def test_an_event_reaches_a_socket_on_another_worker(resources, worker_url, rider):
    async with open_socket(worker_url, rider) as websocket:
        await publish_to(resources, [rider], "sample", {"label": "Revisão"})
        assert await receive_event(websocket) == {"name": "sample", "payload": {"label": "Revisão"}}


async def test_an_event_reaches_every_socket_of_the_user(resources, worker_url, rider):
    async with open_socket(worker_url, rider) as first, open_socket(worker_url, rider) as second:
        await publish_to(resources, [rider], "sample")
        names = [(await receive_event(websocket))["name"] for websocket in (first, second)]
    assert names == ["sample", "sample"]


async def test_an_event_does_not_reach_another_user(resources, worker_url, rider, other_rider):
    async with open_socket(worker_url, other_rider) as websocket:
        await publish_to(resources, [rider], "sample")
        assert await receive_pending_events(resources, other_rider, websocket) == []


async def test_a_rolled_back_event_is_not_delivered(resources, worker_url, rider):
    async with open_socket(worker_url, rider) as websocket:
        async with resources.database.open_transaction() as session:
            await publish_event(session, [UUID(rider.user["id"])], "sample", {})
            await session.rollback()
        assert await receive_pending_events(resources, rider, websocket) == []


async def test_recipients_beyond_one_notify_payload_get_the_event(resources, worker_url, rider):
    user_ids = [*(uuid4() for _ in range(500)), UUID(rider.user["id"])]
    async with open_socket(worker_url, rider) as websocket:
        async with resources.database.open_transaction() as session:
            await publish_event(session, user_ids, "sample", {})
        assert (await receive_event(websocket))["name"] == "sample"


async def test_losing_the_listen_connection_tells_clients_to_retry(resources, worker_url, rider):
    async with open_socket(worker_url, rider) as websocket:
        await terminate_listen_connections(resources)
        assert await wait_for_close_code(websocket) == CloseCode.TRY_AGAIN


async def test_delivery_resumes_after_the_listen_connection_is_lost(resources, worker_url, rider):
    async with open_socket(worker_url, rider) as websocket:
        await terminate_listen_connections(resources)
        await wait_for_close_code(websocket)
    async with open_socket(worker_url, rider) as websocket:
        await publish_to(resources, [rider], "sample")
        assert (await receive_event(websocket))["name"] == "sample"


async def test_a_malformed_notify_is_skipped(resources, worker_url, rider):
    async with open_socket(worker_url, rider) as websocket:
        async with resources.database.open_transaction() as session:
            await session.exec(text(f"NOTIFY {CHANNEL}, 'not JSON'"))
        assert await receive_pending_events(resources, rider, websocket) == []


@pytest.mark.parametrize("frame", ['{"token": "invalid"}', '{"token": 1}', "{}", "text", b"\x00"])
async def test_a_handshake_without_a_valid_token_is_refused(worker_url, frame):
    async with connect_anonymously(worker_url) as websocket:
        await websocket.send(frame)
        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_a_socket_without_a_handshake_times_out(worker_url, monkeypatch):
    monkeypatch.setattr(events_router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)
    async with connect_anonymously(worker_url) as websocket:
        assert await wait_for_close_code(websocket) == CloseCode.TRY_AGAIN


async def test_an_idle_socket_gets_a_heartbeat(worker_url, rider, monkeypatch):
    monkeypatch.setattr(events_router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    async with open_socket(worker_url, rider) as websocket:
        assert (await receive_event(websocket))["name"] == "heartbeat"


async def test_a_socket_closes_at_its_maximum_age(worker_url, rider, monkeypatch):
    monkeypatch.setattr(events_router, "MAX_SOCKET_AGE_SECONDS", 0.01)
    async with open_socket(worker_url, rider) as websocket:
        assert await wait_for_close_code(websocket) == CloseCode.TRY_AGAIN


async def test_signing_out_closes_the_socket(worker_url, rider):
    async with open_socket(worker_url, rider) as websocket:
        await rider.post("/auth/logout")
        assert await wait_for_close_code(websocket) == CloseCode.UNAUTHENTICATED


async def test_signing_out_keeps_the_socket_of_another_session(
    resources, worker_url, client, rider
):
    credentials = {"email": rider.user["email"], "password": PASSWORD}
    token = get_json(await client.post("/auth/login", json=credentials))["token"]
    async with open_socket(worker_url, rider) as websocket:
        await client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})
        assert await receive_pending_events(resources, rider, websocket) == []


async def test_sockets_can_outnumber_pooled_connections(resources, settings, worker_url, rider):
    socket_count = settings.database_pool_size + 1
    async with AsyncExitStack() as stack:
        websockets = [
            await stack.enter_async_context(open_socket(worker_url, rider))
            for _ in range(socket_count)
        ]
        await publish_to(resources, [rider], "sample")
        names = [(await receive_event(websocket))["name"] for websocket in websockets]
    assert names == ["sample"] * socket_count


def test_a_subscriber_that_does_not_read_is_closed():
    hub = EventHub()
    hub.resume()
    with hub.subscribe(uuid4(), uuid4()) as subscriber:
        for _ in range(2 * MAX_QUEUED_FRAMES):
            subscriber.enqueue_frame("frame")
    items = [subscriber.queue.get_nowait() for _ in range(subscriber.queue.qsize())]
    assert items == ["frame"] * MAX_QUEUED_FRAMES + [CloseCode.TRY_AGAIN]
