"""Proof that the holder of a session is the owner of its account."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update

from app.clock import get_now
from app.errors import DomainError, InvalidRequestError
from app.models.user import AuthSession, User
from app.resources import Resources
from app.schemas.account import CodeDelivery, IdentityProof, Language, PhoneCodeRequest
from app.services.auth_sessions import Principal
from app.services.code_delivery import send_sms_code
from app.services.passwords import verify_password
from app.services.throttling import PASSWORD_FAILURES_PER_ACCOUNT, throttle_failures
from app.services.verification_codes import CodePurpose, consume_code

CONFIRMATION_LIFETIME = timedelta(minutes=15)


class WrongPasswordError(DomainError):
    """Not 401, which would sign the user out."""

    code = "wrong_password"
    status_code = 403


class IdentityUnconfirmedError(DomainError):
    code = "identity_unconfirmed"
    status_code = 403


async def send_identity_code(
    resources: Resources, user_id: UUID, language: Language, ip_address: str
) -> CodeDelivery:
    user = await _fetch_user(resources, user_id)
    if user.password_hash or user.phone is None:
        raise InvalidRequestError("An account with a password proves its identity with it.")
    request = PhoneCodeRequest(phone=user.phone, language=language)
    return await send_sms_code(resources, CodePurpose.IDENTITY_CHECK, request, ip_address)


async def verify_identity(resources: Resources, user_id: UUID, proof: IdentityProof) -> None:
    user = await _fetch_user(resources, user_id)
    if user.password_hash is None and user.phone and proof.code:
        await consume_code(resources, CodePurpose.IDENTITY_CHECK, user.phone, proof.code)
        return
    async with throttle_failures(resources, {PASSWORD_FAILURES_PER_ACCOUNT: str(user_id)}):
        if not await verify_password(proof.password or "", user.password_hash):
            raise WrongPasswordError("password is missing or does not match the account.")


async def confirm_session(resources: Resources, user: Principal, proof: IdentityProof) -> None:
    """Let the user's session change the phone and the e-mail for CONFIRMATION_LIFETIME."""
    await verify_identity(resources, user.id, proof)
    statement = update(AuthSession).where(col(AuthSession.id) == user.auth_session_id)
    async with resources.database.open_transaction() as session:
        await session.exec(statement.values(identity_confirmed_at=get_now()))


async def require_confirmed_session(resources: Resources, user: Principal) -> None:
    statement = select(AuthSession.id).where(
        AuthSession.id == user.auth_session_id,
        col(AuthSession.identity_confirmed_at) > get_now() - CONFIRMATION_LIFETIME,
    )
    async with resources.database.open_reader() as session:
        if (await session.exec(statement)).first() is None:
            raise IdentityUnconfirmedError("Call POST /me/identity-check first.")


async def _fetch_user(resources: Resources, user_id: UUID) -> User:
    async with resources.database.open_reader() as session:
        return await session.get_one(User, user_id)
