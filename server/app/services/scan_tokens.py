"""Signed proof of a scan. It lets staff apply a benefit after the scanned code has expired."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import BaseModel, Field

from app.clock import get_now
from app.errors import DomainError
from app.services.auth_sessions import JWT_ALGORITHM
from app.settings import Settings

SCAN_LIFETIME = timedelta(minutes=15)


class ScanExpiredError(DomainError):
    code = "scan_expired"
    status_code = 422


class Scan(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    rider_id: UUID
    # See BenefitUse.code_key.
    code_key: str


def encode_scan_token(settings: Settings, partner_id: UUID, scan: Scan) -> str:
    claims = scan.model_dump(mode="json") | {
        "aud": _build_audience(partner_id),
        "exp": get_now() + SCAN_LIFETIME,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_scan_token(settings: Settings, partner_id: UUID, token: str) -> Scan:
    secret = settings.jwt_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], audience=_build_audience(partner_id))
    except jwt.InvalidTokenError as error:
        raise ScanExpiredError("scanToken is expired, invalid or of another partner.") from error
    return Scan.model_validate(claims)


def _build_audience(partner_id: UUID) -> str:
    return f"scan:{partner_id}"
