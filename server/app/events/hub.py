"""Routes channel messages to the WebSockets that are connected to this worker."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from app.events.messages import ChannelMessage, DeliverMessage

MAX_QUEUED_FRAMES = 256


class CloseCode(IntEnum):
    # The client may have missed events; it reconnects and refetches.
    TRY_AGAIN = 1013
    UNAUTHENTICATED = 4401


class Subscriber:
    """The outgoing queue of one WebSocket: text frames, ended by a CloseCode."""

    def __init__(self) -> None:
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self._is_closed = False

    def enqueue_frame(self, frame: str) -> None:
        if self.queue.qsize() >= MAX_QUEUED_FRAMES:
            self.close(CloseCode.TRY_AGAIN)
        if not self._is_closed:
            self.queue.put_nowait(frame)

    def close(self, close_code: CloseCode) -> None:
        if not self._is_closed:
            self._is_closed = True
            self.queue.put_nowait(close_code)


SubscriberIndex = defaultdict[UUID, set[Subscriber]]


@contextmanager
def _add_to_index(index: SubscriberIndex, key: UUID, subscriber: Subscriber) -> Iterator[None]:
    index[key].add(subscriber)
    try:
        yield
    finally:
        index[key].discard(subscriber)
        if not index[key]:
            del index[key]


class EventHub:
    """A subscriber is open only while the worker listens, so it never misses a message."""

    def __init__(self) -> None:
        self._by_user_id: SubscriberIndex = defaultdict(set)
        self._by_auth_session_id: SubscriberIndex = defaultdict(set)
        self._listening = asyncio.Event()

    def resume(self) -> None:
        self._listening.set()

    def suspend(self) -> None:
        """Close every subscriber, because PostgreSQL does not replay a missed NOTIFY."""
        self._listening.clear()
        for subscribers in self._by_user_id.values():
            for subscriber in subscribers:
                subscriber.close(CloseCode.TRY_AGAIN)

    async def wait_until_listening(self) -> None:
        await self._listening.wait()

    @contextmanager
    def subscribe(self, user_id: UUID, auth_session_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        if not self._listening.is_set():
            subscriber.close(CloseCode.TRY_AGAIN)
        with (
            _add_to_index(self._by_user_id, user_id, subscriber),
            _add_to_index(self._by_auth_session_id, auth_session_id, subscriber),
        ):
            yield subscriber

    def dispatch_message(self, message: ChannelMessage) -> None:
        if isinstance(message, DeliverMessage):
            frame = message.event.model_dump_json()
            for user_id in message.user_ids:
                for subscriber in self._by_user_id.get(user_id, ()):
                    subscriber.enqueue_frame(frame)
        else:
            for auth_session_id in message.auth_session_ids:
                for subscriber in self._by_auth_session_id.get(auth_session_id, ()):
                    subscriber.close(CloseCode.UNAUTHENTICATED)
