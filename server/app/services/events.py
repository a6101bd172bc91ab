"""Publishes to the WebSockets of every worker. PostgreSQL delivers a NOTIFY only at commit."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.events.messages import CHANNEL, ChannelMessage, DeliverMessage, Event, RevokeMessage

# A NOTIFY payload must be under 8,000 bytes; a batch of ids takes about 2,000 of them.
MAX_IDS_PER_MESSAGE = 50


async def publish_event(
    session: AsyncSession, user_ids: Iterable[UUID], name: str, payload: dict[str, Any]
) -> None:
    """Send an event to each socket of user_ids. payload has camelCase keys and is under 5 kB."""
    event = Event(name=name, payload=payload)
    for batch in _split_into_batches(user_ids):
        await _send_message(session, DeliverMessage(user_ids=batch, event=event))


async def close_sockets(session: AsyncSession, auth_session_ids: Iterable[UUID]) -> None:
    """Close the sockets that authenticated with one of auth_session_ids."""
    for batch in _split_into_batches(auth_session_ids):
        await _send_message(session, RevokeMessage(auth_session_ids=batch))


def _split_into_batches(ids: Iterable[UUID]) -> list[list[UUID]]:
    unique_ids = list(dict.fromkeys(ids))
    starts = range(0, len(unique_ids), MAX_IDS_PER_MESSAGE)
    return [unique_ids[start : start + MAX_IDS_PER_MESSAGE] for start in starts]


async def _send_message(session: AsyncSession, message: ChannelMessage) -> None:
    await session.exec(select(func.pg_notify(CHANNEL, message.model_dump_json())))
