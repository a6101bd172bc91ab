"""The worker's LISTEN connection, which is outside the pool and reconnects with backoff."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog
from pydantic import ValidationError
from sqlalchemy import make_url

from app.events.hub import EventHub
from app.events.messages import CHANNEL, CHANNEL_MESSAGE_ADAPTER

APPLICATION_NAME = "guidao-events"
QUERY_TIMEOUT_SECONDS = 5
HEALTH_CHECK_INTERVAL_SECONDS = 15
MIN_RETRY_DELAY_SECONDS = 0.25
MAX_RETRY_DELAY_SECONDS = 10

logger = structlog.get_logger()


class ChannelListener:
    def __init__(self, database_url: str, hub: EventHub) -> None:
        # asyncpg rejects a scheme with a driver suffix, which the pool accepts.
        url = make_url(database_url).set(drivername="postgresql")
        self._database_url = url.render_as_string(hide_password=False)
        self._hub = hub
        self._retry_delay = MIN_RETRY_DELAY_SECONDS

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # If this task ended, the worker would deliver no event until its restart.
                logger.warning("listen_failed", error=type(error).__name__)
            await asyncio.sleep(self._retry_delay)
            self._retry_delay = min(self._retry_delay * 2, MAX_RETRY_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=QUERY_TIMEOUT_SECONDS,
            command_timeout=QUERY_TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: terminated.set())
            await connection.add_listener(CHANNEL, self._handle_notify)
            self._retry_delay = MIN_RETRY_DELAY_SECONDS
            self._hub.resume()
            # The query raises on a terminated connection, and times out on a half-open one.
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                        await terminated.wait()
                await connection.execute("SELECT 1")
        finally:
            self._hub.suspend()
            connection.terminate()

    def _handle_notify(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        try:
            self._hub.dispatch_message(CHANNEL_MESSAGE_ADAPTER.validate_json(payload))
        except ValidationError:
            logger.warning("channel_message_invalid", size=len(payload))


@asynccontextmanager
async def run_listener(database_url: str, hub: EventHub) -> AsyncIterator[None]:
    """Listen in the background, so that the worker starts even when the database is down."""
    task = asyncio.create_task(ChannelListener(database_url, hub).listen_forever())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
