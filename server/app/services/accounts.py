"""The profile and the state of an account."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import NotFoundError, UnauthenticatedError
from app.models.city import City
from app.models.user import AuthSession, User
from app.schemas.account import ProfileUpdate, UserPublic
from app.services.auth_sessions import Principal, revoke_user_sessions
from app.services.cities import get_city
from app.services.qr_seeds import rotate_qr_seed


async def get_user_public(session: AsyncSession, user_id: UUID) -> UserPublic:
    statement = select(User, City).join(City).where(User.id == user_id)
    user, city = (await session.exec(statement)).one()
    return UserPublic(
        **user.model_dump(),
        has_password=user.password_hash is not None,
        city=city.name,
        state=city.state,
    )


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Return the user, locked against updates but not against new rows that refer to it."""
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError(f"user id={user_id} does not exist.")
    return user


async def lock_matching_user(session: AsyncSession, condition: ColumnElement[bool]) -> User | None:
    """Lock as lock_user does. condition is evaluated again after a concurrent update."""
    statement = select(User).where(condition).with_for_update(key_share=True)
    return (await session.exec(statement)).first()


async def lock_signed_in_user(session: AsyncSession, principal: Principal) -> User:
    """Lock as lock_user does, unless the session was revoked since the request began.

    A request in flight during a password reset must not change the credentials after it.
    """
    user = await lock_user(session, principal.id)
    if await session.get(AuthSession, principal.auth_session_id) is None:
        raise UnauthenticatedError("The session was revoked during the request.")
    return user


async def update_profile(session: AsyncSession, user_id: UUID, update: ProfileUpdate) -> UserPublic:
    changes = update.get_changes()
    if "city_code" in changes:
        await get_city(session, update.city_code)
    user = await lock_user(session, user_id)
    user.sqlmodel_update(changes)
    return await get_user_public(session, user_id)


async def suspend_user(session: AsyncSession, user_id: UUID) -> None:
    """Hide the user, revoke their credentials and refuse their sign-ins."""
    user = await lock_user(session, user_id)
    user.suspended_at = user.suspended_at or get_now()
    await revoke_credentials(session, user_id)


async def revoke_credentials(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    """Invalidate what the user's devices hold: their tokens and the QR seed."""
    await revoke_user_sessions(session, user_id, kept_session_id)
    await rotate_qr_seed(session, user_id)
