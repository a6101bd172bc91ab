"""Registration and sign-in by e-mail and password."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, NotFoundError
from app.models.city import City
from app.models.user import User
from app.resources import Resources
from app.schemas.account import Credentials, Registration, SignInResult, UserPublic
from app.services.auth_sessions import create_token, revoke_user_sessions
from app.services.cities import get_city
from app.services.passwords import hash_password, verify_password
from app.settings import Settings


class EmailTakenError(DomainError):
    code = "email_taken"
    status_code = 409


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    status_code = 401


async def register_user(resources: Resources, registration: Registration) -> SignInResult:
    password_hash = await hash_password(registration.password)
    async with resources.database.open_transaction() as session:
        city = await get_city(session, registration.city_code)
        user = User(
            email=registration.email,
            password_hash=password_hash,
            name=registration.name,
            city_code=city.code,
        )
        session.add(user)
        try:
            await session.flush()
        except IntegrityError as error:
            raise EmailTakenError("email already belongs to an account.") from error
        return await _create_sign_in_result(session, resources.settings, user.id)


async def sign_in_user(resources: Resources, credentials: Credentials) -> SignInResult:
    async with resources.database.open_reader() as session:
        user = (await session.exec(select(User).where(User.email == credentials.email))).first()
    is_valid = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email and password do not match an account.")
    async with resources.database.open_transaction() as session:
        return await _create_sign_in_result(session, resources.settings, user.id)


async def get_user_public(session: AsyncSession, user_id: UUID) -> UserPublic:
    statement = select(User, City).join(City).where(User.id == user_id)
    user, city = (await session.exec(statement)).one()
    return UserPublic(
        **user.model_dump(),
        has_password=user.password_hash is not None,
        city=city.name,
        state=city.state,
    )


async def suspend_user(session: AsyncSession, user_id: UUID) -> None:
    """Hide the user, end their sessions and refuse their sign-ins."""
    user = await session.get(User, user_id, with_for_update=True)
    if user is None:
        raise NotFoundError(f"user id={user_id} does not exist.")
    user.suspended_at = user.suspended_at or get_now()
    await revoke_user_sessions(session, user_id)


async def _create_sign_in_result(
    session: AsyncSession, settings: Settings, user_id: UUID
) -> SignInResult:
    token = await create_token(session, settings, user_id)
    return SignInResult(token=token, user=await get_user_public(session, user_id))
