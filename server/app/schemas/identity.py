import re
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.models.bike import BodyStyle, Colour
from app.models.booking import BookingStatus
from app.schemas.booking import UtcOffsetMin
from app.schemas.common import SINGLE_LINE, Money, RequestSchema, Schema


class RiderIdentity(Schema):
    name: str
    level: int
    is_subscriber: bool


class QrSeedPublic(Schema):
    seed: str = Field(description="Its UTF-8 bytes are the HMAC key.")
    server_time: datetime
    valid_until: datetime
    rider: RiderIdentity


class IdentityCodeScan(RequestSchema):
    payload: str = Field(max_length=4296, description="The text of the QR code.")


def _normalize_booking_code(code: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", code.upper())


class BookingCodeScan(RequestSchema):
    code: Annotated[str, Field(max_length=20), SINGLE_LINE, AfterValidator(_normalize_booking_code)]


class ScannedBike(Schema):
    brand: str
    model: str
    plate: str | None
    colour: Colour | None
    body_style: BodyStyle


class ScannedBooking(Schema):
    id: UUID
    code: str
    status: BookingStatus
    service_name: str
    slot_start: datetime
    utc_offset_min: UtcOffsetMin


class BenefitStatus(StrEnum):
    AVAILABLE = "available"
    NOT_OFFERED = "not_offered"
    NOT_SUBSCRIBER = "not_subscriber"
    USED_TODAY = "used_today"
    CODE_USED = "code_used"


class ScanResult(Schema):
    rider: RiderIdentity
    bike: ScannedBike
    bookings: list[ScannedBooking] = Field(description="The rider's open bookings at the partner.")
    benefit_status: BenefitStatus
    benefit_text: str | None = Field(description="Present only while the benefit is available.")
    scan_token: str = Field(description="Authorizes POST /scans/benefit for 15 minutes.")


class BenefitApplication(RequestSchema):
    scan_token: Annotated[str, Field(max_length=1000), SINGLE_LINE]
    discount_brl: Money | None = None


class AppliedBenefit(Schema):
    id: UUID
    discount_brl: Decimal | None
    created_at: datetime
