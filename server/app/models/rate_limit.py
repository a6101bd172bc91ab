from datetime import datetime

from sqlmodel import Field

from app.models.base import INSTANT, Table


class RateLimitCounter(Table, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    count: int
    expires_at: datetime = Field(sa_type=INSTANT)
