import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.subscription import SubscriptionStatus
from app.schemas.common import RequestSchema, Schema


class ReceiptRequest(RequestSchema):
    store: Annotated[str, Field(pattern=r"^[a-z]{1,20}$")]
    # Printable ASCII: Apple's JWS or Google's purchase token.
    receipt: Annotated[str, Field(max_length=20_000, pattern=r"^[!-~]+$")]


class SubscriptionPublic(Schema):
    subscription_status: SubscriptionStatus
    subscribed_until: dt.datetime | None = None
    auto_renew: bool = False


class SubscriptionPlan(Schema):
    product_id: str
    price_brl: Decimal
    # The stores whose receipts this server can verify.
    stores: list[str]


class UsedBenefit(Schema):
    id: UUID
    date: dt.date
    partner_name: str
    # Null for a rider who is not a subscriber now.
    benefit_text: str | None
    discount_brl: Decimal | None


class UsedBenefitTotals(Schema):
    use_count: int
    discount_brl: Decimal
