"""The NOTIFY channel, and the messages that workers exchange on it."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

CHANNEL = "guidao_events"


class Event(BaseModel):
    """One frame of a WebSocket."""

    name: str
    payload: dict[str, Any] = Field(default_factory=dict)


class DeliverMessage(BaseModel):
    type: Literal["deliver"] = "deliver"
    user_ids: list[UUID]
    event: Event


class RevokeMessage(BaseModel):
    type: Literal["revoke"] = "revoke"
    auth_session_ids: list[UUID]


ChannelMessage = DeliverMessage | RevokeMessage

CHANNEL_MESSAGE_ADAPTER = TypeAdapter[ChannelMessage](
    Annotated[ChannelMessage, Field(discriminator="type")]
)
