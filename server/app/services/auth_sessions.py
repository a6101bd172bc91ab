"""Bearer tokens and the revocable session rows that they name."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import UnauthenticatedError
from app.models.user import IS_USER_VISIBLE, AuthSession, Role, User
from app.settings import Settings

SESSION_LIFETIME = timedelta(days=60)
JWT_ALGORITHM = "HS256"

_SELECT_SESSION_USER = (
    select(col(User.id), col(User.role))
    .join(AuthSession, col(AuthSession.user_id) == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), IS_USER_VISIBLE)
)


@dataclass(frozen=True)
class Principal:
    """The authenticated user of a request."""

    id: UUID
    role: Role
    auth_session_id: UUID


async def create_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            [JWT_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is missing, invalid or expired.") from error
    auth_session_id = UUID(claims["sid"])
    result = await session.exec(_SELECT_SESSION_USER, params={"auth_session_id": auth_session_id})
    row = result.first()
    if row is None:
        raise UnauthenticatedError("The session of the bearer token was revoked.")
    user_id, role = row
    return Principal(user_id, role, auth_session_id)


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.user_id) == user_id))
