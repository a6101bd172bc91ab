from datetime import datetime

from sqlmodel import Field

from app.models.base import INSTANT, Table


class VerificationCode(Table, table=True):
    """The latest code of one purpose and recipient. Both digests are keyed HMACs."""

    __tablename__ = "verification_codes"

    recipient_digest: str = Field(primary_key=True)
    code_digest: str
    failure_count: int
    expires_at: datetime = Field(sa_type=INSTANT)
