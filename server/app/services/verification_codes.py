"""Single-use codes that prove control of a phone number or an e-mail address."""

import hmac
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from enum import StrEnum

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError
from app.models.verification_code import VerificationCode
from app.resources import Resources
from app.services.digests import compute_digest

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"
    CONTACT_CHANGE = "contact_change"
    IDENTITY_CHECK = "identity_check"


class WrongCodeError(DomainError):
    code = "verification_code_wrong"
    status_code = 403


class ExpiredCodeError(DomainError):
    code = "verification_code_expired"
    status_code = 403


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def store_code(resources: Resources, purpose: CodePurpose, recipient: str, code: str) -> None:
    """Make code the only valid one for purpose and recipient."""
    values = {
        "recipient_digest": compute_digest(resources.settings, purpose, recipient),
        "code_digest": compute_digest(resources.settings, purpose, recipient, code),
        "failure_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    statement = insert(VerificationCode).values(values)
    async with resources.database.open_transaction() as session:
        await session.exec(
            statement.on_conflict_do_update(index_elements=["recipient_digest"], set_=values)
        )


@asynccontextmanager
async def open_verified_transaction(
    resources: Resources, purpose: CodePurpose, recipient: str, code: str
) -> AsyncIterator[AsyncSession]:
    """Yield a transaction that consumes code. If the block raises, the code stays valid."""
    recipient_digest = compute_digest(resources.settings, purpose, recipient)
    code_digest = compute_digest(resources.settings, purpose, recipient, code)
    async with resources.database.open_transaction() as session:
        stored = await session.get(VerificationCode, recipient_digest, with_for_update=True)
        if (
            not stored
            or stored.expires_at <= get_now()
            or stored.failure_count >= MAX_ATTEMPT_COUNT
        ):
            raise ExpiredCodeError(f"No code with purpose={purpose} is valid for the recipient.")
        if hmac.compare_digest(stored.code_digest, code_digest):
            await session.delete(stored)
            yield session
            return
        stored.failure_count += 1
    # Raised outside the transaction, so that the failure is committed.
    raise WrongCodeError(f"code does not match; failure_count={stored.failure_count}.")


async def consume_code(
    resources: Resources, purpose: CodePurpose, recipient: str, code: str
) -> None:
    async with open_verified_transaction(resources, purpose, recipient, code):
        pass


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.exec(delete(VerificationCode).where(col(VerificationCode.expires_at) < get_now()))
