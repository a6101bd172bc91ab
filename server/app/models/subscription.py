from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from app.models.base import INSTANT, Record, build_enum_type


class SubscriptionStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class Subscription(Record, table=True):
    """The last known state of one store subscription. A rider may have had several."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_reference"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    store: str
    # Apple's originalTransactionId or Google's purchase token.
    store_reference: str
    status: SubscriptionStatus = Field(sa_type=build_enum_type(SubscriptionStatus))
    subscribed_until: datetime = Field(sa_type=INSTANT)
    auto_renew: bool
    # Null once the subscription can no longer change.
    refresh_due_at: datetime | None = Field(sa_type=INSTANT, index=True)
