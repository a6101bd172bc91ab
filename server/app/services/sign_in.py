"""Registration and sign-in, by e-mail and password or by phone code."""

from typing import Any

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError
from app.models.user import User
from app.resources import Resources
from app.schemas.account import Credentials, NewProfile, PhoneSignIn, Registration, SignInResult
from app.services.accounts import get_user_public, lock_matching_user, lock_user
from app.services.auth_sessions import create_token
from app.services.cities import get_city
from app.services.passwords import hash_password, verify_password
from app.services.throttling import (
    PASSWORD_FAILURES_PER_ACCOUNT,
    PASSWORD_FAILURES_PER_IP,
    REGISTRATIONS_PER_IP,
    count_uses,
    throttle_failures,
)
from app.services.verification_codes import CodePurpose, open_verified_transaction
from app.settings import Settings


class EmailTakenError(DomainError):
    code = "email_taken"
    status_code = 409


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 401


class ProfileRequiredError(DomainError):
    code = "profile_required"
    status_code = 422


class AccountSuspendedError(DomainError):
    code = "account_suspended"
    status_code = 403


async def register_user(
    resources: Resources, registration: Registration, ip_address: str
) -> SignInResult:
    await count_uses(resources, {REGISTRATIONS_PER_IP: ip_address})
    password_hash = await hash_password(registration.password)
    async with resources.database.open_transaction() as session:
        try:
            user = await _create_user(
                session, registration, email=registration.email, password_hash=password_hash
            )
        except IntegrityError as error:
            raise EmailTakenError("email already belongs to an account.") from error
        return await start_session(session, resources.settings, user)


async def sign_in_by_password(
    resources: Resources, credentials: Credentials, ip_address: str
) -> SignInResult:
    verified_user = await verify_credentials(resources, credentials, ip_address)
    async with resources.database.open_transaction() as session:
        user = await lock_verified_user(session, verified_user)
        return await start_session(session, resources.settings, user)


async def sign_in_by_phone(resources: Resources, request: PhoneSignIn) -> SignInResult:
    async with open_verified_transaction(
        resources, CodePurpose.SIGN_IN, request.phone, request.code
    ) as session:
        user = await lock_matching_user(session, col(User.phone) == request.phone)
        if user is None:
            if request.profile is None:
                raise ProfileRequiredError("phone has no account; repeat with profile.")
            user = await _create_user(session, request.profile, phone=request.phone)
        return await start_session(session, resources.settings, user)


async def verify_credentials(
    resources: Resources, credentials: Credentials, ip_address: str
) -> User:
    subjects = {
        PASSWORD_FAILURES_PER_ACCOUNT: credentials.email,
        PASSWORD_FAILURES_PER_IP: ip_address,
    }
    async with throttle_failures(resources, subjects):
        async with resources.database.open_reader() as session:
            user = await find_user_by_email(session, credentials.email)
        is_valid = await verify_password(credentials.password, user.password_hash if user else None)
        if user is None or not is_valid:
            raise InvalidCredentialsError("email and password do not match an account.")
    return user


async def lock_verified_user(session: AsyncSession, verified_user: User) -> User:
    """Lock the user that verify_credentials returned, unless the password has changed since."""
    user = await lock_user(session, verified_user.id)
    if user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError("The password changed during the request.")
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).first()


async def start_session(session: AsyncSession, settings: Settings, user: User) -> SignInResult:
    if user.suspended_at:
        raise AccountSuspendedError(f"user id={user.id} is suspended.")
    token = await create_token(session, settings, user.id)
    return SignInResult(token=token, user=await get_user_public(session, user.id))


async def _create_user(session: AsyncSession, profile: NewProfile, **credentials: Any) -> User:
    city = await get_city(session, profile.city_code)
    user = User(name=profile.name, city_code=city.code, **credentials)
    session.add(user)
    await session.flush()
    return user
