"""Parses and verifies `guidao:1:<userId>:<bikeId>:<unixSeconds>:<signature>`. Pure functions."""

import hashlib
import hmac
import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.errors import DomainError

MAX_CLOCK_SKEW_SECONDS = 120

_UUID = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
_PAYLOAD_PATTERN = re.compile(
    rf"(?P<message>guidao:1:(?P<user_id>{_UUID}):(?P<bike_id>{_UUID}):(?P<timestamp>[0-9]{{1,12}}))"
    r":(?P<signature>[0-9a-f]{64})"
)


class QrUnrelatedError(DomainError):
    code = "qr_unrelated"
    status_code = 422


class QrInvalidError(DomainError):
    code = "qr_invalid"
    status_code = 422


class QrExpiredError(DomainError):
    code = "qr_expired"
    status_code = 422


@dataclass(frozen=True)
class IdentityCode:
    user_id: UUID
    bike_id: UUID
    timestamp: int
    # Everything before the last colon.
    message: str
    signature: str


def parse_identity_code(payload: str) -> IdentityCode:
    match = _PAYLOAD_PATTERN.fullmatch(payload)
    if match is None:
        raise QrUnrelatedError("payload does not have the format of an identity code.")
    return IdentityCode(
        user_id=UUID(match["user_id"]),
        bike_id=UUID(match["bike_id"]),
        timestamp=int(match["timestamp"]),
        message=match["message"],
        signature=match["signature"],
    )


def verify_identity_code(code: IdentityCode, seed: str, now: datetime) -> None:
    """Check the signature before the time, so that only a genuine code is reported as expired."""
    expected_signature = hmac.new(seed.encode(), code.message.encode(), hashlib.sha256).hexdigest()
    if not hmac.compare_digest(code.signature, expected_signature):
        raise build_invalid_code_error()
    if abs(int(now.timestamp()) - code.timestamp) > MAX_CLOCK_SKEW_SECONDS:
        raise QrExpiredError(
            f"timestamp={code.timestamp} is over {MAX_CLOCK_SKEW_SECONDS} s from the server time."
        )


def build_invalid_code_error() -> QrInvalidError:
    """One error for every cause, so that it does not reveal whether a user or bike exists."""
    return QrInvalidError("payload is not signed by an active user for one of their bikes.")
