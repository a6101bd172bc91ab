from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.models.base import INSTANT, Table


class QrSeed(Table, table=True):
    """The key with which a user's devices sign identity codes."""

    __tablename__ = "qr_seeds"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    seed: str
    fetched_at: datetime = Field(sa_type=INSTANT)
