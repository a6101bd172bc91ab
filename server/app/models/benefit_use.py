import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field

from app.models.base import Record


class BenefitUse(Record, table=True):
    """One application of a partner's benefit to a subscriber."""

    __tablename__ = "benefit_uses"
    __table_args__ = (
        CheckConstraint("discount_brl >= 0", name="discount_not_negative"),
        UniqueConstraint("rider_id", "code_key"),
        UniqueConstraint("partner_id", "date", "rider_id"),
        Index(None, "rider_id", "created_at", "id"),
    )

    rider_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    partner_id: UUID = Field(foreign_key="partners.id", ondelete="CASCADE")
    # The consumed code: "qr:<timestamp>" or "booking:<booking id>".
    code_key: str
    # The date in São Paulo, which defines the daily limit.
    date: dt.date
    # The partner's benefit at the time of use.
    benefit_text: str
    # What the rider saved; null when staff stated no amount.
    discount_brl: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
